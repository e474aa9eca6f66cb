import { reviewItemSchema, submissionSchema } from '@amberlap/shared';
import { baseApi, buildListRequest, buildSaveRequest, buildUploadRequest } from './baseApi.js';

export const submissionsApi = baseApi.injectEndpoints({
  endpoints(build) {
    const buildMutation = query => build.mutation({ query, invalidatesTags: ['Submission'] });
    return {
      getOwnSubmissions: build.query({
        query: () => buildListRequest('/me/submissions', submissionSchema),
        providesTags: ['Submission'],
      }),
      submitApplication: buildMutation(data => ({ url: '/applications', method: 'post', data })),
      submitEvent: buildMutation(({ eventId, data }) => buildSaveRequest('/events', eventId, data)),
      submitCancellation: buildMutation(({ eventId, data }) => ({
        url: `/events/${eventId}/cancellation`,
        method: 'post',
        data,
      })),
      submitOrganizer: buildMutation(({ organizerId, data }) =>
        buildSaveRequest('/organizers', organizerId, data),
      ),
      submitMedia: buildMutation(({ parts, onProgress }) =>
        buildUploadRequest('/media', parts, onProgress),
      ),
      withdrawSubmission: buildMutation(submissionId => ({
        url: `/submissions/${submissionId}`,
        method: 'delete',
      })),
      getReviewItems: build.query({
        query: () => buildListRequest('/review', reviewItemSchema),
        providesTags: ['Submission'],
        keepUnusedDataFor: 0,
      }),
      approveSubmission: build.mutation({
        query: submissionId => ({ url: `/review/${submissionId}/approve`, method: 'post' }),
        invalidatesTags: ['Submission', 'Event', 'Organizer'],
      }),
      rejectSubmission: buildMutation(({ submissionId, data }) => ({
        url: `/review/${submissionId}/reject`,
        method: 'post',
        data,
      })),
    };
  },
}).endpoints;
