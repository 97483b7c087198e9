import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { MAX_CONTENT_WIDTH, SCREEN_GUTTER, SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import type { PhotoAdjustment } from '@/domain/models/page-source';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { usePagePreview } from '@/hooks/use-page-preview';
import { WHOLE_PHOTO_CORNERS, mapQuad } from '@/imaging/quad';
import type { PhotoOutline } from '@/services/scanner/page-preview';

import { AdjustControls } from './adjust-controls';
import { type AdjustTab, AdjustTabs } from './adjust-tabs';
import { CropEditor } from './crop-editor';
import { ResultPreview } from './result-preview';

/** The starting crop for a photo in which no page was found. */
const INSET_CORNERS = mapQuad(WHOLE_PHOTO_CORNERS, ({ x, y }) => ({
  x: 0.1 + 0.8 * x,
  y: 0.1 + 0.8 * y,
}));

interface AdjustWorkspaceProps extends PropsWithChildren {
  photoUri: string;
  outline: PhotoOutline;
  adjustment: PhotoAdjustment;
  onChange(change: Partial<PhotoAdjustment>): void;
}

/** The crop and its result, side by side where there is room. `children` follow the controls. */
export function AdjustWorkspace({
  photoUri,
  outline,
  adjustment,
  onChange,
  children,
}: AdjustWorkspaceProps): ReactNode {
  const { t } = useLocale();
  const { width, height } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const [tab, setTab] = useState<AdjustTab>('crop');
  const [isDragging, setIsDragging] = useState(false);
  const preview = usePagePreview(photoUri, adjustment, !isDragging);
  const isLandscape = width > height;

  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <View style={styles.fill}>
        {!isWide && <AdjustTabs selectedTab={tab} onSelect={setTab} />}
        {preview.data?.isBlurred && (
          <Banner isFullWidth variant="warning" message={t('scanner.blurredPhoto')} />
        )}
        <View style={[styles.fill, styles.row]}>
          {(isWide || tab === 'crop') && (
            <CropEditor
              uri={photoUri}
              aspectRatio={outline.aspectRatio}
              quarterTurns={(adjustment.uprightRotation ?? 0) / 90}
              corners={adjustment.corners ?? WHOLE_PHOTO_CORNERS}
              onCornersChange={(corners) => onChange({ corners })}
              onDraggingChange={setIsDragging}
            />
          )}
          {(isWide || tab === 'result') && <ResultPreview preview={preview} />}
        </View>
      </View>
      <View style={[styles.panel, isLandscape ? styles.sidePanel : styles.bottomPanel]}>
        <ScrollView style={styles.controls}>
          <AdjustControls
            adjustment={adjustment}
            onFilterChange={(change) => {
              onChange(change);
              setTab('result');
            }}
            onToggleWholePhoto={() =>
              onChange({ corners: adjustment.corners ? null : (outline.corners ?? INSET_CORNERS) })
            }
          />
        </ScrollView>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  panel: { gap: SPACE.sm, paddingBottom: SPACE.md, paddingHorizontal: SCREEN_GUTTER },
  bottomPanel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '50%',
    alignSelf: 'center',
  },
  sidePanel: { width: 360, justifyContent: 'center' },
  controls: { flexGrow: 0 },
});
