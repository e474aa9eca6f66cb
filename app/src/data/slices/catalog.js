// The app's only copy of the published events, organizers, tracks and championships.
import { CATALOG_COLLECTIONS } from '@amberlap/shared';
import { createEntityAdapter, createSelector, createSlice, weakMapMemoize } from '@reduxjs/toolkit';
import { stateRestored } from '../actions.js';
import { selectPhaseGetter } from './clock.js';

const adapter = createEntityAdapter();

const buildCollections = records =>
  Object.fromEntries(
    CATALOG_COLLECTIONS.map(name => [name, adapter.getInitialState({}, records[name])]),
  );

export const catalogSlice = createSlice({
  name: 'catalog',
  // Without a cursor, records may be missing or incomplete, and the next response is a snapshot.
  initialState: { cursor: null, synchronizedAt: null, ...buildCollections({}) },
  reducers: {
    catalogReceived(state, { payload: { changes, synchronizedAt } }) {
      const position = { cursor: changes.cursor, synchronizedAt };
      if (changes.isSnapshot) return { ...position, ...buildCollections(changes) };

      for (const name of CATALOG_COLLECTIONS) {
        adapter.removeMany(state[name], changes.removedIds);
        adapter.setMany(state[name], changes[name]);
      }
      return Object.assign(state, position);
    },
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, (state, { payload: { catalog } }) => ({
      cursor: catalog.cursor,
      synchronizedAt: catalog.synchronizedAt,
      ...buildCollections(catalog),
    })),
  selectors: {
    selectCursor: state => state.cursor,
    selectSynchronizedAt: state => state.synchronizedAt,
    selectIsCatalogComplete: state => state.cursor !== null,
    selectHasCatalog: state => state.cursor !== null || state.tracks.ids.length > 0,
  },
});

export const { catalogReceived } = catalogSlice.actions;
export const { selectCursor, selectSynchronizedAt, selectIsCatalogComplete, selectHasCatalog } =
  catalogSlice.selectors;

export const { selectAll: selectOrganizers, selectById: selectOrganizer } = adapter.getSelectors(
  state => state.catalog.organizers,
);

const selectOrganizersById = state => state.catalog.organizers.entities;

export const {
  selectAll: selectTracks,
  selectById: selectTrack,
  selectEntities: selectTracksById,
} = adapter.getSelectors(state => state.catalog.tracks);

export const { selectAll: selectChampionships, selectEntities: selectChampionshipsById } =
  adapter.getSelectors(state => state.catalog.championships);

/** Selects the events as the server sent them, in no particular order. */
export const { selectAll: selectEventRecords } = adapter.getSelectors(
  state => state.catalog.events,
);

// Memoized, so an unchanged event keeps its identity and its row is not rendered again.
const joinEvent = weakMapMemoize((event, track, organizer) => ({ ...event, track, organizer }));

const compareTexts = (a, b) => Number(a > b) - Number(a < b);

const compareEvents = (a, b) =>
  compareTexts(a.firstDate, b.firstDate) ||
  compareTexts(a.start, b.start) ||
  compareTexts(a.id, b.id);

/** Selects every event with its `track` and `organizer`, earliest first. */
export const selectEvents = createSelector(
  [selectEventRecords, selectTracksById, selectOrganizersById],
  (events, tracks, organizers) =>
    events
      .map(event => joinEvent(event, tracks[event.trackId], organizers[event.organizerId]))
      .filter(event => event.track && event.organizer)
      .sort(compareEvents),
);

const selectEventsById = createSelector(
  [selectEvents],
  events => new Map(events.map(event => [event.id, event])),
);

export const selectEvent = (state, eventId) => selectEventsById(state).get(eventId);

/** Selects the events that are not past, including cancelled and postponed ones. */
export const selectUpcomingEvents = createSelector(
  [selectEvents, selectPhaseGetter],
  (events, getPhase) => events.filter(event => getPhase(event) !== 'past'),
);

export const selectOrganizerEvents = createSelector(
  [selectEvents, (state, organizerId) => organizerId],
  (events, organizerId) => events.filter(event => event.organizerId === organizerId),
);

/** Selects the records that the fields of a submission refer to by id. */
export const selectReferences = createSelector(
  [selectEventsById, selectOrganizersById, selectTracksById, selectChampionshipsById],
  (events, organizers, tracks, championships) => ({ events, organizers, tracks, championships }),
);
