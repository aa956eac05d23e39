import { formatEta } from "./location-age";

it.each([
  [120_000, "about 18 min"],
  [120_001, "location paused"],
])("describes a position that is %i ms old as %j", (ageMs, expectedText) => {
  const location = { etaMinutes: 18, recordedAt: "2027-01-09T17:00:00Z" };

  expect(formatEta(location, Date.parse(location.recordedAt) + ageMs)).toBe(
    expectedText,
  );
});
