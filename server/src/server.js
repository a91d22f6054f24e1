import {isIPv6} from 'node:net';
import {setTimeout as delay} from 'node:timers/promises';
import {createCleanupStack} from './cleanupStack.js';
import {createHttpApp} from './controllers/http/index.js';
import {attachSocketServer} from './controllers/socket/index.js';
import {createPool, migrateDatabase} from './database.js';
import {createLogger} from './logger.js';
import {createServices} from './services/index.js';

/** How long requests in progress, such as a recording download, may delay a shutdown. */
const DRAIN_TIMEOUT_MS = 2000;

const formatUrl = ({tls, host, port}) =>
  `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${port}`;

async function startListening(app, {host, port}) {
  await app.ready();
  try {
    await app.listen({host, port});
  } catch (error) {
    const messagesByCode = {
      EADDRINUSE: `PORT ${port} is already in use on ${host}`,
      EACCES: `PORT ${port} needs privileges that this process lacks`,
    };
    throw new Error(
      messagesByCode[error.code] ??
        `Cannot listen on HOST ${host}: ${error.message}`,
      {cause: error},
    );
  }
}

/** Migrates the database, starts every service and listens. A failed start leaves nothing running. */
export async function startServer(config) {
  const {databaseUrl} = config;
  const logger = createLogger(config.logLevel);
  const {addCleanup, addResource, close} = createCleanupStack();
  try {
    await migrateDatabase({databaseUrl, logger});
    const pool = addResource(createPool({databaseUrl, logger}));
    const services = addResource(await createServices({config, pool, logger}));
    const app = await createHttpApp({config, services, logger});
    const socketServer = attachSocketServer(app.server, {services, logger});
    addCleanup(async () => {
      socketServer.close();
      // `app.close()` also waits for stalled TLS handshakes, which no server method can end.
      await Promise.race([
        app.close(),
        delay(DRAIN_TIMEOUT_MS, undefined, {ref: false}),
      ]);
      app.server.closeAllConnections();
    });
    await startListening(app, config);
    await services.recordings.resumeRecording();

    const url = formatUrl(config);
    logger.info(
      {
        url,
        consoleUrl: `${url}/console/`,
        media: config.media,
      },
      'Cuedial is ready',
    );
    if (!(await services.users.hasAdministrator())) {
      logger.warn(
        'No administrator exists. Create one with: npm run admin:create -- USERNAME',
      );
    }
    addCleanup(() => logger.info('Cuedial is shutting down'));
    return {url, services, close};
  } catch (error) {
    await close();
    throw error;
  }
}
