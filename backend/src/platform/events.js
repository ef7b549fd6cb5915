import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const EVENT_CHANNEL = 'chalklane_events';

const RECONNECT_DELAY_MS = 1000;
const PROBE_INTERVAL_MS = 10_000;
const DATABASE_TIMEOUT_MS = 5000;

// NOTIFY carries under 8,000 bytes; 150 UUIDs take about 5,900.
const MAX_RECIPIENTS_PER_NOTIFY = 150;

/**
 * Sends `{type, ...payload}` to the open sockets of `userIds`, on every API process, when the
 * caller's transaction commits. `payload` holds ids only.
 */
export const publishEvent = async ({ db }, userIds, type, payload = {}) => {
  const messages = [];
  for (let offset = 0; offset < userIds.length; offset += MAX_RECIPIENTS_PER_NOTIFY) {
    const recipientIds = userIds.slice(offset, offset + MAX_RECIPIENTS_PER_NOTIFY);
    messages.push(JSON.stringify({ userIds: recipientIds, event: { type, ...payload } }));
  }
  await db.raw('select pg_notify(?, message) from unnest(?::text[]) message', [
    EVENT_CHANNEL,
    messages,
  ]);
};

/** Listens on one connection of its own. Rejects when that connection fails or `signal` aborts. */
const listenUntilFailure = async ({ settings }, { onEvent, onListening }, signal) => {
  const client = new pg.Client({
    connectionString: settings.databaseUrl,
    application_name: EVENT_CHANNEL,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  // pg can emit "error" twice for one lost connection, and an unhandled one would end the process.
  client.on('error', () => {});
  client.on('notification', ({ payload }) => onEvent(JSON.parse(payload)));
  let probeTimer;
  try {
    await client.connect();
    await client.query(`listen ${EVENT_CHANNEL}`);
    onListening();
    // A network partition closes nothing, so only a query that times out reveals it.
    probeTimer = setInterval(
      () => client.query('select 1').catch((error) => client.emit('error', error)),
      PROBE_INTERVAL_MS,
    );
    const [error] = await once(client, 'error', { signal });
    throw error;
  } finally {
    clearInterval(probeTimer);
    await client.end();
  }
};

/**
 * Calls `onEvent({userIds, event})` for the events of every API process, and reconnects whenever its
 * connection is lost. Events are lost with it, so `onListening()` is called after each connect.
 * @returns {() => Promise<void>} stops listening
 */
export const listenForEvents = (context, handlers) => {
  const controller = new AbortController();
  const { signal } = controller;

  const listenUntilStopped = async () => {
    while (!signal.aborted) {
      try {
        await listenUntilFailure(context, handlers, signal);
      } catch (error) {
        if (signal.aborted) return;
        context.logger.warn({ err: error }, 'LISTEN connection failed; reconnecting');
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  };

  const stopped = listenUntilStopped();
  return () => {
    controller.abort();
    return stopped;
  };
};
