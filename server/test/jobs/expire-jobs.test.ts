import { describe, expect, it } from "vitest";
import { expireJobs } from "../../src/modules/jobs/expire-jobs.ts";
import { DAY_MS, MINUTE_MS } from "../../src/utils/time.ts";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
  fetchJob,
} from "../factories/jobs.ts";
import { createQuotedJob } from "../factories/quotes.ts";
import {
  createApprovedMechanic,
  listNotifications,
} from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";
import { clock, context } from "../support/test-server.ts";

describe("job expiry", () => {
  it("offers Repost after 24 hours, before the task has run", async () => {
    const { job, operator } = await createPostedBudgetJob();

    clock.advanceTime(DAY_MS);

    expect(await fetchJob(operator, job)).toMatchObject({
      status: "expired",
      allowedActions: ["repost"],
    });
  });

  it("does not affect a job that is under 24 hours old", async () => {
    const { job, operator } = await createPostedBudgetJob();
    clock.advanceTime(DAY_MS - MINUTE_MS);

    await expireJobs(context);

    expect(await fetchJob(operator, job)).toMatchObject({ status: "posted" });
  });

  it("does not affect a matched job", async () => {
    const { job, operator } = await createMatchedBudgetJob();
    clock.advanceTime(DAY_MS);

    await expireJobs(context);

    expect(await fetchJob(operator, job)).toMatchObject({ status: "matched" });
  });

  it("notifies the operator once when the task runs concurrently", async () => {
    const { job, operator } = await createPostedBudgetJob();
    clock.advanceTime(DAY_MS);

    await Promise.all([expireJobs(context), expireJobs(context)]);

    expect(await listNotifications(operator, "job_expired")).toMatchObject([
      { jobId: job.id, title: "Expired: N123AB at KDEN" },
    ]);
  });

  it("notifies a mechanic that their offered quote is lost", async () => {
    const { job, mechanic } = await createQuotedJob();
    clock.advanceTime(DAY_MS);

    await expireJobs(context);

    expect(await listNotifications(mechanic, "quote_lost")).toMatchObject([
      { jobId: job.id, body: "The job expired with no hire." },
    ]);
  });

  it("emits job:status to the alerted mechanics", async () => {
    const connection = await connectSocket(await createApprovedMechanic());
    const { job } = await createPostedBudgetJob();
    clock.advanceTime(DAY_MS);

    await expireJobs(context);

    expect(await connection.waitForEvent("job:status")).toMatchObject({
      jobId: job.id,
      status: "expired",
    });
  });
});
