import { onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/domain/api/errors';
import { createForwardDraft } from '@/domain/draft/draft-from-fax';
import { findReadyPages } from '@/domain/draft/draft-job';
import { DAY_MS, MAX_FAX_BYTES, MINUTE_MS, UPLOAD_CHUNK_BYTES } from '@/domain/limits';
import { createPage } from '@/test/app/support/archive-fixtures';
import { createPickedFile, flushWork, launchDrafts } from '@/test/app/support/draft-harness';
import { createPdfBytes } from '@/test/app/support/fake-page-server';

jest.useFakeTimers();

const ITEM = { id: 'item', kind: 'text', x: 0.1, y: 0.2, w: 0.3, h: 0.1, text: 'Paid' } as const;

function createEdit() {
  return { items: [ITEM], overlayUri: createPickedFile('overlay.png', Uint8Array.of(1)).uri };
}

test('the first page is rendered alone, and the rest in batches', async () => {
  const app = await launchDrafts();
  await app.attachPdf(20);
  expect(app.server.handlers.renderPages.mock.calls.flat()).toMatchObject([
    { firstPageIndex: 0, pageLimit: 1 },
    { firstPageIndex: 1, pageLimit: 16 },
    { firstPageIndex: 17, pageLimit: 3 },
  ]);
  expect(app.listStatuses()).toEqual(Array(20).fill('ready'));
});

test('a response with fewer pages than requested is continued', async () => {
  const app = await launchDrafts();
  const { renderPages } = app.server.handlers;
  const renderAll = renderPages.getMockImplementation()!;
  renderPages.mockImplementation((request) => renderAll({ ...request, pageLimit: 1 }));
  await app.attachPdf(4);
  expect(app.listStatuses()).toEqual(Array(4).fill('ready'));
});

test('after a timeout, only the missing chunk is sent again', async () => {
  const app = await launchDrafts();
  const { uploadBytes } = app.server.handlers;
  uploadBytes.mockRejectedValueOnce(new ApiError('timeout', 'Chunk 0 timed out'));
  await app.attachPdf(1, 3 * UPLOAD_CHUNK_BYTES);
  expect(app.listStatuses()).toEqual(['waiting']);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(uploadBytes.mock.calls.map(([path]) => path.at(-1))).toEqual(['0', '1', '2', '0']);
  expect(app.listStatuses()).toEqual(['ready']);
});

test('removing a file stops its upload', async () => {
  const app = await launchDrafts();
  const { uploadBytes } = app.server.handlers;
  uploadBytes.mockImplementationOnce(
    async () => void app.actions.removePage(app.getDraft().pages[0].id),
  );
  await app.attachPdf(1, 10 * UPLOAD_CHUNK_BYTES);
  expect(uploadBytes.mock.calls.length).toBeLessThanOrEqual(4);
});

test('a file attached offline is uploaded on reconnecting', async () => {
  const app = await launchDrafts();
  onlineManager.setOnline(false);
  await app.attachPdf(2);
  expect(app.requests).toEqual([]);

  onlineManager.setOnline(true);
  await flushWork();
  expect(app.listStatuses()).toEqual(['ready', 'ready']);
});

test('a file that takes the fax past 50 pages is refused, and the rest stays', async () => {
  const app = await launchDrafts();
  await app.attachPdf(30);
  const { pages } = app.getDraft();
  await app.attachPdf(21);
  expect(app.getDraft()).toMatchObject({
    pages,
    refusals: [{ fileName: 'form.pdf', reason: 'too_many_pages' }],
  });
});

test('a file that takes the fax past 20 MB is refused without an upload', async () => {
  const app = await launchDrafts();
  await app.attachPdf(1);
  await app.actions.attachFiles([
    { ...createPickedFile('large.pdf', createPdfBytes(1)), size: MAX_FAX_BYTES },
  ]);
  await flushWork();
  expect(app.getDraft().refusals).toMatchObject([
    { fileName: 'large.pdf', reason: 'too_many_bytes' },
  ]);
  expect(app.server.handlers.startUpload).toHaveBeenCalledTimes(1);
});

test('text that the server refuses stays in the draft', async () => {
  const app = await launchDrafts();
  app.server.handlers.renderPages.mockRejectedValue(new ApiError('too_many_pages', 'Too long'));
  app.actions.setPageText('letter', 'A long letter');
  await flushWork();
  expect(Object.values(app.getDraft().sources)).toMatchObject([{ text: 'A long letter' }]);
  expect(app.listStatuses()).toEqual(['failed']);
});

test('typing renders only the text at the pause', async () => {
  const app = await launchDrafts();
  for (const text of ['H', 'He', 'Hello']) app.actions.setPageText('letter', text);
  await flushWork();
  expect(app.server.handlers.renderPages.mock.calls.flat()).toMatchObject([
    { source: { text: 'Hello' } },
  ]);
});

test('the cover follows the recipients and the page count', async () => {
  const app = await launchDrafts();
  app.actions.setFields({ hasCover: true });
  await flushWork();
  app.actions.setFields({ recipientText: '021 8877 6655' });
  await app.attachPdf(2);

  const [cover] = findReadyPages(app.store.getState())!;
  expect(app.server.inputByPageId.get(cover.id)).toMatchObject({
    source: { kind: 'cover', recipients: ['+982188776655'], totalPageCount: 3 },
  });
});

test('rotating an edited page turns the page with its items already on it', async () => {
  const app = await launchDrafts();
  await app.attachPdf(1);
  const pageId = app.getDraft().pages[0].id;
  await app.actions.setPageEdit(pageId, createEdit());
  await flushWork();
  const [annotatedPage] = findReadyPages(app.store.getState())!;

  app.actions.rotatePage(pageId);
  await flushWork();
  const [turnedPage] = findReadyPages(app.store.getState())!;
  expect(app.server.inputByPageId.get(turnedPage.id)).toMatchObject({
    source: { kind: 'page', pageId: annotatedPage.id },
    rotation: 90,
  });
});

test('editing a page that has expired uploads and renders it again', async () => {
  const app = await launchDrafts();
  await app.attachPdf(1);
  app.server.expireUploadsAndPages();
  await app.actions.setPageEdit(app.getDraft().pages[0].id, createEdit());
  await flushWork();
  expect(app.listStatuses()).toEqual(['ready']);
});

test('a week-old draft is uploaded again at launch', async () => {
  const app = await launchDrafts();
  await app.attachPdf(2);
  app.server.expireUploadsAndPages();
  jest.setSystemTime(Date.now() + 7 * DAY_MS);
  await app.restart();
  expect(app.server.inputByPageId.size).toBe(2);
});

test('forwarded pages are ready without a request', async () => {
  const app = await launchDrafts();
  app.actions.replaceDraft((id) => createForwardDraft(id, [createPage('received')]));
  await flushWork();
  expect(app.listStatuses()).toEqual(['ready']);
  expect(app.requests).toEqual([]);
});

test('a forwarded page that the server has purged fails and is not retried', async () => {
  const app = await launchDrafts();
  app.actions.replaceDraft((id) => createForwardDraft(id, [createPage('purged')], 180));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(app.listStatuses()).toEqual(['failed']);
  expect(app.requests).toHaveLength(1);
});
