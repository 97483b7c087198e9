import type { Locator, Page } from '@playwright/test';

import { DAY_MS } from '@/domain/limits';
import { TEST_NUMBERS } from '@/test/carrier/fake-numbers';

import { getFaxRows, getViewerPage } from './archive';
import { getPageTile, typeRecipient } from './compose';
import { scanPages } from './fake-camera';
import { getServerClockTime, sendInboundFax } from './far-machine';
import { type TestUser, signIn } from './fixtures';
import { getJobHeading, submitTextFax } from './jobs';

/** Opens every screen and sheet in turn, and calls `inspectScreen` on each. Needs the fake camera. */
export async function visitEveryScreen(
  page: Page,
  user: TestUser,
  inspectScreen: (screenName: string) => Promise<void>,
) {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const openTab = (name: string) => page.getByRole('tab', { name }).click();

  async function inspectWhenVisible(screenName: string, content: Locator) {
    await content.first().waitFor();
    await inspectScreen(screenName);
  }

  async function inspectSheet(screenName: string, opener: Locator) {
    await opener.click();
    await inspectWhenVisible(screenName, page.getByRole('dialog'));
    await page.keyboard.press('Escape');
    await page.locator('[aria-modal]').waitFor({ state: 'detached' });
  }

  await sendInboundFax(user.faxNumber);
  const failedJobId = await submitTextFax(user, {
    recipients: [TEST_NUMBERS.ok.number, TEST_NUMBERS.busy.number],
  });
  const scheduledJobId = await submitTextFax(user, {
    scheduledAt: (await getServerClockTime()) + DAY_MS,
  });

  await page.goto('/');
  await inspectWhenVisible('sign-in', getButton('Continue with Google'));
  await signIn(page, user.email);
  await inspectWhenVisible('inbox', getFaxRows(page, 'inbox'));
  await getFaxRows(page, 'inbox').first().click();
  await inspectWhenVisible('viewer', getViewerPage(page, 1));
  await inspectSheet('viewer-menu', getButton('More actions'));
  await page.goBack();

  await openTab('Archive');
  await inspectWhenVisible('archive', getFaxRows(page, 'archive'));
  await inspectSheet('date-filter', getButton(/Any date/));
  await inspectSheet('status-filter', getButton(/Status$/));

  await openTab('Settings');
  await inspectWhenVisible('settings', getButton(/^Default country/));
  await inspectSheet('send-defaults', getButton(/^Default send settings/));
  await inspectSheet('sign-out', getButton('Sign out'));

  await openTab('Sent');
  await inspectWhenVisible('sent', getFaxRows(page, 'sent'));

  await scanPages(page, 1);
  await inspectScreen('scanner');
  await getButton('Scanned page 1').click();
  await getButton('Crop and filter').click();
  await inspectWhenVisible('adjust', page.getByLabel('Top left corner'));
  await getButton('Keep page').click();
  await getButton('Done').click();

  await getButton('Text page').click();
  await page.getByRole('textbox', { name: 'Text' }).fill('Invoice 407\n\nمبلغ 12500 ریال');
  await inspectScreen('text-page');
  await getButton('Done').click();
  await typeRecipient(page, '021 8877 6655,');
  await inspectWhenVisible('compose', getPageTile(page, 2));
  await inspectSheet('country-picker', getButton(/^Country code/));
  await inspectSheet('contacts-picker', getButton('Choose from contacts'));
  await inspectSheet('schedule', page.getByRole('switch', { name: /^Schedule/ }));

  await getPageTile(page, 1).click();
  await inspectWhenVisible('preview', getButton('Fill & sign'));
  await getButton('Fill & sign').click();
  await getButton('Date').click();
  await inspectWhenVisible('editor', getButton(/^Text on the page/));
  await inspectSheet('signature-pad', getButton('Signature'));

  await page.goto(`/job/${scheduledJobId}`);
  await inspectWhenVisible('job-scheduled', getJobHeading(page, 'Scheduled'));
  await page.goto(`/job/${failedJobId}`);
  await inspectWhenVisible('job-failed', getJobHeading(page, '1 of 2 delivered'));
  await page.goto('/no/such/page');
  await inspectWhenVisible('not-found', getButton('Go to Inbox'));
}
