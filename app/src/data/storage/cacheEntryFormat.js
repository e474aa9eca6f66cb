import {
  championshipSchema,
  eventDetailSchema,
  eventSummarySchema,
  lapTimeSchema,
  organizerSchema,
  organizerSummarySchema,
  statisticsSchema,
  submissionSchema,
  trackDetailSchema,
  trackSchema,
  trackSummarySchema,
} from '@amberlap/shared';
import { z } from 'zod';

// An event list repeats a few tracks and organizers, which are a third of its size. Storing each
// once keeps a list of 3,000 events below the size that Android can read.
function packEvents(events) {
  const tracks = {};
  const organizers = {};
  const items = events.map(({ track, organizer, ...event }) => {
    tracks[track.id] = track;
    organizers[organizer.id] = organizer;
    return event;
  });
  return { items, tracks, organizers };
}

const packedEventsSchema = z
  .object({
    items: z.array(eventSummarySchema.omit({ track: true, organizer: true })),
    tracks: z.record(z.string(), trackSummarySchema),
    organizers: z.record(z.string(), organizerSummarySchema),
  })
  .transform(({ items, tracks, organizers }) =>
    items.map(event =>
      Object.assign(event, {
        track: tracks[event.trackId],
        organizer: organizers[event.organizerId],
      }),
    ),
  )
  .refine(events => events.every(event => event.track && event.organizer));

const STORED_DATA_SCHEMAS = {
  getEvents: packedEventsSchema,
  getEvent: eventDetailSchema,
  getOrganizers: z.array(organizerSchema),
  getOrganizer: organizerSchema,
  getTracks: z.array(trackSchema),
  getTrack: trackDetailSchema,
  getChampionships: z.array(championshipSchema),
  getStatistics: statisticsSchema,
  getAttendedEvents: z.array(eventDetailSchema),
  getOwnLapTimes: z.array(lapTimeSchema),
  getOwnSubmissions: z.array(submissionSchema),
};

export const isCachedEndpoint = endpointName => endpointName in STORED_DATA_SCHEMAS;

export const serializeEntry = ({ endpointName, data, receivedAt }) =>
  JSON.stringify({
    endpointName,
    receivedAt,
    data: endpointName === 'getEvents' ? packEvents(data) : data,
  });

/** The inverse of serializeEntry. Throws if `text` does not match its endpoint's schema. */
export function parseEntry(text) {
  const { endpointName, receivedAt, data } = JSON.parse(text);
  return {
    endpointName,
    receivedAt,
    data: Object.freeze(STORED_DATA_SCHEMAS[endpointName].parse(data)),
  };
}
