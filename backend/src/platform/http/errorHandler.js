import { SQL_STATES } from '../database.js';
import {
  ApiError,
  NotFoundError,
  PayloadTooLargeError,
  UnavailableError,
  ValidationError,
} from '../errors.js';

// Socket errors, and PostgreSQL's classes 08 (connection), 53 (resources) and 57P (shutdown).
const CONNECTION_ERROR_CODE = /^(ECONN|EPIPE|ETIMEDOUT|08|53|57P)/;
const CONNECTION_ERROR_MESSAGE = /Connection terminated|not queryable|timeout (expired|exceeded)/;

const isConnectionError = (error) =>
  error.name === 'KnexTimeoutError' ||
  CONNECTION_ERROR_CODE.test(error.code) ||
  CONNECTION_ERROR_MESSAGE.test(error.message);

const toValidationError = ({ validation, validationContext }) => {
  const fields = {};
  for (const { instancePath, message } of validation) {
    fields[instancePath.slice(1).replaceAll('/', '.') || validationContext] ??= message;
  }
  return new ValidationError(fields);
};

export const toApiError = (error) => {
  if (error instanceof ApiError) return error;
  // A malformed id names no record, like a missing one.
  if (error.validationContext === 'params') return new NotFoundError();
  if (error.validation) return toValidationError(error);
  if (error.statusCode === 413) return new PayloadTooLargeError('That is too large to send');
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(400, 'malformed_request', 'The request could not be read');
  }
  // The caller's own account was deleted after the request was authenticated.
  if (error.code === SQL_STATES.foreignKeyViolation) return new NotFoundError();
  if (isConnectionError(error)) return new UnavailableError();
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Please try again.');
};

/** Sends any thrown `error` in the API's one error shape. */
export const handleError = (error, request, reply) => {
  const { statusCode, code, message, details } = toApiError(error);
  if (statusCode >= 500) request.log.error({ err: error, req: request }, 'request failed');
  reply
    .code(statusCode)
    .type('application/json')
    .send({ error: { code, message, ...details } });
};
