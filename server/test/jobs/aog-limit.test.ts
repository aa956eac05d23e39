import { expect, it } from "vitest";
import {
  advanceJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
  createPostedOpenJob,
  postAcceptance,
} from "../factories/jobs.ts";
import { offerQuote } from "../factories/quotes.ts";
import { createApprovedMechanic } from "../factories/users.ts";

/** Returns the last of one mechanic's three matched AOG jobs. */
async function createMechanicAtLimit() {
  const mechanic = await createApprovedMechanic();
  await createMatchedBudgetJob({ mechanic });
  await createMatchedBudgetJob({ mechanic });
  return createMatchedBudgetJob({ mechanic });
}

it("accepts three of five AOG jobs that a mechanic takes at once", async () => {
  const mechanic = await createApprovedMechanic();
  const postedJobs = await Promise.all(
    Array.from({ length: 5 }, () => createPostedBudgetJob()),
  );

  const responses = await Promise.all(
    postedJobs.map(({ job }) => postAcceptance(mechanic, job)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([
    200, 200, 200, 409, 409,
  ]);
});

it.each([
  ["en_route", 409],
  ["working", 200],
])(
  "with one of three jobs %s, answers a fourth with %i",
  async (status, expectedStatus) => {
    const { mechanic } = await advanceJob(
      await createMechanicAtLimit(),
      status,
    );
    const { job } = await createPostedBudgetJob();

    expect((await postAcceptance(mechanic, job)).status).toBe(expectedStatus);
  },
);

it("does not limit jobs of another urgency", async () => {
  const { mechanic } = await createMechanicAtLimit();
  const { job } = await createPostedBudgetJob({ urgency: "today" });

  expect((await postAcceptance(mechanic, job)).status).toBe(200);
});

it("accepts a repeat of the third acceptance", async () => {
  const { job, mechanic } = await createMechanicAtLimit();

  expect((await postAcceptance(mechanic, job)).status).toBe(200);
});

it("refuses to hire a mechanic for a fourth", async () => {
  const { mechanic } = await createMechanicAtLimit();
  const { job, operator } = await createPostedOpenJob();
  const quote = await offerQuote(mechanic, job);

  const response = await operator.client.post(`/quotes/${quote.id}/hire`);

  expect(response.body.code).toBe("too_many_aog_jobs");
});
