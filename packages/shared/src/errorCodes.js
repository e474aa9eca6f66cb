/** Maps the `code` of an error response to its HTTP status. */
export const ERROR_STATUSES = {
  INVALID_INPUT: 400,
  INVALID_CODE: 401,
  UNAUTHENTICATED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  EVENT_CANCELLED: 409,
  EVENT_PAST: 409,
  REVISION_OUTDATED: 409,
  SUBMISSION_CLOSED: 409,
  TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL: 500,
  UNAVAILABLE: 503,
};

/** The possible values of `fieldErrors`. The app has a translation for each. */
export const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'tooLong',
  'tooMany',
  'outOfRange',
  'invalidCharacter',
  'notFound',
  'duplicate',
  'invalidEmail',
  'invalidCode',
  'invalidPhone',
  'httpsRequired',
  'invalidPrice',
  'classRequired',
  'endBeforeStart',
  'durationTooLong',
  'futureDate',
  'lapTimeFormat',
  'lapTimeSeconds',
  'lapTimeRange',
  'invalidImage',
  'imageTooLarge',
];

const TOO_BIG_CODES = { string: 'tooLong', array: 'tooMany' };

/**
 * Zod error map for input schemas: `schema.safeParse(input, { error: getFieldErrorCode })` makes
 * the message of every issue one of FIELD_ERROR_CODES.
 */
export function getFieldErrorCode(issue) {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  if (issue.code === 'too_big') return TOO_BIG_CODES[issue.origin] ?? 'outOfRange';
  if (issue.code === 'too_small') return 'outOfRange';
  return 'invalid';
}
