import {expectSilence, expectTone} from '../support/audioAssertions.js';
import {expect, test} from '../support/fixtures.js';
import {editPanelKeys} from '../support/panelEdits.js';

const DIRECTOR_HZ = 440;
const CAMERA_HZ = 880;

const SHOW = {
  channels: [{name: 'PROD'}, {name: 'CAMS'}],
  users: [
    {
      username: 'director',
      keys: ['PROD', {label: 'CAMS', talkMode: 'momentary'}],
    },
    {username: 'producer', keys: ['PROD']},
    {username: 'camera', keys: ['CAMS']},
  ],
};

test('acceptance check 5: opening Chat releases a held grid key', async ({
  createShow,
  openDevice,
  connectPeer,
}) => {
  const {users} = await createShow(SHOW);
  const [director, producer] = await Promise.all([
    openDevice(users.director, {frequencyHz: DIRECTOR_HZ}),
    connectPeer(users.producer),
  ]);
  const touch = await director.holdControl('Talk PROD');
  await expectTone(producer, DIRECTOR_HZ);

  await director.tapControl('Chat');

  await expect(
    director.page.getByRole('heading', {name: 'Chat'}),
  ).toBeVisible();
  await expectSilence(producer, DIRECTOR_HZ);
  await touch.release();
  await director.tapControl('Panel');
  expect(await director.isMicrophoneOpen()).toBe(false);

  await director.holdControl('Talk PROD');
  await expectTone(producer, DIRECTOR_HZ);
});

test('latches and several fingers add up, and each ends only its own key', async ({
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

  await test.step('two fingers hold two keys', async () => {
    const firstTouch = await director.holdControl('Talk PROD');
    const secondTouch = await director.holdControl('Talk CAMS');
    await expectTone(producer, DIRECTOR_HZ);
    await expectTone(camera, DIRECTOR_HZ);
    await secondTouch.release();
    await expectSilence(camera, DIRECTOR_HZ);
    await expectTone(producer, DIRECTOR_HZ);
    await firstTouch.release();
    await expectSilence(producer, DIRECTOR_HZ);
  });

  await test.step('a latched key is still heard after another is pressed and released', async () => {
    await director.tapControl('Talk PROD');
    const touch = await director.holdControl('Talk CAMS');
    await expectTone(camera, DIRECTOR_HZ);
    await touch.release();
    await expectSilence(camera, DIRECTOR_HZ);
    await expectTone(producer, DIRECTOR_HZ);
  });

  await test.step('the latch shows the LIVE bar on every screen until Stop', async () => {
    for (const name of ['Chat', 'Presence', 'Settings']) {
      await director.tapControl(director.page.getByRole('tab', {name}));
      await expect(
        director.page.getByRole('tab', {name, selected: true}),
      ).toBeVisible();
      await expect(director.page.getByTestId('live-bar')).toContainText('PROD');
    }
    await expectTone(producer, DIRECTOR_HZ);
    await director.tapControl('Stop');
    await expectSilence(producer, DIRECTOR_HZ);
  });
});

test('a hold outlasts 100 presence updates and an edit that adds, renames and reorders keys', async ({
  server,
  createShow,
  openDevice,
  connectPeer,
}) => {
  // Ten updates each stay within the per-socket rate limit.
  const runnerNames = Array.from({length: 10}, (_, index) => `runner${index}`);
  const {users, channels} = await createShow({
    channels: [...SHOW.channels, {name: 'SOUND'}],
    users: [...SHOW.users, ...runnerNames.map(username => ({username}))],
  });
  const [director, producer, ...runners] = await Promise.all([
    openDevice(users.director, {frequencyHz: DIRECTOR_HZ}),
    connectPeer(users.producer),
    ...runnerNames.map(name => connectPeer(users[name], {withMedia: false})),
  ]);
  const getTileBounds = label =>
    director.page.getByTestId(`key-${label}`).boundingBox();
  const touch = await director.holdControl('Talk PROD');
  const heldBounds = await getTileBounds('PROD');

  for (let updateIndex = 0; updateIndex < 100; updateIndex++) {
    const locationLabel = `Position ${updateIndex}`;
    await runners[updateIndex % runners.length].sendRequest('presence:set', {
      locationLabel,
    });
    await producer.waitForEvent('presence:update', update =>
      update.users.some(user => user.locationLabel === locationLabel),
    );
  }
  await editPanelKeys(server, users.director, ([heldKey, otherKey]) => [
    {label: 'SOUND', type: 'channel', targetChannelIds: [channels.SOUND.id]},
    otherKey,
    {...heldKey, label: 'SHOW'},
  ]);

  await expect(director.page.getByTestId('key-SOUND')).toBeVisible();
  expect(await getTileBounds('SHOW')).toEqual(heldBounds);
  await expectTone(producer, DIRECTOR_HZ);
  expect(await director.isMicrophoneOpen()).toBe(true);

  await touch.release();
  await expectSilence(producer, DIRECTOR_HZ);
  expect(await getTileBounds('SOUND')).toEqual(heldBounds);
});

test('eight people talk on one partyline and all eight are heard', async ({
  createShow,
  openDevice,
  connectPeer,
}) => {
  const frequenciesHz = [310, 470, 690, 830, 1010, 1190, 1370, 1610];
  const usernames = frequenciesHz.map((_, index) => `camera${index}`);
  const {users} = await createShow({
    channels: [{name: 'CAMS'}],
    users: ['director', ...usernames].map(username => ({
      username,
      keys: ['CAMS'],
    })),
  });
  const [director, ...cameras] = await Promise.all([
    openDevice(users.director),
    ...frequenciesHz.map((frequencyHz, index) =>
      connectPeer(users[usernames[index]], {frequencyHz}),
    ),
  ]);

  await Promise.all(cameras.map(camera => camera.startTalk('CAMS')));

  for (const frequencyHz of frequenciesHz) {
    await expectTone(director, frequencyHz);
  }
  await expect(director.page.getByTestId('key-CAMS')).toContainText(
    /camera\d \+7/,
  );
});

test('direct talk and its reply are heard by the one target only', async ({
  createShow,
  openDevice,
  connectPeer,
}) => {
  const {users} = await createShow({
    channels: [{name: 'PROD'}],
    users: [
      {
        username: 'director',
        keys: [
          'PROD',
          {label: 'PRODUCER', type: 'direct', users: ['producer']},
        ],
      },
      {username: 'producer', keys: ['PROD']},
      {
        username: 'camera',
        keys: [
          'PROD',
          {label: 'DIRECTOR', type: 'direct', users: ['director']},
        ],
      },
    ],
  });
  const [director, producer, camera] = await Promise.all([
    openDevice(users.director, {frequencyHz: DIRECTOR_HZ}),
    connectPeer(users.producer),
    connectPeer(users.camera, {frequencyHz: CAMERA_HZ}),
  ]);
  const replyKey = director.page.getByRole('button', {name: 'Reply'});
  await expect(replyKey).toBeDisabled();

  const directTouch = await director.holdControl('Talk PRODUCER');
  await expectTone(producer, DIRECTOR_HZ);
  await expectSilence(camera, DIRECTOR_HZ);
  await directTouch.release();

  await camera.startTalk('DIRECTOR');
  await expectTone(director, CAMERA_HZ);
  await camera.stopTalk('DIRECTOR');
  await expect(replyKey).toContainText('camera');

  const replyTouch = await director.holdControl('Reply');
  await expectTone(camera, DIRECTOR_HZ);
  await expectSilence(producer, DIRECTOR_HZ);
  await replyTouch.release();

  await director.tapControl('Reply');
  await expectSilence(camera, DIRECTOR_HZ);
});
