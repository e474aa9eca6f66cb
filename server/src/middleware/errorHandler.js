import { ApiError } from '../ApiError.js';
import { renderErrorPage } from '../templates/sitePages.js';
import { negotiateLanguage } from './negotiateLanguage.js';

// People open these URLs in a browser, so their errors are pages instead of JSON.
const SHARE_PATH_PATTERN = /^\/share(\/|$)/i;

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

  const { status, code, message, details, cause } = toApiError(error);
  if (status >= 500) logger.error({ error: cause, route: request.route?.path }, message);
  if (details.retryAfterSeconds) response.set('Retry-After', details.retryAfterSeconds);

  response.status(status);
  if (SHARE_PATH_PATTERN.test(request.path)) {
    response.type('html').send(renderErrorPage(status, negotiateLanguage(request, response)));
  } else {
    response.type('json').json({ code, message, ...details });
  }
};
