import {
  codeRequestSchema,
  codeSignInSchema,
  profileChangesSchema,
  sessionSchema,
  userSchema,
} from '@chalklane/common/schemas/accounts';
import * as accounts from './service.js';
import { socialRoutes } from './socialRoutes.js';

export const routes = [
  {
    method: 'POST',
    url: '/auth/email/request',
    summary: 'E-mail a sign-in code',
    isPublic: true,
    body: codeRequestSchema,
    status: 204,
    respond: (context, { body, ip }) => accounts.sendSignInCode(context, body.email, ip),
  },
  {
    method: 'POST',
    url: '/auth/email/verify',
    summary: 'Exchange a sign-in code for a session token',
    isPublic: true,
    body: codeSignInSchema,
    response: sessionSchema,
    respond: (context, { body }) => accounts.signInWithCode(context, body),
  },
  {
    method: 'POST',
    url: '/auth/sign-out',
    summary: 'Revoke the current session',
    write: (context, { user }) => accounts.revokeSession(context, user),
  },
  {
    method: 'GET',
    url: '/me',
    summary: 'The signed-in user',
    response: userSchema,
    respond: (context, { user }) => accounts.toUserReply(context, user),
  },
  {
    method: 'PATCH',
    url: '/me',
    summary: 'Edit the profile, or choose the role once',
    body: profileChangesSchema,
    response: userSchema,
    write: (context, { user, body }) => accounts.updateProfile(context, user, body),
    respond: (context, { user }) => accounts.getProfile(context, user.id),
  },
  ...socialRoutes,
];
