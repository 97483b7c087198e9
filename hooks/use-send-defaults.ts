import { type UseMutationResult, type UseQueryResult, useMutation } from '@tanstack/react-query';

import { useSession } from '@/contexts/session-context';
import { HOUR_MS } from '@/domain/limits';
import {
  INITIAL_SEND_DEFAULTS,
  type SendDefaults,
  sendDefaultsSchema,
} from '@/domain/models/account';

import { type StoredQuery, setStoredQueryData, useStoredQuery } from './use-stored-query';

const sendDefaultsQuery: StoredQuery<SendDefaults> = {
  key: 'send-defaults',
  schema: sendDefaultsSchema,
  staleTime: HOUR_MS,
  fetchValue: async ({ api }) => (await api.call('getDefaults', {})).sendDefaults,
};

/** Fetches again on every mount, because another device may have changed the defaults. */
export function useSendDefaults(): UseQueryResult<SendDefaults> {
  return useStoredQuery({ ...sendDefaultsQuery, staleTime: 0 });
}

/** Cheap enough for list rows: it causes at most one request an hour. */
export function useDefaultCountry(): string {
  return (useStoredQuery(sendDefaultsQuery).data ?? INITIAL_SEND_DEFAULTS).defaultCountry;
}

export function useSaveSendDefaults(): UseMutationResult<unknown, Error, SendDefaults> {
  const session = useSession();
  return useMutation({
    // One scope runs saves in order, so the last change wins.
    scope: { id: sendDefaultsQuery.key },
    mutationFn: (sendDefaults: SendDefaults) => session.api.call('saveDefaults', { sendDefaults }),
    onSuccess: ({ sendDefaults }) => setStoredQueryData(session, sendDefaultsQuery, sendDefaults),
  });
}
