import pino from 'pino';

// Logs name the route pattern, since paths and query strings hold codes, tickets and coordinates.
// Errors are reduced to fixed fields, since PostgreSQL's `detail` repeats the values of a row.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions.url }),
  err: (error) => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
  }),
};

/** Creates a logger that writes JSON lines to `destination`, by default standard output. */
export const createLogger = (level, destination) => pino({ level, serializers }, destination);
