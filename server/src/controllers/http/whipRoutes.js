import {idSchema} from '@cuedial/protocol';
import {z} from 'zod';
import {readBearerToken} from './authentication.js';

const SDP_CONTENT_TYPE = 'application/sdp';
const MAX_OFFER_BYTES = 64 * 1024;

const tags = ['Program ingest'];

/** WHIP (RFC 9725). The bearer token is the channel's ingest token. */
export async function addWhipRoutes(app, {services: {feeds}}) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    SDP_CONTENT_TYPE,
    {parseAs: 'string'},
    async (_request, body) => body,
  );

  app.post('/whip/:channelId', {
    bodyLimit: MAX_OFFER_BYTES,
    schema: {
      tags,
      summary:
        'Publish to a program feed: exchanges an SDP offer for an answer',
      consumes: [SDP_CONTENT_TYPE],
      produces: [SDP_CONTENT_TYPE],
      params: z.object({channelId: idSchema}),
      body: z.string({error: 'The body must be an SDP offer'}),
      response: {201: z.string()},
    },
    async handler(request, reply) {
      const {channelId} = request.params;
      const {publisherId, answerSdp} = await feeds.addPublisher({
        channelId,
        token: readBearerToken(request),
        offerSdp: request.body,
      });
      return reply
        .code(201)
        .type(SDP_CONTENT_TYPE)
        .header('Location', `/whip/${channelId}/${publisherId}`)
        .send(answerSdp);
    },
  });

  app.delete('/whip/:channelId/:publisherId', {
    schema: {
      tags,
      summary: 'Stop publishing',
      params: z.object({channelId: idSchema, publisherId: idSchema}),
      response: {200: z.undefined().describe('The session has ended')},
    },
    async handler(request, reply) {
      await feeds.deletePublisher({
        ...request.params,
        token: readBearerToken(request),
      });
      return reply.send();
    },
  });

  // Clients that trickle ICE candidates take 405 as "not needed", and 404 as a lost session.
  app.addContentTypeParser(
    'application/trickle-ice-sdpfrag',
    async () => undefined,
  );
  app.patch('/whip/:channelId/:publisherId', {
    schema: {hide: true},
    handler: (_request, reply) =>
      reply.code(405).header('Allow', 'DELETE').send(),
  });
}
