import {
  recorderStatusSchema,
  recordingQuerySchema,
  recordingSchema,
} from '@cuedial/protocol';
import {z} from 'zod';
import {idParamsSchema, noContentResponse} from './routeSchemas.js';

const tags = ['Recordings'];
const recordingPageSchema = z.object({
  recordings: recordingSchema.array(),
  totalCount: z.int(),
});

export async function addRecordingRoutes(app, {services: {recordings}}) {
  app.get('/recordings', {
    schema: {
      tags,
      summary: 'List the recordings that overlap a period, newest first',
      querystring: recordingQuerySchema,
      response: {200: recordingPageSchema},
    },
    handler: request => recordings.listRecordings(request.query),
  });

  app.get('/recordings/status', {
    schema: {
      tags,
      summary: "Get the recorder's most recent fault",
      response: {200: recorderStatusSchema},
    },
    handler: () => recordings.getStatus(),
  });

  app.post('/recordings/:id/link', {
    schema: {
      tags,
      summary: 'Get a temporary URL of the audio that needs no bearer token',
      params: idParamsSchema,
      response: {201: z.object({url: z.string()})},
    },
    async handler(request, reply) {
      const {id} = await recordings.getRecording(request.params.id);
      const ticket = recordings.issueTicket({
        recordingId: id,
        sessionId: request.session.id,
      });
      return reply
        .code(201)
        .send({url: `/admin/recordings/${id}/audio?ticket=${ticket}`});
    },
  });

  app.delete('/recordings/:id', {
    schema: {
      tags,
      summary: 'Delete a finished recording and its file',
      params: idParamsSchema,
      response: noContentResponse,
    },
    async handler(request, reply) {
      await recordings.deleteRecording(request.params.id);
      return reply.code(204).send();
    },
  });
}
