import type { paths } from '../../../common/api/schema';

export const API_BASE_PATH = '/api/v1';
const REQUEST_TIMEOUT_MS = 15_000;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWithMethod<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type Json<T> = T extends { content: { 'application/json': infer Body } } ? Body : undefined;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? Json<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

type RequestOptions<Operation> = Operation extends {
  parameters: infer Parameters;
  requestBody?: infer Body;
}
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')> & {
      body?: Json<Body>;
      bearerToken?: string;
      idempotencyKey?: string;
    }
  : never;

interface UntypedOptions {
  path?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
  bearerToken?: string;
  idempotencyKey?: string;
}

type ErrorDetail = { code: string; attr?: string | null };

/** A request that failed. `status` is 0 when no complete response arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly details: ErrorDetail[] = [],
  ) {
    super(`API request failed with status ${status}`);
  }

  /** The code of the first error, such as `queue_full`. */
  get code(): string | undefined {
    return this.details[0]?.code;
  }

  getFieldCode(fieldName: string): string | undefined {
    return this.details.find((detail) => detail.attr === fieldName)?.code;
  }
}

function buildUrl(template: string, { path = {}, query }: UntypedOptions): string {
  const pathname = template.replace(/{(\w+)}/g, (_, name: string) =>
    encodeURIComponent(path[name] ?? ''),
  );
  return `${API_BASE_PATH}${pathname}${query ? `?${new URLSearchParams(query)}` : ''}`;
}

export function createAuthorizationHeader(bearerToken?: string): Record<string, string> {
  return bearerToken ? { Authorization: `Bearer ${bearerToken}` } : {};
}

async function sendRequest(method: Method, template: string, options: UntypedOptions) {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(buildUrl(template, options), {
      method: method.toUpperCase(),
      headers: {
        'Content-Type': 'application/json',
        ...createAuthorizationHeader(options.bearerToken),
        ...(options.idempotencyKey && { 'Idempotency-Key': options.idempotencyKey }),
      },
      body: JSON.stringify(options.body),
      cache: 'no-store',
      signal: abortController.signal,
    });
    // A 204 has no body, and a proxy's 502 has an HTML one.
    const hasJson =
      response.status !== 204 && response.headers.get('Content-Type')?.includes('json');
    return { response, body: (hasJson ? await response.json() : undefined) as unknown };
  } catch {
    throw new ApiError(0);
  } finally {
    clearTimeout(timer);
  }
}

/** Calls one operation of the OpenAPI schema. Rejects with `ApiError`. */
export async function callApi<M extends Method, P extends PathWithMethod<M>>(
  method: M,
  template: P,
  options: RequestOptions<paths[P][M]>,
): Promise<ResponseBody<paths[P][M]>> {
  const { response, body } = await sendRequest(method, template, options as UntypedOptions);
  if (!response.ok) {
    throw new ApiError(response.status, (body as { errors?: ErrorDetail[] } | undefined)?.errors);
  }
  return body as ResponseBody<paths[P][M]>;
}

/** Narrows a caught value to `ApiError`, and rethrows anything else, which is a defect. */
export function requireApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  throw error;
}
