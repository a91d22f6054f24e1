import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createPacketizer} from '../../../testing/opusTone.js';
import {OPUS_PAYLOAD_TYPE, OPUS_SILENCE_FRAME} from '../rtp/rtpPacket.js';
import {createStallDetector} from './stallDetector.js';
import {INGEST_PROFILE, PEER_PROFILE, createUplink} from './uplink.js';

function createFixture({
  profile = PEER_PROFILE,
  payloadType = OPUS_PAYLOAD_TYPE,
} = {}) {
  const buildPacket = createPacketizer();
  const stallDetector = createStallDetector(0);
  const state = {nowMs: 0, frames: [], signals: [], isFlooded: false};
  const turnCallbacks = [];
  const uplink = createUplink({
    profile,
    payloadType,
    stallDetector,
    counters: {},
    requestTurn: callback => turnCallbacks.push(callback),
    onFrame: frame => state.frames.push(frame),
    onSignalChange: hasSignal => state.signals.push(hasSignal),
    onFlood: () => (state.isFlooded = true),
  });

  function sendPackets(packetCount) {
    for (let index = 0; index < packetCount; index++) {
      uplink.receiveMessage(
        buildPacket(OPUS_SILENCE_FRAME, state.nowMs / 20),
        state.nowMs,
      );
    }
  }

  const runTurn = () => turnCallbacks.shift()(state.nowMs);

  function advanceTime(durationMs, onTick) {
    for (const endMs = state.nowMs + durationMs; state.nowMs < endMs;) {
      state.nowMs += 20;
      stallDetector.recordTick(state.nowMs);
      uplink.expireSignal(state.nowMs);
      onTick?.();
      while (turnCallbacks.length > 0) {
        runTurn();
      }
    }
  }

  return {state, uplink, sendPackets, runTurn, advanceTime};
}

test('a peer loses signal after 2 s without any packet', () => {
  const {state, sendPackets, advanceTime} = createFixture();
  sendPackets(1);
  advanceTime(1980);
  assert.deepEqual(state.signals, [true]);
  advanceTime(20);
  assert.deepEqual(state.signals, [true, false]);
});

test('a feed loses signal after 1 s without audio, although RTCP continues', () => {
  const {state, uplink, sendPackets, advanceTime} = createFixture({
    profile: INGEST_PROFILE,
  });
  sendPackets(1);
  advanceTime(1000, () =>
    uplink.receiveMessage(uplink.buildReport(), state.nowMs),
  );
  assert.deepEqual(state.signals, [true, false]);
});

test('drops payload types other than the negotiated one', () => {
  const {state, sendPackets} = createFixture({payloadType: 96});
  sendPackets(1);
  assert.deepEqual(state.frames, []);
});

test('after a stall, queued packets are dropped and signal is kept', () => {
  const {state, sendPackets, advanceTime} = createFixture();
  sendPackets(1);
  state.nowMs += 2500;
  advanceTime(20);
  sendPackets(125);
  assert.equal(state.frames.length, 1);
  advanceTime(100);
  sendPackets(1);
  assert.equal(state.frames.length, 2);
  assert.deepEqual(state.signals, [true]);
});

test('queued packets that precede the late tick are dropped too', () => {
  const {state, sendPackets} = createFixture();
  state.nowMs += 500;
  sendPackets(25);
  assert.deepEqual(state.frames, []);
});

test('a burst is forwarded one packet per turn, or at once when flushed', () => {
  const {state, uplink, sendPackets, runTurn} = createFixture();
  sendPackets(5);
  assert.equal(state.frames.length, 1);
  runTurn();
  assert.equal(state.frames.length, 2);
  uplink.flushPackets(state.nowMs);
  assert.deepEqual(
    state.frames.map(({index}) => index - state.frames[0].index),
    [0, 1, 2, 3, 4],
  );
});

test('of a burst above the rate limit, only the first packet is forwarded', () => {
  const {state, sendPackets, advanceTime} = createFixture();
  sendPackets(100);
  advanceTime(20);
  assert.equal(state.frames.length, 1);
});

test('10 ms frames pass, a faster sender is limited, and a flood is reported', () => {
  const {state, sendPackets, advanceTime} = createFixture();
  advanceTime(2000, () => sendPackets(2));
  assert.equal(state.frames.length, 200);
  advanceTime(1000, () => sendPackets(8));
  assert.ok(state.frames.length <= 200 + 140);
  assert.equal(state.isFlooded, false);
  sendPackets(1100);
  assert.equal(state.isFlooded, true);
});

test("a peer's receiver report names its SSRC and enough loss to enable FEC", () => {
  const {state, uplink, sendPackets} = createFixture();
  sendPackets(1);
  const report = uplink.buildReport();
  assert.equal(report.readUInt32BE(8), state.frames[0].ssrc);
  assert.equal(report[12], 26);
});
