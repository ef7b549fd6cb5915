/** Exports the production Android and iOS bundles, and fails if they hold a file of dev/ or test/. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { EXPO_ENVIRONMENT } from '../dev/expoEnvironment.js';

const FRONTEND_DIRECTORY = fileURLToPath(new URL('../frontend', import.meta.url));
const DEV_SOURCE = /^\/?(dev|test|frontend\/test)\//;

// Hermes's bytecode compiler has no build for Linux on Arm.
execFileSync('npx', ['expo', 'export', '--no-bytecode', '--source-maps'], {
  cwd: FRONTEND_DIRECTORY,
  env: { EXPO_PUBLIC_API_URL: 'https://api.chalklane.test', ...process.env, ...EXPO_ENVIRONMENT },
  stdio: 'inherit',
});

for (const platform of ['android', 'ios']) {
  const directory = path.join(FRONTEND_DIRECTORY, 'dist/_expo/static/js', platform);
  const bundlePath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.js')),
  );
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`));

  assert.ok(
    sources.some((source) => /^\/?frontend\/App\.js$/.test(source)),
    `${platform}: sources are not relative to the repository root`,
  );
  assert.deepEqual(
    sources.filter((source) => DEV_SOURCE.test(source)),
    [],
  );
  console.log(
    `${platform}: ${statSync(bundlePath).size} bytes, ${sources.length} modules, none from dev/`,
  );
}
