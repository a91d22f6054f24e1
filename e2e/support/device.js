import {buildDevicePath} from '@cuedial/dev/preview/deviceUrl.js';
import {createAudioProbe} from './audioProbe.js';
import {createStandInControls} from './standInControls.js';
import {createTouchControls} from './touchControls.js';

const PHONE_VIEWPORT = {width: 390, height: 844};

/** Runs in the page: makes the app send its media to `port`, where a test has put a UDP proxy. */
const redirectMedia = port => {
  const {prototype} = RTCPeerConnection;
  const {setRemoteDescription} = prototype;
  prototype.setRemoteDescription = function ({type, sdp}) {
    return setRemoteDescription.call(this, {
      type,
      sdp: sdp.replaceAll(/\d+(?= typ host)/g, port),
    });
  };
};

/** Runs in the page. Counts audio and the relay's twice-per-second reports alike. */
const countReceivedPackets = async () => {
  const connection = window.cuedialDevice.platform.webrtc.getPeerConnection();
  const report = (await connection?.getStats()) ?? [];
  const transport = [...report.values()].find(({type}) => type === 'transport');
  return transport?.packetsReceived ?? 0;
};

/** Opens the app on a simulated phone with its own storage, signed in if `user` is given. */
export const launchDevice = async ({
  browser,
  previewUrl,
  serverUrl,
  user,
  frequencyHz = null,
  hasMicrophoneAccess = true,
  headset = null,
  mediaPort,
  ...contextOptions
}) => {
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    ...contextOptions,
  });
  const page = await context.newPage();
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error.stack || error.message));
  if (mediaPort) {
    await page.addInitScript(redirectMedia, mediaPort);
  }
  await page.goto(
    buildDevicePath('test', {
      account: user && {
        serverUrl,
        username: user.username,
        password: user.password,
      },
      hardware: {toneFrequencyHz: frequencyHz, hasMicrophoneAccess, headset},
    }),
  );

  return {
    page,
    pageErrors,
    ...createAudioProbe(page),
    ...createStandInControls(page),
    ...(await createTouchControls(page)),
    media: {getReceivedPacketCount: () => page.evaluate(countReceivedPackets)},
    isMicrophoneOpen: () =>
      page.evaluate(() =>
        window.cuedialDevice.platform.webrtc.isMicrophoneOpen(),
      ),
    waitUntilOnline: () =>
      page
        .getByTestId('connection-status')
        .filter({hasText: 'Online', visible: true})
        .waitFor({timeout: 30_000}),
    restartApp: () => page.reload(),
    close: () => context.close(),
  };
};
