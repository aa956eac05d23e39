import { randomUUID } from "node:crypto";
import { createApprovedMechanic } from "./accounts";

export const NO_SHOW_REPORT =
  "The mechanic has not arrived and does not answer the phone.";

export function reportIncident(reporter, job, description = NO_SHOW_REPORT) {
  return reporter.api.post(`/jobs/${job.id}/incident-reports`, {
    clientId: randomUUID(),
    description,
  });
}

export async function createSuspendedMechanic(
  server,
  { dispatcher, ...application },
) {
  const mechanic = await createApprovedMechanic(server, {
    dispatcher,
    ...application,
  });
  await dispatcher.api.post(`/dispatch/mechanics/${mechanic.id}/suspend`, {
    reason: "Two no-shows in one week.",
  });

  return mechanic;
}

/** An approved mechanic who has since declared an Inspection Authorization. */
export async function createMechanicWithPendingQualification(server, options) {
  const mechanic = await createApprovedMechanic(server, options);
  await mechanic.api.patch("/mechanic/profile", {
    qualifications: ["inspection_authorization"],
  });

  return mechanic;
}
