// Actions that several slices handle.
import { createAction } from '@reduxjs/toolkit';

/** The payload has the valid values of PERSISTED_VALUES, and `queryCache`. */
export const stateRestored = createAction('stateRestored');

/** Clears private data. The payload is `{ isExpired }`. */
export const sessionEnded = createAction('sessionEnded');
