import { expect } from "./fixtures";

/**
 * Taps the center of `control` twice. The second tap follows as soon as `replacement` is on screen,
 * which is the earliest moment at which it could reach it. Resolves once taps there count again.
 */
export async function doubleTap(control, replacement) {
  const page = control.page();
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const center = [x + width / 2, y + height / 2];

  await page.touchscreen.tap(...center);
  await expect
    .poll(() => replacement.isVisible(), { intervals: [20] })
    .toBe(true);
  await page.touchscreen.tap(...center);

  await expect(page.getByTestId("guarded-area")).toHaveCount(0);
}
