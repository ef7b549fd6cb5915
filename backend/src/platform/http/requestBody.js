/** Replaces Fastify's JSON parser, which refuses an empty body, with one that reads it as `{}`. */
export const acceptEmptyJsonBodies = (server) => {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    parseJson(request, text || '{}', done),
  );
};

const isOptionalButNotNullable = (schema) =>
  schema.safeParse(undefined).success && !schema.safeParse(null).success;

/**
 * Creates a hook that reads a missing body as `{}`, and a null in an optional field of a POST as
 * omitted. Other methods keep their nulls, since there a null asks to clear a stored value.
 */
export const createBodyNormalizer = (bodySchema) => {
  const optionalFields = Object.entries(bodySchema.shape ?? {})
    .filter(([, schema]) => isOptionalButNotNullable(schema))
    .map(([field]) => field);
  return async (request) => {
    if (request.body === undefined) request.body = {};
    if (request.method !== 'POST') return;
    for (const field of optionalFields) {
      if (request.body?.[field] === null) delete request.body[field];
    }
  };
};
