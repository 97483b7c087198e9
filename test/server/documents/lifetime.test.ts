import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { MEGABYTE } from '@/domain/limits';
import { MAX_SIGNATURE_COUNT } from '@/domain/models/signature';
import { deleteDocument, deleteSignature } from '@/functions/src/documents/deletion';
import { buildDocumentTiff } from '@/functions/src/documents/document-files';
import { releaseDocument } from '@/functions/src/documents/documents';
import { UNUSED_PAGE_LIFETIME_MS } from '@/functions/src/documents/records';
import { sweepDocuments } from '@/functions/src/documents/sweep';
import type { ApiUser } from '@/test/support/api-user';
import {
  attachDocument,
  readFixture,
  renderBytes,
  renderFixture,
  renderTextPages,
  uploadBytes,
} from '@/test/support/documents';
import { createSender } from '@/test/support/sender';
import { type TestServer, startTestServer } from '@/test/support/test-server';

const drawing = { path: 'M1 1 L90 40', width: 100, height: 50, strokeWidth: 3 };
let server: TestServer;
let user: ApiUser;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  user = await server.createUser();
});

const attachFax = async (pageIds: string[], faxId?: string) =>
  (await attachDocument(server.context, user, pageIds, faxId)).document;
const buildTiff = (documentId: string) =>
  buildDocumentTiff(server.context, user.accountId, documentId);

function releaseFax(documentId: string, faxId: string) {
  return server.context.firestore.runTransaction(async (transaction) =>
    releaseDocument(server.context, transaction, user.accountId, documentId, faxId),
  );
}

function expireUnusedItems() {
  server.clock.advanceBy(UNUSED_PAGE_LIFETIME_MS);
  return sweepDocuments(server.context);
}

function countStoredFiles() {
  const directory = join(server.fileDirectory, 'accounts', user.accountId);
  return readdirSync(directory, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  ).length;
}

describe('documents', () => {
  test('the same pages in the same order are one Document', async () => {
    const pageIds = await renderTextPages(user, 2);
    const document = await attachFax(pageIds, 'first');
    expect(await attachFax(pageIds, 'second')).toEqual(document);
    expect((await attachFax(pageIds.toReversed())).id).not.toBe(document.id);
  });

  test('each upload counts once toward the 20 MB limit', async () => {
    const paddedImage = Buffer.concat([readFixture('awkward/exif-6.jpg')], 10 * MEGABYTE + 1);
    const [[first], [second]] = await Promise.all([
      renderBytes(user, paddedImage),
      renderBytes(user, paddedImage),
    ]);
    await expect(attachFax([first.id, first.id])).resolves.toMatchObject({ pageCount: 2 });
    await expect(attachFax([first.id, second.id])).rejects.toMatchObject({
      code: 'too_many_bytes',
    });
  });

  test('a Document cannot be deleted while any fax uses it', async () => {
    const pageIds = await renderTextPages(user);
    const { id } = await attachFax(pageIds, 'received');
    await attachFax(pageIds, 'forward');
    await releaseFax(id, 'received');
    await expect(deleteDocument(server.context, user.accountId, id)).rejects.toMatchObject({
      code: 'item_in_use',
    });
  });

  test('deleting a Document keeps only the pages that a forward shares', async () => {
    const pageIds = await renderTextPages(user, 2);
    const received = await attachFax(pageIds, 'received');
    const forward = await attachFax(pageIds.slice(1), 'forward');
    const expectedTiff = await buildTiff(forward.id);
    await releaseFax(received.id, 'received');
    await deleteDocument(server.context, user.accountId, received.id);
    await sweepDocuments(server.context);
    expect(await buildTiff(forward.id)).toEqual(expectedTiff);
    expect(countStoredFiles()).toBe(1);
  });
});

describe('the sweep', () => {
  test('clears the uploads and pages that no fax came to use', async () => {
    const pageIds = await renderFixture(user, 'awkward/owner-locked.pdf');
    await expireUnusedItems();
    expect(countStoredFiles()).toBe(0);
    await expect(attachFax(pageIds)).rejects.toMatchObject({ code: 'page_missing' });
  });

  test('clears a Document, with its PDF, after its last fax', async () => {
    const document = await attachFax(await renderTextPages(user), 'fax');
    await user.getFile(document.pdfUrl);
    await expireUnusedItems();
    expect(countStoredFiles()).toBe(2);
    await releaseFax(document.id, 'fax');
    await expireUnusedItems();
    expect(countStoredFiles()).toBe(0);
  });

  test('retries a file deletion that failed', async () => {
    await renderTextPages(user);
    const deletion = jest
      .spyOn(server.context.fileStore, 'deleteDirectory')
      .mockRejectedValue(new Error('Storage is unavailable'));
    await expireUnusedItems();
    deletion.mockRestore();
    expect(countStoredFiles()).toBe(1);
    await sweepDocuments(server.context);
    expect(countStoredFiles()).toBe(0);
  });

  test('never leaves a concurrent submission with a deleted page', async () => {
    const pageIds = await renderTextPages(user, 2);
    const [, submission] = await Promise.allSettled([expireUnusedItems(), attachFax(pageIds)]);
    // On `page_missing`, the app renders the pages again.
    const document =
      submission.status === 'fulfilled'
        ? submission.value
        : await attachFax(await renderTextPages(user, 2));
    await expireUnusedItems();
    expect((await buildTiff(document.id)).length).toBeGreaterThan(0);
  });
});

describe('signatures', () => {
  test('saving one id twice stores one signature', async () => {
    const { signature } = await user.call('saveSignature', { signatureId: 'mine', drawing });
    await user.call('saveSignature', { signatureId: 'mine', drawing });
    expect(await user.call('listSignatures', {})).toEqual({ signatures: [signature] });
  });

  test('one more than the limit is refused', async () => {
    for (let index = 0; index < MAX_SIGNATURE_COUNT; index++) {
      await user.call('saveSignature', { signatureId: `signature-${index}`, drawing });
    }
    await expect(
      user.call('saveSignature', { signatureId: 'extra', drawing }),
    ).rejects.toMatchObject({ code: 'too_many_signatures' });
  });

  test('a signature is in use only until the job that carries it finishes', async () => {
    const sender = await createSender(server, 1);
    const { signature } = await sender.call('saveSignature', { signatureId: 'mine', drawing });
    const { page } = await sender.call('annotatePage', {
      pageId: (await renderTextPages(sender))[0],
      overlayUploadId: await uploadBytes(sender, await sender.getFile(signature.imageUrl)),
      annotations: [{ id: 'a', kind: 'signature', x: 0, y: 0, w: 1, h: 1, signatureId: 'mine' }],
    });
    await sender.submitFax({ pageIds: [page.id] });
    await expect(deleteSignature(server.context, sender.accountId, 'mine')).rejects.toMatchObject({
      code: 'item_in_use',
    });
    await server.runUntilIdle();
    await deleteSignature(server.context, sender.accountId, 'mine');
    expect(await sender.call('listSignatures', {})).toEqual({ signatures: [] });
  });
});
