import fc from 'fast-check';

import {
  A4_BOX,
  PROPERTY_OPTIONS,
  drawBox,
  drawPrint,
  renderPhoto,
} from '@/test/support/synthetic-photos';

import { detectPage } from './detect-page';
import { WHOLE_PHOTO_CORNERS, convertToPixels, getDistance } from './quad';

const FRAME = { left: 0, top: 0, width: 300, height: 400 };
const MAX_CORNER_ERROR = 3;
const BODY = drawPrint({ left: 20, top: 25, width: 170, height: 245 });
const HEADING = drawPrint({ left: 25, top: 25, width: 160, height: 24 });
const INNER_BOX = { left: 25, top: 70, width: 160, height: 190 };
const FRAME_FILLING_SCALE = 1.45;

/** Photographs an A4 sheet at the centre of a desk, and returns where its corners are. */
async function renderScene({
  desk = '#654',
  paper = '#eee',
  content = [BODY],
  overlays = [],
  degrees = 0,
  scale = 0.9,
  centreY = 200,
}) {
  const transform = `translate(150 ${centreY}) rotate(${degrees}) scale(${scale}) translate(-105 -148.5)`;
  const sheet = `<g transform="${transform}">${drawBox(A4_BOX, paper)}${content.join('')}</g>`;
  const photo = await renderPhoto(FRAME, [drawBox(FRAME, desk), sheet, ...overlays]);
  const angle = (degrees * Math.PI) / 180;
  const expectedQuad = WHOLE_PHOTO_CORNERS.map((corner) => {
    const x = (corner.x - 0.5) * A4_BOX.width * scale;
    const y = (corner.y - 0.5) * A4_BOX.height * scale;
    return {
      x: 150 + x * Math.cos(angle) - y * Math.sin(angle),
      y: Math.min(FRAME.height, centreY + x * Math.sin(angle) + y * Math.cos(angle)),
    };
  });
  return { photo, expectedQuad };
}

async function measureCornerError(scene) {
  const { photo, expectedQuad } = await renderScene(scene);
  const corners = detectPage(photo);
  if (!corners) return Infinity;
  return Math.max(
    ...convertToPixels(corners, photo).map((point, index) =>
      getDistance(point, expectedQuad[index]),
    ),
  );
}

describe('detectPage', () => {
  it('finds the corners in order, at any tilt and size and on any darker desk', async () => {
    const channel = fc.nat(170);
    const scenes = fc.record({
      degrees: fc.integer({ min: -40, max: 40 }),
      scale: fc.integer({ min: 45, max: 80 }).map((percent) => percent / 100),
      desk: fc.tuple(channel, channel, channel).map((rgb) => `rgb(${rgb.join()})`),
    });
    await fc.assert(
      fc.asyncProperty(scenes, async (scene) => {
        expect(await measureCornerError(scene)).toBeLessThan(MAX_CORNER_ERROR);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 25 },
    );
  });

  it.each([
    ['on an equally light, warmer desk', { desk: '#e6e0cc', paper: '#e0e2ea' }],
    ['that is darker than the desk', { desk: '#f4f4f4', paper: '#c9ab7c' }],
    ['half in shadow', { overlays: [drawBox({ ...FRAME, top: 220 }, 'black', 0.45)] }],
    [
      'with a thumb over a corner',
      { overlays: ['<circle cx="240" cy="335" r="24" fill="#b86"/>'] },
    ],
    ['with a large picture on it', { content: [HEADING, drawBox(INNER_BOX, '#345')] }],
    [
      'with a black banner across it',
      { content: [BODY, drawBox({ ...A4_BOX, top: 50, height: 14 }, '#111')] },
    ],
    ['that runs out of the frame', { centreY: 300 }],
  ])('finds a page %s', async (_, scene) => {
    expect(await measureCornerError(scene)).toBeLessThan(MAX_CORNER_ERROR);
  });

  it.each([
    ['plain print', { content: [BODY] }],
    [
      'a heavy table border',
      {
        content: [
          HEADING,
          '<path d="M25 70h160v190h-160z" fill="none" stroke="black" stroke-width="4"/>',
        ],
      },
    ],
    ['a picture', { content: [HEADING, drawBox(INNER_BOX, '#345')] }],
    [
      'a white field on a tinted form',
      { paper: '#bcd8c8', content: [HEADING, drawBox(INNER_BOX, 'white')] },
    ],
  ])('keeps the whole photo of a frame-filling page with %s', async (_, scene) => {
    const { photo } = await renderScene({ ...scene, scale: FRAME_FILLING_SCALE });
    expect(detectPage(photo)).toBeNull();
  });

  it.each([
    ['a bare desk', [], 4],
    ['heavy sensor noise', [], 60],
    ['a plate', ['<circle cx="150" cy="200" r="100" fill="white"/>'], 4],
    ['the corner of a table', [drawBox({ ...FRAME, left: 90, top: 120 }, '#ddd')], 4],
  ])('finds no page in a photo of %s', async (_, shapes, noise) => {
    expect(
      detectPage(await renderPhoto(FRAME, [drawBox(FRAME, '#876'), ...shapes], { noise })),
    ).toBeNull();
  });

  it.each([
    [1, 1],
    [400, 1],
    [3, 400],
  ])('finds no page in a photo of %i by %i pixels', (width, height) => {
    expect(detectPage({ width, height, pixels: new Uint8Array(width * height * 4) })).toBeNull();
  });
});
