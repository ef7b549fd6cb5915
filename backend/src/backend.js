import { loadJobs } from './domains.js';
import { closeContext } from './platform/context.js';
import { startWorker } from './platform/jobs.js';

/**
 * Starts `server` and the job worker.
 * @returns {Promise<() => Promise<void>>} stops both, after the requests and jobs in flight
 */
export const startBackend = async (context, server) => {
  await server.listen({ host: context.settings.host, port: context.settings.port });
  // graphile-worker leaves a failure to record a job's result unhandled, so a database outage would
  // end the process. `releaseAbandonedJobs` has that job run again.
  process.on('unhandledRejection', (error) =>
    context.logger.error({ err: error }, 'unhandled rejection'),
  );
  const worker = await startWorker(context, await loadJobs());
  return async () => {
    await server.close();
    await worker.stop();
    await closeContext(context);
  };
};

/** Resolves on the first SIGINT or SIGTERM. Later signals are ignored, since npm forwards a copy. */
export const waitForShutdownSignal = () =>
  new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
