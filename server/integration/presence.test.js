import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {CONSOLE_NAMESPACE} from '@cuedial/protocol';
import {
  describeDirectKey,
  editPanel,
  startLiveShow,
} from '../testing/liveShow.js';
import {connectSocket} from '../testing/socketClient.js';
import {startTestServer} from '../testing/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

const startShow = context =>
  startLiveShow(context, server, {
    channels: [{name: 'PROD'}, {name: 'CAM'}, {name: 'PGM', kind: 'program'}],
    users: [
      {
        username: 'director',
        keys: [
          'PROD',
          {
            label: 'ALL',
            type: 'group',
            channels: ['PROD', 'CAM'],
            users: ['camera'],
          },
          {label: 'PGM', type: 'program'},
          describeDirectKey('runner'),
        ],
      },
      {
        username: 'camera',
        keys: [describeDirectKey('director'), 'PROD', 'CAM'],
      },
      {username: 'runner'},
    ].map(user => ({...user, withMedia: false})),
  });

const connectConsole = async context => {
  const consoleClient = await connectSocket(
    server.url + CONSOLE_NAMESPACE,
    server.adminApi.token,
  );
  context.after(consoleClient.close);
  return consoleClient;
};

/** Resolves to the first presence update in which a user satisfies `predicate`. */
const waitForPresence = (client, predicate) =>
  client.waitForEvent('presence:update', ({users}) => users.some(predicate));

test('presence is a snapshot on connect, and a press then sends only the talker', async context => {
  const {director, runner, show} = await startShow(context);
  const [first] = runner.listPayloads('presence:update');
  assert.equal(first.snapshot, true);
  assert.equal(first.users.length, 4);
  assert.deepEqual(first.channels.map(({name}) => name).sort(), [
    'CAM',
    'PROD',
  ]);

  await director.sendRequest('presence:set', {locationLabel: 'Gallery'});
  await waitForPresence(runner, user => user.locationLabel === 'Gallery');
  await director.startTalk('PROD');
  const update = await waitForPresence(runner, user => user.talking);
  assert.deepEqual(update, {
    snapshot: false,
    removedUserIds: [],
    users: [
      {
        userId: director.userId,
        displayName: 'director',
        role: 'crew',
        online: true,
        talking: true,
        talkingChannelIds: [show.channels.PROD.id],
        locationLabel: 'Gallery',
        lastSeenAt: update.users[0].lastSeenAt,
      },
    ],
  });

  runner.clearEvents();
  director.close();
  const {users} = await waitForPresence(runner, user => !user.online);
  assert.equal(users[0].talking, false);
});

test('presence follows renamed, disabled and deleted users and renamed channels', async context => {
  const {director, camera, runner, show} = await startShow(context);
  const {adminApi} = server;
  await adminApi.patch(`/admin/users/${camera.userId}`, {
    displayName: 'Camera 2',
  });
  await waitForPresence(runner, user => user.displayName === 'Camera 2');
  await adminApi.patch(`/admin/users/${camera.userId}`, {disabled: true});
  await adminApi.delete(`/admin/users/${director.userId}`);
  await adminApi.patch(`/admin/channels/${show.channels.CAM.id}`, {
    name: 'CAMS',
  });
  await runner.waitForEvent('presence:update', ({channels}) =>
    channels?.some(({name}) => name === 'CAMS'),
  );
  const removedUserIds = runner
    .listPayloads('presence:update')
    .flatMap(update => update.removedUserIds);
  assert.ok(
    [camera, director].every(({userId}) => removedUserIds.includes(userId)),
  );
});

test('a location label is stored as typed, refused when empty or too long, and removable', async context => {
  const {director} = await startShow(context);
  const getStoredLabel = async () =>
    (await server.services.users.getUser(director.userId)).locationLabel;
  const label = '<b>舞台 🎥</b>';
  await director.sendRequest('presence:set', {locationLabel: label});
  for (const locationLabel of [' ', 'x'.repeat(41)]) {
    const {code, field} = await director.sendRequest('presence:set', {
      locationLabel,
    });
    assert.deepEqual(
      {code, field},
      {code: 'invalid_request', field: 'locationLabel'},
    );
  }
  assert.equal(await getStoredLabel(), label);
  await director.sendRequest('presence:set', {locationLabel: null});
  assert.equal(await getStoredLabel(), '');
});

test('a group call reaches each recipient once and names all of their matching keys', async context => {
  const {director, camera} = await startShow(context);
  await camera.setListenKeys();
  assert.deepEqual(await director.sendCall('ALL'), {
    ok: true,
    recipientCount: 1,
  });
  const call = await camera.waitForEvent('call');
  assert.equal(call.fromUserId, director.userId);
  assert.deepEqual(
    call.keyIds.sort(),
    camera.panel.keys.map(key => key.id).sort(),
  );
});

test('a direct call arrives without a matching key, and a program key cannot call', async context => {
  const {director, runner} = await startShow(context);
  await director.sendCall('runner');
  const {toKeyTarget, keyIds} = await runner.waitForEvent('call');
  assert.deepEqual(
    {toKeyTarget, keyIds},
    {toKeyTarget: runner.userId, keyIds: []},
  );
  await assert.rejects(director.sendCall('PGM'), {code: 'invalid_target'});
});

test('the console sees the target of direct talk, and which resources changed', async context => {
  const {director, runner} = await startShow(context);
  const consoleClient = await connectConsole(context);
  await director.startTalk('runner');
  const {users} = await waitForPresence(consoleClient, user => user.talking);
  assert.deepEqual(users.find(user => user.talking).talkingUserIds, [
    runner.userId,
  ]);

  consoleClient.clearEvents();
  await editPanel(server, director, () => []);
  await consoleClient.waitForEvent(
    'resource:changed',
    ({resource}) => resource === 'panels',
  );
});
