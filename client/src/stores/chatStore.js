import {create} from 'zustand';

const EMPTY_HISTORY = Object.freeze({
  messages: [],
  /** The sequence from which messages have been fetched; null before the first page. */
  firstSequence: null,
  loadError: null,
});

/** The maps are indexed by `getThreadKey`. Histories and `queuedMessages` are oldest first. */
export const useChatStore = create(() => ({
  threadsByKey: {},
  isListLoaded: false,
  hasListLoadFailed: false,
  historiesByKey: {},
  queuedMessages: [],
}));

export const selectUnreadCount = state =>
  Object.values(state.threadsByKey).reduce(
    (total, thread) => total + thread.unreadCount,
    0,
  );

export const selectHistory = (state, threadKey) =>
  state.historiesByKey[threadKey] ?? EMPTY_HISTORY;
