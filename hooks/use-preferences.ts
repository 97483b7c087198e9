import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import { HOUR_MS } from '@/domain/limits';
import {
  type Preferences,
  fetchPreferences,
  preferencesSchema,
  savePreferences,
} from '@/services/notifications/preferences';

import { type StoredQuery, setStoredQueryData, useStoredQuery } from './use-stored-query';
import { showErrorToast } from './use-toast-store';

interface AccountPreferences {
  /** Undefined until loaded. Shows a change while it is being saved. */
  preferences: Preferences | undefined;
  updatePreferences(preferences: Preferences): void;
}

export function usePreferences(): AccountPreferences {
  const services = useServices();
  const session = useSession();
  const query: StoredQuery<Preferences> = {
    key: 'preferences',
    schema: preferencesSchema,
    staleTime: HOUR_MS,
    fetchValue: ({ accountId }) => fetchPreferences(services, accountId),
  };
  const { data } = useStoredQuery(query);
  const { mutate, variables, isPending } = useMutation({
    mutationFn: (preferences: Preferences) =>
      savePreferences(services, session.accountId, preferences),
    onSuccess: (_result, preferences) => setStoredQueryData(session, query, preferences),
    onError: showErrorToast,
  });
  return { preferences: isPending ? variables : data, updatePreferences: mutate };
}
