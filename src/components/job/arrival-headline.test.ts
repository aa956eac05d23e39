import { createMatchedJob } from "../../../test/factories/jobs";
import { formatArrivalHeadline } from "./arrival-time";

const NOW = "2027-01-09T17:00:00Z";
const etaAt = "2027-01-09T17:26:00Z";
const enRouteAt = "2027-01-09T16:48:00Z";

it.each([
  [
    "a live position",
    { etaAt, location: { etaMinutes: 18, recordedAt: NOW } },
    /^about 18 min/,
  ],
  [
    "a stale position",
    { etaAt, location: { etaMinutes: 18, recordedAt: enRouteAt } },
    /^Due 10:26 AM/,
  ],
  ["no position", { etaAt }, /^Due 10:26 AM/],
  ["a passed arrival", { etaAt: enRouteAt }, /^Was due 9:48 AM/],
  ["no promised arrival", { etaAt: null, enRouteAt }, /^Left 12 min ago/],
])("words the headline for %s", (_state, values, expectedHeadline) => {
  const job = createMatchedJob(values);

  expect(formatArrivalHeadline(job, Date.parse(NOW))).toMatch(expectedHeadline);
});
