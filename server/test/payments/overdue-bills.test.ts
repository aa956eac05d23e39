import { expect, it } from "vitest";
import { HOUR_MS } from "../../src/utils/time.ts";
import { requestChange } from "../factories/change-requests.ts";
import { createDoneDirectJob } from "../factories/direct-payments.ts";
import { postIncidentReport } from "../factories/incident-reports.ts";
import { createDoneJob, postJob } from "../factories/jobs.ts";
import { payJob } from "../factories/payments.ts";
import { createQuotedJob } from "../factories/quotes.ts";
import { getSuccessBody } from "../support/clients.ts";
import { clock } from "../support/test-server.ts";

async function createUnpaidJob(hourCount) {
  const doneJob = await createDoneJob();
  clock.advanceTime(hourCount * HOUR_MS);
  return doneJob;
}

it("refuses a post after 72 hours, and names the bill", async () => {
  const { job, operator } = await createUnpaidJob(72);

  const response = await postJob(operator);

  expect(response.body).toMatchObject({
    status: 409,
    code: "payment_overdue",
    jobId: job.id,
  });
});

it("refuses a hire after 72 hours", async () => {
  const { job, operator } = await createUnpaidJob(71);
  const { quote } = await createQuotedJob({ operator });
  clock.advanceTime(HOUR_MS);

  const response = await operator.client.post(`/quotes/${quote.id}/hire`);

  expect(response.body).toMatchObject({
    code: "payment_overdue",
    jobId: job.id,
  });
});

it.each([
  ["is paid", payJob],
  [
    "is disputed",
    ({ job, operator }) => getSuccessBody(postIncidentReport(operator, job)),
  ],
  [
    "has a new change request",
    ({ job, mechanic }) => requestChange(mechanic, job, { addHours: 0 }),
  ],
])("allows a post once the bill %s", async (_description, changeBill) => {
  const doneJob = await createUnpaidJob(72);

  await changeBill(doneJob);

  expect((await postJob(doneJob.operator)).status).toBe(201);
});

it("refuses a post when a change request has been left unanswered for 72 hours", async () => {
  const { job, operator, mechanic } = await createDoneJob();
  await requestChange(mechanic, job, { addHours: 0 });
  clock.advanceTime(72 * HOUR_MS);

  expect((await postJob(operator)).body.code).toBe("payment_overdue");
});

it("allows a post while a job that is paid directly is unpaid", async () => {
  const { operator } = await createDoneDirectJob();
  clock.advanceTime(72 * HOUR_MS);

  expect((await postJob(operator)).status).toBe(201);
});
