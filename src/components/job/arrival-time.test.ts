import { formatArrivalTime, formatTimeUntilArrival } from "./arrival-time";

const NOW_MS = Date.parse("2027-01-09T16:00:00Z");

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

it.each([
  ["2027-01-09T17:30:00Z", "In 1 h 30 min"],
  ["2027-01-09T16:00:10Z", "In 1 min"],
  ["2027-01-09T15:59:00Z", "Arrival time passed"],
])("formats the time until %s as %s", (etaAt, expectedText) => {
  expect(formatTimeUntilArrival(etaAt, NOW_MS)).toBe(expectedText);
});

it.each([
  ["2027-01-10T06:30:00Z", "11:30 PM MST"],
  ["2027-01-10T07:30:00Z", "Jan 10, 12:30 AM MST"],
])("formats %s in the airport's zone as %s", (etaAt, expectedText) => {
  expect(formatArrivalTime(etaAt, "America/Denver", NOW_MS)).toBe(expectedText);
});
