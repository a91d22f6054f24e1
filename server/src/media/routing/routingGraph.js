import {listSources, listTally} from './listenerView.js';
import {createListenRoutes} from './listenRoutes.js';
import {createMultimap} from './multimap.js';
import {indexPanel} from './panelIndex.js';

/**
 * The panels, talk targets and listen sets of the connected users, indexed by target so that a
 * change costs work in proportion to the listeners that it affects. It performs no I/O.
 */
export const createRoutingGraph = () => {
  const listenersById = new Map();
  const holderIdsByTargetId = createMultimap();
  const talkerIdsByTargetId = createMultimap();
  const targetIdsByTalkerId = createMultimap();
  const getTalkerIds = talkerIdsByTargetId.getValues;
  const getHolderIds = holderIdsByTargetId.getValues;

  const storeListener = (userId, panelIndex, listenKeyIds) =>
    listenersById.set(userId, {
      userId,
      panelIndex,
      listenKeyIds,
      routes: createListenRoutes(panelIndex, listenKeyIds),
    });

  const removePanel = userId => {
    const targetIds = listenersById
      .get(userId)
      ?.panelIndex.keysByTargetId.keys();
    for (const targetId of targetIds ?? []) {
      holderIdsByTargetId.deleteValue(targetId, userId);
    }
    listenersById.delete(userId);
  };

  /** Adds the panel's owner as a listener of all their keys, or replaces their panel. */
  const setPanel = panel => {
    const {userId} = panel;
    const listenKeyIds = listenersById.get(userId)?.listenKeyIds;
    const panelIndex = indexPanel(panel);
    removePanel(userId);
    for (const targetId of panelIndex.keysByTargetId.keys()) {
      holderIdsByTargetId.addValue(targetId, userId);
    }
    storeListener(userId, panelIndex, listenKeyIds);
  };

  /** Replaces the targets that `talkerId` talks to, and returns those added or removed. */
  const setTalkTargets = (talkerId, targetIds) => {
    const previousIds = targetIdsByTalkerId.getValues(talkerId);
    const nextIds = new Set(targetIds);
    const addedIds = [...nextIds].filter(id => !previousIds.has(id));
    const removedIds = [...previousIds].filter(id => !nextIds.has(id));
    for (const targetId of addedIds) {
      talkerIdsByTargetId.addValue(targetId, talkerId);
      targetIdsByTalkerId.addValue(talkerId, targetId);
    }
    for (const targetId of removedIds) {
      talkerIdsByTargetId.deleteValue(targetId, talkerId);
      targetIdsByTalkerId.deleteValue(talkerId, targetId);
    }
    return [...addedIds, ...removedIds];
  };

  return {
    setPanel,
    removePanel,
    setTalkTargets,
    setListenKeys(userId, keyIds) {
      storeListener(
        userId,
        listenersById.get(userId).panelIndex,
        new Set(keyIds),
      );
    },

    /** Returns the users who talk to a channel or user, in the order in which they started. */
    getTalkerIds,
    /** Returns the listeners who have a key for a channel or user. */
    getHolderIds,
    /** Returns the listeners whose sources or tally depend on talk to any of `targetIds`. */
    findListenerIds: targetIds =>
      new Set([
        ...targetIds.filter(targetId => listenersById.has(targetId)),
        ...targetIds.flatMap(targetId => [...getHolderIds(targetId)]),
      ]),
    getPanelIndex: userId => listenersById.get(userId).panelIndex,

    /** Returns the input of `assignSlots` for one listener. */
    getSlotDemand(userId) {
      const listener = listenersById.get(userId);
      return {
        sources: listSources(listener, getTalkerIds),
        expectedLabels: listener.routes.expectedLabels,
        isTalent: listener.panelIndex.isTalent,
      };
    },

    listTally: (userId, hasSignal) =>
      listTally(listenersById.get(userId), getTalkerIds, hasSignal),
  };
};
