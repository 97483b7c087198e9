import { readdir } from 'node:fs/promises';
import { join, relative } from 'node:path';

import type { CollectionReference, DocumentData } from 'firebase-admin/firestore';

import { getAccountRef } from '@/functions/src/accounts/account-record';
import { getAccountDirectory } from '@/functions/src/platform/account-scope';

import type { TestServer } from './test-server';

export type RecordsByPath = Record<string, DocumentData>;

export async function readCollections(collections: CollectionReference[]): Promise<RecordsByPath> {
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const records = snapshots.flatMap((snapshot) => snapshot.docs);
  return Object.fromEntries(records.map((record) => [record.ref.path, record.data()]));
}

/** Returns the FileStore paths that start with `prefix`. */
export async function listStoredFiles({ fileDirectory }: TestServer, prefix: string) {
  return (await readdir(fileDirectory, { recursive: true, withFileTypes: true }))
    .filter((item) => item.isFile())
    .map((file) => relative(fileDirectory, join(file.parentPath, file.name)))
    .filter((path) => path.startsWith(prefix))
    .sort();
}

/** Returns every record and file of an account, whatever collection or directory holds it. */
export async function readAccountData(server: TestServer, accountId: string) {
  const account = await getAccountRef(server.context.firestore, accountId).get();
  const records = await readCollections(await account.ref.listCollections());
  if (account.exists) records[account.ref.path] = account.data()!;
  return { records, files: await listStoredFiles(server, getAccountDirectory(accountId)) };
}
