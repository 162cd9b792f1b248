import type { Schemas } from '../../common/api/types';
import { baseApi } from './baseApi';

const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    changePassword: build.mutation<void, Schemas['PasswordChangeRequest']>({
      query: (body) => ({ method: 'POST', url: '/auth/password', body }),
    }),
    deleteAccount: build.mutation<void, Schemas['AccountDeletionRequest']>({
      query: (body) => ({ method: 'POST', url: '/auth/delete-account', body }),
    }),
  }),
});

export const { useChangePasswordMutation, useDeleteAccountMutation } = accountApi;
