import {
  createListSchema,
  createPageSchema,
  eventExtrasSchema,
  lapTimeSchema,
  listedSubmissionSchema,
  pendingChangeSchema,
  reviewItemSchema,
  statisticsSchema,
  trackExtrasSchema,
  userSummarySchema,
} from '@amberlap/shared';
import { z } from 'zod';

const submissionPageSchema = createPageSchema(listedSubmissionSchema);
const reviewPageSchema = createPageSchema(reviewItemSchema).extend({ totalCount: z.int() });

const buildListRequest = (url, itemSchema) => ({
  url,
  schema: createListSchema(itemSchema).transform(list => list.items),
});

async function fetchOwnSubmissions(sendRequest) {
  const submissions = [];
  let cursor;
  do {
    const request = { url: '/me/submissions', params: { cursor }, schema: submissionPageSchema };
    const { data: page, error } = await sendRequest(request);
    if (error) return { error };
    submissions.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { data: submissions };
}

/**
 * The RTK Query definitions of the reads outside the catalog.
 * - `isStored`: the result survives a restart.
 * - `isPrivate`: it needs a session, and is removed when the session ends.
 * - `isVolatile`: a screen refetches it at every focus, however recent it is.
 */
export const QUERIES = {
  getEventExtras: {
    query: eventId => ({ url: `/events/${eventId}`, schema: eventExtrasSchema }),
    providesTags: (data, error, id) => [{ type: 'Media', id }],
    isStored: true,
    isVolatile: true,
  },
  getTrackExtras: {
    query: trackId => ({ url: `/tracks/${trackId}`, schema: trackExtrasSchema }),
    providesTags: (data, error, id) => [{ type: 'Leaderboard', id }],
    isStored: true,
  },
  getStatistics: {
    query: season => ({ url: '/stats', params: { season }, schema: statisticsSchema }),
    providesTags: [{ type: 'Leaderboard', id: 'statistics' }],
    isStored: true,
    isVolatile: true,
  },
  getOperator: {
    query: () => ({ url: '/operator', schema: z.object({ supportEmail: z.string() }) }),
    isStored: true,
  },
  getOwnLapTimes: {
    query: () => buildListRequest('/me/laptimes', lapTimeSchema),
    providesTags: ['OwnLapTime'],
    isStored: true,
    isPrivate: true,
  },
  getOwnSubmissions: {
    queryFn: (argument, api, options, sendRequest) => fetchOwnSubmissions(sendRequest),
    providesTags: ['OwnSubmission'],
    isStored: true,
    isPrivate: true,
    isVolatile: true,
  },
  getPendingChanges: {
    query: id => buildListRequest(`/organizers/${id}/pending-changes`, pendingChangeSchema),
    isPrivate: true,
    isVolatile: true,
  },
  getMembers: {
    query: id => buildListRequest(`/organizers/${id}/members`, userSummarySchema),
    providesTags: ['Member'],
    isPrivate: true,
    isVolatile: true,
  },
  getReviewPage: {
    query: limit => ({ url: '/review', params: { limit }, schema: reviewPageSchema }),
    providesTags: ['Review'],
    isPrivate: true,
    isVolatile: true,
  },
  getSuspendedUsers: {
    query: () => buildListRequest('/suspensions', userSummarySchema),
    providesTags: ['Suspension'],
    isPrivate: true,
    isVolatile: true,
  },
};
