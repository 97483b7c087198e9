import { randomUUID } from 'node:crypto';

import { type Page, test as baseTest, expect } from '@playwright/test';

import { getIdentityForEmail } from '@/dev/test-logins';
import { type ApiUser, signInApiUser } from '@/test/support/api-user';

import { API_URL, AUTH_EMULATOR_URL } from './backend-urls';

export interface TestUser extends ApiUser {
  email: string;
  faxNumber: string;
}

export function createUniqueEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** Creates the account for `email`, and returns an API client for it. */
export async function createTestUser(email = createUniqueEmail()): Promise<TestUser> {
  const authEmulatorHost = new URL(AUTH_EMULATOR_URL).host;
  const user = await signInApiUser(
    { apiUrl: API_URL, authEmulatorHost },
    getIdentityForEmail(email),
  );
  const { account } = await user.call('createAccount', {});
  return { ...user, email, faxNumber: account.incomingFaxNumber! };
}

/** Signs in from the Sign-in screen, in either language, through the account chooser. */
export async function signIn(page: Page, email: string): Promise<void> {
  const signInButton = page.getByRole('button', { name: /Continue with Google|ادامه با گوگل/ });
  const [popup] = await Promise.all([page.waitForEvent('popup'), signInButton.click()]);
  await popup.getByLabel('Or any email address').fill(email);
  await popup.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });
  await signInButton.waitFor({ state: 'hidden' });
}

export const test = baseTest.extend<{ user: TestUser; uncaughtErrorCheck: void }>({
  /** A new account, signed in on `page` at the Inbox. */
  user: async ({ page }, provide) => {
    const [user] = await Promise.all([createTestUser(), page.goto('/')]);
    await signIn(page, user.email);
    await expect(page.getByRole('tablist')).toBeVisible();
    await provide(user);
  },
  uncaughtErrorCheck: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      await provide();
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
