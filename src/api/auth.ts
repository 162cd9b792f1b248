import type { Schemas } from '../../common/api/types';
import { baseApi, invalidateOnSuccess } from './baseApi';

export type Session = Schemas['Session'];

/** Sign-in, sign-up and sign-out change the token, so they are thunks in `features/auth`. */
export const authApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSession: build.query<Session, void>({
      query: () => ({ url: '/auth/session' }),
      providesTags: ['Session'],
    }),
    acceptInvite: build.mutation<Schemas['Business'], { inviteCode: string }>({
      query: (body) => ({ method: 'POST', url: '/invites/accept', body }),
      invalidatesTags: invalidateOnSuccess('Session', 'Business', 'Board'),
    }),
  }),
});

export const { useGetSessionQuery, useAcceptInviteMutation } = authApi;
