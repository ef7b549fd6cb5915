import { codeRequestSchema, codeVerificationSchema } from '@chalklane/common/schemas/accounts';
import { handleError, toApiError } from '../../platform/http/errorHandler.js';
import { renderPage } from '../../platform/pages/renderPage.js';
import { sendSignInCode } from '../accounts/service.js';
import { deleteAccountWithCode } from './service.js';

const renderStep = (reply, step, data) =>
  renderPage(reply.header('Cache-Control', 'no-store'), 'apps/privacy/deleteAccount', {
    title: 'Delete your account',
    step,
    ...data,
  });

/** Creates an error handler that shows the form of `step` again, with the reason. */
const createStepErrorHandler = (step) => (error, request, reply) => {
  const { statusCode, message } = toApiError(error);
  if (statusCode === 500) return handleError(error, request, reply);
  const email = typeof request.body?.email === 'string' ? request.body.email : '';
  return reply.code(statusCode).send(renderStep(reply, step, { email, error: message }));
};

export const pageRoutes = [
  {
    method: 'GET',
    url: '/delete-account',
    summary: 'The web page for deleting an account',
    isPublic: true,
    respond: (_context, _request, { reply }) => renderStep(reply, 'email', { email: '' }),
  },
  {
    method: 'POST',
    url: '/delete-account',
    summary: 'E-mail a code, and show the confirmation form',
    isPublic: true,
    body: codeRequestSchema,
    errorHandler: createStepErrorHandler('email'),
    async respond(context, { body, ip }, { reply }) {
      await sendSignInCode(context, body.email, ip);
      return renderStep(reply, 'code', body);
    },
  },
  {
    method: 'POST',
    url: '/delete-account/confirm',
    summary: 'Delete the account whose code is given',
    isPublic: true,
    body: codeVerificationSchema,
    errorHandler: createStepErrorHandler('code'),
    async respond(context, { body }, { reply }) {
      await deleteAccountWithCode(context, body);
      return renderStep(reply, 'done', { email: body.email });
    },
  },
];
