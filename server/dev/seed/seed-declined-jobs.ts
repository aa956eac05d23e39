import { declineJob } from "../../src/modules/jobs/decline-job.ts";
import { editJob } from "../../src/modules/jobs/edit-job.ts";
import { withdrawQuote } from "../../src/modules/quotes/withdraw-quote.ts";
import { MINUTE_MS } from "../../src/utils/time.ts";
import { offerSampleQuote, postSampleJob } from "./job-steps.ts";
import type { Members } from "./seed-accounts.ts";
import { setClockBack, type SeedContext } from "./seed-context.ts";

async function seedDeclinedJob(
  context: SeedContext,
  { schoolOperator, topRatedMechanic, newMechanic }: Members,
): Promise<void> {
  setClockBack(context, 25 * MINUTE_MS);
  const jobId = await postSampleJob(context, schoolOperator, {
    tailNumber: "N5274K",
    aircraftType: "Cessna 152",
    airportIcao: "KAPA",
    urgency: "today",
    budgetCents: 150_00,
    problem: "The nose strut is flat.",
  });

  await declineJob(context, topRatedMechanic, jobId, {
    reason: "budget_too_low",
  });
  await declineJob(context, newMechanic, jobId, { reason: "budget_too_low" });
}

async function seedEditedJob(
  context: SeedContext,
  { schoolOperator, topRatedMechanic }: Members,
): Promise<void> {
  setClockBack(context, 55 * MINUTE_MS);
  const jobId = await postSampleJob(context, schoolOperator, {
    tailNumber: "N8190W",
    aircraftType: "Piper Archer",
    airportIcao: "KBJC",
    urgency: "today",
    problem: "The alternator light stays on.",
  });
  const quoteId = await offerSampleQuote(context, topRatedMechanic, jobId, {
    arrivalMinutes: 120,
    hours: 1,
    rateCents: 120_00,
    calloutCents: 100_00,
    partsLines: [],
  });

  await editJob(context, schoolOperator, jobId, {
    problem: "The alternator light stays on, and its belt has come off.",
  });
  await withdrawQuote(context, topRatedMechanic, quoteId);
}

/** A budget that mechanics passed on, and an edited job whose quote was withdrawn. */
export async function seedDeclinedJobs(
  context: SeedContext,
  members: Members,
): Promise<void> {
  await seedEditedJob(context, members);
  await seedDeclinedJob(context, members);
}
