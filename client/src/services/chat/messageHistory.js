import {LIMITS} from '@cuedial/protocol';
import {
  findContiguousSequence,
  hasOlderMessages,
  isHistoryLoaded,
  mergeMessages,
} from '../../domain/chatMessages';
import {getThreadKey} from '../../domain/chatThreads';
import {selectHistory} from '../../stores/chatStore';

/** Loads pages of stored messages and merges them with the messages that arrive live. */
export const createMessageHistory = ({
  store,
  requests,
  onChange,
  onFailure,
}) => {
  const pagingThreadKeys = new Set();

  const getHistory = thread =>
    selectHistory(store.getState(), getThreadKey(thread));

  const updateHistory = (thread, changes) =>
    store.setState(({historiesByKey}) => ({
      historiesByKey: {
        ...historiesByKey,
        [getThreadKey(thread)]: {...getHistory(thread), ...changes},
      },
    }));

  /** `fetchPage` resolves to `{page, firstSequence?}`; `firstSequence` moves the history's start. */
  const loadPage = async (thread, fetchPage) => {
    try {
      const {page, firstSequence = getHistory(thread).firstSequence} =
        await fetchPage(thread);
      updateHistory(thread, {
        messages: mergeMessages(getHistory(thread).messages, page).filter(
          message => message.sequence >= firstSequence,
        ),
        firstSequence,
        loadError: null,
      });
      onChange(page);
    } catch (error) {
      updateHistory(thread, {loadError: error});
      onFailure(error);
    }
  };

  const fetchNewMessages = async thread => {
    const history = getHistory(thread);
    if (isHistoryLoaded(history)) {
      const page = await requests.fetchMessages(thread, {
        after: findContiguousSequence(history),
        limit: LIMITS.maxPageSize,
      });
      if (page.length < LIMITS.maxPageSize) {
        return {page};
      }
    }
    // After more than one missed page the history restarts at the newest, which bounds the catch-up.
    const page = await requests.fetchMessages(thread);
    return {page, firstSequence: page[0]?.sequence ?? 1};
  };

  const fetchOlderMessages = async thread => {
    const before = getHistory(thread).firstSequence;
    const page = await requests.fetchMessages(thread, {before});
    // If the history restarted meanwhile, the page no longer adjoins it.
    return getHistory(thread).firstSequence === before
      ? {page, firstSequence: page[0]?.sequence ?? 1}
      : {page: []};
  };

  return {
    getHistory,

    loadNewMessages: thread => loadPage(thread, fetchNewMessages),

    async loadOlderMessages(thread) {
      const threadKey = getThreadKey(thread);
      if (
        hasOlderMessages(getHistory(thread)) &&
        !pagingThreadKeys.has(threadKey)
      ) {
        pagingThreadKeys.add(threadKey);
        await loadPage(thread, fetchOlderMessages);
        pagingThreadKeys.delete(threadKey);
      }
    },

    addMessage(message) {
      updateHistory(message, {
        messages: mergeMessages(getHistory(message).messages, [message]),
      });
      onChange([message]);
    },
  };
};
