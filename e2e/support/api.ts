import { SERVER_URL } from './environment';

export type ApiClient = ReturnType<typeof createApiClient>;

/** Each method takes a path under `/api/v1`, resolves to the JSON body, and rejects unless 2xx. */
export function createApiClient(token?: string) {
  async function sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(`${SERVER_URL}/api/v1${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }

  return {
    get: <Result>(path: string) => sendRequest<Result>('GET', path),
    post: <Result>(path: string, body?: object) => sendRequest<Result>('POST', path, body),
    put: <Result>(path: string, body: object) => sendRequest<Result>('PUT', path, body),
    patch: <Result>(path: string, body: object) => sendRequest<Result>('PATCH', path, body),
    delete: (path: string) => sendRequest<null>('DELETE', path),
  };
}

export const anonymousApi = createApiClient();
