import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {createSocket} from 'node:dgram';
import {after, before, describe, test} from 'node:test';
import {ErrorCode, ServerEvent} from '@cuedial/protocol';
import {PublisherState} from '../src/publisher/publishFeed.js';
import {connectIntercomClient} from '../testing/intercomClient.js';
import {TONES_HZ, expectTones} from '../testing/liveShow.js';
import {spawnScript} from '../testing/nodeProcess.js';
import {startToneSource} from '../testing/opusTone.js';
import {createClientSdp} from '../testing/sdpSamples.js';
import {createShow} from '../testing/show.js';
import {findFreeUdpPort} from '../testing/testEnvironment.js';
import {startTestServer} from '../testing/testServer.js';
import {startToneFeed, waitForFeedSignal} from '../testing/toneFeed.js';
import {waitUntil} from '../testing/waitUntil.js';

const [TONE_HZ, OTHER_TONE_HZ] = TONES_HZ;

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

/** Creates a program channel and a connected listener. */
async function createProgram(context) {
  const name = randomUUID();
  const show = await createShow(server.adminApi, {
    channels: [{name, kind: 'program'}],
    users: [
      {username: name, role: 'talent', keys: [{label: name, type: 'program'}]},
    ],
  });
  const listener = await connectIntercomClient(server, show.users[name]);
  context.after(listener.close);
  return {listener, channelId: show.channels[name].id};
}

/** Also starts a publisher, whose states are collected in `states`. */
async function startProgram(context) {
  const {listener, channelId} = await createProgram(context);
  const states = [];
  const feed = await startToneFeed({
    server,
    channelId,
    frequencyHz: TONE_HZ,
    onStateChange: state => states.push(state),
  });
  context.after(feed.close);
  await expectTones(listener, [TONE_HZ]);
  return {listener, channelId, feed, states};
}

const issueToken = async channelId =>
  (await server.adminApi.post(`/admin/channels/${channelId}/ingest-token`))
    .token;

const sendWhipRequest = ({
  method = 'POST',
  path,
  token,
  body,
  contentType = 'application/sdp',
}) =>
  fetch(server.url + path, {
    method,
    headers: {
      ...(token && {Authorization: `Bearer ${token}`}),
      ...(body && {'Content-Type': contentType}),
    },
    body,
  });

const spawnPublisher = (args, token) =>
  spawnScript('cli/publishFeed.js', {args, env: {INGEST_TOKEN: token}});

test('each bad request gets a clear error and leaves the running feed alone', async context => {
  const {listener, channelId, feed, states} = await startProgram(context);
  const partyline = await server.adminApi.post('/admin/channels', {
    name: 'PROD',
  });
  const otherProgram = await server.adminApi.post('/admin/channels', {
    name: 'MIX MINUS',
    kind: 'program',
  });
  const path = `/whip/${channelId}`;
  const deletion = {
    method: 'DELETE',
    path: `${path}/${randomUUID()}`,
    body: undefined,
  };
  for (const [overrides, status, code, message] of [
    [{token: undefined}, 401, ErrorCode.UNAUTHORIZED, /token/],
    [{token: 'wrong'}, 401, ErrorCode.UNAUTHORIZED, /token/],
    [
      {token: await issueToken(otherProgram.id)},
      401,
      ErrorCode.UNAUTHORIZED,
      /token/,
    ],
    [
      {path: `/whip/${partyline.id}`},
      400,
      ErrorCode.INVALID_TARGET,
      /partyline/,
    ],
    [{path: `/whip/${randomUUID()}`}, 404, ErrorCode.NOT_FOUND, /channel/],
    [{}, 409, ErrorCode.CONFLICT, /Another publisher/],
    [
      {body: createClientSdp({codec: 'PCMU/8000'})},
      400,
      ErrorCode.INVALID_SDP,
      /Opus/,
    ],
    [{body: 'not SDP'}, 400, ErrorCode.INVALID_SDP, /malformed/],
    [{body: undefined}, 400, ErrorCode.INVALID_REQUEST, /SDP offer/],
    [{body: 'a'.repeat(65 * 1024)}, 413, ErrorCode.INVALID_REQUEST, /large/],
    [{contentType: 'text/plain'}, 415, ErrorCode.INVALID_REQUEST, /Media Type/],
    [deletion, 404, ErrorCode.NOT_FOUND, /session/],
    [{...deletion, token: 'wrong'}, 401, ErrorCode.UNAUTHORIZED, /token/],
  ]) {
    const response = await sendWhipRequest({
      path,
      token: feed.token,
      body: createClientSdp(),
      ...overrides,
    });
    const error = await response.json();
    assert.deepEqual([response.status, error.code], [status, code]);
    assert.match(error.message, message);
  }
  await expectTones(listener, [TONE_HZ]);
  assert.deepEqual(states, [PublisherState.CONNECTED]);
});

test('DELETE on the returned location frees the feed', async context => {
  const {channelId} = await createProgram(context);
  const token = await issueToken(channelId);
  const sendOffer = () =>
    sendWhipRequest({
      path: `/whip/${channelId}`,
      token,
      body: createClientSdp(),
    });
  const response = await sendOffer();
  assert.equal(response.status, 201);
  assert.match(response.headers.get('Content-Type'), /^application\/sdp/);
  assert.match(await response.text(), /^v=0\r\n[^]*a=rtpmap:109 opus/);

  const path = response.headers.get('Location');
  const candidateUpdate = {
    method: 'PATCH',
    body: 'a=end-of-candidates',
    contentType: 'application/trickle-ice-sdpfrag',
  };
  assert.equal(
    (await sendWhipRequest({...candidateUpdate, path, token})).status,
    405,
  );
  assert.equal(
    (await sendWhipRequest({method: 'DELETE', path, token})).status,
    200,
  );
  assert.equal((await sendOffer()).status, 201);
});

test('an offer that only the relay rejects does not reserve the feed', async context => {
  const {channelId} = await createProgram(context);
  const request = {
    path: `/whip/${channelId}`,
    token: await issueToken(channelId),
  };
  const sdp = createClientSdp();
  const wrongLengthFingerprintSdp = sdp.replace('sha-256', 'sha-512');
  assert.equal(
    (await sendWhipRequest({...request, body: wrongLengthFingerprintSdp}))
      .status,
    400,
  );
  assert.equal((await sendWhipRequest({...request, body: sdp})).status, 201);
});

const REVOCATIONS = {
  'revoking the token': channelId =>
    server.adminApi.delete(`/admin/channels/${channelId}/ingest-token`),
  'replacing the token': issueToken,
  'deleting the channel': channelId =>
    server.adminApi.delete(`/admin/channels/${channelId}`),
};
describe('revocation', {concurrency: true}, () => {
  for (const [description, revokeAccess] of Object.entries(REVOCATIONS)) {
    test(`${description} stops the feed and its publisher`, async context => {
      const {listener, channelId, states} = await startProgram(context);
      await revokeAccess(channelId);
      assert.equal(server.services.feeds.hasSignal(channelId), false);
      await expectTones(listener, []);
      await waitUntil(() => states.at(-1) === PublisherState.REFUSED);
    });
  }
});

test('a publisher reconnects by itself after the relay was killed', async context => {
  const {listener, states} = await startProgram(context);
  process.kill(server.services.relay.getPid(), 'SIGKILL');
  await listener.waitForEvent(ServerEvent.MEDIA_CLOSED);
  await waitUntil(server.services.relay.isHealthy);
  await listener.connectMedia();
  await expectTones(listener, [TONE_HZ]);
  assert.ok(states.includes(PublisherState.RECONNECTING));
});

test('feed:publish survives an encoder restart, and replaces its own killed instance', async context => {
  const {listener, channelId} = await createProgram(context);
  const token = await issueToken(channelId);
  const port = await findFreeUdpPort();
  const socket = createSocket('udp4').bind(0, '127.0.0.1');
  let encoder;
  context.after(() => {
    encoder.close();
    socket.close();
  });

  function restartEncoder(frequencyHz) {
    encoder?.close();
    encoder = startToneSource({
      frequencyHz,
      onPacket: packet => socket.send(packet, port, '127.0.0.1'),
    });
  }

  function startPublisher() {
    const script = spawnPublisher(
      ['--url', `${server.url}/whip/${channelId}`, '--port', String(port)],
      token,
    );
    context.after(() => script.child.kill('SIGKILL'));
    return script;
  }

  restartEncoder(OTHER_TONE_HZ);
  const firstPublisher = startPublisher();
  await expectTones(listener, [OTHER_TONE_HZ]);
  restartEncoder(TONE_HZ);
  await expectTones(listener, [TONE_HZ]);

  const secondPublisher = startPublisher();
  assert.match(
    (await secondPublisher.exited).stderr,
    /Cannot receive on --port/,
  );

  firstPublisher.child.kill('SIGKILL');
  await firstPublisher.exited;
  const thirdPublisher = startPublisher();
  await waitUntil(() =>
    thirdPublisher.output.stdout.includes('Connected to the server'),
  );
  await expectTones(listener, [TONE_HZ]);

  thirdPublisher.child.kill('SIGINT');
  const {exitCode, stdout} = await thirdPublisher.exited;
  assert.equal(exitCode, 0);
  assert.equal(stdout.includes(token), false);
  await waitForFeedSignal(server, channelId, false);
});

test('feed:publish exits with a message that names what is wrong', async context => {
  const {channelId} = await createProgram(context);
  const urlArguments = ['--url', `${server.url}/whip/${channelId}`];
  const cases = [
    [[], 'token', /^Usage/],
    [['--url', 'server/whip'], 'token', /^--url must be/],
    [urlArguments, undefined, /^INGEST_TOKEN or --token/],
    [[...urlArguments, '--port', '70000'], 'token', /^--port must be/],
    [
      [
        ...urlArguments,
        '--port',
        String(await findFreeUdpPort()),
        '--token',
        'wrong',
      ],
      undefined,
      /token is not valid/,
    ],
  ];
  await Promise.all(
    cases.map(async ([args, token, message]) => {
      const {exitCode, stderr} = await spawnPublisher(args, token).exited;
      assert.equal(exitCode, 1);
      assert.match(stderr, message);
    }),
  );
});
