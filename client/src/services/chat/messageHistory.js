import {LIMITS} from '@cuedial/protocol';
import {
  findContiguousSequence,
  hasOlderMessages,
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

  /** `fetchPage` resolves to `{page, firstSequence?}`; messages before `firstSequence` are dropped. */
  const loadPage = async (thread, fetchPage) => {
    try {
      const {page, firstSequence = 0} = await fetchPage();
      updateHistory(thread, {
        messages: mergeMessages(getHistory(thread).messages, page).filter(
          message => message.sequence >= firstSequence,
        ),
        isLoaded: true,
        loadError: null,
      });
      onChange(page);
    } catch (error) {
      updateHistory(thread, {loadError: error});
      onFailure(error);
    }
  };

  const fetchNewMessages = async thread => {
    const {messages, isLoaded} = getHistory(thread);
    if (isLoaded) {
      const page = await requests.fetchMessages(thread, {
        after: findContiguousSequence(messages),
        limit: LIMITS.maxPageSize,
      });
      if (page.length < LIMITS.maxPageSize) {
        return {page};
      }
    }
    // After more than one missed page the history restarts at the newest, which bounds the catch-up.
    const page = await requests.fetchMessages(thread);
    return {page, firstSequence: page[0]?.sequence};
  };

  return {
    getHistory,

    loadNewMessages: thread => loadPage(thread, () => fetchNewMessages(thread)),

    async loadOlderMessages(thread) {
      const threadKey = getThreadKey(thread);
      const {messages, isLoaded} = getHistory(thread);
      if (
        isLoaded &&
        hasOlderMessages(messages) &&
        !pagingThreadKeys.has(threadKey)
      ) {
        pagingThreadKeys.add(threadKey);
        await loadPage(thread, async () => ({
          page: await requests.fetchMessages(thread, {
            before: messages[0].sequence,
          }),
        }));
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
