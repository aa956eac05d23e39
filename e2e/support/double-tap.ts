import { MINUTE_MS } from "../../src/utils/time";
import { expect } from "./fixtures";

const CLOCK_STEP_MS = 10;

async function pauseClock(page) {
  const nowMs = Date.now();

  // An installed clock keeps running, and pauseAt rejects a time in its past.
  await page.clock.install({ time: nowMs - MINUTE_MS });
  await page.clock.pauseAt(nowMs);
}

/**
 * Taps the center of `control` twice. The second tap follows as soon as `replacement` is on screen,
 * which is the earliest moment at which it could reach it. The page's clock advances only in steps between
 * the taps, so test runner latency cannot use up the guard's timeout. Resolves once taps there count again.
 */
export async function doubleTap(control, replacement) {
  const page = control.page();
  const guardedArea = page.getByTestId("guarded-area");
  await control.tap({ trial: true });
  await expect(guardedArea).toHaveCount(0);
  const { x, y, width, height } = await control.boundingBox();
  const center = [x + width / 2, y + height / 2];

  await pauseClock(page);
  await page.touchscreen.tap(...center);
  await expect
    .poll(
      async () => {
        await page.clock.runFor(CLOCK_STEP_MS);
        return replacement.isVisible();
      },
      { intervals: [CLOCK_STEP_MS] },
    )
    .toBe(true);
  await page.touchscreen.tap(...center);
  await page.clock.resume();

  await expect(guardedArea).toHaveCount(0);
}
