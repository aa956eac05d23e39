import { describe, expect, it } from "vitest";
import { applyDecision } from "../factories/applications.ts";
import {
  createDoneJob,
  createMatchedBudgetJob,
  createWorkingJob,
  fetchJob,
} from "../factories/jobs.ts";
import { createJobWithLocationSharing } from "../factories/locations.ts";
import { payJob } from "../factories/payments.ts";
import { createQuotedJob, listQuotes } from "../factories/quotes.ts";
import { listNotifications } from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";

describe("a suspension", () => {
  it("withdraws offered quotes", async () => {
    const { job, operator, mechanic } = await createQuotedJob();

    await applyDecision(mechanic, "suspend");

    expect(await listQuotes(operator, job)).toEqual([]);
  });

  it("cancels a matched job without disclosing the dispatcher's reason", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();

    await applyDecision(mechanic, "suspend");

    expect(await fetchJob(operator, job)).toMatchObject({
      status: "cancelled",
      cancelReason: "The mechanic is no longer available.",
    });
  });

  it("notifies the operator of a working job", async () => {
    const { operator, mechanic } = await createWorkingJob();

    await applyDecision(mechanic, "suspend");

    const notifications = await listNotifications(
      operator,
      "mechanic_unavailable",
    );
    expect(notifications.at(-1).title).toBe(
      "Mechanic unavailable: N123AB at KDEN",
    );
  });

  it("stops location sharing", async () => {
    const { job, operator, mechanic } = await createJobWithLocationSharing();

    await applyDecision(mechanic, "suspend");

    expect(await fetchJob(operator, job)).toMatchObject({
      status: "cancelled",
      isLocationShared: false,
    });
  });

  it("leaves a done job payable", async () => {
    const doneJob = await createDoneJob();
    await applyDecision(doneJob.mechanic, "suspend");

    const { job } = await payJob(doneJob);

    expect(job.status).toBe("paid");
  });

  it("is emitted to the mechanic's socket", async () => {
    const { mechanic } = await createWorkingJob();
    const { waitForEvent } = await connectSocket(mechanic);

    await applyDecision(mechanic, "suspend");

    expect(await waitForEvent("notification:new")).toMatchObject({
      type: "verification_result",
      title: "Account suspended",
    });
  });

  it("hides a working job from the mechanic", async () => {
    const { job, mechanic } = await createWorkingJob();

    await applyDecision(mechanic, "suspend");

    expect((await mechanic.client.get(`/jobs/${job.id}`)).status).toBe(404);
  });

  it("no longer hides the job after reinstatement", async () => {
    const { job, mechanic } = await createWorkingJob();
    await applyDecision(mechanic, "suspend");

    await applyDecision(mechanic, "reinstate");

    expect((await mechanic.client.get(`/jobs/${job.id}`)).status).toBe(200);
  });
});
