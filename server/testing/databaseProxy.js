import {startTcpProxy} from './tcpProxy.js';
import {createTestDatabase} from './testDatabase.js';

/** Creates a temporary database behind a TCP proxy. Returns `{url, setMode, close}`. */
export async function createProxiedDatabase() {
  const database = await createTestDatabase();
  const url = new URL(database.url);
  const proxy = await startTcpProxy({
    targetHost: url.hostname,
    targetPort: Number(url.port || 5432),
  });
  url.host = `127.0.0.1:${proxy.port}`;
  return {
    url: url.href,
    setMode: proxy.setMode,
    async close() {
      await proxy.close();
      await database.drop();
    },
  };
}
