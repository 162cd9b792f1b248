import { screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../../dev/fakeBilling';
import { addTicketAtCounter, getVisibleCodes } from '../../../dev/jest/board';
import {
  advanceTime,
  pressButton,
  renderSignedInApp,
  startFakeServer,
} from '../../../dev/jest/renderApp';
import { listRequestBodies, openDrawerItem } from '../../../dev/jest/steps';
import { billing as releaseBilling } from '../../adapters/native/billing';

const REPORT_ROUTE = 'POST /subscription';
const PAST_TRIAL_END = '2026-03-01T10:00:00-03:00';

async function startApp({
  trialEndsAt = PAST_TRIAL_END,
  createBilling = () => createFakeBilling(),
  isAttendant = false,
} = {}) {
  const { server, owner, business } = startFakeServer();
  const status = trialEndsAt === PAST_TRIAL_END ? 'expired' : 'trial';
  business.updateSettings({ subscription: { status, trialEndsAt, expiresAt: null } });
  server.setRoute(REPORT_ROUTE, ({ body }) => ({
    status: 200,
    body: business.updateSettings({ subscription: { trialEndsAt, ...body } }).subscription,
  }));
  const account = isAttendant ? server.createAccount('Bruna', business) : owner;
  await renderSignedInApp(account, { billing: createBilling() });
  return server;
}

async function openPaywall(options = {}) {
  const server = await startApp(options);
  await openDrawerItem('QR code and link');
  return server;
}

const queryQrCode = () => screen.queryByLabelText('QR code of the queue Corte');

test('early in the trial, only Settings shows the days left', async () => {
  await startApp({ trialEndsAt: '2026-03-21T09:00:00-03:00' });
  expect(screen.queryByText(/Tap to subscribe/)).toBeNull();

  await openDrawerItem('Settings');

  expect(screen.getByText('Free trial: 14 days left')).toBeVisible();
});

test("in the trial's last three days, a notice on the board opens the subscription", async () => {
  await startApp({ trialEndsAt: '2026-03-10T09:00:00-03:00' });

  await pressButton('Your free trial ends in 3 days. Tap to subscribe.');

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeVisible();
});

test('a trial that ends while Share is open locks it', async () => {
  await openPaywall({ trialEndsAt: '2026-03-07T10:00:30-03:00' });
  expect(queryQrCode()).toBeVisible();

  await advanceTime(60_000);

  expect(queryQrCode()).toBeNull();
  expect(screen.getByText('No active subscription')).toBeVisible();
});

test('after expiry the empty board offers no QR code', async () => {
  await startApp();

  expect(screen.getByText('Whoever you add at the counter appears here.')).toBeVisible();
  expect(screen.queryByRole('button', { name: "Show the queue's QR" })).toBeNull();
});

test("after expiry the queue's link sheet opens the subscription", async () => {
  await startApp();
  await pressButton('Queue link');

  await pressButton('Subscribe');

  expect(screen.getByText('No active subscription')).toBeVisible();
});

test('after expiry the counter still adds tickets', async () => {
  await startApp();

  await addTicketAtCounter('Ana');

  expect(getVisibleCodes()).toEqual(['A001']);
  expect(screen.getByText(/The link and the TV panel are paused/)).toBeVisible();
});

test('a purchase is reported and unlocks Share', async () => {
  const server = await openPaywall();

  await pressButton('Subscribe');

  expect(listRequestBodies(server, REPORT_ROUTE)).toEqual([
    { status: 'active', expiresAt: expect.stringMatching(/^2026-04-06T13:00/) },
  ]);
  expect(queryQrCode()).toBeVisible();
});

test('a purchase whose report fails is recovered by Restore', async () => {
  const server = await openPaywall();
  server.setFault(REPORT_ROUTE, { type: 'refuse', status: 503, code: 'error' }, 1);
  await pressButton('Subscribe');
  expect(screen.getByText(/The store confirmed the purchase/)).toBeVisible();

  await pressButton('Restore purchase');

  expect(queryQrCode()).toBeVisible();
});

test('restoring with no subscription says so', async () => {
  await openPaywall();

  await pressButton('Restore purchase');

  expect(screen.getByText('This store account has no active subscription.')).toBeVisible();
});

test('a store failure is explained and reports nothing', async () => {
  const purchase = () => Promise.reject(new Error('The store timed out.'));
  const server = await openPaywall({ createBilling: () => ({ ...createFakeBilling(), purchase }) });

  await pressButton('Subscribe');

  expect(screen.getByText("The store didn't answer. Try again.")).toBeVisible();
  expect(listRequestBodies(server, REPORT_ROUTE)).toEqual([]);
});

test('the release build says that purchase is unavailable, and reports nothing', async () => {
  const server = await openPaywall({ createBilling: () => releaseBilling });

  expect(screen.getByText(/In-app purchase isn't available/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  expect(listRequestBodies(server, REPORT_ROUTE)).toEqual([]);
});

test("the owner's app reports a renewal when it starts", async () => {
  await openPaywall({ createBilling: () => createFakeBilling('active') });

  expect(queryQrCode()).toBeVisible();
});

test("an attendant's app reports nothing, and points to the owner", async () => {
  const server = await openPaywall({
    isAttendant: true,
    createBilling: () => createFakeBilling('active'),
  });

  expect(screen.getByText('Ask the owner to subscribe.')).toBeVisible();
  expect(listRequestBodies(server, REPORT_ROUTE)).toEqual([]);
});

test('after expiry, the TV and station modes lead to the paywall', async () => {
  await startApp({ trialEndsAt: PAST_TRIAL_END });

  await openDrawerItem('TV and station');

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Open as a TV panel/ })).toBeNull();
});
