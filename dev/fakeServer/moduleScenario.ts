import { DateTime } from 'luxon';

import type { Schemas } from '../../common/api/types';
import type { HttpRequest, SendRequest } from './http';

/** What both servers must answer for statistics, the register, expenses and bookings. */
export const EXPECTED_MODULE_TRANSCRIPT = [
  'statistics: 200 joinCount=2 servedCount=1 noShowCount=0 gaveUpCount=1',
  'read the register before opening: 404 register_not_open',
  'open the register: 201 state=open expectedCents=10000',
  'open it again: 200 openingFloatCents=10000',
  'withdraw: 201 type=withdrawal amountCents=3000',
  'read the register: 200 withdrawalCents=3000 expectedCents=7000',
  'add an expense in 3 instalments: 201 instalmentNo=1 amountCents=3334 totalCents=10000',
  'list the second month: 200 instalmentNo=2 amountCents=3333 dueDate=2027-02-28',
  'book: 201 customerName=Ana state=booked durationMin=30',
  'book an overlapping time: 409 slot_unavailable',
  'book a past time: 409 slot_unavailable',
  'list the bookings: 200 customerName=Ana serviceName=Barba',
];

function summarizeFields(body: unknown, fieldNames: string[]): string {
  const resources = [body].flat() as Record<string, unknown>[];
  return resources
    .flatMap((resource) =>
      'errors' in resource
        ? (resource as Schemas['ErrorResponse']).errors.map(({ code }) => code)
        : fieldNames.map((name) => `${name}=${resource[name]}`),
    )
    .join(' ');
}

/** `credentials` belong to the owner of a business with one empty queue. */
export async function runModuleScenario(
  sendRequest: SendRequest,
  { email, password }: Schemas['SignInRequest'],
): Promise<string[]> {
  const transcript: string[] = [];
  let token: string | undefined;

  async function fetchBody<Body>(method: string, path: string, body?: object): Promise<Body> {
    return (await sendRequest({ method, path, body, token }))?.body as Body;
  }
  async function recordStep(name: string, request: HttpRequest, fieldNames: string[] = []) {
    const response = await sendRequest({ ...request, token });
    transcript.push(`${name}: ${response?.status} ${summarizeFields(response?.body, fieldNames)}`);
    return response?.body as { id: string };
  }
  const buildGet = (path: string, query = {}) => ({ method: 'GET', path, query });
  const buildPost = (path: string, body: object) => ({ method: 'POST', path, body });

  ({ token } = await fetchBody<Schemas['Token']>('POST', '/auth/session', { email, password }));
  const board = await fetchBody<Schemas['StaffSnapshot']>('GET', '/business/board');
  const queueId = board.queues[0]?.id;
  await fetchBody('PATCH', '/business', {
    modules: { agenda: true, register: true, expenses: true },
  });

  for (const actions of [['call', 'arrived', 'finish'], ['gaveup']]) {
    const ticket = await fetchBody<Schemas['Ticket']>('POST', `/queues/${queueId}/tickets`, {
      name: 'Ana',
    });
    for (const action of actions) {
      await fetchBody('POST', `/tickets/${ticket.id}/${action}`, {
        servicePointId: board.servicePoints[0]?.id,
      });
    }
  }
  await recordStep('statistics', buildGet('/stats', { date: board.dayKey }), [
    'joinCount',
    'servedCount',
    'noShowCount',
    'gaveUpCount',
  ]);

  await recordStep('read the register before opening', buildGet('/register'));
  const register = await recordStep(
    'open the register',
    buildPost('/register', { openingFloatCents: 10_000 }),
    ['state', 'expectedCents'],
  );
  await recordStep('open it again', buildPost('/register', { openingFloatCents: 500 }), [
    'openingFloatCents',
  ]);
  await recordStep(
    'withdraw',
    buildPost(`/register/${register.id}/cash-moves`, { type: 'withdrawal', amountCents: 3_000 }),
    ['type', 'amountCents'],
  );
  await recordStep('read the register', buildGet('/register'), [
    'withdrawalCents',
    'expectedCents',
  ]);

  const expense: Schemas['ExpenseCreateRequest'] = {
    description: 'Secador',
    amountCents: 10_000,
    scope: 'business',
    kind: 'variable',
    method: 'credit',
    instalments: 3,
    firstDue: '2027-01-31',
  };
  await recordStep('add an expense in 3 instalments', buildPost('/expenses', expense), [
    'instalmentNo',
    'amountCents',
    'totalCents',
  ]);
  await recordStep('list the second month', buildGet('/expenses', { month: '2027-02' }), [
    'instalmentNo',
    'amountCents',
    'dueDate',
  ]);

  await fetchBody('PATCH', '/business', {
    openingHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      open: '08:00',
      close: '18:00',
    })),
  });
  const service = await fetchBody<Schemas['Service']>('POST', '/services', {
    name: 'Barba',
    priceCents: 4_000,
    durationMin: 30,
  });
  const start = DateTime.fromISO(`${board.dayKey}T10:00`, { zone: board.business.timezone }).plus({
    days: 2,
  });
  const buildBooking = (bookingStart: DateTime) =>
    buildPost('/appointments', {
      queueId,
      serviceId: service.id,
      customerName: 'Ana',
      start: bookingStart.toISO(),
    });
  await recordStep('book', buildBooking(start), ['customerName', 'state', 'durationMin']);
  await recordStep('book an overlapping time', buildBooking(start.plus({ minutes: 15 })));
  await recordStep('book a past time', buildBooking(start.minus({ days: 3 })));
  await recordStep(
    'list the bookings',
    buildGet('/appointments', { startDate: board.dayKey, endDate: start.toISODate() }),
    ['customerName', 'serviceName'],
  );
  return transcript;
}
