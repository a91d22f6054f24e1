import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import pg from 'pg';
import {
  createApiClient,
  createSignedInClient,
  signIn,
} from '../testing/apiClient.js';
import {createTestUser} from '../testing/show.js';
import {queryDatabase} from '../testing/testDatabase.js';
import {startTestServer} from '../testing/testServer.js';
import {waitUntil} from '../testing/waitUntil.js';

let server;

before(async () => {
  server = await startTestServer({env: {TRUST_PROXY: '127.0.0.1'}});
});
after(() => server.close());

const createUser = fields => createTestUser(server.adminApi, fields);
const updateUser = (user, fields) =>
  server.adminApi.patch(`/admin/users/${user.id}`, fields);
const fetchPanel = ({accessToken}) =>
  createApiClient(server.url, accessToken).get('/panel');
const refreshSession = ({refreshToken}) =>
  createApiClient(server.url).post('/auth/refresh', {refreshToken});

const expireAccessTokens = user =>
  queryDatabase(
    server.databaseUrl,
    `UPDATE session_tokens SET access_expires_at = now() - interval '1 hour'
     WHERE session_id IN (SELECT id FROM sessions WHERE user_id = $1)`,
    [user.id],
  );

async function assertRefused(session, expectedError) {
  await assert.rejects(fetchPanel(session), expectedError);
  await assert.rejects(refreshSession(session), expectedError);
}

const assertRevoked = (session, reason) =>
  assertRefused(session, {status: 401, code: 'session_revoked', reason});

test('a username works in any letter case and with surrounding spaces', async () => {
  const {id, password} = await createUser({username: 'Großbild Ёж'});
  const session = await signIn(server.url, {
    username: '  GROSSBILD ЁЖ ',
    password,
  });
  assert.deepEqual(Object.keys(session.user).sort(), [
    'disabled',
    'displayName',
    'id',
    'role',
    'username',
  ]);
  assert.equal((await fetchPanel(session)).userId, id);
});

test('a wrong password, an unknown user and a wrong password of a disabled user get one refusal', async () => {
  const users = [
    await createUser(),
    {username: 'unknown'},
    await createUser({disabled: true}),
  ];
  for (const {username} of users) {
    await assert.rejects(
      signIn(server.url, {username, password: randomUUID()}),
      {
        status: 401,
        code: 'invalid_credentials',
        message: 'Wrong username or password',
      },
    );
  }
});

test('the database holds an argon2id hash, and no password or token', async () => {
  const user = await createUser();
  const {accessToken, refreshToken} = await signIn(server.url, user);
  const [{text}] = await queryDatabase(
    server.databaseUrl,
    `SELECT concat(users, sessions, session_tokens) AS text FROM users
     JOIN sessions ON user_id = users.id JOIN session_tokens ON session_id = sessions.id
     WHERE users.id = $1`,
    [user.id],
  );
  assert.match(text, /\$argon2id\$/);
  for (const secret of [user.password, accessToken, refreshToken]) {
    assert.ok(
      !text.includes(secret) &&
        !text.includes(Buffer.from(secret).toString('hex')),
    );
  }
});

test('an expired access token is refused until the session is refreshed', async () => {
  const user = await createUser();
  const session = await signIn(server.url, user);
  await expireAccessTokens(user);
  await assert.rejects(fetchPanel(session), {
    status: 401,
    code: 'unauthorized',
  });
  assert.equal(
    (await fetchPanel(await refreshSession(session))).userId,
    user.id,
  );
});

test('access and refresh tokens are not interchangeable', async () => {
  const {accessToken, refreshToken} = await signIn(
    server.url,
    await createUser(),
  );
  await assertRefused(
    {accessToken: refreshToken, refreshToken: accessToken},
    {status: 401, code: 'unauthorized'},
  );
});

test('a refresh can be repeated until one of its results is refreshed', async () => {
  const session = await signIn(server.url, await createUser());
  const results = await Promise.all(
    [session, session, session].map(refreshSession),
  );
  await Promise.all([session, ...results].map(fetchPanel));

  await fetchPanel(await refreshSession(results[1]));
  await assertRefused(session, {status: 401, code: 'unauthorized'});
});

test('repeated refreshes with one token keep working and store a bounded number of rows', async () => {
  const user = await createUser();
  const session = await signIn(server.url, user);
  for (let index = 0; index < 25; index++) {
    await fetchPanel(await refreshSession(session));
  }
  const rows = await queryDatabase(
    server.databaseUrl,
    'SELECT FROM session_tokens JOIN sessions ON id = session_id WHERE user_id = $1',
    [user.id],
  );
  assert.ok(rows.length < 20);
});

test('a session that was unused for its lifetime cannot be refreshed', async () => {
  const user = await createUser();
  const session = await signIn(server.url, user);
  await queryDatabase(
    server.databaseUrl,
    "UPDATE sessions SET expires_at = now() - interval '1 hour' WHERE user_id = $1",
    [user.id],
  );
  await assert.rejects(refreshSession(session), {
    status: 401,
    code: 'unauthorized',
  });
});

test('signing out ends only that session, also with an expired access token', async () => {
  const user = await createUser();
  const session = await signIn(server.url, user);
  await expireAccessTokens(user);
  const otherSession = await signIn(server.url, user);
  await createApiClient(server.url, session.accessToken).post(
    '/auth/logout',
    {},
  );
  await assertRevoked(session, 'signed_out');
  await fetchPanel(otherSession);
  await assert.rejects(createApiClient(server.url).post('/auth/logout'), {
    status: 401,
  });
});

test('a disabled account is refused everywhere, and enabling it does not revive its sessions', async () => {
  const user = await createUser();
  const session = await signIn(server.url, user);
  await updateUser(user, {disabled: true});
  const expectedError = {
    status: 403,
    code: 'disabled',
    message: 'Account disabled',
  };
  await assertRefused(session, expectedError);
  await assert.rejects(signIn(server.url, user), expectedError);

  await updateUser(user, {disabled: false});
  await assertRevoked(session, 'disabled');
  await fetchPanel(await signIn(server.url, user));
});

test('a password reset ends every session, including those that sign in during it', async () => {
  const user = await createUser();
  const session = await signIn(server.url, user);
  const password = randomUUID();
  const [, attempts] = await Promise.all([
    updateUser(user, {password}),
    Promise.allSettled(Array.from({length: 6}, () => signIn(server.url, user))),
  ]);
  for (const oldSession of [
    session,
    ...attempts.flatMap(attempt => attempt.value ?? []),
  ]) {
    await assertRevoked(oldSession, 'password_reset');
  }
  await assert.rejects(signIn(server.url, user), {code: 'invalid_credentials'});
  await fetchPanel(await signIn(server.url, {...user, password}));
});

test('deleting a user ends every session, including one that signs in during the deletion', async context => {
  const user = await createUser();
  const session = await signIn(server.url, user);
  const lockHolder = new pg.Client(server.databaseUrl);
  await lockHolder.connect();
  context.after(() => lockHolder.end());
  await lockHolder.query('BEGIN; SELECT FROM users FOR KEY SHARE');

  const deletion = server.adminApi.delete(`/admin/users/${user.id}`);
  await waitUntil(async () => {
    const {rowCount} = await lockHolder.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rowCount > 0;
  });
  const concurrentSession = await signIn(server.url, user);
  await lockHolder.query('COMMIT');
  await deletion;

  await assertRevoked(session, 'deleted');
  await assertRevoked(concurrentSession, 'deleted');
});

test('claiming an app session revokes earlier app sessions only', async () => {
  const user = await createUser({role: 'admin'});
  const consoleSession = await signIn(server.url, {...user, client: 'console'});
  const earlierSession = await signIn(server.url, user);
  const session = await signIn(server.url, user);
  const laterSession = await signIn(server.url, user);
  const {sessions} = server.services;
  await sessions.claimAppSession(
    await sessions.authenticateToken(session.accessToken),
  );
  await assertRevoked(earlierSession, 'replaced');
  await Promise.all([consoleSession, session, laterSession].map(fetchPanel));
});

test('a demoted administrator loses the console and the admin API, and keeps the app', async () => {
  const user = await createUser({role: 'admin'});
  const consoleSession = await signIn(server.url, {...user, client: 'console'});
  const api = await createSignedInClient(server.url, user);
  await api.get('/admin/users');
  await updateUser(user, {role: 'crew'});

  await assertRevoked(consoleSession, 'role_changed');
  await assert.rejects(api.get('/admin/users'), {
    status: 403,
    code: 'forbidden',
  });
  await assert.rejects(signIn(server.url, {...user, client: 'console'}), {
    status: 403,
    code: 'forbidden',
  });
  await api.get('/panel');
});

test('failed sign-ins are limited per account and address together', async () => {
  const user = await createUser();
  const getLoginStatus = async (address, {username, password}) => {
    const response = await fetch(`${server.url}/auth/login`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json', 'X-Forwarded-For': address},
      body: JSON.stringify({username, password}),
    });
    return response.status;
  };
  const statuses = await Promise.all(
    Array.from({length: 12}, () =>
      getLoginStatus('192.0.2.1', {
        username: user.username.toUpperCase(),
        password: randomUUID(),
      }),
    ),
  );
  assert.deepEqual(statuses.sort(), [...Array(10).fill(401), 429, 429]);
  assert.equal(await getLoginStatus('192.0.2.1', user), 429);
  assert.equal(await getLoginStatus('192.0.2.2', user), 200);
  assert.equal(await getLoginStatus('192.0.2.1', await createUser()), 200);
});
