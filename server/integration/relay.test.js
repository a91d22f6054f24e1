import assert from 'node:assert/strict';
import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {test} from 'node:test';
import {setTimeout as delay} from 'node:timers/promises';
import {ErrorCode, SLOT_COUNT} from '@cuedial/protocol';
import fc from 'fast-check';
import {readIngestOffer} from '../src/media/sdp/ingestSdp.js';
import {TONES_HZ, expectTones} from '../testing/liveShow.js';
import {
  buildRtpPacket,
  createPacketizer,
  loadTone,
} from '../testing/opusTone.js';
import {startRelayFixture} from '../testing/relayFixture.js';
import {
  createClientSdp,
  createCorruptedSdpArbitrary,
} from '../testing/sdpSamples.js';
import {startUdpProxy} from '../testing/udpProxy.js';
import {waitUntil} from '../testing/waitUntil.js';

const [TONE_HZ, FLOOD_HZ] = TONES_HZ;

const expectMediaTones = (media, tonesHz) =>
  expectTones({media, measureToneDb: media.measureToneDb}, tonesHz);

async function assertNewPairHasAudio({connectPair}) {
  const {talker, listener} = await connectPair();
  talker.startTone(TONE_HZ);
  await expectMediaTones(listener, [TONE_HZ]);
}

test('forwards a source to its slot only while it is open', async context => {
  const {relay, connectPeer} = await startRelayFixture(context);
  const [talker, listener] = await Promise.all(
    ['talker', 'listener'].map(connectPeer),
  );
  const slotIndexes = new Set();
  listener.setPacketListener((_packet, slotIndex) =>
    slotIndexes.add(slotIndex),
  );
  talker.startTone(TONE_HZ);
  const slots = [...Array(SLOT_COUNT - 1).fill(null), 'talker'];
  await relay.applyRouting({peers: [{peerId: 'listener', slots}]});
  assert.equal(await listener.measureToneDb(TONE_HZ), -120);

  await relay.applyRouting({sources: [{sourceId: 'talker', isOpen: true}]});
  await expectMediaTones(listener, [TONE_HZ]);
  assert.deepEqual([...slotIndexes], [SLOT_COUNT - 1]);
  assert.equal(await talker.measureToneDb(TONE_HZ), -120);

  await relay.applyRouting({sources: [{sourceId: 'talker', isOpen: false}]});
  await expectMediaTones(listener, []);
});

test('reports a peer that stops sending, and releases closed peers', async context => {
  const {relay, port, events, connectPair} = await startRelayFixture(context);
  const proxy = await startUdpProxy({targetPort: port});
  context.after(proxy.close);
  const {createPeer} = relay;
  context.mock.method(relay, 'createPeer', async peerId => {
    const sdp = await createPeer(peerId);
    return peerId === 'talker'
      ? sdp.replace(` ${port} typ host`, ` ${proxy.port} typ host`)
      : sdp;
  });
  await connectPair();
  await waitUntil(() => events.signalChanged.length === 2);
  proxy.setDropFilter(() => true);
  const event = await waitUntil(() => events.signalChanged[2]);
  assert.deepEqual(event, {sourceId: 'talker', hasSignal: false});

  const abandonedOffer = relay.createPeer('abandoned');
  ['abandoned', 'talker', 'listener'].forEach(relay.closePeer);
  await Promise.allSettled([abandonedOffer]);
  const {connectionCount, sourceCount} = await relay.getStatistics();
  assert.deepEqual([connectionCount, sourceCount], [0, 0]);
  assert.deepEqual(events.peerClosed, []);
});

test('a busy media port is refused with the name of its setting', async context => {
  const {port} = await startRelayFixture(context);
  await assert.rejects(startRelayFixture(context, {port}), {
    message: `MEDIA_PORT ${port} is already in use on 127.0.0.1 (UDP)`,
  });
});

test("sends nothing to the addresses in a client's SDP", async context => {
  const fixture = await startRelayFixture(context);
  const {relay} = fixture;
  let packetCount = 0;
  const socket = createSocket('udp4', () => packetCount++);
  context.after(() => socket.close());
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  const sdp = createClientSdp({
    setup: 'passive',
    candidatePort: socket.address().port,
  });

  await relay.createPeer('peer');
  await relay.acceptAnswer('peer', sdp);
  await relay.createIngest('feed', readIngestOffer(sdp));
  await assertNewPairHasAudio(fixture);
  assert.equal(packetCount, 0);
});

test('a killed relay is replaced, with no routing and the same enabled taps', async context => {
  const fixture = await startRelayFixture(context);
  const {relay, events} = fixture;
  relay.setEnabledTaps(['enabled']);
  await fixture.connectPair();
  const exit = once(relay, 'exited');
  process.kill(relay.getPid(), 'SIGKILL');
  await exit;
  assert.equal(relay.isHealthy(), false);
  await relay.applyRouting({});
  await assert.rejects(relay.createPeer('early'), {
    code: ErrorCode.UNAVAILABLE,
  });

  await waitUntil(relay.isHealthy);
  assert.equal((await relay.getStatistics()).sourceCount, 0);
  await relay.applyRouting({
    taps: ['enabled', 'disabled'].map(tapId => ({
      tapId,
      sourceIds: ['talker'],
    })),
  });
  await assertNewPairHasAudio(fixture);
  assert.deepEqual(
    [...new Set(events.tapPacket.map(({tapId}) => tapId))],
    ['enabled'],
  );
});

test('a frozen relay is killed and replaced', async context => {
  const fixture = await startRelayFixture(context);
  const frozenPid = fixture.relay.getPid();
  process.kill(frozenPid, 'SIGSTOP');
  await waitUntil(() => fixture.events.restarted.length > 0);
  assert.throws(() => process.kill(frozenPid, 0), {code: 'ESRCH'});
  await assertNewPairHasAudio(fixture);
});

test('a relay that resumes after a freeze does not replay what was said meanwhile', async context => {
  const {relay, connectPair} = await startRelayFixture(context);
  const {talker, listener} = await connectPair();
  const receivedTexts = new Set();
  listener.setPacketListener(({payload}) => receivedTexts.add(String(payload)));
  let text = 'before';
  talker.startPayloads(() => Buffer.from(text));
  await waitUntil(() => receivedTexts.has('before'));

  process.kill(relay.getPid(), 'SIGSTOP');
  await delay(100);
  text = 'stale';
  await delay(500);
  text = 'after';
  await delay(300);
  process.kill(relay.getPid(), 'SIGCONT');

  await waitUntil(() => receivedTexts.has('after'));
  assert.equal(receivedTexts.has('stale'), false);
});

test('a client that floods packets is disconnected, and others are still heard', async context => {
  const {relay, events, connectPeer, connectPair} =
    await startRelayFixture(context);
  const {talker, listener} = await connectPair();
  const flooder = await connectPeer('flooder');
  await relay.applyRouting({
    sources: [{sourceId: 'flooder', isOpen: true}],
    peers: [{peerId: 'listener', slots: ['talker', 'flooder']}],
  });
  talker.startTone(TONE_HZ);
  let forwardedCount = 0;
  listener.setPacketListener((_packet, slotIndex) => {
    forwardedCount += Number(slotIndex === 1);
  });

  const buildPacket = createPacketizer();
  const getPayload = loadTone(FLOOD_HZ);
  const startMs = performance.now();
  let sentCount = 0;
  const flood = waitUntil(() => {
    for (const endCount = sentCount + 200; sentCount < endCount; sentCount++) {
      flooder.sendPacket(buildPacket(getPayload(sentCount), sentCount));
    }
    return events.peerClosed.length > 0;
  });
  await Promise.all([
    flood,
    waitUntil(async () => (await listener.measureToneDb(TONE_HZ)) > -22),
  ]);

  assert.deepEqual(events.peerClosed, [{peerId: 'flooder', reason: 'flood'}]);
  const allowedCount = 30 + (120 * (performance.now() - startMs)) / 1000;
  assert.ok(
    forwardedCount <= allowedCount,
    `${forwardedCount} packets of the flood were forwarded`,
  );
  await expectMediaTones(listener, [TONE_HZ]);
});

test('malformed RTP and SDP disturb neither the relay nor the next talker in the slot', async context => {
  const {relay, events, connectPeer, connectPair} =
    await startRelayFixture(context);
  const {talker, listener} = await connectPair();
  const packetArbitrary = fc.record({
    ssrc: fc.nat(5),
    sequenceNumber: fc.nat(0xffff),
    timestamp: fc.integer(),
    payload: fc.uint8Array({maxLength: 40}),
    flags: fc.nat(0x3f),
    payloadType: fc.oneof(fc.constant(111), fc.nat(255)),
  });
  for (const {flags, payloadType, ...fields} of fc.sample(packetArbitrary, {
    seed: 7587,
    numRuns: 500,
  })) {
    const packet = buildRtpPacket(fields);
    packet.set([0x80 | flags, payloadType]);
    talker.sendPacket(packet);
  }

  const assertSdpError = error =>
    assert.equal(error.code, ErrorCode.INVALID_SDP, error.stack);
  const sendOffer = async sdp =>
    relay.createIngest('feed', readIngestOffer(sdp));
  await fc.assert(
    fc.asyncProperty(
      createCorruptedSdpArbitrary(createClientSdp({setup: 'active'})),
      async sdp => {
        await relay.createPeer('fuzzed');
        await relay.acceptAnswer('fuzzed', sdp).catch(assertSdpError);
        await assert.rejects(relay.acceptAnswer('fuzzed', sdp), {
          code: ErrorCode.INVALID_SDP,
        });
        await sendOffer(sdp).catch(assertSdpError);
      },
    ),
    {seed: 8829, numRuns: 80},
  );

  (await connectPeer('next')).startTone(TONE_HZ);
  await relay.applyRouting({
    sources: [{sourceId: 'next', isOpen: true}],
    peers: [{peerId: 'listener', slots: ['next']}],
  });
  // The meter also decodes the frames before a measurement, which must be Opus.
  const packetCount = listener.getReceivedPacketCount();
  await waitUntil(() => listener.getReceivedPacketCount() > packetCount + 20);
  await expectMediaTones(listener, [TONE_HZ]);
  assert.deepEqual(events.exited, []);
});
