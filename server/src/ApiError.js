import { ERROR_STATUSES } from '@amberlap/shared';

/**
 * An error that is sent to the client. `code` is a key of ERROR_STATUSES. `details`, such as
 * `fieldErrors` and `retryAfterSeconds`, become fields of the response.
 */
export class ApiError extends Error {
  constructor(code, message, { cause, ...details } = {}) {
    super(message, { cause });
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.details = details;
  }
}

export const createFieldError = (fieldPath, fieldErrorCode, message) =>
  new ApiError('INVALID_INPUT', message, { fieldErrors: { [fieldPath]: fieldErrorCode } });

/** Returns `record`, or throws NOT_FOUND if it is undefined. */
export function requireRecord(record, recordName) {
  if (record === undefined) throw new ApiError('NOT_FOUND', `${recordName} not found`);
  return record;
}
