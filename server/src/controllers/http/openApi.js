import {errorSchema, PROTOCOL_VERSION} from '@cuedial/protocol';
import fastifySwagger from '@fastify/swagger';
import fastifySwaggerUi from '@fastify/swagger-ui';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';

const errorResponseSchema = errorSchema.describe('A refusal or a failure');

const describeRoute = route =>
  jsonSchemaTransform({
    ...route,
    schema: {
      ...route.schema,
      response: {...route.schema?.response, default: errorResponseSchema},
    },
  });

/** Serves a page at /docs that describes every route registered after this call. */
export async function registerOpenApi(app) {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Cuedial HTTP API',
        description:
          'Call POST /auth/login, then enter its accessToken under Authorize.',
        version: String(PROTOCOL_VERSION),
      },
      components: {
        securitySchemes: {bearerToken: {type: 'http', scheme: 'bearer'}},
      },
      security: [{bearerToken: []}],
    },
    transform: describeRoute,
  });
  await app.register(fastifySwaggerUi, {
    routePrefix: '/docs',
    theme: {title: 'Cuedial HTTP API'},
    uiConfig: {layout: 'BaseLayout'},
  });
}
