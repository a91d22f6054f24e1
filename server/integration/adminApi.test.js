import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {createApiClient, signIn} from '../testing/apiClient.js';
import {createTestUser} from '../testing/show.js';
import {startTestServer} from '../testing/testServer.js';

let server;
let adminApi;

before(async () => {
  server = await startTestServer();
  adminApi = server.adminApi;
});
after(() => server.close());

test('a user update changes only the fields that it sends', async () => {
  const {password, ...user} = await createTestUser(adminApi, {
    role: 'talent',
    duckDb: -24,
  });
  let expectedUser = user;
  for (const fields of [
    {},
    {displayName: "<b>司会</b> 🎤'; --"},
    {disabled: true},
    {duckDb: 0},
    {duckDb: null},
    {disabled: false},
  ]) {
    expectedUser = {...expectedUser, ...fields};
    assert.deepEqual(
      await adminApi.patch(`/admin/users/${user.id}`, fields),
      expectedUser,
    );
  }
  assert.deepEqual(
    (await adminApi.get('/admin/users')).find(({id}) => id === user.id),
    expectedUser,
  );
  await signIn(server.url, {...user, password});
});

test('a channel update changes only the fields that it sends, and never the kind', async () => {
  const channel = await adminApi.post('/admin/channels', {
    name: ' PGM ',
    kind: 'program',
  });
  const path = `/admin/channels/${channel.id}`;
  assert.deepEqual(await adminApi.patch(path, {recording: true}), {
    ...channel,
    name: 'PGM',
    recording: true,
  });
  assert.deepEqual(await adminApi.patch(path, {name: 'Pgm'}), {
    ...channel,
    name: 'Pgm',
    recording: true,
  });
  await assert.rejects(adminApi.patch(path, {kind: 'partyline'}), {
    status: 400,
    code: 'invalid_request',
  });
  await adminApi.delete(path);
});

test('a record can be sent back as it was received, and a misspelt field is refused', async () => {
  const {password, ...user} = await createTestUser(adminApi);
  const channel = await adminApi.post('/admin/channels', {name: randomUUID()});
  for (const [path, record] of [
    [`/admin/users/${user.id}`, {...user, disabled: true}],
    [`/admin/channels/${channel.id}`, {...channel, name: 'STAGE'}],
  ]) {
    assert.deepEqual(await adminApi.patch(path, record), record);
    await assert.rejects(adminApi.patch(path, {passwrod: password}), {
      status: 400,
      message: /passwrod/,
    });
  }
});

test('a settings update changes only the fields that it sends, and names the server', async () => {
  assert.deepEqual(await adminApi.get('/admin/settings'), {
    name: 'Cuedial',
    duckDb: -15,
  });
  await adminApi.patch('/admin/settings', {duckDb: 0});
  assert.deepEqual(
    await adminApi.patch('/admin/settings', {name: 'Ü-Wagen 2'}),
    {name: 'Ü-Wagen 2', duckDb: 0},
  );
  await assert.rejects(adminApi.patch('/admin/settings', {duckDb: -61}), {
    status: 400,
    field: 'duckDb',
  });
  assert.deepEqual(await createApiClient(server.url).get('/server/info'), {
    product: 'cuedial',
    name: 'Ü-Wagen 2',
    protocolVersion: 1,
  });
});

test('a username that differs only in letter case is a duplicate', async () => {
  const expectedError = {
    status: 409,
    code: 'duplicate_name',
    field: 'username',
  };
  await createTestUser(adminApi, {username: 'ışık'});
  await assert.rejects(
    createTestUser(adminApi, {username: ' IŞIK'}),
    expectedError,
  );
  const {id} = await createTestUser(adminApi);
  await assert.rejects(
    adminApi.patch(`/admin/users/${id}`, {username: 'Işık'}),
    expectedError,
  );
});

test('one of several concurrent channels with the same name is created', async () => {
  const results = await Promise.allSettled(
    ['ЗВУК', 'звук', 'Звук '].map(name =>
      adminApi.post('/admin/channels', {name}),
    ),
  );
  assert.deepEqual(
    results.flatMap(result => result.reason?.code ?? []),
    ['duplicate_name', 'duplicate_name'],
  );
  const {id} = await adminApi.post('/admin/channels', {name: 'Свет'});
  await assert.rejects(
    adminApi.patch(`/admin/channels/${id}`, {name: 'зВук'}),
    {status: 409, field: 'name'},
  );
});

test('an invalid user field is refused by name', async () => {
  for (const [field, value] of [
    ['username', '  '],
    ['username', 'a\u0000b'],
    ['displayName', 'x'.repeat(61)],
    ['password', 'short'],
    ['role', 'owner'],
    ['duckDb', 3],
  ]) {
    await assert.rejects(createTestUser(adminApi, {[field]: value}), {
      status: 400,
      code: 'invalid_request',
      field,
    });
  }
});

test('an unknown id gets not_found, and a malformed id gets invalid_request', async () => {
  for (const [method, path, body] of [
    ['patch', '/admin/users/:id', {}],
    ['delete', '/admin/users/:id'],
    ['get', '/admin/users/:id/panel'],
    ['put', '/admin/users/:id/panel', {layout: 'grid', keys: []}],
    ['post', '/admin/users/:id/close-microphone'],
    ['patch', '/admin/channels/:id', {}],
    ['delete', '/admin/channels/:id'],
    ['post', '/admin/channels/:id/ingest-token'],
    ['get', '/admin/recordings/:id/audio'],
    ['post', '/admin/recordings/:id/link'],
    ['delete', '/admin/recordings/:id'],
  ]) {
    await assert.rejects(
      adminApi[method](path.replace(':id', randomUUID()), body),
      {status: 404, code: 'not_found'},
    );
    await assert.rejects(adminApi[method](path.replace(':id', '1'), body), {
      status: 400,
      code: 'invalid_request',
    });
  }
});

test('an ingest token works for its own feed until it is replaced or revoked', async () => {
  const {authenticateIngest} = server.services.channels;
  const createChannel = kind =>
    adminApi.post('/admin/channels', {name: randomUUID(), kind});
  const issueToken = async ({id}) =>
    (await adminApi.post(`/admin/channels/${id}/ingest-token`)).token;
  const [feed, otherFeed, partyline] = await Promise.all(
    ['program', 'program', 'partyline'].map(createChannel),
  );
  await assert.rejects(issueToken(partyline), {
    status: 400,
    code: 'invalid_target',
  });

  const replacedToken = await issueToken(feed);
  const token = await issueToken(feed);
  assert.equal((await authenticateIngest(feed.id, token)).hasIngestToken, true);
  await assert.rejects(authenticateIngest(feed.id, replacedToken), {
    code: 'unauthorized',
  });
  await assert.rejects(authenticateIngest(otherFeed.id, token), {
    code: 'unauthorized',
  });
  await adminApi.delete(`/admin/channels/${feed.id}/ingest-token`);
  await assert.rejects(authenticateIngest(feed.id, token), {
    code: 'unauthorized',
  });
});

test('the last enabled administrator cannot be disabled, demoted or deleted', async () => {
  await createTestUser(adminApi, {role: 'admin', disabled: true});
  const {user} = await signIn(server.url, server.administrator);
  const path = `/admin/users/${user.id}`;
  const expectedError = {status: 409, code: 'last_administrator'};
  await assert.rejects(adminApi.patch(path, {disabled: true}), expectedError);
  await assert.rejects(
    adminApi.patch(path, {role: 'crew', password: randomUUID()}),
    expectedError,
  );
  await assert.rejects(adminApi.delete(path), expectedError);
  assert.deepEqual((await signIn(server.url, server.administrator)).user, user);
  await adminApi.get('/admin/users');
});

test('concurrent removals of all administrators leave exactly one', async context => {
  const ownServer = await startTestServer();
  context.after(ownServer.close);
  const {users} = ownServer.services;
  await Promise.all(
    Array.from({length: 5}, () =>
      createTestUser(ownServer.adminApi, {role: 'admin'}),
    ),
  );
  const removals = [
    id => users.updateUser(id, {role: 'crew'}),
    id => users.updateUser(id, {disabled: true}),
    id => users.deleteUser(id),
  ];
  const results = await Promise.allSettled(
    (await users.listUsers()).map(({id}, index) =>
      removals[index % removals.length](id),
    ),
  );
  assert.deepEqual(
    results.flatMap(result => result.reason?.code ?? []),
    ['last_administrator'],
  );
  assert.equal(
    (await users.listUsers()).filter(
      user => user.role === 'admin' && !user.disabled,
    ).length,
    1,
  );
});
