// Optimistic writes: one request per key at a time, and the last value wins. A write stays pending,
// also across restarts, until the server has answered it.
import { attendanceResultSchema, getLocalizedText } from '@amberlap/shared';
import { writeConfirmed } from '../data/actions.js';
import { getErrorMessageKey } from '../data/errorMessages.js';
import { sendRequest } from '../data/httpClient.js';
import { selectEvent, selectOrganizer } from '../data/slices/catalog.js';
import { selectPendingWrites, writeRefused, writeRequested } from '../data/slices/pendingWrites.js';
import { selectToken } from '../data/slices/session.js';
import { showToast } from '../data/slices/toast.js';
import { synchronizeEvents } from './catalog.js';

const buildProfileRequest = data => ({ url: '/me', method: 'patch', data });

/** `selectSubject` returns the localized name that a refusal mentions. */
const WRITE_KINDS = {
  attendance: {
    buildRequest: (eventId, { isAttending, isRegistered }) => ({
      url: `/events/${eventId}/attendance`,
      ...(isAttending ? { method: 'put', data: { isRegistered } } : { method: 'delete' }),
      schema: attendanceResultSchema,
    }),
    selectSubject: (state, eventId) => selectEvent(state, eventId)?.title,
  },
  follow: {
    buildRequest: (organizerId, isFollowing) => ({
      url: `/organizers/${organizerId}/follow`,
      method: isFollowing ? 'put' : 'delete',
    }),
    selectSubject: (state, organizerId) => ({ en: selectOrganizer(state, organizerId)?.name }),
  },
  preference: {
    buildRequest: (name, value) => buildProfileRequest({ notifyPrefs: { [name]: value } }),
  },
  profile: { buildRequest: (name, value) => buildProfileRequest({ [name]: value }) },
};

const reportRefusal =
  (error, subject = {}) =>
  (dispatch, getState, { i18n }) => {
    const messageKey = getErrorMessageKey(error);
    const name = getLocalizedText(subject, i18n.language);
    const values = { name, message: i18n.t(messageKey) };
    dispatch(showToast(name ? 'error.refusedWrite' : messageKey, { values }));
  };

const sendWrite =
  (kind, key) =>
  (dispatch, getState, { httpClient, runSerially, platform }) =>
    runSerially(`${kind}:${key}`, async () => {
      const token = selectToken(getState());
      const value = selectPendingWrites(getState())[kind][key];
      if (!token || value === undefined) return;

      const { buildRequest, selectSubject } = WRITE_KINDS[kind];
      // The record may have left the catalog by the time of the response.
      const subject = selectSubject?.(getState(), key);
      const { data: result, error } = await sendRequest(httpClient, buildRequest(key, value));
      if (token !== selectToken(getState())) return;

      if (!error) {
        dispatch(writeConfirmed({ kind, key, value, result }));
      } else if (error.status && platform.lifecycle.isActive()) {
        // In the background nobody would see the message, so the write waits for the foreground.
        dispatch(writeRefused({ kind, key, value }));
        dispatch(reportRefusal(error, subject));
        dispatch(synchronizeEvents());
      }
    });

/** Shows `value` at once and sends it. `kind` is a key of WRITE_KINDS. */
export const enqueueWrite = (kind, key, value) => dispatch => {
  dispatch(writeRequested({ kind, key, value }));
  dispatch(sendWrite(kind, key));
};

export const sendPendingWrites = () => (dispatch, getState) =>
  Promise.all(
    Object.entries(selectPendingWrites(getState())).flatMap(([kind, values]) =>
      Object.keys(values).map(key => dispatch(sendWrite(kind, key))),
    ),
  );
