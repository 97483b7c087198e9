const WORD_BYTES = 4;
const BLOCK_BYTES = 4 * WORD_BYTES;
/** Most runs inside a line of text are shorter. A longer run is scanned in blocks. */
const LONG_RUN_LENGTH = 8 * WORD_BYTES;

/** Finds the ends of runs of equal pixels, comparing up to 16 pixels at a time. */
export class RunScanner {
  private readonly view: DataView;

  constructor({ buffer, byteOffset, length }: Uint8Array) {
    this.view = new DataView(buffer, byteOffset, length);
  }

  /** Returns the first index from `startIndex` whose pixel is not `level`, or else `endIndex`. */
  findRunEnd(level: number, startIndex: number, endIndex: number): number {
    const { view } = this;
    const word = Math.imul(level, 0x01010101);
    let index = startIndex;
    while (index + WORD_BYTES <= endIndex) {
      // The word is big-endian, so each leading zero byte is a pixel that equals `level`.
      const difference = view.getInt32(index) ^ word;
      if (difference !== 0) return index + (Math.clz32(difference) >> 3);
      index += WORD_BYTES;
      if (index - startIndex === LONG_RUN_LENGTH) index = this.skipBlocks(word, index, endIndex);
    }
    while (index < endIndex && view.getUint8(index) === level) index++;
    return index;
  }

  /** Skips whole blocks that repeat `word`. Little-endian reads need no byte swap. */
  private skipBlocks(word: number, startIndex: number, endIndex: number): number {
    const { view } = this;
    let index = startIndex;
    while (
      index + BLOCK_BYTES <= endIndex &&
      view.getInt32(index, true) === word &&
      view.getInt32(index + WORD_BYTES, true) === word &&
      view.getInt32(index + 2 * WORD_BYTES, true) === word &&
      view.getInt32(index + 3 * WORD_BYTES, true) === word
    ) {
      index += BLOCK_BYTES;
    }
    return index;
  }
}
