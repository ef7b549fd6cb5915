import { z } from 'zod';

export const routes = [
  {
    method: 'GET',
    url: '/health',
    summary: 'Answers 204 when the server can reach its database',
    isPublic: true,
    status: 204,
    logLevel: 'warn',
    respond: async ({ db }) => {
      await db.raw('select 1');
    },
  },
  {
    method: 'GET',
    url: '/operator',
    summary: 'The operator’s contact address, terms and privacy policy',
    isPublic: true,
    response: z.object({ contactEmail: z.string(), termsUrl: z.string(), privacyUrl: z.string() }),
    respond: ({ settings: { contactEmail, termsUrl, privacyUrl } }) => ({
      contactEmail,
      termsUrl,
      privacyUrl,
    }),
  },
  {
    method: 'GET',
    url: '/openapi.json',
    summary: 'This document',
    isPublic: true,
    respond: (_context, request) => request.server.swagger(),
  },
];
