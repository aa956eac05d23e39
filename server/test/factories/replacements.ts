import { getSuccessBody } from "../support/clients.ts";
import { waitForIdleQueue } from "../support/test-server.ts";
import { applyDecision } from "./applications.ts";
import {
  createMatchedBudgetJob,
  createWorkingJob,
  fetchJob,
  postCancellation,
} from "./jobs.ts";
import { createDispatcher } from "./users.ts";

export const CANCEL_REASON = "No tube in that size.";

export function postReplacement(operator, job) {
  return operator.client.post(`/jobs/${job.id}/replacement`);
}

export function putArrival(mechanic, job, etaAt) {
  return mechanic.client.put(`/jobs/${job.id}/arrival`).send({ etaAt });
}

/** The replacement of `job`, once its alerts have been sent. */
export async function fetchReplacement(operator, job) {
  await waitForIdleQueue();
  const { nextJobId } = await fetchJob(operator, job);
  return fetchJob(operator, { id: nextJobId });
}

/** The mechanic cancels. In the result, `job` is the replacement and `mechanic` has left. */
export async function cancelAsMechanic({ job, operator, mechanic }) {
  await getSuccessBody(postCancellation(mechanic, job, CANCEL_REASON));

  return {
    job: await fetchReplacement(operator, job),
    previousJob: job,
    operator,
    mechanic,
  };
}

export async function createReplacementJob(values) {
  return cancelAsMechanic(await createMatchedBudgetJob(values));
}

/** A working job whose mechanic is suspended. */
export async function createJobWithUnavailableMechanic(values) {
  const workingJob = await createWorkingJob(values);
  await applyDecision(workingJob.mechanic, "suspend");
  return workingJob;
}

export function postRepostCancellation(operator, job) {
  return operator.client.post(`/jobs/${job.id}/cancel`).send({ repost: true });
}

export async function postRepostClosure(job) {
  const dispatcher = await createDispatcher();
  return dispatcher.client
    .post(`/dispatch/jobs/${job.id}/close`)
    .send({ reason: "The mechanic cannot be reached.", repost: true });
}
