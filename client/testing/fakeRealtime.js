import {ErrorCode, ProtocolError} from '@cuedial/protocol';
import {createEventSource} from './createEventSource';

/**
 * A realtime service without a socket. Each request waits in `pendingRequests` as
 * `{eventName, payload, resolve, reject}` until the test settles it or the connection ends.
 */
export const createFakeRealtime = () => {
  const sourcesByEvent = {};
  const pendingRequests = [];
  let isConnected = true;

  const getSource = eventName =>
    (sourcesByEvent[eventName] ??= createEventSource());
  const createError = () =>
    new ProtocolError(ErrorCode.UNAVAILABLE, 'Server not reachable');

  return {
    pendingRequests,
    isConnected: () => isConnected,
    subscribe: (eventName, listener) =>
      getSource(eventName).subscribe(listener),
    emitEvent: (eventName, payload) => getSource(eventName).emitEvent(payload),
    sendRequest: (eventName, payload) =>
      new Promise((resolve, reject) =>
        isConnected
          ? pendingRequests.push({eventName, payload, resolve, reject})
          : reject(createError()),
      ),
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      pendingRequests.splice(0).forEach(({reject}) => reject(createError()));
      getSource(isConnected ? 'connect' : 'disconnect').emitEvent();
    },
  };
};
