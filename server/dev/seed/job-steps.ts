import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import type { z } from "zod";
import { recordJobView } from "../../src/modules/alerts/record-job-view.ts";
import type { Actor } from "../../src/actor.ts";
import { changeJobStatus } from "../../src/modules/jobs/change-job-status.ts";
import { postJob } from "../../src/modules/jobs/post-job.ts";
import { postJobSchema } from "../../src/modules/jobs/schemas.ts";
import { getJob } from "../../src/views/jobs/get-job.ts";
import { sendMessageSchema } from "../../src/modules/messages/schemas.ts";
import { markChatRead } from "../../src/modules/messages/mark-chat-read.ts";
import { sendMessage } from "../../src/modules/messages/send-message.ts";
import { offerQuote } from "../../src/modules/quotes/offer-quote.ts";
import { offerQuoteSchema } from "../../src/modules/quotes/schemas.ts";
import { addMilliseconds, MINUTE_MS } from "../../src/utils/time.ts";
import type { SeedContext } from "./seed-context.ts";

const ALERT_POLL_INTERVAL_MS = 5;

type JobValues = Partial<z.input<typeof postJobSchema>>;

/** Posts a job, open for quotes unless it has a budget, and resolves to its id once its alerts are sent. */
export async function postSampleJob(
  context: SeedContext,
  operator: Actor,
  values: JobValues,
): Promise<string> {
  const mode = values.budgetCents === undefined ? "open" : "budget";
  const { id } = await postJob(
    context,
    operator,
    postJobSchema.parse({
      clientId: randomUUID(),
      urgency: "aog_now",
      mode,
      ...values,
    }),
  );

  while ((await getJob(context, operator, id)).isAlertPending) {
    await setTimeout(ALERT_POLL_INTERVAL_MS);
  }

  context.clock.advanceTime(3 * MINUTE_MS);
  return id;
}

export async function advanceToWorking(
  context: SeedContext,
  mechanic: Actor,
  jobId: string,
): Promise<void> {
  await changeJobStatus(context, mechanic, jobId, { status: "en_route" });
  context.clock.advanceTime(35 * MINUTE_MS);
  await changeJobStatus(context, mechanic, jobId, { status: "working" });
}

export async function advanceToDone(
  context: SeedContext,
  mechanic: Actor,
  jobId: string,
  workSummary: string,
): Promise<void> {
  await advanceToWorking(context, mechanic, jobId);
  context.clock.advanceTime(110 * MINUTE_MS);
  await changeJobStatus(context, mechanic, jobId, {
    status: "done",
    workSummary,
    repairOutcome: "repaired",
  });
}

type QuoteValues = Omit<
  z.input<typeof offerQuoteSchema>,
  "clientId" | "etaAt"
> & { arrivalMinutes: number };

/** Resolves to the quote's id. */
export async function offerSampleQuote(
  context: SeedContext,
  mechanic: Actor,
  jobId: string,
  { arrivalMinutes, ...values }: QuoteValues,
): Promise<string> {
  await recordJobView(context, mechanic, jobId);

  const etaAt = addMilliseconds(
    context.clock.now(),
    arrivalMinutes * MINUTE_MS,
  ).toISOString();
  return (
    await offerQuote(
      context,
      mechanic,
      jobId,
      offerQuoteSchema.parse({ clientId: randomUUID(), etaAt, ...values }),
    )
  ).id;
}

/** The sender reads the chat first, as opening it in the app does. */
export async function sendSampleMessage(
  context: SeedContext,
  sender: Actor,
  message: {
    jobId: string;
    mechanicId?: string;
    text: string;
    photoKey?: string;
  },
): Promise<void> {
  const { jobId, mechanicId } = message;

  context.clock.advanceTime(MINUTE_MS);
  await markChatRead(context, sender, jobId, { mechanicId });
  await sendMessage(
    context,
    sender,
    sendMessageSchema.parse({ clientId: randomUUID(), ...message }),
  );
}
