import { screen } from '@testing-library/react-native';

import {
  pressButton,
  renderSignedInApp,
  restartApp,
  startFakeServer,
} from '../../../dev/jest/renderApp';

const OPENING_HOURS = [{ weekday: 6, open: '09:00', close: '18:00' }];

function arrangeNewBusiness({ displays = [], invites = [] } = {}) {
  const context = startFakeServer();
  context.server.setRoute('GET /displays', () => ({ status: 200, body: displays }));
  context.server.setRoute('GET /invites', () => ({ status: 200, body: invites }));
  context.server.setRoute('GET /members', () => ({ status: 200, body: [{ uid: 'owner' }] }));
  return context;
}

test('a new owner sees the checklist with "Nobody waiting"', async () => {
  await renderSignedInApp(arrangeNewBusiness().owner);

  expect(screen.getByText('Nobody waiting')).toBeVisible();
  expect(screen.getByText('0 of 4 done')).toBeVisible();
});

test('opening hours and a pending invite tick their steps, and a station does not', async () => {
  const { owner, business } = arrangeNewBusiness({
    displays: [{ kind: 'station' }],
    invites: [{ id: 'invite-1' }],
  });
  business.settings.openingHours = OPENING_HOURS;

  await renderSignedInApp(owner);

  expect(screen.getByText('2 of 4 done')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Pair a TV.*Done/ })).toBeNull();
});

test('a step opens its screen', async () => {
  await renderSignedInApp(arrangeNewBusiness().owner);

  await pressButton('Set your hours');

  expect(screen.getByText('Open at any time')).toBeVisible();
});

test('a dismissed checklist stays hidden after a restart', async () => {
  const adapters = await renderSignedInApp(arrangeNewBusiness().owner);

  await pressButton('Dismiss the first steps');
  await restartApp(adapters);

  expect(screen.getByText('Nobody waiting')).toBeVisible();
  expect(screen.queryByText('First steps')).toBeNull();
});

test('a board with a ticket has no checklist', async () => {
  const { owner, business } = arrangeNewBusiness();
  business.addTicket({ name: 'Ana' });

  await renderSignedInApp(owner);

  expect(screen.getByText('Ana')).toBeVisible();
  expect(screen.queryByText('First steps')).toBeNull();
});

test('an attendant has no checklist', async () => {
  const { server, business } = arrangeNewBusiness();

  await renderSignedInApp(server.createAccount('Bruna', business));

  expect(screen.getByText('Nobody waiting')).toBeVisible();
  expect(screen.queryByText('First steps')).toBeNull();
});

test('a business past its trial period has no checklist', async () => {
  const { owner, business } = arrangeNewBusiness();
  business.settings.subscription = {
    status: 'active',
    trialEndsAt: '2026-03-01T00:00:00Z',
    expiresAt: '2026-04-01T00:00:00Z',
  };

  await renderSignedInApp(owner);

  expect(screen.getByText('Nobody waiting')).toBeVisible();
  expect(screen.queryByText('First steps')).toBeNull();
});
