import {
  formatAirportTime,
  formatDuration,
  formatTimeAgo,
  HOUR_MS,
  MINUTE_MS,
} from "./time";

it.each([
  ["America/Denver", "10:26 AM MST"],
  ["Asia/Tokyo", "2:26 AM GMT+9"],
  ["America/St_Johns", "1:56 PM GMT-3:30"],
])("formats a time in %s as %j", (timeZone, expectedText) => {
  expect(formatAirportTime("2027-01-09T17:26:00Z", timeZone)).toBe(
    expectedText,
  );
});

it.each([
  [45 * MINUTE_MS, "45 min"],
  [HOUR_MS, "1 h"],
  [90 * MINUTE_MS, "1 h 30 min"],
  [298 * MINUTE_MS, "4 h 58 min"],
  [50 * HOUR_MS, "2 days"],
])("formats a duration of %i ms as %j", (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  [-5_000, "just now"],
  [12.9 * MINUTE_MS, "12 min ago"],
  [3.5 * HOUR_MS, "3 h ago"],
])("formats an age of %i ms as %j", (elapsedMs, expectedText) => {
  const timestamp = "2027-01-09T17:00:00Z";

  expect(formatTimeAgo(timestamp, Date.parse(timestamp) + elapsedMs)).toBe(
    expectedText,
  );
});
