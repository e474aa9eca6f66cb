import { rateLimit } from 'express-rate-limit';
import { ApiError } from '../ApiError.js';

const WINDOW_MINUTES = 15;
// Five requests each for 200 riders who share a paddock network's IP address.
const MAX_REQUEST_COUNT = 1000;

/** Limits one route's requests per IP address, per server process. */
export const createRateLimiter = () =>
  rateLimit({
    windowMs: WINDOW_MINUTES * 60 * 1000,
    limit: MAX_REQUEST_COUNT,
    handler: (request, response, next) => {
      const message = `at most ${MAX_REQUEST_COUNT} requests per ${WINDOW_MINUTES} minutes`;
      next(new ApiError('RATE_LIMITED', message));
    },
  });
