import type { Schemas } from '../../common/api/types';

export interface HttpRequest {
  method: string;
  /** Relative to the API's base path, with no query string. */
  path: string;
  query?: Record<string, string>;
  token?: string;
  idempotencyKey?: string;
  body?: unknown;
}

export interface HttpResponse {
  status: number;
  body?: unknown;
}

/** Resolves to undefined when the connection is lost. */
export type SendRequest = (request: HttpRequest) => Promise<HttpResponse | undefined>;

export class HttpError extends Error {
  readonly response: HttpResponse;

  constructor(status: number, code: string, attr?: string) {
    super(`The request was refused with status ${status} and code ${code}.`);
    const clientErrorType = attr ? 'validation_error' : 'client_error';
    const body: Schemas['ErrorResponse'] = {
      type: status >= 500 ? 'server_error' : clientErrorType,
      errors: [{ code, detail: this.message, attr: attr ?? null }],
    };
    this.response = { status, body };
  }
}
