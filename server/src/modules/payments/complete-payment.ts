import { eq } from "drizzle-orm";
import { operatorAccounts } from "../../db/schema/accounts.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import type { PaymentRow } from "../../db/schema/payments.ts";
import type { Transaction } from "../../db/transaction.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { getPriceRates } from "../../domain/jobs/job-price.ts";
import { formatCardName } from "../../domain/payments/payment-method.ts";
import { formatPayoutDate } from "../../domain/payouts/payout-dates.ts";
import { notifyOperator } from "../../services/jobs/notify-participants.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { recalculateLevel } from "../../services/mechanics/recalculate-level.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { creditPaymentNet } from "../../services/payouts/record-earnings.ts";
import { scheduleHeldEarnings } from "../../services/payouts/schedule-earnings.ts";
import { enqueueTasks } from "../../services/tasks/enqueue-tasks.ts";
import { formatCents } from "../../utils/format.ts";
import { users } from "../../db/schema/users.ts";
import { listMemberIds } from "../../services/accounts/account-members.ts";
import { selectPayerId } from "../../services/job-events/select-payer-id.ts";
import { notifyTeammates } from "../../services/jobs/notify-teammates.ts";

async function markJobPaid(
  transaction: Transaction,
  job: JobRow,
  payment: PaymentRow,
): Promise<void> {
  // A direct payment of another job can set `firstJobPaid` after this payment's amounts were frozen.
  const firstJobPaid = payment.discountCents > 0;
  await updateJob(transaction, job, {
    status: "paid",
    paidAt: transaction.now,
    ...getPriceRates(job, { firstJobPaid }),
  });
  await transaction.db
    .update(operatorAccounts)
    .set({ firstJobPaid: true })
    .where(eq(operatorAccounts.id, job.operatorId));
}

function describeNextPayout(payoutDate: string | null): string {
  return payoutDate
    ? `It will be paid out on ${formatPayoutDate(payoutDate)}.`
    : "Set up payouts to receive it.";
}

async function creditMechanic(
  transaction: Transaction,
  job: JobRow,
  payment: PaymentRow,
): Promise<void> {
  const { mechanicId, mechanicNetCents } = payment;
  await creditPaymentNet(transaction, payment);

  const isDirect = payment.method === "direct";
  const payoutDate = isDirect
    ? null
    : await scheduleHeldEarnings(transaction, mechanicId);
  const nextStep = isDirect
    ? "The operator paid you directly."
    : describeNextPayout(payoutDate);
  // A suspended mechanic is no participant of the job, but is still paid.
  await notifyUsers(transaction, [mechanicId], {
    type: "job_paid",
    jobId: job.id,
    title: `Paid: ${formatJobLabel(job)}`,
    body: `You earned ${formatCents(mechanicNetCents)}. ${nextStep}`,
    isActionRequired: !isDirect && payoutDate === null,
  });
}

function notifyPayer(
  transaction: Transaction,
  job: JobRow,
  payment: PaymentRow,
): Promise<void> {
  const total = formatCents(payment.totalCents);

  return notifyOperator(transaction, {
    type: "job_paid",
    jobId: job.id,
    title: `Paid: ${formatJobLabel(job)}`,
    body:
      payment.method === "direct"
        ? `Your ${total} payment was confirmed. You can now review the job.`
        : `${total} was charged to your ${formatCardName(payment)}.`,
  });
}

async function notifyPayersTeammates(
  transaction: Transaction,
  job: JobRow,
  payment: PaymentRow,
): Promise<void> {
  const [payer] = await transaction.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, selectPayerId(job.id, payment.id)));

  if (payer) {
    await notifyTeammates(transaction, payer, job, {
      type: "job_paid",
      heading: "Paid",
      action: `paid ${formatCents(payment.totalCents)}`,
    });
  }
}

async function enqueueReceipts(
  { db }: Transaction,
  payment: PaymentRow,
): Promise<void> {
  const userIds = await listMemberIds(db, payment.operatorId, "pay");
  await enqueueTasks(
    db,
    "send_receipt",
    userIds.map((userId) => ({ paymentId: payment.id, userId })),
  );
}

/** Everything that follows a captured payment. The caller has locked the account, the mechanic's profile and the job. */
export async function completePayment(
  transaction: Transaction,
  job: JobRow,
  payment: PaymentRow,
): Promise<void> {
  await markJobPaid(transaction, job, payment);
  await recalculateLevel(transaction, payment.mechanicId);
  await creditMechanic(transaction, job, payment);
  await enqueueReceipts(transaction, payment);

  const isPayerAbsent = payment.isAutomatic || payment.method === "direct";
  if (isPayerAbsent) {
    await notifyPayer(transaction, job, payment);
  } else {
    await notifyPayersTeammates(transaction, job, payment);
  }
}
