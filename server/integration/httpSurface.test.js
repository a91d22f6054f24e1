import assert from 'node:assert/strict';
import {subscribe} from 'node:diagnostics_channel';
import {after, before, test} from 'node:test';
import {CONSOLE_NAMESPACE} from '@cuedial/protocol';
import {signIn} from '../testing/apiClient.js';
import {createTestUser} from '../testing/show.js';
import {connectSocket} from '../testing/socketClient.js';
import {startTestServer} from '../testing/testServer.js';

// WHIP has tokens of its own, and `*` is the CORS preflight route.
const PUBLIC_URL_PATTERN =
  /^(\*|\/|\/server\/info|\/health|\/auth\/(login|refresh)|\/(docs|console|whip)(\/.*)?)$/;

const routes = [];
let server;

before(async () => {
  subscribe('fastify.initialization', ({fastify}) =>
    fastify.addHook('onRoute', route => {
      routes.push(
        ...[route.method].flat().map(method => ({method, url: route.url})),
      );
    }),
  );
  server = await startTestServer();
});
after(() => server.close());

const listAdminRoutes = () =>
  routes.filter(({url}) => url.startsWith('/admin'));

async function assertStatus(
  {method, url},
  {accessToken, user},
  expectedStatus,
) {
  const response = await fetch(server.url + url.replace(/:\w+/g, user.id), {
    method,
    headers: accessToken ? {Authorization: `Bearer ${accessToken}`} : {},
  });
  assert.equal(
    response.status,
    expectedStatus,
    `${method} ${url}: ${await response.text()}`,
  );
}

test('every admin route and the console namespace refuse anonymous, crew and talent callers', async () => {
  const createSession = async role =>
    signIn(server.url, await createTestUser(server.adminApi, {role}));
  const crewSession = await createSession('crew');
  const consoleUrl = server.url + CONSOLE_NAMESPACE;
  assert.ok(listAdminRoutes().length >= 20);

  for (const [session, status, code] of [
    [{user: crewSession.user}, 401, 'unauthorized'],
    [{user: crewSession.user, accessToken: 'unknown'}, 401, 'unauthorized'],
    [crewSession, 403, 'forbidden'],
    [await createSession('talent'), 403, 'forbidden'],
  ]) {
    for (const route of listAdminRoutes()) {
      await assertStatus(route, session, status);
    }
    await assert.rejects(connectSocket(consoleUrl, session.accessToken), {
      code,
    });
  }
  (await connectSocket(consoleUrl, server.adminApi.token)).close();
});

test('every route that is not meant to be public needs a session', async () => {
  const user = await createTestUser(server.adminApi);
  for (const route of routes.filter(({url}) => !PUBLIC_URL_PATTERN.test(url))) {
    await assertStatus(route, {user}, 401);
  }
});

test('the OpenAPI page describes every admin route', async () => {
  assert.match(
    await (await fetch(`${server.url}/docs`)).text(),
    /<title>Cuedial HTTP API/,
  );
  const {paths} = await server.adminApi.get('/docs/json');
  for (const {method, url} of listAdminRoutes().filter(
    route => route.method !== 'HEAD',
  )) {
    assert.ok(
      paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary,
      `${method} ${url}`,
    );
  }
});

test('a malformed request gets an error with a code and a message', async () => {
  for (const [path, contentType, body, status, code] of [
    ['/auth/login', 'application/json', '{"username":', 400, 'invalid_request'],
    ['/auth/login', 'application/json', '', 400, 'invalid_request'],
    ['/auth/login', 'application/json', '[]', 400, 'invalid_request'],
    [
      '/auth/login',
      'application/json',
      '{"__proto__":{}}',
      400,
      'invalid_request',
    ],
    ['/auth/login', 'application/xml', '<login/>', 415, 'invalid_request'],
    [
      '/admin/users/%zz/close-microphone',
      'application/json',
      '{}',
      400,
      'invalid_request',
    ],
    ['/auth/register', 'application/json', '{}', 404, 'not_found'],
  ]) {
    const response = await fetch(server.url + path, {
      method: 'POST',
      headers: {'Content-Type': contentType},
      body,
    });
    const error = await response.json();
    assert.deepEqual(
      [response.status, error.code, typeof error.message],
      [status, code, 'string'],
      `${path} ${body}`,
    );
  }
});

test('a request without a body may declare any content type', async () => {
  const user = await createTestUser(server.adminApi);
  for (const contentType of [
    'application/json',
    'application/x-www-form-urlencoded',
  ]) {
    const response = await fetch(
      `${server.url}/admin/users/${user.id}/close-microphone`,
      {
        method: 'POST',
        headers: {
          Authorization: `bearer ${server.adminApi.token}`,
          'Content-Type': contentType,
        },
      },
    );
    assert.equal(response.status, 204, contentType);
  }
});

test('another origin may use every method, without credentials', async () => {
  const {headers} = await fetch(`${server.url}/admin/settings`, {
    method: 'OPTIONS',
    headers: {
      Origin: 'http://localhost:5173',
      'Access-Control-Request-Method': 'PATCH',
      'Access-Control-Request-Headers': 'authorization',
    },
  });
  assert.equal(headers.get('Access-Control-Allow-Origin'), '*');
  assert.match(
    headers.get('Access-Control-Allow-Methods'),
    /PUT, PATCH, DELETE/,
  );
  assert.equal(headers.get('Access-Control-Allow-Headers'), 'authorization');
  assert.equal(headers.get('Access-Control-Allow-Credentials'), null);
});

test('the root leads to the console, whose content policy allows plain HTTP', async () => {
  const {url, headers} = await fetch(server.url);
  assert.equal(url, `${server.url}/console/`);
  assert.match(headers.get('Content-Security-Policy'), /script-src 'self'/);
  assert.doesNotMatch(
    headers.get('Content-Security-Policy'),
    /upgrade-insecure-requests/,
  );
});
