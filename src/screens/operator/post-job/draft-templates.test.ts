import { createJob } from "../../../../test/factories/jobs";
import {
  createFollowUpTemplate,
  createRepostTemplate,
} from "./draft-templates";

it.each([
  ["2020-01-15T15:30:00.000Z", null],
  ["2099-01-15T15:30:00.000Z", "2099-01-15T15:30:00.000Z"],
])("reposts the due time %s as %s", (dueAt, expectedDueAt) => {
  const template = createRepostTemplate(
    createJob({ urgency: "scheduled", dueAt }),
  );

  expect(template.dueAt).toBe(expectedDueAt);
});

it("truncates a follow-up's problem to the length limit", () => {
  const { problem } = createFollowUpTemplate(
    createJob({ workSummary: "🛠".repeat(4_000) }),
  );

  expect([...problem]).toHaveLength(1_000);
  expect(problem).toMatch(/🛠…$/u);
});
