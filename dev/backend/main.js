/** The dev entry point of the backend: the production server, with stand-ins handed in. */
import os from 'node:os';
import path from 'node:path';
import { startBackend, waitForShutdownSignal } from '@chalklane/backend/backend';
import { createContext } from '@chalklane/backend/platform/context';
import { setUpDevDatabase } from './database.js';
import { startMailServer } from './mailServer.js';
import { startOpenIdServer } from './openIdServer.js';
import { createDatabaseIfMissing, getDatabaseUrl } from './postgres.js';
import { createLocalPushGateway } from './pushGateway.js';
import { buildDevServer } from './server.js';
import { createDevSettings } from './settings.js';

const {
  HOST = '127.0.0.1',
  PORT = '4000',
  PUBLIC_URL = `http://127.0.0.1:${PORT}`,
  APP_URL,
  APP_LINK_PREFIX,
} = process.env;
const DATABASE_URL = process.env.DATABASE_URL || getDatabaseUrl('chalklane_dev');
// The database outlives a checkout, so the files that it refers to are kept outside of one too.
const UPLOADS_DIRECTORY = path.join(os.homedir(), '.chalklane-dev', 'uploads');

const runDevBackend = async () => {
  await createDatabaseIfMissing(DATABASE_URL);
  const mailServer = await startMailServer();
  const openIdServer = await startOpenIdServer({
    host: HOST,
    publicHost: new URL(PUBLIC_URL).hostname,
  });
  const settings = createDevSettings({
    ...openIdServer.variables,
    APP_LINK_PREFIX,
    DATABASE_URL,
    HOST,
    PORT,
    PUBLIC_URL,
    UPLOADS_DIRECTORY,
    SMTP_URL: mailServer.url,
  });
  const context = createContext(settings);
  await setUpDevDatabase(context, console.log);
  // Handed in after the set-up, so that the demo data sends no pushes.
  context.pushGateway = createLocalPushGateway(context);
  const stopBackend = await startBackend(context, await buildDevServer(context, mailServer));

  console.log('Chalklane is ready.');
  if (APP_URL) console.log(`  App    ${APP_URL}`);
  console.log(`  Inbox  ${PUBLIC_URL}/dev/inbox`);
  console.log(`  API    ${PUBLIC_URL}/openapi.json`);

  await waitForShutdownSignal();
  await stopBackend();
  await mailServer.stop();
  await openIdServer.stop();
};

await runDevBackend().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
