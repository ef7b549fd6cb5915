import { formatInviteCode } from '@chalklane/common/invites';
import { idParamsSchema } from '@chalklane/common/schemas/fields';
import {
  acceptedInviteSchema,
  inviteAcceptanceSchema,
  inviteSchema,
} from '@chalklane/common/schemas/students';
import { renderPage } from '../../platform/pages/renderPage.js';
import * as invites from './invites.js';

export const inviteRoutes = [
  {
    method: 'POST',
    url: '/students/:id/invite',
    summary: 'Create a student’s invite, or return the one that is still valid',
    roles: ['provider'],
    params: idParamsSchema,
    response: inviteSchema,
    status: 201,
    write: (context, { user, params }) => invites.ensureInvite(context, user, params.id),
    respond: (context, { user, params }) => invites.getInvite(context, user, params.id),
  },
  {
    method: 'DELETE',
    url: '/students/:id/invite',
    summary: 'Revoke a student’s invite',
    roles: ['provider'],
    params: idParamsSchema,
    write: (context, { user, params }) => invites.revokeInvite(context, user, params.id),
  },
  {
    method: 'POST',
    url: '/invites/accept',
    summary: 'Connect the signed-in learner to the student of an invite code',
    roles: ['learner'],
    body: inviteAcceptanceSchema,
    response: acceptedInviteSchema,
    write: (context, { user, body, ip }) => invites.acceptInvite(context, user, body.code, ip),
    respond: (context, { user }, { recordId }) =>
      invites.getAcceptedInvite(context, user, recordId),
  },
  {
    method: 'GET',
    url: '/join/:code',
    summary: 'The web page of an invite link',
    isPublic: true,
    params: inviteAcceptanceSchema,
    // The code is not looked up, so the page names no child and cannot be used to test guesses.
    respond: ({ settings }, { params }, { reply }) =>
      renderPage(reply, 'apps/batches/invitePage', {
        title: 'Join your class',
        code: formatInviteCode(params.code),
        appUrl: `${settings.appLinkPrefix}join/${params.code}`,
        androidStoreUrl: settings.androidStoreUrl,
        iosStoreUrl: settings.iosStoreUrl,
      }),
  },
];
