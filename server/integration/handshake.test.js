import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {CONSOLE_NAMESPACE} from '@cuedial/protocol';
import {saveAdministrator} from '../src/saveAdministrator.js';
import {signIn} from '../testing/apiClient.js';
import {editPanel, startLiveShow} from '../testing/liveShow.js';
import {connectSocket} from '../testing/socketClient.js';
import {startTestServer} from '../testing/testServer.js';
import {waitUntil} from '../testing/waitUntil.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

const startShow = context =>
  startLiveShow(context, server, {
    channels: [{name: 'PROD'}],
    users: [
      {username: 'director', role: 'admin', keys: ['PROD'], withMedia: false},
      {username: 'camera', keys: ['PROD'], withMedia: false},
    ],
  });

const openSocket = async (context, {accessToken}, namespace = '') => {
  const client = await connectSocket(server.url + namespace, accessToken);
  context.after(client.close);
  return client;
};

/** Commits `change` after the next call of `service[methodName]` has read the database. */
const interleaveChange = (context, service, methodName, change) => {
  const readRecord = service[methodName];
  context.mock.method(
    service,
    methodName,
    async parameter => {
      const record = await readRecord(parameter);
      await change();
      return record;
    },
    {times: 1},
  );
};

const waitForIdleTally = client =>
  client.waitForEvent(
    'talk:state',
    ({keys}) => keys[0]?.talkerIds.length === 0,
  );

test('a handshake needs a valid token of the right kind', async context => {
  const {camera} = await startShow(context);
  for (const token of [undefined, '', 'unknown', 7, {}, ['token']]) {
    await assert.rejects(connectSocket(server.url, token), {
      code: 'unauthorized',
    });
  }
  await assert.rejects(connectSocket(server.url, server.adminApi.token), {
    code: 'forbidden',
  });
  await assert.rejects(openSocket(context, camera.session, CONSOLE_NAMESPACE), {
    code: 'forbidden',
  });
  await server.adminApi.patch(`/admin/users/${camera.userId}`, {
    disabled: true,
  });
  await assert.rejects(openSocket(context, camera.session), {code: 'disabled'});
});

test('a new app session revokes the earlier ones, connected or offline', async context => {
  const {director, camera, show} = await startShow(context);
  const offlineSession = await signIn(server.url, show.users.director);
  const newSession = await signIn(server.url, show.users.director);
  await director.startTalk('PROD');

  await openSocket(context, newSession);
  assert.deepEqual(await director.waitForEvent('session:revoked'), {
    reason: 'replaced',
  });
  await waitForIdleTally(camera);
  await assert.rejects(openSocket(context, offlineSession), {
    code: 'session_revoked',
    reason: 'replaced',
  });
});

test('a reconnect replaces the previous socket of its session, and talk does not carry over', async context => {
  const {director, camera} = await startShow(context);
  await director.startTalk('PROD');
  const reconnected = await openSocket(context, director.session);
  await waitForIdleTally(camera);
  await waitUntil(() => director.socket.disconnected);
  assert.deepEqual(director.listPayloads('session:revoked'), []);

  await camera.sendCall('PROD');
  await reconnected.waitForEvent('call');
});

test('a session that is revoked during its handshake never comes online', async context => {
  const {camera} = await startShow(context);
  interleaveChange(context, server.services.panels, 'getPanel', () =>
    server.adminApi.patch(`/admin/users/${camera.userId}`, {disabled: true}),
  );
  const client = await openSocket(context, camera.session);
  await waitUntil(() => client.socket.disconnected);
  assert.deepEqual(
    client.events.map(({name, payload}) => [name, payload]),
    [['session:revoked', {reason: 'disabled'}]],
  );
});

test('a key that is removed during the handshake opens nothing', async context => {
  const {camera} = await startShow(context);
  interleaveChange(context, server.services.panels, 'getPanel', () =>
    editPanel(server, camera, () => []),
  );
  const client = await openSocket(context, camera.session);
  const response = await client.request('talk:start', {
    keyIds: [camera.getKeyId('PROD')],
    panelVersion: camera.panel.version,
  });
  assert.equal(response.code, 'unknown_key');
  assert.deepEqual(client.listPayloads('panel:version'), [
    {version: camera.panel.version + 1},
  ]);
});

test('a demoted administrator loses the console namespace and keeps the app', async context => {
  const {director} = await startShow(context);
  const consoleClient = await openSocket(
    context,
    director.session,
    CONSOLE_NAMESPACE,
  );
  await server.adminApi.patch(`/admin/users/${director.userId}`, {
    role: 'crew',
  });
  assert.deepEqual(await consoleClient.waitForEvent('session:revoked'), {
    reason: 'role_changed',
  });
  await waitUntil(() => consoleClient.socket.disconnected);
  assert.deepEqual(await director.startTalk('PROD'), {ok: true});
});

test('an administrator who is demoted during the handshake is refused', async context => {
  const {director} = await startShow(context);
  interleaveChange(context, server.services.sessions, 'authenticateToken', () =>
    server.adminApi.patch(`/admin/users/${director.userId}`, {role: 'crew'}),
  );
  await assert.rejects(
    openSocket(context, director.session, CONSOLE_NAMESPACE),
    {code: 'forbidden'},
  );
});

test('an administrator created by another process can connect', async context => {
  const credentials = {username: 'engineer', password: randomUUID()};
  await saveAdministrator({databaseUrl: server.databaseUrl, ...credentials});
  const session = await signIn(server.url, credentials);
  for (const namespace of [CONSOLE_NAMESPACE, '']) {
    const client = await openSocket(context, session, namespace);
    const {users} = await client.waitForEvent('presence:update');
    assert.equal(
      users.find(({userId}) => userId === session.user.id).role,
      'admin',
    );
  }
});
