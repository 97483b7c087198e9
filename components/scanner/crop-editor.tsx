import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionView } from '@/components/ui/direction-view';
import { DragHandle } from '@/components/ui/drag-handle';
import { PALETTES } from '@/constants/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import {
  type Rect,
  type Size,
  convertFromFraction,
  convertToFraction,
  rotateFraction,
} from '@/domain/editor/geometry';
import { useLayoutSize } from '@/hooks/use-layout-size';
import type { Corners } from '@/imaging/quad';
import { fitSize } from '@/imaging/resize';
import { moveCorner } from '@/services/scanner/crop-corners';

import { CroppedPhoto } from './cropped-photo';
import { Magnifier } from './magnifier';

/** Clockwise, like `Corners`. */
const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

interface CropEditorProps {
  uri: string;
  /** Of the photo before `quarterTurns`, as `corners` are. */
  aspectRatio: number;
  quarterTurns: number;
  corners: Corners;
  onCornersChange(corners: Corners): void;
  onDraggingChange(isDragging: boolean): void;
}

/** Leaves room for a handle at the photo's edge. */
function getPhotoRect(aspectRatio: number, bounds: Size): Rect {
  const size = fitSize(aspectRatio, {
    width: bounds.width - MIN_TARGET_SIZE,
    height: bounds.height - MIN_TARGET_SIZE,
  });
  return { ...size, left: (bounds.width - size.width) / 2, top: (bounds.height - size.height) / 2 };
}

export function CropEditor({
  uri,
  aspectRatio,
  quarterTurns,
  corners,
  onCornersChange,
  onDraggingChange,
}: CropEditorProps): ReactNode {
  const { t } = useLocale();
  const [bounds, handleLayout] = useLayoutSize();
  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  const rect =
    bounds && getPhotoRect(quarterTurns % 2 === 0 ? aspectRatio : 1 / aspectRatio, bounds);
  const outline = corners.map((corner) => rotateFraction(corner, quarterTurns));
  const photoProps = { uri, quarterTurns, outline };

  function setDraggedIndex(index: number | null): void {
    setActiveIndex(index);
    onDraggingChange(index !== null);
  }

  return (
    <DirectionView
      direction="ltr"
      testID="crop-editor"
      onLayout={handleLayout}
      style={styles.editor}
    >
      {rect && (
        <>
          <CroppedPhoto {...photoProps} rect={rect} />
          {outline.map((fraction, index) => {
            const position = convertFromFraction(fraction, rect);
            return (
              <DragHandle
                key={index}
                label={t(`scanner.corners.${CORNER_NAMES[(index + quarterTurns) % 4]}`)}
                position={position}
                onMove={(point) => {
                  const corner = rotateFraction(convertToFraction(point, rect), -quarterTurns);
                  onCornersChange(moveCorner(corners, index, corner));
                }}
                onDragStart={() => setDraggedIndex(index)}
                onDragEnd={() => setDraggedIndex(null)}
                onStep={() => setActiveIndex(index)}
                onBlur={() => setActiveIndex(null)}
                style={[styles.handle, { left: position.x, top: position.y }]}
              >
                <View style={styles.knob} />
              </DragHandle>
            );
          })}
          <Magnifier
            {...photoProps}
            rect={rect}
            focus={activeIndex === null ? null : outline[activeIndex]}
          />
        </>
      )}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  handle: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    margin: -MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    cursor: 'pointer',
  },
  // Dark moss in a light ring stands out on both paper and desk.
  knob: {
    width: SPACE.xl,
    height: SPACE.xl,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: PALETTES.light.paper,
    backgroundColor: PALETTES.light.moss,
  },
});
