import type { ArchiveFilters, Entry } from '@/domain/models/entry';
import type { ReceivedFax } from '@/domain/models/fax';
import type { InboundCall } from '@/functions/src/carrier/carrier';
import { getInboundFaxId, receiveInboundFaxes } from '@/functions/src/inbound/receive-faxes';

import type { ApiUser } from './api-user';
import { readFixture } from './documents';
import type { TestServer } from './test-server';

export type AccountHolder = Awaited<ReturnType<TestServer['createUser']>>;
type InboundOverrides = Partial<InboundCall> & { tiff?: Uint8Array };

export const RECEIVED_TIFF = readFixture('received/fine-g4.tif');

/** Pages through `listFaxes` to its end. */
export async function listEntries(
  user: ApiUser,
  filters: ArchiveFilters = {},
  afterEachPage?: (entries: Entry[]) => Promise<unknown>,
) {
  const allEntries: Entry[] = [];
  let cursor: string | null = null;
  do {
    const { entries, nextCursor } = await user.call('listFaxes', { cursor, filters });
    allEntries.push(...entries);
    await afterEachPage?.(entries);
    cursor = nextCursor;
  } while (cursor);
  return allEntries;
}

/** Gives the carrier a fax for `user`, and returns the id that it will have in the archive. */
export function pushInboundFax(
  server: TestServer,
  user: AccountHolder,
  overrides: InboundOverrides = {},
) {
  const fax = { toNumber: user.account.incomingFaxNumber!, callerId: '02188776655' };
  return getInboundFaxId(
    server.carrier.pushInboundFax({ ...fax, tiff: RECEIVED_TIFF, ...overrides }),
  );
}

export async function receiveFax(
  server: TestServer,
  user: AccountHolder,
  overrides?: InboundOverrides,
) {
  const faxId = pushInboundFax(server, user, overrides);
  await receiveInboundFaxes(server.context);
  return (await user.call('getFax', { faxId })).fax as ReceivedFax;
}
