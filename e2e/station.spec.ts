import type { Page } from '@playwright/test';

import type { Schemas } from '../common/api/types';
import { createOwner, createQueue, expect, pairDisplay, readPairingCode, test } from './support';
import { findSeriousViolations } from './support/accessibility';

async function takeTicket(station: Page, name: string): Promise<void> {
  await station.getByLabel('Your name').fill(name);
  await station.getByRole('button', { name: 'Get my ticket' }).click();
}

test('queue, name and priority give a code, and then the station clears itself', async ({
  owner,
  openPage,
}) => {
  const beardQueue = await createQueue(owner, 'Barba');
  const station = await openPage('/station');
  await pairDisplay(owner, station);
  await station.clock.install();

  await station.getByRole('radio', { name: 'Barba' }).click();
  await station.getByRole('switch').click();
  await takeTicket(station, 'Dona Lúcia');

  await expect(station.getByText('P001')).toBeVisible();
  expect(
    await owner.api.get<Schemas['Ticket'][]>(`/queues/${beardQueue.id}/tickets`),
  ).toMatchObject([{ name: 'Dona Lúcia', source: 'station' }]);
  await station.clock.runFor(16_000);
  await expect(station.getByLabel('Your name')).toHaveValue('', { timeout: 5_000 });
  await expect(station.getByRole('switch')).not.toBeChecked();
});

test('a half-typed name is cleared after 30 idle seconds', async ({ owner, openPage }) => {
  const station = await openPage('/station');
  await pairDisplay(owner, station);
  await station.clock.install();

  await station.getByLabel('Your name').fill('Mar');
  await station.clock.runFor(10_000);
  await expect(station.getByLabel('Your name')).toHaveValue('Mar');
  await station.clock.runFor(21_000);

  await expect(station.getByLabel('Your name')).toHaveValue('', { timeout: 5_000 });
});

test('a retry after a lost response issues one ticket', async ({ owner, openPage }) => {
  const station = await openPage('/station');
  await pairDisplay(owner, station);
  await station.route(
    '**/station/tickets',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await takeTicket(station, 'Ana');
  await expect(station.getByRole('alert')).toContainText('No connection');

  await takeTicket(station, 'Ana');

  await expect(station.getByText('A001')).toBeVisible();
});

test('a station follows a pause of its queue', async ({ owner, openPage }) => {
  const station = await openPage('/station');
  await pairDisplay(owner, station);

  await owner.api.post(`/queues/${owner.queue.id}/pause`, { isPaused: true });

  await expect(station.getByText('Queue paused')).toBeVisible();
});

test('the station has no serious axe violation with a pale brand colour', async ({ openPage }) => {
  const owner = await createOwner({ colorHex: '#fef08a' });
  await createQueue(owner, 'Barba');
  const station = await openPage('/station');
  await readPairingCode(station);
  expect(await findSeriousViolations(station)).toEqual([]);

  await pairDisplay(owner, station);
  await takeTicket(station, 'Ana');
  await expect(station.getByText('Choose the queue.')).toBeVisible();
  expect(await findSeriousViolations(station)).toEqual([]);

  await station.getByRole('radio', { name: 'Corte' }).click();
  await takeTicket(station, 'Ana');
  await expect(station.getByText('A001')).toBeVisible();
  expect(await findSeriousViolations(station)).toEqual([]);
});
