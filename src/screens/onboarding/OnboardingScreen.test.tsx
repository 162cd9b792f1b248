import { fireEvent, screen } from '@testing-library/react-native';

import { fillFields, submitSignIn } from '../../../dev/jest/accountSteps';
import { createFakeAdapters } from '../../../dev/jest/fakeAdapters';
import { pressButton, renderApp } from '../../../dev/jest/renderApp';
import { refuseWith, stubAccountApi } from '../../../dev/jest/stubAccountApi';

const imagePicker = {
  pickImage: async () => ({ previewUri: 'file:///logo.png', base64Content: 'bG9nbw==' }),
};

async function fillOnboarding() {
  const api = stubAccountApi({ businessName: '' });
  await renderApp(createFakeAdapters({ imagePicker }));
  await submitSignIn();
  await screen.findByText('Set up your business');
  fillFields({ 'Business name': ' Barbearia Aurora ', 'First queue name': 'Corte' });
  api.writes.length = 0;
  return api;
}

async function finishOnboarding() {
  await pressButton('Open my queue');
  await screen.findByRole('button', { name: 'Open menu' });
}

beforeEach(() => jest.useFakeTimers());

test('the logo and the queue are saved before the name that ends onboarding', async () => {
  const { writes } = await fillOnboarding();
  await pressButton('Choose image');
  fireEvent.press(screen.getByRole('radio', { name: 'Blue' }));
  await pressButton(/^Time zone/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Acre (UTC−5)' }));

  await finishOnboarding();

  expect(writes).toEqual([
    { route: 'PUT /business/logo', body: { imageBase64: 'bG9nbw==' } },
    { route: 'POST /queues', body: { name: 'Corte' } },
    {
      route: 'PATCH /business',
      body: { name: 'Barbearia Aurora', colorHex: '#1d4ed8', timezone: 'America/Rio_Branco' },
    },
  ]);
});

test("the device's time zone is proposed", async () => {
  const deviceOptions = { ...Intl.DateTimeFormat().resolvedOptions(), timeZone: 'America/Recife' };
  const resolvedOptions = jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue(deviceOptions);

  await fillOnboarding();

  expect(screen.getByRole('button', { name: 'Time zone: Recife' })).toBeOnTheScreen();
  resolvedOptions.mockRestore();
});

test('submitting again after a failure creates no second queue', async () => {
  const { routes, queues } = await fillOnboarding();
  const updateBusiness = routes['PATCH /business'];
  delete routes['PATCH /business'];
  await pressButton('Open my queue');
  await screen.findByText('Connection needed');

  routes['PATCH /business'] = updateBusiness;
  await finishOnboarding();

  expect(queues).toEqual([{ id: 'queue-1', name: 'Corte' }]);
});

test('a refused logo is explained, and nothing else is saved', async () => {
  const { routes, writes } = await fillOnboarding();
  routes['PUT /business/logo'] = refuseWith('invalid_image', 'imageBase64');
  await pressButton('Choose image');

  await pressButton('Open my queue');

  expect(await screen.findByText('Use a JPEG, PNG or WebP image.')).toBeOnTheScreen();
  expect(writes.map(({ route }) => route)).toEqual(['PUT /business/logo']);
});

test('a malformed colour code is explained and not sent', async () => {
  const { writes } = await fillOnboarding();
  fillFields({ 'Colour code': 'azul' });

  await pressButton('Open my queue');

  expect(screen.getByText('Use a code like #1d4ed8.')).toBeOnTheScreen();
  expect(writes).toEqual([]);
});
