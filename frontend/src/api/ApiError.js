export const DOWNLOAD_ERROR_CODE = 'ERR_DOWNLOAD';

export const SESSION_ERROR = { code: 'unauthorized', message: 'Please sign in again' };
export const NOT_FOUND_ERROR = { code: 'not_found', message: 'Not found' };
const SERVER_ERROR = { code: 'server_error', message: 'Something went wrong. Please try again.' };
const OFFLINE_ERROR = {
  code: 'offline',
  message: "You're offline. Check your connection and try again.",
};

/** For a reply whose body is not available, such as a refused download. */
const ERRORS_BY_STATUS = {
  401: SESSION_ERROR,
  404: NOT_FOUND_ERROR,
  429: { code: 'rate_limited', message: 'You have tried this too often. Please try again later.' },
};

const ERRORS_BY_AXIOS_CODE = {
  ETIMEDOUT: { code: 'timeout', message: 'This is taking too long. Please try again.' },
  ERR_CANCELED: { code: 'cancelled', message: 'The download was cancelled' },
  [DOWNLOAD_ERROR_CODE]: {
    code: 'download_failed',
    message: "The download didn't finish. Check your connection and free space, then try again.",
  },
};

/** A failed API call. `message` is fit to show; `status` is undefined if no reply arrived. */
export class ApiError extends Error {
  constructor({ code, message, ...details }, status) {
    super(message);
    this.code = code;
    this.status = status;
    this.details = details;
  }

  /** Converts a rejection of axios. */
  static fromAxiosError({ code, response }) {
    if (response?.data?.error) return new ApiError(response.data.error, response.status);
    if (response) {
      return new ApiError(ERRORS_BY_STATUS[response.status] ?? SERVER_ERROR, response.status);
    }
    return new ApiError(ERRORS_BY_AXIOS_CODE[code] ?? OFFLINE_ERROR);
  }
}
