import { type Page, expect } from '@playwright/test';

import { MINUTE_MS } from '@/domain/limits';
import { TEST_NUMBERS } from '@/test/carrier/fake-numbers';

import { getSendButton, typeRecipient } from './compose';
import { advanceServerClock, listCallsFrom } from './far-machine';
import type { TestUser } from './fixtures';

/** Sends the draft that is open in Compose to a machine that answers. */
export async function sendDraft(page: Page): Promise<void> {
  await typeRecipient(page, TEST_NUMBERS.ok.number);
  await getSendButton(page).click();
}

/** Returns the account's first call. */
export async function waitForCall(user: TestUser) {
  await expect.poll(() => listCallsFrom(user.faxNumber)).not.toHaveLength(0);
  return (await listCallsFrom(user.faxNumber))[0];
}

/** Lets the call in progress end, and returns the account's newest fax once it is delivered. */
export async function waitForDelivery(user: TestUser) {
  const readEntry = async () => (await user.call('listFaxes', {})).entries[0];
  await advanceServerClock(5 * MINUTE_MS);
  await expect.poll(readEntry).toMatchObject({ status: 'delivered' });
  return (await user.call('getFax', { faxId: (await readEntry()).id })).fax;
}
