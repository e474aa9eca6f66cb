import { createContext } from 'react';

/** FormScreen provides `{ conflicts, attemptCount, revealField }` to its fields. */
export const FormFeedbackContext = createContext(null);
