import { getFaxRows } from './support/archive';
import { getRecipientField } from './support/compose';
import { sendInboundFax } from './support/far-machine';
import { createTestUser, expect, signIn, test } from './support/fixtures';

/** Every exported script except the one that index.html names, and the dev server's chunk. */
const DEFERRED_SCRIPT_URL = /\/_expo\/static\/js\/web\/(?!entry-)|\/chunk\.bundle/;

test('Sign-in and the Inbox need no deferred script', async ({ page }) => {
  await page.route(DEFERRED_SCRIPT_URL, (route) => route.abort());
  const [user] = await Promise.all([createTestUser(), page.goto('/')]);
  await sendInboundFax(user.faxNumber);
  await expect.poll(async () => (await user.call('listFaxes', {})).entries).toHaveLength(1);

  await signIn(page, user.email);

  await expect(getFaxRows(page, 'inbox')).toHaveCount(1);
});

test('a screen whose script failed to download opens on a retry', async ({ page, user: _user }) => {
  await page.route(DEFERRED_SCRIPT_URL, (route) => route.abort());
  await page.goto('/compose');
  await page.getByRole('button', { name: 'Try again' }).focus();
  await page.unroute(DEFERRED_SCRIPT_URL);

  await page.keyboard.press('Enter');

  await expect(getRecipientField(page)).toBeVisible();
});
