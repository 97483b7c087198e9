import { readFileSync } from 'node:fs';

import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import { MINUTE_MS, UPLOAD_CHUNK_BYTES } from '@/domain/limits';
import { TEST_NUMBERS } from '@/test/carrier/fake-numbers';

import { getFaxRows } from './support/archive';
import {
  addTextPage,
  attachFiles,
  getPageTile,
  getRecipientField,
  getSendButton,
  typeRecipient,
} from './support/compose';
import { advanceServerClock, listCallsFrom, readCallPage } from './support/far-machine';
import { type TestUser, expect, signIn, test } from './support/fixtures';

const FIXTURE_DIRECTORY = 'test/fixtures/awkward';
const ONE_PAGE_PDF = `${FIXTURE_DIRECTORY}/filled-form-no-appearance.pdf`;
const FOUR_PAGE_PDF = `${FIXTURE_DIRECTORY}/mixed-sizes.pdf`;
const CHUNK_URL = /\/uploads\/.+\/chunks\/(\d+)$/;

async function fillDraft(page: Page, filePath = ONE_PAGE_PDF) {
  await typeRecipient(page, TEST_NUMBERS.ok.number);
  await attachFiles(page, filePath);
  await expect(getSendButton(page)).toBeEnabled();
}

async function countSentFaxes(user: TestUser) {
  return (await user.call('listFaxes', { filters: { direction: 'sent' } })).entries.length;
}

function decodePixels(png: Buffer) {
  return sharp(png).greyscale().raw().toBuffer();
}

async function readDisplayedImage(image: Locator) {
  const bytes = await image.evaluate(async ({ src }: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  return Buffer.from(bytes);
}

async function tabTo(page: Page, target: Locator) {
  await expect(target).toBeEnabled();
  for (let pressCount = 0; pressCount < 40; pressCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`The Tab key did not reach ${target}`);
}

test.describe('from an open Compose', () => {
  test.beforeEach(async ({ page, user: _user }) => {
    await page.getByRole('button', { name: 'New fax' }).click();
  });

  test('check 2: "12" as the recipient blocks Send with "Invalid fax number"', async ({ page }) => {
    await attachFiles(page, ONE_PAGE_PDF);
    await typeRecipient(page, '12');

    await expect(getPageTile(page, 1)).toBeVisible();
    await expect(page.getByText('Invalid fax number')).toBeVisible();
    await expect(getSendButton(page)).toBeDisabled();
  });

  test('check 11: saved defaults are prefilled on another device', async ({
    page,
    user,
    browser,
  }) => {
    await page.getByRole('switch', { name: 'Retry on failure' }).click();
    await page.getByRole('button', { name: 'Decrease Tries' }).click();
    await page.getByRole('button', { name: 'Save as my default settings' }).click();
    await expect(page.getByText('Default settings saved')).toBeVisible();

    const otherDevice = await browser.newPage();
    await otherDevice.goto('/compose');
    await signIn(otherDevice, user.email);
    const retrySwitch = otherDevice.getByRole('switch', { name: 'Retry on failure' });
    await expect(retrySwitch).toBeChecked();
    await expect(retrySwitch).toContainText('2 tries');
    await otherDevice.close();
  });

  test('a file is delivered with exactly the pixels that were previewed', async ({
    page,
    user,
  }) => {
    await fillDraft(page, FOUR_PAGE_PDF);
    await page.getByRole('switch', { name: 'Cover page' }).click();
    await getPageTile(page, 2).click();
    await page.getByRole('button', { name: 'Rotate' }).click();
    await page.getByRole('button', { name: 'Move', exact: true }).click();
    await page.getByRole('button', { name: 'To the end' }).click();
    await page.getByRole('button', { name: 'Back' }).click();

    const previews: Buffer[] = [];
    for (const pageNumber of [1, 2, 3, 4, 5]) {
      await page.getByRole('button', { name: `Page ${pageNumber}` }).click();
      previews.push(await readDisplayedImage(page.getByAltText(`Page ${pageNumber} of 5`)));
      await page.getByRole('button', { name: 'Back' }).click();
    }
    await getSendButton(page).click();
    await expect(getFaxRows(page, 'sent')).toContainText('Sending');
    await expect.poll(() => listCallsFrom(user.faxNumber)).toHaveLength(1);
    await advanceServerClock(10 * MINUTE_MS);
    await expect(getFaxRows(page, 'sent')).toContainText('Delivered');

    const [call] = await listCallsFrom(user.faxNumber);
    for (const [pageIndex, preview] of previews.entries()) {
      const arrivedPixels = await decodePixels(await readCallPage(call.attemptId, pageIndex));
      expect(arrivedPixels.equals(await decodePixels(preview)), `page index ${pageIndex}`).toBe(
        true,
      );
    }
  });

  test('an upload cut halfway sends only the remaining chunks after a reload', async ({ page }) => {
    // A JPEG decoder ignores whatever follows the end of the image.
    const jpeg = readFileSync(`${FIXTURE_DIRECTORY}/exif-6.jpg`);
    const buffer = Buffer.concat([jpeg], 6 * UPLOAD_CHUNK_BYTES);
    const storedChunkIndexes: number[] = [];
    const getChunkIndex = (url: string) => Number(CHUNK_URL.exec(url)![1]);
    page.on('response', (response) => {
      if (response.request().method() === 'PUT')
        storedChunkIndexes.push(getChunkIndex(response.url()));
    });
    let isCut = true;
    await page.route(CHUNK_URL, (route) =>
      isCut && getChunkIndex(route.request().url()) >= 3 ? route.abort() : route.continue(),
    );

    await attachFiles(page, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    await expect.poll(() => storedChunkIndexes.toSorted()).toEqual([0, 1, 2]);
    storedChunkIndexes.length = 0;
    await page.reload({ waitUntil: 'commit' });
    isCut = false;

    await expect(getPageTile(page, 1)).toBeVisible();
    expect(storedChunkIndexes.toSorted()).toEqual([3, 4, 5]);
  });

  test('each refused file is named with its cause, and the draft stays whole', async ({ page }) => {
    const causeByFileName = {
      'cut-short.pdf': 'damaged',
      'empty.pdf': 'is empty',
      'text-named-as.pdf': 'not a PDF, JPEG or PNG',
      'needs-password.pdf': 'needs a password',
      'phone-photo.heic': 'a HEIC file',
      'fifty-one-pages.pdf': 'at most 50 pages',
    };
    await fillDraft(page);
    await attachFiles(
      page,
      Object.keys(causeByFileName).map((name) => `${FIXTURE_DIRECTORY}/${name}`),
    );

    for (const [fileName, cause] of Object.entries(causeByFileName)) {
      await expect(page.getByRole('alert').filter({ hasText: fileName })).toContainText(cause);
    }
    await expect(page.getByText(/^1 page · about/)).toBeVisible();
    await expect(getSendButton(page)).toBeEnabled();
  });

  test('a dropped file and a pasted file are attached', async ({ page }) => {
    await expect(getRecipientField(page)).toBeVisible();
    await page.evaluate(
      (bytes) => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([new Uint8Array(bytes)], 'form.pdf'));
        document.body.dispatchEvent(
          new DragEvent('drop', { dataTransfer: transfer, bubbles: true }),
        );
        document.body.dispatchEvent(
          new ClipboardEvent('paste', { clipboardData: transfer, bubbles: true }),
        );
      },
      [...readFileSync(ONE_PAGE_PDF)],
    );
    await expect(getPageTile(page, 2)).toBeVisible();
  });

  test('offline, "No connection" blocks Send, and the draft is sent after reconnecting', async ({
    page,
    context,
  }) => {
    await typeRecipient(page, TEST_NUMBERS.ok.number);
    await context.setOffline(true);
    await attachFiles(page, ONE_PAGE_PDF);
    await addTextPage(page, 'Written offline');
    await expect(page.getByText('No connection').filter({ visible: true })).toBeVisible();
    await expect(getSendButton(page)).toBeDisabled();

    await context.setOffline(false);
    await getSendButton(page).click();
    await expect(getFaxRows(page, 'sent')).toContainText('2 pages');
  });

  test('a 401 returns to Sign-in and keeps the draft', async ({ page, user }) => {
    await fillDraft(page);
    await page.route('**/submitFax', (route) =>
      route.continue({
        headers: { ...route.request().headers(), authorization: 'Bearer expired' },
      }),
    );
    await getSendButton(page).click();
    await expect(page.getByText('Your session has expired')).toBeVisible();

    await signIn(page, user.email);
    await expect(getRecipientField(page)).toHaveValue(TEST_NUMBERS.ok.number);
    await expect(getPageTile(page, 1)).toBeVisible();
  });

  test('a retry after a lost answer sends one fax', async ({ page, user }) => {
    await fillDraft(page);
    await page.route('**/submitFax', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await getSendButton(page).click();
    await page.getByRole('button', { name: 'Try again' }).click();

    await expect(getFaxRows(page, 'sent')).toHaveCount(1);
    expect(await countSentFaxes(user)).toBe(1);
  });

  test('a draft sent from a second tab is cleared in the first', async ({
    page,
    context,
    user,
  }) => {
    await fillDraft(page);
    const secondTab = await context.newPage();
    await secondTab.goto('/compose');
    await getSendButton(secondTab).click();

    await expect(getRecipientField(page)).toHaveValue('');
    await expect(getSendButton(page)).toBeDisabled();
    expect(await countSentFaxes(user)).toBe(1);
  });
});

test('a fax is written and sent by keyboard alone', async ({ page, user: _user }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  async function pressButton(name: string) {
    await tabTo(page, page.getByRole('button', { name, exact: true }));
    await page.keyboard.press('Enter');
  }

  await pressButton('New fax');
  await tabTo(page, getRecipientField(page));
  await page.keyboard.type('021 5555 0100\n');
  await expect(getRecipientField(page)).toBeFocused();
  await pressButton('Text page');
  await expect(page.getByRole('textbox', { name: 'Text' })).toBeFocused();
  await page.keyboard.type('Sent without a mouse');
  await pressButton('Done');
  await pressButton('Send');

  await expect(getFaxRows(page, 'sent')).toContainText('021 5555 0100');
});
