import type { ReactNode } from 'react';

import Svg, { Path } from 'react-native-svg';

import { FAX_INK_COLOR } from '@/constants/colors';
import type { Size } from '@/domain/editor/geometry';
import type { SignatureDrawing } from '@/domain/models/signature';

export function InkPath({
  path,
  strokeWidth,
}: Pick<SignatureDrawing, 'path' | 'strokeWidth'>): ReactNode {
  return (
    <Path
      d={path}
      fill="none"
      stroke={FAX_INK_COLOR}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface SignatureImageProps extends Size {
  drawing: SignatureDrawing;
  /** In layout units. Keeps the strokes of a small signature from vanishing. */
  minStrokeWidth: number;
}

/** Draws a signature as large as fits in `width` x `height`. */
export function SignatureImage({
  drawing,
  width,
  height,
  minStrokeWidth,
}: SignatureImageProps): ReactNode {
  const scale = Math.min(width / drawing.width, height / drawing.height);
  return (
    <Svg width={width} height={height} viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
      <InkPath
        path={drawing.path}
        strokeWidth={Math.max(drawing.strokeWidth, minStrokeWidth / scale)}
      />
    </Svg>
  );
}
