import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { auth as englishText } from '../../src/i18n/en/auth';
import { auth as portugueseText } from '../../src/i18n/pt-BR/auth';
import { createOwner, type Credentials, type Owner } from './accounts';
import { PREVIEW_URL } from './environment';

/** Each `open…` call is a separate device. `options` such as `locale` override the config's. */
interface Fixtures {
  owner: Owner;
  /** Opens a URL, or a path of the server, as a customer, TV or station would. */
  openPage(url: string, options?: BrowserContextOptions): Promise<Page>;
  /** Opens the app and signs in. With null `credentials`, it stays on the sign-in screen. */
  openApp(credentials: Credentials | null, options?: BrowserContextOptions): Promise<Page>;
}

export async function signIn(page: Page, { email, password }: Credentials): Promise<void> {
  const locale = await page.evaluate(() => navigator.language);
  const text = locale.startsWith('en') ? englishText : portugueseText;
  const submitButton = page.getByRole('button', { name: text.signIn.submit, exact: true });
  await page.getByLabel(text.email, { exact: true }).fill(email);
  await page.getByLabel(text.password, { exact: true }).fill(password);
  await submitButton.click();
  await expect(page.getByText(text.signIn.tagline)).toBeHidden();
}

export const test = baseTest.extend<Fixtures>({
  owner: async ({}, provide) => provide(await createOwner()),

  openPage: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (url, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      const page = await context.newPage();
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the pages').toEqual([]);
  },

  openApp: ({ openPage }, provide) =>
    provide(async (credentials, options) => {
      const page = await openPage(PREVIEW_URL, options);
      if (credentials) {
        await signIn(page, credentials);
      }
      return page;
    }),
});
