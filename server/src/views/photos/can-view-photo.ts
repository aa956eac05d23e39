import { eq, sql } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { conversations, messages } from "../../db/schema/messages.ts";
import type { PhotoRow } from "../../db/schema/photos.ts";
import { getEffectiveStatus } from "../../domain/jobs/lifecycle.ts";
import { isJobParticipant } from "../../domain/jobs/participants.ts";
import { jobStateSelection } from "../../services/jobs/get-job-state.ts";
import { isEligibleForJob } from "../../services/jobs/job-conditions.ts";
import { hasJobAccess } from "../../services/mechanic-access/has-job-access.ts";
import { isInConversation } from "../../services/messages/conversation-conditions.ts";
import { getChatAccountId } from "../messages/unread-chats.ts";
import { canViewWorkPhoto } from "./can-view-work-photo.ts";

// A reposted job shares its photos with the original. The first condition selects the partial index.
const jobsByJobPhotoQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ key: string; viewerId: string }>) =>
    db
      .select({
        ...jobStateSelection,
        isEligible: sql<boolean>`${isEligibleForJob} is true`,
      })
      .from(jobs)
      .leftJoin(
        mechanicProfiles,
        eq(mechanicProfiles.userId, placeholder("viewerId")),
      )
      .where(
        sql`${jobs.photoKeys} <> '{}' and ${jobs.photoKeys} @> array[${placeholder("key")}::uuid]`,
      )
      .prepare("find_jobs_by_job_photo"),
);

const conversationsByPhotoQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ key: string }>) =>
    db
      .select({
        operatorId: conversations.operatorId,
        mechanicId: conversations.mechanicId,
        hasMechanicAccess: sql<boolean>`${hasJobAccess(conversations.mechanicId)}`,
      })
      .from(messages)
      .innerJoin(conversations, isInConversation(conversations, messages))
      .where(eq(messages.photoKey, placeholder("key")))
      .prepare("find_conversations_by_photo"),
);

async function canViewJobPhoto(
  { db, clock }: ServerContext,
  viewer: Actor,
  key: string,
): Promise<boolean> {
  const photoJobs = await jobsByJobPhotoQuery(db).execute({
    key,
    viewerId: viewer.id,
  });

  return photoJobs.some(
    (job) =>
      isJobParticipant(job, viewer) ||
      (job.isEligible && getEffectiveStatus(job, clock.now()) === "posted"),
  );
}

async function canViewMessagePhoto(
  { db }: ServerContext,
  viewer: Actor,
  key: string,
): Promise<boolean> {
  const rows = await conversationsByPhotoQuery(db).execute({ key });

  return rows.some(
    ({ operatorId, mechanicId, hasMechanicAccess }) =>
      operatorId === getChatAccountId(viewer) ||
      (mechanicId === viewer.id && hasMechanicAccess),
  );
}

export async function canViewPhoto(
  context: ServerContext,
  viewer: Actor,
  photo: PhotoRow,
): Promise<boolean> {
  if (photo.uploaderId === viewer.id) {
    return true;
  }

  switch (photo.purpose) {
    case null:
      return false;
    case "profile":
      return true;
    case "identity":
      return viewer.role === "dispatcher";
    case "message":
      return canViewMessagePhoto(context, viewer, photo.key);
    case "work":
      return (
        viewer.role === "dispatcher" ||
        canViewWorkPhoto(context.db, viewer, photo.key)
      );
    case "job":
      return (
        viewer.role === "dispatcher" ||
        canViewJobPhoto(context, viewer, photo.key)
      );
  }
}
