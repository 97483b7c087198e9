// Sends a TIFF from the production pipeline between two real T.30 terminals, and compares pixels.
// Needs a C compiler, libspandsp-dev and libtiff-dev.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';

import { buildFaxTiff } from '@/functions/src/rendering/formats/tiff-writer';
import { decodePage, readGreyImage } from '@/functions/src/rendering/sharp-images';
import { readFixture } from '@/test/support/documents';
import { convertAttachment } from '@/test/support/page-conversion';
import { countDifferentPixels } from '@/test/support/page-inspection';
import { createSourceRenderer } from '@/test/support/source-renderer';

const MACHINE_FLAGS = { modern: [], basic: ['--basic'] };

async function checkLine(workDirectory: string) {
  const executablePath = join(workDirectory, 'faxloop');
  execFileSync(
    'cc',
    ['-O2', '-o', executablePath, join(__dirname, 'faxloop.c'), '-lspandsp', '-ltiff'],
    { stdio: 'inherit' },
  );

  const renderer = createSourceRenderer();
  const pages = await convertAttachment(renderer, readFixture('awkward/mixed-sizes.pdf')).finally(
    () => renderer.close(),
  );
  const sentPath = join(workDirectory, 'sent.tif');
  writeFileSync(sentPath, buildFaxTiff(pages.map((page) => page.data)));

  for (const [machine, flags] of Object.entries(MACHINE_FLAGS)) {
    const receivedPath = join(workDirectory, `${machine}.tif`);
    const call = spawnSync(executablePath, [sentPath, receivedPath, ...flags], {
      encoding: 'utf8',
    });
    assert.equal(call.status, 0, `The call to the ${machine} machine failed: ${call.stdout}`);
    for (const [pageIndex, { data }] of pages.entries()) {
      const receivedPage = await readGreyImage(sharp(receivedPath, { page: pageIndex }));
      const differenceCount = countDifferentPixels(receivedPage, await decodePage(data));
      assert.equal(
        differenceCount,
        0,
        `Page index ${pageIndex} differs in ${differenceCount} pixels on the ${machine} machine`,
      );
    }
    console.log(`${machine} machine received identical pages: ${call.stdout.trim()}`);
  }
}

const workDirectory = mkdtempSync(join(tmpdir(), 'hoopoe-line-'));
void checkLine(workDirectory).finally(() => rmSync(workDirectory, { recursive: true }));
