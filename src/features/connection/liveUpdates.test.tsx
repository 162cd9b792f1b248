import { screen } from '@testing-library/react-native';

import { addTicketAtCounter, getVisibleCodes } from '../../../dev/jest/board';
import {
  advanceTime,
  pressButton,
  renderSignedInApp,
  restartApp,
  startFakeServer,
} from '../../../dev/jest/renderApp';

test('a stream that dies silently is replaced with no user action', async () => {
  const { server, owner, business } = startFakeServer();
  await renderSignedInApp(owner);
  server.silenceStreams();
  business.addTicket({ name: 'Ana' });

  await advanceTime(35_000);

  expect(getVisibleCodes()).toEqual(['A001']);
  expect(screen.queryByText('Offline')).toBeNull();
});

test('an idle stream stays open', async () => {
  const { server, owner } = startFakeServer();
  await renderSignedInApp(owner);

  await advanceTime(120_000);

  expect(server.requests.filter(({ route }) => route === 'GET /business/events')).toHaveLength(1);
});

test('a slow response does not overwrite a newer snapshot', async () => {
  const { server, owner, business } = startFakeServer();
  server.setFault('GET /business/board', { type: 'delay', delayMs: 5_000 });
  await renderSignedInApp(owner);

  business.addTicket({ name: 'Ana' });
  await advanceTime(6_000);

  expect(getVisibleCodes()).toEqual(['A001']);
});

test('a removed attendant returns to sign-in, and the stream stops', async () => {
  const { server, business } = startFakeServer();
  const attendant = server.createAccount('Rita', business);
  await renderSignedInApp(attendant);

  server.revokeTokens(attendant);
  await advanceTime(2_000);
  server.requests.length = 0;
  await advanceTime(120_000);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(server.requests).toEqual([]);
});

test('a cold start with no network shows the cached board, read-only', async () => {
  const { server, owner, business } = startFakeServer();
  business.addTicket({ name: 'Ana' });
  business.addTicket({ name: 'Bia' });
  business.callNextTicket({ servicePointId: business.servicePoints[0].id });
  const adapters = await renderSignedInApp(owner);
  await advanceTime(3_000);
  server.setReachable(false);

  await restartApp(adapters);

  expect(getVisibleCodes()).toEqual(['A001', 'A002']);
  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Arrived' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Connection needed' })).toBeDisabled();
});

test('a call that loses its connection answers "Connection needed" and is never replayed', async () => {
  const { server, owner, business } = startFakeServer();
  business.addTicket({ name: 'Ana' });
  await renderSignedInApp(owner);
  server.setFault('POST /queues/:id/call-next', { type: 'dropRequest' }, 1);

  await pressButton(/Call next/);
  expect(screen.getByText('Connection needed')).toBeOnTheScreen();

  await advanceTime(60_000);
  expect(business.listTickets()[0].state).toBe('waiting');
});

test('a stream is reopened after 2 million characters, and loses no update', async () => {
  const { server, owner, business } = startFakeServer();
  await renderSignedInApp(owner);
  business.settings.logoUrl = 'x'.repeat(2_000_000);
  business.publishChange();
  business.settings.logoUrl = null;

  business.addTicket({ name: 'Ana' });
  await advanceTime();

  expect(server.requests.filter(({ route }) => route === 'GET /business/events')).toHaveLength(2);
  expect(getVisibleCodes()).toEqual(['A001']);
});

test("wait times follow the server's clock", async () => {
  const { owner, business } = startFakeServer();
  business.addTicket({ name: 'Ana' });
  const buildSnapshot = business.buildSnapshot.bind(business);
  business.buildSnapshot = () => ({ ...buildSnapshot(), serverTime: '2026-03-07T10:12:30-03:00' });

  await renderSignedInApp(owner);

  expect(screen.getByText('12 min')).toBeVisible();
});

describe('when only the response of a write arrives', () => {
  async function openBoardWithoutUpdates() {
    const { server, owner, business } = startFakeServer();
    business.addTicket({ name: 'Ana' });
    await renderSignedInApp(owner);
    server.silenceStreams();
    server.setFault('GET /business/events', { type: 'dropRequest' });
    server.setFault('GET /business/board', { type: 'dropRequest' });
  }

  test('a called ticket is shown as called', async () => {
    await openBoardWithoutUpdates();

    await pressButton(/Call next/);

    expect(screen.getByRole('button', { name: 'Arrived' })).toBeVisible();
  });

  test('an added ticket is listed', async () => {
    await openBoardWithoutUpdates();

    await addTicketAtCounter('Bia');

    expect(getVisibleCodes()).toEqual(['A001', 'A002']);
  });
});

test("a cold start with no network keeps the server's clock", async () => {
  const { server, owner, business } = startFakeServer();
  business.addTicket({ name: 'Ana' });
  const buildSnapshot = business.buildSnapshot.bind(business);
  business.buildSnapshot = () => ({ ...buildSnapshot(), serverTime: '2026-03-07T10:12:30-03:00' });
  const adapters = await renderSignedInApp(owner);
  await advanceTime(3_000);
  server.setReachable(false);

  await restartApp(adapters);

  expect(screen.getByText('12 min')).toBeVisible();
});
