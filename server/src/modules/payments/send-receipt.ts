import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { getFirstRow } from "../../db/database.ts";
import type { TaskPayloads } from "../../queue/task-payloads.ts";
import { formatCents } from "../../utils/format.ts";
import { formatAirportTime } from "../../domain/airports/airport-time.ts";
import { airports } from "../../db/schema/airports.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";
import { users } from "../../db/schema/users.ts";
import { payments, type PaymentRow } from "../../db/schema/payments.ts";

function formatReceipt(
  payment: PaymentRow,
  job: JobRow,
  timeZone: string,
): string {
  const paymentTime = formatAirportTime(
    payment.createdAt,
    { timeZone },
    "dateTime",
  );
  const labourLines =
    job.mode === "budget"
      ? [`Labour and call-out: ${formatCents(payment.labourCents)}`]
      : [
          `Labour: ${formatCents(payment.labourCents)}`,
          `Call-out: ${formatCents(payment.calloutCents)}`,
        ];
  const discountLines =
    payment.discountCents > 0
      ? [`Repeat discount: −${formatCents(payment.discountCents)}`]
      : [];

  return [
    `Thank you for your payment for ${formatJobLabel(job)}.`,
    "",
    ...labourLines,
    `Parts: ${formatCents(payment.partsCents)}`,
    ...discountLines,
    `Total: ${formatCents(payment.totalCents)}`,
    "",
    `Paid ${paymentTime} with ${payment.cardBrand} ending ${payment.cardLast4}`,
    `Receipt number: ${payment.id}`,
    "",
    "This receipt is not the aircraft maintenance record.",
  ].join("\n");
}

/** A receipt is a record of the charge, so the notification settings do not turn it off. */
export async function sendReceipt(
  { db, mailer }: ServerContext,
  { paymentId }: TaskPayloads["send_receipt"],
): Promise<void> {
  const { payment, job, email, timeZone } = getFirstRow(
    await db
      .select({
        payment: payments,
        job: jobs,
        email: users.email,
        timeZone: airports.timeZone,
      })
      .from(payments)
      .innerJoin(jobs, eq(jobs.id, payments.jobId))
      .innerJoin(airports, eq(airports.icao, jobs.airportIcao))
      .innerJoin(users, eq(users.id, payments.operatorId))
      .where(eq(payments.id, paymentId)),
  );

  if (email !== null) {
    await mailer.sendEmail({
      to: email,
      subject: `Your Rampside receipt: ${formatJobLabel(job)}`,
      text: formatReceipt(payment, job, timeZone),
    });
  }
}
