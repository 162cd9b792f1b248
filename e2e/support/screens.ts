import { expect, type Locator, type Page } from '@playwright/test';

export function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Fills the app's onboarding form for "Barbearia do Zé". */
export async function submitOnboarding(app: Page, queueName: string): Promise<void> {
  await app.getByRole('textbox', { name: 'Business name' }).fill('Barbearia do Zé');
  await app.getByRole('textbox', { name: 'First queue name' }).fill(queueName);
  await pressButton(app, 'Open my queue');
}

/** Fills the customer's join form. */
export async function submitName(page: Page, name: string): Promise<void> {
  await page.getByLabel('Your name').fill(name);
  await pressButton(page, 'Get my ticket');
}

export async function turnNoticesOn(page: Page): Promise<void> {
  await pressButton(page, 'Notify me on my phone');
  await expect(page.getByText('Notices are on')).toBeVisible();
}

/** Presses the board's Finish, and returns the sheet that opens. */
export async function openFinishSheet(app: Page): Promise<Locator> {
  await pressButton(app, 'Finish');
  return app.getByRole('dialog');
}

/** Waits until the register's figure with `label` shows `amount`. */
export async function expectFigure(app: Page, label: string, amount: string): Promise<void> {
  await expect(app.getByRole('group', { name: label })).toContainText(amount);
}

export async function addWithdrawal(app: Page, amount: string): Promise<void> {
  await pressButton(app, 'Withdrawal');
  await app.getByLabel('Amount').fill(amount);
  await pressButton(app, 'Save');
}

/** Edits the register's PIX payment of Ana for Corte. */
export async function changeSaleToCash(app: Page): Promise<void> {
  await pressButton(app, /Corte.*Ana · PIX/);
  await app.getByRole('radio', { name: 'Cash' }).click();
  await pressButton(app, 'Save');
}

export async function fillNewExpense(
  app: Page,
  description: string,
  amount: string,
): Promise<void> {
  await pressButton(app, 'New expense');
  await app.getByLabel('Description').fill(description);
  await app.getByLabel('Amount', { exact: true }).fill(amount);
}
