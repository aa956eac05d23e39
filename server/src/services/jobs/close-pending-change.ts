import { and, eq } from "drizzle-orm";
import {
  changeRequests,
  type ChangeRequestRow,
} from "../../db/schema/change-requests.ts";
import type { Transaction } from "../../db/transaction.ts";
import { recordJobEvent } from "../job-events/record-job-event.ts";

/** Gives the job's pending change request, if it has one, its final `status`. The caller has locked the job. */
export async function closePendingChange(
  transaction: Transaction,
  jobId: string,
  status: Exclude<ChangeRequestRow["status"], "pending">,
  actorId: string | null,
): Promise<void> {
  const [change] = await transaction.db
    .update(changeRequests)
    .set({ status, decidedAt: transaction.now })
    .where(
      and(
        eq(changeRequests.jobId, jobId),
        eq(changeRequests.status, "pending"),
      ),
    )
    .returning({ id: changeRequests.id });

  if (change) {
    await recordJobEvent(transaction, jobId, {
      type: `change_${status}`,
      changeRequestId: change.id,
      actorId,
    });
  }
}
