import {
  clampTranslation,
  fitSize,
  IDENTITY_TRANSFORM,
  zoomAtPoint,
} from './zoomTransform';

const FRAME = {width: 400, height: 800};
const CENTER = {x: 200, y: 400};

it('fits a landscape photo to the width of the frame', () => {
  expect(fitSize({width: 2000, height: 1000}, FRAME)).toEqual({
    width: 400,
    height: 200,
  });
});

it('keeps the focal point fixed while zooming', () => {
  expect(zoomAtPoint(IDENTITY_TRANSFORM, 2, {x: 300, y: 350}, FRAME)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

it.each([
  [0.5, 1],
  [20, 5],
])('limits a zoom by %d to the scale %d', (factor, expected) => {
  expect(zoomAtPoint(IDENTITY_TRANSFORM, factor, CENTER, FRAME).scale).toBe(
    expected,
  );
});

it('pans only as far as the photo overflows the frame', () => {
  const content = {width: 400, height: 200};

  expect(clampTranslation({scale: 2, x: 500, y: 90}, content, FRAME)).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
});
