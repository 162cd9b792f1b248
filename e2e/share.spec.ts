import { readFile } from 'node:fs/promises';

import { createQueue, expect, test } from './support';
import { openArea } from './support/navigation';
import { expireTrial } from './support/subscription';

test("the empty board leads to its queue's QR code and poster", async ({ owner, openApp }) => {
  const queue = await createQueue(owner, 'Barba');
  const app = await openApp(owner);
  await app.getByRole('tab', { name: 'Barba' }).click();
  await app.getByRole('button', { name: "Show the queue's QR" }).click();
  await expect(app.getByText(queue.publicUrl)).toBeVisible();

  const downloadEvent = app.waitForEvent('download');
  await app.getByRole('button', { name: 'Print the poster' }).click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('poster-queue-B.pdf');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-[^]+%%EOF\s*$/);
});

test('a purchase unlocks Share and reopens the public link', async ({
  owner,
  openApp,
  openPage,
}) => {
  await expireTrial(owner);
  const customerPage = await openPage(owner.queue.publicUrl);
  await expect(customerPage.getByText('Queue unavailable')).toBeVisible();
  const app = await openApp(owner);
  await openArea(app, 'QR code and link');

  await app.getByRole('button', { name: 'Subscribe', exact: true }).click();

  await expect(app.getByRole('img', { name: 'QR code of the queue Corte' })).toBeVisible();
  await customerPage.reload();
  await expect(customerPage.getByRole('textbox').first()).toBeVisible();
});
