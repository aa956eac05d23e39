export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the photo's center from the viewport's center. */
export interface ZoomTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 5;

function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** Multiplies the scale by `factor`, keeping the pixel under `focalPoint` (in viewport coordinates) still. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  viewport: Size,
): ZoomTransform {
  "worklet";
  const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / transform.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;

  return {
    scale,
    x: focalX + (transform.x - focalX) * appliedFactor,
    y: focalY + (transform.y - focalY) * appliedFactor,
  };
}

/** Limits the offset so that the photo, fitted to the viewport at scale 1, cannot be dragged past its edges. */
export function clampTransform(
  { scale, x, y }: ZoomTransform,
  photo: Size,
  viewport: Size,
): ZoomTransform {
  "worklet";
  const displayScale =
    scale *
    Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxX = Math.max(photo.width * displayScale - viewport.width, 0) / 2;
  const maxY = Math.max(photo.height * displayScale - viewport.height, 0) / 2;

  return {
    scale,
    x: clampValue(x, -maxX, maxX),
    y: clampValue(y, -maxY, maxY),
  };
}
