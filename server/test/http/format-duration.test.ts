import { expect, it } from "vitest";
import { formatDuration, MINUTE_MS } from "../../src/utils/time.ts";

it.each([
  [44.2, "45 min"],
  [120, "2 h"],
  [298, "4 h 58 min"],
])("formats %d minutes as %j", (minutes, expectedText) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expectedText);
});
