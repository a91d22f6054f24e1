import {
  ErrorCode,
  loginRequestSchema,
  PRODUCT_ID,
  PROTOCOL_VERSION,
  ProtocolError,
} from '@cuedial/protocol';
import cors from '@fastify/cors';
import Fastify from 'fastify';
import {DEMO_PASSWORD} from '../seed/demoShow.js';
import {findUser, getPanel, partylines} from './cannedShow.js';

const SESSION_LIFETIME_MS = 24 * 60 * 60 * 1000;

const requireUser = token => {
  const user = findUser(token);
  if (!user) {
    throw new ProtocolError(ErrorCode.UNAUTHORIZED, 'Unknown token');
  }
  return user;
};

const createSession = user => ({
  accessToken: user.username,
  refreshToken: user.username,
  expiresAt: new Date(Date.now() + SESSION_LIFETIME_MS),
  user,
});

export const createStubHttpApp = async () => {
  const app = Fastify();
  await app.register(cors, {methods: ['GET', 'POST', 'PUT']});
  app.setErrorHandler((error, _request, reply) =>
    error instanceof ProtocolError
      ? reply.code(401).send(error.toJSON())
      : reply
          .code(400)
          .send({code: ErrorCode.INVALID_REQUEST, message: error.message}),
  );

  app.get('/server/info', () => ({
    product: PRODUCT_ID,
    name: 'Stub server',
    protocolVersion: PROTOCOL_VERSION,
  }));
  app.post('/auth/login', ({body}) => {
    const {username, password} = loginRequestSchema.parse(body);
    const user = findUser(username);
    if (!user || password !== DEMO_PASSWORD) {
      throw new ProtocolError(
        ErrorCode.INVALID_CREDENTIALS,
        'Wrong username or password',
      );
    }
    return createSession(user);
  });
  app.post('/auth/refresh', ({body}) =>
    createSession(requireUser(body.refreshToken)),
  );
  app.post('/auth/logout', (_request, reply) => reply.code(204).send());
  app.get('/panel', ({headers}) =>
    getPanel(requireUser(headers.authorization?.replace('Bearer ', ''))),
  );
  app.get('/chat/threads', () =>
    partylines.map(({id, name}) => ({
      threadKind: 'channel',
      threadId: id,
      name,
      unreadCount: 0,
      lastMessage: null,
    })),
  );
  app.get('/chat/threads/:threadKind/:threadId/messages', () => []);
  app.put(
    '/chat/threads/:threadKind/:threadId/read-marker',
    (_request, reply) => reply.code(204).send(),
  );
  return app.ready();
};
