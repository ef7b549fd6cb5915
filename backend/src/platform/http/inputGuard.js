import { ValidationError } from '../errors.js';

const MAX_DEPTH = 8;

const assertStorable = (value, path) => {
  if (path.length > MAX_DEPTH) {
    throw new ValidationError({ [path[0]]: 'This value is nested too deeply' });
  }
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw new ValidationError({
      [path.join('.')]: 'This text has a character that can’t be saved',
    });
  }
  if (typeof value === 'object' && value !== null) {
    for (const [key, child] of Object.entries(value)) assertStorable(child, [...path, key]);
  }
};

/** A hook that refuses deep nesting, and the NULs and lone surrogates that PostgreSQL rejects. */
export const guardInput = async (request) => {
  for (const input of [request.params, request.query, request.body]) assertStorable(input, []);
};
