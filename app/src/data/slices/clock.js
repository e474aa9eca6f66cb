import { getEventPhase, getLocalDate } from '@amberlap/shared';
import { createSelector, createSlice, weakMapMemoize } from '@reduxjs/toolkit';

// Midnight and 09:00 fall on a quarter of an hour in every time zone, so dates, phases and
// reminders need no finer time than selectNow gives.
const RESOLUTION_MS = 15 * 60 * 1000;

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { now: 0, timeZone: 'UTC' },
  reducers: {
    clockRead: (state, { payload }) => payload,
  },
  selectors: {
    selectNow: ({ now }) => now - (now % RESOLUTION_MS),
    selectExactTime: state => state.now,
    selectDeviceTimeZone: state => state.timeZone,
  },
});

export const { selectNow, selectExactTime, selectDeviceTimeZone } = clockSlice.selectors;

export const updateClock =
  () =>
  (dispatch, getState, { platform }) =>
    dispatch(
      clockSlice.actions.clockRead({ now: Date.now(), timeZone: platform.device.getTimeZone() }),
    );

const selectTodayGetter = createSelector([selectNow], now =>
  weakMapMemoize(timeZone => getLocalDate(now, timeZone)),
);

export const selectToday = (state, timeZone = selectDeviceTimeZone(state)) =>
  selectTodayGetter(state)(timeZone);

/** Selects `getPhase(event)`. Its identity changes with the time, so it can be a memo dependency. */
export const selectPhaseGetter = createSelector(
  [selectTodayGetter],
  getToday => event => getEventPhase(event, getToday(event.track.timeZone)),
);
