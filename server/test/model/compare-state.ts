import { expect } from "vitest";
import { fetchEarnings, fetchPayouts } from "../factories/payouts.ts";
import { context } from "../support/test-server.ts";
import { listEarnings } from "./invariants.ts";
import {
  calculateEarnedCents,
  deductRefundShares,
  hasPendingChange,
} from "./model.ts";

/** The states that a net can have one command later. It is reversed when refunds have left none of it. */
const NEXT_EARNING_STATES = {
  unpaid: ["direct", "held", "scheduled"],
  direct: ["direct"],
  held: ["held", "scheduled", "reversed"],
  scheduled: ["scheduled", "sending", "sent", "reversed"],
  sending: ["sending", "sent", "scheduled", "reversed"],
  sent: ["sent"],
  reversed: ["reversed"],
};

const JOBS_QUERY = `
  select id, status, mechanic_id as "mechanicId", next_job_id as "nextJobId", parts_cents as "partsCents",
    coalesce(budget_cents, hours_tenths * rate_cents / 10) + callout_cents as "serviceCents",
    exists (select from change_requests where job_id = jobs.id and status = 'pending') as "hasPendingChange",
    (select status from payments where job_id = jobs.id order by created_at desc limit 1) as "paymentStatus",
    (select total_cents from payments where job_id = jobs.id order by created_at desc limit 1) as "paymentCents"
  from jobs order by id`;

/** The model's price changes only by an operator's command, so this also detects an unapproved rise. */
export async function compareJobs(model) {
  const { rows } = await context.pool.query({
    name: "list_model_jobs",
    text: JOBS_QUERY,
  });

  expect(rows).toEqual(
    model.jobs
      .toSorted((first, second) => first.id.localeCompare(second.id))
      .map((job) => ({
        id: job.id,
        status: job.status,
        mechanicId: job.mechanic && job.mechanic.id,
        nextJobId: job.replacement && job.replacement.id,
        serviceCents: job.serviceCents,
        partsCents: job.partsCents,
        hasPendingChange: hasPendingChange(job),
        paymentStatus: job.lastPayment && job.lastPayment.status,
        paymentCents: job.lastPayment && job.lastPayment.totalCents,
      })),
  );
}

/** Checks that each paid job has the expected net in an allowed state, and stores that state in the model. */
export async function trackEarnings(model) {
  const earnings = await listEarnings();

  for (const job of model.jobs.filter(({ status }) => status === "paid")) {
    const jobEarnings = earnings.filter(({ jobId }) => jobId === job.id);
    expect(jobEarnings).toHaveLength(1);

    const [{ state, netCents }] = jobEarnings;
    expect(state).toBeOneOf(NEXT_EARNING_STATES[job.earningState]);
    job.earningState = state;
    deductRefundShares(job);
    expect(netCents).toBe(calculateEarnedCents(job));
  }
}

/** Checks that the API lists each of the mechanic's nets once, and omits a reversed one. */
export async function compareListedEarnings(model, mechanic) {
  const { heldJobs } = await fetchEarnings(mechanic);
  const payouts = await fetchPayouts(mechanic);

  const listedEarnings = [
    ...heldJobs.map((job) => `${job.jobId} ${job.mechanicNetCents} held`),
    ...payouts.flatMap(({ jobs, status, isSending }) =>
      jobs.map(
        (job) =>
          `${job.jobId} ${job.mechanicNetCents} ${isSending ? "sending" : status}`,
      ),
    ),
  ];
  const expectedEarnings = model.jobs
    .filter((job) => job.mechanic === mechanic)
    .filter(
      (job) => !["unpaid", "direct", "reversed"].includes(job.earningState),
    )
    .map((job) => `${job.id} ${calculateEarnedCents(job)} ${job.earningState}`);

  expect(listedEarnings.sort()).toEqual(expectedEarnings.sort());
}

/** Every state that a stored row has now, such as "payouts:sent". */
export async function listStoredStates() {
  const tableNames = [
    "jobs",
    "quotes",
    "change_requests",
    "payments",
    "refunds",
    "payouts",
    "mechanic_profiles",
  ];
  const { rows } = await context.pool.query({
    name: "list_stored_states",
    text: tableNames
      .map((name) => `select '${name}:' || status as state from ${name}`)
      .join(" union "),
  });
  return rows.map((row) => row.state);
}
