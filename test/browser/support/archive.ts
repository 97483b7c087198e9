import { readFile } from 'node:fs/promises';

import { PDFDocument } from '@cantoo/pdf-lib';
import type { Locator, Page } from '@playwright/test';

export function getFaxRows(page: Page, tab: 'inbox' | 'sent' | 'archive'): Locator {
  return page.getByTestId(`${tab}-list`).getByTestId(/^fax-row-/);
}

export function getViewerPage(page: Page, pageNumber: number): Locator {
  return page.getByRole('img', { name: `Page ${pageNumber} of` });
}

/** Shares the open fax, and returns the size of each page of the PDF in whole points. */
export async function readSharedPageSizes(page: Page): Promise<string[]> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share as PDF' }).click(),
  ]);
  const pdf = await PDFDocument.load(await readFile(await download.path()));
  return pdf
    .getPages()
    .map((sheet) => `${Math.round(sheet.getWidth())} x ${Math.round(sheet.getHeight())}`);
}
