import { and, desc, eq } from "drizzle-orm";
import { getFirstRow } from "../../src/db/database.ts";
import { jobs } from "../../src/db/schema/jobs.ts";
import { reviews } from "../../src/db/schema/reviews.ts";
import { getAccountId } from "../../src/actor.ts";
import { addBlock } from "../../src/modules/blocks/add-block.ts";
import { inviteMechanic } from "../../src/modules/dispatch/jobs/invite-mechanic.ts";
import { suspendOperator } from "../../src/modules/dispatch/operators/suspend-operator.ts";
import { reportReview } from "../../src/modules/reviews/report-review.ts";
import { DAY_MS, MINUTE_MS } from "../../src/utils/time.ts";
import { TEST_ACCOUNTS } from "./accounts.ts";
import { postSampleJob } from "./job-steps.ts";
import { createUser, type Members } from "./seed-accounts.ts";
import { setClockBack, type SeedContext } from "./seed-context.ts";

async function seedSuspendedOperator(
  context: SeedContext,
  { dispatcher, certifiedMechanic }: Members,
): Promise<void> {
  setClockBack(context, DAY_MS / 2);
  const operator = await createUser(
    context,
    TEST_ACCOUNTS.suspendedOperator,
    "operator",
  );
  await postSampleJob(context, operator, {
    tailNumber: "N206ST",
    aircraftType: "Cessna 206",
    airportIcao: "KLMO",
    problem: "Sign off the annual today. No need to open anything.",
  });

  await addBlock(context, certifiedMechanic, getAccountId(operator));
  await suspendOperator(
    context,
    dispatcher,
    getAccountId(operator),
    "You asked a mechanic to sign for work that was not done.",
  );
}

async function seedInvitation(
  context: SeedContext,
  { dispatcher, newMechanic }: Members,
): Promise<void> {
  setClockBack(context, 5 * MINUTE_MS);
  const unfilledJob = getFirstRow(
    await context.db
      .select()
      .from(jobs)
      .where(and(eq(jobs.airportIcao, "KASE"), eq(jobs.status, "posted"))),
  );

  await inviteMechanic(context, dispatcher, unfilledJob.id, {
    mechanicId: newMechanic.id,
  });
}

async function seedReportedReview(
  context: SeedContext,
  { topRatedMechanic }: Members,
): Promise<void> {
  const lowestReview = getFirstRow(
    await context.db
      .select()
      .from(reviews)
      .where(eq(reviews.mechanicId, topRatedMechanic.id))
      .orderBy(reviews.stars, desc(reviews.createdAt)),
  );

  await reportReview(
    context,
    topRatedMechanic,
    lowestReview.jobId,
    "I think this review was meant for another job.",
  );
}

export async function seedModeration(
  context: SeedContext,
  members: Members,
): Promise<void> {
  await seedSuspendedOperator(context, members);
  await seedInvitation(context, members);
  await seedReportedReview(context, members);
}
