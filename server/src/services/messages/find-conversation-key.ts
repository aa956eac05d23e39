import { and } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import {
  conversations,
  type ConversationKey,
} from "../../db/schema/messages.ts";
import { quotes } from "../../db/schema/quotes.ts";
import type { JobState } from "../../domain/jobs/job-state.ts";
import { getEffectiveStatus } from "../../domain/jobs/lifecycle.ts";
import {
  isJobParticipant,
  type ParticipationFields,
} from "../../domain/jobs/participants.ts";
import { createNotFoundError } from "../../errors.ts";
import { checkEligibility } from "../jobs/check-eligibility.ts";
import { hasJobAccess } from "../mechanic-access/has-job-access.ts";
import { isInConversation } from "./conversation-conditions.ts";

export type ConversationJob = ParticipationFields &
  Pick<JobState, "id" | "status" | "expiresAt">;

export interface ConversationRequest {
  job: ConversationJob;
  actor: Actor;
  /** Defaults to the caller for a mechanic, and to the assigned mechanic for an operator. */
  mechanicId: string | undefined;
  now: Date;
}

async function canMechanicAccess(
  db: Database,
  { job, actor, now }: ConversationRequest,
  key: ConversationKey,
): Promise<boolean> {
  if (key.mechanicId !== actor.id) {
    return false;
  }
  if (job.mechanicId === actor.id) {
    return isJobParticipant(job, actor);
  }

  const ownConversationCount = await db.$count(
    conversations,
    and(
      isInConversation(conversations, key),
      hasJobAccess(conversations.mechanicId),
    ),
  );
  return (
    ownConversationCount > 0 ||
    (getEffectiveStatus(job, now) === "posted" &&
      checkEligibility(db, job.id, actor.id))
  );
}

/** An operator reaches only the mechanics who took the job, asked about it or quoted on it. */
async function canOperatorAccess(
  db: Database,
  job: ConversationJob,
  key: ConversationKey,
): Promise<boolean> {
  return (
    key.mechanicId === job.mechanicId ||
    (await db.$count(conversations, isInConversation(conversations, key))) >
      0 ||
    (await db.$count(quotes, isInConversation(quotes, key))) > 0
  );
}

/**
 * The conversation that a request refers to, which may have no message yet. Throws 404 unless the actor
 * may read it. Returns null when an operator names no mechanic and the job has none.
 */
export async function findConversationKey(
  db: Database,
  request: ConversationRequest,
): Promise<ConversationKey | null> {
  const { job, actor } = request;

  if (actor.role === "mechanic") {
    const key = { jobId: job.id, mechanicId: request.mechanicId ?? actor.id };
    if (!(await canMechanicAccess(db, request, key))) {
      throw createNotFoundError("Job");
    }
    return key;
  }

  if (!isJobParticipant(job, actor)) {
    throw createNotFoundError("Job");
  }

  const mechanicId = request.mechanicId ?? job.mechanicId;
  if (mechanicId === null) {
    return null;
  }

  const key = { jobId: job.id, mechanicId };
  if (!(await canOperatorAccess(db, job, key))) {
    throw createNotFoundError("Chat");
  }
  return key;
}
