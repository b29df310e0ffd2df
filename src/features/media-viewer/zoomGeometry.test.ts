import { clampOffset, getFittedSize, getOffsetAfterZoom } from './zoomGeometry';

const VIEWPORT = { width: 400, height: 800 };

test('a landscape photo fills the width', () => {
  expect(getFittedSize(2, VIEWPORT)).toEqual({ width: 400, height: 200 });
});

test('a tall photo fills the height', () => {
  expect(getFittedSize(0.25, VIEWPORT)).toEqual({ width: 200, height: 800 });
});

test('a zoomed photo pans only as far as its edge', () => {
  expect(clampOffset(500, 800, 400)).toBe(200);
});

test('a photo that is smaller than the screen stays centred', () => {
  expect(clampOffset(50, 300, 400)).toBe(0);
});

test('zooming keeps the touched point in place', () => {
  const offset = getOffsetAfterZoom(0, 100, 2);

  expect(100 * 2 + offset).toBe(100);
});
