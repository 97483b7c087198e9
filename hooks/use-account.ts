import type { UseQueryResult } from '@tanstack/react-query';

import { HOUR_MS } from '@/domain/limits';
import { type Account, accountSchema } from '@/domain/models/account';

import { type StoredQuery, useStoredQuery } from './use-stored-query';

const accountQuery: StoredQuery<Account> = {
  key: 'account',
  schema: accountSchema,
  staleTime: HOUR_MS,
  fetchValue: async ({ api }) => (await api.call('createAccount', {})).account,
};

/** Inside the `(account)` routes, `data` is always present. */
export function useAccount(): UseQueryResult<Account> {
  return useStoredQuery(accountQuery);
}
