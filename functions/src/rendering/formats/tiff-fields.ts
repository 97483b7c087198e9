// Constants of TIFF 6.0.

export const TIFF_MAGIC_NUMBER = 42;
export const LITTLE_ENDIAN_MARK = 0x4949;
export const HEADER_BYTES = 8;
export const FIELD_BYTES = 12;

export const FieldType = { short: 3, long: 4, rational: 5 } as const;

export const Tag = {
  newSubfileType: 254,
  imageWidth: 256,
  imageLength: 257,
  bitsPerSample: 258,
  compression: 259,
  photometricInterpretation: 262,
  fillOrder: 266,
  stripOffsets: 273,
  orientation: 274,
  samplesPerPixel: 277,
  rowsPerStrip: 278,
  stripByteCounts: 279,
  xResolution: 282,
  yResolution: 283,
  t6Options: 293,
  resolutionUnit: 296,
  pageNumber: 297,
} as const;
