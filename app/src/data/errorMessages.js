const MESSAGE_KEYS = {
  EVENT_CANCELLED: 'error.eventCancelled',
  EVENT_PAST: 'error.eventPast',
  REVISION_OUTDATED: 'error.revisionOutdated',
  SUBMISSION_CLOSED: 'error.submissionClosed',
  RATE_LIMITED: 'error.rateLimited',
};

/** Returns the translation key for a failed write. */
export const getErrorMessageKey = (error, defaultKey = 'error.save') =>
  MESSAGE_KEYS[error.code] ?? defaultKey;

/** The end of a session aborts every request in progress, including the one that got the 401. */
export const isSessionError = error =>
  error.code === 'UNAUTHENTICATED' || error.name === 'AbortError';
