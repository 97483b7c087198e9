import type { Size } from '@/imaging/image';
import { fitSize } from '@/imaging/resize';

/** Reduces a size until its longer side is at most `maxLength`, and never enlarges it. */
export function limitSize({ width, height }: Size, maxLength: number): Size {
  const length = Math.min(maxLength, Math.max(width, height));
  return fitSize(width / height, { width: length, height: length });
}
