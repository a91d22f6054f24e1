import {expectSilence, expectTone} from '../support/audioAssertions.js';
import {expect, test} from '../support/fixtures.js';

const DEVICE_HZ = 440;
const PEER_HZ = 700;
const PROGRAM_HZ = 1000;
const VOX_HANG_MS = 800;

const SHOW = {
  channels: [{name: 'PROD'}, {name: 'PGM', kind: 'program'}],
  users: [
    {username: 'camera', keys: [{label: 'PROD', talkMode: 'latching'}]},
    {
      username: 'director',
      keys: ['PROD', {label: 'HOST', type: 'direct', users: ['host']}],
    },
    {username: 'host', role: 'talent', keys: [{label: 'PGM', type: 'program'}]},
  ],
};

const enableVox = async device => {
  await device.tapControl('Arm PROD');
  await device.tapControl('Settings');
  await device.tapControl('On');
};

const expectText = (device, text) =>
  expect(device.page.getByText(text).filter({visible: true})).toBeVisible();

test.describe('a crew member', () => {
  let device;
  let peer;

  test.beforeEach(async ({createShow, openDevice, connectPeer}) => {
    const {users} = await createShow(SHOW);
    [device, peer] = await Promise.all([
      openDevice(users.camera, {frequencyHz: DEVICE_HZ, headset: 'wired'}),
      connectPeer(users.director, {frequencyHz: PEER_HZ}),
    ]);
  });

  const expectMicrophoneClosed = async () => {
    await expectSilence(peer, DEVICE_HZ);
    expect(await device.isMicrophoneOpen()).toBe(false);
  };

  test('acceptance check 9: VOX opens above the threshold and closes after the hang time', async () => {
    await device.setTone(null);
    await enableVox(device);
    await expectMicrophoneClosed();

    await device.setTone(DEVICE_HZ);
    await expectTone(peer, DEVICE_HZ);

    // Below the threshold of -35 dB, but the peer would still hear it through an open microphone.
    const openDurationMs = await device.page.evaluate(async () => {
      const {hardware, platform} = window.cuedialDevice;
      const startMs = performance.now();
      hardware.setState({toneLevelDb: -45});
      while (platform.webrtc.isMicrophoneOpen()) {
        await new Promise(resolve => setTimeout(resolve, 10));
      }
      return performance.now() - startMs;
    });
    // The hang time runs from the last level sample, which precedes the change.
    expect(openDurationMs).toBeGreaterThan(VOX_HANG_MS / 2);
    await expectMicrophoneClosed();
  });

  test('no microphone audio leaves the device while VOX is closed', async () => {
    // With each talk:stop redirected to another key, the relay forwards whatever the device sends.
    await device.page.evaluate(() => {
      const {send} = WebSocket.prototype;
      WebSocket.prototype.send = function (frame) {
        send.call(
          this,
          frame.replace(/(?<="talk:stop",\{"keyIds":\[")[^"]+/, 'reply'),
        );
      };
    });
    await enableVox(device);
    await expectTone(peer, DEVICE_HZ);
    await peer.waitForEvent('talk:state', ({keys}) =>
      keys.some(key => key.talkerIds.length > 0),
    );

    peer.clearEvents();
    await device.setSlider('VOX threshold', 1);
    await expectMicrophoneClosed();
    await expect(device.page.getByLabel('Microphone level')).toHaveAttribute(
      'aria-valuenow',
      '-20',
    );
    expect(peer.listPayloads('talk:state')).toEqual([]);
  });

  test('acceptance check 12: listen returns by itself after a phone call, and latched talk does not', async () => {
    await peer.startTalk('PROD');
    await device.tapControl('Talk PROD');
    await Promise.all([
      expectTone(device, PEER_HZ),
      expectTone(peer, DEVICE_HZ),
    ]);
    await device.standIns.setLocked(true);
    expect((await device.standIns.getIndicators()).notification).toMatchObject({
      title: 'LIVE',
    });

    await device.standIns.setPhoneCall(true);
    await Promise.all([
      expectSilence(device, PEER_HZ),
      expectMicrophoneClosed(),
    ]);

    await device.standIns.setPhoneCall(false);
    await expectTone(device, PEER_HZ);
    await expectMicrophoneClosed();
    expect((await device.standIns.getIndicators()).notification).toMatchObject({
      title: 'Online',
    });
  });

  test('a disconnected headset closes talk and leaves listen on the loudspeaker', async () => {
    await peer.startTalk('PROD');
    await device.tapControl('Talk PROD');
    await expectTone(peer, DEVICE_HZ);

    await device.standIns.setHeadset(null);
    await expectMicrophoneClosed();
    await expectTone(device, PEER_HZ);
    await expect(device.page.getByLabel('Audio route: Speaker')).toBeVisible();

    await device.standIns.setHeadset('wired');
    await expect(device.page.getByLabel('Audio route: Headset')).toBeVisible();
    await expectMicrophoneClosed();
  });

  test('a Bluetooth button talks, and reconnects after an adapter toggle without a false press', async () => {
    const {setButtonPressed, setBluetoothOn} = device.standIns;
    // Repeats the press until it falls after the ignore window that follows a connection.
    const holdButton = async () => {
      await expect(async () => {
        await setButtonPressed(false);
        await setButtonPressed(true);
        await expect.poll(device.isMicrophoneOpen, {timeout: 500}).toBe(true);
      }).toPass({timeout: 15_000});
      await expectTone(peer, DEVICE_HZ);
    };

    await device.tapControl('Arm PROD');
    await device.tapControl('Settings');
    await device.tapControl('Search');
    await device.tapControl(device.page.getByLabel('Pair PTT-Z'));
    await holdButton();

    await setBluetoothOn(false);
    await expectMicrophoneClosed();
    await expectText(device, 'Bluetooth is off');

    await setButtonPressed(false);
    await device.page.evaluate(async () => {
      const {hardware} = window.cuedialDevice;
      hardware.setState({isBluetoothOn: true});
      await new Promise(resolve => setTimeout(resolve));
      hardware.setState({isButtonPressed: true});
    });
    await expectText(device, /^Connected/);
    await expectMicrophoneClosed();

    await holdButton();
    await setButtonPressed(false);
    await expectMicrophoneClosed();
  });
});

test("a talent's output is muted without their headset, until it returns or they select the loudspeaker", async ({
  createShow,
  openDevice,
  connectPeer,
  startFeed,
}) => {
  const {channels, users} = await createShow(SHOW);
  const [talent, director] = await Promise.all([
    openDevice(users.host, {headset: 'bluetooth'}),
    connectPeer(users.director, {frequencyHz: PEER_HZ}),
    startFeed(channels.PGM, PROGRAM_HZ),
  ]);
  const expectProgramAndIfb = expectLevel =>
    Promise.all(
      [PROGRAM_HZ, PEER_HZ].map(frequencyHz =>
        expectLevel(talent, frequencyHz),
      ),
    );
  await director.startTalk('HOST');
  await expectProgramAndIfb(expectTone);

  await talent.standIns.setHeadset(null);
  await expectProgramAndIfb(expectSilence);
  await talent.standIns.setHeadset('bluetooth');
  await expectProgramAndIfb(expectTone);

  await talent.standIns.setHeadset(null);
  await talent.restartApp();
  await expectText(talent, 'Sound muted');
  await expectProgramAndIfb(expectSilence);

  await talent.tapControl('Settings');
  await talent.tapControl('Speaker');
  await expectProgramAndIfb(expectTone);
});
