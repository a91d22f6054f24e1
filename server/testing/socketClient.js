import {io} from 'socket.io-client';
import {waitUntil} from './waitUntil.js';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

/**
 * Connects a socket that records what it receives in `events`, as `{name, payload, receivedAt}`.
 * Rejects with the server's `{code, message, reason?}` if the handshake is refused.
 */
export const connectSocket = async (url, token) => {
  const socket = io(url, {
    auth: {token},
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const events = [];
  socket.onAny((name, payload) =>
    events.push({name, payload, receivedAt: performance.now()}),
  );
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', error =>
      reject(Object.assign(error, error.data)),
    );
  });

  const listPayloads = eventName =>
    events.filter(({name}) => name === eventName).map(({payload}) => payload);

  return {
    socket,
    events,
    listPayloads,

    /** Resolves to the acknowledgement, whether or not it is `ok`. */
    sendRequest: (event, payload) =>
      socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(event, payload),

    /** Resolves to the first matching payload in `events`, past or future. */
    waitForEvent: (eventName, predicate = () => true) =>
      waitUntil(() => listPayloads(eventName).find(predicate), {
        description: `event ${eventName} matching ${predicate}`,
      }),

    clearEvents() {
      events.length = 0;
    },

    close() {
      socket.close();
    },
  };
};
