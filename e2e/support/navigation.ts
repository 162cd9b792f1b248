import type { Page } from '@playwright/test';

/** Opens an area of the app, in English, by its label in the drawer. */
export async function openArea(app: Page, label: string): Promise<void> {
  await app.getByRole('button', { name: 'Open menu' }).click();
  await app.getByRole('button', { name: label, exact: true }).click();
}
