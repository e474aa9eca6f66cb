import { championshipSchema, eventDetailSchema, eventPageSchema } from '@amberlap/shared';
import { baseApi, buildListRequest } from './baseApi.js';

async function fetchAllPages(filter, sendRequest) {
  const meta = { requestedAt: Date.now() };
  const events = [];
  let cursor;
  do {
    const { data: page, error } = await sendRequest({
      url: '/events',
      params: { ...filter, cursor },
      schema: eventPageSchema,
    });
    if (error) return { error };
    events.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { data: Object.freeze(events), meta };
}

export const eventsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // Without a filter, the live and future events.
    getEvents: build.query({
      queryFn: (filter, api, options, sendRequest) => fetchAllPages(filter, sendRequest),
      providesTags: ['Event'],
    }),
    getEvent: build.query({
      query: eventId => ({ url: `/events/${eventId}`, schema: eventDetailSchema }),
      providesTags: ['Event'],
    }),
    deleteMedia: build.mutation({
      query: mediaId => ({ url: `/media/${mediaId}`, method: 'delete' }),
      invalidatesTags: ['Event'],
    }),
    getChampionships: build.query({
      query: () => buildListRequest('/championships', championshipSchema),
      providesTags: ['Championship'],
    }),
    createChampionship: build.mutation({
      query: data => ({ url: '/championships', method: 'post', data }),
      invalidatesTags: ['Championship'],
    }),
  }),
}).endpoints;
