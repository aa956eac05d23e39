import { eq } from "drizzle-orm";
import { getFirstRow } from "../../src/db/database.ts";
import { users } from "../../src/db/schema/users.ts";
import { reinstateMechanic } from "../../src/modules/dispatch/mechanics/reinstate-mechanic.ts";
import { suspendMechanic } from "../../src/modules/dispatch/mechanics/suspend-mechanic.ts";
import { acceptJob } from "../../src/modules/jobs/accept-job.ts";
import { cancelJob } from "../../src/modules/jobs/cancel-job.ts";
import { changeArrival } from "../../src/modules/jobs/change-arrival.ts";
import { addMilliseconds, HOUR_MS, MINUTE_MS } from "../../src/utils/time.ts";
import { getUserView } from "../../src/views/users/get-user-view.ts";
import { TEST_ACCOUNTS } from "./accounts.ts";
import { advanceToWorking, postSampleJob } from "./job-steps.ts";
import { AIRCRAFT } from "./sample-jobs.ts";
import type { Members } from "./seed-accounts.ts";
import { setClockBack, type SeedContext } from "./seed-context.ts";

async function seedUnavailableMechanicJob(
  context: SeedContext,
  { schoolOperator, dispatcher }: Members,
): Promise<void> {
  const { id: mechanicId } = getFirstRow(
    await context.db
      .select()
      .from(users)
      .where(eq(users.email, TEST_ACCOUNTS.suspendedMechanic.email)),
  );
  const mechanic = await getUserView(context, mechanicId);

  setClockBack(context, 2 * HOUR_MS);
  await reinstateMechanic(context, dispatcher, mechanicId);
  const jobId = await postSampleJob(context, schoolOperator, {
    ...AIRCRAFT.skyhawk,
    airportIcao: "KFNL",
    budgetCents: 500_00,
    problem: "The alternator drops offline above 2,000 rpm.",
  });
  await acceptJob(context, mechanic, jobId, {});
  await advanceToWorking(context, mechanic, jobId);

  setClockBack(context, 25 * MINUTE_MS);
  await suspendMechanic(
    context,
    dispatcher,
    mechanicId,
    "The FAA has confirmed that your powerplant rating is suspended.",
  );
}

async function seedReplacedJob(
  context: SeedContext,
  { schoolOperator, certifiedMechanic: mechanic }: Members,
): Promise<void> {
  setClockBack(context, 35 * MINUTE_MS);
  const jobId = await postSampleJob(context, schoolOperator, {
    tailNumber: "N734QB",
    aircraftType: "Cessna 172",
    airportIcao: "KLMO",
    budgetCents: 350_00,
    problem: "Left main tire is flat, and the battery seems dead too.",
  });
  await acceptJob(context, mechanic, jobId, {});

  setClockBack(context, 20 * MINUTE_MS);
  const etaAt = addMilliseconds(context.clock.now(), 2 * HOUR_MS);
  await changeArrival(context, mechanic, jobId, etaAt);

  setClockBack(context, 9 * MINUTE_MS);
  await cancelJob(context, mechanic, jobId, {
    reason: "No tube in that size.",
    repost: true,
  });
}

/** Run it after `seedApplicants`, which creates the suspended mechanic. */
export async function seedReplacements(
  context: SeedContext,
  members: Members,
): Promise<void> {
  await seedUnavailableMechanicJob(context, members);
  await seedReplacedJob(context, members);
}
