import { expect, it } from "vitest";
import { createWorkingJob, WORK_SUMMARY } from "../factories/jobs.ts";
import { createPaidJob } from "../factories/payments.ts";
import { setMechanicStatus } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";

async function createSuspendedMechanicJob() {
  const paidJob = await createPaidJob({
    accessNote: "Gate code 4471",
    contactPhone: "3035550142",
  });
  await setMechanicStatus(paidJob.mechanic, "suspended");
  return paidJob;
}

it("lists a paid job with no access note, number or action", async () => {
  const { job, mechanic } = await createSuspendedMechanicJob();

  const page = await getSuccessBody(mechanic.client.get("/jobs?group=past"));

  expect(page.items).toMatchObject([
    { id: job.id, accessNote: null, contactPhone: null, allowedActions: [] },
  ]);
});

it("keeps the summary of a paid job", async () => {
  const { job, mechanic } = await createSuspendedMechanicJob();

  const response = await mechanic.client.get(`/jobs/${job.id}/summary`);

  expect(response.body).toMatchObject({ workSummary: WORK_SUMMARY });
});

it("hides the chat of a paid job", async () => {
  const { job, mechanic } = await createSuspendedMechanicJob();

  const response = await mechanic.client.get(`/jobs/${job.id}/messages`);

  expect(response.status).toBe(404);
});

it("answers 404 for the summary of an unfinished job", async () => {
  const { job, mechanic } = await createWorkingJob();
  await setMechanicStatus(mechanic, "suspended");

  const response = await mechanic.client.get(`/jobs/${job.id}/summary`);

  expect(response.status).toBe(404);
});
