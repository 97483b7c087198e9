import * as z from 'zod/v3';

import { MINUTE_MS } from '@/domain/limits';
import type { Session } from '@/services/session';

import { type StoredQuery, setStoredQueryData, useStoredQuery } from './use-stored-query';

const MAX_RECENT_RECIPIENT_COUNT = 30;

function selectRecentNumbers(newestFirst: string[]): string[] {
  return [...new Set(newestFirst)].slice(0, MAX_RECENT_RECIPIENT_COUNT);
}

const recentRecipientsQuery: StoredQuery<string[]> = {
  key: 'recent-recipients',
  schema: z.array(z.string()),
  staleTime: 5 * MINUTE_MS,
  async fetchValue({ api }) {
    const { entries } = await api.call('listFaxes', { filters: { direction: 'sent' } });
    return selectRecentNumbers(entries.flatMap((entry) => entry.numbers));
  },
};

/** The E.164 numbers that the account last sent to from any device, newest first. */
export function useRecentRecipients(): string[] {
  return useStoredQuery(recentRecipientsQuery).data ?? [];
}

export function recordRecentRecipients(session: Session, numbers: string[]): void {
  const knownNumbers = session.queryClient.getQueryData<string[]>([recentRecipientsQuery.key]);
  // A list that is not loaded yet will include `numbers` when it is fetched.
  if (!knownNumbers) return;
  setStoredQueryData(
    session,
    recentRecipientsQuery,
    selectRecentNumbers([...numbers, ...knownNumbers]),
  );
}
