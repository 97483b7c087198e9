import { randomUUID } from 'node:crypto';

import * as z from 'zod/v3';

import { installFakeApi } from '@/test/app/support/fake-api';
import { createFakeServices } from '@/test/app/support/fake-services';

import { createSession } from './session';

const BYTES = Uint8Array.of(1, 2, 3, 4);

async function createSessionWithData() {
  installFakeApi();
  const session = createSession(createFakeServices(), randomUUID());
  await session.values.writeValue('push-token', 'stored');
  await session.draftFiles.writeFile('scan.jpg', BYTES);
  return session;
}

test('wiping deletes the account’s values and files', async () => {
  const session = await createSessionWithData();
  await session.wipeLocalData();
  expect(await session.values.listKeys('')).toEqual([]);
  expect(await session.draftFiles.listFiles()).toEqual([]);
});

test('wiping one account keeps the data of another', async () => {
  const wipedSession = await createSessionWithData();
  const otherSession = await createSessionWithData();
  await wipedSession.wipeLocalData();
  expect(await otherSession.values.readValue('push-token', z.string())).toBe('stored');
  expect(await otherSession.draftFiles.listFiles()).toMatchObject([
    { name: 'scan.jpg', byteCount: 4 },
  ]);
});

test('work still in flight cannot write after a wipe', async () => {
  const session = await createSessionWithData();
  await session.wipeLocalData();
  await expect(session.values.writeValue('push-token', 'late')).rejects.toThrow('wiped');
  await expect(session.cacheFiles.writeFile('page.png', BYTES)).rejects.toThrow('wiped');
});
