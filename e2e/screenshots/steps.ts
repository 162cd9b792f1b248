import { expect, type Page } from '@playwright/test';

import * as portugueseText from '../../src/i18n/pt-BR';

/** A string presses the last control whose accessible name contains it. */
export type Step = string | ((page: Page) => Promise<unknown>);

export async function runSteps(page: Page, steps: Step[]): Promise<void> {
  for (const step of steps) {
    if (typeof step === 'string') {
      const controls = (['button', 'tab', 'radio', 'checkbox'] as const).map((role) =>
        page.getByRole(role, { name: step }),
      );
      await controls
        .reduce((union, control) => union.or(control))
        .last()
        .click();
    } else {
      await step(page);
    }
  }
}

export function pressExactButton(name: string): Step {
  return (page) => page.getByRole('button', { name, exact: true }).last().click();
}

export function openDrawerItem(label: string, menuLabel = portugueseText.common.openMenu): Step[] {
  return [menuLabel, pressExactButton(label)];
}

export function fillField(label: string, value: string): Step {
  return (page) => page.getByRole('textbox', { name: label }).last().fill(value);
}

export function waitForText(text: string | RegExp, timeout?: number): Step {
  return (page) =>
    expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible({ timeout });
}

export const disconnectNetwork: Step = (page) => page.context().setOffline(true);

export async function waitForContent(page: Page): Promise<void> {
  await expect(page.locator('body')).toHaveText(/\S/, { useInnerText: true });
  await expect(page.getByLabel(/^(Carregando|Loading)/).filter({ visible: true })).toHaveCount(0);
}

/** Captures until two frames match, because the app's transitions emit no event when they end. */
export async function captureStableFrame(page: Page, maxFrameCount = 4): Promise<Buffer> {
  let previousFrame: Buffer | undefined;
  let frame = await page.screenshot({ animations: 'disabled' });
  for (let count = 1; count < maxFrameCount && !previousFrame?.equals(frame); count += 1) {
    previousFrame = frame;
    frame = await page.screenshot({ animations: 'disabled' });
  }
  return frame;
}
