import { useArchive } from '@/contexts/archive-context';
import { useLocale } from '@/contexts/locale-context';
import type { Entry } from '@/domain/models/entry';
import { getErrorMessage } from '@/utils/error-message';

import { showErrorToast, showToast } from './use-toast-store';

/** Returns a function that deletes a fax and offers Undo. It shows a failure and resolves to false. */
export function useDeleteFax(): (entry: Entry) => Promise<boolean> {
  const archive = useArchive();
  const { t } = useLocale();

  function restoreFax(faxId: string): void {
    archive.restoreFax(faxId).catch((error: unknown) => {
      showToast({
        message: getErrorMessage(t, error),
        action: { label: t('common.retry'), onPress: () => restoreFax(faxId) },
      });
    });
  }

  return async ({ id }) => {
    try {
      await archive.deleteFax(id);
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    showToast({
      message: t('viewer.deleted'),
      action: { label: t('common.undo'), onPress: () => restoreFax(id) },
    });
    return true;
  };
}
