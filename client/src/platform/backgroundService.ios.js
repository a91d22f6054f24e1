/**
 * iOS has no foreground service. The `audio` background mode in Info.plist keeps the app running
 * while its audio unit does, so there is nothing to start or stop.
 */
export function createBackgroundService() {
  return {showStatus: async () => {}, stop: async () => {}};
}
