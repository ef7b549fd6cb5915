import { loadJobs } from './domains.js';
import { closeContext } from './platform/context.js';
import { startWorker } from './platform/jobs.js';

/**
 * Starts `server` and the job worker.
 * @returns {Promise<() => Promise<void>>} stops both, after the requests and jobs in flight
 */
export const startBackend = async (context, server) => {
  await server.listen({ host: context.settings.host, port: context.settings.port });
  const worker = startWorker(context, await loadJobs());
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
