import assert from 'node:assert/strict';
import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {writeFile} from 'node:fs/promises';
import https from 'node:https';
import net from 'node:net';
import path from 'node:path';
import {json as readJson} from 'node:stream/consumers';
import {after, before, describe, test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {ClientEvent} from '@cuedial/protocol';
import {generate as generateCertificate} from 'selfsigned';
import {io} from 'socket.io-client';
import {createCleanupStack} from '../src/cleanupStack.js';
import {loadConfig} from '../src/config.js';
import {createApiClient, signIn} from '../testing/apiClient.js';
import {createProxiedDatabase} from '../testing/databaseProxy.js';
import {connectIntercomClient} from '../testing/intercomClient.js';
import {spawnScript} from '../testing/nodeProcess.js';
import {finishRecording, waitForRecording} from '../testing/recordings.js';
import {createShow, createTestUser} from '../testing/show.js';
import {connectSocket} from '../testing/socketClient.js';
import {createTestDatabase, queryDatabase} from '../testing/testDatabase.js';
import {createTestEnvironment} from '../testing/testEnvironment.js';
import {spawnTestServer} from '../testing/testServer.js';
import {waitUntil} from '../testing/waitUntil.js';

const {addCleanup, addResource, close} = createCleanupStack();
let database;
let server;

before(async () => {
  database = addResource(await createProxiedDatabase());
  server = addResource(
    await spawnTestServer({
      env: {DATABASE_URL: database.url, LOG_LEVEL: 'debug'},
    }),
  );
});
after(close);

const runAdminCreate = (args, input, databaseUrl = server.databaseUrl) =>
  spawnScript('cli/createAdministrator.js', {
    env: {DATABASE_URL: databaseUrl},
    args,
    input,
  }).exited;

const formatWindowsText = text => `\ufeff${text.replace(/\r?\n/g, '\r\n')}`;

describe('commands', {concurrency: 2}, () => {
  test('a start-up failure prints one line that names the setting, and exits with 1', async () => {
    const {env} = await createTestEnvironment({}, addCleanup);
    const password = randomUUID();
    for (const [name, value] of [
      ['PORT', 'eighty'],
      ['PORT', new URL(server.url).port],
      ['MEDIA_PORT', String(server.mediaPort)],
      [
        'DATABASE_URL',
        `postgres://cuedial:${password}@127.0.0.1:${env.PORT}/cuedial`,
      ],
      ['RECORDINGS_DIRECTORY', fileURLToPath(import.meta.url)],
    ]) {
      const {exitCode, stdout, stderr} = await spawnScript('main.js', {
        env: {...env, [name]: value},
      }).exited;
      assert.equal(exitCode, 1);
      assert.match(stdout + stderr, new RegExp(`^.*\\b${name}\\b.*\\n$`));
      assert.ok(!stderr.includes(password));
    }
  });

  test('with TLS files, HTTP and sockets are served over TLS, and a stalled handshake does not prevent a shutdown', async () => {
    const {env, administrator} = await createTestEnvironment(
      {LOG_LEVEL: 'info'},
      addCleanup,
    );
    const {cert, private: key} = await generateCertificate(
      [{name: 'commonName', value: 'localhost'}],
      {
        keyType: 'ec',
        algorithm: 'sha256',
        extensions: [
          {name: 'subjectAltName', altNames: [{type: 7, ip: env.HOST}]},
        ],
      },
    );
    env.TLS_CERT_FILE = path.join(env.RECORDINGS_DIRECTORY, 'certificate.pem');
    env.TLS_KEY_FILE = path.join(env.RECORDINGS_DIRECTORY, 'key.pem');
    await writeFile(env.TLS_CERT_FILE, formatWindowsText(cert));
    await writeFile(
      env.TLS_KEY_FILE,
      generateKeyPairSync('ed25519').privateKey.export({
        type: 'pkcs8',
        format: 'pem',
      }),
    );
    assert.throws(() => loadConfig(env), {
      message: /^TLS_KEY_FILE must hold the private key/,
    });
    await writeFile(env.TLS_KEY_FILE, formatWindowsText(key));
    assert.equal(loadConfig({...env, HOST: ''}).host, '0.0.0.0');

    const {child, output, exited} = spawnScript('main.js', {env});
    addCleanup(() => child.kill() && exited);
    await waitUntil(() => output.stdout.includes('Cuedial is ready'), {
      timeoutMs: 60_000,
    });
    const stalledConnection = net.connect(env.PORT, env.HOST);
    addCleanup(() => stalledConnection.destroy());
    await once(stalledConnection, 'connect');
    const url = `https://${env.HOST}:${env.PORT}`;
    const request = https.request(`${url}/auth/login`, {
      ca: cert,
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
    });
    const [response] = await once(
      request.end(JSON.stringify(administrator)),
      'response',
    );
    const {accessToken} = await readJson(response);
    const socket = addResource(
      io(url, {
        ca: cert,
        transports: ['websocket'],
        auth: {token: accessToken},
      }),
    );
    await waitUntil(() => socket.connected);

    child.kill('SIGTERM');
    assert.equal((await exited).exitCode, 0);
    socket.close();
  });

  test('admin:create makes the first administrator of an empty database', async context => {
    const emptyDatabase = await createTestDatabase();
    context.after(emptyDatabase.drop);
    const {exitCode, stdout} = await runAdminCreate(
      [' Engineer '],
      randomUUID(),
      emptyDatabase.url,
    );
    assert.deepEqual(
      [exitCode, stdout],
      [0, 'Created the administrator "engineer".\n'],
    );
    assert.deepEqual(
      await queryDatabase(
        emptyDatabase.url,
        'SELECT username, role FROM users',
      ),
      [{username: 'engineer', role: 'admin'}],
    );
  });

  test('admin:create promotes an existing user, sets the password and ends the sessions', async context => {
    const user = await createTestUser(server.adminApi);
    const {accessToken} = await signIn(server.url, user);
    const client = await connectSocket(server.url, accessToken);
    context.after(client.close);
    const password = ` ${randomUUID()} `;
    assert.equal(
      (await runAdminCreate([user.username], `\ufeff${password}\r\n`)).exitCode,
      0,
    );
    assert.equal(
      (await signIn(server.url, {...user, password, client: 'console'})).user
        .id,
      user.id,
    );
    await assert.rejects(
      createApiClient(server.url, accessToken).get('/panel'),
      {
        reason: 'password_reset',
      },
    );
    await waitUntil(() => client.socket.disconnected);
    assert.deepEqual(client.listPayloads('session:revoked'), [
      {reason: 'password_reset'},
    ]);
  });

  test('admin:create refuses a short password and a missing username', async () => {
    assert.deepEqual(await runAdminCreate(['engineer'], 'short'), {
      exitCode: 1,
      stdout: '',
      stderr: 'Password needs at least 8 characters\n',
    });
    assert.match((await runAdminCreate([], '')).stderr, /^Usage:/);
  });
});

test('a database outage shows in the health check, signs nobody out and ends by itself', async () => {
  const api = createApiClient(server.url);
  database.setMode('refuse');
  const response = await fetch(`${server.url}/health`);
  assert.equal(response.status, 503);
  assert.deepEqual(await response.json(), {
    status: 'unavailable',
    database: 'unavailable',
    relay: 'ok',
  });
  const expectedError = {status: 503, code: 'unavailable'};
  await assert.rejects(server.adminApi.get('/panel'), expectedError);
  await assert.rejects(
    api.post('/auth/refresh', {refreshToken: randomUUID()}),
    expectedError,
  );
  // More attempts than the limit on failed sign-ins allows.
  for (let index = 0; index < 11; index++) {
    await assert.rejects(
      signIn(server.url, server.administrator),
      expectedError,
    );
  }

  database.setMode('forward');
  assert.deepEqual(await api.get('/health'), {
    status: 'ok',
    database: 'ok',
    relay: 'ok',
  });
  await server.adminApi.patch('/admin/settings', {name: 'After the outage'});
  await signIn(server.url, server.administrator);
});

test('logs are JSON lines without passwords, tokens, tickets or message text', async context => {
  const {adminApi} = server;
  const {channels, users} = await createShow(adminApi, {
    channels: [
      {name: 'PROD', recording: true},
      {name: 'PGM', kind: 'program'},
    ],
    users: [{username: 'director', keys: ['PROD']}],
  });
  const client = await connectIntercomClient(server, users.director, {
    withMedia: false,
  });
  context.after(client.close);
  const {accessToken, refreshToken} = client.session;
  await client.api.post('/auth/refresh', {refreshToken});
  await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: `{"password": ${users.director.password}}`,
  });
  await fetch(`${server.url}/unknown?token=${accessToken}`);
  const {token: ingestToken} = await adminApi.post(
    `/admin/channels/${channels.PGM.id}/ingest-token`,
  );
  const recording = await finishRecording(
    server,
    channels.PROD,
    await waitForRecording(server, channels.PROD),
  );
  const link = new URL(
    (await adminApi.post(`/admin/recordings/${recording.id}/link`)).url,
    server.url,
  );
  await (await fetch(link)).arrayBuffer();

  const body = randomUUID();
  const sendMessage = () =>
    client.sendRequest(ClientEvent.CHAT_SEND, {
      id: randomUUID(),
      threadKind: 'channel',
      threadId: channels.PROD.id,
      body,
    });
  assert.equal((await sendMessage()).ok, true);
  // PostgreSQL quotes the failing row, and so the message text, in the error that this causes.
  await queryDatabase(
    server.databaseUrl,
    'ALTER TABLE messages ADD CHECK (false) NOT VALID',
  );
  assert.equal((await sendMessage()).code, 'internal');
  await waitUntil(() =>
    server.output.stdout.includes('violates check constraint'),
  );

  const {stdout, stderr} = server.output;
  const entries = stdout
    .split('\n')
    .slice(0, -1)
    .map(line => JSON.parse(line));
  assert.ok(
    entries.some(
      entry => entry.req?.path === link.pathname && entry.status === 200,
    ),
  );
  for (const secret of [
    users.director.password,
    server.administrator.password,
    adminApi.token,
    accessToken,
    refreshToken,
    ingestToken,
    link.searchParams.get('ticket'),
    body,
  ]) {
    assert.ok(!(stdout + stderr).includes(secret));
  }
});
