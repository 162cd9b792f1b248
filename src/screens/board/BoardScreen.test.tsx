import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { addTicketAtCounter, getVisibleCodes } from '../../../dev/jest/board';
import {
  advanceTime,
  pressButton,
  renderSignedInApp,
  startFakeServer,
} from '../../../dev/jest/renderApp';
import * as ticketDescriptions from './describeTicket';

async function openBoard(...names: string[]) {
  const context = startFakeServer();
  names.forEach((name) => context.business.addTicket({ name, phone: '11912345678' }));
  const adapters = await renderSignedInApp(context.owner);
  const listStates = () =>
    context.business.listTickets().map(({ code, state }) => `${code} ${state}`);
  return { ...context, adapters, listStates };
}

test('an empty queue shows its name and "Nobody waiting"', async () => {
  await openBoard();

  expect(screen.getByRole('tab', { name: /Corte/ })).toBeSelected();
  expect(screen.getByText('Nobody waiting')).toBeVisible();
});

test('a board that fails to load offers a retry', async () => {
  const { server, owner } = startFakeServer();
  server.setFault('GET /business/events', { type: 'dropRequest' });
  server.setFault('GET /business/board', { type: 'refuse', status: 500, code: 'error' }, 1);
  await renderSignedInApp(owner);

  await pressButton('Try again');

  expect(screen.getByText('Nobody waiting')).toBeVisible();
});

test('a priority ticket that joins appears above the regular ones', async () => {
  const { business } = await openBoard('Ana');

  business.addTicket({ name: 'Lúcia', priority: true, priorityReason: 'elderly' });
  await advanceTime();

  expect(getVisibleCodes()).toEqual(['P001', 'A001']);
});

test('a join re-renders no unchanged row', async () => {
  const { business } = await openBoard('Ana', 'Bia');
  const describeTicket = jest.spyOn(ticketDescriptions, 'describeTicket');

  business.addTicket({ name: 'Lúcia', priority: true, priorityReason: 'elderly' });
  await advanceTime();

  expect(describeTicket.mock.calls.map(([ticket]) => ticket.name)).toEqual(['Lúcia']);
  describeTicket.mockRestore();
});

test('call next, arrived and finish take one tap each', async () => {
  const { listStates } = await openBoard('Ana', 'Bia');

  await pressButton('Call next · A001');
  await pressButton('Arrived');
  await pressButton('Finish');

  expect(listStates()).toEqual(['A002 waiting']);
});

test.each([0, 250])('a double tap %i ms apart on Call next calls one person', async (gapMs) => {
  const { listStates } = await openBoard('Ana', 'Bia');

  fireEvent.press(screen.getByRole('button', { name: /Call next/ }));
  await advanceTime(gapMs);
  await pressButton(/Call next/);

  expect(listStates()).toEqual(['A001 called', 'A002 waiting']);
});

test('a double tap on Arrived does not finish the service', async () => {
  const { listStates } = await openBoard('Ana');
  await pressButton(/Call next/);

  fireEvent.press(screen.getByRole('button', { name: 'Arrived' }));
  await advanceTime(250);
  await pressButton('Finish');

  expect(listStates()).toEqual(['A001 inService']);
});

test('repeating a call whose response was lost calls nobody else', async () => {
  const { server, listStates } = await openBoard('Ana', 'Bia');
  server.setFault('POST /queues/:id/call-next', { type: 'dropResponse' }, 1);

  await pressButton(/Call next/);
  await pressButton(/Call next/);

  expect(listStates()).toEqual(['A001 called', 'A002 waiting']);
});

test('losing the last ticket to another device shows "Nobody waiting"', async () => {
  const { server, business } = await openBoard('Ana');
  server.silenceStreams();
  business.callNextTicket({ servicePointId: business.servicePoints[1].id });

  await pressButton('Call next · A001');

  expect(screen.getByRole('heading', { name: 'Nobody waiting' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Cadeira 2 · A001 Ana' })).toBeVisible();
});

test('a call goes to the chosen service point', async () => {
  const { business } = await openBoard('Ana');
  await pressButton('Service point: Cadeira 1');
  fireEvent.press(screen.getByRole('radio', { name: 'Cadeira 2' }));

  await pressButton(/Call next/);

  expect(business.listTickets()[0].servicePointName).toBe('Cadeira 2');
});

test('skip turn moves the ticket to the end of the list', async () => {
  await openBoard('Ana', 'Bia', 'Caio');
  await pressButton(/Call next/);

  await pressButton('Options for ticket A001');
  await pressButton(/Skip turn/);

  expect(getVisibleCodes()).toEqual(['A002', 'A003', 'A001']);
});

test('undoing a gave-up restores the exact order', async () => {
  await openBoard('Ana', 'Bia', 'Caio');
  await pressButton(/Bia/);
  await pressButton('Gave up');

  await pressButton('Undo');

  expect(getVisibleCodes()).toEqual(['A001', 'A002', 'A003']);
});

test('undoing the call of a chosen ticket restores the exact order', async () => {
  await openBoard('Ana', 'Bia', 'Caio');
  await pressButton(/Bia/);
  await pressButton('Call now');

  await pressButton('Options for ticket A002');
  await pressButton('Undo call');

  expect(getVisibleCodes()).toEqual(['A001', 'A002', 'A003']);
});

test('undo is no longer offered after two minutes', async () => {
  await openBoard('Ana');
  await pressButton(/Ana/);
  await pressButton('Gave up');

  await advanceTime(125_000);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('adding a ticket confirms its code', async () => {
  await openBoard();

  await addTicketAtCounter('Ana');

  expect(screen.getByText('Ticket A001 · Ana')).toBeOnTheScreen();
});

test('a refused ticket keeps the form open with the reason', async () => {
  const { server } = await openBoard();
  server.setFault('POST /queues/:id/tickets', { type: 'refuse', status: 409, code: 'queue_full' });

  await addTicketAtCounter('Ana');

  expect(screen.getByText('The queue is full.')).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
});

test('correcting the priority moves the ticket up', async () => {
  await openBoard('Ana', 'Bia');
  await pressButton(/Bia/);
  await pressButton('Correct name or priority');

  fireEvent(screen.getByLabelText('Priority service'), 'valueChange', true);
  fireEvent.press(screen.getByRole('radio', { name: 'Pregnant' }));
  await pressButton('Save');

  expect(getVisibleCodes()).toEqual(['A002', 'A001']);
});

test('WhatsApp opens with the message prefilled', async () => {
  await openBoard('Ana & Bia');
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await pressButton(/Ana & Bia/);
  await pressButton('WhatsApp');

  const url = new URL(openUrl.mock.calls[0][0]);
  expect(url.origin + url.pathname).toBe('https://wa.me/5511912345678');
  expect(url.searchParams.get('text')).toBe(
    'Hello, Ana & Bia! Your turn at Barbearia Aurora is near. Your ticket is A001.',
  );
});

test("the queue's link can be copied", async () => {
  const { adapters } = await openBoard();

  await pressButton('Queue link');
  await pressButton(/Copy link/);

  expect(adapters.clipboard.copyText).toHaveBeenCalledWith('https://chamae.test/q/corte');
});

test('pausing joins shows a notice on the board', async () => {
  await openBoard();
  await pressButton('Queue link');

  fireEvent(screen.getByLabelText('Pause joins by link'), 'valueChange', true);
  await advanceTime();
  await pressButton('Close');

  expect(screen.getByText('Joins by link are paused. Tap to resume.')).toBeVisible();
});

test("the queue's wait estimate is shown as a range", async () => {
  const { business } = await openBoard('Ana');
  const snapshot = business.buildSnapshot();
  snapshot.queues[0].estimate = { minMinutes: 35, maxMinutes: 50 };
  business.buildSnapshot = () => snapshot;

  business.publishChange();
  await advanceTime();

  expect(screen.getByText('joining now: 35–50 min')).toBeVisible();
});
