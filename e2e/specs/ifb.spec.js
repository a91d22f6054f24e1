import {setTimeout as delay} from 'node:timers/promises';
import {DEFAULT_DUCK_DB, DUCK_RELEASE_MS} from '@cuedial/protocol';
import {
  describeDirectKey,
  startServerProxy,
} from '@cuedial/server/testing/liveShow.js';
import {connectIntercomClient} from '@cuedial/server/testing/intercomClient.js';
import {waitUntil} from '@cuedial/server/testing/waitUntil.js';
import {
  expectSilence,
  expectTone,
  measureSteadyToneDb,
} from '../support/audioAssertions.js';
import {expect, test} from '../support/fixtures.js';

const DIRECTOR_HZ = 430;
const PRODUCER_HZ = 730;
const PROGRAM_HZ = 1130;
const ANCHOR_HZ = 1610;
const TONE_DB = -20;

const getProgramDb = programLevel => TONE_DB + 20 * Math.log10(programLevel);
const PROGRAM_DB = getProgramDb(0.8);
const DUCKED_DB = PROGRAM_DB + DEFAULT_DUCK_DB;

const PROGRAM_KEY = {label: 'PGM', type: 'program'};
const IFB_KEY = {...describeDirectKey('anchor'), talkMode: 'momentary'};
const SHOW = {
  channels: [{name: 'PROD'}, {name: 'PGM', kind: 'program'}],
  users: [
    {username: 'director', keys: [IFB_KEY, 'PROD', PROGRAM_KEY]},
    {username: 'producer', keys: [IFB_KEY]},
    {username: 'anchor', role: 'talent', keys: [PROGRAM_KEY, 'PROD']},
    {username: 'reporter', role: 'talent', keys: [PROGRAM_KEY]},
  ],
};

/** Waits until the tone is steady within 1 dB of `expectedDb`. */
const expectLevel = (device, frequencyHz, expectedDb) =>
  expect
    .poll(
      async () =>
        Math.abs((await measureSteadyToneDb(device, frequencyHz)) - expectedDb),
      {
        message: `distance of ${frequencyHz} Hz from ${expectedDb.toFixed(1)} dBFS`,
      },
    )
    .toBeLessThan(1);

const ifbTest = test.extend({
  users: async ({createShow, startFeed}, provide) => {
    const {channels, users} = await createShow(SHOW);
    await startFeed(channels.PGM, PROGRAM_HZ);
    await provide(users);
  },

  /** A talent's device in the IFB view, hearing program at level 0.8. */
  anchor: async ({users, openDevice}, provide) => {
    const anchor = await openDevice(users.anchor, {frequencyHz: ANCHOR_HZ});
    await expect(anchor.page.getByTestId('ifb-program')).toContainText('80%');
    await expectTone(anchor, PROGRAM_HZ);
    await provide(anchor);
  },
});

ifbTest(
  'acceptance check 7: IFB talk ducks the program of that talent only, then restores it',
  async ({users, anchor, openDevice}) => {
    const [director, reporter] = await Promise.all([
      openDevice(users.director, {frequencyHz: DIRECTOR_HZ}),
      openDevice(users.reporter),
    ]);
    const initialDb = await measureSteadyToneDb(anchor, PROGRAM_HZ);
    expect(Math.abs(initialDb - PROGRAM_DB)).toBeLessThan(1);

    const touch = await director.holdControl('Talk anchor');
    await Promise.all([
      expectLevel(anchor, PROGRAM_HZ, initialDb + DEFAULT_DUCK_DB),
      expectLevel(anchor, DIRECTOR_HZ, TONE_DB),
    ]);
    await Promise.all([
      expectLevel(reporter, PROGRAM_HZ, PROGRAM_DB),
      expectLevel(director, PROGRAM_HZ, PROGRAM_DB),
      expectSilence(reporter, DIRECTOR_HZ),
    ]);
    await expect(anchor.page.getByTestId('ifb-talker')).toContainText(
      'director',
    );
    await expect(anchor.page.getByTestId('ifb-program')).toContainText('15 dB');

    await touch.release();
    await expectLevel(anchor, PROGRAM_HZ, initialDb);
    await expect(anchor.page.getByTestId('ifb-program')).not.toContainText(
      '15 dB',
    );

    await anchor.holdControl('Reply');
    await expectTone(director, ANCHOR_HZ);
  },
);

ifbTest(
  'program stays down through overlapping talk and a new press inside the release time',
  async ({users, anchor, connectPeer}) => {
    const [director, producer] = await Promise.all([
      connectPeer(users.director, {frequencyHz: DIRECTOR_HZ}),
      connectPeer(users.producer, {frequencyHz: PRODUCER_HZ}),
    ]);

    /** Returns the program's peak level, or null if this process was too slow to press in time. */
    const measureHandover = async () => {
      await director.startTalk('anchor');
      await expectLevel(anchor, PROGRAM_HZ, DUCKED_DB);
      const recording = await anchor.recordTones([PROGRAM_HZ]);
      await producer.startTalk('anchor');
      await Promise.all(
        [DIRECTOR_HZ, PRODUCER_HZ].map(toneHz => expectTone(anchor, toneHz)),
      );
      await director.stopTalk('anchor');
      await expectSilence(anchor, DIRECTOR_HZ);

      const releasedAt = performance.now();
      await producer.stopTalk('anchor');
      await delay(DUCK_RELEASE_MS / 2);
      await director.startTalk('anchor');
      const pauseMs = performance.now() - releasedAt;
      await expectLevel(anchor, DIRECTOR_HZ, TONE_DB);
      const windows = await recording.stop();
      return pauseMs < DUCK_RELEASE_MS
        ? Math.max(...windows.map(({levelsDb}) => levelsDb[0]))
        : null;
    };

    const peakDb = await waitUntil(measureHandover, {
      description: 'a press inside the release time',
    });
    expect(Math.abs(peakDb - DUCKED_DB)).toBeLessThan(2);

    await director.stopTalk('anchor');
    await expectLevel(anchor, PROGRAM_HZ, PROGRAM_DB);
  },
);

ifbTest(
  "program is restored when the talker's connection dies or their account is disabled",
  async ({server, users, anchor, connectPeer}) => {
    const proxy = await startServerProxy(server);
    const director = await connectIntercomClient(proxy, users.director);
    try {
      await director.startTalk('anchor');
      await expectLevel(anchor, PROGRAM_HZ, DUCKED_DB);
      proxy.setMode('drop');
      await expectLevel(anchor, PROGRAM_HZ, PROGRAM_DB);
    } finally {
      director.close();
      await proxy.close();
    }

    const producer = await connectPeer(users.producer);
    await producer.startTalk('anchor');
    await expectLevel(anchor, PROGRAM_HZ, DUCKED_DB);
    await server.adminApi.patch(`/admin/users/${producer.userId}`, {
      disabled: true,
    });
    await expectLevel(anchor, PROGRAM_HZ, PROGRAM_DB);
  },
);

ifbTest(
  'a talent who reconnects during or after IFB talk gets the right program level',
  async ({users, anchor, connectPeer}) => {
    const director = await connectPeer(users.director, {
      frequencyHz: DIRECTOR_HZ,
    });
    const runWhileOffline = async action => {
      await anchor.standIns.setNetwork(false);
      await expect(anchor.page.getByTestId('connection-banner')).toBeVisible();
      await action();
      await anchor.standIns.setNetwork(true);
      await anchor.waitUntilOnline();
    };

    await runWhileOffline(() => director.startTalk('anchor'));
    await Promise.all([
      expectLevel(anchor, PROGRAM_HZ, DUCKED_DB),
      expectLevel(anchor, DIRECTOR_HZ, TONE_DB),
    ]);

    await runWhileOffline(() => director.stopTalk('anchor'));
    await expectLevel(anchor, PROGRAM_HZ, PROGRAM_DB);
    await expect(anchor.page.getByTestId('ifb-talker')).toContainText(
      'Standing by',
    );
  },
);

ifbTest(
  'the level follows the formula while ducked, and at 0 the director is at full level',
  async ({server, users, anchor, connectPeer}) => {
    const director = await connectPeer(users.director, {
      frequencyHz: DIRECTOR_HZ,
    });
    await director.startTalk('anchor');
    await expectTone(anchor, DIRECTOR_HZ);

    await anchor.setSlider('Program level', 0.4);
    await expectLevel(anchor, PROGRAM_HZ, getProgramDb(0.4) + DEFAULT_DUCK_DB);
    await server.adminApi.patch(`/admin/users/${users.anchor.id}`, {
      duckDb: -6,
    });
    await expectLevel(anchor, PROGRAM_HZ, getProgramDb(0.4) - 6);

    await anchor.setSlider('Program level', 0);
    await expectSilence(anchor, PROGRAM_HZ);
    await expectLevel(anchor, DIRECTOR_HZ, TONE_DB);
  },
);

ifbTest(
  'partyline talk does not duck, and the server refuses talk on a program key',
  async ({users, anchor, connectPeer}) => {
    const director = await connectPeer(users.director, {
      frequencyHz: DIRECTOR_HZ,
    });
    await expect(director.startTalk('PGM')).rejects.toMatchObject({
      code: 'forbidden',
    });
    await expectSilence(anchor, DIRECTOR_HZ);

    await director.startTalk('PROD');
    await expectTone(anchor, DIRECTOR_HZ);
    await expectLevel(anchor, PROGRAM_HZ, PROGRAM_DB);
  },
);

test('four feeds run with no crosstalk, and a stopped feed resumes by itself', async ({
  createShow,
  startFeed,
  openDevice,
  connectPeer,
}) => {
  const feeds = [430, 730, 1130, 1610].map((frequencyHz, index) => ({
    name: `mix${index}`,
    frequencyHz,
  }));
  const keys = feeds.map(({name}) => ({label: name, type: 'program'}));
  const {channels, users} = await createShow({
    channels: feeds.map(({name}) => ({name, kind: 'program'})),
    users: [
      {username: 'engineer', keys},
      ...keys.map(key => ({username: key.label, role: 'talent', keys: [key]})),
    ],
  });
  const publishFeed = ({name, frequencyHz}) =>
    startFeed(channels[name], frequencyHz);
  const [engineer, talents, publishers] = await Promise.all([
    openDevice(users.engineer),
    Promise.all(feeds.map(({name}) => connectPeer(users[name]))),
    Promise.all(feeds.map(publishFeed)),
  ]);
  const expectFeeds = (listener, heardFeeds, levelDb) =>
    Promise.all(
      feeds.map(feed =>
        heardFeeds.includes(feed)
          ? expectLevel(listener, feed.frequencyHz, levelDb)
          : expectSilence(listener, feed.frequencyHz),
      ),
    );

  await Promise.all([
    expectFeeds(engineer, feeds, PROGRAM_DB),
    ...talents.map((talent, index) =>
      expectFeeds(talent, [feeds[index]], TONE_DB),
    ),
  ]);

  await engineer.tapControl('Listen mix1');
  await publishers[0].close();
  await expect(engineer.page.getByTestId('key-mix0')).toContainText(
    'No signal',
  );
  await expectFeeds(engineer, feeds.slice(2), PROGRAM_DB);

  await publishFeed(feeds[0]);
  await expectLevel(engineer, feeds[0].frequencyHz, PROGRAM_DB);
  await expect(engineer.page.getByTestId('key-mix0')).not.toContainText(
    'No signal',
  );
});
