import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  advanceTime,
  pressButton,
  renderSignedInApp,
  restartApp,
  signIn,
  startFakeServer,
} from '../../../dev/jest/renderApp';
import { openDrawerItem } from '../../../dev/jest/steps';
import { showToast } from '../../components';

const EXIT_LABEL = 'Back to the queue board';

async function submitPin(pin: string, buttonName: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('4-digit PIN'), pin);
  await pressButton(buttonName);
}

/** The fake server knows no display token, so the mode behaves as one that the owner revoked. */
async function startTvMode(arrangeServer = (_server) => {}) {
  const { server, owner, business } = startFakeServer();
  server.setRoute('GET /displays', () => ({ status: 200, body: [] }));
  server.setRoute('PUT /displays/this-device', () => ({ status: 200, body: { token: 'tv' } }));
  server.setRoute('DELETE /displays/this-device', () => ({ status: 204 }));
  arrangeServer(server);
  const adapters = await renderSignedInApp(owner);
  await openDrawerItem('TV and station');
  await pressButton(/Open as a TV panel/);
  await submitPin('4821', 'Open');
  return { server, owner, business, adapters };
}

function isBoardShown(): boolean {
  return screen.queryByRole('button', { name: /Call next/ }) !== null;
}

test('a revoked display stays locked', async () => {
  await startTvMode();

  expect(screen.getByText('Screen disconnected')).toBeOnTheScreen();
  expect(isBoardShown()).toBe(false);
});

test('the mode sends only its display token', async () => {
  const { server, adapters } = await startTvMode();
  server.requests.length = 0;

  await restartApp(adapters);

  expect(server.requests.map(({ route, token }) => [route, token])).toEqual([
    ['GET /business/events', 'tv'],
  ]);
});

test('the right PIN returns to the board and gives up the token', async () => {
  const { server } = await startTvMode();

  await pressButton(EXIT_LABEL);
  await submitPin('4821', 'Unlock');

  expect(isBoardShown()).toBe(true);
  expect(server.requests.map(({ route }) => route)).toContain('DELETE /displays/this-device');
});

test('a wrong PIN keeps the mode', async () => {
  await startTvMode();

  await pressButton(EXIT_LABEL);
  await submitPin('0000', 'Unlock');

  expect(screen.getByText('Wrong PIN.')).toBeOnTheScreen();
  expect(isBoardShown()).toBe(false);
});

async function submitFiveWrongPins(): Promise<void> {
  await pressButton(EXIT_LABEL);
  for (const pin of ['0000', '1111', '2222', '3333', '4444']) {
    await submitPin(pin, 'Unlock');
  }
}

test('five wrong PINs refuse the right one, even after a restart', async () => {
  const { adapters } = await startTvMode();
  await submitFiveWrongPins();
  await restartApp(adapters);

  await pressButton(EXIT_LABEL);
  await submitPin('4821', 'Unlock');

  expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();
});

test('the PIN works again a minute after the fifth wrong one', async () => {
  await startTvMode();
  await submitFiveWrongPins();
  await advanceTime(60_000);

  await pressButton(EXIT_LABEL);
  await submitPin('4821', 'Unlock');

  expect(isBoardShown()).toBe(true);
});

test('a sign-out ends the mode without the PIN', async () => {
  const { owner } = await startTvMode();

  await pressButton(EXIT_LABEL);
  await pressButton('I forgot the PIN');
  await pressButton('Sign out');
  await signIn(owner);

  expect(isBoardShown()).toBe(true);
});

test('the screen stays awake only during the mode', async () => {
  const { adapters } = await startTvMode();
  expect(adapters.keepAwake.activate.mock.calls.length).toBeGreaterThan(
    adapters.keepAwake.deactivate.mock.calls.length,
  );

  adapters.keepAwake.deactivate.mockClear();
  await pressButton(EXIT_LABEL);
  await submitPin('4821', 'Unlock');

  expect(adapters.keepAwake.deactivate).toHaveBeenCalledTimes(1);
});

test("Android's back button is consumed", async () => {
  const { adapters } = await startTvMode();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

  await restartApp(adapters);

  expect(addEventListener.mock.calls.map(([, handleBack]) => handleBack())).toEqual([true]);
  addEventListener.mockRestore();
});

test('staff sounds and toasts stay off', async () => {
  const { business, adapters } = await startTvMode();

  business.addTicket({ name: 'Lúcia Vasconcelos' });
  showToast({ title: 'New booking' });
  await advanceTime();

  expect(adapters.speech.speak).not.toHaveBeenCalled();
  expect(adapters.soundPlayer.play).not.toHaveBeenCalled();
  expect(screen.queryByText('New booking')).toBeNull();
});

test('the mode does not start when the subscription has ended', async () => {
  await startTvMode((server) =>
    server.setFault('PUT /displays/this-device', {
      type: 'refuse',
      status: 402,
      code: 'subscription_expired',
    }),
  );

  expect(screen.getByText(/subscription has ended/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: EXIT_LABEL })).toBeNull();
});
