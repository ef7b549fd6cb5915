import { ResponseSerializationError } from 'fastify-type-provider-zod';
import { z } from 'zod';

/**
 * Fastify's serializer compiler. A reply holds only the fields of its route's schema, which is compiled
 * on first use. The type provider's own serializer encodes, which zod's compiled path does not cover.
 */
export const compileSerializer = ({ schema, method, url }) => {
  let compiledSchema;
  return (data) => {
    compiledSchema ??= z.compile(schema);
    const result = compiledSchema.safeParse(data);
    if (result.error) throw new ResponseSerializationError(method, url, { cause: result.error });
    return JSON.stringify(result.data);
  };
};
