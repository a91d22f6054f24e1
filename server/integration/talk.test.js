import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {
  describeDirectKey,
  expectTones,
  startLiveShow,
  TONES_HZ,
} from '../testing/liveShow.js';
import {startTestServer} from '../testing/testServer.js';

const [DIRECTOR_HZ, CAMERA_HZ] = TONES_HZ;
const channels = [{name: 'PROD'}, {name: 'CAM'}];
const GROUP_KEY = {label: 'ALL', type: 'group', channels: ['PROD', 'CAM']};

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

test('a group key reaches each listener once, and its release leaves a member key open', async context => {
  const {director, producer, camera, engineer} = await startLiveShow(
    context,
    server,
    {
      channels,
      users: [
        {
          username: 'director',
          keys: ['PROD', GROUP_KEY],
          frequencyHz: DIRECTOR_HZ,
        },
        {username: 'producer', keys: ['PROD']},
        {username: 'camera', keys: ['CAM']},
        {username: 'engineer', keys: ['PROD', 'CAM']},
      ],
    },
  );
  await director.startTalk('ALL');
  await Promise.all([
    ...[producer, camera, engineer].map(listener =>
      expectTones(listener, [DIRECTOR_HZ]),
    ),
    expectTones(director, []),
  ]);
  const {keys} = await engineer.waitForEvent(
    'talk:state',
    state => !state.snapshot,
  );
  assert.deepEqual(
    keys.map(({keyId, talkerIds}) => [keyId, talkerIds]),
    ['PROD', 'CAM'].map(label => [engineer.getKeyId(label), [director.userId]]),
  );

  await director.startTalk('PROD');
  await director.stopTalk('ALL');
  await Promise.all([
    expectTones(producer, [DIRECTOR_HZ]),
    expectTones(camera, []),
  ]);
});

test('a group key monitors its channels without bridging them', async context => {
  const {director, producer, camera} = await startLiveShow(context, server, {
    channels,
    users: [
      {username: 'director', keys: [GROUP_KEY], frequencyHz: DIRECTOR_HZ},
      {username: 'producer', keys: ['PROD']},
      {username: 'camera', keys: ['CAM'], frequencyHz: CAMERA_HZ},
    ],
  });
  await Promise.all([director.startTalk('ALL'), camera.startTalk('CAM')]);
  await Promise.all([
    expectTones(director, [CAMERA_HZ]),
    expectTones(producer, [DIRECTOR_HZ]),
  ]);
});

test('eight people talk on one partyline and all eight are heard', async context => {
  const talkers = TONES_HZ.map(frequencyHz => ({
    username: `talker${frequencyHz}`,
    keys: ['PROD'],
    frequencyHz,
  }));
  const clients = await startLiveShow(context, server, {
    channels,
    users: [{username: 'listener', keys: ['PROD']}, ...talkers],
  });
  await Promise.all(
    talkers.map(({username}) => clients[username].startTalk('PROD')),
  );
  await expectTones(clients.listener, TONES_HZ);
});

test('a key without listen or without canListen shows tally and carries no audio', async context => {
  const {director, producer, camera} = await startLiveShow(context, server, {
    channels,
    users: [
      {username: 'director', keys: ['PROD'], frequencyHz: DIRECTOR_HZ},
      {username: 'producer', keys: ['PROD']},
      {username: 'camera', keys: [{label: 'PROD', canListen: false}]},
    ],
  });
  await producer.setListenKeys();
  await director.startTalk('PROD');
  await Promise.all(
    [producer, camera].flatMap(listener => [
      listener.waitForEvent(
        'talk:state',
        ({keys}) => keys[0]?.talkerIds[0] === director.userId,
      ),
      expectTones(listener, []),
    ]),
  );
  await producer.setListenKeys('PROD');
  await expectTones(producer, [DIRECTOR_HZ]);
});

test('direct talk and its reply reach one person, and nobody else learns the target', async context => {
  const {director, camera, producer} = await startLiveShow(context, server, {
    channels,
    users: [
      {
        username: 'director',
        keys: ['PROD', describeDirectKey('camera')],
        frequencyHz: DIRECTOR_HZ,
      },
      {username: 'camera', keys: ['PROD'], frequencyHz: CAMERA_HZ},
      {
        username: 'producer',
        keys: ['PROD', ...['director', 'camera'].map(describeDirectKey)],
      },
    ],
  });
  await director.startTalk('camera');
  await camera.waitForEvent(
    'talk:state',
    state => state.replyUserId === director.userId,
  );
  await camera.startTalk('Reply');
  await Promise.all([
    expectTones(camera, [DIRECTOR_HZ]),
    expectTones(director, [CAMERA_HZ]),
    expectTones(producer, []),
  ]);

  const findActiveSlot = client =>
    client
      .listPayloads('media:slots')
      .at(-1)
      .slots.find(slot => slot.sourceId);
  assert.deepEqual(findActiveSlot(camera).keyIds, ['reply']);
  assert.deepEqual(findActiveSlot(director).keyIds, [
    director.getKeyId('camera'),
  ]);
  await producer.waitForEvent('presence:update', ({users}) =>
    users.some(user => user.talking),
  );
  assert.deepEqual(producer.listPayloads('talk:state'), [
    {snapshot: true, keys: [], replyUserId: null},
  ]);
  assert.doesNotMatch(JSON.stringify(producer.events), /talkingUserIds/);

  await director.setListenKeys('PROD');
  await expectTones(director, []);
});

test('talk that starts before the first media connection is heard once it connects', async context => {
  const {director, producer} = await startLiveShow(context, server, {
    channels,
    users: [
      {
        username: 'director',
        keys: ['PROD'],
        frequencyHz: DIRECTOR_HZ,
        withMedia: false,
      },
      {username: 'producer', keys: ['PROD']},
    ],
  });
  await director.startTalk('PROD');
  await director.connectMedia();
  await expectTones(producer, [DIRECTOR_HZ]);
});
