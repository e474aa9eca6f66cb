// Actions that several slices handle.
import { createAction } from '@reduxjs/toolkit';

/** The payload is the result of readStoredState, and `restoredAt`. */
export const stateRestored = createAction('stateRestored');

/** Removes the account's data at sign-out, and before another account's sign-in. */
export const accountCleared = createAction('accountCleared');

/** The server accepted a queued write. The payload is `{ kind, key, value, result }`. */
export const writeConfirmed = createAction('writeConfirmed');
