import { createJob } from "../../../../test/factories/jobs";
import { describeAutomaticCharge } from "./card-labels";

it("tells a billing member that a manager must answer the change that holds the charge", () => {
  const job = createJob({
    automaticCharge: {
      status: "held_by_change",
      dueAt: "2030-01-12T15:00:00Z",
    },
    team: { restrictedActions: ["decide_change"] },
  });

  expect(describeAutomaticCharge(job)).toBe(
    "The charge waits for a manager to answer the change request",
  );
});
