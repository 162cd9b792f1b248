import type { Schemas } from '../../common/api/types';
import { getCurrentLanguage } from '../i18n';
import { baseApi } from './baseApi';

/** Confirming a reset signs the user in, so it is a thunk in `features/auth`. */
const passwordResetApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestPasswordReset: build.mutation<void, Pick<Schemas['PasswordResetRequest'], 'email'>>({
      query: ({ email }) => ({
        method: 'POST',
        url: '/auth/password-reset',
        body: { email, language: getCurrentLanguage() },
      }),
    }),
  }),
});

export const { useRequestPasswordResetMutation } = passwordResetApi;
