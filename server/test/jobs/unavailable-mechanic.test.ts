import { expect, it } from "vitest";
import { applyDecision } from "../factories/applications.ts";
import { applyChange } from "../factories/change-requests.ts";
import {
  createJobWithStatus,
  createWorkingJob,
  fetchActivity,
  fetchJob,
  WORK_SUMMARY,
} from "../factories/jobs.ts";
import { payJob } from "../factories/payments.ts";
import {
  createJobWithUnavailableMechanic,
  fetchReplacement,
  postReplacement,
} from "../factories/replacements.ts";
import { createDispatcher, listNotifications } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";

async function listJobIds(user, path) {
  const { items } = await getSuccessBody(user.client.get(path));
  return items.map((item) => item.id);
}

async function createReplacedWorkingJob() {
  const scenario = await createJobWithUnavailableMechanic();
  const replacement = await getSuccessBody(
    postReplacement(scenario.operator, scenario.job),
  );

  return { ...scenario, replacement, dispatcher: await createDispatcher() };
}

function completeJob(dispatcher, job) {
  return getSuccessBody(
    dispatcher.client
      .post(`/dispatch/jobs/${job.id}/complete`)
      .send({ reason: "Half done.", workSummary: WORK_SUMMARY }),
  );
}

it.each(["matched", "en_route"])(
  "replaces a mechanic who is suspended while %s",
  async (status) => {
    const { job, operator, mechanic } = await createJobWithStatus(status);

    await applyDecision(mechanic, "suspend");

    expect((await fetchReplacement(operator, job)).status).toBe("posted");
    expect(await listNotifications(operator, "job_replaced")).toHaveLength(1);
    expect(await listNotifications(operator, "job_cancelled")).toEqual([]);
  },
);

it("offers a replacement for a mechanic who is suspended while working", async () => {
  const { job, operator } = await createJobWithUnavailableMechanic();

  expect(await fetchJob(operator, job)).toMatchObject({
    isMechanicUnavailable: true,
    nextJobId: null,
    allowedActions: expect.arrayContaining(["replace_mechanic"]),
  });
});

it("refuses to replace a mechanic who is available", async () => {
  const { job, operator } = await createWorkingJob();

  const response = await postReplacement(operator, job);

  expect(response.body.code).toBe("mechanic_available");
});

it("answers concurrent requests with one replacement", async () => {
  const { job, operator } = await createJobWithUnavailableMechanic();

  const [first, second] = await Promise.all([
    getSuccessBody(postReplacement(operator, job)),
    getSuccessBody(postReplacement(operator, job)),
  ]);

  expect(second.id).toBe(first.id);
});

it("leaves the replaced job on the Board", async () => {
  const { job, dispatcher } = await createReplacedWorkingJob();

  expect(await listJobIds(dispatcher, "/dispatch/jobs")).toContain(job.id);
});

it("lists only the replacement for the operator", async () => {
  const { operator, replacement } = await createReplacedWorkingJob();

  expect(await listJobIds(operator, "/jobs")).toEqual([replacement.id]);
});

it("lists the replaced job again once it must be paid", async () => {
  const { job, operator, dispatcher } = await createReplacedWorkingJob();

  await completeJob(dispatcher, job);

  expect(await listJobIds(operator, "/jobs")).toContain(job.id);
});

it("posts no second replacement when a dispatcher closes with repost", async () => {
  const { job, dispatcher, replacement } = await createReplacedWorkingJob();

  const closedJob = await getSuccessBody(
    dispatcher.client
      .post(`/dispatch/jobs/${job.id}/close`)
      .send({ reason: "No work was done.", repost: true }),
  );

  expect(closedJob).toMatchObject({
    status: "cancelled",
    nextJobId: replacement.id,
  });
});

it("tells the operator of a reinstatement", async () => {
  const { job, operator, mechanic } = await createJobWithUnavailableMechanic();

  await applyDecision(mechanic, "reinstate");

  expect(
    await listNotifications(operator, "mechanic_reinstated"),
  ).toMatchObject([{ jobId: job.id }]);
});

it("keeps the replacement hidden from the reinstated mechanic", async () => {
  const { mechanic, replacement } = await createReplacedWorkingJob();

  await applyDecision(mechanic, "reinstate");

  expect((await mechanic.client.get(`/jobs/${replacement.id}`)).status).toBe(
    404,
  );
});

it("names the replacement only to the operator when the replaced job is closed", async () => {
  const { job, operator, mechanic, dispatcher } =
    await createReplacedWorkingJob();
  await applyDecision(mechanic, "reinstate");

  await getSuccessBody(
    dispatcher.client
      .post(`/dispatch/jobs/${job.id}/close`)
      .send({ reason: "No work was done." }),
  );

  const [operatorNotice] = await listNotifications(operator, "job_cancelled");
  const [mechanicNotice] = await listNotifications(mechanic, "job_cancelled");
  expect(operatorNotice.title).toMatch(/^Earlier job closed/);
  expect(mechanicNotice.title).toMatch(/^Cancelled/);
});

it("prices the replaced job's change without the replacement's repeat discount", async () => {
  const workingJob = await createWorkingJob();
  const { job, operator, mechanic } = workingJob;
  await applyChange(workingJob, { addCalloutCents: 10_000 });
  await applyDecision(mechanic, "suspend");
  const replacement = await getSuccessBody(postReplacement(operator, job));
  await completeJob(await createDispatcher(), job);
  await payJob(workingJob);

  const activity = await fetchActivity(operator, replacement);

  expect(activity.map((item) => item.text)).toContain("You approved +$100.00");
});
