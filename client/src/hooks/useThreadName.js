import {getThreadKey} from '../domain/chatThreads';
import {useChatStore} from '../stores/chatStore';
import {usePresenceStore} from '../stores/presenceStore';

/** Returns the current name of `thread`. Presence reports a renamed user before the list does. */
export const useThreadName = thread => {
  const userName = usePresenceStore(
    state => state.usersById[thread.threadId]?.displayName,
  );
  const listedName = useChatStore(
    state => state.threadsByKey[getThreadKey(thread)]?.name,
  );
  return userName ?? listedName ?? thread.name;
};
