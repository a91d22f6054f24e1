import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, beforeEach, test} from 'node:test';
import {BusEvent} from '../src/services/eventBus.js';
import {createSignedInClient} from '../testing/apiClient.js';
import {createShow} from '../testing/show.js';
import {startTestServer} from '../testing/testServer.js';

const SHOW = {
  channels: [{name: 'PROD'}, {name: 'CAMS'}, {name: 'PGM', kind: 'program'}],
  users: [
    {
      username: 'director',
      layout: 'dial',
      keys: [
        'PROD',
        {
          label: 'ALL',
          type: 'group',
          channels: ['PROD', 'CAMS'],
          users: ['host'],
          talkMode: 'momentary',
        },
        {label: 'IFB', type: 'direct', users: ['host'], canListen: false},
        {label: 'TALENT', type: 'group', users: ['host']},
        {label: 'PGM', type: 'program'},
      ],
    },
    {username: 'host', role: 'talent', keys: [{label: 'PGM', type: 'program'}]},
    {username: 'camera', keys: ['CAMS']},
  ],
};

let server;
let adminApi;
let channels;
let users;

before(async () => {
  server = await startTestServer();
  adminApi = server.adminApi;
});
after(() => server.close());

beforeEach(async () => {
  for (const path of ['/admin/users', '/admin/channels']) {
    const records = (await adminApi.get(path)).filter(
      ({role}) => role !== 'admin',
    );
    await Promise.all(records.map(({id}) => adminApi.delete(`${path}/${id}`)));
  }
  ({channels, users} = await createShow(adminApi, SHOW));
});

const getPanel = user => adminApi.get(`/admin/users/${user.id}/panel`);
const savePanel = (user, fields) =>
  adminApi.put(`/admin/users/${user.id}/panel`, {layout: 'grid', ...fields});
const copyPanel = (user, userIds) =>
  adminApi.post(`/admin/users/${user.id}/panel/copy`, {userIds});
const listLabels = panel => panel.keys.map(key => key.label);

test('a user gets their panel with its keys, channels and users', async () => {
  const api = await createSignedInClient(server.url, users.director);
  const panel = await api.get('/panel');
  assert.deepEqual(panel, users.director.panel);
  assert.deepEqual(
    panel.keys.map(key => [
      key.position,
      key.targetChannelIds,
      key.targetUserId,
      key.targetUserIds,
      key.talkMode,
      key.canTalk,
      key.canListen,
    ]),
    [
      [0, [channels.PROD.id], null, [], 'both', true, true],
      [
        1,
        [channels.PROD.id, channels.CAMS.id],
        null,
        [users.host.id],
        'momentary',
        true,
        true,
      ],
      [2, [], users.host.id, [], 'both', true, false],
      [3, [], null, [users.host.id], 'both', true, true],
      [4, [channels.PGM.id], null, [], 'both', false, true],
    ],
  );
  assert.deepEqual(
    panel.channels.map(channel => channel.name),
    ['PROD', 'CAMS', 'PGM'],
  );
  assert.deepEqual(panel.users, [
    {id: users.director.id, displayName: 'director', role: 'crew'},
    {id: users.host.id, displayName: 'host', role: 'talent'},
  ]);
});

test('the lists count keys per user and per channel', async () => {
  assert.deepEqual(
    (await adminApi.get('/admin/users')).map(
      user => `${user.username} ${user.keyCount}`,
    ),
    ['administrator 0', 'camera 1', 'director 5', 'host 1'],
  );
  assert.deepEqual(
    (await adminApi.get('/admin/channels')).map(
      channel => `${channel.name} ${channel.keyCount}`,
    ),
    ['CAMS 2', 'PGM 2', 'PROD 2'],
  );
});

test('reordered keys keep their ids, and the new version is announced', async () => {
  const announcedPanels = [];
  server.services.bus.once(BusEvent.PANEL_CHANGED, ({panel}) =>
    announcedPanels.push(panel),
  );
  const keys = users.director.panel.keys.toReversed();
  const panel = await savePanel(users.director, {keys});
  assert.deepEqual(
    panel.keys,
    keys.map((key, position) => ({...key, position})),
  );
  assert.equal(panel.version, users.director.panel.version + 1);
  assert.deepEqual(announcedPanels, [panel]);
});

test('of two edits based on the same version, the second is refused', async () => {
  const {version, keys} = users.director.panel;
  const results = await Promise.allSettled(
    [1, 2].map(keyCount =>
      savePanel(users.director, {version, keys: keys.slice(0, keyCount)}),
    ),
  );
  const {reason} = results.find(result => result.reason);
  assert.deepEqual([reason.status, reason.code], [409, 'panel_conflict']);
  assert.deepEqual(
    await getPanel(users.director),
    results.find(result => result.value).value,
  );
});

test('an invalid key is refused with its field, and changes no panel', async () => {
  const validKey = users.director.keys.PROD;
  for (const [code, field, key] of [
    [
      'invalid_target',
      'targetChannelIds',
      {type: 'channel', targetChannelIds: [channels.PGM.id]},
    ],
    [
      'invalid_target',
      'targetChannelIds',
      {type: 'group', targetChannelIds: [channels.PROD.id, channels.PGM.id]},
    ],
    [
      'invalid_target',
      'targetChannelIds',
      {type: 'program', targetChannelIds: [channels.PROD.id]},
    ],
    [
      'invalid_target',
      'targetChannelIds',
      {type: 'channel', targetChannelIds: [randomUUID()]},
    ],
    [
      'invalid_target',
      'targetUserId',
      {type: 'direct', targetUserId: users.director.id},
    ],
    [
      'invalid_target',
      'targetUserIds',
      {type: 'group', targetUserIds: [randomUUID()]},
    ],
    ['invalid_request', 'targetUserId', {type: 'direct'}],
    ['invalid_request', 'id', validKey],
    ['invalid_request', 'id', users.camera.keys.CAMS],
  ]) {
    await assert.rejects(
      savePanel(users.director, {keys: [validKey, {label: 'New', ...key}]}),
      {status: 400, code, field: `keys.1.${field}`},
    );
  }
  assert.deepEqual(await getPanel(users.director), users.director.panel);
  assert.deepEqual(await getPanel(users.camera), users.camera.panel);
});

test('a panel holds 64 keys and no more', async () => {
  const createKeys = keyCount =>
    Array(keyCount).fill({...users.camera.keys.CAMS, id: undefined});
  assert.equal(
    (await savePanel(users.camera, {keys: createKeys(64)})).keys.length,
    64,
  );
  await assert.rejects(savePanel(users.camera, {keys: createKeys(65)}), {
    status: 400,
    message: 'A panel can have at most 64 keys',
  });
});

test('a copy omits its recipient as a target and keeps the ids of equivalent keys', async () => {
  await copyPanel(
    users.director,
    Object.values(users).map(user => user.id),
  );
  const cameraPanel = await getPanel(users.camera);
  assert.deepEqual(listLabels(cameraPanel), listLabels(users.director.panel));
  assert.equal(cameraPanel.layout, 'dial');
  assert.equal(cameraPanel.version, users.camera.panel.version + 1);

  const hostPanel = await getPanel(users.host);
  assert.deepEqual(listLabels(hostPanel), ['PROD', 'ALL', 'PGM']);
  assert.deepEqual(hostPanel.keys[1].targetUserIds, []);
  assert.equal(hostPanel.keys[2].id, users.host.keys.PGM.id);
  assert.deepEqual(await getPanel(users.director), users.director.panel);
});

test('a copy to an unknown user changes no panel', async () => {
  await assert.rejects(
    copyPanel(users.director, [users.camera.id, randomUUID()]),
    {code: 'invalid_target', field: 'userIds'},
  );
  assert.deepEqual(await getPanel(users.camera), users.camera.panel);
});

test('a change to a channel or user raises the version of exactly the panels that list it', async () => {
  const countVersionChanges = () =>
    Promise.all(
      [users.director, users.host, users.camera].map(
        async user => (await getPanel(user)).version - user.panel.version,
      ),
    );
  await adminApi.patch(`/admin/channels/${channels.CAMS.id}`, {
    name: 'Cameras',
  });
  assert.deepEqual(await countVersionChanges(), [1, 0, 1]);
  await adminApi.patch(`/admin/users/${users.host.id}`, {role: 'crew'});
  assert.deepEqual(await countVersionChanges(), [2, 1, 1]);
  await adminApi.patch(`/admin/users/${users.host.id}`, {duckDb: -6});
  assert.deepEqual(await countVersionChanges(), [2, 1, 1]);
});

test('deleting a channel removes its keys and takes it out of groups', async () => {
  await adminApi.delete(`/admin/channels/${channels.PROD.id}`);
  const panel = await getPanel(users.director);
  assert.deepEqual(listLabels(panel), ['ALL', 'IFB', 'TALENT', 'PGM']);
  assert.deepEqual(panel.keys[0], {
    ...users.director.keys.ALL,
    position: 0,
    targetChannelIds: [channels.CAMS.id],
  });
  assert.equal(panel.version, users.director.panel.version + 1);
  assert.deepEqual(await getPanel(users.camera), users.camera.panel);
});

test('deleting a user removes the keys that reach nobody else', async () => {
  await adminApi.delete(`/admin/users/${users.host.id}`);
  const panel = await getPanel(users.director);
  assert.deepEqual(listLabels(panel), ['PROD', 'ALL', 'PGM']);
  assert.deepEqual(panel.keys[1].targetUserIds, []);
  assert.equal(panel.version, users.director.panel.version + 1);
});
