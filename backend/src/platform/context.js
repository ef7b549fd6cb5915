import { systemClock } from './clock.js';
import { createDatabase, SQL_STATES } from './database.js';
import { createDiskFileStore } from './files.js';
import { createLogger } from './logger.js';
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

const MAX_TRANSACTION_ATTEMPTS = 3;
// Deleting an account cascades through every domain, so no lock order can cover it. A concurrent
// write either deadlocks with it or refers to a row that it has just deleted.
const RETRYABLE_STATES = [SQL_STATES.deadlockDetected, SQL_STATES.foreignKeyViolation];

/** Creates the Context for `settings`. An entry point passes its own services in `overrides`. */
export const createContext = (settings, overrides = {}) => {
  const logger = overrides.logger ?? createLogger(settings.logLevel);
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

/**
 * Calls `callback` with a Context whose `db` is a transaction, and commits unless it throws. After
 * an error in RETRYABLE_STATES it rolls back and calls `callback` again.
 */
export const runInTransaction = async (context, callback) => {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await context.db.transaction((db) => callback({ ...context, db }));
    } catch (error) {
      if (attempt === MAX_TRANSACTION_ATTEMPTS || !RETRYABLE_STATES.includes(error.code))
        throw error;
      context.logger.warn(
        { code: error.code, constraint: error.constraint },
        'retrying a transaction',
      );
    }
  }
};
