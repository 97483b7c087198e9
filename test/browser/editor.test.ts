import type { Locator, Page } from '@playwright/test';

import { WIDE_LAYOUT_MIN_WIDTH } from '@/constants/layout';
import { renderPdfPage } from '@/functions/src/rendering/sources/pdf-page';

import { getButton, getPageTile } from './support/compose';
import { FAKE_CAMERA_OPTIONS, scanPages, writeFakeCameraVideo } from './support/fake-camera';
import { readCallPage } from './support/far-machine';
import { expect, test } from './support/fixtures';
import {
  PAGE_SIZE_MM,
  decodeGreyImage,
  diffInk,
  findInkBounds,
  getMaxEdgeDistance,
} from './support/ink';
import { sendDraft, waitForCall, waitForDelivery } from './support/send-draft';

test.use(FAKE_CAMERA_OPTIONS);
test.beforeAll(writeFakeCameraVideo);

// In millimetres. Both items lie under the scan's print, each in a band of its own.
const SIGNATURE_CENTER = { x: 150, y: 245 };
const SIGNATURE_LENGTH_MM = 50;
const TEXT_CENTER = { x: 70, y: 185 };
const PRINT_END_Y = 160;
const BAND_BOUNDARY_Y = 215;
const MAX_ERROR_MM = 1;

function getPageImage(page: Page) {
  // Two images exist while the server's page replaces the local preview.
  return page.getByAltText('The page that you are filling in').last();
}

/** Returns the server's page before any edit. */
async function openEditorOnScan(page: Page) {
  const croppedPageResponse = page.waitForResponse(
    (response) => response.ok() && !!response.request().postData()?.includes('"corners":['),
  );
  await scanPages(page, 1);
  await getButton(page, 'Done').click();
  await getPageTile(page, 1).click();
  await getButton(page, 'Fill & sign').click();
  await expect(getPageImage(page)).toBeVisible();
  return (await (await croppedPageResponse).json()).pages[0];
}

async function drawSignature(page: Page) {
  await getButton(page, 'Signature').click();
  const canvas = page.getByRole('img', { name: 'Signature drawing area' });
  await canvas.hover({ position: { x: 40, y: 100 } });
  const { x, y } = (await canvas.boundingBox())!;
  await page.mouse.down();
  for (let step = 1; step <= 16; step++) {
    await page.mouse.move(x + 40 + step * 14, y + 100 + 45 * Math.sin((step * Math.PI) / 4));
  }
  await page.mouse.up();
  await getButton(page, 'Place on page').click();
}

async function addText(page: Page, text: string) {
  await getButton(page, 'Text').click();
  await page.getByRole('textbox', { name: 'Text' }).fill(text);
  await getButton(page, 'Done').click();
}

async function dragItem(page: Page, item: Locator, center: { x: number; y: number }) {
  await item.hover();
  const { x, y, width, height } = (await getPageImage(page).boundingBox())!;
  await page.mouse.down();
  const targetX = x + (center.x / PAGE_SIZE_MM.width) * width;
  const targetY = y + (center.y / PAGE_SIZE_MM.height) * height;
  // Gesture Handler skips the event that leaves a view, so the drag ends slowly, as a hand does.
  await page.mouse.move(targetX - 2, targetY);
  await page.mouse.move(targetX, targetY, { steps: 2 });
  await page.mouse.up();
}

/** Returns the page as the user sees it, with nothing selected. */
async function capturePageOnScreen(page: Page) {
  const { x, y, width, height } = (await getPageImage(page).boundingBox())!;
  await page.mouse.click(x + 10, y + 10);
  await expect(getButton(page, 'Delete')).toBeHidden();
  const clip = {
    x: Math.round(x),
    y: Math.round(y),
    width: Math.round(width),
    height: Math.round(height),
  };
  return decodeGreyImage(await page.screenshot({ clip }));
}

for (const { width, deviceScaleFactor } of [
  { width: 360, deviceScaleFactor: 3 },
  { width: 1280, deviceScaleFactor: 1 },
]) {
  test.describe(`on a ${width} px screen`, () => {
    test.use({ viewport: { width, height: 800 }, deviceScaleFactor });

    test('check 10: the delivered PDF has the signature and text where they were placed', async ({
      page,
      user,
    }) => {
      const originalPage = await openEditorOnScan(page);
      await drawSignature(page);
      await dragItem(page, getButton(page, 'Signature on the page'), SIGNATURE_CENTER);
      await addText(page, 'مبلغ 12500 ریال، فاکتور ۴۰۷\nPaid in full');
      await dragItem(page, getButton(page, /^Text on the page/), TEXT_CENTER);
      const screenPage = await capturePageOnScreen(page);

      await getButton(page, 'Save').click();
      await expect(getPageImage(page)).toBeHidden();
      if (width < WIDE_LAYOUT_MIN_WIDTH) await getButton(page, 'Back').click();
      await sendDraft(page);
      const { attemptId } = await waitForCall(user);
      const fax = await waitForDelivery(user);

      const pdfPage = await renderPdfPage(
        { id: fax.entry.id, bytes: await user.getFile(fax.document!.pdfUrl) },
        0,
        0,
      );
      const text = findInkBounds(pdfPage, PRINT_END_Y, BAND_BOUNDARY_Y);
      const signature = findInkBounds(pdfPage, BAND_BOUNDARY_Y);
      expect(
        getMaxEdgeDistance(text, findInkBounds(screenPage, PRINT_END_Y, BAND_BOUNDARY_Y)),
      ).toBeLessThan(MAX_ERROR_MM);
      expect(
        getMaxEdgeDistance(signature, findInkBounds(screenPage, BAND_BOUNDARY_Y)),
      ).toBeLessThan(MAX_ERROR_MM);
      const centerError = Math.hypot(
        (signature.left + signature.right) / 2 - SIGNATURE_CENTER.x,
        (signature.top + signature.bottom) / 2 - SIGNATURE_CENTER.y,
      );
      expect(centerError).toBeLessThan(MAX_ERROR_MM);

      // One changed pixel anywhere else would widen the bounds of its half of the page.
      const sentPage = await decodeGreyImage(await readCallPage(attemptId, 0));
      const changes = diffInk(
        sentPage,
        await decodeGreyImage(await user.getFile(originalPage.imageUrl)),
      );
      expect(sentPage.width).toBe(1728);
      expect(getMaxEdgeDistance(findInkBounds(changes, 0, BAND_BOUNDARY_Y), text)).toBeLessThan(
        MAX_ERROR_MM,
      );
      expect(getMaxEdgeDistance(findInkBounds(changes, BAND_BOUNDARY_Y), signature)).toBeLessThan(
        MAX_ERROR_MM,
      );
    });
  });
}

test('a signature made in the turned view arrives sideways, where it was placed', async ({
  page,
  user,
}) => {
  await openEditorOnScan(page);
  await getButton(page, 'Rotate the view').click();
  await drawSignature(page);
  await getButton(page, 'Rotate the view').click({ clickCount: 3 });
  await dragItem(page, getButton(page, 'Signature on the page'), SIGNATURE_CENTER);

  await getButton(page, 'Save').click();
  await expect(getPageImage(page)).toBeHidden();
  await getButton(page, 'Back').click();
  await sendDraft(page);

  const { attemptId } = await waitForCall(user);
  const sentPage = await decodeGreyImage(await readCallPage(attemptId, 0));
  const { top, bottom } = findInkBounds(sentPage, PRINT_END_Y);
  expect(Math.abs(bottom - top - SIGNATURE_LENGTH_MM)).toBeLessThan(2 * MAX_ERROR_MM);
  expect(Math.abs((top + bottom) / 2 - SIGNATURE_CENTER.y)).toBeLessThan(MAX_ERROR_MM);
  await waitForDelivery(user);
});

test('the keyboard moves an item and undoes the move', async ({ page, user: _user }) => {
  await openEditorOnScan(page);
  await getButton(page, 'Tick').press('Enter');
  const tick = getButton(page, /^Text on the page/);
  await tick.hover();
  const readLeft = async () => (await tick.boundingBox())!.x;
  const initialLeft = await readLeft();

  await tick.press('Shift+ArrowRight');
  await expect.poll(readLeft).toBeGreaterThan(initialLeft);
  await page.keyboard.press('Control+z');
  await expect.poll(readLeft).toBe(initialLeft);
});

test('Save draws each run of Persian letters whole, so they stay joined', async ({
  page,
  user: _user,
}) => {
  await openEditorOnScan(page);
  await addText(page, 'مبلغ 12500ریال می‌شود');
  const drawnTexts = await page.evaluateHandle(() => {
    const texts: string[] = [];
    CanvasRenderingContext2D.prototype.fillText = (text) => void texts.push(text);
    return texts;
  });

  await getButton(page, 'Save').click();

  const expectedRuns = ['مبلغ', '12500', 'ریال', 'می', 'شود'];
  await expect.poll(() => drawnTexts.jsonValue()).toEqual(expect.arrayContaining(expectedRuns));
});
