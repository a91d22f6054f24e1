import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {createInboundStream} from '../rtp/inboundStream.js';
import {
  MUTED_AUDIO_LEVEL,
  OPUS_SILENCE_FRAME,
  SAMPLES_PER_MS,
  parseRtpPacket,
} from '../rtp/rtpPacket.js';
import {createRouter} from './router.js';

const MUTED = 'muted';
const SILENCE = 'silence';
const PEER_IDS = ['talker', 'listener', 'other'];

/** Payloads are text, so a test reads what each peer and the tap received. */
function createFixture() {
  const received = {tap: []};
  const senders = {};
  const router = createRouter({
    onTapFrame: (tapId, _sourceId, frame) =>
      received[tapId].push(String(frame.payload)),
  });
  let nowMs = 0;

  function addSender(sourceId, receiveFrame) {
    const stream = createInboundStream();
    let nextSequenceNumber = 100;
    senders[sourceId] = (text, sequenceNumber = nextSequenceNumber++) => {
      const audioLevel = text === MUTED ? MUTED_AUDIO_LEVEL : 20;
      const packet = {
        ssrc: 1,
        sequenceNumber,
        timestamp: nowMs * SAMPLES_PER_MS,
        audioLevel,
        payload: Buffer.from(text),
      };
      receiveFrame(stream.readFrame(packet, nowMs), nowMs);
    };
  }

  for (const peerId of PEER_IDS) {
    received[peerId] = [];
    const receiveFrame = router.addPeer(peerId, buffer => {
      const {payload} = parseRtpPacket(buffer);
      received[peerId].push(
        payload.equals(OPUS_SILENCE_FRAME) ? SILENCE : String(payload),
      );
    });
    addSender(peerId, receiveFrame);
  }

  function advanceFrames(frameCount) {
    for (let index = 0; index < frameCount; index++) {
      nowMs += 20;
      router.processTick(nowMs);
    }
  }

  const applyRouting = changes => router.applyRouting(changes, nowMs);

  return {
    router,
    received,
    senders,
    advanceFrames,
    applyRouting,
    addIngest: sourceId =>
      addSender(sourceId, router.addIngest(sourceId, nowMs)),
    listSpeech: peerId => received[peerId].filter(text => text !== SILENCE),
    sendFrames: (...texts) =>
      texts.forEach(text => {
        senders.talker(text);
        advanceFrames(1);
      }),
    startTalk: (peerId = 'listener') =>
      applyRouting({
        sources: [{sourceId: 'talker', isOpen: true}],
        peers: [{peerId, slots: ['talker']}],
        taps: [{tapId: 'tap', sourceIds: ['talker']}],
      }),
    stopTalk: ({immediate} = {}) =>
      applyRouting({
        sources: [{sourceId: 'talker', isOpen: false, immediate}],
        peers: [{peerId: 'listener', slots: []}],
        taps: [{tapId: 'tap', sourceIds: []}],
      }),
  };
}

test('opening sends the last 200 ms since the microphone opened, to slots and taps', () => {
  const {received, sendFrames, startTalk} = createFixture();
  sendFrames(MUTED, ...'abcdefghijkl');
  startTalk();
  sendFrames('m');
  assert.deepEqual(received, {
    listener: [...'defghijklm'],
    tap: [...'defghijklm'],
    talker: [],
    other: [],
  });
});

test('a muted frame empties the pre-roll, and a late frame cannot refill it', () => {
  const {received, senders, sendFrames, startTalk} = createFixture();
  sendFrames(MUTED, 'refused press', MUTED, 'new press');
  senders.talker('late', 99);
  startTalk();
  assert.deepEqual(received.listener, ['new press']);
});

for (const immediate of [false, true]) {
  test(`speech after a closure with immediate ${immediate} is no pre-roll for the next press`, () => {
    const {received, sendFrames, startTalk, stopTalk} = createFixture();
    sendFrames(MUTED);
    startTalk();
    sendFrames('private');
    stopTalk({immediate});
    sendFrames(...Array(5).fill('private'));
    startTalk('other');
    sendFrames('public');
    assert.deepEqual(received.other, ['public']);
  });
}

test('a release forwards 60 ms more and then three frames of silence', () => {
  const {received, sendFrames, startTalk, stopTalk} = createFixture();
  startTalk();
  sendFrames('a');
  stopTalk();
  sendFrames(...'bcdefghij');
  assert.deepEqual(received.listener, [...'abcd', SILENCE, SILENCE, SILENCE]);
  assert.deepEqual(received.tap, [...'abcd']);
});

const TAIL_TERMINATORS = {
  'a muted frame': fixture => fixture.senders.talker(MUTED),
  'a safety closure': fixture => fixture.stopTalk({immediate: true}),
  'a press of another key': fixture => fixture.startTalk('other'),
  'a new source in the slot': fixture =>
    fixture.applyRouting({peers: [{peerId: 'listener', slots: ['other']}]}),
};
for (const [description, endTail] of Object.entries(TAIL_TERMINATORS)) {
  test(`${description} ends the release tail`, () => {
    const fixture = createFixture();
    fixture.startTalk();
    fixture.sendFrames('a');
    fixture.stopTalk();
    endTail(fixture);
    fixture.sendFrames('b');
    assert.deepEqual(fixture.listSpeech('listener'), ['a']);
  });
}

test('a muted frame that precedes the release leaves no tail, and allows pre-roll', () => {
  const {listSpeech, sendFrames, startTalk, stopTalk} = createFixture();
  startTalk();
  sendFrames('a', MUTED);
  stopTalk();
  sendFrames('b');
  startTalk('other');
  assert.deepEqual(listSpeech('listener'), ['a', MUTED]);
  assert.deepEqual(listSpeech('other'), ['b']);
});

test('trailing silence stops when the slot carries speech again', () => {
  const {received, advanceFrames, sendFrames, startTalk, stopTalk} =
    createFixture();
  startTalk();
  sendFrames('a');
  stopTalk({immediate: true});
  advanceFrames(1);
  startTalk();
  sendFrames(...'bcd');
  assert.deepEqual(received.listener, ['a', SILENCE, ...'bcd']);
});

test('routing to a feed outlives its publisher, and unused sources are released', () => {
  const {router, senders, addIngest, applyRouting, listSpeech} =
    createFixture();
  applyRouting({peers: [{peerId: 'listener', slots: [null, 'feed']}]});
  for (const text of ['first', 'second']) {
    addIngest('feed');
    senders.feed(text);
    router.removeSender('feed');
  }
  assert.deepEqual(listSpeech('listener'), ['first', 'second']);
  PEER_IDS.forEach(router.removeSender);
  assert.equal(router.countSources(), 0);
});

test('outside a release tail, exactly the assigned listeners of an open source receive a frame', () => {
  const peerIdArbitrary = fc.constantFrom(...PEER_IDS);
  const changesArbitrary = fc.record({
    sources: fc.array(
      fc.record({
        sourceId: peerIdArbitrary,
        isOpen: fc.boolean(),
        immediate: fc.boolean(),
      }),
      {maxLength: 1},
    ),
    peers: fc.array(
      fc.record({
        peerId: peerIdArbitrary,
        slots: fc.shuffledSubarray([null, ...PEER_IDS]),
      }),
      {maxLength: 2},
    ),
  });
  fc.assert(
    fc.property(fc.array(changesArbitrary, {minLength: 10}), steps => {
      const {received, senders, applyRouting, advanceFrames} = createFixture();
      const isOpenById = {};
      const slotsById = {};
      steps.forEach(({sources, peers}, stepIndex) => {
        applyRouting({sources, peers});
        sources.forEach(
          ({sourceId, isOpen}) => (isOpenById[sourceId] = isOpen),
        );
        peers.forEach(({peerId, slots}) => (slotsById[peerId] = slots));
        advanceFrames(
          sources.some(({isOpen, immediate}) => !isOpen && !immediate) ? 3 : 0,
        );
        for (const sourceId of PEER_IDS) {
          const text = `${sourceId} ${stepIndex}`;
          senders[sourceId](text);
          assert.deepEqual(
            PEER_IDS.filter(peerId => received[peerId].includes(text)),
            PEER_IDS.filter(
              peerId =>
                isOpenById[sourceId] && slotsById[peerId]?.includes(sourceId),
            ),
          );
        }
      });
    }),
    {seed: 6464, numRuns: 200},
  );
});
