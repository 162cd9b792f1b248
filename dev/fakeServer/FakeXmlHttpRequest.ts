import { API_BASE_PATH } from '../../src/config/api';
import type { FakeServer } from './FakeServer';
import type { HttpRequest } from './http';

type Listener = (() => void) | null;

/** Connects axios and react-native-sse, both unmodified, to a `FakeServer`. */
export class FakeXmlHttpRequest {
  static readonly LOADING = 3;
  static readonly DONE = 4;
  /** With no server, every request fails as it does with no network. */
  static server: FakeServer | undefined;

  readyState = 0;
  status = 0;
  responseText = '';
  onreadystatechange: Listener = null;
  onloadend: Listener = null;
  onerror: Listener = null;

  private method = 'GET';
  private url = '';
  private headers: Record<string, string> = {};
  private isAborted = false;

  open(method: string, url: string): void {
    this.method = method;
    this.url = url;
  }

  setRequestHeader(name: string, value: string): void {
    this.headers[name.toLowerCase()] = value;
  }

  getAllResponseHeaders(): string {
    return '';
  }

  abort(): void {
    this.isAborted = true;
  }

  async send(body?: string | null): Promise<void> {
    const url = new URL(this.url, 'http://localhost');
    const request: HttpRequest = {
      method: this.method,
      path: url.pathname.replace(API_BASE_PATH, ''),
      query: Object.fromEntries(url.searchParams),
      token: this.headers.authorization?.replace('Bearer ', ''),
      idempotencyKey: this.headers['idempotency-key'],
      body: body ? JSON.parse(body) : undefined,
    };
    const server = FakeXmlHttpRequest.server;
    const response = await server?.handleRequest(request);

    if (!server || !response) {
      this.onerror?.();
    } else if (response.status === 200 && request.path.endsWith('/events')) {
      // Timers deliver stream events, as a network would, after the call that caused them.
      server.openStream(request, {
        write: (text) => setTimeout(() => this.receive(200, text, FakeXmlHttpRequest.LOADING)),
        end: () => setTimeout(() => this.receive(200, '', FakeXmlHttpRequest.DONE)),
        fail: () => setTimeout(() => !this.isAborted && this.onerror?.()),
      });
    } else {
      this.receive(response.status, JSON.stringify(response.body) ?? '', FakeXmlHttpRequest.DONE);
      this.onloadend?.();
    }
  }

  private receive(status: number, text: string, readyState: number): void {
    if (!this.isAborted) {
      this.status = status;
      this.responseText += text;
      this.readyState = readyState;
      this.onreadystatechange?.();
    }
  }
}
