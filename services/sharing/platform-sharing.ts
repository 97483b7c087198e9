import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { getPageAspectRatio } from '@/domain/fax-page';
import type { Page } from '@/domain/models/document';
import { fitSize } from '@/imaging/resize';

import { createDataUri } from '../files/file-cache';
import type { PlatformSharing } from './platform-sharing.types';

const A4_POINTS = { width: 595, height: 842 };
/** In percent of the sheet's width. A4 is 141.4 high; an exact fit can round into a blank sheet. */
const PRINT_AREA = { width: 100, height: 140 };

// Sizes are relative, because iOS and Android map CSS pixels to paper differently.
const PRINT_STYLES = `
  @page { margin: 0 }
  body { margin: 0 }
  div { position: relative; margin: 0 auto; break-inside: avoid }
  div + div { page-break-before: always }
  img { position: absolute; top: 0; left: 0; width: 100%; height: 100% }`;

function createPageHtml(page: Page, png: Uint8Array): string {
  const { width, height } = fitSize(getPageAspectRatio(page), PRINT_AREA);
  // The print view on iOS cannot load local files, so the image is inline.
  const image = `<img src="${createDataUri(page.imageUrl, png)}">`;
  return `<div style="width: ${width}%; padding-top: ${height}%">${image}</div>`;
}

export const platformSharing: PlatformSharing = {
  async shareFile({ cacheFiles }, { name, mimeType, bytes }) {
    // The receiving app shows this file name. In the account's cache, the copy ends with sign-out.
    await cacheFiles.writeFile(name, bytes);
    const uri = await cacheFiles.getFileUri(name);
    if (!uri) throw new Error(`The file ${name} was evicted before it could be shared`);
    await shareAsync(uri, { mimeType });
  },

  async buildPdf({ fileCache }, pages) {
    const pageElements = await Promise.all(
      pages.map(async (page) => createPageHtml(page, await fileCache.readFile(page.imageUrl))),
    );
    const html = `<!DOCTYPE html><style>${PRINT_STYLES}</style><body>${pageElements.join('')}</body>`;
    const pdfFile = new File((await printToFileAsync({ html, ...A4_POINTS })).uri);
    const bytes = await pdfFile.bytes();
    pdfFile.delete();
    return bytes;
  },
};
