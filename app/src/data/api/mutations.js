import { listedSubmissionSchema, sessionSchema } from '@amberlap/shared';
import { z } from 'zod';

const UPLOAD_TIMEOUT_MS = 5 * 60 * 1000;

/** A multipart request with the non-null `parts`. `onProgress` receives a number from 0 to 1. */
function buildUploadRequest(url, parts, onProgress) {
  const data = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    if (value !== null) data.append(name, value);
  }
  return {
    url,
    method: 'post',
    data,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  };
}

const listLapTimeTags = (result, error, { trackId }) =>
  error ? [] : ['OwnLapTime', { type: 'Leaderboard', id: trackId }];

/** The RTK Query definitions of the writes that a form or dialog waits for. */
export const MUTATIONS = {
  requestCode: { query: data => ({ url: '/auth/code', method: 'post', data }) },
  verifyCode: {
    query: data => ({ url: '/auth/verify', method: 'post', data, schema: sessionSchema }),
  },
  deleteUser: { query: () => ({ url: '/me', method: 'delete' }) },
  saveDisplayName: {
    query: displayName => ({ url: '/me', method: 'patch', data: { displayName } }),
    invalidatesTags: ['Leaderboard'],
  },

  saveLapTime: {
    query: ({ trackId, data }) => ({ url: `/laptimes/${trackId}`, method: 'put', data }),
    invalidatesTags: listLapTimeTags,
  },
  deleteOwnLapTime: {
    query: ({ trackId }) => ({ url: `/laptimes/${trackId}`, method: 'delete' }),
    invalidatesTags: listLapTimeTags,
  },

  sendSubmission: {
    query: request => ({ method: 'post', ...request, schema: listedSubmissionSchema }),
  },
  submitMedia: {
    query: ({ parts, onProgress }) => buildUploadRequest('/media', parts, onProgress),
    invalidatesTags: (result, error) => (error ? [] : ['OwnSubmission']),
  },
  uploadLogo: {
    query: ({ organizerId, file, onProgress }) => ({
      ...buildUploadRequest(`/organizers/${organizerId}/logo`, { file }, onProgress),
      schema: z.object({ path: z.string() }),
    }),
  },
  withdrawSubmission: {
    query: submissionId => ({ url: `/submissions/${submissionId}`, method: 'delete' }),
    invalidatesTags: ['OwnSubmission'],
  },
  removeMember: {
    query: ({ organizerId, userId }) => ({
      url: `/organizers/${organizerId}/members/${userId}`,
      method: 'delete',
    }),
    invalidatesTags: ['Member'],
  },

  decideSubmission: {
    query: ({ submissionId, decision, data }) => ({
      url: `/review/${submissionId}/${decision}`,
      method: 'post',
      data,
    }),
  },
  saveRecord: {
    query: ({ collection, recordId, data }) =>
      recordId
        ? { url: `/${collection}/${recordId}`, method: 'put', data }
        : { url: `/${collection}`, method: 'post', data },
  },
  deleteRecord: {
    query: ({ collection, recordId }) => ({ url: `/${collection}/${recordId}`, method: 'delete' }),
  },
  deleteMedia: {
    query: ({ mediaId }) => ({ url: `/media/${mediaId}`, method: 'delete' }),
    invalidatesTags: (result, error, { eventId }) => [{ type: 'Media', id: eventId }],
  },
  deleteLapTime: {
    query: ({ trackId, userId }) => ({ url: `/laptimes/${trackId}/${userId}`, method: 'delete' }),
    invalidatesTags: ['Leaderboard'],
  },
  setSuspension: {
    query: ({ userId, isSuspended }) => ({
      url: `/users/${userId}/suspension`,
      method: isSuspended ? 'put' : 'delete',
    }),
    invalidatesTags: ['Leaderboard', 'Review', 'Suspension'],
  },
};
