// Reads of the values that the write queue also changes.
import {
  addDays,
  attendanceSchema,
  attendeeCountsSchema,
  createListSchema,
  hasDate,
  userSchema,
} from '@amberlap/shared';
import { sendRequest } from '../data/httpClient.js';
import { attendanceReceived } from '../data/slices/attendance.js';
import { countsReceived, selectAttendeeCounts } from '../data/slices/attendeeCounts.js';
import { selectEvent } from '../data/slices/catalog.js';
import { selectToday } from '../data/slices/clock.js';
import { readFinished, selectConfirmedWriteCount } from '../data/slices/connection.js';
import { selectToken, userReceived } from '../data/slices/session.js';

/**
 * Sends `request` and dispatches `createAction(data)`. A response is outdated, and the request is
 * sent again, if a write was confirmed or the session changed while it was in progress.
 */
const readCurrentValue =
  ({ name, isPrivate, request, createAction }) =>
  (dispatch, getState, { httpClient, runSerially }) => {
    const getVersion = () => `${selectToken(getState())} ${selectConfirmedWriteCount(getState())}`;

    async function fetchResult() {
      if (isPrivate && !selectToken(getState())) return {};
      const version = getVersion();
      const result = await sendRequest(httpClient, request);
      return version === getVersion() ? result : fetchResult();
    }

    return runSerially(name, async () => {
      const { data, error } = await fetchResult();
      if (data) dispatch(createAction(data));
      dispatch(readFinished({ name, hasFailed: Boolean(error) }));
    });
  };

export const refreshAttendance = () =>
  readCurrentValue({
    name: 'attendance',
    isPrivate: true,
    request: { url: '/me/attendance', schema: createListSchema(attendanceSchema) },
    createAction: attendanceReceived,
  });

export const refreshUser = () =>
  readCurrentValue({
    name: 'user',
    isPrivate: true,
    request: { url: '/me', schema: userSchema },
    createAction: userReceived,
  });

/** Replaces the counts, except those of the events that end before `fromDate`. */
const replaceCounts = (counts, fromDate) => (dispatch, getState) => {
  const earlierCounts = Object.entries(selectAttendeeCounts(getState())).filter(([eventId]) => {
    const event = selectEvent(getState(), eventId);
    return event && hasDate(event) && event.lastDate < fromDate;
  });
  dispatch(countsReceived({ ...Object.fromEntries(earlierCounts), ...counts }));
};

/** The counts of past events rarely change, so they are fetched only with `includesPastCounts`. */
export const refreshAttendeeCounts =
  ({ includesPastCounts } = {}) =>
  (dispatch, getState) => {
    const from = includesPastCounts ? undefined : addDays(selectToday(getState()), -1);
    return dispatch(
      readCurrentValue({
        name: 'counts',
        request: { url: '/attendee-counts', params: { from }, schema: attendeeCountsSchema },
        createAction: ({ counts }) => (from ? replaceCounts(counts, from) : countsReceived(counts)),
      }),
    );
  };
