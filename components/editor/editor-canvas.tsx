import { type Dispatch, type ReactNode, type SetStateAction, useRef } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  type Zoom,
  type ZoomLayout,
  getOffsetFromCenter,
  panZoom,
  scaleZoom,
} from '@/components/pages/zoom-geometry';
import { DirectionView } from '@/components/ui/direction-view';
import { useLocale } from '@/contexts/locale-context';
import type { EditItem } from '@/domain/draft/draft';
import type { EditorAction, EditorState } from '@/domain/editor/editor-state';
import type { Point } from '@/domain/editor/geometry';
import { getItemBox } from '@/domain/editor/items';
import type { Rotation } from '@/domain/models/primitives';
import type { BasePageImage } from '@/hooks/use-draft-images';
import { useWheel } from '@/hooks/use-wheel';

import { getPageRect, revealItem } from './canvas-geometry';
import { ItemFrame } from './item-frame';
import { ItemLayer } from './item-layer';
import { PageSurface } from './page-surface';

interface EditorCanvasProps {
  image: BasePageImage;
  layout: ZoomLayout;
  viewRotation: Rotation;
  state: EditorState;
  dispatch: Dispatch<EditorAction>;
  zoom: Zoom;
  setZoom: Dispatch<SetStateAction<Zoom>>;
  onEditText(item: EditItem): void;
}

/** The page with its items, which pans and zooms. */
export function EditorCanvas({
  image,
  layout,
  viewRotation,
  state,
  dispatch,
  zoom,
  setZoom,
  onEditText,
}: EditorCanvasProps): ReactNode {
  const { t } = useLocale();
  const canvasRef = useRef<View>(null);
  const pageRect = getPageRect(zoom, layout);

  function panPage(offset: Point): void {
    setZoom((current) => panZoom(current, offset, layout));
  }

  function zoomPage(factor: number, focalPoint: Point): void {
    const focus = getOffsetFromCenter(focalPoint.x, focalPoint.y, layout.viewport);
    setZoom((current) => scaleZoom(current, factor, focus, layout));
  }

  useWheel(canvasRef, { onPan: panPage, onZoom: zoomPage });
  const pageGesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => panPage({ x: changeX, y: changeY })),
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) =>
          zoomPage(scaleChange, { x: focalX, y: focalY }),
        ),
    ),
    Gesture.Tap()
      .runOnJS(true)
      .onStart(() => dispatch({ type: 'select', id: null })),
  );

  return (
    <DirectionView direction="ltr" style={StyleSheet.absoluteFill}>
      <View ref={canvasRef} style={styles.canvas}>
        <GestureDetector gesture={pageGesture}>
          <View style={StyleSheet.absoluteFill}>
            <PageSurface
              image={image}
              label={t('editor.page')}
              rect={pageRect}
              rotation={viewRotation}
            >
              <ItemLayer
                items={state.items}
                onMeasureText={(measurement) => dispatch({ type: 'measureText', ...measurement })}
              />
            </PageSurface>
          </View>
        </GestureDetector>
        {state.items.map((item) => (
          <ItemFrame
            key={item.id}
            item={item}
            pageRect={pageRect}
            viewRotation={viewRotation}
            isSelected={item.id === state.selectedId}
            dispatch={dispatch}
            onEditText={onEditText}
            onReveal={() =>
              setZoom((current) => revealItem(current, layout, getItemBox(item, viewRotation)))
            }
          />
        ))}
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  // A browser scrolls a `hidden` view to its focused child, which would offset the page.
  canvas: {
    flex: 1,
    overflow: (Platform.OS === 'web' ? 'clip' : 'hidden') as ViewStyle['overflow'],
  },
});
