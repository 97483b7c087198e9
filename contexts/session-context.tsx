import {
  type PropsWithChildren,
  type ReactNode,
  createContext,
  use,
  useEffect,
  useState,
} from 'react';

import { QueryClientProvider } from '@tanstack/react-query';

import { phonebook } from '@/services/contacts/phonebook';
import { type Session, createSession } from '@/services/session';

import { useServices } from './services-context';

const SessionContext = createContext<Session | null>(null);

interface SessionProviderProps extends PropsWithChildren {
  /** Also pass it as `key`, so that another account remounts the whole subtree. */
  accountId: string;
}

export function SessionProvider({ accountId, children }: SessionProviderProps): ReactNode {
  const services = useServices();
  const [session] = useState(() => createSession(services, accountId));
  useEffect(() => () => phonebook.clearPickedContacts?.(), []);
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider');
  return session;
}
