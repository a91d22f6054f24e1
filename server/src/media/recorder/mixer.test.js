import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {createAudioProbe} from '../../../testing/recordedAudio.js';
import {createTapPackets} from '../../../testing/tapPackets.js';
import {createMixer} from './mixer.js';

const MIX_DELAY_MS = 300;

/** Delivers each packet at its `receivedAt`, while mixing runs `MIX_DELAY_MS` behind. */
function mixSamples(packets, durationMs) {
  const mixer = createMixer(0);
  const pendingPackets = packets.toSorted(
    (packet, otherPacket) => packet.receivedAt - otherPacket.receivedAt,
  );
  const samples = [];
  while (mixer.getTimeMs() < durationMs) {
    while (pendingPackets[0]?.receivedAt <= mixer.getTimeMs() + MIX_DELAY_MS) {
      mixer.addPacket(pendingPackets.shift());
    }
    samples.push(...mixer.mixFrame());
  }
  return Int16Array.from(samples);
}

const mixPackets = (packets, durationMs) =>
  createAudioProbe(mixSamples(packets, durationMs));

test('overlapping talkers are mixed at their clock times, with silence around them', () => {
  const audio = mixPackets(
    [
      ...createTapPackets({
        sourceId: 'first',
        frequencyHz: 500,
        fromMs: 1000,
        toMs: 2000,
      }),
      ...createTapPackets({
        sourceId: 'second',
        frequencyHz: 1200,
        fromMs: 1500,
        toMs: 2500,
      }),
    ],
    3000,
  );
  audio.assertNoTone(500, 0, 1000);
  audio.assertTone(500, 1100, 1200);
  audio.assertNoTone(1200, 1400, 1500);
  audio.assertTone(500, 1900, 2000);
  audio.assertTone(1200, 1600, 1700);
  audio.assertNoTone(500, 2000, 2100);
  audio.assertTone(1200, 2400, 2500);
  audio.assertNoTone(1200, 2500, 2600);
});

test('jitter, reordering, duplicates and a timestamp wrap-around change no sample', () => {
  const tone = {frequencyHz: 500, fromMs: 0, toMs: 1000};
  const disturbedPackets = createTapPackets({
    ...tone,
    firstTimestamp: 2 ** 32 - 9600,
  }).flatMap((packet, index) => {
    const delayedPacket = {
      ...packet,
      receivedAt: packet.receivedAt + ((index * 37) % 90),
    };
    return index % 7 === 0 ? [delayedPacket, delayedPacket] : [delayedPacket];
  });
  assert.deepEqual(
    mixSamples(disturbedPackets, 1200),
    mixSamples(createTapPackets(tone), 1200),
  );
});

test('a lost packet is concealed and does not shift later audio', () => {
  const packets = createTapPackets({frequencyHz: 500, fromMs: 0, toMs: 1000});
  const audio = mixPackets(
    packets.filter(packet => packet.receivedAt !== 500),
    1200,
  );
  audio.assertTone(500, 500, 520);
  audio.assertTone(500, 980, 1000);
  audio.assertNoTone(500, 1000, 1020);
});

test('speech that arrives in a burst after a network stall is kept', () => {
  const packets = createTapPackets({
    frequencyHz: 500,
    fromMs: 0,
    toMs: 2000,
  }).map(packet => ({
    ...packet,
    receivedAt:
      packet.receivedAt < 500
        ? packet.receivedAt
        : Math.max(packet.receivedAt, 1200),
  }));
  const audio = mixPackets(packets, 3000);
  audio.assertTone(500, 1200, 1400);
  audio.assertTone(500, 2600, 2700);
  audio.assertNoTone(500, 2700, 3000);
});

test('a feed whose publisher restarts with other timestamps continues at clock time', () => {
  for (const firstTimestamp of [1e9, 3e9]) {
    const audio = mixPackets(
      [
        ...createTapPackets({frequencyHz: 500, fromMs: 0, toMs: 500}),
        ...createTapPackets({
          frequencyHz: 1200,
          fromMs: 1000,
          toMs: 1500,
          firstTimestamp,
        }),
      ],
      1600,
    );
    audio.assertNoTone(1200, 500, 1000);
    audio.assertTone(1200, 1200, 1500);
  }
});

test('a sender with a fast clock stays within about a second of clock time', () => {
  const packets = createTapPackets({frequencyHz: 500, fromMs: 0, toMs: 6000});
  const audio = mixPackets(
    packets.map(packet => ({...packet, receivedAt: packet.receivedAt / 2})),
    5000,
  );
  audio.assertTone(500, 1000, 1500);
  audio.assertNoTone(500, 4100, 5000);
});

test('a sum beyond full scale clips instead of wrapping around', () => {
  const packets = Array.from({length: 16}, (_, index) =>
    createTapPackets({
      sourceId: `talker${index}`,
      frequencyHz: 500,
      fromMs: 0,
      toMs: 400,
    }),
  );
  assert.ok(mixPackets(packets.flat(), 400).measureToneDb(500, 200, 400) > 0);
});

test('arbitrary packets never throw and leave no audio pending for long', () => {
  const packetArbitrary = fc.record({
    sourceId: fc.constantFrom('first', 'second'),
    timestamp: fc.oneof(fc.nat(20_000), fc.integer({min: 0, max: 2 ** 32 - 1})),
    payload: fc.uint8Array({maxLength: 200}),
    receivedAt: fc.integer({min: -500, max: 500}),
  });
  fc.assert(
    fc.property(fc.array(packetArbitrary, {maxLength: 30}), packets => {
      const mixer = createMixer(0);
      packets.forEach(packet => mixer.addPacket(packet));
      while (mixer.hasPendingAudio()) {
        mixer.mixFrame();
        assert.ok(mixer.getTimeMs() <= 2000);
      }
    }),
    {seed: 1, numRuns: 100},
  );
});
