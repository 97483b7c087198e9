import sharp from 'sharp';

import { DAY_MS, MINUTE_MS } from '@/domain/limits';

import { TEST_NUMBERS } from '../carrier/fake-numbers';
import { receiveFax } from './archive';
import { uploadBytes } from './documents';
import { createSender } from './sender';
import type { TestServer } from './test-server';

export type PopulatedAccount = Awaited<ReturnType<typeof createPopulatedAccount>>;
export type ResourceIds = PopulatedAccount['ids'];

export const DRAWING = { path: 'M1 1L20 8', width: 30, height: 10, strokeWidth: 2 };
export const SIGNATURE_BOX = { id: 'box', kind: 'signature', x: 0, y: 0, w: 0.2, h: 0.1 } as const;

function createOverlayPng() {
  return sharp({ create: { width: 20, height: 20, channels: 3, background: 'black' } })
    .extend({ right: 190, bottom: 277, background: 'white' })
    .png()
    .toBuffer();
}

/** Creates an account that holds one resource of every kind, and returns their ids. */
export async function createPopulatedAccount(server: TestServer) {
  const user = await createSender(server, 1);
  const [pageId] = user.pageIds;
  const signatureId = `signature-${user.identity.sub}`;
  const pushToken = `push-${user.identity.sub}`;
  const uploadId = await uploadBytes(user, await createOverlayPng());
  await user.call('saveSignature', { signatureId, drawing: DRAWING });
  await user.call('registerDeviceToken', { pushToken, platform: 'android' });
  const { page: signedPage } = await user.call('annotatePage', {
    pageId,
    overlayUploadId: uploadId,
    annotations: [{ ...SIGNATURE_BOX, signatureId }],
  });

  const failedFaxId = await user.submitFax({ recipients: [TEST_NUMBERS.busy.number] });
  await server.advanceTime(MINUTE_MS);
  const failedFax = await user.getFax(failedFaxId);
  const scheduledFaxId = await user.submitFax({
    pageIds: [signedPage.id],
    scheduledAt: server.clock.now() + DAY_MS,
  });
  const ids = {
    pageId,
    signatureId,
    pushToken,
    uploadId,
    failedFaxId,
    scheduledFaxId,
    deliveryId: failedFax.deliveries[0].id,
    documentId: failedFax.document.id,
    receivedFaxId: (await receiveFax(server, user)).entry.id,
  };
  return { ...user, ids };
}
