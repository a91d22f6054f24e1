import {formatUserNames} from '../domain/keyStatus';
import {usePresenceStore} from '../stores/presenceStore';

/** Returns the display names of `userIds` as one string, which is empty for no users. */
export const useUserNames = (userIds = []) =>
  usePresenceStore(state => formatUserNames(userIds, state.usersById));
