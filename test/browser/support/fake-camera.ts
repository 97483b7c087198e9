import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { type Page, expect } from '@playwright/test';
import sharp from 'sharp';

import { A4_BOX, drawBox, drawPrint, renderPhoto } from '@/test/support/synthetic-photos';

import { getChromiumLaunchOptions } from './chromium';

// Chromium plays a JPEG as a one-frame video when its extension is `.mjpeg`.
const VIDEO_PATH = join(__dirname, '../../../.cache/fake-camera.mjpeg');
const DESK_BOX = { left: 0, top: 0, width: 300, height: 400 };

/** Where the photographed A4 sheet has print, in millimetres. */
export const PRINT_BOX = { left: 20, top: 25, width: 170, height: 123 };

export const FAKE_CAMERA_OPTIONS = {
  permissions: ['camera'],
  launchOptions: getChromiumLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  ]),
};

/** Writes what the camera sees: a tilted sheet of tan paper on a dark desk. */
export async function writeFakeCameraVideo(): Promise<void> {
  const transform = 'translate(150 200) rotate(5) scale(1.1) translate(-105 -148.5)';
  const sheet = `<g transform="${transform}">${drawBox(A4_BOX, '#e6d8b8')}${drawPrint(PRINT_BOX)}</g>`;
  const { pixels, ...size } = await renderPhoto(DESK_BOX, [drawBox(DESK_BOX, '#654'), sheet], {
    scale: 4,
  });
  const jpeg = await sharp(pixels, { raw: { ...size, channels: 4 } })
    .removeAlpha()
    .jpeg()
    .toBuffer();
  await mkdir(dirname(VIDEO_PATH), { recursive: true });
  await writeFile(VIDEO_PATH, jpeg);
}

/** Goes from the Inbox to the scanner, and stays there after the last capture. */
export async function scanPages(page: Page, pageCount: number): Promise<void> {
  await page.getByRole('button', { name: 'New fax' }).click();
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    await page
      .getByRole('button', { name: 'Take photo' })
      .and(page.locator('[aria-busy=false]'))
      .click();
    await expect(page.getByRole('button', { name: `Scanned page ${pageNumber}` })).toBeVisible();
  }
}
