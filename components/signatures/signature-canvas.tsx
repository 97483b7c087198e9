import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { FAX_PAPER_COLOR, PALETTES } from '@/constants/colors';
import { OUTLINE_WIDTH, RADIUS, SPACE } from '@/constants/layout';
import { ColorSchemeContext } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { type Point, clamp } from '@/domain/editor/geometry';
import { type Stroke, buildStrokePath } from '@/domain/editor/strokes';
import { useLayoutSize } from '@/hooks/use-layout-size';

import { InkPath } from './signature-image';

export const PEN_WIDTH = 3;
const CANVAS_HEIGHT = 220;

interface SignatureCanvasProps {
  strokes: Stroke[];
  setStrokes: Dispatch<SetStateAction<Stroke[]>>;
}

/** A component of its own, so that finished strokes are not rebuilt while another is drawn. */
function StrokePath({ stroke }: { stroke: Stroke }): ReactNode {
  return <InkPath path={buildStrokePath(stroke)} strokeWidth={PEN_WIDTH} />;
}

export function SignatureCanvas({ strokes, setStrokes }: SignatureCanvasProps): ReactNode {
  const { t } = useLocale();
  const [size, handleLayout] = useLayoutSize();

  function startStroke({ x, y }: Point): void {
    setStrokes((current) => [...current, [{ x, y }]]);
  }

  function extendStroke({ x, y }: Point): void {
    const point = { x: clamp(x, 0, size?.width ?? x), y: clamp(y, 0, CANVAS_HEIGHT) };
    setStrokes((current) =>
      current.map((stroke, index) => (index === current.length - 1 ? [...stroke, point] : stroke)),
    );
  }

  const drawGesture = Gesture.Pan()
    .withTestId('signature-pen')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(startStroke)
    .onUpdate(extendStroke);

  return (
    <ColorSchemeContext value="light">
      <GestureDetector gesture={drawGesture}>
        <View
          accessible
          role="img"
          aria-label={t('editor.signatures.canvas')}
          onLayout={handleLayout}
          style={styles.canvas}
        >
          <View style={styles.baseline}>
            <Text variant="detail" color="secondInk" isCentered>
              {t('editor.signatures.signHere')}
            </Text>
          </View>
          <View style={styles.ink}>
            <Svg width="100%" height="100%">
              {strokes.map((stroke, index) => (
                <StrokePath key={index} stroke={stroke} />
              ))}
            </Svg>
          </View>
        </View>
      </GestureDetector>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  canvas: {
    height: CANVAS_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: OUTLINE_WIDTH,
    borderColor: PALETTES.light.outline,
    backgroundColor: FAX_PAPER_COLOR,
  },
  baseline: {
    margin: SPACE.xl,
    paddingTop: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: PALETTES.light.clay,
    pointerEvents: 'none',
  },
  ink: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
