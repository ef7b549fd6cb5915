import { z } from 'zod';
import { ApiError } from '../../platform/errors.js';
import * as realtime from './service.js';

const ticketSchema = z.object({ token: z.string().max(100) });

export const routes = [
  {
    method: 'POST',
    url: '/ws/tickets',
    summary: 'Issue a ticket that opens one socket within 30 seconds',
    status: 201,
    response: ticketSchema,
    respond: (context, { user }) => realtime.createTicket(context, user),
  },
  {
    method: 'GET',
    url: '/ws',
    summary: 'The WebSocket of the user’s events; token is a ticket, never a session token',
    query: ticketSchema,
    authenticate: (context, { query }) => realtime.consumeTicket(context, query.token),
    wsHandler: (socket, { server, user }) => server.socketHub.addSocket(socket, user),
    respond: () => {
      throw new ApiError(400, 'upgrade_required', 'Open this address as a WebSocket');
    },
  },
];
