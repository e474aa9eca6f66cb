const MESSAGE_KEYS = {
  EVENT_CANCELLED: 'error.eventCancelled',
  EVENT_HAS_ATTENDEES: 'error.eventHasAttendees',
  EVENT_NOT_CANCELLED: 'error.eventNotCancelled',
  EVENT_PAST: 'error.eventPast',
  FORBIDDEN: 'error.forbidden',
  ID_IN_USE: 'error.alreadyPublished',
  NOT_FOUND: 'error.recordRemoved',
  QUOTA_EXCEEDED: 'error.quotaExceeded',
  RECORD_IN_USE: 'error.recordInUse',
  REVISION_OUTDATED: 'error.revisionOutdated',
  SUBMISSION_CLOSED: 'error.submissionClosed',
  RATE_LIMITED: 'error.rateLimited',
  USER_SUSPENDED: 'error.suspended',
};

/** Returns the translation key for a failed write. `overrides` has other keys for some codes. */
export const getErrorMessageKey = ({ code }, overrides = {}) =>
  overrides[code] ?? MESSAGE_KEYS[code] ?? overrides.default ?? 'error.save';

/** The end of a session aborts every request in progress, including the one that got the 401. */
export const isSessionError = error =>
  error.code === 'UNAUTHENTICATED' || error.name === 'AbortError';
