import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {buildRtpPacket} from '../../../testing/opusTone.js';
import {buildReceiverReport} from './receiverReport.js';
import {OPUS_PAYLOAD_TYPE, parseRtpPacket} from './rtpPacket.js';

const PROPERTY_OPTIONS = {seed: 3550, numRuns: 2000};

const uint32Arbitrary = fc.integer({min: 0, max: 2 ** 32 - 1});
const fieldsArbitrary = fc.record({
  ssrc: uint32Arbitrary,
  sequenceNumber: fc.nat(0xffff),
  timestamp: uint32Arbitrary,
  audioLevel: fc.nat(127),
  payload: fc.uint8Array({minLength: 1}).map(bytes => Buffer.from(bytes)),
});

test('parses every field of a packet', () => {
  fc.assert(
    fc.property(fieldsArbitrary, fields => {
      assert.deepEqual(parseRtpPacket(buildRtpPacket(fields)), {
        ...fields,
        payloadType: OPUS_PAYLOAD_TYPE,
        hasMarker: false,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('skips CSRCs, other extensions and padding', () => {
  const header = 'b1ef0001' + '00000002' + '00000003';
  const csrc = '00000004';
  const extensions = 'bede0002' + '22aabbcc' + '00108900';
  const packet = parseRtpPacket(
    Buffer.from(`${header}${csrc}${extensions}f8fffe0002`, 'hex'),
  );
  assert.equal(packet.audioLevel, 9);
  assert.equal(packet.hasMarker, true);
  assert.equal(packet.payload.toString('hex'), 'f8fffe');
});

test('rejects RTCP, an empty payload and an oversized payload', () => {
  const buildPacket = payloadBytes =>
    buildRtpPacket({
      sequenceNumber: 1,
      timestamp: 1,
      payload: Buffer.alloc(payloadBytes),
    });
  const report = buildReceiverReport({
    ssrc: 1,
    highestIndex: 1,
    fractionLost: 26,
  });
  assert.deepEqual(
    [report, buildPacket(0), buildPacket(1277)].map(parseRtpPacket),
    [null, null, null],
  );
});

test('a truncated or corrupted packet is rejected or has a payload inside the packet', () => {
  fc.assert(
    fc.property(
      fieldsArbitrary,
      fc.array(fc.tuple(fc.nat(20), fc.nat(255))),
      fc.nat(32),
      (fields, edits, length) => {
        const buffer = buildRtpPacket(fields).subarray(0, length);
        for (const [offset, value] of edits) {
          buffer[offset] = value;
        }
        const packet = parseRtpPacket(buffer);
        assert.ok(
          packet === null ||
            (packet.payload.length > 0 &&
              packet.payload.length <= buffer.length - 12),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
