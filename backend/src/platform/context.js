import pino from 'pino';
import { systemClock } from './clock.js';
import { createDatabase } from './database.js';
import { createDiskFileStore } from './files.js';
import { createSmtpMailer } from './mail.js';
import { createPreparedReader } from './preparedReader.js';

/**
 * @typedef {object} Context The services that every route, service function and job receives.
 * @property {object} settings see `settings.js`
 * @property {import('knex').Knex} db the pool, or the current transaction
 * @property {PreparedReader} preparedReader
 * @property {Clock} clock
 * @property {Mailer} mailer
 * @property {FileStore} files
 * @property {PushGateway | null} pushGateway
 * @property {import('pino').Logger} logger
 */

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

/** Creates the Context for `settings`. An entry point passes its own services in `overrides`. */
export const createContext = (settings, overrides = {}) => {
  const logger = pino({ level: settings.logLevel, serializers });
  return {
    settings,
    db: createDatabase(settings, logger),
    preparedReader: createPreparedReader(settings),
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    files: createDiskFileStore(settings.uploadsDirectory),
    pushGateway: null,
    logger,
    ...overrides,
  };
};

/** Closes the database connections of `context`. */
export const closeContext = (context) =>
  Promise.all([context.db.destroy(), context.preparedReader.close()]);

/** Calls `callback` with a Context whose `db` is a transaction, and commits unless it throws. */
export const runInTransaction = (context, callback) =>
  context.db.transaction((db) => callback({ ...context, db }));
