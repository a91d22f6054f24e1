import {
  CONSOLE_NAMESPACE,
  ConsoleEvent,
  RECONNECTION_OPTIONS,
} from '@cuedial/protocol';
import {io} from 'socket.io-client';
import {getSignOutMessage} from '../domain/signOutMessages';
import {
  applyPresenceUpdate,
  clearPresence,
  ConnectionState,
} from '../stores/presenceStore';
import {clearSession, getSession} from '../stores/sessionStore';
import {fetchSettings} from './api/settingsRequests';
import {queryClient} from './queryClient';

const REFUSAL_RETRY_DELAY_MS = 1000;

const refetchQueries = async queryKey => {
  // Invalidation alone would reuse a first load that is in flight and may predate the change.
  await queryClient.cancelQueries({
    queryKey,
    predicate: query => query.state.data === undefined,
  });
  await queryClient.invalidateQueries({queryKey});
};

/** Keeps presence and cached queries current until the returned function is called. */
export const connectRealtime = () => {
  const socket = io(CONSOLE_NAMESPACE, {
    ...RECONNECTION_OPTIONS,
    transports: ['websocket'],
    auth: callback => callback({token: getSession()?.accessToken}),
  });
  let isClosed = false;

  const handleConnectionLoss = async () => {
    clearPresence(ConnectionState.RECONNECTING);
    if (socket.active) {
      return;
    }
    // Socket.IO does not retry after a refusal. Any authenticated request makes the HTTP client
    // refresh an expired token or end a revoked session.
    await Promise.allSettled([fetchSettings()]);
    setTimeout(() => {
      if (!isClosed) {
        socket.connect();
      }
    }, REFUSAL_RETRY_DELAY_MS);
  };

  socket.on('connect', () => refetchQueries());
  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', handleConnectionLoss);
  socket.on(ConsoleEvent.PRESENCE_UPDATE, applyPresenceUpdate);
  socket.on(ConsoleEvent.RESOURCE_CHANGED, ({resource}) =>
    refetchQueries([resource]),
  );
  socket.on(ConsoleEvent.SESSION_REVOKED, ({reason}) =>
    clearSession(getSignOutMessage(reason)),
  );

  return () => {
    isClosed = true;
    socket.removeAllListeners().disconnect();
    clearPresence(ConnectionState.CONNECTING);
  };
};
