import { sessionSchema, userSchema } from '@amberlap/shared';
import { baseApi } from './baseApi.js';

// The session slice holds the user, so none of these results is cached, reads included.
export const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation({ query: data => ({ url: '/auth/code', method: 'post', data }) }),
    verifyCode: build.mutation({
      query: data => ({ url: '/auth/verify', method: 'post', data, schema: sessionSchema }),
    }),
    fetchUser: build.mutation({ query: () => ({ url: '/me', schema: userSchema }) }),
    updateUser: build.mutation({
      query: data => ({ url: '/me', method: 'patch', data, schema: userSchema }),
      invalidatesTags: (user, error, changes) => (changes.displayName ? ['LapTime'] : []),
    }),
    deleteUser: build.mutation({ query: () => ({ url: '/me', method: 'delete' }) }),
  }),
}).endpoints;
