import { randomUUID } from "node:crypto";
import { decideChange } from "../../src/modules/change-requests/decide-change.ts";
import { requestChange } from "../../src/modules/change-requests/request-change.ts";
import { hireQuote } from "../../src/modules/quotes/hire-quote.ts";
import { pauseJob } from "../../src/modules/visits/pause-job.ts";
import { addMilliseconds, DAY_MS, HOUR_MS } from "../../src/utils/time.ts";
import {
  advanceToWorking,
  offerSampleQuote,
  postSampleJob,
} from "./job-steps.ts";
import { AIRCRAFT } from "./sample-jobs.ts";
import type { Members } from "./seed-accounts.ts";
import { setClockBack, type SeedContext } from "./seed-context.ts";

/** A job with an approved itemized change that is waiting for its parts. */
export async function seedSecondVisit(
  context: SeedContext,
  { schoolOperator: operator, topRatedMechanic: mechanic }: Members,
): Promise<void> {
  setClockBack(context, 5 * HOUR_MS);
  const jobId = await postSampleJob(context, operator, {
    ...AIRCRAFT.seminole,
    tailNumber: "N418PS",
    airportIcao: "KAPA",
    problem: "Right alternator drops offline above 2,000 rpm.",
  });
  const quoteId = await offerSampleQuote(context, mechanic, jobId, {
    arrivalMinutes: 30,
    hours: 2,
    rateCents: 120_00,
    calloutCents: 100_00,
    partsLines: [{ description: "Alternator belt", amountCents: 48_00 }],
    note: "If the belt is not the cause, I will send a change request.",
  });
  await hireQuote(context, operator, quoteId);
  await advanceToWorking(context, mechanic, jobId);

  const change = await requestChange(context, mechanic, jobId, {
    clientId: randomUUID(),
    addHours: 1.5,
    addCalloutCents: 100_00,
    addPartsCents: 0,
    partsLines: [
      {
        description: "Alternator, overhauled",
        partNumber: "ALY-8420",
        amountCents: 890_00,
      },
      {
        description: "Overnight freight",
        partNumber: null,
        amountCents: 95_00,
      },
    ],
    reason: "The rotor is open when hot. It needs a replacement unit.",
  });
  await decideChange(context, operator, change.id, "approved");
  await pauseJob(context, mechanic, jobId, {
    returnAt: addMilliseconds(context.clock.now(), DAY_MS),
    note: "The unit ships tonight.",
    trackingNumber: "7712 0000 0000",
  });
}
