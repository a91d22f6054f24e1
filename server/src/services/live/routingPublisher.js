import {setImmediate as waitForImmediate} from 'node:timers/promises';
import {ServerEvent, SlotKind} from '@cuedial/protocol';
import {assignSlots} from '../../media/routing/slotAssignment.js';
import {labelIdleSlots} from '../../media/routing/slotPrediction.js';
import {createSlots} from '../../media/routing/slots.js';

const drainSet = set => {
  const values = [...set];
  set.clear();
  return values;
};

const isSameSlot = (slot, otherSlot) =>
  slot.sourceId === otherSlot.sourceId && slot.label.id === otherSlot.label.id;

const describeSlot = ({index, sourceId, label: {kind, keyIds}}) => ({
  index,
  sourceId,
  kind,
  keyIds,
});

/**
 * Publishes changes of the routing graph to the clients and the relay. The changes of one event
 * loop iteration are published together, so simultaneous presses cost each listener one update.
 */
export const createRoutingPublisher = ({
  graph,
  directory,
  connectionsByUserId,
  tally,
  relay,
  logger,
}) => {
  const changedListenerIds = new Set();
  const changedTargetIds = new Set();
  const sourceChangesByPeer = new Map();
  const activeTapIds = new Set();
  // What the relay and the client were last told about each peer.
  const peerStates = new WeakMap();
  let isFlushScheduled = false;
  let lastFlush = Promise.resolve();

  const getPeerId = userId => {
    const {peer} = connectionsByUserId.get(userId);
    return peerStates.has(peer) ? peer.id : null;
  };

  const getRelaySourceId = ({sourceId, label}) =>
    sourceId === null || label.kind === SlotKind.PROGRAM
      ? sourceId
      : getPeerId(sourceId);

  /**
   * Assigns a listener's slots. `relayEntry` is null if the relay needs no change, and `isUrgent` is
   * true if a source has a slot to which the client has applied another label's gain.
   */
  const updateSlots = ({userId, peer, emit}, now) => {
    const state = peerStates.get(peer);
    const previous = {...state};
    const demand = graph.getSlotDemand(userId);
    const slots = assignSlots(previous.slots, demand, now);
    const relaySlots = slots.map(getRelaySourceId);
    Object.assign(state, {slots, relaySlots});
    return {
      relayEntry: relaySlots.some(
        (id, index) => id !== previous.relaySlots[index],
      )
        ? {peerId: peer.id, slots: relaySlots}
        : null,
      isUrgent: slots.some(
        ({index, label}) => label.id !== previous.slots[index].label.id,
      ),
      sendSlots() {
        labelIdleSlots(slots, demand, now);
        if (slots.some(slot => !isSameSlot(slot, previous.slots[slot.index]))) {
          emit(ServerEvent.MEDIA_SLOTS, {slots: slots.map(describeSlot)});
        }
      },
    };
  };

  const updateSource = ([peer, {isOpen, immediate}]) => {
    const state = peerStates.get(peer);
    // A press and release within one flush never opens the source; its pre-roll is discarded.
    const discardsAudio = !isOpen && (immediate || !state.isOpen);
    state.isOpen = isOpen;
    return {sourceId: peer.id, isOpen, immediate: discardsAudio};
  };

  const updateTap = tapId => {
    const sourceIds = [...graph.getTalkerIds(tapId)]
      .map(getPeerId)
      .filter(peerId => peerId !== null);
    if (sourceIds.length > 0) {
      activeTapIds.add(tapId);
    } else {
      activeTapIds.delete(tapId);
    }
    return {tapId, sourceIds};
  };

  const flushChanges = () => {
    isFlushScheduled = false;
    const now = performance.now();
    const connections = drainSet(changedListenerIds)
      .map(userId => connectionsByUserId.get(userId))
      .filter(connection => connection !== undefined);

    const updates = connections
      .filter(({peer}) => peerStates.has(peer))
      .map(connection => updateSlots(connection, now));
    const peers = updates.flatMap(({relayEntry}) => relayEntry ?? []);
    const sources = [...sourceChangesByPeer].map(updateSource);
    sourceChangesByPeer.clear();
    // An active tap may belong to a partyline that has just been deleted.
    const taps = drainSet(changedTargetIds)
      .filter(id => directory.isPartyline(id) || activeTapIds.has(id))
      .map(updateTap);

    // A changed gain must be known before the audio starts, and nothing else may delay the audio.
    updates
      .filter(({isUrgent}) => isUrgent)
      .forEach(update => update.sendSlots());
    const applied = relay.applyRouting({sources, peers, taps});
    updates
      .filter(({isUrgent}) => !isUrgent)
      .forEach(update => update.sendSlots());
    connections.forEach(tally.sendTally);
    return applied;
  };

  const scheduleFlush = () => {
    if (!isFlushScheduled) {
      isFlushScheduled = true;
      lastFlush = waitForImmediate().then(flushChanges);
      lastFlush.catch(error =>
        logger.error({err: error}, 'Failed to publish routing'),
      );
    }
  };

  const markListeners = userIds => {
    userIds.forEach(userId => changedListenerIds.add(userId));
    scheduleFlush();
  };

  const markTaps = targetIds => {
    targetIds.forEach(targetId => changedTargetIds.add(targetId));
    scheduleFlush();
  };

  /** `immediate` marks a safety closure, which has no release tail. */
  const markSource = ({peer, gate}, {immediate}) => {
    if (peerStates.has(peer)) {
      sourceChangesByPeer.set(peer, {
        isOpen: gate.isOpen(),
        immediate: immediate || sourceChangesByPeer.get(peer)?.immediate,
      });
      scheduleFlush();
    }
  };

  return {
    markListeners,
    markTaps,
    markSource,

    /** Starts routing to and from `connection.peer`, once the relay has created it. */
    addPeer(connection) {
      peerStates.set(connection.peer, {
        slots: createSlots(),
        relaySlots: [],
        isOpen: false,
      });
      // Talk may have started before the peer existed.
      const {channelIds, userIds} = connection.gate.getTargets();
      markListeners([connection.userId]);
      markListeners(graph.findListenerIds([...channelIds, ...userIds]));
      markTaps(channelIds);
      markSource(connection, {immediate: false});
    },

    /** Resolves once the relay has applied every change marked so far. */
    waitUntilApplied: () => lastFlush,
  };
};
