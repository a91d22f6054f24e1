import which from 'which';

/** Playwright passes the flags that disable background networking, sync and updates. */
const MEDIA_FLAGS = [
  // Grants microphone access, which also keeps Chromium from sending multicast DNS.
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--autoplay-policy=no-user-gesture-required',
  '--disable-quic',
];

const findChromium = () => {
  const executablePath = which.sync(process.env.CHROMIUM_PATH ?? 'chromium', {
    nothrow: true,
  });
  if (!executablePath) {
    throw new Error(
      'Chromium was not found: add `chromium` to PATH or set CHROMIUM_PATH to its executable',
    );
  }
  return executablePath;
};

export const getLaunchOptions = () => ({
  executablePath: findChromium(),
  args: MEDIA_FLAGS,
});
