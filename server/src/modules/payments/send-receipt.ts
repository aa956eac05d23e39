import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { getFirstRow } from "../../db/database.ts";
import { operatorAccounts } from "../../db/schema/accounts.ts";
import { airports } from "../../db/schema/airports.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { payments } from "../../db/schema/payments.ts";
import { users } from "../../db/schema/users.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import {
  getAgreedPriceTerms,
  getPriceRates,
} from "../../domain/jobs/job-price.ts";
import { listPriceRows } from "../../domain/pricing/price-rows.ts";
import { QUEUED_EMAIL_TIMEOUT_MS } from "../../mail/mailer.ts";
import { renderEmail } from "../../mail/render-email.ts";
import type { TaskPayloads } from "../../services/tasks/task-payloads.ts";
import {
  listMemberIds,
  selectPrimaryMemberId,
} from "../../services/accounts/account-members.ts";
import { createReceiptEmail } from "./receipt-email.ts";

/** A receipt is a record of the charge, so the notification settings do not turn it off. */
export async function sendReceipt(
  { db, config, mailer }: ServerContext,
  { paymentId, userId }: TaskPayloads["send_receipt"],
): Promise<void> {
  const { payment, job, airport, account, operator } = getFirstRow(
    await db
      .select({
        payment: payments,
        job: jobs,
        airport: airports,
        account: operatorAccounts,
        operator: users,
      })
      .from(payments)
      .innerJoin(jobs, eq(jobs.id, payments.jobId))
      .innerJoin(airports, eq(airports.icao, jobs.airportIcao))
      .innerJoin(operatorAccounts, eq(operatorAccounts.id, payments.operatorId))
      .innerJoin(
        users,
        eq(users.id, userId ?? selectPrimaryMemberId(payments.operatorId)),
      )
      .where(eq(payments.id, paymentId)),
  );

  // The recipient can be removed, or given another team role, while the task is queued.
  const payerIds = await listMemberIds(db, account.id, "pay");
  if (operator.email === null || !payerIds.includes(operator.id)) {
    return;
  }

  const jobLabel = formatJobLabel(job);
  const rows = listPriceRows(
    getAgreedPriceTerms(job),
    getPriceRates(job, account),
    payment,
  );
  const content = createReceiptEmail({ jobLabel, rows, payment, airport });
  await mailer.sendEmail(
    renderEmail(operator.email, content, config.publicUrl),
    QUEUED_EMAIL_TIMEOUT_MS,
  );
}
