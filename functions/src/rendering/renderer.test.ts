import { PDFName } from '@cantoo/pdf-lib';
import fc from 'fast-check';

import { readFixture } from '@/test/support/documents';
import { convertAttachment, convertReceivedTiff } from '@/test/support/page-conversion';
import { createPdf } from '@/test/support/page-samples';
import { createSourceRenderer, createTestRenderer } from '@/test/support/source-renderer';

import { MAX_QUEUED_TASK_COUNT, TASK_TIMEOUT_MS } from './render-limits';
import { createSourceFile } from './source-file';

const renderer = createTestRenderer();
afterAll(() => renderer.close());

/** A small file that paints its page 200,000 times. */
function createSlowPdf() {
  return createPdf(({ doc: { context }, node }) => {
    const stream = context.register(
      context.flateStream('0 0 m 595 0 l 300 842 l f\n'.repeat(1000)),
    );
    node.set(PDFName.of('Contents'), context.obj(Array(200).fill(stream)));
  });
}

test('a slow page times out without holding up another file', async () => {
  const timeout = new AbortController();
  const timedRenderer = createSourceRenderer({ createTimeoutSignal: () => timeout.signal });
  const slowFile = createSourceFile('slow', [await createSlowPdf()]);
  try {
    await timedRenderer.runTask('inspectFile', [slowFile]);
    const slowPage = timedRenderer.runTask('renderPdfPage', [slowFile, 0, 0]);
    expect(await convertAttachment(timedRenderer, await createPdf(() => {}))).toHaveLength(1);

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + TASK_TIMEOUT_MS);
    timeout.abort();
    await expect(slowPage).rejects.toMatchObject({ code: 'render_timeout' });
  } finally {
    jest.restoreAllMocks();
    await timedRenderer.close();
  }
});

test('a task is refused when its wait for a worker has timed out', async () => {
  const options = { queueSignal: AbortSignal.abort() };
  const task = renderer.runTask('listTiffDirectories', [new Uint8Array(), 1], options);
  await expect(task).rejects.toMatchObject({ code: 'server_busy' });
});

test('an image over the pixel limit is refused from its header', async () => {
  const jpeg = readFixture('awkward/exif-6.jpg');
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(20_000, frameOffset + 5);
  jpeg.writeUInt16BE(20_000, frameOffset + 7);
  await expect(convertAttachment(renderer, jpeg)).rejects.toMatchObject({
    code: 'too_many_pixels',
  });
});

test('a task is refused when the queue is full', async () => {
  const results = await Promise.allSettled(
    Array.from({ length: MAX_QUEUED_TASK_COUNT + 10 }, () =>
      renderer.runTask('listTiffDirectories', [new Uint8Array(), 1]),
    ),
  );
  expect(results[0].status).toBe('fulfilled');
  expect(results.at(-1)).toMatchObject({ reason: { code: 'server_busy' } });
});

test.each([
  'awkward/filled-form-no-appearance.pdf',
  'awkward/pale-and-reversed-text.pdf',
  'awkward/exif-6.jpg',
  'awkward/transparent.png',
  'received/fine-g4.tif',
])('a mutation of %s gives pages or a clear refusal', async (path) => {
  const original = readFixture(path);
  const convert = path.endsWith('.tif') ? convertReceivedTiff : convertAttachment;
  // Half of the edits land in the header, where one byte changes the most.
  const offsets = fc.oneof(fc.nat(255), fc.nat(original.length - 1));
  const editLists = fc.array(fc.tuple(offsets, fc.nat(255)), { minLength: 1, maxLength: 6 });
  const lengths = fc.oneof(
    { weight: 4, arbitrary: fc.constant(original.length) },
    { weight: 1, arbitrary: fc.nat(original.length) },
  );
  await fc.assert(
    fc.asyncProperty(editLists, lengths, async (edits, length) => {
      const bytes = Buffer.from(original);
      for (const [offset, value] of edits) bytes[offset] = value;
      const outcome = await convert(renderer, bytes.subarray(0, length)).then(
        () => 'rendered',
        (error) => error.code ?? String(error),
      );
      expect(outcome).toMatch(/^(rendered$|file_|too_many_)/);
    }),
    { seed: 3, numRuns: 12, unbiased: true, endOnFailure: true },
  );
});
