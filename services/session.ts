import { QueryClient } from '@tanstack/react-query';

import { hasErrorCode, isTransientError } from '@/domain/api/errors';

import { type ApiClient, createApiClient } from './api/api-client';
import type { AppServices } from './app-services';
import { deleteAllFiles } from './files/delete-all-files';
import { type FileCache, createFileCache } from './files/file-cache';
import { createLocalFileStore } from './files/local-file-store';
import type { LocalFileStore } from './files/local-file-store.types';
import { type AccountValueStore, createAccountValueStore } from './storage/key-registry';

const MAX_QUERY_RETRY_COUNT = 2;

/** Everything that belongs to one signed-in account. Nothing in it is shared with another. */
export interface Session {
  accountId: string;
  api: ApiClient;
  queryClient: QueryClient;
  values: AccountValueStore;
  draftFiles: LocalFileStore;
  cacheFiles: LocalFileStore;
  fileCache: FileCache;
  /** Deletes the account's data from this device. Later writes, from work in flight, reject. */
  wipeLocalData(): Promise<void>;
}

/** A timeout is not retried automatically: the user has waited 20 s and is offered the retry. */
function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  return (
    failureCount < MAX_QUERY_RETRY_COUNT &&
    isTransientError(error) &&
    !hasErrorCode(error, 'timeout')
  );
}

export function createSession(services: AppServices, accountId: string): Session {
  let isWiped = false;

  function guardWrite<Args extends unknown[], Result>(
    write: (...args: Args) => Promise<Result>,
  ): typeof write {
    return async (...args) => {
      if (isWiped) throw new Error(`The local data of account ${accountId} was wiped`);
      return write(...args);
    };
  }

  function guardFileStore(files: LocalFileStore): LocalFileStore {
    return {
      ...files,
      writeFile: guardWrite(files.writeFile),
      importFile: guardWrite(files.importFile),
    };
  }

  const api = createApiClient(services.apiUrl, services.auth, accountId);
  const values = createAccountValueStore(accountId);
  const draftFiles = guardFileStore(createLocalFileStore(accountId, 'drafts'));
  const cacheFiles = guardFileStore(createLocalFileStore(accountId, 'cache'));

  return {
    accountId,
    api,
    queryClient: new QueryClient({
      defaultOptions: {
        queries: { retry: shouldRetryQuery },
        // By default an offline mutation waits and runs later, which would send a fax unasked.
        mutations: { networkMode: 'always' },
      },
    }),
    values: { ...values, writeValue: guardWrite(values.writeValue) },
    draftFiles,
    cacheFiles,
    fileCache: createFileCache(api, cacheFiles),
    async wipeLocalData() {
      isWiped = true;
      await values.deleteValues(await values.listKeys(''));
      await deleteAllFiles(draftFiles);
      await deleteAllFiles(cacheFiles);
    },
  };
}
