import { randomUUID } from "node:crypto";
import { replyToReport } from "../../src/modules/incident-reports/reply-to-report.ts";
import { reportIncident } from "../../src/modules/incident-reports/report-incident.ts";
import { MINUTE_MS } from "../../src/utils/time.ts";
import { sendSampleMessage } from "./job-steps.ts";
import type { Members } from "./seed-accounts.ts";
import type { SeedContext } from "./seed-context.ts";

/** One answered question and one unread, on the charter operator's posted job. */
export async function seedQuestions(
  context: SeedContext,
  { charterOperator, topRatedMechanic, newMechanic }: Members,
  jobId: string,
): Promise<void> {
  await sendSampleMessage(context, topRatedMechanic, {
    jobId,
    text: "Is the wheel fairing damaged too?",
  });
  await sendSampleMessage(context, charterOperator, {
    jobId,
    mechanicId: topRatedMechanic.id,
    text: "No, only the tire.",
  });
  await sendSampleMessage(context, newMechanic, {
    jobId,
    text: "Is it a 15x6.00-6? I carry those.",
  });
}

/** An open report with a reply from dispatch, on the flight school's posted job. */
export async function seedReportThread(
  context: SeedContext,
  { schoolOperator, dispatcher }: Members,
  jobId: string,
): Promise<void> {
  context.clock.advanceTime(20 * MINUTE_MS);
  const report = await reportIncident(context, schoolOperator, jobId, {
    clientId: randomUUID(),
    description: "Is anyone close? We need to know whether to book a hotel.",
  });

  context.clock.advanceTime(3 * MINUTE_MS);
  await replyToReport(context, dispatcher, report.id, {
    clientId: randomUUID(),
    text: "We are calling shops in Eagle and Rifle. Which FBO are you at?",
  });
}
