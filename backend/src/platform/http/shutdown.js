const POLL_INTERVAL_MS = 50;

/**
 * Closes each keep-alive connection once its last reply is sent. Fastify closes only those that are
 * idle when shutdown starts, so a request in flight would hold the process for another 72 seconds.
 */
export const closeConnectionsOnShutdown = (server) => {
  let timer;
  server.addHook('preClose', async () => {
    timer = setInterval(() => server.server.closeIdleConnections(), POLL_INTERVAL_MS);
  });
  server.addHook('onClose', async () => clearInterval(timer));
};
