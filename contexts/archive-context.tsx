import {
  type PropsWithChildren,
  type ReactNode,
  createContext,
  use,
  useEffect,
  useState,
} from 'react';

import { type Archive, createArchive } from '@/services/archive/archive';
import { openEntryDatabase } from '@/services/archive/entry-database';

import { useServices } from './services-context';
import { useSession } from './session-context';

const ArchiveContext = createContext<Archive | null>(null);

export function ArchiveProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const session = useSession();
  const [archive] = useState(() =>
    createArchive(session, () => openEntryDatabase(services, session.accountId)),
  );
  useEffect(() => archive.start(), [archive]);
  return <ArchiveContext value={archive}>{children}</ArchiveContext>;
}

export function useArchive(): Archive {
  const archive = use(ArchiveContext);
  if (!archive) throw new Error('useArchive requires an ArchiveProvider');
  return archive;
}
