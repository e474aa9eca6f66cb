import axios from 'axios';
import { connectionLost } from './slices/connection.js';
import { selectToken } from './slices/session.js';

const REQUEST_TIMEOUT_MS = 10_000;
// 511 is a captive portal's "network authentication required".
const OFFLINE_STATUSES = [502, 503, 504, 511];

export const createHttpClient = apiUrl =>
  axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

export const buildAuthorizationHeaders = token => ({ Authorization: `Bearer ${token}` });

// No API route that the app calls returns HTML; a captive portal does.
const isHtml = response => /html/.test(response.headers['content-type']);

function isConnectionFailure({ config, response }) {
  // Android reports an unreadable file as a network error, so a FormData request does not count.
  if (!response) return !(config?.data instanceof FormData);
  return config.method === 'get' && OFFLINE_STATUSES.includes(response.status);
}

/** Adds the session token to requests, and reports lost connections and expired sessions. */
export function connectHttpClient(httpClient, store, onSessionExpired) {
  httpClient.interceptors.request.use(
    config => {
      const token = selectToken(store.getState());
      if (token) config.headers.set(buildAuthorizationHeaders(token));
      return config;
    },
    null,
    // A request belongs to the session that is current when it is made.
    { synchronous: true },
  );

  httpClient.interceptors.response.use(response => {
    if (isHtml(response))
      throw new Error(`expected JSON from ${response.config.url}, received HTML`);
    return response;
  });

  httpClient.interceptors.response.use(null, error => {
    if (isConnectionFailure(error)) store.dispatch(connectionLost());

    const { Authorization } = buildAuthorizationHeaders(selectToken(store.getState()));
    const isCurrentSession = error.config?.headers.Authorization === Authorization;
    if (isCurrentSession && error.response?.data?.code === 'UNAUTHENTICATED') onSessionExpired();
    throw error;
  });
}

/**
 * Sends an axios request. Resolves to `{ data }`, parsed with `schema`, or to `{ error }`, which has
 * the `status` and the fields of the API's error response. Without a response, `status` is undefined.
 */
export async function sendRequest(httpClient, { schema, ...config }) {
  try {
    const response = await httpClient.request(config);
    return { data: schema ? schema.parse(response.data) : null };
  } catch ({ response }) {
    const isApiError = response?.data?.code !== undefined;
    return { error: { ...(isApiError && response.data), status: response?.status } };
  }
}
