import { randomUUID } from "node:crypto";
import { getSuccessBody } from "../support/clients.ts";
import { createHiredJob } from "./quotes.ts";

/** Asks for 2 h and $85 of parts, unless `values` say otherwise. */
export function postChangeRequest(mechanic, job, values = {}) {
  return mechanic.client.post(`/jobs/${job.id}/change-requests`).send({
    clientId: randomUUID(),
    addHours: 2,
    addPartsCents: 8_500,
    reason: "The drive coupling is sheared too.",
    ...values,
  });
}

/** Asks for `amounts` and nothing else. */
export function postChangeAmounts(mechanic, job, amounts) {
  return postChangeRequest(mechanic, job, {
    addHours: 0,
    addPartsCents: 0,
    ...amounts,
  });
}

/** Requests `amounts` and nothing else, and approves them. */
export async function applyChange({ job, operator, mechanic }, amounts) {
  return approveChange(
    operator,
    await getSuccessBody(postChangeAmounts(mechanic, job, amounts)),
  );
}

export function requestChange(mechanic, job, values) {
  return getSuccessBody(postChangeRequest(mechanic, job, values));
}

/** `action` is "approve", "decline" or "withdraw". */
export function postChangeDecision(user, changeRequest, action) {
  return user.client.post(`/change-requests/${changeRequest.id}/${action}`);
}

export function approveChange(operator, changeRequest) {
  return getSuccessBody(postChangeDecision(operator, changeRequest, "approve"));
}

export function declineChange(operator, changeRequest) {
  return getSuccessBody(postChangeDecision(operator, changeRequest, "decline"));
}

/** `createHiredJob` with a pending `changeRequest`, which would raise $650 to $935. */
export async function createJobWithPendingChange(values) {
  const hiredJob = await createHiredJob(values);
  const changeRequest = await requestChange(hiredJob.mechanic, hiredJob.job);

  return { ...hiredJob, changeRequest };
}
