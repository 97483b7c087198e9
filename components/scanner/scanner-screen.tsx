import { type ReactNode, useEffect, useState } from 'react';

import { router, useIsFocused } from 'expo-router';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { LoadingState } from '@/components/ui/loading-state';
import { Screen } from '@/components/ui/screen';
import { useDraft, useDraftActions } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCameraAccess } from '@/hooks/use-camera-access';
import { useCaptures } from '@/hooks/use-captures';
import { showToast } from '@/hooks/use-toast-store';
import { listScannedPages } from '@/services/scanner/scanned-pages';

import { CameraPanel } from './camera-panel';
import { NoCameraState } from './no-camera-state';
import { ScanStrip } from './scan-strip';

interface ScannerScreenProps {
  /** The page that the next capture replaces. */
  retakePageId?: string;
  onRetakeChange(pageId: string | undefined): void;
}

export function ScannerScreen({ retakePageId, onRetakeChange }: ScannerScreenProps): ReactNode {
  const { t } = useLocale();
  const { pickFiles } = useDraftActions();
  const { status, reportFailure, retryAccess } = useCameraAccess();
  const captures = useCaptures();
  const isFocused = useIsFocused();
  const [isLeaving, setIsLeaving] = useState(false);
  const pages = listScannedPages(useDraft());
  const retakePage = pages.find(({ id }) => id === retakePageId);
  const blurredPage = pages.findLast(({ source }) => captures.blurredSourceIds.includes(source.id));
  const endRetake = (): void => onRetakeChange(undefined);
  const leaveScanner = (): void => setIsLeaving(true);

  useAnnouncement(pages.length > 0 ? t('common.pageCount', { count: pages.length }) : undefined);
  useAnnouncement(blurredPage && t('scanner.blurredPage', { number: blurredPage.pageNumber }));

  // Leaving waits for the last crop, so that a quick Send cannot fax the desk around the page.
  useEffect(() => {
    if (isLeaving && !captures.isBusy) router.dismissTo('/compose');
  }, [isLeaving, captures.isBusy]);

  async function chooseFile(): Promise<void> {
    try {
      if (await pickFiles()) leaveScanner();
    } catch {
      showToast({ message: t('compose.pages.pickFailed') });
    }
  }

  function renderNotice(): ReactNode {
    if (retakePage) {
      return (
        <Banner
          icon="photo-camera"
          message={t('scanner.retaking', { number: retakePage.pageNumber })}
          action={{ label: t('common.cancel'), onPress: endRetake }}
        />
      );
    }
    if (!blurredPage) return null;
    return (
      <Banner
        variant="warning"
        message={t('scanner.blurredPage', { number: blurredPage.pageNumber })}
        action={{ label: t('scanner.retake'), onPress: () => onRetakeChange(blurredPage.id) }}
        onDismiss={() => captures.dismissBlurWarning(blurredPage.source.id)}
      />
    );
  }

  return (
    <Screen
      title={t('scanner.title')}
      variant="close"
      layout={status === 'granted' ? 'fill' : 'scroll'}
      onExit={leaveScanner}
    >
      {status === 'checking' && <LoadingState />}
      {(status === 'denied' || status === 'unavailable') && (
        <NoCameraState reason={status} onRetry={retryAccess} onChooseFile={chooseFile} />
      )}
      {/* A covered screen stays mounted, and would keep the camera on. */}
      {status === 'granted' && isFocused && (
        <CameraPanel
          isCapturing={captures.isCapturing}
          notice={renderNotice()}
          doneButton={
            pages.length > 0 && (
              <Button
                label={t('common.done')}
                isBusy={isLeaving && captures.isBusy}
                onPress={leaveScanner}
              />
            )
          }
          onShutter={(takePhoto) =>
            captures.capturePage(
              { takePhoto, retakePageId: retakePage?.id },
              retakePage && endRetake,
            )
          }
          onError={reportFailure}
        >
          <ScanStrip
            pages={pages}
            blurredSourceIds={captures.blurredSourceIds}
            retakePageId={retakePage?.id}
            onRetake={onRetakeChange}
          />
        </CameraPanel>
      )}
    </Screen>
  );
}
