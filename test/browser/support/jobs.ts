import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { INITIAL_SEND_DEFAULTS } from '@/domain/models/account';
import { TEST_NUMBERS } from '@/test/carrier/fake-numbers';
import type { ApiUser } from '@/test/support/api-user';
import { renderTextPages } from '@/test/support/documents';
import type { JobOverrides } from '@/test/support/sender';

/** Submits a two-page fax through the API, and returns its id. */
export async function submitTextFax(user: ApiUser, overrides: JobOverrides = {}): Promise<string> {
  const { entry } = await user.call('submitFax', {
    faxId: randomUUID(),
    recipients: [TEST_NUMBERS.ok.number],
    pageIds: await renderTextPages(user, 2),
    ...overrides,
    options: { ...INITIAL_SEND_DEFAULTS, ...overrides.options },
  });
  return entry.id;
}

export function getJobHeading(page: Page, status: string): Locator {
  return page.getByRole('heading', { name: status, exact: true });
}

export function getAttemptRows(scope: Page | Locator): Locator {
  return scope.getByRole('list', { name: 'Calls' }).getByRole('listitem');
}

/** Types `time` into the open schedule sheet, in the browser's time zone. */
export async function typeScheduleTime(page: Page, time: number): Promise<void> {
  // The Swedish format is "2027-01-08 15:30:00".
  const localText = await page.evaluate((value) => new Date(value).toLocaleString('sv'), time);
  await page.getByLabel('Date', { exact: true }).fill(localText.slice(0, 10));
  await page.getByLabel('Time', { exact: true }).fill(localText.slice(11, 16));
}
