import {
  channelCreateSchema,
  channelUpdateSchema,
  managedChannelSchema,
} from '@cuedial/protocol';
import {z} from 'zod';
import {idParamsSchema, noContentResponse} from './routeSchemas.js';

const tags = ['Channels'];

export async function addChannelRoutes(app, {services: {channels, feeds}}) {
  const addSignalState = channel => ({
    ...channel,
    hasSignal: feeds.hasSignal(channel.id),
  });

  app.get('/channels', {
    schema: {
      tags,
      summary: 'List channels',
      response: {200: managedChannelSchema.array()},
    },
    handler: async () => (await channels.listChannels()).map(addSignalState),
  });

  app.post('/channels', {
    schema: {
      tags,
      summary: 'Create a partyline or a program feed',
      body: channelCreateSchema,
      response: {201: managedChannelSchema},
    },
    async handler(request, reply) {
      const channel = await channels.createChannel(request.body);
      return reply.code(201).send(addSignalState(channel));
    },
  });

  app.patch('/channels/:id', {
    schema: {
      tags,
      summary: 'Rename a channel or switch its recording',
      params: idParamsSchema,
      body: channelUpdateSchema,
      response: {200: managedChannelSchema},
    },
    handler: async request =>
      addSignalState(
        await channels.updateChannel(request.params.id, request.body),
      ),
  });

  app.delete('/channels/:id', {
    schema: {
      tags,
      summary:
        'Delete a channel and remove it from all keys; its recordings stay',
      params: idParamsSchema,
      response: noContentResponse,
    },
    async handler(request, reply) {
      await channels.deleteChannel(request.params.id);
      return reply.code(204).send();
    },
  });

  app.post('/channels/:id/ingest-token', {
    schema: {
      tags,
      summary:
        "Replace a program feed's ingest token; it is returned only once",
      params: idParamsSchema,
      response: {201: z.object({token: z.string()})},
    },
    async handler(request, reply) {
      const token = await channels.issueIngestToken(request.params.id);
      return reply.code(201).send({token});
    },
  });

  app.delete('/channels/:id/ingest-token', {
    schema: {
      tags,
      summary:
        "Revoke a program feed's ingest token and disconnect its publisher",
      params: idParamsSchema,
      response: noContentResponse,
    },
    async handler(request, reply) {
      await channels.revokeIngestToken(request.params.id);
      return reply.code(204).send();
    },
  });
}
