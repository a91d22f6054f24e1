import {
  panelCopySchema,
  panelSchema,
  panelUpdateSchema,
} from '@cuedial/protocol';
import {idParamsSchema, noContentResponse} from './routeSchemas.js';

const tags = ['Panels'];

export async function addPanelRoutes(app, {services: {panels}}) {
  app.get('/users/:id/panel', {
    schema: {
      tags,
      summary: "Get a user's panel",
      params: idParamsSchema,
      response: {200: panelSchema},
    },
    handler: request => panels.getPanel(request.params.id),
  });

  app.put('/users/:id/panel', {
    schema: {
      tags,
      summary: "Replace a user's panel; a key sent with its id keeps it",
      params: idParamsSchema,
      body: panelUpdateSchema,
      response: {200: panelSchema},
    },
    handler: request => panels.savePanel(request.params.id, request.body),
  });

  app.post('/users/:id/panel/copy', {
    schema: {
      tags,
      summary: "Copy a user's panel to other users",
      params: idParamsSchema,
      body: panelCopySchema,
      response: noContentResponse,
    },
    async handler(request, reply) {
      await panels.copyPanel(request.params.id, request.body.userIds);
      return reply.code(204).send();
    },
  });
}
