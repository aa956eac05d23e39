import { and, isNull, lt } from "drizzle-orm";
import type { ServerConfig } from "../../src/config.ts";
import { runWithDatabase, type Database } from "../../src/db/database.ts";
import { notifications } from "../../src/db/schema/notifications.ts";
import { users } from "../../src/db/schema/users.ts";
import { startServer } from "../../src/start-server.ts";
import { addMilliseconds, MINUTE_MS } from "../../src/utils/time.ts";
import { createFakePaymentProcessor } from "../../test/fakes/fake-payment-processor.ts";
import { createAdjustableClock } from "../adjustable-clock.ts";
import { startSmtpInbox } from "../smtp-inbox.ts";
import { seedApplicants, seedMembers } from "./seed-accounts.ts";
import { seedCurrentJobs } from "./seed-current-jobs.ts";
import { seedDeclinedJobs } from "./seed-declined-jobs.ts";
import { seedModeration } from "./seed-moderation.ts";
import { seedPastJobs } from "./seed-past-jobs.ts";
import { seedReplacements } from "./seed-replacements.ts";
import { seedSavedCard } from "./seed-saved-card.ts";
import { seedSecondVisit } from "./seed-second-visit.ts";
import { seedTeam } from "./seed-team.ts";

export const MAX_UNREAD_AGE_MS = 15 * MINUTE_MS;

async function markOldNotificationsRead(db: Database): Promise<void> {
  const cutoff = addMilliseconds(new Date(), -MAX_UNREAD_AGE_MS);

  await db
    .update(notifications)
    .set({ readAt: notifications.createdAt })
    .where(
      and(isNull(notifications.readAt), lt(notifications.createdAt, cutoff)),
    );
}

/** Creates a Denver-area marketplace through the server's commands, on a clock that starts in the past. */
export async function seedDatabaseIfEmpty(config: ServerConfig): Promise<void> {
  const userCount = await runWithDatabase(config.databaseUrl, (db) =>
    db.$count(users),
  );
  if (userCount > 0) {
    return;
  }

  const clock = createAdjustableClock();
  const inbox = await startSmtpInbox();
  const server = await startServer(
    {
      ...config,
      host: "127.0.0.1",
      port: 0,
      smtpUrl: inbox.url,
      workerMode: "queued_tasks_only",
    },
    { clock, paymentProcessor: createFakePaymentProcessor() },
  );
  const context = { ...server.context, clock };

  const members = await seedMembers(context);
  await seedPastJobs(context, members);
  await seedSavedCard(context, members);
  await seedDeclinedJobs(context, members);
  await seedSecondVisit(context, members);
  await seedCurrentJobs(context, members);
  await seedApplicants(context, members.dispatcher);
  await seedReplacements(context, members);
  await seedTeam(context, members);
  await seedModeration(context, members);

  await server.stop();
  await inbox.close();
  await runWithDatabase(config.databaseUrl, markOldNotificationsRead);
}
