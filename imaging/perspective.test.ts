import fc from 'fast-check';

import {
  PROPERTY_OPTIONS,
  drawBox,
  measureInkShare,
  renderPhoto,
} from '@/test/support/synthetic-photos';

import { convertToGrey, createGreyImage } from './image';
import { estimateAspectRatio, warpPage } from './perspective';
import { WHOLE_PHOTO_CORNERS } from './quad';

const PHOTO_SIZE = { width: 600, height: 800 };
const A4_RATIO = 210 / 297;

/** Projects a point, in fractions of the page, through a pinhole camera into photo fractions. */
function projectPoint({ x, y }, { aspectRatio = A4_RATIO, pitch, yaw, focalLength = 600 }) {
  const [pitchAngle, yawAngle] = [pitch, yaw].map((degrees) => (degrees * Math.PI) / 180);
  const [across, down] = [(x - 0.5) * aspectRatio, y - 0.5];
  const lift = down * Math.sin(pitchAngle);
  const depth = focalLength / 450 + lift * Math.cos(yawAngle) - across * Math.sin(yawAngle);
  const scale = focalLength / depth;
  return {
    x: 0.5 + (scale * (across * Math.cos(yawAngle) + lift * Math.sin(yawAngle))) / PHOTO_SIZE.width,
    y: 0.5 + (scale * down * Math.cos(pitchAngle)) / PHOTO_SIZE.height,
  };
}

function projectPage(view) {
  return WHOLE_PHOTO_CORNERS.map((corner) => projectPoint(corner, view));
}

describe('estimateAspectRatio', () => {
  it('recovers the proportions of a tilted page', () => {
    const tilt = fc.integer({ min: -40, max: 40 });
    const aspectRatio = fc.double({ min: 0.3, max: 1.5, noNaN: true });
    fc.assert(
      fc.property(fc.record({ aspectRatio, pitch: tilt, yaw: tilt }), (view) => {
        expect(estimateAspectRatio(projectPage(view), PHOTO_SIZE)).toBeCloseTo(view.aspectRatio, 3);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('stays within 2% with a 2x zoom lens', () => {
    const corners = projectPage({ pitch: 35, yaw: 25, focalLength: 1200 });
    expect(Math.abs(estimateAspectRatio(corners, PHOTO_SIZE) / A4_RATIO - 1)).toBeLessThan(0.02);
  });

  const [topLeft, topRight, bottomRight, bottomLeft] = WHOLE_PHOTO_CORNERS;
  it.each([
    ['null', null],
    ['crossed', [topLeft, bottomRight, topRight, bottomLeft]],
    ['nearly coincident', [topLeft, { x: 1e-300, y: 0 }, bottomRight, bottomLeft]],
  ])("returns the photo's own ratio for %s corners", (_, corners) => {
    expect(estimateAspectRatio(corners, PHOTO_SIZE)).toBe(0.75);
  });
});

describe('warpPage', () => {
  it('returns a mark on a tilted page to its position', async () => {
    const view = { pitch: 35, yaw: -20 };
    const mark = projectPoint({ x: 50 / 210, y: 200 / 297 }, view);
    const photo = await renderPhoto(PHOTO_SIZE, [
      drawBox({ left: 0, top: 0, ...PHOTO_SIZE }, 'white'),
      `<circle cx="${mark.x * PHOTO_SIZE.width}" cy="${mark.y * PHOTO_SIZE.height}" r="2.5"/>`,
    ]);
    const page = warpPage(convertToGrey(photo), projectPage(view), { width: 420, height: 594 });
    expect(measureInkShare(page, { left: 49, top: 199, width: 2, height: 2 })).toBeGreaterThan(
      0.95,
    );
  });

  it('never samples outside the photo', () => {
    const fraction = fc.nat(4).map((step) => step / 10);
    const insets = fc.array(fc.record({ x: fraction, y: fraction }), {
      minLength: 4,
      maxLength: 4,
    });
    const length = fc.integer({ min: 1, max: 50 });
    const size = fc.record({ width: length, height: length });
    fc.assert(
      fc.property(insets, size, size, (offsets, photoSize, pageSize) => {
        const corners = WHOLE_PHOTO_CORNERS.map(({ x, y }, index) => ({
          x: Math.abs(x - offsets[index].x),
          y: Math.abs(y - offsets[index].y),
        }));
        const { pixels, ...actualSize } = warpPage(
          createGreyImage(photoSize, 200),
          corners,
          pageSize,
        );
        expect(actualSize).toEqual(pageSize);
        expect(pixels.join()).toBe(createGreyImage(pageSize, 200).pixels.join());
      }),
      { ...PROPERTY_OPTIONS, numRuns: 500 },
    );
  });
});
