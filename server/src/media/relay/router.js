import {SLOT_COUNT} from '@cuedial/protocol';
import {createOutboundStream} from '../rtp/outboundStream.js';
import {FIRST_SLOT_SSRC} from '../rtp/slotSsrc.js';
import {createSource} from './source.js';

// Without them the listener's decoder conceals the end of a segment as packet loss.
const TRAILING_SILENCE_FRAME_COUNT = 3;

/**
 * Connects sources to listeners' slots and to recording taps. Has no I/O and no clock.
 *
 * @param {{onTapFrame: (tapId: string, sourceId: string, frame: object) => void}} parameters
 */
export function createRouter({onTapFrame}) {
  // A source exists while it has a sender or an assignment, so routing outlives a feed's publisher.
  const sources = new Map();
  const senderIds = new Set();
  const peersById = new Map();
  const outputsByTapId = new Map();
  const sourcesWithTail = new Set();
  const silenceCountByStream = new Map();

  function ensureSource(sourceId) {
    if (!sources.has(sourceId)) {
      sources.set(sourceId, createSource());
    }
    return sources.get(sourceId);
  }

  function pruneSource(sourceId) {
    if (!senderIds.has(sourceId) && !sources.get(sourceId)?.hasAssignments()) {
      sources.delete(sourceId);
    }
  }

  // `lastSource` outlasts `sourceId` so that a new assignment can end a release tail.
  const createOutput = (sendFrame, endSegment) => ({
    sourceId: null,
    lastSource: null,
    sendFrame,
    endSegment,
  });

  function createSlot(index, sendPacket) {
    const stream = createOutboundStream({
      ssrc: FIRST_SLOT_SSRC + index,
      sendPacket,
    });
    return createOutput(stream.sendFrame, () => {
      if (stream.endSegment()) {
        silenceCountByStream.set(stream, TRAILING_SILENCE_FRAME_COUNT);
      }
    });
  }

  function assignOutput(output, sourceId, releasedIds) {
    const previousId = output.sourceId;
    if (sourceId === previousId) {
      return;
    }
    const keepTail = sourceId === null && releasedIds.has(previousId);
    output.lastSource?.unassignOutput(output, {keepTail});
    output.sourceId = sourceId;
    pruneSource(previousId);
    if (sourceId !== null) {
      output.lastSource = ensureSource(sourceId);
      output.lastSource.assignOutput(output);
    }
  }

  function assignSlots({peerId, slots: sourceIds}, releasedIds) {
    const peer = peersById.get(peerId);
    if (!peer) {
      return;
    }
    for (let index = 0; index < SLOT_COUNT; index++) {
      const sourceId = sourceIds[index] ?? null;
      // Most peers use few of their slots, so a slot is created on its first assignment.
      if (sourceId !== null || peer.slots[index]) {
        peer.slots[index] ??= createSlot(index, peer.sendPacket);
        assignOutput(peer.slots[index], sourceId, releasedIds);
      }
    }
  }

  function assignTap({tapId, sourceIds}, releasedIds) {
    const outputs = outputsByTapId.get(tapId) ?? new Map();
    for (const [sourceId, output] of outputs) {
      if (!sourceIds.includes(sourceId)) {
        assignOutput(output, null, releasedIds);
        outputs.delete(sourceId);
      }
    }
    for (const sourceId of sourceIds) {
      if (!outputs.has(sourceId)) {
        const output = createOutput(
          frame => onTapFrame(tapId, sourceId, frame),
          () => {},
        );
        outputs.set(sourceId, output);
        assignOutput(output, sourceId, releasedIds);
      }
    }
    if (outputs.size > 0) {
      outputsByTapId.set(tapId, outputs);
    } else {
      outputsByTapId.delete(tapId);
    }
  }

  function addSender(sourceId) {
    senderIds.add(sourceId);
    return ensureSource(sourceId);
  }

  return {
    /** Adds a closed source and idle slots. Returns the source's `receiveFrame(frame, nowMs)`. */
    addPeer(peerId, sendPacket) {
      peersById.set(peerId, {slots: [], sendPacket});
      return addSender(peerId).receiveFrame;
    },

    /** Adds a source that is always open. Returns its `receiveFrame(frame, nowMs)`. */
    addIngest(sourceId, nowMs) {
      const source = addSender(sourceId);
      source.openGate(nowMs);
      return source.receiveFrame;
    },

    /** Removes a peer or an ingest. Assignments of other peers to it remain. */
    removeSender(sourceId) {
      assignSlots({peerId: sourceId, slots: []}, new Set());
      peersById.delete(sourceId);
      senderIds.delete(sourceId);
      sources.get(sourceId)?.closeGate();
      pruneSource(sourceId);
    },

    /**
     * Applies changed entries; those for an unknown peer are ignored. A source that opens sends its
     * pre-roll to the assignments of the same call. A source that closes without `immediate` sends
     * its release tail to the assignments that the same call removes.
     *
     * @param {object} changes
     * @param {{sourceId: string, isOpen: boolean, immediate?: boolean}[]} [changes.sources]
     * @param {{peerId: string, slots: (string|null)[]}[]} [changes.peers] A source id per slot.
     * @param {{tapId: string, sourceIds: string[]}[]} [changes.taps]
     */
    applyRouting({sources: gates = [], peers = [], taps = []}, nowMs) {
      const peerGates = gates.filter(({sourceId}) => peersById.has(sourceId));
      const releasedIds = new Set();
      for (const {sourceId, immediate} of peerGates.filter(
        gate => !gate.isOpen,
      )) {
        const source = sources.get(sourceId);
        if (immediate) {
          source.closeGate();
        } else if (source.isOpen()) {
          source.releaseGate(nowMs);
          releasedIds.add(sourceId);
          sourcesWithTail.add(source);
        }
      }
      peers.forEach(peer => assignSlots(peer, releasedIds));
      taps.forEach(tap => assignTap(tap, releasedIds));
      for (const {sourceId} of peerGates.filter(gate => gate.isOpen)) {
        sources.get(sourceId).openGate(nowMs);
      }
    },

    /** Ends expired release tails and sends trailing silence. Call once per frame duration. */
    processTick(nowMs) {
      for (const source of sourcesWithTail) {
        source.expireTail(nowMs);
        if (!source.hasTail()) {
          sourcesWithTail.delete(source);
        }
      }
      for (const [stream, remainingCount] of silenceCountByStream) {
        stream.sendSilence();
        if (remainingCount > 1) {
          silenceCountByStream.set(stream, remainingCount - 1);
        } else {
          silenceCountByStream.delete(stream);
        }
      }
    },

    countSources: () => sources.size,
  };
}
