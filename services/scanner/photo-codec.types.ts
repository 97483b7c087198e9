import type { GreyImage, RgbaImage } from '@/imaging/image';

export interface TemporaryFile {
  uri: string;
  byteCount: number;
}

/** A decoded photo outside the JavaScript heap, with its EXIF orientation applied. */
export interface Bitmap {
  readPixels(): Promise<RgbaImage>;
  /** `quality` is from 0 to 1. The file has no EXIF data, and so no location. */
  saveJpeg(quality: number): Promise<TemporaryFile>;
  release(): void;
}

export interface PhotoCodec {
  /** Reduces a photo whose longer side exceeds `maxLength` pixels. */
  decodePhoto(uri: string, maxLength: number): Promise<Bitmap>;
  encodePng(image: GreyImage): Promise<Uint8Array>;
  deleteTemporaryFile(uri: string): void;
}
