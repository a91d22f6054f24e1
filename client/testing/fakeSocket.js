import {jest} from '@jest/globals';

/** A Socket.IO client socket whose handshakes the test completes. Every request is acknowledged. */
export const createFakeSocket = (_baseUrl, {auth}) => {
  const listenersByEvent = new Map();
  let catchAllListener = null;

  const socket = {
    active: false,
    connected: false,
    /** The access token of the latest handshake. */
    token: null,
    on: (eventName, listener) => listenersByEvent.set(eventName, listener),
    off: () => listenersByEvent.clear(),
    onAny: listener => (catchAllListener = listener),
    offAny: () => socket,
    timeout: () => socket,
    emitWithAck: jest.fn(async () => ({ok: true})),

    connect() {
      socket.active = true;
      auth(({token}) => (socket.token = token));
      return socket;
    },

    disconnect() {
      socket.active = false;
      if (socket.connected) {
        socket.connected = false;
        listenersByEvent.get('disconnect')('io client disconnect');
      }
      return socket;
    },

    acceptHandshake() {
      socket.connected = true;
      listenersByEvent.get('connect')();
    },

    refuseHandshake(code) {
      socket.active = false;
      listenersByEvent.get('connect_error')({data: {code}});
    },

    /** Socket.IO retries by itself after a transport failure. */
    failTransport() {
      listenersByEvent.get('connect_error')(new Error('timeout'));
      socket.connect();
    },

    emitServerEvent: (eventName, payload) =>
      catchAllListener(eventName, payload),
  };
  return socket.connect();
};
