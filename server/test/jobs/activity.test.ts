import { expect, it } from "vitest";
import { DECLINED_CARD_NUMBER } from "../fakes/fake-payment-processor.ts";
import { createReportedJob } from "../factories/incident-reports.ts";
import {
  createDoneJob,
  createWorkingJob,
  fetchActivity,
} from "../factories/jobs.ts";
import { submitPayment } from "../factories/payments.ts";
import { createDispatcher } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";

async function listActivityValues(user, job, field) {
  const items = await fetchActivity(user, job);
  return items.map((item) => item[field]);
}

it("lists the operator's activity newest first", async () => {
  const { job, operator } = await createWorkingJob();
  const name = job.mechanic.displayName;

  expect(await listActivityValues(operator, job, "text")).toEqual([
    `${name} started work`,
    `${name} left for the airport`,
    `${name} accepted the job`,
    "You posted the job",
  ]);
});

it("words the mechanic's own steps in the second person", async () => {
  const { job, mechanic } = await createWorkingJob();

  const [latestText] = await listActivityValues(mechanic, job, "text");

  expect(latestText).toBe("You started work");
});

it("shows a report only to the side that made it", async () => {
  const { job, operator, mechanic } = await createReportedJob();

  expect(await listActivityValues(operator, job, "type")).toContain(
    "incident_reported",
  );
  expect(await listActivityValues(mechanic, job, "type")).not.toContain(
    "incident_reported",
  );
});

it("shows a declined card only to the operator", async () => {
  const doneJob = await createDoneJob();
  const { job, operator, mechanic } = doneJob;

  await submitPayment(doneJob, { card: { number: DECLINED_CARD_NUMBER } });

  expect(await listActivityValues(operator, job, "type")).toContain(
    "payment_failed",
  );
  expect(await listActivityValues(mechanic, job, "type")).not.toContain(
    "payment_failed",
  );
});

it("omits a dispatcher's name and internal reason", async () => {
  const { job, operator } = await createWorkingJob();
  const dispatcher = await createDispatcher();
  await getSuccessBody(
    dispatcher.client
      .post(`/dispatch/jobs/${job.id}/complete`)
      .send({ reason: "Phone is dead.", workSummary: "Replaced the tire." }),
  );

  const [latestItem] = await fetchActivity(operator, job);

  expect(latestItem).toMatchObject({
    text: "Dispatch marked the work done",
    note: null,
  });
});
