import {createCleanupStack} from '@cuedial/server/src/cleanupStack.js';

/**
 * Runs `startResources({addResource})` and closes its resources on Ctrl-C or SIGTERM. A failed
 * start prints one line and exits with status 1.
 */
export const runUntilSignal = async startResources => {
  // Installed first, so that a signal cannot interrupt seeding and leave half a show.
  const shutdownSignal = new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const cleanupStack = createCleanupStack();
  try {
    await startResources(cleanupStack);
    await shutdownSignal;
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
  await cleanupStack.close();
  process.exit();
};
