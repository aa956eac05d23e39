import { randomUUID } from "node:crypto";
import { CHARGE_AFTER_MS } from "../../src/domain/jobs/billing.ts";
import { chargeDueJobs } from "../../src/modules/payments/charge-due-jobs.ts";
import { HOUR_MS } from "../../src/utils/time.ts";
import { getSuccessBody } from "../support/clients.ts";
import { clock, context } from "../support/test-server.ts";
import { createDoneJob } from "./jobs.ts";
import { createCard } from "./payment-methods.ts";
import { createOperator } from "./users.ts";

export function submitCard(operator, cardValues) {
  return operator.client
    .put("/account/card")
    .send({ card: createCard(cardValues) });
}

export async function createOperatorWithCard(cardValues) {
  const operator = await createOperator();
  await getSuccessBody(submitCard(operator, cardValues));
  return operator;
}

/** An $800 job that was posted with a card on file. */
export async function createDoneBackedJob(cardValues) {
  return createDoneJob({ operator: await createOperatorWithCard(cardValues) });
}

/** `createDoneBackedJob` with the clock moved to the time of the automatic charge. */
export async function createDueCharge(cardValues) {
  const doneJob = await createDoneBackedJob(cardValues);
  clock.advanceTime(CHARGE_AFTER_MS);
  return doneJob;
}

export function submitSavedCardPayment({ job, operator }, values) {
  return operator.client
    .post(`/jobs/${job.id}/payments`)
    .send({ clientId: randomUUID(), expectedTotalCents: 80_000, ...values });
}

export async function chargeAfterHours(hourCount) {
  clock.advanceTime(hourCount * HOUR_MS);
  await chargeDueJobs(context);
}
