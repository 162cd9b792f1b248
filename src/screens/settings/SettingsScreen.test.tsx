import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { HttpError } from '../../../dev/fakeServer/http';
import { fillFields } from '../../../dev/jest/accountSteps';
import { addTicketAtCounter } from '../../../dev/jest/board';
import {
  advanceTime,
  pressButton,
  renderSignedInApp,
  startFakeServer,
} from '../../../dev/jest/renderApp';
import {
  listRequestBodies,
  openDrawerItem,
  pressControl,
  setSwitch,
} from '../../../dev/jest/steps';

async function openSettings({ isAttendant = false, hasUnsentTicket = false, adapters = {} } = {}) {
  const { server, owner, business } = startFakeServer();
  const account = isAttendant ? server.createAccount('Bruna', business) : owner;
  const appAdapters = await renderSignedInApp(account, adapters);
  if (hasUnsentTicket) {
    server.setFault('POST /queues/:id/tickets', { type: 'dropRequest' });
    await addTicketAtCounter('Zuleica');
  }
  await openDrawerItem('Settings');
  return { server, business, adapters: appAdapters };
}

test('an attendant sees only device and account settings', async () => {
  await openSettings({ isAttendant: true });

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Settings',
    'On this device',
    'Account',
  ]);
});

test('a switch shows its new value before the server answers', async () => {
  const { server, business } = await openSettings();
  server.setRoute('PATCH /business', () => ({ status: 200, body: business.settings }));
  server.setFault('PATCH /business', { type: 'delay', delayMs: 5_000 });

  await setSwitch('Speak calls', false);

  expect(screen.getByRole('switch', { name: 'Speak calls' })).not.toBeChecked();
});

test('a switch that fails to save returns to its old value and says why', async () => {
  const { server } = await openSettings();
  server.setReachable(false);

  await setSwitch('Speak calls', false);

  expect(screen.getByRole('switch', { name: 'Speak calls' })).toBeChecked();
  expect(screen.getByText('Connection needed')).toBeOnTheScreen();
});

test('a near-turn threshold of zero is saved', async () => {
  const { business } = await openSettings();

  await pressButton(/Near-turn notice/);
  await pressControl('radio', 'When the customer is next');

  expect(business.settings.nearTurnThreshold).toBe(0);
});

test('with the join sound off, a join only speaks the name', async () => {
  const { business, adapters } = await openSettings();
  await setSwitch('Join sound', false);

  business.addTicket({ name: 'Ana' });
  await advanceTime();

  expect(adapters.soundPlayer.play).not.toHaveBeenCalled();
  expect(adapters.speech.speak).toHaveBeenCalledWith(expect.stringContaining('Ana'), 'en-US');
});

test('choosing a language translates the open screen', async () => {
  await openSettings();

  await pressButton(/Language/);
  await pressControl('radio', 'Português (Brasil)');

  expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  expect(screen.getByText('Aberto a qualquer hora')).toBeVisible();
});

test('a refused logo is explained beside its field, and nothing else is saved', async () => {
  const pickImage = async () => ({ previewUri: 'file:///logo.gif', base64Content: 'R0lG' });
  const { server } = await openSettings({ adapters: { imagePicker: { pickImage } } });
  server.setRoute('PUT /business/logo', () => {
    throw new HttpError(400, 'invalid_image', 'imageBase64');
  });
  await pressButton(/Business details/);

  await pressButton('Choose image');
  await pressButton('Save');

  expect(screen.getByText('Use a JPEG, PNG or WebP image.')).toBeVisible();
  expect(listRequestBodies(server, 'PATCH /business')).toEqual([]);
});

test('choosing a day for one shift takes it from the other', async () => {
  await openSettings();
  await pressButton(/Opening hours/);
  await pressButton('Set hours');
  await pressButton('Add a day with other hours');

  fireEvent.press(screen.getAllByRole('checkbox', { name: 'Friday' })[1]);
  await advanceTime();

  expect(screen.getByText('Mon–Thu')).toBeVisible();
  expect(screen.getByText('Fri, Sat')).toBeVisible();
});

test('leaving unsaved hours asks first', async () => {
  await openSettings();
  await pressButton(/Opening hours/);
  await pressButton('Set hours');

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('sign-out warns about unsent entries', async () => {
  await openSettings({ hasUnsentTicket: true });

  await pressButton(/^Sign out/);

  expect(screen.getByText(/^1 entry hasn't been sent/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out anyway' })).toBeOnTheScreen();
});

test("deleting the account erases the user's cache and outbox from the device", async () => {
  const { server } = await openSettings({ hasUnsentTicket: true });
  server.setRoute('POST /auth/delete-account', () => ({ status: 204 }));
  const readStorage = async () =>
    `${await AsyncStorage.getItem('persist:cache')} ${await AsyncStorage.getItem('persist:outbox')}`;
  expect(await readStorage()).toMatch(/Aurora.*Zuleica/);

  await pressButton('Delete account');
  fillFields({ 'Current password': 'fila-de-teste-42' });
  await pressButton('Delete for good');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await readStorage()).not.toMatch(/Aurora|Zuleica/);
});
