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
      return new ApiError(
        { code: 'server_error', message: 'Something went wrong. Please try again.' },
        response.status,
      );
    }
    if (code === 'ETIMEDOUT') {
      return new ApiError({
        code: 'timeout',
        message: 'This is taking too long. Please try again.',
      });
    }
    return new ApiError({
      code: 'offline',
      message: "You're offline. Check your connection and try again.",
    });
  }
}
