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
