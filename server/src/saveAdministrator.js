import {createPool, migrateDatabase} from './database.js';
import {createLogger} from './logger.js';
import {createChangeRunner} from './services/changeRunner.js';
import {createEventBus} from './services/eventBus.js';
import {createUserService} from './services/userService.js';

/** Migrates the database and creates or resets an administrator, without a running server. */
export async function saveAdministrator({databaseUrl, username, password}) {
  const logger = createLogger('silent');
  await migrateDatabase({databaseUrl, logger});
  const pool = createPool({databaseUrl, logger});
  try {
    const runChange = createChangeRunner({pool, bus: createEventBus({logger})});
    return await createUserService({pool, runChange}).saveAdministrator({
      username,
      password,
    });
  } finally {
    await pool.close();
  }
}
