import { MIN_SEASON } from '@amberlap/shared';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { eventsApi } from './api/eventsApi.js';
import { organizersApi } from './api/organizersApi.js';
import { submissionsApi } from './api/submissionsApi.js';
import { tracksApi } from './api/tracksApi.js';
import { EVENT_ENDPOINTS } from './slices/queryCache.js';
import { useCachedQuery, useOwnQuery, useRecordQuery } from './useCachedQuery.js';

const ORGANIZER_ENDPOINTS = ['getOrganizer', 'getOrganizers'];

/** `data` may be a summary, which lacks the extra fields of eventDetailSchema. */
export const useEventQuery = eventId =>
  useRecordQuery(eventsApi.getEvent, eventId, EVENT_ENDPOINTS);

export const useOrganizerQuery = organizerId =>
  useRecordQuery(organizersApi.getOrganizer, organizerId, ORGANIZER_ENDPOINTS);

/** A moderator can decide at any time, so each screen that shows submissions refetches them. */
export const useOwnSubmissionsQuery = () =>
  useOwnQuery(submissionsApi.getOwnSubmissions, { refetchOnMountOrArgChange: true });

/** Queries all seasons at once, so every tab of an organizer's page works offline once seen. */
export const useOrganizerEventsQuery = organizerId =>
  useCachedQuery(
    eventsApi.getEvents,
    organizerId ? { organizerId, from: `${MIN_SEASON}-01-01` } : skipToken,
  );

/** Queries the records that an event refers to by id, as input for combineQueries. */
export const useEventReferenceQueries = () => ({
  tracks: useCachedQuery(tracksApi.getTracks),
  organizers: useCachedQuery(organizersApi.getOrganizers),
  championships: useCachedQuery(eventsApi.getChampionships),
});
