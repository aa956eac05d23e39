import type { ServerContext } from "../../../context.ts";
import { getFirstRow } from "../../../db/database.ts";
import type { Actor } from "../../../actor.ts";
import { getPrimaryMember } from "../../../services/accounts/account-members.ts";
import { getOperatorAccount } from "../../../services/accounts/operator-account.ts";
import { listJobIncidentReports } from "../../incident-reports/list-incident-reports.ts";
import { getJob } from "../../jobs/get-job.ts";
import { listJobRefunds } from "../../../services/payments/refund-rows.ts";
import { findUnsentCredit } from "../../../services/payouts/unsent-earnings.ts";
import { getUser } from "../../../services/users/get-user.ts";
import { findReportedReview } from "../../reviews/find-reported-review.ts";
import { addAttentionItems } from "./attention.ts";
import { getJobHistory } from "./job-history.ts";
import type { DispatchJob } from "./schemas.ts";

export async function getDispatchJob(
  context: ServerContext,
  dispatcher: Actor,
  jobId: string,
): Promise<DispatchJob> {
  const { db, clock } = context;
  const job = await getJob(context, dispatcher, jobId);
  const account = await getOperatorAccount(db, job.operatorId);
  const incidentReports = await listJobIncidentReports(db, jobId);
  const refunds = await listJobRefunds(db, jobId);

  return {
    ...getFirstRow(await addAttentionItems(db, clock.now(), [job])),
    operatorContact: await getPrimaryMember(db, job.operatorId),
    mechanicContact:
      job.mechanicId === null ? null : await getUser(db, job.mechanicId),
    isOperatorSuspended: account.suspendReason !== null,
    isRefundPending: refunds.some((refund) => refund.status === "pending"),
    hasUnsentEarnings: (await findUnsentCredit(db, jobId)) !== undefined,
    history: await getJobHistory(db, job),
    incidentReports,
    reportedReview: await findReportedReview(db, jobId),
  };
}
