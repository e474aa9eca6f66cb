import { createApi } from '@reduxjs/toolkit/query/react';
import { sendRequest } from '../httpClient.js';
import { MUTATIONS } from './mutations.js';
import { QUERIES } from './queries.js';

const UNUSED_RESULT_SECONDS = 60;

function buildEndpoints(build) {
  const queries = Object.entries(QUERIES).map(([name, definition]) => {
    const keepUnusedDataFor = definition.isStored ? Infinity : UNUSED_RESULT_SECONDS;
    return [name, build.query({ ...definition, keepUnusedDataFor })];
  });
  const mutations = Object.entries(MUTATIONS).map(([name, definition]) => [
    name,
    build.mutation(definition),
  ]);
  return Object.fromEntries([...queries, ...mutations]);
}

// Invalidating a tag deletes the results that no screen shows, including stored ones, so a mutation
// invalidates only the results that it makes wrong.
export const api = createApi({
  baseQuery: (request, { extra }) => sendRequest(extra.httpClient, request),
  tagTypes: [
    'Leaderboard',
    'Media',
    'Member',
    'OwnLapTime',
    'OwnSubmission',
    'Review',
    'Suspension',
  ],
  endpoints: buildEndpoints,
});

/** Returns a thunk that sends the mutation `name` and resolves to `{ data }` or `{ error }`. */
export const callMutation = (name, argument) =>
  api.endpoints[name].initiate(argument, { track: false });
