import { eq } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { getFirstRow } from "../../db/database.ts";
import {
  createRequestKey,
  findRepeatedRowId,
  type RequestKey,
} from "../../db/idempotency.ts";
import {
  changeRequests,
  type ChangeRequestRow,
} from "../../db/schema/change-requests.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { createChangeAmounts } from "../../domain/change-requests/change-amounts.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { notifyOperator } from "../../services/jobs/notify-participants.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { createExcerpt, formatCents } from "../../utils/format.ts";
import { getChangeRequest } from "../../views/change-requests/get-change-request.ts";
import type { ChangeRequest } from "../../views/change-requests/schemas.ts";
import type { RequestChangeInput } from "./schemas.ts";

async function insertChangeRequest(
  { db, now }: Transaction,
  job: JobRow,
  input: RequestChangeInput,
  requestKey: RequestKey,
): Promise<ChangeRequestRow> {
  const rows = await db
    .insert(changeRequests)
    .values({
      ...createChangeAmounts(job, input),
      ...requestKey,
      jobId: job.id,
      status: "pending",
      reason: input.reason,
      createdAt: now,
    })
    .returning();
  return getFirstRow(rows);
}

function describeChangeRequest({ priceChange, reason }: ChangeRequest): string {
  const total = formatCents(priceChange.newTotalCents);
  const effect =
    priceChange.addedTotalCents === 0
      ? `The total stays at ${total}`
      : `New total ${total} if you approve`;
  return `${effect}: ${createExcerpt(reason)}`;
}

export function requestChange(
  context: ServerContext,
  mechanic: Actor,
  jobId: string,
  input: RequestChangeInput,
): Promise<ChangeRequest> {
  const requestKey = createRequestKey(input.clientId, input);

  return runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const job = await lockJobAsParty(db, jobId, mechanic);

    const repeatedChangeId = await findRepeatedRowId(
      db,
      changeRequests,
      eq(changeRequests.jobId, jobId),
      requestKey,
    );
    if (repeatedChangeId) {
      return getChangeRequest(db, mechanic, repeatedChangeId);
    }

    assertActionAllowed("request_change", job, mechanic, now);

    const change = await insertChangeRequest(
      transaction,
      job,
      input,
      requestKey,
    );
    await updateJob(transaction, job);
    await recordJobEvent(transaction, jobId, {
      type: "change_requested",
      changeRequestId: change.id,
      actorId: mechanic.id,
    });

    const changeRequest = await getChangeRequest(db, mechanic, change.id);
    await notifyOperator(transaction, {
      type: "change_request",
      jobId,
      sourceUserId: mechanic.id,
      title: `Change request: ${formatJobLabel(job)}`,
      body: describeChangeRequest(changeRequest),
    });
    return changeRequest;
  });
}
