import { randomUUID } from 'node:crypto';

import type { CallRequest } from '@/domain/api/calls';
import { INITIAL_SEND_DEFAULTS, type SendOptions } from '@/domain/models/account';
import { type SentFax } from '@/domain/models/fax';
import { type AccountRecord, getAccountRef } from '@/functions/src/accounts/account-record';

import { TEST_NUMBERS } from '../carrier/fake-numbers';
import { renderTextPages } from './documents';
import type { TestServer } from './test-server';

export type Sender = Awaited<ReturnType<typeof createSender>>;
export type JobOverrides = Partial<Omit<CallRequest<'submitFax'>, 'options'>> & {
  options?: Partial<SendOptions>;
};

/** Returns a distinct Tehran number that takes the fax. */
export function getOkNumber(index: number): string {
  return `+982166${String(index).padStart(6, '0')}`;
}

/** Creates an account with `pageCount` rendered pages, which its faxes hold by default. */
export async function createSender(server: TestServer, pageCount = 2) {
  const user = await server.createUser();
  const pageIds = await renderTextPages(user, pageCount);

  const createRequest = (overrides: JobOverrides = {}): CallRequest<'submitFax'> => ({
    faxId: randomUUID(),
    recipients: [TEST_NUMBERS.ok.number],
    pageIds,
    ...overrides,
    options: { ...INITIAL_SEND_DEFAULTS, ...overrides.options },
  });

  return {
    ...user,
    pageIds,
    createRequest,
    /** Returns the new job's id. */
    async submitFax(overrides?: JobOverrides) {
      const { entry } = await user.call('submitFax', createRequest(overrides));
      return entry.id;
    },
    async getFax(faxId: string) {
      return (await user.call('getFax', { faxId })).fax as SentFax;
    },
    /** Changes the account as the operator would. */
    async updateAccount(changes: Partial<AccountRecord>) {
      await getAccountRef(server.context.firestore, user.accountId).update(changes);
    },
  };
}
