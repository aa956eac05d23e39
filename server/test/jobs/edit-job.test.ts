import { describe, expect, it } from "vitest";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
  fetchActivity,
  fetchJob,
  patchJob,
} from "../factories/jobs.ts";
import { createPaidJob } from "../factories/payments.ts";
import { listPhotoFiles, uploadPhoto } from "../factories/photos.ts";
import { createQuotedJob } from "../factories/quotes.ts";
import {
  createApprovedMechanic,
  createOperator,
  listNotifications,
} from "../factories/users.ts";
import { waitForIdleQueue } from "../support/test-server.ts";

const PROBLEM = "Left main tire is flat, and the battery seems dead too.";

async function createJobWithPhoto() {
  const operator = await createOperator();
  const photoKey = await uploadPhoto(operator);
  const { job } = await createPostedBudgetJob({
    operator,
    photoKeys: [photoKey],
  });

  return { job, operator, photoKey };
}

describe("PATCH /jobs/{id}", () => {
  it("changes only the fields that are sent", async () => {
    const { job, operator } = await createPostedBudgetJob({
      aircraftType: "Cessna 172",
      accessNote: "Hangar 3",
    });

    const response = await patchJob(operator, job, {
      problem: PROBLEM,
      accessNote: null,
    });

    expect(response.body).toMatchObject({
      problem: PROBLEM,
      accessNote: null,
      aircraftType: "Cessna 172",
      budgetCents: 80_000,
    });
  });

  it("switches a budget job to quotes and alerts again", async () => {
    const mechanic = await createApprovedMechanic();
    const { job, operator } = await createPostedBudgetJob();

    const response = await patchJob(operator, job, { mode: "open" });
    await waitForIdleQueue();

    expect(response.body).toMatchObject({ mode: "open", budgetCents: null });
    expect(await listNotifications(mechanic, "job_alert")).toHaveLength(2);
  });

  it.each([
    {},
    { mode: "budget" },
    { mode: "open", budgetCents: 90_000 },
    { problem: "" },
  ])("rejects %j with 400", async (edit) => {
    const { job, operator } = await createPostedBudgetJob();

    expect((await patchJob(operator, job, edit)).status).toBe(400);
  });

  it("refuses an edit after the match", async () => {
    const { job, operator } = await createMatchedBudgetJob();

    expect(
      (await patchJob(operator, job, { problem: PROBLEM })).body.code,
    ).toBe("job_already_taken");
  });

  it("tells a quoting mechanic once about a repeated edit", async () => {
    const { job, operator, mechanic } = await createQuotedJob();

    await patchJob(operator, job, { problem: PROBLEM });
    await patchJob(operator, job, { problem: PROBLEM });

    expect(await listNotifications(mechanic, "job_edited")).toMatchObject([
      { body: expect.stringContaining("changed the problem.") },
    ]);
  });

  it("tells no quoting mechanic about an access note that they cannot read", async () => {
    const { job, operator, mechanic } = await createQuotedJob();

    await patchJob(operator, job, { accessNote: "Gate code 4417" });

    expect(await listNotifications(mechanic, "job_edited")).toEqual([]);
  });

  it.each([{ problem: PROBLEM }, { mode: "open" }])(
    "refuses an Accept of the terms from before %j",
    async (edit) => {
      const mechanic = await createApprovedMechanic();
      const { job, operator } = await createPostedBudgetJob();
      await patchJob(operator, job, edit);

      const response = await mechanic.client
        .post(`/jobs/${job.id}/accept`)
        .send({ expectedVersion: job.version });

      expect(response.body.code).toBe("job_changed");
    },
  );

  it("lists the edit in the operator's Activity", async () => {
    const { job, operator } = await createPostedBudgetJob();

    await patchJob(operator, job, { problem: PROBLEM, mode: "open" });

    expect(await fetchActivity(operator, job)).toContainEqual(
      expect.objectContaining({
        text: "You changed the problem and the budget to quotes",
      }),
    );
  });

  it("rejects another user's photo", async () => {
    const { job, operator } = await createPostedBudgetJob();
    const photoKey = await uploadPhoto(await createOperator());

    expect(
      (await patchJob(operator, job, { photoKeys: [photoKey] })).status,
    ).toBe(400);
  });

  it("deletes a removed photo", async () => {
    const { job, operator, photoKey } = await createJobWithPhoto();

    await patchJob(operator, job, { photoKeys: [] });
    await waitForIdleQueue();

    expect(await listPhotoFiles(photoKey)).toEqual([]);
  });

  it("keeps a removed photo that another job lists", async () => {
    const { job, operator, photoKey } = await createJobWithPhoto();
    await createPostedBudgetJob({ operator, photoKeys: [photoKey] });

    await patchJob(operator, job, { photoKeys: [] });
    await waitForIdleQueue();

    expect(await listPhotoFiles(photoKey)).toHaveLength(2);
  });
});

describe("a posted job", () => {
  it("tells a mechanic how many jobs its operator has paid", async () => {
    const { operator, mechanic } = await createPaidJob();
    const { job: repeatJob } = await createPostedBudgetJob({ operator });
    const { job: firstJob } = await createPostedBudgetJob();

    expect((await fetchJob(mechanic, repeatJob)).operatorPaidJobCount).toBe(1);
    expect((await fetchJob(mechanic, firstJob)).operatorPaidJobCount).toBe(0);
  });
});
