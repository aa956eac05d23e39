import { DateTime } from "luxon";
import { moveRangeBound } from "./periods";

const MARCH = { from: "2027-03-01", to: "2027-03-31" };

it.each([
  ["from", "2027-03-10", { from: "2027-03-10", to: "2027-03-31" }],
  ["from", "2027-05-01", { from: "2027-05-01", to: "2027-05-01" }],
  ["from", "2026-01-01", { from: "2026-01-01", to: "2026-12-31" }],
  ["to", "2027-02-01", { from: "2027-02-01", to: "2027-02-01" }],
  ["to", "2028-12-31", { from: "2028-01-01", to: "2028-12-31" }],
])(
  "keeps the range valid when %s moves to %s",
  (bound, date, expectedRange) => {
    expect(moveRangeBound(MARCH, bound, DateTime.fromISO(date))).toEqual(
      expectedRange,
    );
  },
);
