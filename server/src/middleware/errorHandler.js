import { ApiError } from '../ApiError.js';

export function rejectUnknownRoute() {
  throw new ApiError('NOT_FOUND', 'route not found');
}

// Express, its body parser and sendFile report client errors through `status`.
function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.status === 404) return new ApiError('NOT_FOUND', 'file not found');
  if (error.status === 413) {
    return new ApiError('TOO_LARGE', `request body must be at most ${error.limit} bytes`);
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError('INVALID_INPUT', `malformed request: ${error.message}`);
  }
  return new ApiError('INTERNAL', 'internal server error', { cause: error });
}

export const createErrorHandler = logger => (error, request, response, next) => {
  if (response.headersSent) return next(error);

  const { status, code, message, fieldErrors, cause } = toApiError(error);
  if (status >= 500) logger.error({ error: cause, route: request.route?.path }, message);
  response.status(status).type('json').json({ code, message, fieldErrors });
};
