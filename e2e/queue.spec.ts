import type { Page } from '@playwright/test';

import { createCredentials, expect, test } from './support';
import { submitOnboarding } from './support/screens';

async function submitSignUp(app: Page) {
  const { email, password } = createCredentials();
  await app.getByRole('button', { name: 'Create account' }).click();
  await app.getByRole('textbox', { name: 'Your name' }).fill('Marcos');
  await app.getByRole('textbox', { name: 'Email' }).fill(email);
  await app.getByRole('textbox', { name: 'Password' }).fill(password);
  await app.getByRole('button', { name: 'Create account' }).click();
}

async function readQueueLink(app: Page) {
  await app.getByRole('button', { name: 'Queue link' }).click();
  const link = app.getByText(/\/q\/\w+$/);
  const url = await link.innerText();
  await app.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(link).toBeHidden();
  return url;
}

test('a new owner calls a customer who joined by link, and both screens update live', async ({
  openApp,
  openPage,
}) => {
  const app = await openApp(null);
  await submitSignUp(app);
  await submitOnboarding(app, 'Corte');

  const customer = await openPage(await readQueueLink(app));
  await customer.getByRole('textbox', { name: 'Your name' }).fill('Ana Souza');
  await customer.getByRole('button', { name: 'Get my ticket' }).click();
  await expect(customer.getByText("You're next")).toBeVisible();
  await expect(app.getByText('Ana Souza')).toBeVisible();
  const loadTime = await customer.evaluate(() => performance.timeOrigin);

  await app.getByRole('button', { name: 'Call next · A001' }).click();

  await expect(customer.getByRole('heading', { name: "It's your turn!" })).toBeVisible();
  expect(await customer.evaluate(() => performance.timeOrigin)).toBe(loadTime);
});
