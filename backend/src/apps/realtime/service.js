import { SECOND_MS } from '@chalklane/common/durations';
import { listenForEvents } from '../../platform/events.js';
import { SocketHub } from './SocketHub.js';

export { consumeTicket, createTicket, deleteExpiredTickets } from './tickets.js';

const PING_INTERVAL_MS = 30 * SECOND_MS;

/** Gives the Fastify `server` a `socketHub` that is fed with events for as long as it runs. */
export const attachSocketHub = (server, context) => {
  const hub = new SocketHub(context);
  let stopListening;
  let pingTimer;
  server.decorate('socketHub', hub);

  server.addHook('onReady', async () => {
    await new Promise((resolve) => {
      stopListening = listenForEvents(context, {
        onEvent: (message) => hub.deliverEvent(message),
        onListening() {
          hub.requestReconnects();
          resolve();
        },
      });
    });
    pingTimer = setInterval(() => hub.pingSockets(), PING_INTERVAL_MS);
  });

  server.addHook('onClose', async () => {
    clearInterval(pingTimer);
    await stopListening?.();
  });
};
