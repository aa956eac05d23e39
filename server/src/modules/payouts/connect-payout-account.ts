import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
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

export async function connectPayoutAccount(
  context: ServerContext,
  mechanic: Actor,
  bankAccount: BankAccount,
): Promise<Earnings> {
  const isOwnProfile = eq(mechanicProfiles.userId, mechanic.id);
  const profileCount = await context.db.$count(mechanicProfiles, isOwnProfile);
  if (profileCount === 0) {
    throw createConflictError(
      "application_required",
      "Send your application before you set up payouts",
      `user ${mechanic.id} has no mechanic profile`,
    );
  }

  const payoutAccountId = await registerBankAccount(context, bankAccount);

  await runInTransaction(context, async (transaction) => {
    await transaction.db
      .update(mechanicProfiles)
      .set({
        payoutAccountId,
        payoutAccountLast4: bankAccount.accountNumber.slice(-4),
      })
      .where(isOwnProfile);
    await scheduleHeldEarnings(transaction, mechanic.id);
  });

  return getEarnings(context, mechanic);
}
