import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { Adapters } from '../../src/adapters/types';
import { App } from '../../src/App';
import type { Preferences } from '../../src/features/preferences';
import { i18n } from '../../src/i18n';
import { FakeServer, type FakeAccount } from '../fakeServer/FakeServer';
import { FakeXmlHttpRequest } from '../fakeServer/FakeXmlHttpRequest';
import { createFakeAdapters } from './fakeAdapters';

const PREFERENCES_KEY = 'persist:preferences';
/** A Saturday, at 10:00 in São Paulo. */
const START_TIME = new Date('2026-03-07T10:00:00-03:00');

/** Freezes the clock, and sends every request of the app to a new fake server with one owner. */
export function startFakeServer() {
  jest.useFakeTimers({ now: START_TIME });
  const server = new FakeServer();
  FakeXmlHttpRequest.server = server;
  const owner = server.createAccount('Marcos');
  return { server, owner, business: owner.business };
}

/** Runs the timers and promises of the next `durationMs`. The default settles a user action. */
export async function advanceTime(durationMs = 1_000): Promise<void> {
  // React renders when `act` ends, and those renders start requests and timers of their own.
  const stepCount = 10;
  for (let step = 0; step < stepCount; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

/** Sets the device's preferences. Call it before the app starts. */
export async function storePreferences(preferences: Partial<Preferences>): Promise<void> {
  // redux-persist encodes each value, and then the whole object.
  const entries = Object.entries({ language: 'en', ...preferences }).map(([name, value]) => [
    name,
    JSON.stringify(value),
  ]);
  await AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(Object.fromEntries(entries)));
}

/** Starts the whole app, in English. */
export async function renderApp(adapters: Adapters = createFakeAdapters()): Promise<Adapters> {
  if (!(await AsyncStorage.getItem(PREFERENCES_KEY))) {
    await storePreferences({});
  }
  render(<App adapters={adapters} serverUrl="https://chamae.test" />);
  await advanceTime();
  return adapters;
}

export async function signIn({ email, password }: FakeAccount): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(i18n.t('auth.email')), email);
  fireEvent.changeText(screen.getByLabelText(i18n.t('auth.password')), password);
  await pressButton(i18n.t('auth.signIn.submit'));
}

/** Starts the app, and signs in to the board. */
export async function renderSignedInApp(account: FakeAccount, overrides?: Partial<Adapters>) {
  const adapters = await renderApp(createFakeAdapters(overrides));
  await signIn(account);
  return adapters;
}

/** Kills the app with no chance to save anything, and starts it on the same device storage. */
export async function restartApp(adapters: Adapters): Promise<void> {
  screen.unmount();
  jest.clearAllTimers();
  await renderApp(adapters);
}
