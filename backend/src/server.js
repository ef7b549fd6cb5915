import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { authenticateRequest } from './apps/accounts/service.js';
import { attachSocketHub } from './apps/realtime/service.js';
import { loadRoutes } from './domains.js';
import { NotFoundError } from './platform/errors.js';
import { handleError } from './platform/http/errorHandler.js';
import { guardInput } from './platform/http/inputGuard.js';
import { acceptEmptyJsonBodies } from './platform/http/requestBody.js';
import { registerRoute } from './platform/http/routes.js';
import { compileSerializer } from './platform/http/serializer.js';
import { closeConnectionsOnShutdown } from './platform/http/shutdown.js';

const MAX_JSON_BYTES = 256 * 1024;

const openapi = {
  info: { title: 'Chalklane API', version: '1.1.0' },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
};

// Built once. @fastify/helmet parses these options again for every request.
const setSecurityHeaders = helmet({
  // Chat apps and the app itself load listing photos from another origin.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  contentSecurityPolicy: { directives: { scriptSrc: ["'none'"], upgradeInsecureRequests: null } },
});

/**
 * Builds the HTTP server from the services in `context`. The caller starts and closes it.
 * `plugins` holds extra Fastify `[plugin, options]` pairs, which are registered before the routes.
 */
export const buildServer = async (context, { plugins = [] } = {}) => {
  const server = Fastify({
    loggerInstance: context.logger,
    trustProxy: context.settings.trustedProxies,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 120_000,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(compileSerializer);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new NotFoundError();
  });
  server.decorateRequest('user', null);
  server.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, done),
  );
  server.addHook('preValidation', guardInput);
  acceptEmptyJsonBodies(server);
  closeConnectionsOnShutdown(server);

  await server.register(formbody);
  await server.register(multipart, { limits: { files: 1, fields: 10 } });
  await server.register(websocket, { options: { maxPayload: 1024, closeTimeout: 2000 } });
  attachSocketHub(server, context);
  await server.register(swagger, { openapi, transform: jsonSchemaTransform });
  for (const [plugin, options] of plugins) await server.register(plugin, options);

  for (const route of await loadRoutes()) {
    registerRoute(server, context, route, (request) => authenticateRequest(context, request));
  }
  return server;
};
