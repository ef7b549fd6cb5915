import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { DEV_VARIABLES } from '../../dev/backend/settings.js';
import { findFreePort } from './ports.js';

const ENTRY_PATH = fileURLToPath(new URL('../../backend/src/main.js', import.meta.url));
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

const isHealthy = (url) =>
  fetch(`${url}/health`).then(
    (response) => response.status === 204,
    () => false,
  );

/**
 * Runs the production entry point as a process of its own, on loopback, and resolves once it is
 * ready. `stop(signal)` resolves to its exit code, which is null if the signal killed it.
 * @param {object} environment a test backend's `environment`, with any other variables (such as PORT)
 */
export const startApiProcess = async (environment) => {
  const port = environment.PORT ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [ENTRY_PATH], {
    // The entry point reads `.env` from its working directory, and this one has none.
    cwd: environment.UPLOADS_DIRECTORY,
    env: { ...process.env, ...DEV_VARIABLES, ...environment, HOST: '127.0.0.1', PORT: port },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return exitCode;
  };

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      throw new Error(
        `The API process at ${url} did not start; exit code ${await stop('SIGKILL')}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, port, pid: child.pid, stop };
};
