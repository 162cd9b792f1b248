import { callNextTicket, createOwner, expect, test } from './support';
import { findSeriousViolations } from './support/accessibility';

const PALE_YELLOW = '#fde047';

async function expectAccessible(page, visibleText) {
  await expect(page.getByText(visibleText).first()).toBeVisible();
  expect(await findSeriousViolations(page), visibleText).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth), visibleText).toBe(320);
}

for (const colorScheme of ['light', 'dark']) {
  test(`the customer pages pass axe at 320 px, in a pale colour and ${colorScheme} mode`, async ({
    openPage,
  }) => {
    const owner = await createOwner({ colorHex: PALE_YELLOW, name: 'W'.repeat(60) });
    const options = { colorScheme, reducedMotion: 'reduce', viewport: { width: 320, height: 568 } };
    const page = await openPage(owner.queue.publicUrl, options);

    await page.getByRole('switch').check();
    await page.getByRole('radio', { name: 'Other' }).check();
    await page.getByRole('button', { name: 'Get my ticket' }).click();
    await expectAccessible(page, 'Enter your name.');

    await page.getByLabel('Your name').fill('W'.repeat(40));
    await page.getByRole('button', { name: 'Get my ticket' }).click();
    await expectAccessible(page, "You're next");

    await page.getByRole('button', { name: 'Leave the queue' }).click();
    await expectAccessible(page, 'Leave the queue?');

    const ticket = await callNextTicket(owner);
    await expectAccessible(page, "It's your turn!");

    await owner.api.post(`/tickets/${ticket.id}/noshow`, {});
    await expectAccessible(page, 'You missed your turn');

    await page.goto((await owner.api.get('/notice-page')).url);
    await expectAccessible(page, 'Booking notices');

    await page.goto('/privacy');
    await expectAccessible(page, 'Your rights');

    await page.goto('/q/unknown');
    await expectAccessible(page, 'Link not found');
  });
}
