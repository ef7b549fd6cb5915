/** A refusal that the client receives as `{error: {code, message, ...details}}`. */
export class ApiError extends Error {
  /** `message` is shown to the user. `details` holds `fields` and any ids that the client needs. */
  constructor(statusCode, code, message, details = {}) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

export class ValidationError extends ApiError {
  /** @param {Record<string, string>} fields messages by dotted field path */
  constructor(fields, message = Object.values(fields)[0]) {
    super(400, 'invalid_input', message, { fields });
  }
}

export class UnauthorizedError extends ApiError {
  constructor(message = 'Please sign in to continue') {
    super(401, 'unauthorized', message);
  }
}

/** Thrown for a missing record and for another user's record alike. */
export class NotFoundError extends ApiError {
  constructor() {
    super(404, 'not_found', 'Not found');
  }
}

/** A business rule refuses a well-formed request. */
export class ConflictError extends ApiError {
  constructor(code, message, details) {
    super(409, code, message, details);
  }
}

export class PayloadTooLargeError extends ApiError {
  constructor(message) {
    super(413, 'too_large', message);
  }
}

export class RateLimitError extends ApiError {
  constructor(message) {
    super(429, 'rate_limited', message);
  }
}

export class UnavailableError extends ApiError {
  constructor(message = 'Chalklane is unavailable right now. Please try again in a moment.') {
    super(503, 'unavailable', message);
  }
}

/** Returns `record`, or throws NotFoundError if it is undefined or null. */
export const requireFound = (record) => {
  if (!record) throw new NotFoundError();
  return record;
};
