import type { deliveryCalls } from '@/domain/api/delivery-calls';

import type { CallHandlers, FileRoute } from '../http/handler-types';

export const deliveryCallHandlers: Partial<CallHandlers<keyof typeof deliveryCalls>> = {};

export const deliveryFileRoutes: FileRoute[] = [];
