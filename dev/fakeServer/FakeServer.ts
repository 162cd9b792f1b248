import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../common/api/types';
import { REQUEST_TIMEOUT_MS } from '../../src/config/api';
import { FakeBusiness } from './FakeBusiness';
import { HttpError, type HttpRequest, type HttpResponse } from './http';
import { STAFF_ROUTES, type RouteHandler } from './routes';

const HEARTBEAT_INTERVAL_MS = 15_000;
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

export type Fault =
  | { type: 'delay'; delayMs: number }
  /** `dropResponse` commits the write, and then loses the connection. */
  | { type: 'dropRequest' | 'dropResponse' }
  /** The request never reaches the server, and fails only at the client's timeout. */
  | { type: 'stall' }
  | { type: 'refuse'; status: number; code: string };

export interface FakeAccount {
  email: string;
  password: string;
  session: Schemas['Session'];
  business: FakeBusiness;
}

export interface StreamSink {
  write(text: string): void;
  end(): void;
  fail(): void;
}

/** An in-memory API for Jest. A route is named like `POST /tickets/:id/skip`. */
export class FakeServer {
  /** Every request that reached the server, oldest first. */
  readonly requests: (HttpRequest & { route: string })[] = [];

  private isReachable = true;
  private readonly routes = { ...STAFF_ROUTES };
  private readonly faults = new Map<string, Fault & { remainingCount: number }>();
  private readonly accounts: FakeAccount[] = [];
  private readonly accountsByToken = new Map<string, FakeAccount>();
  private readonly responsesByKey = new Map<string, HttpResponse>();
  private readonly streams = new Map<StreamSink, FakeAccount>();

  /** With no `business`, the account owns a new one. Otherwise it is an attendant there. */
  createAccount(displayName: string, business?: FakeBusiness): FakeAccount {
    const ownBusiness: FakeBusiness =
      business ?? new FakeBusiness(() => this.sendSnapshots(ownBusiness));
    const user = {
      id: randomUUID(),
      email: `${displayName.toLowerCase()}@example.com`,
      displayName,
    };
    const role = business ? 'attendant' : 'owner';
    const account: FakeAccount = {
      email: user.email,
      password: 'fila-de-teste-42',
      session: {
        user,
        member: { uid: user.id, businessId: ownBusiness.settings.id, role, displayName },
      },
      business: ownBusiness,
    };
    this.accounts.push(account);
    return account;
  }

  /** Adds or replaces a route that needs a token. */
  setRoute(route: string, handler: RouteHandler): void {
    this.routes[route] = handler;
  }

  /** Applies `fault` to the route's next `requestCount` requests. */
  setFault(route: string, fault: Fault, requestCount = Infinity): void {
    this.faults.set(route, { ...fault, remainingCount: requestCount });
  }

  clearFaults(): void {
    this.faults.clear();
  }

  /** While unreachable, every request and open stream fails. */
  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable) {
      this.streams.forEach((_account, sink) => sink.fail());
      this.streams.clear();
    }
  }

  /** Stops writing to the open streams, and does not close them. */
  silenceStreams(): void {
    this.streams.clear();
  }

  revokeTokens(account: FakeAccount): void {
    for (const [token, owner] of this.accountsByToken) {
      if (owner === account) {
        this.accountsByToken.delete(token);
      }
    }
    for (const [sink, owner] of this.streams) {
      if (owner === account) {
        this.streams.delete(sink);
        sink.end();
      }
    }
  }

  /** Resolves to undefined when the connection is lost. */
  async handleRequest(request: HttpRequest): Promise<HttpResponse | undefined> {
    const route = `${request.method} ${request.path.replace(UUID_PATTERN, ':id')}`;
    const fault = this.isReachable ? this.takeFault(route) : undefined;
    if (!this.isReachable || fault?.type === 'dropRequest') {
      return undefined;
    }
    if (fault?.type === 'stall') {
      return new Promise((resolve) => setTimeout(() => resolve(undefined), REQUEST_TIMEOUT_MS));
    }
    this.requests.push({ ...request, route });
    if (fault?.type === 'refuse') {
      return new HttpError(fault.status, fault.code).response;
    }
    const response = this.runRoute(route, request);
    if (fault?.type === 'delay') {
      await new Promise((resolve) => setTimeout(resolve, fault.delayMs));
    }
    return fault?.type === 'dropResponse' ? undefined : response;
  }

  openStream(request: HttpRequest, sink: StreamSink): void {
    const account = this.getAccount(request);
    const scheduleHeartbeat = () =>
      setTimeout(() => {
        if (this.streams.has(sink)) {
          sink.write('event: heartbeat\ndata: {}\n\n');
          scheduleHeartbeat();
        }
      }, HEARTBEAT_INTERVAL_MS);
    this.streams.set(sink, account);
    this.sendSnapshots(account.business);
    scheduleHeartbeat();
  }

  private sendSnapshots(business: FakeBusiness): void {
    for (const [sink, account] of this.streams) {
      if (account.business === business) {
        sink.write(`event: snapshot\ndata: ${JSON.stringify(business.buildSnapshot())}\n\n`);
      }
    }
  }

  private takeFault(route: string): Fault | undefined {
    const fault = this.faults.get(route);
    if (!fault || fault.remainingCount === 0) {
      return undefined;
    }
    fault.remainingCount -= 1;
    return fault;
  }

  private getAccount({ token = '' }: HttpRequest): FakeAccount {
    const account = this.accountsByToken.get(token);
    if (!account) {
      throw new HttpError(401, token ? 'authentication_failed' : 'not_authenticated');
    }
    return account;
  }

  private runRoute(route: string, request: HttpRequest): HttpResponse {
    try {
      if (route === 'POST /auth/session') {
        return this.issueToken(request.body as Schemas['SignInRequest']);
      }
      const account = this.getAccount(request);
      if (route === 'DELETE /auth/session') {
        this.accountsByToken.delete(request.token ?? '');
        return { status: 204 };
      }
      return this.runStaffRoute(route, request, account);
    } catch (error) {
      if (error instanceof HttpError) {
        return error.response;
      }
      throw error;
    }
  }

  private runStaffRoute(route: string, request: HttpRequest, account: FakeAccount): HttpResponse {
    const handler = this.routes[route];
    if (!handler) {
      throw new HttpError(404, 'not_found');
    }
    const { path, query = {}, body, idempotencyKey = randomUUID() } = request;
    const id = UUID_PATTERN.exec(path)?.[0] ?? '';
    const response =
      this.responsesByKey.get(idempotencyKey) ??
      handler({ ...account, id, query, body: body as never });
    this.responsesByKey.set(idempotencyKey, response);
    return response;
  }

  private issueToken({ email, password }: Schemas['SignInRequest']): HttpResponse {
    const account = this.accounts.find(
      (item) => item.email === email && item.password === password,
    );
    if (!account) {
      throw new HttpError(400, 'invalid_credentials', 'password');
    }
    const body: Schemas['Token'] = { token: randomUUID() };
    this.accountsByToken.set(body.token, account);
    return { status: 200, body };
  }
}
