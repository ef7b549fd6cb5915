import { z } from 'zod';
import { sendAttachment } from '../../platform/documents/attachment.js';
import { pageRoutes } from './pageRoutes.js';
import * as privacy from './service.js';

export const routes = [
  {
    method: 'GET',
    url: '/me/export',
    summary: 'Download everything that is stored about the signed-in user, as JSON',
    respond: async (context, { user }, { reply }) =>
      sendAttachment(reply, 'chalklane-data.json', await privacy.exportAccount(context, user)),
  },
  {
    method: 'GET',
    url: '/me/deletion',
    summary: 'What deleting the account would remove',
    response: z.object({ removals: z.array(z.string()) }),
    respond: async (context, { user }) => ({
      removals: await privacy.describeDeletion(context, user),
    }),
  },
  {
    method: 'DELETE',
    url: '/me',
    summary: 'Delete the account',
    write: (context, { user }) => privacy.deleteAccount(context, user),
  },
  ...pageRoutes,
];
