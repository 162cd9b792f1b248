import type { Page } from '@playwright/test';

import {
  addTicket,
  callNextTicket,
  createQueue,
  createServicePoint,
  expect,
  pairDisplay,
  startDisplayMode,
  test,
  type Owner,
} from './support';
import { readUnclippedText } from './support/clipping';

/** Each has 40 characters, the limit. */
const LONG_NAMES = [
  'Salão de estética e depilação dos fundos',
  'Cadeira de atendimento perto da janela 2',
  'Consultório de odontologia no 2º andar B',
];

/** Fills the recent calls with `LONG_NAMES`. A second queue adds a queue's name to each row. */
async function callAtLongNamedPoints(owner: Owner): Promise<void> {
  await createQueue(owner, 'Coloração e tratamentos');
  for (const name of [...LONG_NAMES, 'Poltrona de massagem ao lado da recepção']) {
    const servicePoint = await createServicePoint(owner, name);
    await addTicket(owner, { name: 'Maximiliano' });
    await callNextTicket({ ...owner, servicePoint });
  }
}

async function startTvMode(app: Page) {
  await startDisplayMode(app, /Open as a TV panel/);
  await expect(app.getByText('Recent calls')).toBeVisible();
}

async function expectUnclippedNames(page: Page, viewport: { width: number; height: number }) {
  await page.setViewportSize(viewport);
  for (const name of LONG_NAMES) {
    // The separator shows that no ellipsis covers the end of the name.
    await expect.poll(() => readUnclippedText(page.getByText(name))).toContain(`${name} ·`);
  }
}

test('the TV page shows long service point names whole in the recent calls', async ({
  owner,
  openPage,
}) => {
  await callAtLongNamedPoints(owner);
  const tv = await openPage('/tv');

  await pairDisplay(owner, tv);

  await expectUnclippedNames(tv, { width: 1280, height: 720 });
  await expectUnclippedNames(tv, { width: 720, height: 1280 });
});

test('TV mode shows the called name whole beside a long service point name', async ({
  owner,
  openApp,
}) => {
  await callAtLongNamedPoints(owner);
  const app = await openApp(owner);

  await startTvMode(app);

  expect(await readUnclippedText(app.getByText('Maximiliano'))).toBe('Maximiliano');
});

test('TV mode shows long service point names whole in the recent calls', async ({
  owner,
  openApp,
}) => {
  await callAtLongNamedPoints(owner);
  const app = await openApp(owner);

  await startTvMode(app);

  await expectUnclippedNames(app, { width: 1024, height: 768 });
  await expectUnclippedNames(app, { width: 768, height: 1024 });
  await expectUnclippedNames(app, { width: 390, height: 844 });
  await expectUnclippedNames(app, { width: 844, height: 390 });
});
