import type { archiveCalls } from '@/domain/api/archive-calls';

import type { CallHandlers, FileRoute } from '../http/handler-types';

export const archiveCallHandlers: Partial<CallHandlers<keyof typeof archiveCalls>> = {};

export const archiveFileRoutes: FileRoute[] = [];
