import {createServer as createHttpServer} from 'node:http';
import {fileURLToPath} from 'node:url';
import {createServer as createViteServer} from 'vite';
import {listenOnLoopback} from './listenOnLoopback.js';

const configFile = fileURLToPath(
  new URL('../preview/vite.config.js', import.meta.url),
);

/** Serves the app preview with hot reloading. */
export const startPreviewServer = async ({
  port,
  serverUrl,
  consoleUrl = null,
}) => {
  const httpServer = createHttpServer();
  const url = await listenOnLoopback(httpServer, 'PREVIEW_PORT', port);
  const vite = await createViteServer({
    configFile,
    logLevel: 'warn',
    clearScreen: false,
    define: {
      'import.meta.env.VITE_SERVER_URL': JSON.stringify(serverUrl),
      'import.meta.env.VITE_CONSOLE_URL': JSON.stringify(consoleUrl),
    },
    // Outside middleware mode Vite exits on SIGTERM, before the server has finished its recordings.
    server: {middlewareMode: true, ws: {server: httpServer}},
  });
  httpServer.on('request', vite.middlewares);
  return {
    url,
    close: async () => {
      httpServer.close().closeAllConnections();
      await vite.close();
    },
  };
};
