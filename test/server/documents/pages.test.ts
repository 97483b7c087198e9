import { PDFDocument, PDFRawStream, PageSizes } from '@cantoo/pdf-lib';
import sharp from 'sharp';

import type { Annotation, Page } from '@/domain/models/document';
import type { PhotoAdjustment } from '@/domain/models/page-source';
import { buildDocumentTiff } from '@/functions/src/documents/document-files';
import { importReceivedTiff } from '@/functions/src/documents/received-tiff';
import { getCollection } from '@/functions/src/documents/records';
import { decodePage, readGreyImage } from '@/functions/src/rendering/sharp-images';
import { pasteImage } from '@/imaging/document/regions';
import { BLACK, createGreyImage } from '@/imaging/image';
import type { ApiUser } from '@/test/support/api-user';
import {
  attachDocument,
  readFixture,
  renderBytes,
  renderFixture,
  renderSource,
  uploadBytes,
} from '@/test/support/documents';
import {
  INTACT_SHEET,
  countDifferentPixels,
  countInk,
  describeFixtureSheet,
} from '@/test/support/page-inspection';
import { drawShapes } from '@/test/support/page-samples';
import { type TestServer, startTestServer } from '@/test/support/test-server';

const ANNOTATION: Annotation = { id: 'a', kind: 'text', x: 0, y: 0, w: 1, h: 1, text: 'Paid' };
let server: TestServer;
let user: ApiUser;
let sheet: Page;

beforeAll(async () => {
  server = await startTestServer();
  user = await server.createUser();
  [sheet] = await renderBytes(user, readFixture('awkward/owner-locked.pdf'));
});
afterAll(() => server.close());

const downloadImage = async (path: string) => readGreyImage(sharp(await user.getFile(path)));
const createDocument = (pageIds: string[]) => attachDocument(server.context, user, pageIds);

async function annotateSheet(shapes: string) {
  const overlayUploadId = await uploadBytes(user, await drawShapes(1728, 2292, shapes).toBuffer());
  return (
    await user.call('annotatePage', {
      pageId: sheet.id,
      overlayUploadId,
      annotations: [ANNOTATION],
    })
  ).page;
}

describe('renderPages', () => {
  test('a page has the same id in any range', async () => {
    const uploadId = await uploadBytes(user, readFixture('awkward/mixed-sizes.pdf'));
    const source = { kind: 'file', uploadId } as const;
    const allPages = await renderSource(user, source);
    expect(await user.call('renderPages', { source, firstPageIndex: 1, pageLimit: 2 })).toEqual({
      sourcePageCount: 4,
      pages: allPages.slice(1, 3),
    });
  });

  test('an unrotated page source is the same page', async () => {
    expect(await renderSource(user, { kind: 'page', pageId: sheet.id })).toEqual([sheet]);
  });

  test('a half turn of a page source is lossless', async () => {
    const [turned] = await renderSource(user, { kind: 'page', pageId: sheet.id }, 180);
    const expected = await downloadImage(sheet.imageUrl);
    expected.pixels.reverse();
    expect(countDifferentPixels(await downloadImage(turned.imageUrl), expected)).toBe(0);
  });

  test('a sideways photo is cropped to its corners and turned upright', async () => {
    const paper = await sharp(readFixture('awkward/transparent.png'))
      .rotate(270)
      .resize(1414, 1000, { fit: 'fill' })
      .flatten({ background: 'tan' })
      .toBuffer();
    const photo = await sharp(paper).extend({ right: 1414, background: 'black' }).jpeg().toBuffer();
    const adjustment: PhotoAdjustment = {
      corners: [
        { x: 0, y: 0 },
        { x: 0.5, y: 0 },
        { x: 0.5, y: 1 },
        { x: 0, y: 1 },
      ],
      filter: 'black_and_white',
      darkness: 0,
      uprightRotation: 90,
    };
    const [page] = await renderSource(user, {
      kind: 'photo',
      uploadId: await uploadBytes(user, photo),
      adjustment,
    });
    expect(describeFixtureSheet(await downloadImage(page.imageUrl))).toEqual(INTACT_SHEET);
  });
});

describe('annotatePage', () => {
  test.each(['none', 'white'])(
    'only the ink of an overlay with background %s is added',
    async (fill) => {
      const page = await annotateSheet(
        `<rect width="1728" height="2292" fill="${fill}"/><rect x="300" y="330" width="200" height="3"/>`,
      );
      const expected = await downloadImage(sheet.imageUrl);
      pasteImage(expected, createGreyImage({ width: 200, height: 3 }, BLACK), {
        left: 300,
        top: 330,
      });
      expect(countDifferentPixels(await downloadImage(page.imageUrl), expected)).toBe(0);
    },
  );

  test('the annotations are stored with the new page', async () => {
    const page = await annotateSheet('<rect width="9" height="9"/>');
    const annotations = getCollection(server.context.firestore, user.accountId, 'annotations');
    const { docs } = await annotations.where('pageId', '==', page.id).get();
    expect(docs.map((snapshot) => snapshot.data())).toMatchObject([ANNOTATION]);
  });
});

describe('files', () => {
  test('the preview, the TIFF and the PDF hold the same pixels', async () => {
    const { document, tiffByteCount } = await createDocument([sheet.id]);
    const tiff = await buildDocumentTiff(server.context, user.accountId, document.id);
    const pdf = await PDFDocument.load(await user.getFile(document.pdfUrl));
    const [pdfImage] = pdf.context
      .enumerateIndirectObjects()
      .flatMap(([, object]) => (object instanceof PDFRawStream ? [object] : []));
    const preview = await downloadImage(sheet.imageUrl);
    expect(tiff).toHaveLength(tiffByteCount);
    expect(countDifferentPixels(await readGreyImage(sharp(tiff)), preview)).toBe(0);
    expect(countDifferentPixels(await decodePage(pdfImage.contents), preview)).toBe(0);
  });

  test.each([2, 50])('a shared PDF has exactly %i A4 pages, none blank', async (pageCount) => {
    const pageIds = await renderFixture(user, 'awkward/fifty-pages.pdf');
    const { document } = await createDocument(pageIds.slice(0, pageCount));
    const bytes = await user.getFile(document.pdfUrl);
    const sizes = (await PDFDocument.load(bytes))
      .getPages()
      .map((page) => [page.getWidth(), page.getHeight()]);
    expect(sizes).toEqual(Array(pageCount).fill(PageSizes.A4));
    expect((await renderBytes(user, bytes)).filter((page) => page.isBlank)).toEqual([]);
  });

  test('the PDF keeps ink at the very end of the scan line', async () => {
    const page = await annotateSheet('<rect x="1718" y="1100" width="10" height="90"/>');
    const { document } = await createDocument([page.id]);
    const [pdfPage] = await renderBytes(user, await user.getFile(document.pdfUrl));
    expect(countInk(await downloadImage(pdfPage.imageUrl), [0.9, 0.4, 1, 0.6])).toBeGreaterThan(
      700,
    );
  });

  test('a standard-mode fax is not squashed in its PDF', async () => {
    const tiff = readFixture('received/standard-204x98-g3.tif');
    const { pageIds } = await importReceivedTiff(server.context, user.accountId, tiff);
    const { document } = await createDocument(pageIds);
    const [pdfPage] = await renderBytes(user, await user.getFile(document.pdfUrl));
    expect(describeFixtureSheet(await downloadImage(pdfPage.imageUrl))).toEqual(INTACT_SHEET);
  });

  test('a thumbnail has square pixels and smooth edges', async () => {
    const { width, height, pixels } = await downloadImage(sheet.thumbnailUrl);
    expect([width, height]).toEqual([360, 497]);
    expect(new Set(pixels).size).toBeGreaterThan(32);
  });
});
