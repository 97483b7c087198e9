import { FITTED_ZOOM, MAX_SCALE, panZoom, scaleZoom } from './zoom-geometry';

const LAYOUT = { viewport: { width: 400, height: 600 }, page: { width: 400, height: 560 } };

test('zooming keeps the point under the fingers in place', () => {
  expect(scaleZoom(FITTED_ZOOM, 3, { x: 50, y: -100 }, LAYOUT)).toEqual({
    scale: 3,
    x: -100,
    y: 200,
  });
});

test('zooming stops at the maximum scale', () => {
  expect(scaleZoom(FITTED_ZOOM, 100, { x: 0, y: 0 }, LAYOUT).scale).toBe(MAX_SCALE);
});

test('zooming out past the fit centres the page', () => {
  expect(scaleZoom({ scale: 3, x: 300, y: 200 }, 0.1, { x: 0, y: 0 }, LAYOUT)).toEqual(FITTED_ZOOM);
});

test('panning stops at the page’s edges', () => {
  expect(panZoom({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, LAYOUT)).toEqual({
    scale: 2,
    x: 200,
    y: -260,
  });
});
