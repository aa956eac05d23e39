import { createHash } from "node:crypto";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { runInTransaction } from "../../db/transaction.ts";
import {
  ApiError,
  createConflictError,
  createFieldError,
} from "../../errors.ts";
import type { Actor } from "../../actor.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { awaitProcessorResult } from "../../services/payments/call-processor.ts";
import type { PayoutAccountResult } from "../../vendors/payment-processor.ts";
import { getEarnings } from "../../views/payouts/get-earnings.ts";
import type { Earnings } from "../../views/payouts/schemas.ts";
import { lockMechanicProfile } from "../../services/mechanics/lock-profile.ts";
import type { PayoutAccountRequest } from "./bank-account.ts";
import {
  activatePayoutAccount,
  storePendingAccount,
} from "./store-payout-account.ts";

async function registerBankAccount(
  context: ServerContext,
  mechanicId: string,
  { clientId, ...bankAccount }: PayoutAccountRequest,
): Promise<Exclude<PayoutAccountResult, { outcome: "declined" }>> {
  // The key is not stored, because it is derived from the account number.
  const idempotencyKey = createHash("sha256")
    .update(JSON.stringify([mechanicId, clientId, bankAccount]))
    .digest("hex");
  const { paymentProcessor } = context;
  const result =
    paymentProcessor &&
    (await awaitProcessorResult(
      context,
      "payout account creation",
      paymentProcessor.createPayoutAccount({ ...bankAccount, idempotencyKey }),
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

  return result;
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

export async function connectPayoutAccount(
  context: ServerContext,
  mechanic: Actor,
  request: PayoutAccountRequest,
): Promise<Earnings> {
  await assertHasApplied(context.db, mechanic.id);
  const result = await registerBankAccount(context, mechanic.id, request);
  const account = {
    mechanicId: mechanic.id,
    accountId: result.accountId,
    accountLast4: request.accountNumber.slice(-4),
  };

  await runInTransaction(context, async (transaction) => {
    // The mechanic can have deleted the profile during the processor's call.
    if (!(await lockMechanicProfile(transaction.db, mechanic.id))) {
      return;
    }

    if (result.outcome === "pending") {
      await storePendingAccount(transaction, {
        ...account,
        verificationUrl: result.verificationUrl,
      });
    } else {
      await activatePayoutAccount(transaction, account);
    }
  });

  return getEarnings(context, mechanic);
}
