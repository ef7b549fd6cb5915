import {
  sessionSchema,
  socialAuthorizationSchema,
  socialGrantSchema,
  socialProviderParamsSchema,
} from '@chalklane/common/schemas/accounts';
import { createPageSchema } from '@chalklane/common/schemas/fields';
import { z } from 'zod';
import { buildSinglePage } from '../../platform/pagination.js';
import * as accounts from './service.js';

const parameterSchema = z.string().max(2000).optional();

const providerAnswerSchema = z.object({
  code: parameterSchema,
  state: parameterSchema,
  iss: parameterSchema,
  error: parameterSchema,
  user: parameterSchema,
});

const redirectToApp = (context, answer, reply) =>
  reply
    .header('Cache-Control', 'no-store')
    .redirect(accounts.buildAppReturnUrl(context, answer), 303);

export const socialRoutes = [
  {
    method: 'GET',
    url: '/auth/social',
    summary: 'The social providers that this server is configured for',
    isPublic: true,
    response: createPageSchema(socialProviderParamsSchema),
    respond: (context) =>
      buildSinglePage(accounts.listConfiguredProviders(context).map((provider) => ({ provider }))),
  },
  {
    method: 'GET',
    url: '/auth/social/:provider',
    summary: 'The parameters of a provider’s authorization request',
    isPublic: true,
    params: socialProviderParamsSchema,
    response: socialAuthorizationSchema,
    respond: (context, { params }) => accounts.getAuthorizationRequest(context, params.provider),
  },
  {
    method: 'GET',
    url: '/auth/social/:provider/callback',
    summary: 'Pass a provider’s redirect on to the app',
    isPublic: true,
    params: socialProviderParamsSchema,
    query: providerAnswerSchema,
    respond: (context, { query }, { reply }) => redirectToApp(context, query, reply),
  },
  {
    method: 'POST',
    url: '/auth/social/:provider/callback',
    summary: 'Pass a provider’s form post on to the app',
    isPublic: true,
    params: socialProviderParamsSchema,
    body: providerAnswerSchema,
    respond: (context, { body }, { reply }) => redirectToApp(context, body, reply),
  },
  {
    method: 'POST',
    url: '/auth/social/:provider',
    summary: 'Exchange a provider’s authorization code for a session token',
    isPublic: true,
    params: socialProviderParamsSchema,
    body: socialGrantSchema,
    response: sessionSchema,
    respond: (context, { params, body, ip }) =>
      accounts.signInWithProvider(context, {
        provider: params.provider,
        grant: body,
        ipAddress: ip,
      }),
  },
];
