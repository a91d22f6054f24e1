import {
  expectSilence,
  expectTone,
  measureSteadyToneDb,
} from '../support/audioAssertions.js';
import {expect, test} from '../support/fixtures.js';

const DIRECTOR_HZ = 440;
const CAMERA_HZ = 880;
const TONE_LEVEL_DB = -20;

const SHOW = {
  channels: ['PROD', 'CAMS', 'SOUND', 'STAGE'].map(name => ({name})),
  users: [
    {
      username: 'director',
      keys: [
        'PROD',
        'SOUND',
        'STAGE',
        {
          label: 'ALL',
          type: 'group',
          channels: ['PROD', 'CAMS', 'SOUND'],
          talkMode: 'momentary',
        },
      ],
    },
    {username: 'producer', keys: ['PROD']},
    {username: 'camera', keys: ['CAMS']},
    {username: 'audio', keys: ['PROD', 'SOUND']},
    {username: 'stage', keys: ['STAGE']},
  ],
};

test('one press reaches every target channel, and each listener once at normal level', async ({
  createShow,
  openDevice,
  connectPeer,
}) => {
  const {users} = await createShow(SHOW);
  const [director, stage, ...members] = await Promise.all([
    openDevice(users.director, {frequencyHz: DIRECTOR_HZ}),
    ...['stage', 'producer', 'camera', 'audio'].map(name =>
      connectPeer(users[name]),
    ),
  ]);

  const touch = await director.holdControl('Talk ALL');

  const levelsDb = await Promise.all(
    members.map(member => measureSteadyToneDb(member, DIRECTOR_HZ)),
  );
  for (const levelDb of levelsDb) {
    expect(Math.abs(levelDb - TONE_LEVEL_DB)).toBeLessThan(1);
  }
  await expectSilence(stage, DIRECTOR_HZ);
  await expect(director.page.getByTestId('key-PROD')).toContainText('Via ALL');
  await expect(director.page.getByTestId('key-SOUND')).toContainText('Via ALL');
  await expect(director.page.getByTestId('key-STAGE')).not.toContainText(
    'Via ALL',
  );

  await touch.release();
  await Promise.all(members.map(member => expectSilence(member, DIRECTOR_HZ)));
});

test('a group key adds to held and latched members, and monitors without bridging', async ({
  createShow,
  openDevice,
  connectPeer,
}) => {
  const {users} = await createShow(SHOW);
  const [director, producer, camera, audio] = await Promise.all([
    openDevice(users.director, {frequencyHz: DIRECTOR_HZ}),
    connectPeer(users.producer),
    connectPeer(users.camera, {frequencyHz: CAMERA_HZ}),
    connectPeer(users.audio),
  ]);
  await audio.setListenKeys('SOUND');
  await director.tapControl('Talk PROD');
  await director.holdControl('Talk SOUND');
  const groupTouch = await director.holdControl('Talk ALL');
  await expectTone(camera, DIRECTOR_HZ);

  await camera.startTalk('CAMS');
  await expectTone(director, CAMERA_HZ);
  await expectSilence(producer, CAMERA_HZ);

  await groupTouch.release();
  await expectSilence(camera, DIRECTOR_HZ);
  await expectTone(producer, DIRECTOR_HZ);
  await expectTone(audio, DIRECTOR_HZ);
  await expect(director.page.getByTestId('live-bar')).toContainText(
    'PROD, SOUND',
  );
});
