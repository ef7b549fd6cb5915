import {
  ADMIN,
  allowAnyone,
  allowOwners,
  allowRoles,
  EVERY_ROLE,
  PROVIDER,
  targetRecord,
} from './ruleKinds.js';

const email = '$newId@chalklane.test';
const UNCONFIGURED_PROVIDER = { params: { provider: 'google' }, status: 404 };
const FORGED_LINK = { params: { userId: '$newId', signature: 's'.repeat(43) }, status: 404 };

export const ACCOUNT_RULES = {
  'POST /auth/email/request': allowAnyone({ body: { email } }),
  'POST /auth/email/verify': allowAnyone({ body: { email, code: '000000' }, status: 400 }),
  'POST /auth/sign-out': allowRoles(EVERY_ROLE, { isDestructive: true }),
  'GET /auth/social': allowAnyone(),
  'GET /auth/social/:provider': allowAnyone(UNCONFIGURED_PROVIDER),
  'GET /auth/social/:provider/callback': allowAnyone({
    params: { provider: 'google' },
    query: { code: 'a', state: 'b' },
  }),
  'POST /auth/social/:provider/callback': allowAnyone({
    params: { provider: 'google' },
    body: { code: 'a', state: 'b' },
  }),
  'POST /auth/social/:provider': allowAnyone({
    ...UNCONFIGURED_PROVIDER,
    body: { code: 'a', codeVerifier: 'v'.repeat(64), nonce: 'n'.repeat(36) },
  }),
  'GET /me': allowRoles(EVERY_ROLE),
  'PATCH /me': allowRoles(EVERY_ROLE, { body: { homeLat: 12.9, homeLng: 77.6 } }),
  'GET /me/export': allowRoles(EVERY_ROLE),
  'GET /me/deletion': allowRoles(EVERY_ROLE),
  'DELETE /me': allowRoles(EVERY_ROLE, { isDestructive: true }),
  'GET /delete-account': allowAnyone(),
  'POST /delete-account': allowAnyone({ body: { email } }),
  'POST /delete-account/confirm': allowAnyone({ body: { email, code: '000000' }, status: 400 }),

  'GET /me/unread': allowRoles(EVERY_ROLE),
  'GET /notifications': allowRoles(EVERY_ROLE),
  'POST /notifications/read': allowRoles(EVERY_ROLE),
  'POST /notifications/:id/read': allowOwners(PROVIDER, targetRecord('notification')),
  'GET /notifications/settings': allowRoles(EVERY_ROLE),
  'PATCH /notifications/settings': allowRoles(EVERY_ROLE, { body: { mutedPushKinds: ['fee'] } }),
  'GET /unsubscribe/:userId/:signature': allowAnyone(FORGED_LINK),
  'POST /unsubscribe/:userId/:signature': allowAnyone(FORGED_LINK),
  'POST /ws/tickets': allowRoles(EVERY_ROLE),
  'GET /ws': allowAnyone({ query: { token: 'not-a-ticket' }, status: 401 }),

  'POST /uploads': allowRoles(EVERY_ROLE, { query: { kind: 'photo' }, file: 'image' }),
  'GET /uploads/:id': allowOwners(
    PROVIDER,
    targetRecord('document', { alsoAllowsAdmins: true, guestStatus: 404 }),
  ),
  'GET /uploads/:id/thumbnail': allowAnyone(targetRecord('photo')),

  'POST /reports': allowRoles(EVERY_ROLE, {
    body: { targetType: 'review', targetId: '$review', reason: 'spam' },
  }),
  'GET /reports': allowRoles(ADMIN),
  'POST /reports/:id/resolve': allowRoles(
    ADMIN,
    targetRecord('report', { body: { resolution: 'dismiss' } }),
  ),
  'GET /verification-requests': allowRoles(ADMIN),
  'GET /verification-requests/:id': allowRoles(ADMIN, targetRecord('verificationRequest')),
  'POST /verification-requests/:id/approve': allowRoles(
    ADMIN,
    targetRecord('verificationRequest', { body: { version: 1 } }),
  ),
  'POST /verification-requests/:id/reject': allowRoles(
    ADMIN,
    targetRecord('verificationRequest', { body: { version: 1, reason: 'Unreadable' } }),
  ),

  'GET /health': allowAnyone(),
  'GET /operator': allowAnyone(),
  'GET /openapi.json': allowAnyone(),
};
