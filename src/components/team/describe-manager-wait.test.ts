import { createJob } from "../../../test/factories/jobs";
import { findContactManager, findManagerWait } from "./describe-manager-wait";

function createRestrictedJob(action, values) {
  return createJob({ team: { restrictedActions: [action] }, ...values });
}

it.each([
  ["hire", { quoteCount: 2 }, /^Alex was told about 2 quotes at \d/],
  ["decide_change", {}, /^Alex was told about the change request at \d/],
  ["replace_mechanic", {}, /^Alex was told, and can find another mechanic$/],
  ["charge_card", {}, /^Alex was told about the bill/],
])("names the manager when %s is restricted", (action, values, pattern) => {
  const job = createRestrictedJob(action, values);

  const wait = findManagerWait(job, "2027-01-09T05:04:00Z");

  expect(wait.describe("Alex")).toMatch(pattern);
});

it("waits for no manager before the first quote", () => {
  expect(
    findManagerWait(createRestrictedJob("hire", { quoteCount: 0 })),
  ).toBeNull();
});

it("prefers a manager who has a phone number", () => {
  const reachableManager = { teamRole: "manager", phone: "3035550101" };

  const manager = findContactManager([
    { teamRole: "crew", phone: "3035550102" },
    { teamRole: "manager", phone: null },
    reachableManager,
  ]);

  expect(manager).toBe(reachableManager);
});
