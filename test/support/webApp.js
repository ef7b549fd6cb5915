import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { EXPO_ENVIRONMENT } from '../../dev/expoEnvironment.js';
import { ensureTemplateDatabase } from './database.js';

const DEV_DIRECTORY = fileURLToPath(new URL('../../dev', import.meta.url));

const exportWebApp = () =>
  promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });

/**
 * Builds the dev app for the browser, serves it on loopback and sets APP_URL.
 * SKIP_BUILD=1 serves the previous build.
 * @returns {Promise<() => void>} stops the server
 */
export default async function serveWebApp() {
  await Promise.all([ensureTemplateDatabase(), process.env.SKIP_BUILD ? null : exportWebApp()]);
  const server = createServer(
    sirv(`${DEV_DIRECTORY}/dist`, { single: true, dotfiles: true }),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.APP_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
}
