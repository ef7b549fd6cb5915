import { z } from 'zod';
import { NotFoundError, UnauthorizedError } from '../errors.js';
import { runIdempotentWrite } from './idempotency.js';
import { createBodyNormalizer } from './requestBody.js';

/**
 * @typedef {object} Route Properties that are not listed here are passed to Fastify as route options.
 * @property {string} method
 * @property {string} url
 * @property {string} summary shown in the OpenAPI document
 * @property {boolean} [isPublic] true if no sign-in is needed; `request.user` may then be null
 * @property {string[]} [roles] the roles that may call it, any other gets 404; default: every role
 * @property {(context, request) => Promise<object | null>} [authenticate] finds `request.user` by
 *   other means than the bearer token; it runs before validation
 * @property {z.ZodType} [params]
 * @property {z.ZodType} [query]
 * @property {z.ZodType} [body]
 * @property {z.ZodType} [response] properties that it does not list are removed from the reply
 * @property {number} [status] default: 200, or 204 when there is no `respond`
 * @property {(context, request) => Promise<string | void>} [write] changes data, in a transaction
 *   and once per Idempotency-Key; returns the id of the record that it created, if any
 * @property {(context, request, {recordId, reply}) => Promise<unknown>} [respond] builds the reply,
 *   after `write` has committed and again for each repeat
 */

const errorResponseSchema = z.object({
  error: z.looseObject({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

const assertAccess = ({ isPublic, roles }, user) => {
  if (isPublic) return;
  if (!user) throw new UnauthorizedError();
  if (roles && !roles.includes(user.role)) throw new NotFoundError();
};

/** Registers one Route. `authenticateRequest(request)` resolves to the signed-in user or null. */
export const registerRoute = (server, context, route, authenticateRequest) => {
  const {
    summary,
    tags,
    isPublic,
    roles,
    authenticate = (_context, request) => authenticateRequest(request),
    params,
    query,
    body,
    response,
    write,
    respond,
    status = respond ? 200 : 204,
    ...fastifyOptions
  } = route;

  server.route({
    ...fastifyOptions,
    schema: {
      summary,
      tags,
      security: isPublic ? [] : [{ bearer: [] }],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { ...(response && { [status]: response }), '4xx': errorResponseSchema },
    },
    async onRequest(request) {
      request.user = await authenticate(context, request);
      assertAccess({ isPublic, roles }, request.user);
    },
    ...(body && { preValidation: createBodyNormalizer(body) }),
    async handler(request, reply) {
      const recordId = write && (await runIdempotentWrite(context, request, write));
      reply.code(status);
      return respond?.(context, request, { recordId, reply });
    },
  });
};
