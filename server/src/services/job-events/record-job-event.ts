import { jobEvents, type JobEventPayload } from "../../db/schema/job-events.ts";
import type { Transaction } from "../../db/transaction.ts";

type NewJobEvent = JobEventPayload & {
  actorId: string | null;
  /** Defaults to the transaction's time. Set it for a step that was taken offline. */
  occurredAt?: Date;
};

/** Call it in the step's own transaction, and not for a repeated request. */
export async function recordJobEvent(
  { db, now }: Pick<Transaction, "db" | "now">,
  jobId: string,
  { actorId, occurredAt = now, ...payload }: NewJobEvent,
): Promise<void> {
  await db.insert(jobEvents).values({ jobId, actorId, payload, occurredAt });
}
