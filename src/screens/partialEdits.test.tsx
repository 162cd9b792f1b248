import { screen } from '@testing-library/react-native';

import { fillFields } from '../../dev/jest/accountSteps';
import { MAX_BACKOFF_MS } from '../../dev/jest/outbox';
import {
  advanceTime,
  pressButton,
  renderSignedInApp,
  startFakeServer,
} from '../../dev/jest/renderApp';
import { listRequestBodies, openDrawerItem, pressControl } from '../../dev/jest/steps';

const TODAY = '2026-03-07';

function startServer() {
  const { server, owner, business } = startFakeServer();
  business.settings.modules = { agenda: true, register: true, expenses: true };
  business.settings.openingHours = [{ weekday: 6, open: '09:00', close: '18:00' }];
  const service = business.agenda.addService({ name: 'Barba', priceCents: 4000, durationMin: 30 });
  return {
    server,
    business,
    service,
    signIn: () => renderSignedInApp(owner),
    stubRoute: (route: string, body: unknown) =>
      server.setRoute(route, () => ({ status: 200, body })),
    listEditBodies: () =>
      server.requests.filter(({ route }) => route.startsWith('PATCH')).map(({ body }) => body),
  };
}

describe('the register', () => {
  async function openRegister() {
    const context = startServer();
    const { business, service, stubRoute } = context;
    const register = business.finances.openRegister(
      { openingFloatCents: 10000 },
      { dayKey: TODAY, openedByName: 'Marcos' },
    );
    const move = business.finances.addCashMove({ type: 'advance', amountCents: 3000, note: 'Pão' });
    register.serviceRecords.push({
      id: '00000000-0000-4000-8000-000000000001',
      registerId: register.id,
      createdAt: register.openedAt,
      edited: false,
      serviceId: service.id,
      serviceName: service.name,
      priceCents: 4000,
      method: 'cash',
      ticketId: 'ticket',
      ticketCode: 'A001',
      customerName: 'Ana',
      attendantUid: 'attendant',
      attendantName: 'Marcos',
    });
    stubRoute('GET /members', []);
    stubRoute('GET /register/history', { next: null, results: [] });
    stubRoute('PATCH /cash-moves/:id', {});
    stubRoute('PATCH /service-records/:id', {});
    stubRoute('PATCH /register/:id', {});
    await context.signIn();
    await openDrawerItem('Register');
    return { ...context, move };
  }

  test('a cash move edited offline replays only the changed field', async () => {
    const { server, listEditBodies } = await openRegister();
    server.setReachable(false);
    await advanceTime(10_000);
    await pressButton(/Pão/);
    fillFields({ Amount: '35' });
    await pressButton('Save');

    server.setReachable(true);
    await advanceTime(MAX_BACKOFF_MS);

    expect(listEditBodies()).toEqual([{ amountCents: 3500 }]);
  });

  test('a field that another device changes while the sheet is open is not sent', async () => {
    const { business, move, listEditBodies } = await openRegister();
    await pressButton(/Pão/);
    move.note = 'Almoço';
    business.publishChange();
    await advanceTime();

    fillFields({ Amount: '35' });
    await pressButton('Save');

    expect(listEditBodies()).toEqual([{ amountCents: 3500 }]);
  });

  test('a payment edit sends only the changed field', async () => {
    const { listEditBodies } = await openRegister();
    await pressButton(/Barba/);

    await pressControl('radio', 'PIX');
    await pressButton('Save');

    expect(listEditBodies()).toEqual([{ method: 'pix' }]);
  });

  test.each([/Pão/, /Barba/, /Opening float/])('%s saved unchanged sends nothing', async (name) => {
    const { listEditBodies } = await openRegister();
    await pressButton(name);

    await pressButton('Save');

    expect(listEditBodies()).toEqual([]);
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('a PIX account edit keeps the key that another device saved meanwhile', async () => {
    const { server, business, stubRoute } = await openRegister();
    const pixAccount = {
      keyType: 'email',
      key: 'old@example.com',
      merchantName: 'Marcos',
      merchantCity: 'Santos',
    };
    stubRoute('GET /register/status', { isOpen: true, pixAccount });
    stubRoute('PUT /pix-account', pixAccount);
    await pressButton('More options');
    await pressButton(/PIX key/);
    fillFields({ City: 'Recife' });

    pixAccount.key = 'new@example.com';
    business.publishChange();
    await advanceTime();
    await pressButton('Save');

    expect(listRequestBodies(server, 'PUT /pix-account')).toMatchObject([
      { key: 'new@example.com', merchantCity: 'Recife' },
    ]);
  });
});

describe('a ticket correction', () => {
  async function openCorrection() {
    const context = startServer();
    context.business.addTicket({ name: 'Ana', phone: '11912345678' });
    await context.signIn();
    await pressButton(/Ana/);
    await pressButton('Correct name or priority');
    return context;
  }

  test('sends only the changed field', async () => {
    const { listEditBodies } = await openCorrection();

    fillFields({ Name: 'Ana Paula' });
    await pressButton('Save');

    expect(listEditBodies()).toEqual([{ name: 'Ana Paula' }]);
  });

  test('sends nothing when no field changed', async () => {
    const { listEditBodies } = await openCorrection();

    await pressButton('Save');

    expect(listEditBodies()).toEqual([]);
  });
});

test('an expense edit sends only the changed field', async () => {
  const { business, signIn, stubRoute, listEditBodies } = startServer();
  business.finances.addExpense({
    description: 'Luz',
    amountCents: 9000,
    scope: 'business',
    kind: 'fixed',
    method: 'pix',
    instalments: 1,
    firstDue: TODAY,
  });
  stubRoute('PATCH /expense-groups/:id', {});
  stubRoute('GET /month-summary', {
    month: '2026-03',
    inCents: 0,
    outCents: 9000,
    businessOutCents: 9000,
    personalOutCents: 0,
    leftCents: -9000,
    attendants: [],
    copyableExpenseCount: 0,
  });
  await signIn();
  await openDrawerItem('Expenses');
  await pressButton(/Luz/);

  fillFields({ Amount: '95' });
  await pressButton('Save');

  expect(listEditBodies()).toEqual([{ amountCents: 9500 }]);
});

test('a booking edit sends only the changed field and its scope', async () => {
  const { business, service, signIn, stubRoute, listEditBodies } = startServer();
  const appointment = business.agenda.addAppointment(
    {
      queueId: business.buildSnapshot().queues[0]!.id,
      serviceId: service.id,
      customerName: 'Gustavo',
      phone: '11912345678',
      start: '2026-03-07T17:00:00Z',
    },
    business.settings.timezone,
  );
  const hours = { start: '2026-03-07T12:00:00Z', end: '2026-03-07T21:00:00Z' };
  stubRoute('GET /agenda', [
    { date: TODAY, hours, lunch: null, blockedDay: null, appointments: [appointment] },
  ]);
  stubRoute('GET /queues/:id/slots', []);
  stubRoute('PATCH /appointments/:id', appointment);
  await signIn();
  await openDrawerItem('Agenda');
  await pressButton(/Gustavo/);
  await pressButton(/Edit or move/);

  fillFields({ 'Customer name': 'Gustavo Reis' });
  await pressButton('Save');

  expect(listEditBodies()).toEqual([{ customerName: 'Gustavo Reis', scope: 'following' }]);
});

test('a service edit sends only the changed field', async () => {
  const { service, signIn, stubRoute, listEditBodies } = startServer();
  stubRoute('GET /queues', []);
  stubRoute('PATCH /services/:id', service);
  await signIn();
  await openDrawerItem('Queues & Services');
  await pressControl('radio', 'Services');
  await pressButton(/Barba/);

  fillFields({ Price: '45' });
  await pressButton('Save');

  expect(listEditBodies()).toEqual([{ priceCents: 4500 }]);
});

describe('the settings', () => {
  async function openSetting(name: RegExp) {
    const context = startServer();
    await context.signIn();
    await openDrawerItem('Settings');
    await pressButton(name);
    return context;
  }

  test('a business details edit sends only the changed field', async () => {
    const { listEditBodies } = await openSetting(/Business details/);

    fillFields({ 'Business name': 'Barbearia Nova' });
    await pressButton('Save');

    expect(listEditBodies()).toEqual([{ name: 'Barbearia Nova' }]);
  });

  test('a field restored after a lost response is sent again', async () => {
    const { server, business } = await openSetting(/Business details/);
    const initialName = business.settings.name;
    server.setFault('PATCH /business', { type: 'dropResponse' }, 1);
    fillFields({ 'Business name': 'Barbearia Nova' });
    await pressButton('Save');

    fillFields({ 'Business name': initialName });
    await pressButton('Save');

    expect(business.settings.name).toBe(initialName);
  });

  test('opening hours saved unchanged send nothing', async () => {
    const { listEditBodies } = await openSetting(/Opening hours/);

    await pressButton('Save');

    expect(listEditBodies()).toEqual([]);
  });
});
