import { and, eq, inArray, sql } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { jobDeclines } from "../../db/schema/declines.ts";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";
import { photos } from "../../db/schema/photos.ts";
import { quotes } from "../../db/schema/quotes.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { assertPermission } from "../../domain/accounts/team-permissions.ts";
import { isAlertedRaise } from "../../domain/jobs/alert-rounds.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import {
  applyJobEdit,
  assertBudgetNotLowered,
  describeEditedTerms,
  listEditedFields,
  type JobEdit,
} from "../../domain/jobs/job-edit.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { startAlertRound } from "../../services/alerts/start-alert-round.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { attachPhotos } from "../../services/photos/attach-photos.ts";
import { deletePhotos } from "../../services/photos/delete-photos.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";
import type { EditJobInput } from "./schemas.ts";

/** A new budget or mode shows the job again to the mechanics who declined it. */
async function saveEdit(
  transaction: Transaction,
  job: JobRow,
  edit: JobEdit,
): Promise<void> {
  const { budgetCents } = edit;
  if (budgetCents === job.budgetCents) {
    await updateJob(transaction, job, edit);
    return;
  }

  await transaction.db.delete(jobDeclines).where(eq(jobDeclines.jobId, job.id));
  if (budgetCents === null || isAlertedRaise(job, budgetCents)) {
    await startAlertRound(transaction, job, edit);
  } else {
    await updateJob(transaction, job, edit);
  }
}

/** A reposted job shares its photos with the original, so a photo that another job lists is kept. */
async function deleteRemovedPhotos(
  db: Database,
  job: JobRow,
  edit: JobEdit,
): Promise<void> {
  const removedKeys = job.photoKeys.filter(
    (key) => !edit.photoKeys.includes(key),
  );
  if (removedKeys.length === 0) {
    return;
  }

  await deletePhotos(
    db,
    sql`${inArray(photos.key, removedKeys)} and not exists (
      select from ${jobs} where ${jobs.photoKeys} <> '{}' and ${jobs.photoKeys} @> array[${photos.key}]
    )`,
  );
}

async function notifyQuotingMechanics(
  transaction: Transaction,
  job: JobRow,
  editedTerms: string,
): Promise<void> {
  const offeredQuotes = await transaction.db
    .select({ mechanicId: quotes.mechanicId })
    .from(quotes)
    .where(and(eq(quotes.jobId, job.id), eq(quotes.status, "offered")));

  await notifyUsers(
    transaction,
    offeredQuotes.map((quote) => quote.mechanicId),
    {
      type: "job_edited",
      jobId: job.id,
      title: `Job updated: ${formatJobLabel(job)}`,
      body: `The operator changed ${editedTerms}. Your quote stands until you revise or withdraw it.`,
    },
  );
}

export async function editJob(
  context: ServerContext,
  operator: Actor,
  jobId: string,
  input: EditJobInput,
): Promise<Job> {
  if (input.budgetCents !== undefined) {
    assertPermission(operator, "approve_work");
  }

  // An edit can alert every eligible mechanic, as a new job does.
  await context.rateLimiter.consumeQuota("budgetRaisesPerUser", operator.id);

  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    await lockActiveUser(db, operator.id);
    const job = await lockJobAsParty(db, jobId, operator);
    const edit = applyJobEdit(job, input);
    const editedFields = listEditedFields(job, edit);
    const isRepeatedRequest = editedFields.length === 0;
    if (isRepeatedRequest) {
      return;
    }

    assertActionAllowed(
      input.budgetCents ? "raise_budget" : "edit",
      job,
      operator,
      now,
    );
    assertBudgetNotLowered(job, edit);

    await attachPhotos(db, {
      uploaderId: operator.id,
      photoKeys: edit.photoKeys.filter((key) => !job.photoKeys.includes(key)),
      purpose: "job",
      field: "photoKeys",
    });
    await saveEdit(transaction, job, edit);
    await deleteRemovedPhotos(db, job, edit);
    await recordJobEvent(transaction, job.id, {
      type: "edited",
      actorId: operator.id,
      fields: editedFields,
    });

    const editedTerms = describeEditedTerms(editedFields);
    if (editedTerms !== null) {
      await notifyQuotingMechanics(transaction, job, editedTerms);
    }
  });

  return getJob(context, operator, jobId);
}
