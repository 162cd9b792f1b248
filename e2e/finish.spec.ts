import { createAttendant, expect, test, type Owner } from './support';
import {
  createRegisterOwner,
  getCurrentRegister,
  openRegister,
  startService,
} from './support/register';
import { openFinishSheet } from './support/screens';

async function listPayments(owner: Owner): Promise<string[]> {
  const { serviceRecords } = await getCurrentRegister(owner);
  return serviceRecords
    .map(({ serviceName, method, priceCents }) => `${serviceName} ${method} ${priceCents}`)
    .sort();
}

test('with the register off, Finish is one tap', async ({ owner, openApp }) => {
  await startService(owner);
  const app = await openApp(owner);

  await app.getByRole('button', { name: 'Finish', exact: true }).click();

  await expect.poll(() => owner.api.get(`/queues/${owner.queue.id}/tickets`)).toEqual([]);
});

test('an attendant opens the register from the sheet and splits a payment', async ({ openApp }) => {
  const owner = await createRegisterOwner();
  await startService(owner);
  const app = await openApp(await createAttendant(owner));
  const sheet = await openFinishSheet(app);

  await sheet.getByLabel('Opening float').fill('100');
  await sheet.getByRole('button', { name: 'Open and continue' }).click();
  await sheet.getByRole('checkbox', { name: /Corte/ }).click();
  await sheet.getByRole('checkbox', { name: /Barba/ }).click();
  await sheet.getByRole('button', { name: 'Split' }).click();
  await sheet.getByRole('checkbox', { name: 'Cash' }).click();
  await sheet.getByRole('checkbox', { name: 'PIX' }).click();
  await sheet.getByLabel('Part in Cash').fill('50');
  await expect(sheet.getByText('Remainder in PIX: R$ 15,00')).toBeVisible();
  await sheet.getByRole('button', { name: 'Finish', exact: true }).dblclick();

  await expect(app.getByText('Finished: A001 Ana · R$ 65,00')).toBeVisible();
  expect(await listPayments(owner)).toEqual([
    'Barba cash 1000',
    'Barba pix 1500',
    'Corte cash 4000',
  ]);
});

test('the owner adds a PIX key from the sheet and keeps the payment', async ({ openApp }) => {
  const owner = await createRegisterOwner();
  await openRegister(owner);
  await startService(owner);
  const app = await openApp(owner, { permissions: ['clipboard-read', 'clipboard-write'] });
  const sheet = await openFinishSheet(app);
  await sheet.getByRole('checkbox', { name: /Corte/ }).click();
  await sheet.getByRole('radio', { name: 'PIX' }).click();
  await sheet.getByRole('button', { name: /Total .* Change/ }).click();
  await sheet.getByLabel('Total').fill('35,5');
  await sheet.getByRole('button', { name: 'PIX QR' }).click();

  await sheet.getByRole('button', { name: 'Add key' }).click();
  await app.getByLabel('Key', { exact: true }).fill('(11) 91234-5678');
  await app.getByLabel("Recipient's name").fill('José');
  await app.getByLabel('City').fill('São Paulo');
  await app.getByRole('button', { name: 'Save' }).click();
  await sheet.getByRole('button', { name: 'Copy code' }).click();

  await expect(sheet.getByRole('img', { name: /PIX QR code for R\$\s35,50/ })).toBeVisible();
  expect(await app.evaluate(() => navigator.clipboard.readText())).toContain(
    '0114+5511912345678520400005303986540535.505802BR5904Jose6009Sao Paulo',
  );
  await sheet.getByRole('button', { name: 'Paid, finish' }).click();
  await expect.poll(() => listPayments(owner)).toEqual(['Corte pix 3550']);
});

test('a payment whose response is lost is charged once', async ({ openApp }) => {
  const owner = await createRegisterOwner();
  await openRegister(owner);
  await startService(owner);
  const app = await openApp(owner);
  const sheet = await openFinishSheet(app);
  await sheet.getByRole('checkbox', { name: /Corte/ }).click();
  await sheet.getByRole('radio', { name: 'Cash' }).click();
  await app.route(
    '**/finish',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const replay = app.waitForResponse('**/finish');

  await sheet.getByRole('button', { name: 'Finish', exact: true }).click();

  expect((await replay).status()).toBe(200);
  expect(await listPayments(owner)).toEqual(['Corte cash 4000']);
});
