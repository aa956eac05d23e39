import { and, eq, inArray, or } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { IN_PROGRESS_STATUSES } from "../../domain/jobs/lifecycle.ts";
import {
  hasActiveStatus,
  isJobPosted,
} from "../../services/jobs/job-conditions.ts";
import { findSavedCard } from "../../services/payments/saved-cards.ts";

const savedCardSchema = z
  .object({
    cardBrand: z.string(),
    cardLast4: z.string(),
    expiryMonth: z.int(),
    expiryYear: z.int(),
    savedAt: z.date(),
  })
  .meta({ id: "SavedCard" });

export const cardOnFileSchema = z
  .object({
    card: savedCardSchema.or(z.null()),
    backedJobCount: z
      .int()
      .describe(
        "The open and unpaid jobs that the card backs. It can be removed only at 0",
      ),
  })
  .meta({ id: "CardOnFile" });

export type CardOnFile = z.output<typeof cardOnFileSchema>;

export function countBackedJobs(
  db: Database,
  accountId: string,
  now: Date,
): Promise<number> {
  return db.$count(
    jobs,
    and(
      eq(jobs.operatorId, accountId),
      hasActiveStatus,
      or(isJobPosted(now), inArray(jobs.status, IN_PROGRESS_STATUSES)),
      eq(jobs.isBackedByCard, true),
    ),
  );
}

export async function getCardOnFile(
  { db, clock }: ServerContext,
  accountId: string,
): Promise<CardOnFile> {
  const [card = null, backedJobCount] = await Promise.all([
    findSavedCard(db, accountId),
    countBackedJobs(db, accountId, clock.now()),
  ]);

  return { card, backedJobCount };
}
