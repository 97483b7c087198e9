import type { GreyImage } from '@/imaging/image';

import { assertPageCount } from '../render-limits';
import { BODY_WIDTH, paginateColumn, stackBlocks } from './sheet';
import { renderTextBlock, splitParagraphs } from './text-block';

const TEXT_STYLE = { sizePt: 12, width: BODY_WIDTH };
const MAX_LINES_PER_PAGE = 39;
// Cairo draws at most 32,767 rows, about 600 lines, so long text is rendered in chunks.
const MAX_CHUNK_LENGTH = 4000;
const MAX_CHUNK_PARAGRAPH_COUNT = 80;
/** The rest of a paragraph if it fits in a chunk, else up to the last space that does. */
const PARAGRAPH_PART_PATTERN = new RegExp(
  `.{1,${MAX_CHUNK_LENGTH}}(?:\\s|$)|.{1,${MAX_CHUNK_LENGTH}}`,
  'gu',
);

function* splitIntoChunks(text: string): Generator<string> {
  const paragraphs = splitParagraphs(text.trimEnd()).flatMap(
    (paragraph) => paragraph.match(PARAGRAPH_PART_PATTERN) ?? [''],
  );
  // Each paragraph takes at least a line, so most overlong texts are refused before any is drawn.
  assertPageCount(Math.ceil(paragraphs.length / MAX_LINES_PER_PAGE));
  let chunk: string[] = [];
  let chunkLength = 0;
  for (const paragraph of paragraphs) {
    const isFull =
      chunk.length === MAX_CHUNK_PARAGRAPH_COUNT ||
      chunkLength + paragraph.length > MAX_CHUNK_LENGTH;
    if (isFull && chunk.length > 0) {
      yield chunk.join('\n');
      chunk = [];
      chunkLength = 0;
    }
    chunk.push(paragraph);
    chunkLength += paragraph.length;
  }
  yield chunk.join('\n');
}

/** Yields the body of each sheet that `text` flows over. */
export async function* flowText(text: string): AsyncGenerator<GreyImage> {
  let unfinishedBodies: GreyImage[] = [];
  for (const chunk of splitIntoChunks(text)) {
    const block = await renderTextBlock(chunk, TEXT_STYLE);
    const bodies = paginateColumn(stackBlocks([...unfinishedBodies, block]));
    unfinishedBodies = bodies.splice(-1);
    yield* bodies;
  }
  yield* unfinishedBodies;
}
