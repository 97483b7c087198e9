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

/** Has the frame of a screen, so that the way back works while the chunk is missing. */
function PendingScreen(): ReactNode {
  const { t } = useLocale();
  const error = useChunkStore((state) => state.error);
  useEffect(() => requestChunk(), []);
  return (
    <Screen variant="back" title={t('common.loading')}>
      {error ? <ErrorState error={error} onRetry={requestChunk} /> : <LoadingState />}
    </Screen>
  );
}

/** `React.lazy` would show its fallback once even for a preloaded chunk, and cannot retry. */
function deferScreen<Props extends object>(
  selectScreen: (chunk: DeferredChunk) => ComponentType<Props>,
): ComponentType<Props> {
  return function DeferredScreen(props) {
    const chunk = useChunkStore((state) => state.chunk);
    return chunk ? createElement(selectScreen(chunk), props) : <PendingScreen />;
  };
}

export const AdjustScreen = deferScreen((chunk) => chunk.AdjustScreen);
export const ComposeScreen = deferScreen((chunk) => chunk.ComposeScreen);
export const FaxViewerScreen = deferScreen((chunk) => chunk.FaxViewerScreen);
export const JobDetailScreen = deferScreen((chunk) => chunk.JobDetailScreen);
export const PageEditorScreen = deferScreen((chunk) => chunk.PageEditorScreen);
export const PreviewScreen = deferScreen((chunk) => chunk.PreviewScreen);
export const ScannerScreen = deferScreen((chunk) => chunk.ScannerScreen);
export const SettingsScreen = deferScreen((chunk) => chunk.SettingsScreen);
export const TextScreen = deferScreen((chunk) => chunk.TextScreen);
