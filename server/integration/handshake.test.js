import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {CONSOLE_NAMESPACE} from '@cuedial/protocol';
import {io, Manager} from 'socket.io-client';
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

test('a client with default options connects, and need not wait for acknowledgements', async context => {
  const {director, camera} = await startShow(context);
  const socket = io(server.url, {auth: {token: director.session.accessToken}});
  context.after(() => socket.close());
  socket.emit('talk:start', {
    keyIds: [director.getKeyId('PROD')],
    panelVersion: director.panel.version,
  });
  await camera.waitForEvent('talk:state', ({keys}) =>
    keys[0]?.talkerIds.includes(director.userId),
  );
  assert.ok(socket.connected);
});

test('null is accepted in place of an omitted payload or replyUserId', async context => {
  const {director} = await startShow(context);
  const {replyUserId} = await director.waitForEvent('talk:state');
  assert.equal((await director.sendRequest('media:connect', null)).ok, true);
  assert.deepEqual(
    await director.sendRequest('talk:start', {
      keyIds: [director.getKeyId('PROD')],
      panelVersion: director.panel.version,
      replyUserId,
    }),
    {ok: true},
  );
});

test('a socket listens to every key until its first listen:set', async context => {
  const {director, camera} = await startShow(context);
  const client = await openSocket(context, camera.session);
  await director.startTalk('PROD');
  await client.sendRequest('media:connect', {});
  const {slots} = await client.waitForEvent('media:slots');
  assert.ok(slots.some(({sourceId}) => sourceId === director.userId));
});

test('two handshakes on one transport leave nobody online after it closes', async context => {
  const {director, camera} = await startShow(context);
  await camera.setListenKeys('PROD');
  camera.clearEvents();
  const socket = io(server.url, {
    auth: {token: director.session.accessToken},
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  socket.io.once('open', () => socket.connect());
  await camera.waitForEvent('presence:update', ({users}) =>
    users.some(({userId, online}) => userId === director.userId && !online),
  );
  assert.equal((await camera.sendCall('PROD')).recipientCount, 0);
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
  const response = await client.sendRequest('talk:start', {
    keyIds: [camera.getKeyId('PROD')],
    panelVersion: camera.panel.version,
  });
  assert.equal(response.code, 'unknown_key');
  assert.deepEqual(client.listPayloads('panel:version'), [
    {version: camera.panel.version + 1},
  ]);
});

test('a demoted administrator loses the console namespace and keeps the app on the same transport', async context => {
  const {director} = await startShow(context);
  const manager = new Manager(server.url, {transports: ['websocket']});
  const [appSocket, consoleSocket] = ['/', CONSOLE_NAMESPACE].map(namespace =>
    manager.socket(namespace, {auth: {token: director.session.accessToken}}),
  );
  context.after(() => appSocket.close());
  const revocations = [];
  consoleSocket.on('session:revoked', payload => revocations.push(payload));
  await waitUntil(() => appSocket.connected && consoleSocket.connected);

  await server.adminApi.patch(`/admin/users/${director.userId}`, {
    role: 'crew',
  });
  await waitUntil(() => consoleSocket.disconnected);
  assert.deepEqual(revocations, [{reason: 'role_changed'}]);
  assert.ok(appSocket.connected);
  assert.deepEqual(await appSocket.emitWithAck('listen:set', {keyIds: []}), {
    ok: true,
  });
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
