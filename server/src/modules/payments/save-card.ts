import { and, eq, isNotNull } from "drizzle-orm";
import { getAccountId, type Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { savedCards } from "../../db/schema/payments.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { summarizeCard } from "../../domain/payments/card.ts";
import { PAYMENT_FAILURES } from "../../domain/payments/payment-failures.ts";
import { ApiError } from "../../errors.ts";
import { lockOperatorAccount } from "../../services/accounts/operator-account.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import {
  awaitProcessorResult,
  createNoAnswerError,
  getPaymentProcessor,
} from "../../services/payments/call-processor.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import type { Card } from "../../vendors/payment-processor.ts";
import {
  getCardOnFile,
  type CardOnFile,
} from "../../views/payments/card-on-file.ts";
import { limitDeclinedCards } from "./limit-declined-cards.ts";

async function createCardToken(
  context: ServerContext,
  operator: Actor,
  card: Card,
): Promise<string> {
  const processor = getPaymentProcessor(context);
  const { result } = await limitDeclinedCards(
    context,
    operator.id,
    async () => {
      const result = await awaitProcessorResult(
        context,
        "card saving",
        processor.saveCard(card),
      );
      return { result, isNewDecline: result?.outcome === "declined" };
    },
  );

  if (!result) {
    throw createNoAnswerError();
  }
  if (result.outcome === "declined") {
    throw new ApiError({ status: 402, ...PAYMENT_FAILURES.declined });
  }

  return result.cardToken;
}

async function storeCard(
  { db, now }: Transaction,
  accountId: string,
  card: Card,
  cardToken: string,
): Promise<void> {
  const values = {
    ...summarizeCard(card),
    cardToken,
    expiryMonth: card.expiryMonth,
    expiryYear: card.expiryYear,
    savedAt: now,
  };

  await db
    .insert(savedCards)
    .values({ accountId, ...values })
    .onConflictDoUpdate({ target: savedCards.accountId, set: values });
}

/** Lets the next run of the automatic charge try the new card. */
async function clearDeclinedCharges(
  transaction: Transaction,
  accountId: string,
): Promise<void> {
  const declinedJobs = await transaction.db
    .select({ id: jobs.id })
    .from(jobs)
    .where(
      and(
        eq(jobs.operatorId, accountId),
        eq(jobs.status, "done"),
        isNotNull(jobs.chargeDeclinedAt),
      ),
    )
    .orderBy(jobs.id);

  for (const { id } of declinedJobs) {
    const job = await lockJob(transaction.db, id);
    await updateJob(transaction, job, { chargeDeclinedAt: null });
  }
}

export async function saveCard(
  context: ServerContext,
  operator: Actor,
  card: Card,
): Promise<CardOnFile> {
  const accountId = getAccountId(operator);
  const cardToken = await createCardToken(context, operator, card);

  await runInTransaction(context, async (transaction) => {
    await lockActiveUser(transaction.db, operator.id);
    await lockOperatorAccount(transaction.db, accountId);

    await storeCard(transaction, accountId, card, cardToken);
    await clearDeclinedCharges(transaction, accountId);
  });

  return getCardOnFile(context, accountId);
}
