import { createApprovedMechanic } from "./accounts";
import {
  advanceJob,
  createHiredJob,
  createPostedOpenJob,
  offerQuote,
} from "./jobs";

/** A job hired for $650 before any discount, and advanced to `status`. */
export async function createHiredJobInStatus(server, status, values = {}) {
  const scenario = await advanceJob(
    await createHiredJob(server, values),
    status,
  );

  await server.waitForIdleQueue();
  return scenario;
}

/** An operator who has paid one job, and that job's mechanic. */
export async function createRepeatCustomer(server) {
  const { operator, mechanic } = await createHiredJobInStatus(server, "paid");
  return { operator, mechanic };
}

/** An open job with one $650 quote from Dana Ortiz. */
export async function createQuotedJob(server) {
  const mechanic = await createApprovedMechanic(server);
  const { job, operator } = await createPostedOpenJob(server);
  const quote = await offerQuote(mechanic, job);

  await server.waitForIdleQueue();
  return { job, operator, mechanic, quote };
}

/** Shares a position 12 miles southwest of KDEN. */
export async function sharePosition(mechanic, job) {
  await mechanic.api.put(`/jobs/${job.id}/location-sharing`, { enabled: true });
  await mechanic.api.put(`/jobs/${job.id}/location`, {
    lat: 39.78,
    lng: -104.873,
  });
}
