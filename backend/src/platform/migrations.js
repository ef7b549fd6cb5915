import { fileURLToPath } from 'node:url';
import { migrateJobQueue } from './jobs.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Brings the application's tables and the job queue's tables up to date. */
export const migrateDatabase = async (context) => {
  await context.db.migrate.latest({ directory: MIGRATIONS_DIRECTORY });
  await migrateJobQueue(context);
};
