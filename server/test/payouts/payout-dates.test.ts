import { expect, it } from "vitest";
import { getNextPayoutDate } from "../../src/domain/payouts/payout-dates.ts";

// 2027-01-04 is a Monday.
it.each([
  ["certified", "2027-01-04T12:00:00Z", "2027-01-08"],
  ["certified", "2027-01-07T23:59:59Z", "2027-01-08"],
  ["certified", "2027-01-08T00:00:00Z", "2027-01-15"],
  ["certified", "2027-01-07T18:00:00-07:00", "2027-01-15"],
  ["top_rated", "2027-01-04T12:00:00Z", "2027-01-05"],
  ["top_rated", "2027-01-05T12:00:00Z", "2027-01-08"],
  ["top_rated", "2027-01-08T12:00:00Z", "2027-01-12"],
  ["elite", "2027-01-09T12:00:00Z", "2027-01-10"],
  ["elite", "2027-12-31T23:00:00Z", "2028-01-01"],
])("schedules %s earnings from %s for %s", (level, paidAt, expectedDate) => {
  expect(getNextPayoutDate(level, new Date(paidAt))).toEqual(
    new Date(expectedDate),
  );
});
