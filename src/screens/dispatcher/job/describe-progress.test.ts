import { createDispatchJob } from "../../../../test/factories/dispatch";
import { describeProgress } from "./describe-progress";

const NOW_MS = Date.parse("2030-01-10T15:00:00Z");

it.each([
  [{ status: "matched", etaAt: "2030-01-10T14:00:00Z" }, /^Was due /],
  [{ status: "working" }, /^At the aircraft$/],
  [
    { status: "working", pause: { returnAt: "2030-01-11T18:00:00Z" } },
    /^Waiting for parts$/,
  ],
  [
    { status: "working", isMechanicUnavailable: true },
    /^Mechanic unavailable$/,
  ],
  [{ status: "done", repairOutcome: "needs_parts" }, /^Needs parts$/],
  [{ status: "paid", refundedCents: 10_000 }, /^Partial refund$/],
])("titles a job with %j as %s", (values, expectedTitle) => {
  const { title } = describeProgress(createDispatchJob(values), NOW_MS);

  expect(title).toMatch(expectedTitle);
});
