import { randomUUID } from 'node:crypto';

import type { CallRequest } from '@/domain/api/calls';
import { INITIAL_SEND_DEFAULTS, type SendOptions } from '@/domain/models/account';
import { type SentFax } from '@/domain/models/fax';
import { type AccountRecord, getAccountRef } from '@/functions/src/accounts/account-record';
import { savePages } from '@/functions/src/documents/pages';
import { encodePage } from '@/functions/src/rendering/encoded-page';
import { placeOnPage } from '@/functions/src/rendering/page-layout';
import { BLACK, createGreyImage } from '@/imaging/image';

import { TEST_NUMBERS } from '../carrier/fake-numbers';
import type { GoogleIdentity } from './api-user';
import type { TestServer } from './test-server';

export type Sender = Awaited<ReturnType<typeof createSender>>;
export type JobOverrides = Partial<Omit<CallRequest<'submitFax'>, 'options'>> & {
  options?: Partial<SendOptions>;
};

/** A black square. Storing it directly saves the start-up of a render worker. */
const SAMPLE_PAGE = encodePage(placeOnPage(createGreyImage({ width: 200, height: 200 }, BLACK)));

/** Returns a distinct Tehran number that takes the fax. */
export function getOkNumber(index: number): string {
  return `+982166${String(index).padStart(6, '0')}`;
}

/** Creates an account with `pageCount` pages, which its faxes hold by default. */
export async function createSender(server: TestServer, pageCount = 2, identity?: GoogleIdentity) {
  const user = await server.createUser(identity);
  const pages = await savePages(server.context, user.accountId, {
    sourceKey: 'sample',
    origin: { source: 'text', upload: null, signatureIds: [] },
    pages: Array(pageCount).fill(SAMPLE_PAGE),
  });
  const pageIds = pages.map((page) => page.id);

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
