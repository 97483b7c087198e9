import type { accountCalls } from '@/domain/api/account-calls';

import type { CallHandlers } from '../http/handler-types';
import { requireAccount } from './account-record';
import { createAccount } from './create-account';
import { deleteAccount } from './delete-account';
import { registerDeviceToken, unregisterDeviceToken } from './device-tokens';
import { saveSendDefaults } from './send-defaults';

export const accountCallHandlers: CallHandlers<keyof typeof accountCalls> = {
  async createAccount(context, caller) {
    return { account: await createAccount(context, caller) };
  },
  async deleteAccount(context, { accountId }) {
    await deleteAccount(context, accountId);
    return {};
  },
  async getDefaults({ firestore }, { accountId }) {
    const { sendDefaults } = await requireAccount(firestore, accountId);
    return { sendDefaults };
  },
  async saveDefaults(context, { accountId }, { sendDefaults }) {
    await saveSendDefaults(context, accountId, sendDefaults);
    return { sendDefaults };
  },
  async registerDeviceToken(context, { accountId }, deviceToken) {
    await registerDeviceToken(context, accountId, deviceToken);
    return {};
  },
  async unregisterDeviceToken(context, { accountId }, { pushToken }) {
    await unregisterDeviceToken(context, accountId, pushToken);
    return {};
  },
};
