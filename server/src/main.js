import {loadConfig} from './config.js';
import {startServer} from './server.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

function exitWithError(message) {
  process.stderr.write(`${message.replace(/\s*\n\s*/g, ' ')}\n`);
  process.exit(1);
}

// A log that cannot be written, such as one on a full disk, must not stop live audio.
process.stdout.on('error', () => {});

// The listeners stay installed: under `npm start`, Ctrl-C can arrive from both the terminal and npm.
const shutdownSignal = new Promise(resolve => {
  process.on('SIGINT', resolve);
  process.on('SIGTERM', resolve);
});

try {
  const server = await startServer(loadConfig(process.env));
  await shutdownSignal;
  setTimeout(
    exitWithError,
    SHUTDOWN_TIMEOUT_MS,
    `Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`,
  );
  await server.close();
  process.exit(0);
} catch (error) {
  exitWithError(error.message);
}
