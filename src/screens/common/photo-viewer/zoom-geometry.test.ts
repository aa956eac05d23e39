import {
  clampTransform,
  IDENTITY_TRANSFORM,
  scaleTransform,
} from "./zoom-geometry";

const VIEWPORT = { width: 400, height: 800 };
const LANDSCAPE_PHOTO = { width: 1600, height: 1200 };

it("keeps the focal point still while scaling", () => {
  const transform = scaleTransform(
    IDENTITY_TRANSFORM,
    2,
    { x: 300, y: 350 },
    VIEWPORT,
  );

  expect(transform).toEqual({ scale: 2, x: -100, y: 50 });
});

it.each([
  [0.5, 1],
  [20, 5],
])("limits a factor of %s to scale %s", (factor, expectedScale) => {
  const { scale } = scaleTransform(
    IDENTITY_TRANSFORM,
    factor,
    { x: 200, y: 400 },
    VIEWPORT,
  );

  expect(scale).toBe(expectedScale);
});

it.each([
  { scale: 2, x: -200, y: 0 },
  { scale: 4, x: -600, y: 200 },
])("stops a drag at offset ($x, $y) at scale $scale", (expectedTransform) => {
  const draggedTransform = {
    scale: expectedTransform.scale,
    x: -5_000,
    y: 5_000,
  };

  expect(clampTransform(draggedTransform, LANDSCAPE_PHOTO, VIEWPORT)).toEqual(
    expectedTransform,
  );
});
