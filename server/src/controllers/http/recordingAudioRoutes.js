import fastifyStatic from '@fastify/static';
import {create as createContentDisposition} from 'content-disposition';
import {z} from 'zod';
import {assertAdministrator} from '../../services/sessionService.js';
import {idParamsSchema} from './routeSchemas.js';

// Characters that file systems reserve, and those that reorder the text that follows them.
const UNSAFE_FILE_NAME_CHARACTERS = /[\p{Cc}\p{Bidi_Control}/\\:*?"<>|]|^\./gu;

const audioQuerySchema = z.object({
  ticket: z.string().optional(),
  download: z.stringbool().optional(),
});

const formatDownloadName = ({channelName, startedAt}) =>
  `${channelName} ${startedAt.replace(/\.\d+/, '')}.ogg`.replace(
    UNSAFE_FILE_NAME_CHARACTERS,
    '-',
  );

/** The one admin route that accepts a ticket in place of the bearer token. */
export async function addRecordingAudioRoutes(app, {services: {recordings}}) {
  await app.register(fastifyStatic, {
    root: recordings.directory,
    serve: false,
    cacheControl: false,
  });

  async function requireTicketOrAdministrator(request) {
    const {ticket} = request.query;
    if (ticket === undefined) {
      await app.requireAdministrator(request);
    } else {
      request.session = await recordings.authenticateTicket(
        request.params.id,
        ticket,
      );
      assertAdministrator(request.session.user);
    }
  }

  app.get('/admin/recordings/:id/audio', {
    onRequest: requireTicketOrAdministrator,
    schema: {
      tags: ['Recordings'],
      summary: 'Get the Ogg Opus audio; supports Range requests',
      params: idParamsSchema,
      querystring: audioQuerySchema,
    },
    async handler(request, reply) {
      const recording = await recordings.getRecording(request.params.id);
      if (request.query.download) {
        reply.header(
          'Content-Disposition',
          createContentDisposition(formatDownloadName(recording)),
        );
      }
      return reply.sendFile(recording.fileName);
    },
  });
}
