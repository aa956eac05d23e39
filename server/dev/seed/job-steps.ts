import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import type { z } from "zod";
import type { Actor } from "../../src/modules/auth/authenticate-user.ts";
import { changeJobStatus } from "../../src/modules/jobs/change-job-status.ts";
import { postJob } from "../../src/modules/jobs/post-job.ts";
import { postJobSchema } from "../../src/modules/jobs/schemas.ts";
import { getJob } from "../../src/modules/jobs/view/get-job.ts";
import { MINUTE_MS } from "../../src/utils/time.ts";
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
