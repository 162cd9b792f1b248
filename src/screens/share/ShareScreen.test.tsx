import { screen } from '@testing-library/react-native';

import { pressButton, renderSignedInApp, startFakeServer } from '../../../dev/jest/renderApp';

async function openShare(settings = {}) {
  const { server, owner, business } = startFakeServer();
  business.updateSettings(settings);
  const adapters = await renderSignedInApp(owner);
  await pressButton("Show the queue's QR");
  return { server, ...adapters };
}

test("Copy link copies the queue's address", async () => {
  const { clipboard } = await openShare();

  await pressButton(/Copy link/);

  expect(clipboard.copyText).toHaveBeenCalledWith('https://chamae.test/q/corte');
  expect(screen.getByText('Link copied')).toBeVisible();
});

test('with the agenda on, the booking link can be shared', async () => {
  const { sharing } = await openShare({ modules: { agenda: true } });

  await pressButton(/Share booking link/);

  expect(sharing.shareText).toHaveBeenCalledWith(
    'Barbearia Aurora: book your time on your phone. https://chamae.test/q/corte/book',
  );
});

test('offline, the QR code stays and the poster asks for a connection', async () => {
  const { server, sharing } = await openShare();
  server.setReachable(false);

  await pressButton('Print the poster');

  expect(screen.getByLabelText('QR code of the queue Corte')).toBeVisible();
  expect(screen.getByText('Connection needed')).toBeOnTheScreen();
  expect(sharing.shareFile).not.toHaveBeenCalled();
});
