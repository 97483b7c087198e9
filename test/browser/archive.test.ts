import { readFileSync } from 'node:fs';

import { TEST_NUMBERS } from '@/test/carrier/fake-numbers';

import { getFaxRows, getViewerPage, readSharedPageSizes } from './support/archive';
import { getRecipientField, getSendButton, typeRecipient } from './support/compose';
import { sendInboundFax } from './support/far-machine';
import { createUniqueEmail, expect, signIn, test } from './support/fixtures';

test('check 1: a new account sees the empty Inbox with its incoming number', async ({ page }) => {
  await page.goto('/');
  await signIn(page, createUniqueEmail());
  await expect(page.getByRole('heading', { name: 'No faxes received yet' })).toBeVisible();
  await expect(page.getByText(/^\+98 21 \d{4} \d{4}$/)).toBeVisible();
});

test('check 7: an incoming fax appears unread, and opening it clears the dot', async ({
  page,
  user,
}) => {
  await sendInboundFax(user.faxNumber);
  const row = getFaxRows(page, 'inbox');
  await expect(row).toContainText('021 8877 6655');
  await expect(row.getByLabel('Unread')).toBeVisible();

  await row.click();
  await expect(getViewerPage(page, 1)).toBeVisible();
  await page.goBack();
  await expect(row).toBeVisible();
  await expect(row.getByLabel('Unread')).toHaveCount(0);
  await expect.poll(async () => (await user.call('listFaxes', {})).entries[0].read).toBe(true);
});

test('check 8: a forward has the same pages, uploads nothing and is delivered', async ({
  page,
  user,
}) => {
  const requestMethods = new Set<string>();
  page.on('request', (request) => requestMethods.add(request.method()));
  await sendInboundFax(user.faxNumber, { pageCount: 2 });
  await getFaxRows(page, 'inbox').click();
  await page.getByRole('button', { name: 'Forward' }).click();
  await expect(getRecipientField(page)).toHaveValue('');
  await typeRecipient(page, TEST_NUMBERS.ok.number);
  await getSendButton(page).click();

  await expect(getFaxRows(page, 'sent')).toContainText(/2 pages.*Delivered/);
  const { entries } = await user.call('listFaxes', {});
  const [forward, original] = await Promise.all(
    entries.map(({ id }) => user.call('getFax', { faxId: id })),
  );
  expect(forward.fax.document?.id).toBe(original.fax.document?.id);
  expect(requestMethods).not.toContain('PUT');
});

test('a standard-mode fax is not squashed in the viewer or the shared PDF', async ({
  page,
  user,
}) => {
  await sendInboundFax(user.faxNumber, {
    tiff: readFileSync('test/fixtures/received/standard-204x98-g3.tif'),
  });
  await getFaxRows(page, 'inbox').click();
  await expect(async () => {
    const { width, height } = (await getViewerPage(page, 1).boundingBox())!;
    expect(width / height).toBeCloseTo(210 / 297, 1);
  }).toPass();
  expect(new Set(await readSharedPageSizes(page))).toEqual(new Set(['595 x 842']));
});

test('the viewer zooms, turns and rotates pages', async ({ page, user }) => {
  await sendInboundFax(user.faxNumber);
  await getFaxRows(page, 'inbox').click();
  const zoomArea = page.getByRole('group', { name: 'Page, with zoom' });
  const getPageBox = async (pageNumber: number) =>
    (await getViewerPage(page, pageNumber).boundingBox())!;
  const isZoomed = async () => (await getPageBox(1)).width > page.viewportSize()!.width;

  await zoomArea.dblclick();
  await expect.poll(isZoomed).toBe(true);
  await zoomArea.press('0');
  await expect.poll(isZoomed).toBe(false);
  await page.mouse.wheel(0, -300);
  await expect.poll(isZoomed).toBe(true);

  await page.getByRole('button', { name: 'Go to page 2' }).click();
  await expect(page).toHaveURL(/page=2$/);
  await page.getByRole('button', { name: 'Rotate' }).click();
  await expect(async () => {
    const { width, height } = await getPageBox(2);
    expect(width).toBeGreaterThan(height);
  }).toPass();
});

test('a note is typed straight from the menu and reaches the server', async ({ page, user }) => {
  await sendInboundFax(user.faxNumber, { pageCount: 1 });
  await getFaxRows(page, 'inbox').click();
  await page.getByRole('button', { name: 'More actions' }).press('Enter');
  await page.getByRole('button', { name: 'Add a note' }).click();
  await expect(page.getByRole('button', { name: 'Mark as unread' })).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeFocused();
  await page.keyboard.type('Call them back');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect
    .poll(async () => (await user.call('listFaxes', {})).entries[0].note)
    .toBe('Call them back');
});

test('a list keeps its scroll position while a fax is open', async ({ page, user }) => {
  await page.setViewportSize({ width: 390, height: 400 });
  await sendInboundFax(user.faxNumber);
  const row = getFaxRows(page, 'inbox');
  await row.evaluate((element) => element.scrollIntoView());
  const rowBox = await row.boundingBox();
  await row.click();
  await expect(getViewerPage(page, 1)).toBeAttached();
  await page.goBack();
  await expect(row).toBeVisible();
  expect(await row.boundingBox()).toEqual(rowBox);
});

test('on a wide screen the selection is in the URL, so reload and back work', async ({
  page,
  user,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  for (const callerId of ['021 8877 0001', '021 8877 0002']) {
    await sendInboundFax(user.faxNumber, { callerId, pageCount: 1 });
    await getFaxRows(page, 'inbox').filter({ hasText: callerId }).click();
    await expect(page.getByRole('heading', { name: callerId })).toBeVisible();
  }
  await page.goBack();
  await expect(page.getByRole('heading', { name: '021 8877 0001' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: '021 8877 0001' })).toBeVisible();
  await expect(getFaxRows(page, 'inbox')).toHaveCount(2);
});
