import type { accountCalls } from '@/domain/api/account-calls';

import type { CallHandlers } from '../http/handler-types';

export const accountCallHandlers: Partial<CallHandlers<keyof typeof accountCalls>> = {};
