import { nanoid } from '@reduxjs/toolkit';
import { callMutation } from '../data/api/api.js';
import { codeRequested, selectCodeRequest } from '../data/slices/session.js';
import { startSession } from './session.js';

/** A new code has the same `requestId`, so it supersedes this phone's previous one. */
export const requestCode =
  email =>
  async (dispatch, getState, { i18n: { language } }) => {
    const requestId = selectCodeRequest(getState())?.requestId ?? nanoid();
    const result = await dispatch(callMutation('requestCode', { email, language, requestId }));
    // After a timeout or a server error, the code may still arrive.
    const isRefused = result.error?.status < 500;
    if (!isRefused)
      dispatch(
        codeRequested({ email, requestId, requestedAt: Date.now(), isConfirmed: !result.error }),
      );
    return result;
  };

export const verifyCode =
  ({ email, code }) =>
  async (dispatch, getState, { i18n: { language } }) => {
    const requestId = selectCodeRequest(getState())?.requestId;
    const result = await dispatch(callMutation('verifyCode', { email, code, language, requestId }));
    if (result.data) await dispatch(startSession(result.data));
    return result;
  };
