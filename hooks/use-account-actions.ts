import { useMutation } from '@tanstack/react-query';

import { useArchive } from '@/contexts/archive-context';
import { useHasUnsentDraft } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import { readPendingSignatures } from '@/services/editor/saved-signatures';
import { unregisterDevice } from '@/services/notifications/device-registration';
import { ignoreError } from '@/utils/ignore-error';

import { useAuthStore } from './use-auth-store';
import { requestConfirmation } from './use-dialog-store';
import { showErrorToast, showToast } from './use-toast-store';

interface AccountActions {
  confirmSignOut(): Promise<void>;
  confirmDeletion(): Promise<void>;
  isSigningOut: boolean;
  isDeleting: boolean;
}

export function useAccountActions(): AccountActions {
  const { t } = useLocale();
  const { auth } = useServices();
  const session = useSession();
  const archive = useArchive();
  const hasUnsentDraft = useHasUnsentDraft();
  const signOut = useAuthStore((store) => store.signOut);

  /** Notes and signatures saved offline exist on this device alone. */
  async function hasUnsyncedContent(): Promise<boolean> {
    const pendingEdits = [...archive.store.getState().pendingEdits.values()];
    if (pendingEdits.some(({ note }) => note !== undefined)) return true;
    return (await readPendingSignatures(session)).length > 0;
  }

  function endSession(): Promise<void> {
    return session.wipeLocalData().finally(() => signOut(auth));
  }

  const signOutMutation = useMutation({
    // Signing out works offline too. The server then drops the token when another account uses it.
    mutationFn: () => unregisterDevice(session).catch(ignoreError).then(endSession),
    onError: showErrorToast,
  });
  const deletionMutation = useMutation({
    mutationFn: () => session.api.call('deleteAccount', {}).then(endSession),
    onSuccess: () => showToast({ message: t('settings.deleteAccount.done') }),
    onError: showErrorToast,
  });

  return {
    async confirmSignOut() {
      const isUnsynced = await hasUnsyncedContent();
      const message = t(
        hasUnsentDraft ? 'settings.signOut.draftMessage' : 'settings.signOut.message',
      );
      const isConfirmed = await requestConfirmation({
        title: t('settings.signOut.question'),
        message: isUnsynced ? `${message} ${t('settings.signOut.unsyncedMessage')}` : message,
        confirmLabel: t('settings.signOut.title'),
        isDestructive: hasUnsentDraft || isUnsynced,
      });
      if (isConfirmed) signOutMutation.mutate();
    },
    async confirmDeletion() {
      const isConfirmed = await requestConfirmation({
        title: t('settings.deleteAccount.question'),
        message: t('settings.deleteAccount.message'),
        confirmLabel: t('settings.deleteAccount.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) deletionMutation.mutate();
    },
    isSigningOut: signOutMutation.isPending,
    isDeleting: deletionMutation.isPending,
  };
}
