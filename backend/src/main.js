import { startBackend, waitForShutdownSignal } from './backend.js';
import { loadSettings } from './environment.js';
import { createContext } from './platform/context.js';
import { buildServer } from './server.js';
import { setUpDatabase } from './setup.js';

const context = createContext(loadSettings());
await setUpDatabase(context, (message) => context.logger.info(message));
const stopBackend = await startBackend(context, await buildServer(context));
await waitForShutdownSignal();
await stopBackend();
