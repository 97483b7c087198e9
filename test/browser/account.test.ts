import type { Page } from '@playwright/test';

import { addTextPage, getRecipientField, getSendButton } from './support/compose';
import { sendInboundFax } from './support/far-machine';
import { createTestUser, expect, test } from './support/fixtures';
import { recordNotifications } from './support/notifications';

async function confirmSettingsAction(page: Page, action: string, confirmLabel: string) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: action }).click();
  await page.getByRole('dialog').getByRole('button', { name: confirmLabel }).click();
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
}

test('check 9: without contacts a notice shows, and manual entry still works', async ({
  page,
  user: _user,
}) => {
  await page.getByRole('button', { name: 'New fax' }).click();
  await addTextPage(page, 'Hello');
  await page.getByRole('button', { name: 'Choose from contacts' }).click();
  await expect(page.getByText('no permission to read contacts')).toBeVisible();

  await page.getByRole('button', { name: 'Type a number' }).click();
  await getRecipientField(page).click();
  await page.keyboard.type('021 8877 6655');

  await expect(getSendButton(page)).toBeEnabled();
});

test('without notifications, a banner announces a new fax and opens it', async ({ page, user }) => {
  await sendInboundFax(user.faxNumber);
  await page.getByRole('button', { name: /You have a new fax/ }).click();
  await expect(page.getByRole('button', { name: 'Reply' })).toBeVisible();
});

test.describe('with the notification permission', () => {
  test.use({ permissions: ['notifications'] });

  test('a tap on the notification of a new fax opens the Fax Viewer', async ({ page, user }) => {
    const notifications = await recordNotifications(page);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(
      page.getByText('For new, delivered and failed faxes.', { exact: true }),
    ).toBeVisible();

    await sendInboundFax(user.faxNumber);
    await expect.poll(notifications.listTitles).toEqual(['You have a new fax']);
    await notifications.clickLast();

    await expect(page.getByRole('button', { name: 'Reply' })).toBeVisible();
  });
});

test('after account deletion, the same login gets a new account and number', async ({
  page,
  user,
}) => {
  await confirmSettingsAction(page, 'Delete account', 'Delete everything');
  const newUser = await createTestUser(user.email);
  expect(newUser.accountId).not.toBe(user.accountId);
  expect(newUser.faxNumber).not.toBe(user.faxNumber);
});

test('the notification toggle is saved to the account', async ({ page, user }) => {
  const storageKey = `accounts/${user.accountId}/preferences`;
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: /^Notifications/ }).click();
  // The device's copy is written once the server has the change.
  await expect
    .poll(() => page.evaluate((key) => localStorage.getItem(key), storageKey))
    .toContain('false');
  await page.evaluate((key) => localStorage.removeItem(key), storageKey);

  await page.reload();

  await expect(page.getByRole('switch', { name: /^Notifications/ })).not.toBeChecked();
});

test.describe('on a Persian device', () => {
  test.use({ locale: 'fa-IR' });

  test('the app is in Persian and laid out right to left', async ({ page, user: _user }) => {
    const inboxTab = await page.getByRole('tab', { name: 'دریافتی' }).boundingBox();
    const settingsTab = await page.getByRole('tab', { name: 'تنظیمات' }).boundingBox();
    expect(inboxTab!.x).toBeGreaterThan(settingsTab!.x);
  });
});
