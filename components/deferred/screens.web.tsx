import { type ComponentType, type ReactNode, createElement, useEffect } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { Screen } from '@/components/ui/screen';
import { useLocale } from '@/contexts/locale-context';

import { type DeferredChunk, loadChunk, useChunkStore } from './chunk-loader';

function requestChunk(): void {
  useChunkStore.setState({ error: null });
  void loadChunk();
}

function PendingContent(): ReactNode {
  const error = useChunkStore((state) => state.error);
  useEffect(() => requestChunk(), []);
  return error ? <ErrorState error={error} onRetry={requestChunk} /> : <LoadingState />;
}

/** Has the frame of a screen, so that the way back works while the chunk is missing. */
function PendingScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen variant="back" title={t('common.loading')}>
      <PendingContent />
    </Screen>
  );
}

/** `React.lazy` would show its fallback once even for a preloaded chunk, and cannot retry. */
function deferComponent<Props extends object>(
  selectComponent: (chunk: DeferredChunk) => ComponentType<Props>,
  Fallback: ComponentType = PendingScreen,
): ComponentType<Props> {
  return function DeferredComponent(props) {
    const chunk = useChunkStore((state) => state.chunk);
    return chunk ? createElement(selectComponent(chunk), props) : <Fallback />;
  };
}

export const AdjustScreen = deferComponent((chunk) => chunk.AdjustScreen);
export const ComposeScreen = deferComponent((chunk) => chunk.ComposeScreen);
export const FaxViewerScreen = deferComponent((chunk) => chunk.FaxViewerScreen);
export const JobDetailScreen = deferComponent((chunk) => chunk.JobDetailScreen);
export const PageEditorScreen = deferComponent((chunk) => chunk.PageEditorScreen);
export const PreviewScreen = deferComponent((chunk) => chunk.PreviewScreen);
export const ScannerScreen = deferComponent((chunk) => chunk.ScannerScreen);
export const SettingsScreen = deferComponent((chunk) => chunk.SettingsScreen);
export const TextScreen = deferComponent((chunk) => chunk.TextScreen);
export const DateRangeForm = deferComponent((chunk) => chunk.DateRangeForm, PendingContent);
