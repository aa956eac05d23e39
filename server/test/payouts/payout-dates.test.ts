import { expect, it } from "vitest";
import { getNextPayoutDay } from "../../src/domain/payouts/payout-dates.ts";

// 2027-01-04 is a Monday.
it.each([
  ["certified", "2027-01-04T12:00:00-07:00", "2027-01-08"],
  ["certified", "2027-01-07T17:01:00-07:00", "2027-01-08"],
  ["certified", "2027-01-07T23:59:59-07:00", "2027-01-08"],
  ["certified", "2027-01-08T00:00:00-07:00", "2027-01-15"],
  ["top_rated", "2027-01-04T12:00:00-07:00", "2027-01-05"],
  ["top_rated", "2027-01-05T12:00:00-07:00", "2027-01-08"],
  ["top_rated", "2027-01-08T12:00:00-07:00", "2027-01-12"],
  ["elite", "2027-01-09T12:00:00-07:00", "2027-01-10"],
  ["elite", "2027-12-31T23:00:00-07:00", "2028-01-01"],
])(
  "schedules %s earnings from %s in Denver for %s",
  (level, paidAt, expectedDate) => {
    const day = getNextPayoutDay(level, "America/Denver", new Date(paidAt));

    expect(day.scheduledFor).toBe(expectedDate);
  },
);

it.each([
  ["Pacific/Honolulu", "2027-01-04T12:00:00Z", "2027-01-08T00:00:00-10:00"],
  ["Pacific/Guam", "2027-01-04T12:00:00Z", "2027-01-08T00:00:00+10:00"],
  // Daylight saving time starts on March 14.
  ["America/Denver", "2027-03-13T12:00:00Z", "2027-03-19T00:00:00-06:00"],
])("in %s makes earnings from %s due at %s", (timeZone, paidAt, dueAt) => {
  const day = getNextPayoutDay("certified", timeZone, new Date(paidAt));

  expect(day.dueAt).toEqual(new Date(dueAt));
});
