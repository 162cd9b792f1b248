import axios, { type AxiosRequestConfig } from 'axios';
import { v4 as createUuid } from 'uuid';

import { API_BASE_PATH, REQUEST_TIMEOUT_MS } from '../config/api';
import { isOutcomeUnknown, toApiError, type ApiError } from './errors';

export interface ApiRequest extends Pick<AxiosRequestConfig, 'responseType' | 'timeout'> {
  /** Relative to `API_BASE_PATH`. */
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: Record<string, string | number | undefined>;
  body?: unknown;
  /** Defaults to one key per user action, for a signed-in write. */
  idempotencyKey?: string;
}

export type ApiResult<Data> = { data: Data; error?: undefined } | { error: ApiError };

export interface ApiClient {
  serverUrl: string;
  sendRequest<Data>(request: ApiRequest, token: string | null): Promise<ApiResult<Data>>;
}

export function createApiClient(serverUrl: string): ApiClient {
  const http = axios.create({ baseURL: serverUrl + API_BASE_PATH, timeout: REQUEST_TIMEOUT_MS });
  let unansweredPost: { fingerprint: string; idempotencyKey: string } | undefined;

  async function send<Data>(request: ApiRequest, token: string | null): Promise<ApiResult<Data>> {
    const { body, idempotencyKey, ...config } = request;
    try {
      const { data } = await http.request<Data>({
        ...config,
        data: body,
        headers: {
          Authorization: token ? `Bearer ${token}` : undefined,
          'Idempotency-Key': idempotencyKey,
        },
      });
      return { data };
    } catch (error) {
      return { error: toApiError(error) };
    }
  }

  /**
   * A user who repeats a POST that got no answer is retrying the same action, so the request keeps
   * its Idempotency-Key and the server applies it once. Any other write ends that action.
   */
  async function sendRequest<Data>(
    request: ApiRequest,
    token: string | null,
  ): Promise<ApiResult<Data>> {
    const { method = 'GET', url, body } = request;
    if (method === 'GET' || token === null) {
      return send(request, token);
    }
    const fingerprint = JSON.stringify([method, url, body]);
    const idempotencyKey =
      request.idempotencyKey ??
      (unansweredPost?.fingerprint === fingerprint ? unansweredPost.idempotencyKey : createUuid());
    const result = await send<Data>({ ...request, idempotencyKey }, token);
    const isUnanswered = method === 'POST' && result.error && isOutcomeUnknown(result.error);
    unansweredPost = isUnanswered ? { fingerprint, idempotencyKey } : undefined;
    return result;
  }

  return { serverUrl, sendRequest };
}
