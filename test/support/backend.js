import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { loadJobs } from '@chalklane/backend/domains';
import { closeContext, createContext } from '@chalklane/backend/platform/context';
import { runDueJobs, startWorker } from '@chalklane/backend/platform/jobs';
import { migrateDatabase } from '@chalklane/backend/platform/migrations';
import { startMailServer } from '../../dev/backend/mailServer.js';
import { dropDatabase } from '../../dev/backend/postgres.js';
import { buildDevServer } from '../../dev/backend/server.js';
import { createDevSettings } from '../../dev/backend/settings.js';
import { createApiClient } from './apiClient.js';
import { createTestDatabase } from './database.js';
import { findFreePort } from './ports.js';

/**
 * Starts the real server on loopback, with a database, an SMTP server and an upload directory of
 * its own.
 * @param {object} [options]
 * @param {object} [options.variables] extra settings, by their names in `.env.example`
 * @param {object} [options.services] replaces services of the Context
 * @param {boolean} [options.hasWorker] true runs jobs in the background, as production does
 */
export const startTestBackend = async ({ variables, services, hasWorker = false } = {}) => {
  const mailServer = await startMailServer();
  const databaseUrl = await createTestDatabase();
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailServer.url,
    PUBLIC_URL: url,
    UPLOADS_DIRECTORY: await mkdtemp(path.join(os.tmpdir(), 'chalklane-uploads-')),
    ...variables,
  };

  let clockOffsetMs = 0;
  const clock = { now: () => new Date(Date.now() + clockOffsetMs) };
  const context = createContext(createDevSettings(environment), { clock, ...services });
  await migrateDatabase(context);
  const server = await buildDevServer(context, mailServer);
  await server.listen({ host: '127.0.0.1', port });
  const jobs = await loadJobs();
  const worker = hasWorker ? await startWorker(context, jobs) : null;

  return {
    url,
    environment,
    context,
    db: context.db,
    httpServer: server.server,
    guest: createApiClient(url),
    listMail: mailServer.listMail,

    /** Sets the server's clock, which keeps running, to the ISO timestamp or Date `instant`. */
    setTime(instant) {
      clockOffsetMs = new Date(instant) - Date.now();
    },

    /** Moves the server's clock forward, and brings delayed jobs closer by the same amount. */
    async advanceTime(durationMs) {
      clockOffsetMs += durationMs;
      await context.db.raw(
        `select graphile_worker.reschedule_jobs(array[id], run_at => run_at - ? * interval '1 millisecond')
         from graphile_worker.jobs`,
        [durationMs],
      );
    },

    runDueJobs: () => runDueJobs(context, jobs),

    runJob: (name, payload = {}) => jobs.find((job) => job.name === name).run(context, payload),

    async stop() {
      await server.close();
      await worker?.stop();
      await closeContext(context);
      await mailServer.stop();
      await dropDatabase(databaseUrl);
      await rm(environment.UPLOADS_DIRECTORY, { recursive: true });
    },
  };
};
