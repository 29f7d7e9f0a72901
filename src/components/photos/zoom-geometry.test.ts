import { calculateZoomOffset, clampOffset, fitImageSize } from './zoom-geometry';

test('fits a landscape image to the width of a portrait viewport', () => {
  expect(fitImageSize({ width: 2400, height: 1200 }, { width: 400, height: 800 })).toEqual({
    width: 400,
    height: 200,
  });
});

test('centres an image that is shorter than the viewport', () => {
  expect(clampOffset(90, 200, 800)).toBe(0);
});

test('stops a pan at the edge of the image', () => {
  expect(clampOffset(-500, 1200, 400)).toBe(-400);
});

test('keeps the focal point still while zooming', () => {
  const [offset, focus, factor] = [20, 100, 3];
  const zoomedFocus = calculateZoomOffset(offset, focus, factor) + (focus - offset) * factor;
  expect(zoomedFocus).toBe(focus);
});
