import { formatJobProgress } from "./level-labels";

it.each([
  [9, "9 of 10 jobs"],
  [10, "10 jobs"],
  [11, "11 jobs"],
])("formats %i jobs toward a goal of 10 as %j", (jobCount, expectedText) => {
  expect(formatJobProgress(jobCount, 10)).toBe(expectedText);
});
