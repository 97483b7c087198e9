import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/limits';
import { TEST_NUMBERS } from '@/test/carrier/fake-numbers';

import { getFaxRows } from './support/archive';
import { addTextPage, getSendButton, typeRecipient } from './support/compose';
import { advanceServerClock, getServerClockTime, listCallsFrom } from './support/far-machine';
import { expect, test } from './support/fixtures';
import { getAttemptRows, getJobHeading, submitTextFax, typeScheduleTime } from './support/jobs';

async function composeTextFax(page: Page, toNumber: string) {
  await page.getByRole('button', { name: 'New fax' }).click();
  await addTextPage(page, 'Order 407');
  await typeRecipient(page, toNumber);
}

async function scheduleDraft(page: Page, leadMs: number) {
  await page.getByRole('switch', { name: /^Schedule/ }).click();
  await typeScheduleTime(page, (await getServerClockTime()) + leadMs);
  await page.getByRole('button', { name: 'Set time' }).click();
}

test('check 4: a fax scheduled 5 minutes ahead and cancelled is never dialled', async ({
  page,
  user,
}) => {
  await composeTextFax(page, TEST_NUMBERS.ok.number);
  await scheduleDraft(page, 5 * MINUTE_MS);
  await page.getByRole('button', { name: 'Schedule send' }).click();
  await getFaxRows(page, 'sent').filter({ hasText: 'Scheduled' }).click();
  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  await page.getByRole('button', { name: 'Cancel fax' }).click();
  await expect(getJobHeading(page, 'Cancelled')).toBeVisible();

  // A later job's call proves that the cancelled job's time has been processed.
  const laterJob = {
    recipients: [TEST_NUMBERS.busy.number],
    scheduledAt: (await getServerClockTime()) + 6 * MINUTE_MS,
  };
  await submitTextFax(user, laterJob);
  await advanceServerClock(7 * MINUTE_MS);
  await expect
    .poll(() => listCallsFrom(user.faxNumber))
    .toMatchObject([{ toNumber: TEST_NUMBERS.busy.number, status: { state: 'ended' } }]);
});

test('check 5: a busy line is tried 3 times, 5 minutes apart, and then fails', async ({
  page,
  user,
}) => {
  await composeTextFax(page, TEST_NUMBERS.busy.number);
  await page.getByRole('switch', { name: /^Retry on failure/ }).click();
  await expect(page.getByText('3 tries, 5 minutes apart')).toBeVisible();
  await getSendButton(page).click();
  await getFaxRows(page, 'sent').click();
  for (const nextTry of [2, 3]) {
    await expect(page.getByText(`Try ${nextTry} of 3 is at`)).toBeVisible();
    await advanceServerClock(5 * MINUTE_MS);
  }

  await expect(getJobHeading(page, 'Failed')).toBeVisible();
  await expect(getAttemptRows(page)).toHaveText([/Line busy/, /Line busy/, /Line busy/]);
  const calls = await listCallsFrom(user.faxNumber);
  const gapsInMinutes = calls
    .slice(1)
    .map((call, index) => Math.floor((call.startedAt - calls[index].startedAt) / MINUTE_MS));
  expect(gapsInMinutes).toEqual([5, 5]);
});

test('check 6: Telefax mode with no fax tone times out after 60 s', async ({
  page,
  user: _user,
}) => {
  await composeTextFax(page, TEST_NUMBERS.noTone.number);
  await page.getByRole('switch', { name: /^Telefax mode/ }).click();
  await getSendButton(page).click();
  await getFaxRows(page, 'sent').click();
  await expect(getJobHeading(page, 'Awaiting start')).toBeVisible();

  await advanceServerClock(60 * SECOND_MS);

  await expect(getJobHeading(page, 'Failed')).toBeVisible();
  await expect(getAttemptRows(page)).toHaveText([
    /Start was not pressed within 60 seconds.*1 min 0 s/,
  ]);
});

test('an edited scheduled job is sent once, at its new time', async ({ page, user }) => {
  await page.goto(
    `/job/${await submitTextFax(user, { scheduledAt: (await getServerClockTime()) + 40 * DAY_MS })}`,
  );
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: /in 40 days/ }).click();
  await typeScheduleTime(page, (await getServerClockTime()) + 10 * MINUTE_MS);
  await page.getByRole('button', { name: 'Set time' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(getFaxRows(page, 'sent')).toContainText(['Scheduled']);

  await advanceServerClock(10 * MINUTE_MS);

  await expect(getFaxRows(page, 'sent')).toContainText(['Delivered']);
  expect(await listCallsFrom(user.faxNumber)).toHaveLength(1);
});

test('Resend now calls only the failed recipient', async ({ page, user }) => {
  const { ok, drops } = TEST_NUMBERS;
  await page.goto(`/job/${await submitTextFax(user, { recipients: [ok.number, drops.number] })}`);
  await expect(getJobHeading(page, '1 of 2 delivered')).toBeVisible();

  await page.getByRole('button', { name: /^Resend now/ }).click();

  await expect(
    getAttemptRows(page).filter({ hasText: /dropped.*1 of 2 pages.*Resent by you/ }),
  ).toBeVisible();
  const dialledNumbers = (await listCallsFrom(user.faxNumber)).map((call) => call.toNumber);
  expect(dialledNumbers.sort()).toEqual([ok.number, drops.number, drops.number]);
});

test('the transmission report downloads as a PDF', async ({ page, user }) => {
  await page.goto(`/job/${await submitTextFax(user)}`);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: /^Transmission report/ }).click(),
  ]);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});

test('a device clock that is 3 hours slow cannot schedule a time that has passed', async ({
  page,
  user: _user,
}) => {
  const serverTime = await getServerClockTime();
  await page.clock.setSystemTime(serverTime - 3 * HOUR_MS);
  await page.goto('/compose');
  await page.getByRole('switch', { name: /^Schedule/ }).click();
  await typeScheduleTime(page, serverTime - HOUR_MS);

  await expect(page.getByText('This time has passed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Set time' })).toBeDisabled();
});

test('a scheduled draft keeps its instant when the device changes zone', async ({
  browser,
  context,
  page,
  user: _user,
}) => {
  await composeTextFax(page, TEST_NUMBERS.ok.number);
  await scheduleDraft(page, 10 * HOUR_MS);
  await expect(page.getByRole('button', { name: 'in 10 hours · UTC+03:30' })).toBeVisible();

  const storageState = await context.storageState({ indexedDB: true });
  const tokyoPage = await browser.newPage({ storageState, timezoneId: 'Asia/Tokyo' });
  await tokyoPage.goto('/compose');

  await expect(tokyoPage.getByRole('button', { name: 'in 10 hours · UTC+09:00' })).toBeVisible();
  await tokyoPage.close();
});

test.describe('in a zone with daylight saving time', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('02:30 on the night when clocks go forward is refused, not shifted', async ({
    page,
    user: _user,
  }) => {
    await page.getByRole('button', { name: 'New fax' }).click();
    await page.getByRole('switch', { name: /^Schedule/ }).click();
    await page.getByLabel('Date', { exact: true }).fill('2027-03-28');
    await page.getByLabel('Time', { exact: true }).fill('02:30');

    await expect(page.getByText('this time doesn’t exist')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Set time' })).toBeDisabled();
  });
});
