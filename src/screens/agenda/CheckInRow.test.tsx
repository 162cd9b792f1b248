import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressButton,
  renderSignedInApp,
  startFakeServer,
} from '../../../dev/jest/renderApp';

const APPOINTMENT_ID = '00000000-0000-4000-8000-000000000001';
const CHECK_IN_ROUTE = 'POST /appointments/:id/check-in';
const ARRIVAL_TIME = '2026-03-07T13:00:00Z';

async function openTicketMenu(ticketChanges = {}) {
  const { server, owner, business } = startFakeServer();
  business.settings.modules.agenda = true;
  const ticket = Object.assign(business.addTicket({ name: 'Gustavo' }), {
    source: 'booking',
    appointmentId: APPOINTMENT_ID,
    scheduledAt: '2026-03-07T13:10:00Z',
    ...ticketChanges,
  });
  server.setRoute(CHECK_IN_ROUTE, ({ id }) => {
    if (id === APPOINTMENT_ID) {
      ticket.checkedInAt = ARRIVAL_TIME;
      business.publishChange();
    }
    return { status: 200, body: { id } };
  });
  await renderSignedInApp(owner);
  await pressButton(/Gustavo/);
  return server;
}

test('Check in closes the menu and marks the row', async () => {
  await openTicketMenu();

  await pressButton('Check in');

  expect(screen.getByText('Booked · checked in')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Gave up' })).toBeNull();
});

test('a refused check-in shows its cause', async () => {
  const server = await openTicketMenu();
  server.setFault(CHECK_IN_ROUTE, { type: 'refuse', status: 409, code: 'booking_cancelled' });

  await pressButton('Check in');

  expect(screen.getByText('This booking was cancelled.')).toBeOnTheScreen();
});

test('Check in is disabled offline', async () => {
  const server = await openTicketMenu();

  server.setReachable(false);
  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
});

test.each([
  ['a customer who has checked in', { checkedInAt: ARRIVAL_TIME }],
  ['a walk-in', { source: 'counter', appointmentId: null, scheduledAt: null }],
])('the menu of %s has no Check in', async (_description, ticketChanges) => {
  await openTicketMenu(ticketChanges);

  expect(screen.getByRole('button', { name: 'Gave up' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
});
