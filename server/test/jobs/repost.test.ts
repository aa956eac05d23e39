import { describe, expect, it } from "vitest";
import {
  createJobWithStatus,
  createMatchedBudgetJob,
  createPostedBudgetJob,
  fetchJob,
} from "../factories/jobs.ts";
import {
  fetchReplacement,
  postRepostCancellation,
  postRepostClosure,
} from "../factories/replacements.ts";
import { listNotifications } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";

describe("repost", () => {
  it("replaces the mechanic of a job that the operator cancels", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();

    await getSuccessBody(postRepostCancellation(operator, job));

    expect((await fetchReplacement(operator, job)).status).toBe("posted");
    expect(await listNotifications(mechanic, "job_cancelled")).toHaveLength(1);
  });

  it.each(["matched", "en_route", "working", "done"])(
    "replaces the mechanic of a %s job that a dispatcher closes",
    async (status) => {
      const { job, operator } = await createJobWithStatus(status);

      await postRepostClosure(job);

      expect((await fetchReplacement(operator, job)).status).toBe("posted");
    },
  );

  it("is refused for a job with no mechanic, which stays posted", async () => {
    const { job, operator } = await createPostedBudgetJob();

    const response = await postRepostCancellation(operator, job);

    expect(response.status).toBe(409);
    expect((await fetchJob(operator, job)).status).toBe("posted");
  });
});
