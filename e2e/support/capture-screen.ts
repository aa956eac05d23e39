import { findLayoutViolations } from "./find-layout-violations";
import { expect, test } from "./fixtures";
import { setDeviceState } from "./page-actions";

/** Large text is captured on this viewport only, since each capture adds to the run's duration. */
const LARGE_TEXT_VIEWPORT_WIDTH = 390;

async function setFontScale(page, fontScale) {
  await setDeviceState(page, { fontScale });

  // The first frame lays the text out, and the second renders what onLayout handlers changed.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

async function saveAndCheckScreenshot(page, path) {
  await page.evaluate(() =>
    Promise.allSettled(
      [...document.images]
        .filter((image) => image.checkVisibility())
        .map((image) => image.decode()),
    ),
  );
  await page.screenshot({
    path: `${test.info().config.rootDir}/../screenshots/${path}.png`,
    animations: "disabled",
  });

  expect
    .soft(await page.evaluate(findLayoutViolations), `violations on ${path}`)
    .toEqual([]);
}

/** Saves screenshots/<size>/<name>.png, also with 200% text, and checks each against the accessibility rules. */
export async function captureScreen(page, name) {
  const { width, height } = page.viewportSize();
  await saveAndCheckScreenshot(page, `${width}x${height}/${name}`);

  if (width === LARGE_TEXT_VIEWPORT_WIDTH) {
    await setFontScale(page, 2);
    await saveAndCheckScreenshot(page, `${width}x${height}-text-200/${name}`);
    await setFontScale(page, 1);
  }
}
