import {
  ErrorCode,
  ProtocolError,
  RECONNECTION_OPTIONS,
} from '@cuedial/protocol';
import {io} from 'socket.io-client';
import {useSessionStore} from '../../stores/sessionStore';
import {UNREACHABLE_MESSAGE} from '../api/httpClient';

const CONNECT_TIMEOUT_MS = 5000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10000;

const createUnavailableError = () =>
  new ProtocolError(ErrorCode.UNAVAILABLE, UNREACHABLE_MESSAGE);

/** Keeps one Socket.IO connection to the server while an account is signed in. */
export const createRealtimeService = ({platform, credentials}) => {
  const listenersByEvent = {};
  let socket = null;
  let grant = null;
  let refusalCount = 0;
  let hasRefreshedToken = false;
  let retryTimer = null;
  let networkState = null;
  let unsubscribeNetwork = null;

  const notifyListeners = (eventName, payload) =>
    listenersByEvent[eventName]?.forEach(listener => listener(payload));

  const reconnectSocket = () => {
    clearTimeout(retryTimer);
    socket?.disconnect().connect();
  };

  // Socket.IO retries after a transport failure, but not after a refusal by the server.
  const scheduleRetry = () => {
    const {reconnectionDelay, reconnectionDelayMax} = RECONNECTION_OPTIONS;
    const delayMs = Math.min(
      reconnectionDelay * 2 ** refusalCount++,
      reconnectionDelayMax,
    );
    clearTimeout(retryTimer);
    retryTimer = setTimeout(reconnectSocket, delayMs);
  };

  const handleConnect = () => {
    clearTimeout(retryTimer);
    refusalCount = 0;
    hasRefreshedToken = false;
    useSessionStore.setState({isSocketConnected: true});
    notifyListeners('connect');
  };

  const handleDisconnect = reason => {
    // A buffered `talk:start` would reopen talk after the reconnect.
    socket.sendBuffer = [];
    useSessionStore.setState({isSocketConnected: false});
    notifyListeners('disconnect');
    if (reason === 'io server disconnect') {
      scheduleRetry();
    }
  };

  const handleConnectError = async ({data: refusal = {}}) => {
    if (socket.active) {
      // A transport failure can outlast the refreshed token.
      hasRefreshedToken = false;
      return;
    }
    const refusedSocket = socket;
    hasRefreshedToken = await grant
      .recoverFromRefusal(refusal, {canRefresh: !hasRefreshedToken})
      .catch(() => false);
    if (socket !== refusedSocket || socket.active) {
      return;
    }
    if (hasRefreshedToken) {
      reconnectSocket();
    } else {
      scheduleRetry();
    }
  };

  // The old path is dead after any network change, and a new one should not wait for the backoff.
  const handleNetworkState = ({isConnected, type}) => {
    const previous = networkState;
    networkState = {isConnected, type};
    if (
      previous &&
      (previous.isConnected !== isConnected || previous.type !== type)
    ) {
      reconnectSocket();
    }
  };

  const isConnected = () => socket?.connected ?? false;

  return {
    isConnected,
    reconnectSocket,

    /** Subscribes to a `ServerEvent`, 'connect' or 'disconnect', for every account. */
    subscribe(eventName, listener) {
      (listenersByEvent[eventName] ??= new Set()).add(listener);
      return () => listenersByEvent[eventName].delete(listener);
    },

    /** Sends a `ClientEvent` now or never. Resolves to its acknowledgement. */
    async sendRequest(eventName, payload) {
      if (!isConnected()) {
        throw createUnavailableError();
      }
      const acknowledgement = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(eventName, payload)
        .catch(() => Promise.reject(createUnavailableError()));
      if (!acknowledgement.ok) {
        throw new ProtocolError(acknowledgement.code, acknowledgement.message);
      }
      return acknowledgement;
    },

    start({serverProfile}) {
      refusalCount = 0;
      hasRefreshedToken = false;
      networkState = null;
      socket = io(serverProfile.baseUrl, {
        ...RECONNECTION_OPTIONS,
        forceNew: true,
        transports: ['websocket'],
        timeout: CONNECT_TIMEOUT_MS,
        auth: sendAuth => {
          grant = credentials.getGrant();
          sendAuth({token: grant.accessToken});
        },
      });
      socket.on('connect', handleConnect);
      socket.on('disconnect', handleDisconnect);
      socket.on('connect_error', handleConnectError);
      socket.onAny(notifyListeners);
      unsubscribeNetwork = platform.network.subscribe(handleNetworkState);
    },

    stop() {
      unsubscribeNetwork();
      clearTimeout(retryTimer);
      socket.disconnect().offAny().off();
      socket = null;
    },
  };
};
