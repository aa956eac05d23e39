import { findLayoutViolations } from "./find-layout-violations";
import { expect, test } from "./fixtures";

/** Saves screenshots/<size>/<name>.png, and checks the screen against the accessibility rules. */
export async function captureScreen(page, name) {
  const { width, height } = page.viewportSize();
  await page.evaluate(() =>
    Promise.allSettled(
      [...document.images]
        .filter((image) => image.checkVisibility())
        .map((image) => image.decode()),
    ),
  );
  await page.screenshot({
    path: `${test.info().config.rootDir}/../screenshots/${width}x${height}/${name}.png`,
    animations: "disabled",
  });

  expect
    .soft(await page.evaluate(findLayoutViolations), `violations on ${name}`)
    .toEqual([]);
}
