import { isLocationStale } from "./location-age";

it.each([
  [120_000, false],
  [120_001, true],
])(
  "for a position that is %i ms old, isLocationStale is %j",
  (ageMs, isStale) => {
    const location = { recordedAt: "2027-01-09T17:00:00Z" };

    expect(
      isLocationStale(location, Date.parse(location.recordedAt) + ageMs),
    ).toBe(isStale);
  },
);
