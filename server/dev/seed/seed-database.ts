import type { ServerConfig } from "../../src/config.ts";
import { runWithDatabase } from "../../src/db/database.ts";
import { users } from "../../src/db/schema/users.ts";
import { startServer } from "../../src/start-server.ts";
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
}
