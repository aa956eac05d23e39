import { and, eq, getTableColumns } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import {
  pendingPayoutAccounts,
  type PendingPayoutAccountRow,
} from "../../db/schema/payouts.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { lockMechanicProfile } from "../../services/mechanics/lock-profile.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import {
  awaitProcessorResult,
  getPaymentProcessor,
} from "../../services/payments/call-processor.ts";
import {
  MAX_BATCH_SIZE,
  processBatch,
} from "../../services/payments/process-batch.ts";
import type { PayoutAccountResult } from "../../vendors/payment-processor.ts";
import { getEarnings } from "../../views/payouts/get-earnings.ts";
import type { Earnings } from "../../views/payouts/schemas.ts";
import {
  activatePayoutAccount,
  deletePendingAccount,
  storePendingAccount,
} from "./store-payout-account.ts";

/** False if the account was settled or replaced during the processor's call. */
async function isStillPending(
  { db }: Transaction,
  { mechanicId, accountId }: PendingPayoutAccountRow,
): Promise<boolean> {
  const rowCount = await db.$count(
    pendingPayoutAccounts,
    and(
      eq(pendingPayoutAccounts.mechanicId, mechanicId),
      eq(pendingPayoutAccounts.accountId, accountId),
    ),
  );
  return rowCount > 0;
}

async function applyAccountResult(
  transaction: Transaction,
  account: PendingPayoutAccountRow,
  result: PayoutAccountResult,
): Promise<void> {
  const { mechanicId, accountId, accountLast4 } = account;
  await lockMechanicProfile(transaction.db, mechanicId);
  if (!(await isStillPending(transaction, account))) {
    return;
  }

  switch (result.outcome) {
    case "pending":
      return storePendingAccount(transaction, {
        mechanicId,
        accountId,
        accountLast4,
        verificationUrl: result.verificationUrl,
      });
    case "succeeded":
      await activatePayoutAccount(transaction, account);
      return notifyUsers(transaction, [mechanicId], {
        type: "payout",
        jobId: null,
        title: "Payout account verified",
        body: `Your payouts now go to the account ending ${accountLast4}.`,
      });
    case "declined":
      await deletePendingAccount(transaction, mechanicId);
      return notifyUsers(transaction, [mechanicId], {
        type: "payout",
        jobId: null,
        title: "Payout account not verified",
        body: `The account ending ${accountLast4} did not pass the identity checks. Your money is safe. Connect an account again.`,
        isActionRequired: true,
      });
  }
}

async function checkAccount(
  context: ServerContext,
  account: PendingPayoutAccountRow,
): Promise<void> {
  const result = await awaitProcessorResult(
    context,
    `check of payout account ${account.accountId}`,
    getPaymentProcessor(context).getPayoutAccount(account.accountId),
  );

  if (result) {
    await runInTransaction(context, (transaction) =>
      applyAccountResult(transaction, account, result),
    );
  }
}

export async function checkPayoutAccount(
  context: ServerContext,
  mechanic: Actor,
): Promise<Earnings> {
  const [account] = await context.db
    .select()
    .from(pendingPayoutAccounts)
    .where(eq(pendingPayoutAccounts.mechanicId, mechanic.id));
  if (account) {
    await checkAccount(context, account);
  }

  return getEarnings(context, mechanic);
}

export async function checkPendingAccounts(
  context: ServerContext,
): Promise<void> {
  const accounts = await context.db
    .select({
      ...getTableColumns(pendingPayoutAccounts),
      id: pendingPayoutAccounts.accountId,
    })
    .from(pendingPayoutAccounts)
    .orderBy(pendingPayoutAccounts.checkedAt)
    .limit(MAX_BATCH_SIZE);

  await processBatch(context, accounts, (account) =>
    checkAccount(context, account),
  );
}
