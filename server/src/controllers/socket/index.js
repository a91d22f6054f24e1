import {CONSOLE_NAMESPACE, LIMITS} from '@cuedial/protocol';
import {Server} from 'socket.io';
import {createTokenBucket} from '../../tokenBucket.js';
import {serializeError} from '../errorResponse.js';
import {registerEventHandlers} from './eventHandlers.js';
import {
  HANDSHAKE_RATE,
  RATE_LIMITED_ERROR,
  TRANSPORT_RATE,
} from './rateLimits.js';

// A silent network failure is noticed on both ends within the sum of these two.
const PING_INTERVAL_MS = 1000;
const PING_TIMEOUT_MS = 1500;

const HANDSHAKE_TIMEOUT_MS = 15_000;

/** Closing the transport of a flooding client also closes its microphone. */
const limitTransport = (transport, logger) => {
  const bucket = createTokenBucket(TRANSPORT_RATE);
  transport.on('packet', ({data}) => {
    if (!bucket.takeTokens(1 + Math.floor((data?.length ?? 0) / 1024))) {
      logger.warn(
        {remoteAddress: transport.remoteAddress},
        'Closed a socket that exceeded the message rate',
      );
      transport.close(true);
    }
  });
};

const createHandshakeMiddleware = (authenticateToken, logger) => {
  const bucketsByTransport = new WeakMap();
  return async (socket, next) => {
    if (!bucketsByTransport.has(socket.conn)) {
      bucketsByTransport.set(socket.conn, createTokenBucket(HANDSHAKE_RATE));
    }
    try {
      if (!bucketsByTransport.get(socket.conn).takeTokens()) {
        throw RATE_LIMITED_ERROR;
      }
      socket.data.session = await authenticateToken(
        socket.handshake.auth.token,
      );
      next();
    } catch (error) {
      const data = serializeError(error, logger);
      next(Object.assign(new Error(data.message), {data}));
    }
  };
};

/** Returns the live set of TCP sockets that `httpServer` has upgraded and so no longer closes. */
const trackUpgradedSockets = httpServer => {
  const tcpSockets = new Set();
  httpServer.on('upgrade', (_request, tcpSocket) => {
    tcpSockets.add(tcpSocket);
    tcpSocket.once('close', () => tcpSockets.delete(tcpSocket));
  });
  return tcpSockets;
};

const createClient = socket => ({
  session: socket.data.session,
  emit: (event, payload) => socket.emit(event, payload),
  // The transport can also carry the other namespace; a client closes it with its last socket.
  disconnect: () => socket.disconnect(),
});

/** Serves the app's namespace and the console's namespace on `httpServer`. */
export const attachSocketServer = (httpServer, {services, logger}) => {
  const {live} = services;
  const tcpSockets = trackUpgradedSockets(httpServer);
  const io = new Server(httpServer, {
    // As for HTTP, any origin is safe: a handshake is authorised by its token.
    cors: {origin: '*'},
    serveClient: false,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    maxHttpBufferSize: LIMITS.maxSocketMessageBytes,
  });
  io.engine.on('connection', transport => limitTransport(transport, logger));

  io.use(createHandshakeMiddleware(live.authenticateApp, logger));
  io.on('connection', socket => {
    const connection = live.openApp(createClient(socket));
    if (connection) {
      socket.on('disconnect', () => live.closeApp(connection));
      registerEventHandlers(socket, connection, {services, logger});
    }
  });

  const consoleNamespace = io.of(CONSOLE_NAMESPACE);
  consoleNamespace.use(
    createHandshakeMiddleware(live.authenticateConsole, logger),
  );
  consoleNamespace.on('connection', socket => {
    const connection = live.openConsole(createClient(socket));
    if (connection) {
      socket.on('disconnect', () => live.closeConsole(connection));
    }
  });

  live.broadcasts.on('app', (event, payload) => io.emit(event, payload));
  live.broadcasts.on('console', (event, payload) =>
    consoleNamespace.emit(event, payload),
  );

  return {
    /** Closes every transport, so that clients reconnect by themselves. `httpServer` stays open. */
    close() {
      io.engine.close();
      // A WebSocket would wait 30 s for the close frame of a phone that is out of reach.
      tcpSockets.forEach(tcpSocket => tcpSocket.destroy());
    },
  };
};
