import { lapTimeSchema, statisticsSchema, trackDetailSchema, trackSchema } from '@amberlap/shared';
import { baseApi, buildListRequest, buildSaveRequest } from './baseApi.js';

export const tracksApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getTracks: build.query({
      query: () => buildListRequest('/tracks', trackSchema),
      providesTags: ['Track'],
    }),
    getTrack: build.query({
      query: trackId => ({ url: `/tracks/${trackId}`, schema: trackDetailSchema }),
      providesTags: ['Track', 'LapTime'],
    }),
    saveTrack: build.mutation({
      query: ({ trackId, data }) => buildSaveRequest('/tracks', trackId, data),
      invalidatesTags: ['Track', 'Event'],
    }),
    getOwnLapTimes: build.query({
      query: () => buildListRequest('/me/laptimes', lapTimeSchema),
      providesTags: ['LapTime'],
    }),
    saveLapTime: build.mutation({
      query: ({ trackId, data }) => ({ url: `/laptimes/${trackId}`, method: 'put', data }),
      invalidatesTags: ['LapTime'],
    }),
    deleteOwnLapTime: build.mutation({
      query: trackId => ({ url: `/laptimes/${trackId}`, method: 'delete' }),
      invalidatesTags: ['LapTime'],
    }),
    deleteLapTime: build.mutation({
      query: ({ trackId, userId }) => ({ url: `/laptimes/${trackId}/${userId}`, method: 'delete' }),
      invalidatesTags: ['LapTime'],
    }),
    getStatistics: build.query({
      query: season => ({ url: '/stats', params: { season }, schema: statisticsSchema }),
      providesTags: ['Event', 'LapTime'],
    }),
  }),
}).endpoints;
