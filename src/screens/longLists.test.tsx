import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '../../common/api/types';
import { DAY_MS } from '../../common/durations';
import { advanceTime, renderSignedInApp, startFakeServer } from '../../dev/jest/renderApp';
import { openDrawerItem } from '../../dev/jest/steps';
import * as appointmentDescriptions from './agenda/describeAppointment';
import * as ticketDescriptions from './board/describeTicket';

const TODAY = '2026-03-07';
const OPENING_TIME = Date.parse('2026-03-07T08:00:00-03:00');
const ITEM_COUNTS = [50, 500];

const buildItems = <Item,>(count: number, buildItem: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => buildItem(index));
const formatMinute = (minute: number) => new Date(OPENING_TIME + minute * 60_000).toISOString();
const countRows = () => screen.getAllByText(/Item \d+/).length;

function startServer(bodiesByRoute: Record<string, unknown> = {}) {
  const { server, owner, business } = startFakeServer();
  business.settings.modules = { agenda: true, register: true, expenses: true };
  for (const [route, body] of Object.entries(bodiesByRoute)) {
    server.setRoute(route, () => ({ status: 200, body }));
  }
  async function openScreen(title?: string) {
    await renderSignedInApp(owner);
    if (title) {
      await openDrawerItem(title);
    }
  }
  return { business, openScreen };
}

function buildAgenda(count: number): Schemas['AgendaDay'][] {
  const appointments = buildItems<Schemas['Appointment']>(count, (index) => ({
    id: `appointment-${index}`,
    customerName: `Item ${index}`,
    start: formatMinute(15 * Math.floor(index / 10)),
    end: formatMinute(15 * Math.floor(index / 10) + 15),
    durationMin: 15,
    dayKey: TODAY,
    queueId: 'queue-1',
    queueName: 'Corte',
    serviceId: 'service-1',
    serviceName: 'Corte',
    state: 'booked',
    source: 'counter',
    phone: null,
    recurrence: null,
    seriesId: null,
    skippedDates: [],
    ticketId: null,
    ticketCode: null,
    ticketState: null,
    bookingUrl: 'https://chamae.test/a/token',
  }));
  const hours = { start: formatMinute(0), end: formatMinute(600) };
  return [{ date: TODAY, hours, lunch: null, blockedDay: null, appointments }];
}

function buildRegister(count: number): Schemas['Register'] {
  const id = '00000000-0000-4000-8000-000000000001';
  return {
    id,
    dayKey: TODAY,
    state: 'open',
    openedAt: formatMinute(0),
    openedByName: 'Marcos',
    closedAt: null,
    edited: false,
    openingFloatCents: 0,
    takingsCents: 0,
    takingsCentsByMethod: { cash: 0, pix: 0, debit: 0, credit: 0 },
    withdrawalCents: count,
    advanceCents: 0,
    expectedCents: -count,
    countedCents: null,
    differenceCents: null,
    serviceRecords: [],
    edits: [],
    cashMoves: buildItems<Schemas['CashMove']>(count, (index) => ({
      id: `move-${index}`,
      registerId: id,
      createdAt: formatMinute(index),
      edited: false,
      type: 'withdrawal',
      amountCents: 1,
      note: `Item ${index}`,
      memberId: null,
      memberName: null,
    })),
  };
}

function buildExpenseRoutes(count: number) {
  const summary: Schemas['MonthSummary'] = {
    month: '2026-03',
    inCents: 0,
    outCents: count,
    leftCents: -count,
    businessOutCents: count,
    personalOutCents: 0,
    attendants: [],
    copyableExpenseCount: 0,
  };
  const expenses = buildItems<Schemas['Expense']>(count, (index) => ({
    id: `expense-${index}`,
    groupId: `group-${index}`,
    description: `Item ${index}`,
    scope: 'business',
    kind: 'variable',
    method: 'pix',
    amountCents: 1,
    totalCents: 1,
    instalments: 1,
    instalmentNo: 1,
    firstDue: TODAY,
    dueDate: TODAY,
  }));
  return { 'GET /month-summary': summary, 'GET /expenses': expenses };
}

function buildHistory(count: number): Schemas['StatisticsHistory'] {
  const results = buildItems(count, (index) => ({
    date: new Date(Date.parse(TODAY) - (index + 1) * DAY_MS).toISOString().slice(0, 10),
    joinCount: 777,
    servedCount: 777,
    noShowCount: 0,
    gaveUpCount: 0,
    averageWaitSeconds: 60,
  }));
  return { results, nextCursor: null };
}

afterEach(() => jest.restoreAllMocks());

describe.each(ITEM_COUNTS)('with %i items', (itemCount) => {
  test('the board mounts 14 rows', async () => {
    const { business, openScreen } = startServer();
    buildItems(itemCount, (index) => business.addTicket({ name: `Item ${index}` }));

    await openScreen();

    expect(countRows()).toBe(14);
  });

  test('the register mounts 14 rows', async () => {
    await startServer({ 'GET /register': buildRegister(itemCount) }).openScreen('Register');

    expect(countRows()).toBe(14);
  });

  test('the expense list mounts 19 rows', async () => {
    await startServer(buildExpenseRoutes(itemCount)).openScreen('Expenses');

    expect(countRows()).toBe(19);
  });

  test('the statistics history mounts 10 rows', async () => {
    await startServer({ 'GET /stats/history': buildHistory(itemCount) }).openScreen('Statistics');

    expect(screen.getAllByText(/777/)).toHaveLength(10);
  });

  test("the agenda's week mounts 29 rows", async () => {
    await startServer({ 'GET /agenda': buildAgenda(itemCount) }).openScreen('Agenda');

    fireEvent.press(screen.getByText('Week'));

    expect(countRows()).toBe(29);
  });
});

test('a call renders only the called ticket and the row that becomes first', async () => {
  const { business, openScreen } = startServer();
  buildItems(5, (index) => business.addTicket({ name: `Item ${index}` }));
  await openScreen();
  const describeTicket = jest.spyOn(ticketDescriptions, 'describeTicket');

  fireEvent.press(screen.getByRole('button', { name: /Call next/ }));
  await advanceTime();

  const names = describeTicket.mock.calls.map(([ticket]) => ticket.name);
  expect([...new Set(names)].sort()).toEqual(['Item 0', 'Item 1']);
});

test.each(['Day', 'Week'])('a join re-renders no booking of the %s view', async (viewName) => {
  const { business, openScreen } = startServer({ 'GET /agenda': buildAgenda(3) });
  await openScreen('Agenda');
  fireEvent.press(screen.getByText(viewName));
  const getAppearance = jest.spyOn(appointmentDescriptions, 'getAppearance');

  business.addTicket({ name: 'Ana' });
  await advanceTime();

  expect([countRows(), getAppearance.mock.calls.length]).toEqual([3, 0]);
});
