import type { Page } from '@playwright/test';

import { getButton, getPageTile, getSendButton, typeRecipient } from './support/compose';
import {
  FAKE_CAMERA_OPTIONS,
  PRINT_BOX,
  scanPages,
  writeFakeCameraVideo,
} from './support/fake-camera';
import { readCallPage } from './support/far-machine';
import { expect, test } from './support/fixtures';
import { PAGE_SIZE_MM, decodeGreyImage, findInkBounds, getMaxEdgeDistance } from './support/ink';
import { recordNotifications } from './support/notifications';
import { sendDraft, waitForCall, waitForDelivery } from './support/send-draft';

test.use({ ...FAKE_CAMERA_OPTIONS, permissions: ['camera', 'notifications'] });
test.beforeAll(writeFakeCameraVideo);

const SIDE_MARGIN_MM = (PAGE_SIZE_MM.width - 210) / 2;
const PRINT_BOUNDS = {
  left: SIDE_MARGIN_MM + PRINT_BOX.left,
  top: PRINT_BOX.top,
  right: SIDE_MARGIN_MM + PRINT_BOX.left + PRINT_BOX.width,
  bottom: PRINT_BOX.top + PRINT_BOX.height,
};
const MAX_CROP_ERROR_MM = 3;

/** Collects each status that the page shows, in order, however briefly. */
function recordStatuses(page: Page) {
  return page.evaluateHandle(() => {
    const statuses = new Set<string>();
    new MutationObserver(() => {
      const status = document.body.innerText.match(/\b(Queued|Sending|Delivered)\b/)?.[0];
      if (status) statuses.add(status);
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return statuses;
  });
}

test('check 2: with one scanned page, the recipient "12" blocks Send', async ({
  page,
  user: _user,
}) => {
  await scanPages(page, 1);
  await getButton(page, 'Done').click();
  await expect(getPageTile(page, 1)).toBeVisible();

  await typeRecipient(page, '12');
  await page.keyboard.press('Enter');

  await expect(page.getByText('Invalid fax number')).toBeVisible();
  await expect(getSendButton(page)).toBeDisabled();
});

test('check 3: a 2-page scan moves from queued to sending to delivered, and notifies', async ({
  page,
  user,
}) => {
  const notifications = await recordNotifications(page);
  await scanPages(page, 2);
  await getButton(page, 'Done').click();
  const statuses = await recordStatuses(page);

  await sendDraft(page);
  const { attemptId } = await waitForCall(user);
  await expect(page.getByText(/^Sending/)).toBeVisible();
  await waitForDelivery(user);

  await expect
    .poll(() => statuses.evaluate((values) => [...values]))
    .toEqual(['Queued', 'Sending', 'Delivered']);
  await expect.poll(notifications.listTitles).toEqual(['Your fax arrived']);
  for (const pageIndex of [0, 1]) {
    // Any desk left around the sheet would widen these bounds.
    const inkBounds = findInkBounds(
      await decodeGreyImage(await readCallPage(attemptId, pageIndex)),
    );
    expect(getMaxEdgeDistance(inkBounds, PRINT_BOUNDS)).toBeLessThan(MAX_CROP_ERROR_MM);
  }
});

test('a page that is scanned and turned offline arrives turned', async ({
  page,
  context,
  user,
}) => {
  await context.setOffline(true);
  await scanPages(page, 1);
  await getButton(page, 'Scanned page 1').click();
  await getButton(page, 'Crop and filter').click();
  await getButton(page, 'Rotate').dblclick();
  await page.getByRole('tab', { name: 'Result' }).click();
  await expect(page.getByAltText('The page after cropping and filtering')).toBeVisible();
  await getButton(page, 'Keep page').click();
  await getButton(page, 'Done').click();

  await context.setOffline(false);
  await sendDraft(page);

  const { attemptId } = await waitForCall(user);
  const { bottom } = findInkBounds(await decodeGreyImage(await readCallPage(attemptId, 0)));
  expect(Math.abs(PAGE_SIZE_MM.height - bottom - PRINT_BOX.top)).toBeLessThan(MAX_CROP_ERROR_MM);
  await waitForDelivery(user);
});
