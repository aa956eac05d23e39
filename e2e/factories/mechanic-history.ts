import { createDispatcher } from "./accounts";
import { advanceJob, createMatchedBudgetJob } from "./jobs";

export const TEST_BANK_ACCOUNT = {
  accountHolderName: "Dana Ortiz",
  routingNumber: "110000000",
  accountNumber: "000123456789",
};

/** The fake processor connects this account, then declines every payout to it. */
export const CLOSED_ACCOUNT_NUMBER = "000111111113";

export function connectPayoutAccount(mechanic, values = {}) {
  return mechanic.api.put("/mechanic/payout-account", {
    ...TEST_BANK_ACCOUNT,
    ...values,
  });
}

/** `decision` is "approve", "reject", "suspend" or "reinstate". */
export async function decideOnMechanic(server, mechanic, decision, reason) {
  const dispatcher = await createDispatcher(server);
  await dispatcher.api.post(`/dispatch/mechanics/${mechanic.id}/${decision}`, {
    reason,
  });
}

export async function createPaidBudgetJob(server, values) {
  return advanceJob(await createMatchedBudgetJob(server, values), "paid");
}

/** Creates one paid job for each item of `reviewStars`. Null leaves that job with no review. */
export async function createReviewedJobs(
  server,
  { operator, mechanic, reviewStars },
) {
  for (const stars of reviewStars) {
    const { job } = await createPaidBudgetJob(server, { operator, mechanic });
    if (stars !== null) {
      await operator.api.post(`/jobs/${job.id}/review`, { stars });
    }
  }
}
