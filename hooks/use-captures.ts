import { useState } from 'react';

import { useMutation } from '@tanstack/react-query';
import pLimit from 'p-limit';

import { useDraftContext } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import { useSession } from '@/contexts/session-context';
import { ApiError } from '@/domain/api/errors';
import { playHaptic } from '@/services/haptics';
import { cropCapture, previewCapture, storeCapture } from '@/services/scanner/captures';
import { getErrorMessage } from '@/utils/error-message';
import { ignoreError } from '@/utils/ignore-error';

import { showToast } from './use-toast-store';

// One photo is decoded at a time for each step, which bounds memory. Crops never wait for previews.
const queueCrop = pLimit(1);
const queuePreview = pLimit(1);

interface CaptureRequest {
  /** Resolves to the URI of a temporary file. */
  takePhoto(): Promise<string>;
  retakePageId?: string;
}

export interface Captures {
  /** `onStored` is called once the page is in the draft. */
  capturePage(request: CaptureRequest, onStored?: () => void): void;
  isCapturing: boolean;
  /** True until every capture is in the draft with its corners. */
  isBusy: boolean;
  blurredSourceIds: string[];
  dismissBlurWarning(sourceId: string): void;
}

export function useCaptures(): Captures {
  const { t } = useLocale();
  const { draftFiles } = useSession();
  const { store, actions } = useDraftContext();
  const [uncroppedCount, setUncroppedCount] = useState(0);
  const [blurredSourceIds, setBlurredSourceIds] = useState<string[]>([]);
  const context = { store, actions, files: draftFiles };

  /** If a step fails, the whole photo stays in the draft and the server renders it. */
  async function analyzeCapture(pageId: string): Promise<void> {
    setUncroppedCount((count) => count + 1);
    await queueCrop(() => cropCapture(context, pageId)).catch(ignoreError);
    setUncroppedCount((count) => count - 1);
    const review = await queuePreview(() => previewCapture(context, pageId)).catch(() => null);
    if (review?.isBlurred) setBlurredSourceIds((ids) => [...ids, review.sourceId]);
  }

  const capture = useMutation({
    mutationFn: async ({ takePhoto, retakePageId }: CaptureRequest) =>
      storeCapture(context, await takePhoto(), retakePageId),
    onSuccess: (pageId) => void analyzeCapture(pageId),
    // A toast is still seen when the scanner has closed meanwhile.
    onError(error) {
      playHaptic('error');
      showToast({
        message: error instanceof ApiError ? getErrorMessage(t, error) : t('scanner.captureFailed'),
      });
    },
  });

  return {
    capturePage: (request, onStored) => capture.mutate(request, { onSuccess: onStored }),
    isCapturing: capture.isPending,
    isBusy: capture.isPending || uncroppedCount > 0,
    blurredSourceIds,
    dismissBlurWarning: (sourceId) =>
      setBlurredSourceIds((ids) => ids.filter((id) => id !== sourceId)),
  };
}
