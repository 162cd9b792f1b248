import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { addTicketAtCounter } from '../../../dev/jest/board';
import { ADD_ROUTE, MAX_BACKOFF_MS, openBoard } from '../../../dev/jest/outbox';
import { advanceTime, pressButton, restartApp, signIn } from '../../../dev/jest/renderApp';

test('a ticket added offline shows as pending', async () => {
  const { addTicketsOffline } = await openBoard();

  await addTicketsOffline('Ana');

  expect(screen.getByText('Offline · 1 entry waiting to be sent')).toBeVisible();
  expect(screen.getByText('Gets a code once it is sent')).toBeVisible();
});

test('writes made offline survive a restart and replay once, in order', async () => {
  const board = await openBoard();
  await board.addTicketsOffline('Ana', 'Bia', 'Caio');

  await restartApp(board.adapters);
  await board.restoreConnection();

  expect(board.listTickets()).toEqual(['A001 Ana', 'A002 Bia', 'A003 Caio']);
  expect(board.countRequests(ADD_ROUTE)).toBe(3);
  expect(screen.queryByText(/waiting to be sent/i)).toBeNull();
});

test('a ticket added offline keeps its entry time', async () => {
  const board = await openBoard();
  await board.addTicketsOffline('Ana');
  board.business.addTicket({ name: 'Bia' });

  await board.restoreConnection();

  expect(board.listTickets()).toEqual(['A002 Ana', 'A001 Bia']);
});

test('a response lost after the commit creates no duplicate', async () => {
  const board = await openBoard();
  board.server.setFault(ADD_ROUTE, { type: 'dropResponse' }, 2);

  await addTicketAtCounter('Ana');
  await advanceTime(MAX_BACKOFF_MS);

  expect(board.countRequests(ADD_ROUTE)).toBe(3);
  expect(board.listTickets()).toEqual(['A001 Ana']);
  expect(screen.queryByText(/entry/)).toBeNull();
});

test('a write in flight when the app is killed is sent after the restart', async () => {
  const board = await openBoard();
  board.server.setFault(ADD_ROUTE, { type: 'stall' }, 1);
  await addTicketAtCounter('Ana');

  await restartApp(board.adapters);

  expect(board.listTickets()).toEqual(['A001 Ana']);
});

test('a write committed just before the app is killed is not duplicated', async () => {
  const board = await openBoard();
  board.server.setFault(ADD_ROUTE, { type: 'delay', delayMs: 5_000 }, 1);
  await addTicketAtCounter('Ana');

  await restartApp(board.adapters);

  expect(board.listTickets()).toEqual(['A001 Ana']);
  expect(screen.queryByText(/entry/)).toBeNull();
});

test('a write in flight is not shown as waiting', async () => {
  const board = await openBoard();
  board.server.setFault(ADD_ROUTE, { type: 'delay', delayMs: 5_000 }, 1);

  await addTicketAtCounter('Ana');

  expect(screen.queryByText(/waiting to be sent/)).toBeNull();
});

test('a write that fails late is replayed before one submitted after it', async () => {
  const { server, business } = await openBoard();
  business.addTicket({ name: 'Ana' });
  await pressButton(/Call next/);
  server.setFault('POST /tickets/:id/arrived', { type: 'stall' }, 1);
  server.setFault(ADD_ROUTE, { type: 'dropRequest' }, 1);
  server.requests.length = 0;

  await pressButton('Arrived');
  await addTicketAtCounter('Bia');
  await advanceTime(MAX_BACKOFF_MS);

  const writes = server.requests.filter(({ method }) => method === 'POST');
  expect(writes.map(({ route }) => route)).toEqual(['POST /tickets/:id/arrived', ADD_ROUTE]);
});

test('a 401 during a replay keeps the remaining writes for the next sign-in', async () => {
  const board = await openBoard();
  await board.addTicketsOffline('Ana', 'Bia');
  board.server.setFault(ADD_ROUTE, { type: 'refuse', status: 401, code: 'not_authenticated' }, 1);
  await board.restoreConnection();

  await signIn(board.owner);
  await advanceTime(MAX_BACKOFF_MS);

  expect(board.listTickets()).toEqual(['A001 Ana', 'A002 Bia']);
});

test('a refused write stays visible and does not block later ones', async () => {
  const board = await openBoard();
  await board.addTicketsOffline('Ana', 'Bia');
  board.server.setFault(ADD_ROUTE, { type: 'refuse', status: 409, code: 'day_blocked' }, 1);

  await board.restoreConnection();
  await pressButton('1 entry not sent');

  expect(board.listTickets()).toEqual(['A001 Bia']);
  expect(screen.getByText('New ticket · Ana · Corte')).toBeVisible();
  expect(screen.getByText('No service today')).toBeVisible();
});

describe('a failed entry', () => {
  async function openFailedEntry() {
    const board = await openBoard();
    await board.addTicketsOffline('Ana');
    board.server.setFault(ADD_ROUTE, { type: 'refuse', status: 409, code: 'queue_full' }, 1);
    await board.restoreConnection();
    await pressButton('1 entry not sent');
    return board;
  }

  test('can be retried', async () => {
    const { listTickets } = await openFailedEntry();

    await pressButton('Try again');

    expect(listTickets()).toEqual(['A001 Ana']);
  });

  test('can be discarded', async () => {
    const { listTickets } = await openFailedEntry();

    await pressButton('Discard');
    await pressButton('Discard entry');

    expect(screen.getByText('Everything is sent')).toBeVisible();
    expect(listTickets()).toEqual([]);
  });
});

test('a server failure is retried five times, and then the entry fails', async () => {
  const board = await openBoard();
  await board.addTicketsOffline('Ana');
  board.server.setFault(ADD_ROUTE, { type: 'refuse', status: 500, code: 'error' });

  await board.restoreConnection();
  await advanceTime(2 * MAX_BACKOFF_MS);

  expect(board.countRequests(ADD_ROUTE)).toBe(6);
  expect(screen.getByText('1 entry not sent')).toBeVisible();
});

test.each([429, 503])('a write that answers %i is retried until it succeeds', async (status) => {
  const board = await openBoard();
  board.server.setFault(ADD_ROUTE, { type: 'refuse', status, code: 'error' }, 8);

  await addTicketAtCounter('Ana');
  await advanceTime(4 * MAX_BACKOFF_MS);

  expect(board.listTickets()).toEqual(['A001 Ana']);
});

test('a late ticket action does not change a ticket that another device has moved', async () => {
  const { server, business } = await openBoard();
  const ticket = business.addTicket({ name: 'Ana' });
  await advanceTime();
  await pressButton(/Call next/);
  server.setFault('POST /tickets/:id/arrived', { type: 'dropRequest' });
  await pressButton('Arrived');

  business.moveTicket(ticket.id, 'skip');
  business.callNextTicket({ servicePointId: business.servicePoints[1].id });
  server.clearFaults();
  await advanceTime(MAX_BACKOFF_MS);

  expect(business.listTickets()[0].state).toBe('called');
  expect(screen.getByText('1 entry not sent')).toBeVisible();
});

test('a write that the device cannot store is not confirmed', async () => {
  const board = await openBoard();
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const setItem = jest.spyOn(AsyncStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await board.addTicketsOffline('Ana');
  setItem.mockRestore();
  logError.mockRestore();

  expect(screen.getByText(/Couldn't save on this device/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
});

test('a device that cannot store still sends a write while online', async () => {
  const board = await openBoard();
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const setItem = jest.spyOn(AsyncStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await addTicketAtCounter('Ana');
  setItem.mockRestore();
  logError.mockRestore();

  expect(screen.getByText('Ticket A001 · Ana')).toBeOnTheScreen();
  expect(board.listTickets()).toEqual(['A001 Ana']);
});
