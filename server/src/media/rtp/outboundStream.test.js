import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {createInboundStream} from './inboundStream.js';
import {createOutboundStream} from './outboundStream.js';
import {
  SAMPLES_PER_FRAME,
  SAMPLE_RATE_HZ,
  parseRtpPacket,
} from './rtpPacket.js';

function createFixture() {
  const inboundStream = createInboundStream();
  const packets = [];
  const stream = createOutboundStream({
    ssrc: 7,
    sendPacket: buffer => packets.push(parseRtpPacket(buffer)),
  });
  const sendPacket = (fields, nowMs) =>
    stream.sendFrame(
      inboundStream.readFrame(
        {ssrc: 1, payload: Buffer.from([1]), ...fields},
        nowMs,
      ),
      nowMs,
    );
  return {
    stream,
    packets,
    sendPacket,
    sendFrame: (sequenceNumber, frameIndex, nowMs) =>
      sendPacket(
        {sequenceNumber, timestamp: (frameIndex * SAMPLES_PER_FRAME) >>> 0},
        nowMs,
      ),
    /** Returns `[sequenceNumber, timestamp in frames]` of each packet. */
    listOutput: () =>
      packets.map(packet => [
        packet.sequenceNumber,
        packet.timestamp / SAMPLES_PER_FRAME,
      ]),
  };
}

test('preserves gaps and late packets across the wrap-around of both counters', () => {
  const {sendFrame, listOutput} = createFixture();
  sendFrame(65535, -1, 0);
  sendFrame(1, 1, 40);
  sendFrame(0, 0, 45);
  assert.deepEqual(listOutput(), [
    [1, 1],
    [3, 3],
    [2, 2],
  ]);
});

test('a new segment continues the sequence and skips the pause in the timestamp', () => {
  const {stream, packets, sendFrame, listOutput} = createFixture();
  sendFrame(10, 10, 0);
  sendFrame(11, 11, 20);
  stream.endSegment();
  sendFrame(30, 12, 523);
  assert.deepEqual(listOutput(), [
    [1, 1],
    [2, 2],
    [3, 27],
  ]);
  assert.deepEqual(
    packets.map(packet => packet.hasMarker),
    [true, false, true],
  );
});

test('trailing silence does not shift the timestamps of the next segment', () => {
  const {stream, sendFrame, listOutput} = createFixture();
  sendFrame(10, 10, 0);
  stream.endSegment();
  stream.sendSilence();
  stream.sendSilence();
  sendFrame(30, 30, 500);
  assert.deepEqual(listOutput(), [
    [1, 1],
    [2, 2],
    [3, 3],
    [4, 26],
  ]);
});

test('drops late packets from before the segment', () => {
  const {stream, sendFrame, listOutput} = createFixture();
  sendFrame(10, 10, 0);
  sendFrame(9, 9, 5);
  stream.endSegment();
  sendFrame(8, 8, 10);
  assert.deepEqual(listOutput(), [[1, 1]]);
});

test('a sender that paused without advancing its timestamp starts a new segment', () => {
  const {sendFrame, listOutput} = createFixture();
  sendFrame(10, 10, 0);
  sendFrame(11, 11, 2000);
  assert.deepEqual(listOutput(), [
    [1, 1],
    [2, 101],
  ]);
});

test('a segment stays continuous for longer than the sequence number range', () => {
  const {sendFrame, listOutput} = createFixture();
  const frameCount = 70000;
  for (let index = 0; index < frameCount; index++) {
    sendFrame((index + 500) & 0xffff, index, index * 20);
  }
  assert.equal(listOutput().length, frameCount);
  assert.deepEqual(listOutput().at(-1), [frameCount & 0xffff, frameCount]);
});

test('no sender can make the sequence number or the timestamp of a slot jump', () => {
  const deltaArbitrary = fc.record({
    ssrc: fc.constantFrom(1, 1, 1, 2),
    sequenceDelta: fc.oneof(fc.integer({min: -60, max: 600}), fc.integer()),
    timestampDelta: fc.oneof(
      fc.integer({min: -60000, max: 60000}),
      fc.integer(),
    ),
  });
  fc.assert(
    fc.property(fc.array(deltaArbitrary, {minLength: 20}), deltas => {
      const {packets, sendPacket} = createFixture();
      const fields = {sequenceNumber: 0, timestamp: 0};
      deltas.forEach(({ssrc, sequenceDelta, timestampDelta}, index) => {
        fields.sequenceNumber =
          (fields.sequenceNumber + sequenceDelta) & 0xffff;
        fields.timestamp = (fields.timestamp + timestampDelta) >>> 0;
        sendPacket({...fields, ssrc}, index * 20);
      });
      packets.slice(1).forEach((packet, index) => {
        assert.equal(packet.ssrc, 7);
        assert.ok(
          Math.abs(packet.sequenceNumber - packets[index].sequenceNumber) <=
            550,
        );
        assert.ok(
          Math.abs((packet.timestamp - packets[index].timestamp) | 0) <
            3 * SAMPLE_RATE_HZ,
        );
      });
    }),
    {seed: 3711, numRuns: 300},
  );
});
