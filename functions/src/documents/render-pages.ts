import type { CallResponse, ParsedRequest } from '@/domain/api/calls';
import { pageSchema } from '@/domain/models/document';

import { type AccountRecord, requireAccount } from '../accounts/account-record';
import { chargeRenderedPages } from '../accounts/allowance';
import type { ServerContext } from '../platform/server-context';
import type { EncodedPage } from '../rendering/encoded-page';
import { renderFile } from '../rendering/render-file';
import type { RenderedPages } from '../rendering/tasks';
import { readPageData, requirePage, savePages } from './pages';
import type { PageOrigin } from './records';
import { readUpload } from './uploads';

const TEXT_ORIGIN: PageOrigin = { source: 'text', upload: null, signatureIds: [] };

interface RenderedSource extends RenderedPages {
  origin: PageOrigin;
}

async function renderSource(
  context: ServerContext,
  account: AccountRecord,
  { source, ...options }: ParsedRequest<'renderPages'>,
): Promise<RenderedSource> {
  const { renderer, fileStore } = context;
  const { rotation, firstPageIndex } = options;
  const wrapSinglePage = (page: EncodedPage, origin: PageOrigin): RenderedSource => ({
    sourcePageCount: 1,
    pages: [page].slice(firstPageIndex),
    origin,
  });

  switch (source.kind) {
    case 'file': {
      const file = await readUpload(context, account.id, source.uploadId);
      const upload = { id: source.uploadId, byteCount: file.bytes.length };
      return {
        ...(await renderFile(renderer, file, options)),
        origin: { source: 'file', upload, signatureIds: [] },
      };
    }
    case 'photo': {
      const { bytes } = await readUpload(context, account.id, source.uploadId);
      const upload = { id: source.uploadId, byteCount: bytes.length };
      const page = await renderer.runTask('renderPhoto', [bytes, source.adjustment, rotation]);
      return wrapSinglePage(page, { source: 'scan', upload, signatureIds: [] });
    }
    case 'text':
      return {
        ...(await renderer.runTask('renderText', [source.text, options])),
        origin: TEXT_ORIGIN,
      };
    case 'cover': {
      const cover = {
        ...source,
        senderName: account.displayName,
        senderNumber: account.incomingFaxNumber,
      };
      return wrapSinglePage(await renderer.runTask('renderCover', [cover, rotation]), TEXT_ORIGIN);
    }
    case 'page': {
      const page = await requirePage(context, account.id, source.pageId);
      const data = await readPageData(fileStore, page);
      return wrapSinglePage(await renderer.runTask('rotatePage', [data, rotation]), page.origin);
    }
  }
}

export async function renderPages(
  context: ServerContext,
  accountId: string,
  request: ParsedRequest<'renderPages'>,
): Promise<CallResponse<'renderPages'>> {
  const { source, rotation, firstPageIndex } = request;
  const account = await requireAccount(context.firestore, accountId);
  if (source.kind === 'page' && rotation === 0) {
    const page = pageSchema.parse(await requirePage(context, accountId, source.pageId));
    return { sourcePageCount: 1, pages: [page].slice(firstPageIndex) };
  }
  const isMultiPageSource = source.kind === 'file' || source.kind === 'text';
  await chargeRenderedPages(context, account, isMultiPageSource ? request.pageLimit : 1);
  const { sourcePageCount, pages, origin } = await renderSource(context, account, request);
  const sourceKey = JSON.stringify([source, rotation]);
  return {
    sourcePageCount,
    pages: await savePages(context, accountId, { sourceKey, origin, pages, firstPageIndex }),
  };
}

export async function annotatePage(
  context: ServerContext,
  accountId: string,
  { pageId, overlayUploadId, annotations }: ParsedRequest<'annotatePage'>,
): Promise<CallResponse<'annotatePage'>> {
  const account = await requireAccount(context.firestore, accountId);
  const original = await requirePage(context, accountId, pageId);
  await chargeRenderedPages(context, account, 1);
  const [data, overlay] = await Promise.all([
    readPageData(context.fileStore, original),
    readUpload(context, accountId, overlayUploadId),
  ]);
  const addedSignatureIds = annotations.flatMap(({ signatureId }) => signatureId ?? []);
  const signatureIds = [...new Set([...original.origin.signatureIds, ...addedSignatureIds])];
  const [page] = await savePages(context, accountId, {
    sourceKey: JSON.stringify([pageId, annotations]),
    origin: { ...original.origin, signatureIds },
    pages: [await context.renderer.runTask('addOverlay', [data, overlay.bytes])],
    annotations,
  });
  return { page };
}
