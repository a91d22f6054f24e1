import fastifyCors from '@fastify/cors';
import fastifyHelmet from '@fastify/helmet';
import Fastify, {LogController} from 'fastify';
import {serializerCompiler, validatorCompiler} from 'fastify-type-provider-zod';
import {addAccountRoutes} from './accountRoutes.js';
import {addAuthenticationHooks} from './authentication.js';
import {addChannelRoutes} from './channelRoutes.js';
import {addChatRoutes} from './chatRoutes.js';
import {addConsoleRoutes} from './consoleRoutes.js';
import {handleError, handleNotFound} from './errorHandler.js';
import {registerOpenApi} from './openApi.js';
import {addPanelRoutes} from './panelRoutes.js';
import {addRecordingAudioRoutes} from './recordingAudioRoutes.js';
import {addRecordingRoutes} from './recordingRoutes.js';
import {addServerRoutes} from './serverRoutes.js';
import {addSettingsRoutes} from './settingsRoutes.js';
import {addUserRoutes} from './userRoutes.js';
import {addWhipRoutes} from './whipRoutes.js';

const REQUEST_TIMEOUT_MS = 30_000;
const PREFLIGHT_CACHE_SECONDS = 7200;

const HELMET_OPTIONS = {
  // Upgrading requests would break the console over plain HTTP on loopback.
  contentSecurityPolicy: {directives: {upgradeInsecureRequests: null}},
  strictTransportSecurity: {includeSubDomains: false},
};

// Any origin is safe: requests are authorised by bearer tokens, never by cookies.
const CORS_OPTIONS = {
  origin: '*',
  methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['Location'],
  maxAge: PREFLIGHT_CACHE_SECONDS,
};

async function logResponse(request, reply) {
  request.log.info(
    {
      req: request,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      userId: request.session?.user.id,
    },
    'Request completed',
  );
}

/** Many HTTP clients declare JSON, or by default a form, also on a request without a body. */
function addJsonParser(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    ['application/json', 'application/x-www-form-urlencoded'],
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

async function addAdminRoutes(app, {services}) {
  app.addHook('onRequest', app.requireAdministrator);
  app.register(addUserRoutes, {services});
  app.register(addPanelRoutes, {services});
  app.register(addChannelRoutes, {services});
  app.register(addRecordingRoutes, {services});
  app.register(addSettingsRoutes, {services});
}

async function addApiRoutes(app, {services}) {
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
  app.register(addServerRoutes, {services});
  app.register(addAccountRoutes, {services});
  app.register(addChatRoutes, {services});
  app.register(addWhipRoutes, {services});
  app.register(addRecordingAudioRoutes, {services});
  app.register(addAdminRoutes, {services, prefix: '/admin'});
}

export async function createHttpApp({config, services, logger}) {
  const app = Fastify({
    https: config.tls,
    trustProxy: config.trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    loggerInstance: logger,
    logController: new LogController({disableRequestLogging: true}),
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  app.addHook('onResponse', logResponse);
  addJsonParser(app);
  addAuthenticationHooks(app, services);

  await app.register(fastifyHelmet, HELMET_OPTIONS);
  await app.register(fastifyCors, CORS_OPTIONS);
  await registerOpenApi(app);
  app.register(addApiRoutes, {services});
  app.register(addConsoleRoutes);
  return app;
}
