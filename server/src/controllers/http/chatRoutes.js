import {
  messageQuerySchema,
  messageSchema,
  readMarkerSchema,
  threadReferenceSchema,
  threadSchema,
} from '@cuedial/protocol';
import {noContentResponse} from './routeSchemas.js';

const tags = ['Chat'];

export async function addChatRoutes(app, {services: {chat}}) {
  app.addHook('onRequest', app.requireUser);

  app.get('/chat/threads', {
    schema: {
      tags,
      summary: "List the user's threads with their unread counts",
      response: {200: threadSchema.array()},
    },
    handler: request => chat.listThreads(request.session.user),
  });

  app.get('/chat/threads/:threadKind/:threadId/messages', {
    schema: {
      tags,
      summary:
        'List the newest messages of a thread, or those before or after a sequence',
      params: threadReferenceSchema,
      querystring: messageQuerySchema,
      response: {200: messageSchema.array()},
    },
    handler: ({session, params, query}) =>
      chat.listMessages(session.user, params, query),
  });

  app.put('/chat/threads/:threadKind/:threadId/read-marker', {
    schema: {
      tags,
      summary: 'Mark a thread as read up to a sequence',
      params: threadReferenceSchema,
      body: readMarkerSchema,
      response: noContentResponse,
    },
    async handler({session, params, body}, reply) {
      await chat.saveReadMarker(session.user, params, body.sequence);
      return reply.code(204).send();
    },
  });
}
