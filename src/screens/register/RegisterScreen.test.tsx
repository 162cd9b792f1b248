import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressButton,
  renderSignedInApp,
  startFakeServer,
} from '../../../dev/jest/renderApp';
import { openDrawerItem } from '../../../dev/jest/steps';
import type { Register } from '../../api/register';

const register: Register = {
  id: '00000000-0000-4000-8000-000000000001',
  dayKey: '2026-03-07',
  state: 'open',
  openedAt: '2026-03-07T12:00:00Z',
  openedByName: 'Marcos',
  closedAt: null,
  edited: false,
  openingFloatCents: 10000,
  takingsCents: 0,
  takingsCentsByMethod: { cash: 0, pix: 0, debit: 0, credit: 0 },
  withdrawalCents: 0,
  advanceCents: 0,
  expectedCents: 10000,
  countedCents: null,
  differenceCents: null,
  serviceRecords: [],
  cashMoves: [],
  edits: [],
};

function startServer(openRegisters = [register]) {
  const { server, owner, business } = startFakeServer();
  business.settings.modules.register = true;
  const bodiesByRoute = {
    'GET /services': [],
    'GET /members': [],
    'GET /register': register,
    'GET /register/:id': openRegisters.at(-1),
    'GET /register/history': { next: null, results: openRegisters },
  };
  for (const [route, body] of Object.entries(bodiesByRoute)) {
    server.setRoute(route, () => ({ status: 200, body }));
  }
  async function openRegisterScreen() {
    await renderSignedInApp(owner);
    await openDrawerItem('Register');
  }
  return { server, openRegisterScreen };
}

test('a register that fails to load offers a retry', async () => {
  const { server, openRegisterScreen } = startServer();
  server.setFault('GET /register', { type: 'refuse', status: 500, code: 'error' }, 1);
  await openRegisterScreen();

  await pressButton('Try again');

  expect(screen.getByLabelText(/Expected in the drawer: R\$\s100,00/)).toBeVisible();
});

test('a register left open yesterday prompts for a count, which starts empty', async () => {
  await startServer([register, { ...register, dayKey: '2026-03-06' }]).openRegisterScreen();

  await pressButton(/Friday, March 6 was left open/);
  await pressButton('Close register');

  expect(screen.getByLabelText('Counted amount')).toHaveDisplayValue('');
});

test('closing shows the difference before it is confirmed', async () => {
  await startServer().openRegisterScreen();
  await pressButton('Close register');

  fireEvent.changeText(screen.getByLabelText('Counted amount'), '95,50');

  expect(screen.getByText('R$ 4,50 short')).toBeOnTheScreen();
});

test('closing needs a connection', async () => {
  const { server, openRegisterScreen } = startServer();
  await openRegisterScreen();
  server.setReachable(false);
  await advanceTime(10_000);

  await pressButton('Close register');

  expect(screen.getByRole('button', { name: 'Confirm closing' })).toBeDisabled();
});

test('an amount with three decimals is refused with its cause', async () => {
  await startServer().openRegisterScreen();
  await pressButton('Withdrawal');

  fireEvent.changeText(screen.getByLabelText('Amount'), '1,234');
  await pressButton('Save');

  expect(
    screen.getByText('Use at most two digits for the cents, as in 1.234,50.'),
  ).toBeOnTheScreen();
});

test('a float corrected offline shows as pending in the list', async () => {
  const { server, openRegisterScreen } = startServer();
  await openRegisterScreen();
  server.setReachable(false);

  await pressButton(/Opening float/);
  fireEvent.changeText(screen.getByLabelText('Amount'), '80');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Opening float' })).toHaveTextContent(
    /to be sent.*R\$\s80,00/,
  );
});

test('the drawer formula omits zero terms', async () => {
  const { server, openRegisterScreen } = startServer();
  const body = { ...register, advanceCents: 2550, expectedCents: 7450 };
  server.setRoute('GET /register', () => ({ status: 200, body }));

  await openRegisterScreen();

  expect(screen.getByText('Float 100 − advances 25,50')).toBeOnTheScreen();
});
