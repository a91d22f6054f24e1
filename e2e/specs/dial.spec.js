import {
  expectSilence,
  expectTone,
  measureSteadyToneDb,
} from '../support/audioAssertions.js';
import {expect, test} from '../support/fixtures.js';

const DIRECTOR_HZ = 440;
const AUDIO_HZ = 880;
const CENTRE = 'Talk to armed keys';

const SHOW = {
  channels: ['PROD', 'CAMS', 'SOUND', 'LIGHTS', 'STAGE'].map(name => ({name})),
  users: [
    {
      username: 'director',
      layout: 'dial',
      keys: [
        'PROD',
        'CAMS',
        {label: 'SOUND', canTalk: false},
        'LIGHTS',
        'STAGE',
      ],
    },
    {username: 'producer', keys: ['PROD']},
    {username: 'camera', keys: ['CAMS']},
    {username: 'audio', keys: ['SOUND']},
  ],
};

const getButton = (device, name) =>
  device.page.getByRole('button', {name, exact: true});

test('acceptance check 3: holding the centre talks to both armed keys', async ({
  createShow,
  openDevice,
  connectPeer,
}) => {
  const {users} = await createShow(SHOW);
  const [director, ...peers] = await Promise.all([
    openDevice(users.director, {frequencyHz: DIRECTOR_HZ}),
    connectPeer(users.producer),
    connectPeer(users.camera),
  ]);
  const talkKeys = director.page.getByRole('button', {name: /Arm (PROD|CAMS)/});
  await director.tapControl('Arm PROD');
  await director.tapControl('Arm CAMS');
  await expect(talkKeys).toContainText(['Armed', 'Armed']);
  expect(await director.isMicrophoneOpen()).toBe(false);
  const idleBounds = await getButton(director, CENTRE).boundingBox();

  const touch = await director.holdControl(CENTRE);
  await expect(talkKeys).toContainText(['Talking', 'Talking']);
  await Promise.all(peers.map(peer => measureSteadyToneDb(peer, DIRECTOR_HZ)));
  expect(await getButton(director, CENTRE).boundingBox()).toEqual(idleBounds);

  await touch.release();
  await expect(talkKeys).toContainText(['Armed', 'Armed']);
  await Promise.all(peers.map(peer => expectSilence(peer, DIRECTOR_HZ)));
});

test('the centre follows the armed keys across pages', async ({
  createShow,
  openDevice,
  connectPeer,
}) => {
  const {users} = await createShow(SHOW);
  const [director, producer, camera] = await Promise.all([
    openDevice(users.director, {frequencyHz: DIRECTOR_HZ}),
    connectPeer(users.producer),
    connectPeer(users.camera),
  ]);

  await test.step('with nothing armed it shows a hint and does not latch', async () => {
    await director.tapControl(CENTRE);
    await expect(director.page.getByTestId('notice')).toContainText(
      'Tap a talk key',
    );
    await director.tapControl('Arm PROD');
    await expect(getButton(director, CENTRE)).toContainText('TALKPROD');
    expect(await director.isMicrophoneOpen()).toBe(false);
  });

  await test.step('a second finger arms during a hold, and a page change releases it', async () => {
    const touch = await director.holdControl(CENTRE);
    await expectTone(producer, DIRECTOR_HZ);
    await expectSilence(camera, DIRECTOR_HZ);
    await director.tapControl('Arm CAMS');
    await expectTone(camera, DIRECTOR_HZ);
    await director.tapControl('Keys 5');
    await expectSilence(producer, DIRECTOR_HZ);
    await touch.release();
  });

  await test.step('a latch reaches other pages, and ends with the last armed key', async () => {
    await director.tapControl(CENTRE);
    await expectTone(producer, DIRECTOR_HZ);
    await director.tapControl('Keys 1–4');
    await director.tapControl('Arm PROD');
    await expectSilence(producer, DIRECTOR_HZ);
    await expectTone(camera, DIRECTOR_HZ);
    await director.tapControl('Arm CAMS');
    await director.tapControl('Arm CAMS');
    await expect(getButton(director, 'Arm CAMS')).toContainText('Armed');
    await expectSilence(camera, DIRECTOR_HZ);
  });
});

test('a long press on a talk key sends a call, and an incoming call flashes the key', async ({
  createShow,
  openDevice,
  connectPeer,
}) => {
  const {users} = await createShow(SHOW);
  const [director, camera] = await Promise.all([
    openDevice(users.director),
    connectPeer(users.camera, {withMedia: false}),
  ]);
  const talkKey = getButton(director, 'Arm CAMS');

  const dialTouch = await director.holdControl(talkKey);
  await camera.waitForEvent('call');
  await dialTouch.release();
  await camera.sendCall('CAMS');
  await expect(talkKey).toContainText('Calling');
  await expect(talkKey).toHaveAttribute('aria-selected', 'false');

  camera.clearEvents();
  await director.tapControl('Grid');
  const gridTouch = await director.holdControl('Call CAMS');
  await camera.waitForEvent('call');
  expect(await director.isMicrophoneOpen()).toBe(false);
  await gridTouch.release();
});

test('a listen-only key has working volume and listen controls in both layouts', async ({
  createShow,
  openDevice,
  connectPeer,
}) => {
  const {users} = await createShow(SHOW);
  const [director, audio] = await Promise.all([
    openDevice(users.director),
    connectPeer(users.audio, {frequencyHz: AUDIO_HZ}),
  ]);
  await audio.startTalk('SOUND');
  const fullVolumeDb = await measureSteadyToneDb(director, AUDIO_HZ);
  const expectVolumeChange = async (volume, expectedChangeDb) => {
    await director.setSlider('Volume SOUND', volume);
    const levelDb = await measureSteadyToneDb(director, AUDIO_HZ);
    expect(Math.abs(levelDb - fullVolumeDb - expectedChangeDb)).toBeLessThan(1);
  };

  await expect(getButton(director, 'Arm SOUND')).toBeHidden();
  await expect(getButton(director, 'Listen SOUND')).toContainText('audio');
  const touch = await director.holdControl('Listen SOUND');
  await expect(director.page.getByLabel('Volume SOUND')).toBeVisible();
  await touch.release();
  await expectVolumeChange(0.5, -6);
  await director.tapControl('Listen SOUND');
  await expectSilence(director, AUDIO_HZ);

  await director.tapControl('Grid');
  await expect(director.page.getByTestId('key-SOUND')).toContainText('audio');
  await expect(getButton(director, 'Talk SOUND')).toBeHidden();
  await director.tapControl('Listen SOUND');
  await expectVolumeChange(0.25, -12);
});
