import axios, { AxiosError, type AxiosResponse } from 'axios';

import type { Schemas } from '../../common/api/types';
import { HttpError, type HttpResponse } from '../fakeServer/http';

type RouteHandler = (body: never) => HttpResponse | undefined;

interface AccountOptions {
  /** Null for a user who belongs to no business. */
  role?: Schemas['Member']['role'] | null;
  businessName?: string;
}

const respondWith = (body: unknown) => () => ({ status: 200, body });
export const refuseWith = (code: string, attr?: string) => () =>
  new HttpError(400, code, attr).response;

/**
 * Answers the account routes that the fake server leaves out. A test replaces entries of `routes`
 * and reads `writes`. A route with no handler, or no response, fails as with no network.
 */
export function stubAccountApi({ role = 'owner', businessName = 'Aurora' }: AccountOptions = {}) {
  const business: Schemas['Business'] = {
    id: 'business-1',
    name: businessName,
    colorHex: '#c2410c',
    logoUrl: null,
    timezone: 'America/Sao_Paulo',
    nearTurnThreshold: 2,
    displayCodesOnly: false,
    modules: { agenda: false, register: false, expenses: false },
    voiceOn: true,
    openingHours: [],
    subscription: { status: 'trial', trialEndsAt: '2030-01-15T00:00:00Z', expiresAt: null },
  };
  const member = { uid: 'member-1', businessId: business.id, displayName: 'Marina' };
  const session: Schemas['Session'] = {
    user: { id: 'user-1', email: 'marina@example.com', displayName: 'Marina' },
    member: role && { ...member, role },
  };
  const queues: { id: string; name: string }[] = [];
  const writes: { route: string; body: unknown }[] = [];
  const grantToken = respondWith({ token: 'token-1' });
  const routes: Record<string, RouteHandler> = {
    'POST /auth/session': grantToken,
    'POST /auth/users': grantToken,
    'POST /auth/password-reset': respondWith(null),
    'POST /auth/password-reset/confirm': grantToken,
    'GET /auth/session': respondWith(session),
    'POST /invites/accept': () => {
      session.member = { ...member, role: 'attendant' };
      return { status: 200, body: business };
    },
    'GET /business': respondWith(business),
    'PATCH /business': (changes: object) => ({
      status: 200,
      body: Object.assign(business, changes),
    }),
    'PUT /business/logo': respondWith(business),
    'GET /queues': respondWith(queues),
    'POST /queues': ({ name }: { name: string }) => {
      queues.push({ id: `queue-${queues.length + 1}`, name });
      return { status: 201, body: queues.at(-1) };
    },
    'PATCH /queues/queue-1': respondWith({}),
  };

  axios.defaults.adapter = async (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const body = config.data && JSON.parse(config.data);
    if (config.method !== 'get') {
      writes.push({ route, body });
    }
    const result = routes[route]?.(body as never);
    const response =
      result && ({ status: result.status, data: JSON.stringify(result.body) } as AxiosResponse);
    if (!response || response.status >= 400) {
      throw new AxiosError(`${route} failed.`, undefined, config, undefined, response);
    }
    return response;
  };
  return { routes, writes, queues };
}
