import { getSuccessBody } from "../support/clients.ts";
import { clock } from "../support/test-server.ts";
import { createBankAccount } from "./payment-methods.ts";
import { createPaidJob } from "./payments.ts";
import { createApprovedMechanic } from "./users.ts";

/** The next Friday is 2027-01-08. */
export const MONDAY_NOON = new Date("2027-01-04T12:00:00Z");

export function submitPayoutAccount(mechanic, values) {
  return mechanic.client
    .put("/mechanic/payout-account")
    .send(createBankAccount(values));
}

export async function createMechanicWithPayoutAccount(accountValues) {
  const mechanic = await createApprovedMechanic();
  await getSuccessBody(submitPayoutAccount(mechanic, accountValues));
  return mechanic;
}

export function fetchEarnings(mechanic) {
  return getSuccessBody(mechanic.client.get("/mechanic/earnings"));
}

export async function fetchPayouts(mechanic) {
  const { items } = await getSuccessBody(
    mechanic.client.get("/mechanic/payouts"),
  );
  return items;
}

/** A job paid on `MONDAY_NOON`, whose $680 net is scheduled for that Friday. Returns the paid job. */
export async function createScheduledPayout(accountValues) {
  clock.setTime(MONDAY_NOON);
  return createPaidJob({
    mechanic: await createMechanicWithPayoutAccount(accountValues),
  });
}

/** `createScheduledPayout` with the clock moved to the start of the payout date in Denver. */
export async function createDuePayout(accountValues) {
  const paidJob = await createScheduledPayout(accountValues);
  clock.setTime(new Date("2027-01-08T00:00:00-07:00"));
  return paidJob;
}
