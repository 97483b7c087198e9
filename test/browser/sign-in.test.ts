import { AUTH_EMULATOR_URL } from './support/backend-urls';
import { createUniqueEmail, expect, signIn, test } from './support/fixtures';

test('a failed sign-in shows a retry banner', async ({ page }) => {
  await page.route(`${AUTH_EMULATOR_URL}/**`, (route) => route.abort());
  await page.goto('/');
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: 'Continue with Google' }).click(),
  ]);
  await popup.getByRole('link', { name: 'New Account' }).click({ noWaitAfter: true });

  const banner = page.getByRole('alert');
  await expect(banner).toContainText('We couldn’t sign you in');
  await expect(banner.getByRole('button', { name: 'Try again' })).toBeVisible();
});

test('a link opened while signed out leads to its screen after signing in', async ({ page }) => {
  await page.goto('/archive');
  await signIn(page, createUniqueEmail());
  await expect(page.getByRole('heading', { name: 'Archive', level: 1 })).toBeVisible();
});

test('a reload keeps the user signed in', async ({ page, user: _user }) => {
  await page.reload();
  await expect(page).toHaveTitle('Inbox – Hoopoe');
});

test('an unknown address shows the not-found page', async ({ page }) => {
  await page.goto('/no/such/page');
  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
});
