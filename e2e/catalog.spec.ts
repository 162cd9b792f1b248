import type { Page } from '@playwright/test';

import { addTicket, createQueue, expect, test } from './support';
import { openArea } from './support/navigation';

async function openList(app: Page, tabName: string): Promise<void> {
  await openArea(app, 'Queues & Services');
  await app.getByRole('radio', { name: tabName }).click();
}

async function saveName(app: Page, name: string): Promise<void> {
  await app.getByLabel('Name', { exact: true }).fill(name);
  await app.getByRole('button', { name: 'Save' }).click();
}

async function deleteItem(app: Page, name: RegExp): Promise<void> {
  await app.getByRole('button', { name }).click();
  await app.getByRole('button', { name: /^Delete / }).click();
  await app.getByRole('button', { name: 'Delete', exact: true }).click();
}

test('a new queue moved to the top comes first on the board', async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await openList(app, 'Queues');

  await app.getByRole('button', { name: 'New queue' }).click();
  await saveName(app, 'Barba');
  await app.getByRole('button', { name: 'Move Barba up' }).click();

  await openArea(app, 'Queue board');
  await expect(app.getByRole('tab')).toContainText(['Barba', 'Corte']);
});

test('renaming a queue refuses a name in use, and keeps its letter', async ({ owner, openApp }) => {
  await createQueue(owner, 'Barba');
  const app = await openApp(owner);
  await openList(app, 'Queues');
  await app.getByRole('button', { name: /^Barba Tickets/ }).click();
  await saveName(app, 'corte');
  await expect(app.getByText('This name is already in the list.')).toBeVisible();

  await saveName(app, 'Unhas');

  await expect(app.getByRole('button', { name: 'Unhas Tickets B001' })).toBeVisible();
});

test('a deleted queue leaves the list', async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await openList(app, 'Queues');

  await deleteItem(app, /^Corte Tickets/);

  await expect(app.getByRole('heading', { name: 'No queues yet' })).toBeVisible();
  expect(await owner.api.get('/queues')).toEqual([]);
});

test('deleting a queue with people in it is refused with the cause', async ({ owner, openApp }) => {
  await addTicket(owner, { name: 'Ana' });
  const app = await openApp(owner);
  await openList(app, 'Queues');

  await deleteItem(app, /^Corte Tickets/);

  await expect(app.getByText('People are still in this queue.')).toBeVisible();
});

test('a service is saved with its price and duration', async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await openList(app, 'Services');

  await app.getByRole('button', { name: 'New service' }).click();
  await app.getByLabel('Price').fill('45,5');
  await app.getByLabel('Duration in minutes').fill('40');
  await saveName(app, 'Barba');

  await expect(app.getByRole('button', { name: 'Barba R$ 45,50 · 40 min' })).toBeVisible();
});

test("the last service point can't be deleted", async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await openList(app, 'Points');

  await deleteItem(app, /^Balcão$/);

  await expect(app.getByText('Keep at least one service point.')).toBeVisible();
});
