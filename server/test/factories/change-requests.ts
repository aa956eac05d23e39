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

export function requestChange(mechanic, job, values) {
  return getSuccessBody(postChangeRequest(mechanic, job, values));
}

/** `action` is "approve" or "decline". */
export function postChangeDecision(operator, changeRequest, action) {
  return operator.client.post(`/change-requests/${changeRequest.id}/${action}`);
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
