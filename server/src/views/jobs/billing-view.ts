import { z } from "zod";
import type { Actor } from "../../actor.ts";
import {
  AUTOMATIC_CHARGE_STATUSES,
  findAutomaticCharge,
  type AutomaticCharge,
} from "../../domain/jobs/billing.ts";
import type { JobState } from "../../domain/jobs/job-state.ts";

const automaticChargeSchema = z
  .object({
    status: z
      .enum(AUTOMATIC_CHARGE_STATUSES)
      .meta({ id: "AutomaticChargeStatus" }),
    dueAt: z
      .date()
      .describe(
        "A held charge is made once this time has passed and the hold has ended",
      ),
  })
  .meta({ id: "AutomaticCharge" });

/** The fields of `Job` that say how it is paid. */
export const billingShape = {
  isPaidDirectly: z
    .boolean()
    .describe(
      "The operator pays the mechanic outside Rampside, with no fee or discount",
    ),
  hasCardOnFile: z
    .boolean()
    .describe(
      "The account's card on file is charged automatically for this job",
    ),
  automaticCharge: automaticChargeSchema
    .or(z.null())
    .describe(
      "Null unless the job is done, has a card on file and has no payment under way. A mechanic gets null unless it was declined",
    ),
  confirmationUrl: z
    .string()
    .nullable()
    .describe(
      "Where the cardholder confirms the pending charge. Null unless the caller may confirm_charge",
    ),
};

/** A hold would reveal the operator's report, so a mechanic sees only a decline. */
export function createAutomaticChargeView(
  job: JobState,
  viewer: Actor,
): AutomaticCharge | null {
  const charge = findAutomaticCharge(job);
  return viewer.role === "mechanic" && charge?.status !== "declined"
    ? null
    : charge;
}
