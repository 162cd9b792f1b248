import { expect, type Page } from '@playwright/test';

import type { Schemas } from '../../common/api/types';
import type { Owner } from './accounts';
import { openArea } from './navigation';

export async function readPairingCode(page: Page): Promise<string> {
  return page.getByText(/^[A-Z]{4}-[A-Z]{4}$/).innerText();
}

/** Pairs an open `/tv` or `/station` page, and waits until it shows the business. */
export async function pairDisplay(owner: Owner, page: Page): Promise<Schemas['Display']> {
  const userCode = await readPairingCode(page);
  const display = await owner.api.post<Schemas['Display']>('/displays', { userCode });
  await expect(page.getByText(owner.business.name)).toBeVisible();
  return display;
}

/** Opens the app's TV panel or station, with the PIN 4821. */
export async function startDisplayMode(app: Page, rowLabel: RegExp): Promise<void> {
  await openArea(app, 'TV and station');
  await app.getByRole('button', { name: rowLabel }).click();
  await app.getByLabel('4-digit PIN').fill('4821');
  await app.getByRole('button', { name: 'Open', exact: true }).click();
}

/** Replaces the page's speech synthesis, and returns the array that collects what it speaks. */
export async function recordSpeech(page: Page): Promise<string[]> {
  const sentences: string[] = [];
  await page.exposeFunction('recordSentence', (text: string) => text && sentences.push(text));
  await page.evaluate(`speechSynthesis.speak = (utterance) => {
    recordSentence(utterance.text).then(() => utterance.dispatchEvent(new Event('end')));
  }, undefined`);
  return sentences;
}
