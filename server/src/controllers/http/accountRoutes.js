import {
  loginRequestSchema,
  panelSchema,
  refreshRequestSchema,
  sessionSchema,
} from '@cuedial/protocol';
import {readBearerToken} from './authentication.js';
import {noContentResponse} from './routeSchemas.js';

const tags = ['Account'];

export async function addAccountRoutes(app, {services: {sessions, panels}}) {
  app.post('/auth/login', {
    schema: {
      tags,
      summary: 'Sign in',
      security: [],
      body: loginRequestSchema,
      response: {200: sessionSchema},
    },
    handler: request => sessions.signIn({...request.body, address: request.ip}),
  });

  app.post('/auth/refresh', {
    schema: {
      tags,
      summary: 'Renew the tokens; safe to repeat if the response was lost',
      security: [],
      body: refreshRequestSchema,
      response: {200: sessionSchema},
    },
    handler: request => sessions.refreshSession(request.body.refreshToken),
  });

  app.post('/auth/logout', {
    schema: {
      tags,
      summary: 'End this session, also with an expired access token',
      response: noContentResponse,
    },
    async handler(request, reply) {
      await sessions.signOut(readBearerToken(request));
      return reply.code(204).send();
    },
  });

  app.get('/panel', {
    onRequest: app.requireUser,
    schema: {
      tags,
      summary: "Get the signed-in user's panel",
      response: {200: panelSchema},
    },
    handler: request => panels.getPanel(request.session.user.id),
  });
}
