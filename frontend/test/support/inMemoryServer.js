/**
 * An in-memory API that returns a fixed `user`. `handlers` maps "GET /path" to a reply body, or to
 * `(request) => body`. A handler refuses by throwing `{status, error}`, and drops the connection by
 * throwing anything else.
 */
export const createInMemoryServer = (user, handlers = {}) => {
  const server = {
    handlers: { 'GET /me': user, ...handlers },
    requests: [],

    async httpAdapter(config) {
      const request = {
        route: `${config.method.toUpperCase()} ${config.url}`,
        params: config.params,
        headers: config.headers,
        body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      };
      server.requests.push(request);
      try {
        const handler = server.handlers[request.route];
        if (handler === undefined)
          throw { status: 404, error: { code: 'not_found', message: 'Not found' } };
        return {
          config,
          status: 200,
          data: typeof handler === 'function' ? await handler(request) : handler,
        };
      } catch ({ status, error }) {
        throw { config, response: status && { status, data: { error } } };
      }
    },
  };
  return server;
};
