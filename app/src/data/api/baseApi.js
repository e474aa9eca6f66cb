import { createListSchema } from '@amberlap/shared';
import { createApi } from '@reduxjs/toolkit/query/react';

const UPLOAD_TIMEOUT_MS = 5 * 60 * 1000;
const REFETCH_AGE_SECONDS = 30;

export const ALL_TAGS = ['Event', 'Organizer', 'Track', 'Championship', 'LapTime', 'Submission'];

/**
 * Sends an axios request and parses the response with `schema`. An error is `{ status, code,
 * fieldErrors }`, whose values are undefined if the API did not respond.
 */
async function sendRequest({ schema, ...config }, { extra: { httpClient } }) {
  const meta = { requestedAt: Date.now() };
  try {
    const response = await httpClient.request(config);
    // Immer does not traverse a frozen value, which saves a pass over every list.
    return { data: schema ? Object.freeze(schema.parse(response.data)) : null, meta };
  } catch ({ response }) {
    const { code, fieldErrors } = response?.data ?? {};
    return { error: { status: response?.status, code, fieldErrors }, meta };
  }
}

/** A request whose result is the array in `{ items }`. */
export const buildListRequest = (url, itemSchema) => ({
  url,
  schema: createListSchema(itemSchema).transform(list => list.items),
});

/** A request that updates the record `recordId`, or creates one if `recordId` is undefined. */
export const buildSaveRequest = (collectionUrl, recordId, data) =>
  recordId
    ? { url: `${collectionUrl}/${recordId}`, method: 'put', data }
    : { url: collectionUrl, method: 'post', data };

/** A multipart request with the non-null `parts`. `onProgress` receives a number from 0 to 1. */
export function buildUploadRequest(url, parts, onProgress) {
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

export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: ALL_TAGS,
  refetchOnMountOrArgChange: REFETCH_AGE_SECONDS,
  endpoints: () => ({}),
});
