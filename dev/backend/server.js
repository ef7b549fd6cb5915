import { fileURLToPath } from 'node:url';
import { createSession, findOrCreateUser } from '@chalklane/backend/apps/accounts/service';
import { buildServer } from '@chalklane/backend/server';
import { sessionSchema } from '@chalklane/common/schemas/accounts';
import cors from '@fastify/cors';
import { Eta } from 'eta';
import { z } from 'zod';
import { DEMO_ACCOUNTS } from '../demo/accounts.js';
import { registerLocalityRoute } from './localities.js';

const eta = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)) });

/** Builds the production server plus the inbox, the demo sign-in, and CORS for the browser. */
export const buildDevServer = async (context, mailServer) => {
  const server = await buildServer(context, {
    plugins: [
      [
        cors,
        {
          origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
          methods: 'GET,POST,PUT,PATCH,DELETE',
          maxAge: 7200,
        },
      ],
    ],
  });

  // In a browser, social sign-in runs in a pop-up, which this header would cut off from the app.
  server.addHook('onSend', async (_request, reply) => {
    reply.raw.removeHeader('Cross-Origin-Opener-Policy');
  });

  server.get(
    '/dev/mail',
    { schema: { hide: true, querystring: z.object({ to: z.string().optional() }) } },
    ({ query }) => ({
      items: mailServer.listMail(query.to).map(({ subject, text }) => ({ subject, text })),
    }),
  );

  server.get('/dev/inbox', { schema: { hide: true } }, (_request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .send(eta.render('inbox', { mails: mailServer.listMail() })),
  );

  server.post(
    '/dev/sessions',
    {
      schema: {
        hide: true,
        body: z.object({ account: z.enum(Object.keys(DEMO_ACCOUNTS)) }),
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) =>
      createSession(context, await findOrCreateUser(context, DEMO_ACCOUNTS[body.account].email)),
  );

  registerLocalityRoute(server, context);

  return server;
};
