import { userSchema } from '@amberlap/shared';
import { createSelector, createStructuredSelector } from 'reselect';
import { selectConfirmedAttendance } from '../slices/attendance.js';
import { selectAttendeeCounts } from '../slices/attendeeCounts.js';
import { calendarLinksSlice } from '../slices/calendarLinks.js';
import { selectPendingWrites } from '../slices/pendingWrites.js';
import { selectCodeRequest, selectConfirmedUser, selectToken } from '../slices/session.js';
import { settingsSlice } from '../slices/settings.js';
import { readValues } from './jsonStorage.js';
import { readCatalog } from './storedCatalog.js';
import { readQueryEntries, selectQueryValues } from './storedQueries.js';

/** The selector of each storage key, except those of the catalog and of query results. */
const VALUE_SELECTORS = {
  token: selectToken,
  user: selectConfirmedUser,
  account: createStructuredSelector({
    userId: state => selectConfirmedUser(state)?.id,
    attendance: selectConfirmedAttendance,
    pendingWrites: selectPendingWrites,
  }),
  codeRequest: selectCodeRequest,
  settings: settingsSlice.selectSlice,
  calendarLinks: calendarLinksSlice.selectSlice,
  attendeeCounts: selectAttendeeCounts,
};

export const selectStoredValues = createSelector(
  [createStructuredSelector(VALUE_SELECTORS), selectQueryValues],
  (values, queryValues) => ({ ...values, ...queryValues }),
);

/** Stands in for an unreadable user record until the next synchronization. */
export const buildUnknownUser = (id = '') =>
  userSchema.parse({
    id,
    email: '',
    displayName: null,
    language: '',
    notifyPrefs: {},
    createdAt: '',
  });

/** Returns the stored values by key, with `catalog` and `queryEntries`. A missing value is null. */
export async function readStoredState(storage) {
  const [values, catalog, queryEntries] = await Promise.all([
    readValues(storage, Object.keys(VALUE_SELECTORS)),
    readCatalog(storage),
    readQueryEntries(storage),
  ]);
  const user =
    userSchema.safeParse(values.user).data ??
    (values.token && buildUnknownUser(values.account?.userId));
  const account = user && values.account?.userId === user.id ? values.account : null;
  return { ...values, user, account, catalog, queryEntries };
}
