import { describe, expect, it } from "vitest";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
  fetchJob,
  patchJob,
  postAcceptance,
  postDecline,
} from "../factories/jobs.ts";
import { createJobWithQuestion } from "../factories/messages.ts";
import { createQuotedJob, listQuotes } from "../factories/quotes.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  listNotifications,
} from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { waitForIdleQueue } from "../support/test-server.ts";

async function createDeclinedJob() {
  const mechanic = await createApprovedMechanic();
  const { job, operator } = await createPostedBudgetJob();
  await getSuccessBody(postDecline(mechanic, job));

  return { job, operator, mechanic };
}

async function listNearbyJobIds(mechanic) {
  const page = await getSuccessBody(
    mechanic.client.get("/mechanic/nearby-jobs"),
  );
  return page.items.map((job) => job.id);
}

describe("POST /jobs/{id}/decline", () => {
  it("hides the job from that mechanic only", async () => {
    const { job, mechanic } = await createDeclinedJob();

    expect(await listNearbyJobIds(mechanic)).toEqual([]);
    expect(await listNearbyJobIds(await createApprovedMechanic())).toEqual([
      job.id,
    ]);
  });

  it("refuses the mechanic's Accept with 404", async () => {
    const { job, mechanic } = await createDeclinedJob();

    expect((await postAcceptance(mechanic, job)).status).toBe(404);
  });

  it("leaves the mechanic out of a repeated alert", async () => {
    const { job, mechanic } = await createDeclinedJob();
    const dispatcher = await createDispatcher();

    await getSuccessBody(
      dispatcher.client.post(`/dispatch/jobs/${job.id}/alert-again`),
    );
    await waitForIdleQueue();

    expect(await listNotifications(mechanic, "job_alert")).toHaveLength(1);
  });

  it.each([
    [{ budgetCents: 80_100 }, true],
    [{ mode: "open" }, true],
    [{ problem: "The left main tire is flat." }, false],
  ])("after the edit %j, lists the job again: %s", async (edit, isListed) => {
    const { job, operator, mechanic } = await createDeclinedJob();

    await getSuccessBody(patchJob(operator, job, edit));

    expect(await listNearbyJobIds(mechanic)).toEqual(isListed ? [job.id] : []);
  });

  it("gives the operator counts by reason, most frequent first", async () => {
    const { job, operator } = await createDeclinedJob();

    await postDecline(await createApprovedMechanic(), job, "too_far");
    await postDecline(await createApprovedMechanic(), job, "too_far");

    expect((await fetchJob(operator, job)).declineCounts).toEqual([
      { reason: "too_far", count: 2 },
      { reason: "budget_too_low", count: 1 },
    ]);
  });

  it.each([
    ["quoted", createQuotedJob],
    ["asked a question", createJobWithQuestion],
  ])("does not count the reason of a mechanic who %s", async (_, createJob) => {
    const { job, operator, mechanic } = await createJob();

    await getSuccessBody(postDecline(mechanic, job, "busy"));

    expect((await fetchJob(operator, job)).declineCounts).toEqual([]);
  });

  it("gives another mechanic no counts", async () => {
    const { job } = await createDeclinedJob();

    expect(
      (await fetchJob(await createApprovedMechanic(), job)).declineCounts,
    ).toEqual([]);
  });

  it("counts a repeated request once", async () => {
    const { job, operator, mechanic } = await createDeclinedJob();

    await getSuccessBody(postDecline(mechanic, job));

    expect((await fetchJob(operator, job)).declineCounts).toMatchObject([
      { count: 1 },
    ]);
  });

  it("refuses a decline of a budget that has been raised since", async () => {
    const mechanic = await createApprovedMechanic();
    const { job, operator } = await createPostedBudgetJob();
    await patchJob(operator, job, { budgetCents: 95_000 });

    const response = await mechanic.client
      .post(`/jobs/${job.id}/decline`)
      .send({ reason: "budget_too_low", expectedVersion: job.version });

    expect(response.body.code).toBe("job_changed");
  });

  it("withdraws the mechanic's quote", async () => {
    const { job, operator, mechanic } = await createQuotedJob();

    await postDecline(mechanic, job, "busy");

    expect(await listQuotes(operator, job)).toEqual([]);
  });

  it("refuses a job that is already taken", async () => {
    const { job, mechanic } = await createMatchedBudgetJob();

    expect((await postDecline(mechanic, job)).body.code).toBe(
      "job_already_taken",
    );
  });
});
