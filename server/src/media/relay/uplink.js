import {createTokenBucket} from '../../tokenBucket.js';
import {createInboundStream} from '../rtp/inboundStream.js';
import {buildReceiverReport} from '../rtp/receiverReport.js';
import {parseRtpPacket} from '../rtp/rtpPacket.js';
import {createBurstQueue} from './burstQueue.js';

// Admits 10 ms frames. The burst is small because each packet is multiplied by its listeners.
const AUDIO_LIMIT = {refillPerSecond: 120, capacity: 20};
// Decryption costs CPU even for a dropped packet, so a sender above this limit is disconnected.
const FLOOD_LIMIT = {refillPerSecond: 500, capacity: 1000};

export const PEER_PROFILE = Object.freeze({
  signalTimeoutMs: 2000,
  isAnyPacketSignal: true,
  // libwebrtc enables Opus FEC only while it is told of loss; 26/256 protects against 10%.
  reportedFractionLost: 26,
});

export const INGEST_PROFILE = Object.freeze({
  signalTimeoutMs: 1000,
  isAnyPacketSignal: false,
  // FEC would force the encoder of a music feed into its speech mode.
  reportedFractionLost: 0,
});

/**
 * Validates and rate-limits what one connection sends, and tracks whether it has signal.
 *
 * @param {object} parameters
 * @param {object} parameters.profile `PEER_PROFILE` or `INGEST_PROFILE`.
 * @param {number} parameters.payloadType The negotiated Opus payload type.
 * @param {object} parameters.counters Packet counts of the whole relay, incremented in place.
 */
export function createUplink({
  profile,
  payloadType,
  stallDetector,
  counters,
  requestTurn,
  onFrame,
  onSignalChange,
  onFlood,
}) {
  const stream = createInboundStream();
  const audioBucket = createTokenBucket(AUDIO_LIMIT);
  const floodBucket = createTokenBucket(FLOOD_LIMIT);
  const burstQueue = createBurstQueue({requestTurn, onItem: forwardPacket});
  let hasSignal = false;
  let lastSignalAtMs = 0;

  function forwardPacket(packet, nowMs) {
    if (stallDetector.hasBacklog(nowMs)) {
      counters.stalePacketCount += 1;
    } else {
      onFrame(stream.readFrame(packet, nowMs), nowMs);
    }
  }

  function setSignal(value) {
    if (hasSignal !== value) {
      hasSignal = value;
      onSignalChange(value);
    }
  }

  return {
    receiveMessage(message, nowMs) {
      counters.receivedPacketCount += 1;
      if (!floodBucket.takeTokens(1, nowMs)) {
        onFlood();
        return;
      }
      const packet = parseRtpPacket(message);
      const isAudio = packet?.payloadType === payloadType;
      if (isAudio || profile.isAnyPacketSignal) {
        lastSignalAtMs = nowMs;
        setSignal(true);
      }
      if (!isAudio) {
        return;
      }
      if (audioBucket.takeTokens(1, nowMs)) {
        burstQueue.addItem(packet, nowMs);
      } else {
        // A burst this long is either a flood or speech that is too late to be of use.
        burstQueue.discardItems();
        counters.rateLimitedPacketCount += 1;
      }
    },

    expireSignal(nowMs) {
      // During a backlog the sender's packets may be waiting in the queue.
      if (
        nowMs - lastSignalAtMs >= profile.signalTimeoutMs &&
        !stallDetector.hasBacklog(nowMs)
      ) {
        setSignal(false);
      }
    },

    flushPackets: burstQueue.flushItems,

    close() {
      burstQueue.discardItems();
      setSignal(false);
    },

    buildReport() {
      const frame = stream.getNewestFrame();
      return buildReceiverReport({
        ssrc: frame?.ssrc ?? 0,
        highestIndex: frame?.index ?? 0,
        fractionLost: profile.reportedFractionLost,
      });
    },
  };
}
