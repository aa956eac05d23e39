import { randomUUID } from "node:crypto";
import type { Actor } from "../../src/actor.ts";
import { acceptJob } from "../../src/modules/jobs/accept-job.ts";
import { cancelJob } from "../../src/modules/jobs/cancel-job.ts";
import { expireJobs } from "../../src/modules/jobs/expire-jobs.ts";
import { markInboxRead } from "../../src/modules/notifications/mark-inbox-read.ts";
import { payJob } from "../../src/modules/payments/pay-job.ts";
import { payJobSchema } from "../../src/modules/payments/schemas.ts";
import { sendDuePayouts } from "../../src/modules/payouts/send-due-payouts.ts";
import { reviewJob } from "../../src/modules/reviews/review-job.ts";
import { DAY_MS } from "../../src/utils/time.ts";
import { CAPTURED_CARD_NUMBER } from "../../test/fakes/fake-payment-processor.ts";
import { advanceToDone, postSampleJob } from "./job-steps.ts";
import { AIRCRAFT, PAST_REPAIRS, type PastRepair } from "./sample-jobs.ts";
import type { Members } from "./seed-accounts.ts";
import { setClockBack, type SeedContext } from "./seed-context.ts";

const HISTORY_DURATION_MS = 38 * DAY_MS;

async function seedPaidJob(
  context: SeedContext,
  operator: Actor,
  mechanic: Actor,
  repair: PastRepair,
): Promise<void> {
  const jobId = await postSampleJob(context, operator, repair.job);
  const { price } = await acceptJob(context, mechanic, jobId, {});
  await advanceToDone(context, mechanic, jobId, repair.workSummary);

  const card = {
    number: CAPTURED_CARD_NUMBER,
    expiryMonth: 8,
    expiryYear: new Date().getFullYear() + 2,
    cvc: "123",
    postalCode: "80112",
  };
  await payJob(
    context,
    operator,
    jobId,
    payJobSchema.parse({
      clientId: randomUUID(),
      expectedTotalCents: price?.totalCents,
      card,
    }),
  );
  await reviewJob(context, operator, jobId, repair.review);
}

/** Spreads `repairs` evenly over the history. */
async function seedWorkHistory(
  context: SeedContext,
  operator: Actor,
  mechanic: Actor,
  repairs: PastRepair[],
): Promise<void> {
  for (const [index, repair] of repairs.entries()) {
    setClockBack(
      context,
      HISTORY_DURATION_MS * (1 - (index + 0.9) / repairs.length),
    );
    await seedPaidJob(context, operator, mechanic, repair);
  }
}

async function seedUnfilledJobs(
  context: SeedContext,
  operator: Actor,
): Promise<void> {
  setClockBack(context, 7 * DAY_MS);
  const cancelledJobId = await postSampleJob(context, operator, {
    ...AIRCRAFT.tbm,
    airportIcao: "KAPA",
    problem: "Ground power will not connect.",
  });
  await cancelJob(context, operator, cancelledJobId, {
    repost: false,
    reason: "The fault was in the power cart.",
  });

  setClockBack(context, 3 * DAY_MS);
  await postSampleJob(context, operator, {
    ...AIRCRAFT.cirrus,
    airportIcao: "K1V6",
    budgetCents: 150_00,
    problem: "Left navigation light is out.",
  });
  context.clock.advanceTime(DAY_MS);
  await expireJobs(context);
}

export async function seedPastJobs(
  context: SeedContext,
  members: Members,
): Promise<void> {
  const { charterOperator, schoolOperator } = members;

  // The flight school has piston aircraft, so it gets the piston repairs.
  const schoolRepairs = [
    AIRCRAFT.skylane,
    AIRCRAFT.skyhawk,
    AIRCRAFT.seminole,
  ].flatMap((aircraft) =>
    PAST_REPAIRS.filter(
      ({ job }) => job.tailNumber === AIRCRAFT.cirrus.tailNumber,
    ).map((repair) => ({ ...repair, job: { ...repair.job, ...aircraft } })),
  );

  await seedWorkHistory(
    context,
    charterOperator,
    members.certifiedMechanic,
    PAST_REPAIRS,
  );
  await seedWorkHistory(context, schoolOperator, members.topRatedMechanic, [
    ...schoolRepairs,
    ...schoolRepairs,
  ]);
  await seedWorkHistory(
    context,
    schoolOperator,
    members.newMechanic,
    schoolRepairs.slice(0, 1),
  );
  await seedUnfilledJobs(context, charterOperator);

  setClockBack(context, 0);
  await sendDuePayouts(context);
  for (const member of Object.values(members)) {
    await markInboxRead(context, member);
  }
}
