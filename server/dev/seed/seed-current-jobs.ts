import { randomUUID } from "node:crypto";
import { requestChange } from "../../src/modules/change-requests/request-change.ts";
import { requestChangeSchema } from "../../src/modules/change-requests/schemas.ts";
import { reportIncident } from "../../src/modules/incident-reports/report-incident.ts";
import { acceptJob } from "../../src/modules/jobs/accept-job.ts";
import { changeJobStatus } from "../../src/modules/jobs/change-job-status.ts";
import { setLocationSharing } from "../../src/modules/locations/set-location-sharing.ts";
import { hireQuote } from "../../src/modules/quotes/hire-quote.ts";
import { HOUR_MS, MINUTE_MS } from "../../src/utils/time.ts";
import {
  advanceToDone,
  advanceToWorking,
  offerSampleQuote,
  postSampleJob,
  sendSampleMessage,
} from "./job-steps.ts";
import { AIRCRAFT } from "./sample-jobs.ts";
import type { Members } from "./seed-accounts.ts";
import {
  setClockBack,
  uploadSamplePhoto,
  type SeedContext,
} from "./seed-context.ts";
import { seedQuestions, seedReportThread } from "./seed-conversations.ts";

async function seedDoneJob(
  context: SeedContext,
  { charterOperator, topRatedMechanic }: Members,
): Promise<void> {
  setClockBack(context, 30 * HOUR_MS);
  const jobId = await postSampleJob(context, charterOperator, {
    ...AIRCRAFT.citation,
    airportIcao: "KBJC",
    budgetCents: 900_00,
    problem: "Crew oxygen pressure dropped 400 psi overnight.",
  });

  await acceptJob(context, topRatedMechanic, jobId, {});
  await advanceToDone(
    context,
    topRatedMechanic,
    jobId,
    "Found a leak at the filler valve. Replaced the seal and serviced the bottle. Pressure held for one hour.",
  );
}

async function seedWorkingJob(
  context: SeedContext,
  { charterOperator, topRatedMechanic: mechanic }: Members,
): Promise<void> {
  setClockBack(context, HOUR_MS);
  const jobId = await postSampleJob(context, charterOperator, {
    ...AIRCRAFT.pilatus,
    airportIcao: "KBJC",
    problem: "Flaps stop at 15 degrees with a FLAPS caution.",
  });
  const quoteId = await offerSampleQuote(context, mechanic, jobId, {
    arrivalMinutes: 40,
    hours: 2.5,
    rateCents: 120_00,
    calloutCents: 100_00,
    partsLines: [],
  });
  await hireQuote(context, charterOperator, quoteId);
  await advanceToWorking(context, mechanic, jobId);

  const photoKey = await uploadSamplePhoto(context, mechanic, "engine");
  await sendSampleMessage(context, mechanic, {
    jobId,
    photoKey,
    text: "The drive motor is fine, but its shaft is worn. I have one in the van.",
  });

  const change = {
    clientId: randomUUID(),
    addHours: 2,
    partsLines: [
      {
        description: "Flex drive shaft",
        partNumber: "945.02.02.205",
        amountCents: 385_00,
      },
    ],
    photoKeys: [await uploadSamplePhoto(context, mechanic, "engine")],
    reason:
      "The left flex drive shaft is worn through. Two panels have to come off to replace it.",
  };
  await requestChange(
    context,
    mechanic,
    jobId,
    requestChangeSchema.parse(change),
  );
}

async function seedOverdueMatchedJob(
  context: SeedContext,
  { charterOperator, newMechanic }: Members,
): Promise<void> {
  setClockBack(context, 100 * MINUTE_MS);
  const jobId = await postSampleJob(context, charterOperator, {
    ...AIRCRAFT.tbm,
    airportIcao: "KCOS",
    urgency: "today",
    problem: "The pilot's seat will not lock on its rails.",
  });
  const quoteId = await offerSampleQuote(context, newMechanic, jobId, {
    arrivalMinutes: 60,
    hours: 1.5,
    rateCents: 110_00,
    calloutCents: 75_00,
    partsLines: [],
  });
  await hireQuote(context, charterOperator, quoteId);

  setClockBack(context, 10 * MINUTE_MS);
  await reportIncident(context, charterOperator, jobId, {
    clientId: randomUUID(),
    description: "The mechanic is half an hour late and has not left yet.",
  });
}

async function seedEnRouteJob(
  context: SeedContext,
  { charterOperator: operator, certifiedMechanic: mechanic }: Members,
): Promise<void> {
  setClockBack(context, 9 * MINUTE_MS);
  const jobId = await postSampleJob(context, operator, {
    ...AIRCRAFT.kingAir,
    airportIcao: "KDEN",
    problem: "Left starter-generator offline on start. Reset did not clear it.",
    photoKeys: [await uploadSamplePhoto(context, operator, "engine")],
    accessNote: "Hangar 3. Ask at the FBO desk for an escort.",
    requiredQualifications: ["drug_testing_program"],
  });

  const partsLines = [{ description: "Brush set", amountCents: 200_00 }];
  const quoteId = await offerSampleQuote(context, mechanic, jobId, {
    arrivalMinutes: 33,
    hours: 3,
    rateCents: 100_00,
    calloutCents: 150_00,
    partsLines,
  });
  await hireQuote(context, operator, quoteId);
  await changeJobStatus(context, mechanic, jobId, { status: "en_route" });
  await sendSampleMessage(context, operator, {
    jobId,
    text: "Can we make a 3 PM departure?",
  });
  await sendSampleMessage(context, mechanic, {
    jobId,
    text: "If it is the brushes, yes. I have a set with me.",
  });

  setClockBack(context, 0);
  await setLocationSharing(context, mechanic, jobId, true);
}

async function seedQuotedJob(
  context: SeedContext,
  members: Members,
): Promise<void> {
  const { charterOperator, topRatedMechanic, newMechanic } = members;
  setClockBack(context, 12 * MINUTE_MS);
  const jobId = await postSampleJob(context, charterOperator, {
    ...AIRCRAFT.cirrus,
    airportIcao: "KAPA",
    urgency: "today",
    problem: "Flat left main tire on the transient ramp.",
    photoKeys: [await uploadSamplePhoto(context, charterOperator, "tire")],
  });

  const partsLines = [{ description: "Tire and tube", amountCents: 310_00 }];
  await offerSampleQuote(context, topRatedMechanic, jobId, {
    arrivalMinutes: 180,
    hours: 1.5,
    rateCents: 120_00,
    calloutCents: 150_00,
    partsLines,
    note: "I bring a jack, so it needs no tow.",
  });
  await offerSampleQuote(context, newMechanic, jobId, {
    arrivalMinutes: 270,
    hours: 1.5,
    rateCents: 110_00,
    calloutCents: 75_00,
    partsLines,
  });
  await seedQuestions(context, members, jobId);
}

async function seedPostedBudgetJobs(
  context: SeedContext,
  members: Members,
): Promise<void> {
  const { schoolOperator } = members;
  setClockBack(context, 42 * MINUTE_MS);
  const unfilledJobId = await postSampleJob(context, schoolOperator, {
    ...AIRCRAFT.skylane,
    airportIcao: "KASE",
    budgetCents: 600_00,
    problem:
      "Starter spins but does not engage. A student and an instructor are stranded.",
  });
  await seedReportThread(context, members, unfilledJobId);

  setClockBack(context, 4 * MINUTE_MS);
  await postSampleJob(context, schoolOperator, {
    ...AIRCRAFT.seminole,
    airportIcao: "KBDU",
    budgetCents: 800_00,
    problem: "No green light for the nose gear. The bulb tests good.",
  });
}

/** One job in each active status, including several that need attention on the dispatchers' Board. */
export async function seedCurrentJobs(
  context: SeedContext,
  members: Members,
): Promise<void> {
  await seedDoneJob(context, members);
  await seedOverdueMatchedJob(context, members);
  await seedWorkingJob(context, members);
  await seedQuotedJob(context, members);
  await seedPostedBudgetJobs(context, members);
  await seedEnRouteJob(context, members);
}
