import { getSuccessBody } from "../support/clients.ts";
import { createPostedBudgetJob } from "./jobs.ts";
import { createApprovedMechanic } from "./users.ts";

function getBlockPath(blockedUser) {
  return `/blocks/${blockedUser.accountId ?? blockedUser.id}`;
}

export function addBlock(user, blockedUser) {
  return getSuccessBody(user.client.put(getBlockPath(blockedUser)));
}

export function removeBlock(user, blockedUser) {
  return getSuccessBody(user.client.delete(getBlockPath(blockedUser)));
}

/** A posted job whose operator and `mechanic` have blocked each other. */
export async function createJobWithBlockedMechanic() {
  const { job, operator } = await createPostedBudgetJob();
  const mechanic = await createApprovedMechanic();
  await addBlock(operator, mechanic);
  await addBlock(mechanic, operator);

  return { job, operator, mechanic };
}
