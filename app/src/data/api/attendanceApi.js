import { attendanceResultSchema, eventDetailSchema } from '@amberlap/shared';
import { baseApi, buildListRequest } from './baseApi.js';

export const attendanceApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // It has no tag: reminders need this list without a screen, so refreshAttendance fetches it.
    getAttendedEvents: build.query({
      query: userId => buildListRequest(`/users/${userId}/attendance`, eventDetailSchema),
    }),
    setAttendance: build.mutation({
      query: ({ event, isAttending }) => ({
        url: `/events/${event.id}/attendance`,
        method: isAttending ? 'put' : 'delete',
        schema: attendanceResultSchema,
      }),
    }),
  }),
}).endpoints;
