import {randomInt, randomUUID} from 'node:crypto';
import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import {saveAdministrator} from '../src/saveAdministrator.js';
import {createTestDatabase} from './testDatabase.js';

const HOST = '127.0.0.1';

// Below the ephemeral range, where no client socket takes a port before or between server starts.
const listCandidatePorts = () =>
  Array.from({length: 20}, () => randomInt(20000, 32000));

export async function findFreeUdpPort() {
  for (const port of listCandidatePorts()) {
    const socket = createSocket('udp4');
    try {
      await once(socket.bind(port, HOST), 'listening');
      return port;
    } catch (error) {
      if (error.code !== 'EADDRINUSE') {
        throw error;
      }
    } finally {
      await once(socket.close(), 'close');
    }
  }
  throw new Error(`No free UDP port on ${HOST}`);
}

/**
 * Prepares what a test server needs: a temporary database (unless `overrides` has a DATABASE_URL)
 * with an administrator, a temporary recordings directory and free loopback ports.
 * Returns `{env, administrator}`, and passes the functions that remove them to `addCleanup`.
 */
export async function createTestEnvironment(overrides, addCleanup) {
  const recordingsDirectory = await mkdtemp(
    path.join(tmpdir(), 'cuedial-recordings-'),
  );
  addCleanup(() =>
    rm(recordingsDirectory, {recursive: true, force: true, maxRetries: 3}),
  );
  const env = {
    HOST,
    RECORDINGS_DIRECTORY: recordingsDirectory,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    ...overrides,
  };
  if (!env.DATABASE_URL) {
    const database = await createTestDatabase();
    addCleanup(database.drop);
    env.DATABASE_URL = database.url;
  }
  const administrator = {username: 'administrator', password: randomUUID()};
  await saveAdministrator({databaseUrl: env.DATABASE_URL, ...administrator});
  // Chosen last, which leaves other processes the least time to take them.
  env.PORT ??= String(await getPort({host: HOST, port: listCandidatePorts()}));
  env.MEDIA_PORT ??= String(await findFreeUdpPort());
  return {env, administrator};
}
