/** Each job factory returns `{ job, operator }`, and `mechanic` from matched on. */
import { randomUUID } from "node:crypto";
import { getSuccessBody } from "../support/clients.ts";
import { waitForIdleQueue } from "../support/test-server.ts";
import { createApprovedMechanic, createOperator } from "./users.ts";

export const WORK_SUMMARY =
  "Replaced left starter-generator brushes. Ground run satisfactory.";

export function createJobRequest(values = {}) {
  return {
    clientId: randomUUID(),
    tailNumber: "N123AB",
    airportIcao: "KDEN",
    problem: "Left starter-generator offline on start.",
    urgency: "aog_now",
    mode: "budget",
    budgetCents: 80_000,
    ...values,
  };
}

export function postJob(operator, values) {
  return operator.client.post("/jobs").send(createJobRequest(values));
}

export function postAcceptance(mechanic, job) {
  return mechanic.client.post(`/jobs/${job.id}/accept`);
}

export function postDecline(mechanic, job, reason = "budget_too_low") {
  return mechanic.client.post(`/jobs/${job.id}/decline`).send({ reason });
}

export function patchJob(operator, job, body) {
  return operator.client.patch(`/jobs/${job.id}`).send(body);
}

export function postStatus(user, job, body) {
  return user.client.post(`/jobs/${job.id}/status`).send(body);
}

export function postCancellation(user, job, reason) {
  return user.client.post(`/jobs/${job.id}/cancel`).send({ reason });
}

export function fetchJob(user, job) {
  return getSuccessBody(user.client.get(`/jobs/${job.id}`));
}

export async function fetchActivity(user, job) {
  const { items } = await getSuccessBody(
    user.client.get(`/jobs/${job.id}/events`),
  );
  return items;
}

/** An $800 budget job at KDEN whose alerts have been sent. */
export async function createPostedBudgetJob({
  operator: existingOperator,
  ...values
} = {}) {
  const operator = existingOperator ?? (await createOperator());
  const job = await getSuccessBody(postJob(operator, values));
  await waitForIdleQueue();

  return { job, operator };
}

export function createPostedOpenJob(values = {}) {
  return createPostedBudgetJob({
    mode: "open",
    budgetCents: undefined,
    ...values,
  });
}

export async function createMatchedBudgetJob({
  mechanic: existingMechanic,
  ...values
} = {}) {
  const { job: postedJob, operator } = await createPostedBudgetJob(values);
  const mechanic = existingMechanic ?? (await createApprovedMechanic());
  const job = await getSuccessBody(postAcceptance(mechanic, postedJob));

  return { job, operator, mechanic };
}

/** Advances a matched job through each status up to `targetStatus`. */
export async function advanceJob(
  { job: matchedJob, operator, mechanic },
  targetStatus,
) {
  const statuses = ["en_route", "working", "done"];

  let job = matchedJob;
  for (const status of statuses.slice(0, statuses.indexOf(targetStatus) + 1)) {
    const body =
      status === "done"
        ? { status, workSummary: WORK_SUMMARY, repairOutcome: "repaired" }
        : { status };
    job = await getSuccessBody(postStatus(mechanic, job, body));
  }

  return { job, operator, mechanic };
}

export async function createEnRouteJob(values) {
  return advanceJob(await createMatchedBudgetJob(values), "en_route");
}

export async function createWorkingJob(values) {
  return advanceJob(await createMatchedBudgetJob(values), "working");
}

export async function createDoneJob(values) {
  return advanceJob(await createMatchedBudgetJob(values), "done");
}

export async function createCancelledJob(values) {
  const { job: postedJob, operator } = await createPostedBudgetJob(values);
  const job = await getSuccessBody(postCancellation(operator, postedJob));

  return { job, operator };
}

const JOB_FACTORIES = {
  posted: createPostedBudgetJob,
  matched: createMatchedBudgetJob,
  en_route: createEnRouteJob,
  working: createWorkingJob,
  done: createDoneJob,
  cancelled: createCancelledJob,
};

export function createJobWithStatus(status, values) {
  return JOB_FACTORIES[status](values);
}

export function declineJob(mechanic, job) {
  return getSuccessBody(postDecline(mechanic, job, "too_far"));
}

export async function listActiveJobs(operator) {
  const page = await getSuccessBody(operator.client.get("/jobs?group=active"));
  return page.items;
}
