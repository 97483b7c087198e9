import { HOUR_MS } from '@/domain/limits';

import { getFaxRows, getViewerPage, readSharedPageSizes } from './support/archive';
import { API_URL } from './support/backend-urls';
import { sendInboundFax } from './support/far-machine';
import { createUniqueEmail, expect, signIn, test } from './support/fixtures';

test.describe('on the exported website', () => {
  // `npm run dev` has no service worker, so this needs `npm run test:browser`.
  test.use({ serviceWorkers: 'allow' });

  test('a restart offline with an expired token opens and shares a cached fax', async ({
    page,
    context,
    user,
  }) => {
    const pdfResponse = page.waitForResponse(/document\.pdf$/);
    await sendInboundFax(user.faxNumber, { pageCount: 2 });
    await (await pdfResponse).finished();
    await expect(getFaxRows(page, 'inbox')).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller);

    await context.setOffline(true);
    await page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
    await page.reload();
    await expect(page.getByText('Offline · showing saved faxes')).toBeVisible();
    await getFaxRows(page, 'inbox').click();
    await expect(getViewerPage(page, 1)).toHaveJSProperty('naturalWidth', 1728);
    expect(await readSharedPageSizes(page)).toEqual(['595 x 842', '595 x 842']);

    await test.step('the read mark syncs on reconnecting', async () => {
      await context.setOffline(false);
      await expect.poll(async () => (await user.call('listFaxes', {})).entries[0].read).toBe(true);
    });
  });
});

test('a second account on the same device sees nothing of the first', async ({ page, user }) => {
  await sendInboundFax(user.faxNumber);
  await getFaxRows(page, 'inbox').click();
  await expect(getViewerPage(page, 1)).toBeVisible();

  // Unlike signing out, an expired session leaves the first account's data on the device.
  const json = { error: { code: 'unauthenticated', message: 'Expired', details: {} } };
  await page.route(`${API_URL}/deleteItem`, (route) => route.fulfill({ status: 401, json }));
  await page.getByRole('button', { name: 'Delete' }).click();
  await signIn(page, createUniqueEmail());

  await expect(page.getByRole('heading', { name: 'This fax isn’t here' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'No faxes received yet' })).toBeVisible();
  await expect(page.getByText('8877 6655')).toHaveCount(0);
});
