import type { documentCalls } from '@/domain/api/document-calls';

import type { CallHandlers, FileRoute } from '../http/handler-types';

export const documentCallHandlers: Partial<CallHandlers<keyof typeof documentCalls>> = {};

export const documentFileRoutes: FileRoute[] = [];
