import type { archiveCalls } from '@/domain/api/archive-calls';
import type { ParsedRequest } from '@/domain/api/calls';
import { getOriginalFilePath } from '@/domain/api/file-paths';

import { deleteDocument, deleteSignature } from '../documents/deletion';
import type { CallHandlers, FileRoute } from '../http/handler-types';
import { TIFF_CONTENT_TYPE } from '../inbound/incoming-fax';
import type { ServerContext } from '../platform/server-context';
import { deleteFax, restoreFax } from './delete-fax';
import { getFax, readOriginalFile } from './get-fax';
import { listFaxes } from './list-faxes';
import { purgeDeletedFaxesOfDocument } from './purge-faxes';

async function deleteItem(
  context: ServerContext,
  accountId: string,
  { kind, id }: ParsedRequest<'deleteItem'>,
): Promise<void> {
  switch (kind) {
    case 'fax':
      return deleteFax(context, accountId, id);
    case 'document':
      await purgeDeletedFaxesOfDocument(context, accountId, id);
      return deleteDocument(context, accountId, id);
    case 'signature':
      return deleteSignature(context, accountId, id);
  }
}

export const archiveCallHandlers: CallHandlers<keyof typeof archiveCalls> = {
  listFaxes: (context, { accountId }, request) => listFaxes(context, accountId, request),
  async getFax(context, { accountId }, { faxId }) {
    return { fax: await getFax(context, accountId, faxId) };
  },
  async deleteItem(context, { accountId }, request) {
    await deleteItem(context, accountId, request);
    return {};
  },
  async restoreFax(context, { accountId }, { faxId }) {
    await restoreFax(context, accountId, faxId);
    return {};
  },
};

export const archiveFileRoutes: FileRoute[] = [
  {
    method: 'get',
    path: getOriginalFilePath(':faxId'),
    handleRequest: async (context, { accountId }, { params }) => ({
      contentType: TIFF_CONTENT_TYPE,
      bytes: await readOriginalFile(context, accountId, params.faxId),
    }),
  },
];
