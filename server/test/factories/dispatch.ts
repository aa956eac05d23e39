import { getSuccessBody } from "../support/clients.ts";
import { createOperator, createDispatcher } from "./users.ts";
import { waitForIdleQueue } from "../support/test-server.ts";

export const OPERATOR_DECISION_REASON = "Three jobs were left unpaid.";

export async function listCandidates(dispatcher, job) {
  const { items } = await getSuccessBody(
    dispatcher.client.get(`/dispatch/jobs/${job.id}/candidates`),
  );
  return items;
}

export function postInvitation(dispatcher, job, mechanic) {
  return dispatcher.client
    .post(`/dispatch/jobs/${job.id}/invitations`)
    .send({ mechanicId: mechanic.id });
}

export function postOperatorDecision(
  dispatcher,
  operator,
  action,
  reason = OPERATOR_DECISION_REASON,
) {
  return dispatcher.client
    .post(`/dispatch/operators/${operator.accountId}/${action}`)
    .send({ reason });
}

/** A new dispatcher suspends or reinstates the operator's account. */
export async function applyOperatorDecision(operator, action) {
  return getSuccessBody(
    postOperatorDecision(await createDispatcher(), operator, action),
  );
}

export async function createSuspendedOperator() {
  const operator = await createOperator();
  await applyOperatorDecision(operator, "suspend");

  return { operator };
}

export async function inviteMechanic(dispatcher, job, mechanic) {
  await getSuccessBody(postInvitation(dispatcher, job, mechanic));
  await waitForIdleQueue();
}
