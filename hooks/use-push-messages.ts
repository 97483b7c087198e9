import { useEffect } from 'react';

import { router } from 'expo-router';

import { useArchive } from '@/contexts/archive-context';
import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import { getFaxEventPath } from '@/services/navigation';
import { ignoreError } from '@/utils/ignore-error';

/** Opens the fax of a tapped notification, and loads each announced fax ahead of the tap. */
export function usePushMessages(isRegistered: boolean): void {
  const { pushChannel } = useServices();
  const { accountId } = useSession();
  const archive = useArchive();

  useEffect(
    () =>
      pushChannel?.onOpen((message) => {
        if (message.accountId === accountId) router.push(getFaxEventPath(message));
      }),
    [pushChannel, accountId],
  );

  useEffect(() => {
    if (!isRegistered) return;
    return pushChannel?.onMessage((message) => {
      if (message.accountId === accountId) archive.loadFax(message.faxId).catch(ignoreError);
    });
  }, [pushChannel, isRegistered, accountId, archive]);
}
