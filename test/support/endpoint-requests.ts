import { type CallName, type CallRequest } from '@/domain/api/calls';
import {
  getDocumentPdfPath,
  getOriginalFilePath,
  getPageImagePath,
  getPageThumbnailPath,
  getReportPath,
  getSignatureImagePath,
  getUploadChunkPath,
} from '@/domain/api/file-paths';
import { INITIAL_SEND_DEFAULTS, sendOptionsSchema } from '@/domain/models/account';
import type { PhotoAdjustment } from '@/domain/models/page-source';

import { TEST_NUMBERS } from '../carrier/fake-numbers';
import { DRAWING, type ResourceIds, SIGNATURE_BOX } from './populated-account';

export interface EndpointRequest {
  method: 'get' | 'post' | 'put';
  path: string;
  /** Bytes for `put`, and a JSON value for `post`. */
  body?: unknown;
}

export const UNKNOWN_IDS: ResourceIds = {
  pageId: 'unknownPage',
  signatureId: 'unknownSignature',
  pushToken: 'unknownToken',
  uploadId: 'unknownUpload',
  failedFaxId: 'unknownFailedFax',
  scheduledFaxId: 'unknownScheduledFax',
  deliveryId: 'unknownDelivery',
  documentId: 'unknownDocument',
  receivedFaxId: 'unknownReceivedFax',
};

const ADJUSTMENT: PhotoAdjustment = {
  corners: [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
  ],
  filter: 'black_and_white',
  darkness: 0,
};

function createCallBodies(ids: ResourceIds): { [Name in CallName]: CallRequest<Name>[] } {
  const { pageId, uploadId, signatureId, pushToken, deliveryId } = ids;
  const recipients = [TEST_NUMBERS.ok.number];
  const job = {
    recipients,
    pageIds: [pageId],
    options: sendOptionsSchema.parse(INITIAL_SEND_DEFAULTS),
    coverText: 'Cover',
    scheduledAt: null,
    replyToId: ids.receivedFaxId,
  };
  const filters = { statuses: ['failed' as const], fromTime: 0, toTime: 9e12, search: '021' };
  return {
    createAccount: [{}],
    getDefaults: [{}],
    saveDefaults: [{ sendDefaults: INITIAL_SEND_DEFAULTS }],
    registerDeviceToken: [{ pushToken: 'newToken', platform: 'ios' }],
    unregisterDeviceToken: [{ pushToken }],
    startUpload: [
      { uploadId, byteCount: 1 },
      { uploadId: 'newUpload', byteCount: 1 },
    ],
    renderPages: [
      { source: { kind: 'file', uploadId }, rotation: 0, firstPageIndex: 0, pageLimit: 1 },
      { source: { kind: 'photo', uploadId, adjustment: ADJUSTMENT } },
      { source: { kind: 'page', pageId }, rotation: 180 },
      { source: { kind: 'text', text: 'Text' } },
      { source: { kind: 'cover', text: 'Cover', recipients, totalPageCount: 2, language: 'fa' } },
    ],
    annotatePage: [
      { pageId, overlayUploadId: uploadId, annotations: [{ ...SIGNATURE_BOX, signatureId }] },
    ],
    saveSignature: [
      { signatureId, drawing: DRAWING },
      { signatureId: 'newSignature', drawing: DRAWING },
    ],
    listSignatures: [{}],
    listFaxes: [{}, { cursor: null, filters: { ...filters, direction: 'sent' } }],
    getFax: [{ faxId: ids.failedFaxId }, { faxId: ids.receivedFaxId }],
    submitFax: [
      { ...job, faxId: 'newFax' },
      { ...job, faxId: ids.receivedFaxId },
    ],
    updateJob: [{ ...job, faxId: ids.scheduledFaxId, version: 1 }],
    sendNow: [{ faxId: ids.scheduledFaxId }],
    resendNow: [{ faxId: ids.failedFaxId, deliveryId, requestId: 'request' }],
    cancelJob: [{ faxId: ids.failedFaxId, deliveryId }],
    deleteItem: [
      { kind: 'signature', id: signatureId },
      { kind: 'document', id: ids.documentId },
      { kind: 'fax', id: ids.receivedFaxId },
    ],
    restoreFax: [{ faxId: ids.receivedFaxId }],
    deleteAccount: [{}],
  };
}

/** Returns well-formed requests to every endpoint. The last one deletes the account. */
export function createEndpointRequests(ids: ResourceIds): EndpointRequest[] {
  const downloadPaths = [
    getPageImagePath(ids.pageId),
    getPageThumbnailPath(ids.pageId),
    getDocumentPdfPath(ids.documentId),
    getSignatureImagePath(ids.signatureId),
    getOriginalFilePath(ids.receivedFaxId),
    getReportPath(ids.failedFaxId),
  ];
  return [
    ...downloadPaths.map((path) => ({ method: 'get' as const, path })),
    { method: 'put', path: getUploadChunkPath(ids.uploadId, 0), body: Buffer.alloc(1) },
    ...Object.entries(createCallBodies(ids)).flatMap(([name, bodies]) =>
      bodies.map((body) => ({ method: 'post' as const, path: `/${name}`, body })),
    ),
  ];
}

export async function sendEndpointRequest(
  apiUrl: string,
  idToken: string | null,
  { method, path, body }: EndpointRequest,
) {
  const response = await fetch(`${apiUrl}${path}`, {
    method,
    headers: {
      'content-type': method === 'put' ? 'application/octet-stream' : 'application/json',
      ...(idToken !== null && { authorization: `Bearer ${idToken}` }),
    },
    body: method === 'post' ? JSON.stringify(body) : (body as Buffer | undefined),
  });
  return { status: response.status, text: await response.text() };
}
