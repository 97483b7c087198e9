import {
  A4_BOX,
  blurShape,
  drawBox,
  drawPrint,
  renderSheetPhoto,
} from '@/test/support/synthetic-photos';

import { isPageBlurred } from './blur';

const BODY_BOX = { left: 20, top: 25, width: 170, height: 120 };
const BODY = drawPrint(BODY_BOX);

describe('isPageBlurred', () => {
  it.each([
    ['sharp print', [BODY]],
    ['sharp pencil', [drawPrint(BODY_BOX, '#aaa')]],
    ['a blank page', []],
    [
      'sharp print under a soft shadow',
      [BODY, blurShape(drawBox({ ...A4_BOX, left: 100 }, 'black', 0.5), '3')],
    ],
  ])('accepts %s', async (_, shapes) => {
    expect(isPageBlurred(await renderSheetPhoto('#eee', shapes, { scale: 3 }))).toBe(false);
  });

  it.each([
    ['defocus', '0.7'],
    ['horizontal shake', '1.2 0'],
    ['vertical shake', '0 1.2'],
  ])('reports %s', async (_, deviation) => {
    const page = await renderSheetPhoto('#eee', [blurShape(BODY, deviation)], {
      scale: 3,
      noise: 2,
    });
    expect(isPageBlurred(page)).toBe(true);
  });
});
