import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import {
  ApiError,
  createConflictError,
  createFieldError,
} from "../../errors.ts";
import type { Actor } from "../../actor.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { awaitProcessorResult } from "../../services/payments/call-processor.ts";
import type { BankAccount } from "../../vendors/payment-processor.ts";
import { getEarnings } from "../../views/payouts/get-earnings.ts";
import type { Earnings } from "../../views/payouts/schemas.ts";
import { scheduleHeldEarnings } from "../../services/payouts/schedule-earnings.ts";
import { resolvePayoutFailures } from "./payout-failures.ts";

/** Returns the processor's id for the account. */
async function registerBankAccount(
  context: ServerContext,
  bankAccount: BankAccount,
): Promise<string> {
  const { paymentProcessor } = context;
  const result =
    paymentProcessor &&
    (await awaitProcessorResult(
      context,
      "payout account creation",
      paymentProcessor.createPayoutAccount(bankAccount),
    ));

  if (!result) {
    throw new ApiError({
      status: 503,
      code: "payments_unavailable",
      title: "Payout setup is not available. Try again later.",
    });
  }
  if (result.outcome === "declined") {
    throw createFieldError(
      "accountNumber",
      "The bank did not accept this account. Check both numbers.",
    );
  }

  return result.accountId;
}

async function assertHasApplied(db: Database, userId: string): Promise<void> {
  const profileCount = await db.$count(
    mechanicProfiles,
    eq(mechanicProfiles.userId, userId),
  );
  if (profileCount === 0) {
    throw createConflictError(
      "application_required",
      "Send your application before you set up payouts",
      `user ${userId} has no mechanic profile`,
    );
  }
}

async function storePayoutAccount(
  { db }: Transaction,
  mechanicId: string,
  payoutAccountId: string,
  { accountNumber }: BankAccount,
): Promise<void> {
  await db
    .update(mechanicProfiles)
    .set({ payoutAccountId, payoutAccountLast4: accountNumber.slice(-4) })
    .where(eq(mechanicProfiles.userId, mechanicId));
}

export async function connectPayoutAccount(
  context: ServerContext,
  mechanic: Actor,
  bankAccount: BankAccount,
): Promise<Earnings> {
  await assertHasApplied(context.db, mechanic.id);
  const accountId = await registerBankAccount(context, bankAccount);

  await runInTransaction(context, async (transaction) => {
    await storePayoutAccount(transaction, mechanic.id, accountId, bankAccount);
    await resolvePayoutFailures(transaction, mechanic.id);
    await scheduleHeldEarnings(transaction, mechanic.id);
  });

  return getEarnings(context, mechanic);
}
