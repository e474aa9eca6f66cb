import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { selectAttendeeCount } from '../../data/slices/attendeeCounts.js';
import { selectEvent } from '../../data/slices/catalog.js';
import { useScreenQuery } from '../../hooks/queryHooks.js';
import { refreshAttendeeCounts } from '../../services/accountReads.js';
import { synchronizeEvents } from '../../services/catalog.js';

/** Queries the event's media. A response that disagrees with the store starts a synchronization. */
export function useEventMedia(eventId) {
  const store = useStore();
  const query = useScreenQuery('getEventExtras', eventId);

  const { data, error, isFetching } = query;
  useEffect(() => {
    if (isFetching) return;
    const state = store.getState();
    const isOutdated = error
      ? error.code === 'NOT_FOUND'
      : data.revision !== selectEvent(state, eventId)?.revision;
    if (isOutdated) store.dispatch(synchronizeEvents());
    if (!error && data.attendeeCount !== selectAttendeeCount(state, eventId))
      store.dispatch(refreshAttendeeCounts());
  }, [store, eventId, data, error, isFetching]);

  return query;
}
