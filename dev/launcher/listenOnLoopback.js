import {once} from 'node:events';
import {LOOPBACK_ADDRESS} from './settings.js';

/** Resolves to the server's URL. An error names `settingName`, the source of `port`. */
export const listenOnLoopback = async (httpServer, settingName, port) => {
  try {
    await once(httpServer.listen(port, LOOPBACK_ADDRESS), 'listening');
  } catch (error) {
    throw new Error(`${settingName} ${port} cannot be used: ${error.message}`, {
      cause: error,
    });
  }
  return `http://${LOOPBACK_ADDRESS}:${port}`;
};
