import type { archiveCalls } from '@/domain/api/archive-calls';

import type { CallHandlers, FileRoute } from '../http/handler-types';
import { listFaxes } from './list-faxes';

export const archiveCallHandlers: Partial<CallHandlers<keyof typeof archiveCalls>> = {
  listFaxes: (context, { accountId }, request) => listFaxes(context, accountId, request),
};

export const archiveFileRoutes: FileRoute[] = [];
