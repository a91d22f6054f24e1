import {
  expectSilence,
  expectTone,
  measureSteadyToneDb,
} from '../support/audioAssertions.js';
import {expect, test} from '../support/fixtures.js';

const TALKER_HZ = 440;
const TONE_LEVEL_DB = -20;

const SHOW = {
  channels: [{name: 'PROD'}, {name: 'CAMS'}],
  users: [
    {username: 'director', keys: [{label: 'PROD', talkMode: 'momentary'}]},
    {username: 'producer', keys: ['PROD']},
    {username: 'camera', keys: ['CAMS']},
  ],
};

test('a held key carries audio between two browsers, to its channel only, at the set volume', async ({
  createShow,
  openDevice,
  connectPeer,
}) => {
  const {users} = await createShow(SHOW);
  const [talker, listener, otherChannelUser] = await Promise.all([
    openDevice(users.director, {frequencyHz: TALKER_HZ}),
    openDevice(users.producer),
    connectPeer(users.camera),
  ]);
  await listener.setSlider('Volume PROD', 1);
  await expectSilence(listener, TALKER_HZ);

  const touch = await talker.holdControl('Talk PROD');
  const fullVolumeDb = await measureSteadyToneDb(listener, TALKER_HZ);
  expect(Math.abs(fullVolumeDb - TONE_LEVEL_DB)).toBeLessThan(1);
  await Promise.all([
    expectSilence(talker, TALKER_HZ),
    expectSilence(otherChannelUser, TALKER_HZ),
  ]);

  await listener.setSlider('Volume PROD', 0.5);
  const halfVolumeDb = await measureSteadyToneDb(listener, TALKER_HZ);
  expect(Math.abs(halfVolumeDb - fullVolumeDb + 6)).toBeLessThan(1);

  await touch.release();
  await expectSilence(listener, TALKER_HZ);
  expect(await talker.isMicrophoneOpen()).toBe(false);
});

for (const isSilent of [false, true]) {
  test(`the network stand-in cuts HTTP, socket and media on a ${isSilent ? 'silent' : 'reported'} loss`, async ({
    server,
    createShow,
    openDevice,
    connectPeer,
  }) => {
    const {users} = await createShow(SHOW);
    const [talker, listener] = await Promise.all([
      connectPeer(users.director, {frequencyHz: TALKER_HZ}),
      openDevice(users.producer),
    ]);
    const requestServerInfo = () =>
      listener.page.evaluate(
        url =>
          new Promise(resolve => {
            const request = new XMLHttpRequest();
            for (const type of ['load', 'error', 'timeout']) {
              request.addEventListener(type, () => resolve(type));
            }
            request.open('GET', url);
            request.timeout = 2000;
            request.send();
          }),
        `${server.url}/server/info`,
      );
    await talker.startTalk('PROD');
    await expectTone(listener, TALKER_HZ);

    talker.clearEvents();
    await listener.standIns.setNetwork(false, {isSilent});
    const [requestOutcome] = await Promise.all([
      requestServerInfo(),
      expectSilence(listener, TALKER_HZ, {isDisconnected: true}),
      talker.waitForEvent('presence:update', update =>
        update.users.some(
          ({userId, online}) => userId === users.producer.id && !online,
        ),
      ),
    ]);
    expect(requestOutcome).toBe(isSilent ? 'timeout' : 'error');
    await expect(
      expectSilence(listener, TALKER_HZ, {timeoutMs: 1200}),
    ).rejects.toThrow('live media connection');

    await listener.standIns.setNetwork(true);
    await listener.waitUntilOnline();
    await expectTone(listener, TALKER_HZ);
  });
}
