import {getPresenceStatus} from '../domain/presence';
import {usePresenceStore} from '../stores/presenceStore';
import {useSessionStore} from '../stores/sessionStore';

/** Returns `{user, status}`. `user` is undefined if presence does not list `userId`. */
export const usePresence = userId => {
  const user = usePresenceStore(state => state.usersById[userId]);
  const isConnected = useSessionStore(state => state.isSocketConnected);
  return {user, status: getPresenceStatus(user, isConnected)};
};
