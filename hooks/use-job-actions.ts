import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useArchive } from '@/contexts/archive-context';
import { useLocale } from '@/contexts/locale-context';
import { useSession } from '@/contexts/session-context';
import type { Delivery } from '@/domain/models/delivery';
import type { SentEntry } from '@/domain/models/entry';
import { ignoreError } from '@/utils/ignore-error';

import { requestConfirmation } from './use-dialog-store';
import { showToast } from './use-toast-store';

type JobRequest = () => Promise<{ entry: SentEntry }>;

/** Without a `deliveryId`, an action applies to every recipient whose status allows it. */
export interface JobActions {
  cancelJob(deliveryId?: string): Promise<void>;
  resendJob(deliveryId?: string): Promise<void>;
  sendJobNow(): Promise<void>;
  isPending: boolean;
  error: Error | null;
  /** Repeats the failed request unchanged, so that the server can recognise a duplicate. */
  retryRequest(): void;
  clearError(): void;
}

export function useJobActions(faxId: string, deliveries: Delivery[]): JobActions {
  const { api } = useSession();
  const archive = useArchive();
  const { t } = useLocale();
  const {
    mutate,
    variables: lastRequest,
    isPending,
    error,
    reset,
  } = useMutation({
    mutationFn: (sendRequest: JobRequest) => sendRequest(),
    async onSuccess({ entry }) {
      archive.putEntry(entry);
      // The buttons stay disabled until the recipients show their new status.
      await archive.loadFax(faxId).catch(ignoreError);
    },
  });

  async function cancelJob(deliveryId?: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('job.cancelDialog.title'),
      message: t(deliveryId ? 'job.cancelDialog.oneRecipient' : 'job.cancelDialog.message'),
      confirmLabel: t('job.cancelDialog.confirm'),
      cancelLabel: t('job.cancelDialog.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    mutate(async () => {
      const response = await api.call('cancelJob', { faxId, deliveryId });
      if (response.inCallCount > 0)
        showToast({ message: t('job.partlyCancelled', { count: response.inCallCount }) });
      return response;
    });
  }

  async function resendJob(deliveryId?: string): Promise<void> {
    const mayHaveArrived = deliveries.some(
      ({ id, status, lastError }) =>
        (deliveryId ?? id) === id && status === 'failed' && lastError === 'outcome_unknown',
    );
    const warning = {
      title: t('job.resendDialog.title'),
      message: t('job.resendDialog.message'),
      confirmLabel: t('job.resend'),
    };
    if (mayHaveArrived && !(await requestConfirmation(warning))) return;
    const requestId = randomUUID();
    mutate(() => api.call('resendNow', { faxId, deliveryId, requestId }));
  }

  async function sendJobNow(): Promise<void> {
    const question = {
      title: t('job.sendNowDialog.title'),
      message: t('job.sendNowDialog.message'),
      confirmLabel: t('job.sendNow'),
    };
    if (await requestConfirmation(question)) mutate(() => api.call('sendNow', { faxId }));
  }

  return {
    cancelJob,
    resendJob,
    sendJobNow,
    isPending,
    error,
    retryRequest: () => lastRequest && mutate(lastRequest),
    clearError: reset,
  };
}
