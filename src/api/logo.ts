import type { Schemas } from '../../common/api/types';
import { baseApi, invalidateOnSuccess } from './baseApi';
import type { Business } from './business';

/** An image over mobile data takes longer than the default request timeout. */
const UPLOAD_TIMEOUT_MS = 60_000;

const invalidatesTags = invalidateOnSuccess('Business');

const logoApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    uploadLogo: build.mutation<Business, Schemas['LogoUploadRequest']>({
      query: (body) => ({ method: 'PUT', url: '/business/logo', body, timeout: UPLOAD_TIMEOUT_MS }),
      invalidatesTags,
    }),
    deleteLogo: build.mutation<Business, void>({
      query: () => ({ method: 'DELETE', url: '/business/logo' }),
      invalidatesTags,
    }),
  }),
});

export const { useUploadLogoMutation, useDeleteLogoMutation } = logoApi;
