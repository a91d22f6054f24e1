import {
  expectSilence,
  expectTone,
  measureSteadyToneDb,
} from '../support/audioAssertions.js';
import {expect, test} from '../support/fixtures.js';
import {editPanelKeys} from '../support/panelEdits.js';

const DIRECTOR_HZ = 440;
const PRODUCER_HZ = 880;

/** The director's keys target PROD by default, so the producer hears whichever one opens. */
const describeShow = directorKeys => ({
  channels: [{name: 'PROD'}],
  users: [
    {
      username: 'director',
      keys: directorKeys.map(key => ({channels: ['PROD'], ...key})),
    },
    {
      username: 'producer',
      keys: ['PROD', {label: 'DIRECTOR', type: 'direct', users: ['director']}],
    },
  ],
});

test('a talk button follows its talk mode', async ({
  createShow,
  openDevice,
  connectPeer,
}) => {
  const {users} = await createShow(
    describeShow(
      ['momentary', 'latching', 'both'].map(talkMode => ({
        label: talkMode,
        talkMode,
      })),
    ),
  );
  const [director, producer] = await Promise.all([
    openDevice(users.director, {frequencyHz: DIRECTOR_HZ}),
    connectPeer(users.producer),
  ]);

  await test.step('momentary: a tap does not latch', async () => {
    await director.tapControl('Talk momentary');
    await expectSilence(producer, DIRECTOR_HZ);
  });

  await test.step('latching: a long press latches, and a tap unlatches', async () => {
    const touch = await director.holdControl('Talk latching');
    await measureSteadyToneDb(producer, DIRECTOR_HZ);
    await touch.release();
    await expect(director.page.getByTestId('key-latching')).toContainText(
      'Latched',
    );
    await expectTone(producer, DIRECTOR_HZ);
    await director.tapControl('Talk latching');
    await expectSilence(producer, DIRECTOR_HZ);
  });

  await test.step('both: a tap latches, and the next tap unlatches', async () => {
    await director.tapControl('Talk both');
    await measureSteadyToneDb(producer, DIRECTOR_HZ);
    await director.tapControl('Talk both');
    await expectSilence(producer, DIRECTOR_HZ);
  });
});

test('a swipe or a scroll that starts on a talk button never latches it', async ({
  createShow,
  openDevice,
  connectPeer,
}) => {
  const {users} = await createShow(
    describeShow(
      Array.from({length: 64}, (_, index) => ({
        label: `K${index + 1}`,
        talkMode: 'latching',
      })),
    ),
  );
  const [director, producer] = await Promise.all([
    openDevice(users.director, {frequencyHz: DIRECTOR_HZ}),
    connectPeer(users.producer),
  ]);
  const swipeControl = async (name, stepX, stepY) => {
    const touch = await director.holdControl(name);
    for (let stepIndex = 0; stepIndex < 5; stepIndex++) {
      await touch.moveBy(stepX, stepY);
    }
    await touch.release();
  };

  await swipeControl('Talk K1', 20, 0);
  await expectSilence(producer, DIRECTOR_HZ);

  await swipeControl('Talk K5', 0, -60);
  await expect(director.page.getByTestId('key-K1')).not.toBeInViewport();
  await expectSilence(producer, DIRECTOR_HZ);
  expect(await director.isMicrophoneOpen()).toBe(false);

  await director.page.getByTestId('key-K64').scrollIntoViewIfNeeded();
  await expectSilence(producer, DIRECTOR_HZ);
  await director.tapControl('Talk K64');
  await expectTone(producer, DIRECTOR_HZ);
});

test('a key out of view announces its call, and Presence scrolls to it', async ({
  createShow,
  openDevice,
  connectPeer,
}) => {
  const {users} = await createShow(
    describeShow([
      ...Array.from({length: 20}, (_, index) => ({label: `K${index + 1}`})),
      {label: 'PRODUCER', type: 'direct', channels: [], users: ['producer']},
    ]),
  );
  const {page, tapControl} = await openDevice(users.director);

  const producer = await connectPeer(users.producer, {withMedia: false});

  await producer.sendCall('DIRECTOR');
  await expect(page.getByTestId('notice')).toContainText('producer is calling');

  await tapControl('Presence');
  await tapControl('producer, Online');

  await expect(page.getByTestId('key-PRODUCER')).toBeInViewport({ratio: 1});
});

test('a tile shows tally, level and recording, and keeps its volume through panel edits', async ({
  server,
  createShow,
  openDevice,
  connectPeer,
}) => {
  const {users, channels} = await createShow(describeShow([{label: 'PROD'}]));
  const [director, producer] = await Promise.all([
    openDevice(users.director),
    connectPeer(users.producer, {frequencyHz: PRODUCER_HZ}),
  ]);
  const tile = director.page.getByTestId('key-PROD');
  const countMeterColors = () =>
    tile
      .getByTestId('level-meter')
      .evaluate(
        meter =>
          new Set(
            [...meter.children].map(
              segment => getComputedStyle(segment).backgroundColor,
            ),
          ).size,
      );
  expect(await countMeterColors()).toBe(1);

  await director.setSlider('Volume PROD', 0.5);
  await producer.startTalk('PROD');
  const levelBeforeEditDb = await measureSteadyToneDb(director, PRODUCER_HZ);
  await expect(tile).toContainText('producer');
  await expect.poll(countMeterColors).toBe(2);

  await server.adminApi.patch(`/admin/channels/${channels.PROD.id}`, {
    recording: true,
  });
  await expect(tile.getByLabel('Recording')).toBeVisible();
  await editPanelKeys(server, users.director, ([key]) => [
    {label: 'PRODUCER', type: 'direct', targetUserId: users.producer.id},
    key,
  ]);
  await expect(director.page.getByTestId('key-PRODUCER')).toContainText(
    'Direct · online',
  );
  const levelAfterEditDb = await measureSteadyToneDb(director, PRODUCER_HZ);
  expect(Math.abs(levelAfterEditDb - levelBeforeEditDb)).toBeLessThan(1);
  await expect(tile.getByLabel('Volume PROD')).toHaveAttribute(
    'aria-valuenow',
    '0.5',
  );

  await editPanelKeys(server, users.director, () => []);
  await expect(
    director.page.getByText('No keys assigned yet. Ask your administrator.'),
  ).toBeVisible();
  await expectSilence(director, PRODUCER_HZ);
});
