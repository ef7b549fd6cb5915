import { Logger, parseCronItems, run, runMigrations, runOnce } from 'graphile-worker';

/**
 * @typedef {object} Job
 * @property {string} name
 * @property {string} [schedule] a cron expression in UTC; one process runs each occurrence
 * @property {(context: Context, payload: object) => Promise<void>} run retried with backoff when it
 *   throws, so it must be safe to repeat
 */

const MAX_ATTEMPTS = 12;

const createQueueOptions = ({ settings, logger }) => ({
  connectionString: settings.databaseUrl,
  maxPoolSize: 4,
  noHandleSignals: true,
  logger: new Logger(() => (level, message) => {
    logger[level === 'error' ? 'error' : 'debug'](message);
  }),
});

const createTaskList = (context, jobs) =>
  Object.fromEntries(
    jobs.map((job) => [
      job.name,
      async (payload) => {
        await job.run(context, payload);
      },
    ]),
  );

export const migrateJobQueue = (context) => runMigrations(createQueueOptions(context));

/**
 * Queues a job in the caller's transaction. `payload` holds ids only, never users' text. While a job
 * with the same `key` is waiting, that job keeps its run time and no second one is added.
 */
export const enqueueJob = ({ db }, name, payload, { delayMs = 0, key = null } = {}) =>
  db.raw(
    `select from graphile_worker.add_job(:name, :payload,
       run_at => now() + :delayMs * interval '1 millisecond', max_attempts => :maxAttempts,
       job_key => :key, job_key_mode => 'preserve_run_at')`,
    { name, payload: JSON.stringify(payload), delayMs, key, maxAttempts: MAX_ATTEMPTS },
  );

/** Runs queued and scheduled `jobs` until `stop()` is called on the returned runner. */
export const startWorker = (context, jobs) => {
  const cronItems = jobs
    .filter((job) => job.schedule)
    .map((job) => ({ task: job.name, match: job.schedule, options: { jobKey: job.name } }));
  return run({
    ...createQueueOptions(context),
    concurrency: 3,
    taskList: createTaskList(context, jobs),
    parsedCronItems: parseCronItems(cronItems),
  });
};

/** Releases the jobs of a killed process, which graphile-worker would keep locked for four hours. */
export const releaseAbandonedJobs = ({ db }) =>
  db.raw(
    `select graphile_worker.force_unlock_workers(array_agg(locked_by))
     from graphile_worker.jobs where locked_at < now() - interval '15 minutes'`,
  );

/** Runs the queued jobs that are due, then returns. */
export const runDueJobs = (context, jobs) =>
  runOnce({ ...createQueueOptions(context), taskList: createTaskList(context, jobs) });
