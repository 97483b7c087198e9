// ITU-T T.6 coding. The names a0, a1, a2, b1 and b2 are the standard's own.
import { RunScanner } from '@/imaging/document/runs';
import { BLACK, type GreyImage, WHITE } from '@/imaging/image';

import {
  BLACK_RUN_CODES,
  CODE_LENGTH_BITS,
  type CodeWord,
  END_OF_LINE_CODE,
  HORIZONTAL_CODE,
  PASS_CODE,
  type RunCodes,
  VERTICAL_CODES,
  WHITE_RUN_CODES,
} from './group4-codes';

const MAKE_UP_STEP = 64;
const MAX_MAKE_UP_LENGTH = 2560;
const MAX_VERTICAL_OFFSET = 3;
/** Imaginary changes past the end of a row, so that a2, b1 and b2 always exist. */
const SENTINEL_COUNT = 3;
const INITIAL_CAPACITY = 64 * 1024;

class CodeWriter {
  private bytes = new Uint8Array(INITIAL_CAPACITY);
  private byteCount = 0;
  private pendingBits = 0;
  private pendingBitCount = 0;

  writeCode(code: CodeWord): void {
    const bitCount = code & ((1 << CODE_LENGTH_BITS) - 1);
    this.pendingBits = ((this.pendingBits & 0xff) << bitCount) | (code >> CODE_LENGTH_BITS);
    this.pendingBitCount += bitCount;
    while (this.pendingBitCount >= 8) {
      this.pendingBitCount -= 8;
      this.writeByte(this.pendingBits >> this.pendingBitCount);
    }
  }

  writeRun(length: number, codes: RunCodes): void {
    let remainder = length;
    while (remainder >= MAKE_UP_STEP) {
      const stepCount = Math.floor(Math.min(remainder, MAX_MAKE_UP_LENGTH) / MAKE_UP_STEP);
      this.writeCode(codes.makeUp[stepCount - 1]);
      remainder -= stepCount * MAKE_UP_STEP;
    }
    this.writeCode(codes.terminating[remainder]);
  }

  /** Appends the end-of-block marker and pads to a whole byte. */
  finishBlock(): Uint8Array {
    this.writeCode(END_OF_LINE_CODE);
    this.writeCode(END_OF_LINE_CODE);
    if (this.pendingBitCount > 0) this.writeByte(this.pendingBits << (8 - this.pendingBitCount));
    return this.bytes.slice(0, this.byteCount);
  }

  private writeByte(value: number): void {
    if (this.byteCount === this.bytes.length) {
      const grownBytes = new Uint8Array(this.byteCount * 2);
      grownBytes.set(this.bytes);
      this.bytes = grownBytes;
    }
    this.bytes[this.byteCount++] = value;
  }
}

/** Fills `changes` with the columns where the colour changes; even indexes start black runs. */
function findChanges(
  scanner: RunScanner,
  rowOffset: number,
  width: number,
  changes: Int32Array,
): void {
  const endIndex = rowOffset + width;
  let changeCount = 0;
  let index = scanner.findRunEnd(WHITE, rowOffset, endIndex);
  while (index < endIndex) {
    changes[changeCount++] = index - rowOffset;
    index = scanner.findRunEnd(changeCount % 2 === 0 ? WHITE : BLACK, index + 1, endIndex);
  }
  changes.fill(width, changeCount, changeCount + SENTINEL_COUNT);
}

function encodeRow(
  writer: CodeWriter,
  changes: Int32Array,
  reference: Int32Array,
  width: number,
): void {
  let a0 = -1;
  let a1Index = 0;
  let referenceIndex = 0;
  while (a0 < width) {
    while (reference[referenceIndex] <= a0) referenceIndex++;
    // b1 changes to the same colour as a1, so their indexes have the same parity.
    const b1Index = referenceIndex + ((referenceIndex ^ a1Index) & 1);
    const a1 = changes[a1Index];
    const b1 = reference[b1Index];
    const b2 = reference[b1Index + 1];
    if (b2 < a1) {
      writer.writeCode(PASS_CODE);
      a0 = b2;
    } else if (Math.abs(a1 - b1) <= MAX_VERTICAL_OFFSET) {
      writer.writeCode(VERTICAL_CODES[a1 - b1 + MAX_VERTICAL_OFFSET]);
      a0 = a1;
      a1Index += 1;
    } else {
      const a2 = changes[a1Index + 1];
      const isWhiteRun = (a1Index & 1) === 0;
      writer.writeCode(HORIZONTAL_CODE);
      writer.writeRun(a1 - Math.max(a0, 0), isWhiteRun ? WHITE_RUN_CODES : BLACK_RUN_CODES);
      writer.writeRun(a2 - a1, isWhiteRun ? BLACK_RUN_CODES : WHITE_RUN_CODES);
      a0 = a2;
      a1Index += 2;
    }
  }
}

/** Encodes a bilevel image as one Group 4 block, which TIFF and PDF both embed unchanged. */
export function encodeGroup4({ width, height, pixels }: GreyImage): Uint8Array {
  const scanner = new RunScanner(pixels);
  const writer = new CodeWriter();
  let changes = new Int32Array(width + SENTINEL_COUNT);
  let reference = new Int32Array(width + SENTINEL_COUNT).fill(width);
  for (let y = 0; y < height; y++) {
    findChanges(scanner, y * width, width, changes);
    encodeRow(writer, changes, reference, width);
    [changes, reference] = [reference, changes];
  }
  return writer.finishBlock();
}
