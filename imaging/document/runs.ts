const WORD_BYTES = 4;
const BLOCK_WORDS = 4;

/** Finds the ends of runs of equal pixels, comparing up to 16 pixels at a time. */
export class RunScanner {
  private readonly pixels: Uint8Array;
  private readonly words: Int32Array;

  constructor(pixels: Uint8Array) {
    // A view of words must start on a word boundary, which a copy always does.
    this.pixels = pixels.byteOffset % WORD_BYTES === 0 ? pixels : new Uint8Array(pixels);
    const wordCount = Math.floor(pixels.length / WORD_BYTES);
    this.words = new Int32Array(this.pixels.buffer, this.pixels.byteOffset, wordCount);
  }

  /** Returns the first index from `startIndex` whose pixel is not `level`, or else `endIndex`. */
  findRunEnd(level: number, startIndex: number, endIndex: number): number {
    const { pixels, words } = this;
    let index = startIndex;
    for (; (index & 3) !== 0; index++) {
      if (index >= endIndex || pixels[index] !== level) return index;
    }
    const word = Math.imul(level, 0x01010101);
    const endWordIndex = endIndex >> 2;
    let wordIndex = index >> 2;
    while (
      wordIndex + BLOCK_WORDS <= endWordIndex &&
      words[wordIndex] === word &&
      words[wordIndex + 1] === word &&
      words[wordIndex + 2] === word &&
      words[wordIndex + 3] === word
    ) {
      wordIndex += BLOCK_WORDS;
    }
    while (wordIndex < endWordIndex && words[wordIndex] === word) wordIndex++;
    index = wordIndex * WORD_BYTES;
    while (index < endIndex && pixels[index] === level) index++;
    return index;
  }
}
