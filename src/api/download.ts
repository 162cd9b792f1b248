import { baseApi } from './baseApi';
import type { ApiRequest } from './client';
import { createLocalError } from './errors';

const DOWNLOAD_TIMEOUT_MS = 60_000;

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onerror = () => reject(reader.error);
    reader.onload = () => resolve(String(reader.result).replace(/^data:[^,]*,/, ''));
    reader.readAsDataURL(blob);
  });
}

const downloadApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Resolves to a server file in base64. It is a mutation so that the file is never cached. */
    downloadFile: build.mutation<string, Pick<ApiRequest, 'url' | 'params'>>({
      async queryFn(request, _queryApi, _options, sendRequest) {
        const { data, error } = await sendRequest({
          ...request,
          responseType: 'blob',
          timeout: DOWNLOAD_TIMEOUT_MS,
        });
        if (error) {
          return { error };
        }
        return encodeBase64(data as Blob).then(
          (base64Content) => ({ data: base64Content }),
          () => ({ error: createLocalError('unknown') }),
        );
      },
    }),
  }),
});

export const { useDownloadFileMutation } = downloadApi;
