import { organizerSchema } from '@amberlap/shared';
import { z } from 'zod';
import { baseApi, buildListRequest, buildUploadRequest } from './baseApi.js';

export const organizersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getOrganizers: build.query({
      query: () => buildListRequest('/organizers', organizerSchema),
      providesTags: ['Organizer'],
    }),
    getOrganizer: build.query({
      query: organizerId => ({ url: `/organizers/${organizerId}`, schema: organizerSchema }),
      providesTags: ['Organizer'],
    }),
    uploadLogo: build.mutation({
      query: ({ organizerId, file, onProgress }) => ({
        ...buildUploadRequest(`/organizers/${organizerId}/logo`, { file }, onProgress),
        schema: z.object({ path: z.string() }),
      }),
    }),
  }),
}).endpoints;
