const ERROR_TYPE_BY_STATUS = {
  400: 'invalid_request_error',
  401: 'authentication_error',
  403: 'permission_error',
  404: 'not_found_error',
  405: 'invalid_request_error',
  413: 'request_too_large',
  429: 'rate_limit_error',
  500: 'api_error',
  529: 'overloaded_error',
};

/** An error response of the Messages API. `body` is its JSON payload. */
export class ApiError extends Error {
  constructor(status, message, errorCode) {
    super(message);
    this.status = status;
    this.body = {
      type: 'error',
      error: {
        type: ERROR_TYPE_BY_STATUS[status],
        message,
        ...(errorCode && { details: { error_code: errorCode } }),
      },
      request_id: 'req_fake',
    };
  }
}

/** Throws an ApiError with status 400 unless condition is truthy. */
export function assertValid(condition, message, errorCode) {
  if (!condition) {
    throw new ApiError(400, message, errorCode);
  }
}
