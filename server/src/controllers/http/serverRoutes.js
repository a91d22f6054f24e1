import {
  PRODUCT_ID,
  PROTOCOL_VERSION,
  serverInfoSchema,
} from '@cuedial/protocol';
import {z} from 'zod';

const tags = ['Server'];
const stateSchema = z.enum(['ok', 'unavailable']);
const healthSchema = z.object({
  status: stateSchema,
  database: stateSchema,
  relay: stateSchema,
});

export async function addServerRoutes(app, {services}) {
  app.get('/server/info', {
    schema: {
      tags,
      summary: 'Identify this server',
      security: [],
      response: {200: serverInfoSchema},
    },
    async handler() {
      const {name} = await services.settings.getSettings();
      return {product: PRODUCT_ID, name, protocolVersion: PROTOCOL_VERSION};
    },
  });

  app.get('/health', {
    // Monitors poll this route, and would fill the request log.
    logLevel: 'silent',
    schema: {
      tags,
      summary: 'Check the database and the audio relay',
      security: [],
      response: {200: healthSchema, 503: healthSchema},
    },
    async handler(_request, reply) {
      const health = await services.health.checkHealth();
      return reply.code(health.status === 'ok' ? 200 : 503).send(health);
    },
  });
}
