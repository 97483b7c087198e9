import type { FileChooser, Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getRecipientField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Fax number' });
}

export function getSendButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Send', exact: true });
}

/** Matches once the page is rendered and not blank. */
export function getPageTile(page: Page, pageNumber: number): Locator {
  return page.getByRole('button', { name: `Page ${pageNumber}`, exact: true });
}

export async function typeRecipient(page: Page, text: string): Promise<void> {
  await getRecipientField(page).fill(text);
}

export async function attachFiles(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'File', exact: true }).click(),
  ]);
  await fileChooser.setFiles(files);
}

export async function addTextPage(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: 'Text page' }).click();
  await page.getByRole('textbox', { name: 'Text' }).fill(text);
  await page.getByRole('button', { name: 'Done' }).click();
}
