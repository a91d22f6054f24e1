import fastifyCors from '@fastify/cors';
import fastifyHelmet from '@fastify/helmet';
import Fastify, {LogController} from 'fastify';
import {serializerCompiler, validatorCompiler} from 'fastify-type-provider-zod';
import {accountRoutes} from './accountRoutes.js';
import {addAuthenticationHooks} from './authentication.js';
import {channelRoutes} from './channelRoutes.js';
import {chatRoutes} from './chatRoutes.js';
import {consoleRoutes} from './consoleRoutes.js';
import {handleError, handleNotFound} from './errorHandler.js';
import {registerOpenApi} from './openApi.js';
import {panelRoutes} from './panelRoutes.js';
import {recordingAudioRoutes} from './recordingAudioRoutes.js';
import {recordingRoutes} from './recordingRoutes.js';
import {serverRoutes} from './serverRoutes.js';
import {settingsRoutes} from './settingsRoutes.js';
import {userRoutes} from './userRoutes.js';
import {whipRoutes} from './whipRoutes.js';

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

async function adminRoutes(app, {services}) {
  app.addHook('onRequest', app.requireAdministrator);
  app.register(userRoutes, {services});
  app.register(panelRoutes, {services});
  app.register(channelRoutes, {services});
  app.register(recordingRoutes, {services});
  app.register(settingsRoutes, {services});
}

async function apiRoutes(app, {services}) {
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
  app.register(serverRoutes, {services});
  app.register(accountRoutes, {services});
  app.register(chatRoutes, {services});
  app.register(whipRoutes, {services});
  app.register(recordingAudioRoutes, {services});
  app.register(adminRoutes, {services, prefix: '/admin'});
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
  app.register(apiRoutes, {services});
  app.register(consoleRoutes);
  return app;
}
