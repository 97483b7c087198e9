import { useEffect } from 'react';

import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import type * as z from 'zod/v3';

import { useSession } from '@/contexts/session-context';
import type { Session } from '@/services/session';
import type { AccountKey } from '@/services/storage/key-registry';
import { ignoreError } from '@/utils/ignore-error';

/** A small server value with a copy on the device. `key` is also its react-query key. */
export interface StoredQuery<Value> {
  key: AccountKey;
  schema: z.ZodType<Value>;
  staleTime: number;
  fetchValue(session: Session): Promise<Value>;
}

/** Updates both copies of a stored query, typically with a mutation's result. */
export function setStoredQueryData<Value>(
  session: Session,
  query: StoredQuery<Value>,
  value: Value,
): void {
  // A fetch in flight would overwrite the newer value.
  void session.queryClient.cancelQueries({ queryKey: [query.key] });
  session.queryClient.setQueryData([query.key], value);
  session.values.writeValue(query.key, value).catch(ignoreError);
}

/** Returns the device's copy until the server answers, so the value is there offline too. */
export function useStoredQuery<Value>(query: StoredQuery<Value>): UseQueryResult<Value> {
  const session = useSession();
  const { key, schema, staleTime, fetchValue } = query;

  useEffect(() => {
    const isMissing = (): boolean => session.queryClient.getQueryData([key]) === undefined;
    if (!isMissing()) return;
    void session.values.readValue(key, schema).then((storedValue) => {
      if (storedValue === null || !isMissing()) return;
      session.queryClient.setQueryData([key], storedValue, { updatedAt: 0 });
    });
  }, [session, key, schema]);

  return useQuery({
    queryKey: [key],
    staleTime,
    async queryFn() {
      const value = await fetchValue(session);
      await session.values.writeValue(key, value).catch(ignoreError);
      return value;
    },
  });
}
