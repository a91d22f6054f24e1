import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {
  ClientEvent,
  CONSOLE_NAMESPACE,
  ErrorCode,
  LIMITS,
} from '@cuedial/protocol';
import fc from 'fast-check';
import {
  EVENT_RATES,
  TRANSPORT_RATE,
} from '../src/controllers/socket/rateLimits.js';
import {
  expectTones,
  startLiveShow,
  startServerProxy,
  TONES_HZ,
} from '../testing/liveShow.js';
import {connectSocket} from '../testing/socketClient.js';
import {spawnTestServer} from '../testing/testServer.js';
import {waitUntil} from '../testing/waitUntil.js';

const [SENDER_HZ, DIRECTOR_HZ] = TONES_HZ;

// The server has its own process, so that generating a flood does not stall it.
let server;
before(async () => {
  server = await spawnTestServer();
});
after(() => server.close());

const startShow = context =>
  startLiveShow(context, server, {
    channels: [{name: 'PROD'}],
    users: [
      {username: 'sender', keys: ['PROD'], frequencyHz: SENDER_HZ},
      {username: 'director', keys: ['PROD'], frequencyHz: DIRECTOR_HZ},
      {username: 'listener', keys: ['PROD']},
    ],
  });

/** Sends `count` events at once, and returns the distinct outcomes: 'ok' or an error code. */
const sendBurst = async (client, count, event, payload) => {
  const responses = await Promise.all(
    Array.from({length: count}, () => client.sendRequest(event, payload)),
  );
  return new Set(responses.map(({code = 'ok'}) => code));
};

test('each event has its own rate per socket, and talk:stop has none', async context => {
  const {sender, director, listener} = await startShow(context);
  const keyIds = [sender.getKeyId('PROD')];
  await sender.startTalk('PROD');
  for (const [event, {capacity}] of Object.entries(EVENT_RATES)) {
    assert.deepEqual(
      await sendBurst(sender, 2 * capacity, event, 'invalid'),
      new Set(['invalid_request', 'rate_limited']),
      event,
    );
  }
  assert.deepEqual(
    await sendBurst(sender, 1000, 'talk:stop', {keyIds}),
    new Set(['ok']),
  );
  await director.startTalk('PROD');
  await expectTones(listener, [DIRECTOR_HZ]);
});

test('a client that floods events is disconnected, and the others carry on', async context => {
  const {sender, director, listener} = await startShow(context);
  const payload = {
    keyIds: [sender.getKeyId('PROD')],
    panelVersion: sender.panel.version,
  };
  for (let index = 0; index < TRANSPORT_RATE.capacity; index++) {
    sender.socket.emit('talk:start', payload);
    sender.socket.emit('call:send', {keyId: payload.keyIds[0]});
  }
  await director.startTalk('PROD');
  await waitUntil(() => sender.socket.disconnected);
  await expectTones(listener, [DIRECTOR_HZ]);
  assert.ok(
    listener.listPayloads('call').length <=
      2 * EVENT_RATES['call:send'].capacity,
  );
});

test('an oversized message closes the socket and its microphone', async context => {
  const {sender, director, listener} = await startShow(context);
  await Promise.all([sender.startTalk('PROD'), director.startTalk('PROD')]);
  sender.socket.emit('media:answer', {
    sdp: 'x'.repeat(LIMITS.maxSocketMessageBytes),
  });
  await waitUntil(() => sender.socket.disconnected);
  await expectTones(listener, [DIRECTOR_HZ]);
});

test('malformed events are acknowledged, cause no internal error and open nothing', async context => {
  const {sender, director, listener} = await startShow(context);
  await director.startTalk('PROD');
  const idArbitrary = fc.oneof(
    fc.uuid(),
    fc.constantFrom(
      'reply',
      '__proto__',
      listener.getKeyId('PROD'),
      listener.userId,
    ),
  );
  const valueArbitrary = fc.oneof(
    fc.jsonValue({maxDepth: 2}),
    fc.string({unit: 'binary'}),
    fc.uint8Array(),
  );
  const fieldArbitraries = {
    keyIds: fc.array(idArbitrary),
    keyId: idArbitrary,
    panelVersion: fc.constant(sender.panel.version),
    replyUserId: idArbitrary,
    immediate: fc.boolean(),
    locationLabel: fc.constantFrom('\0', '\ud800'),
    id: idArbitrary,
    threadKind: fc.constantFrom('channel', 'direct'),
    threadId: idArbitrary,
    body: fc.constantFrom('\0', '\ud800'),
    sdp: fc.constant('v=0\r\nm=audio 9\r\n'),
  };
  const payloadArbitrary = fc.record(
    Object.fromEntries(
      Object.entries(fieldArbitraries).map(([field, arbitrary]) => [
        field,
        fc.oneof({arbitrary, weight: 3}, valueArbitrary),
      ]),
    ),
  );
  const expectedCodes = Object.values(ErrorCode).filter(
    code => code !== ErrorCode.INTERNAL,
  );

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(
        ...Object.values(ClientEvent),
        'constructor',
        'error',
        'duck:start',
        7,
      ),
      fc.oneof(
        fc.tuple(payloadArbitrary),
        fc.array(valueArbitrary, {maxLength: 3}),
      ),
      async (event, parameters) => {
        const response = await sender.socket
          .timeout(15_000)
          .emitWithAck(event, ...parameters);
        assert.ok(
          response.ok ||
            (expectedCodes.includes(response.code) && response.message),
        );
      },
    ),
    {seed: 20270107, numRuns: 500},
  );
  sender.socket.emit('talk:start');
  await expectTones(listener, [DIRECTOR_HZ]);
  assert.doesNotMatch(
    JSON.stringify(listener.listPayloads('talk:state')),
    RegExp(sender.userId),
  );
});

test('a client that is out of reach does not prevent a graceful shutdown', async context => {
  const ownServer = await spawnTestServer();
  const proxy = await startServerProxy(ownServer);
  const client = await connectSocket(
    proxy.url + CONSOLE_NAMESPACE,
    ownServer.adminApi.token,
  );
  [client, proxy, ownServer].forEach(({close}) => context.after(() => close()));
  proxy.setMode('drop');
  assert.equal((await ownServer.kill()).exitCode, 0);
});
