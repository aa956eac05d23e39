import { context, paymentProcessor } from "../support/test-server.ts";

/** `ledger` is the money that the processor moved, and `operations` is the server's record of it. */
const COMMON_TABLES = `
  ledger as (
    select * from json_to_recordset($1) as entry (id uuid, type text, "amountCents" bigint)
  ),
  operations (id, type, amount_cents, is_succeeded, is_pending) as (
    select id, 'charge', total_cents, status in ('captured', 'refunded'), status = 'pending' from payments
    union all
    select refunds.id, 'refund', total_cents, refunds.status = 'refunded', refunds.status = 'pending'
    from refunds join payments on payments.id = payment_id
    union all
    select id, 'payout', amount_cents, status = 'sent', status = 'scheduled' and sending_started_at is not null
    from payouts
  )`;

/** Each query selects the ids of the rows that violate its invariant. */
const INVARIANTS = {
  "a job has one mechanic": `
    select jobs.id from jobs join quotes on job_id = jobs.id
    where quotes.status = 'hired' and quotes.mechanic_id is distinct from jobs.mechanic_id`,

  "a job has at most one pending change request": `
    select job_id from change_requests where status = 'pending' group by job_id having count(*) > 1`,

  "a job is charged at most once": `
    select job_id from payments join ledger using (id) group by job_id having count(*) > 1`,

  "a payment is refunded at most once": `
    select payment_id from refunds join ledger using (id) group by payment_id having count(*) > 1`,

  "each ledger entry is a succeeded or pending operation of the same amount": `
    select id from ledger left join operations using (id, type)
    where (amount_cents = "amountCents" and (is_succeeded or is_pending)) is not true`,

  "each succeeded operation is in the ledger": `
    select id from operations where is_succeeded and id not in (select id from ledger)`,

  "a payout equals the nets that it carries, and a failed payout carries none": `
    select payouts.id from payouts left join payments on payout_id = payouts.id
    group by payouts.id
    having coalesce(sum(mechanic_net_cents), 0) <> case payouts.status when 'failed' then 0 else amount_cents end`,

  "a net is held only while its mechanic has no payout account": `
    select id from payments join mechanic_profiles on user_id = mechanic_id
    where payments.status = 'captured' and payout_id is null and payout_account_id is not null`,
};

const VIOLATIONS_QUERY = `with ${COMMON_TABLES} ${Object.entries(INVARIANTS)
  .map(
    ([name, query]) =>
      `select '${name}' as invariant, id from (${query}) as violation (id)`,
  )
  .join(" union all ")}`;

/** Returns an `{ invariant, id }` for each violation. Call it while no processor call is in progress. */
export async function findInvariantViolations() {
  const succeededEntries = [...paymentProcessor.ledger]
    .filter(([, entry]) => entry.result.outcome === "succeeded")
    .map(([id, entry]) => ({ id, ...entry }));

  const { rows } = await context.pool.query({
    name: "find_invariant_violations",
    text: VIOLATIONS_QUERY,
    values: [JSON.stringify(succeededEntries)],
  });
  return rows;
}

/** The net of each captured or refunded payment, with its state: held, scheduled, sending, sent or reversed. */
export async function listEarnings() {
  const { rows } = await context.pool.query(`
    select job_id as "jobId", mechanic_net_cents as "netCents", case
        when payout_id is null and payments.status = 'captured' then 'held'
        when payout_id is null then 'reversed'
        when payouts.status = 'scheduled' and sending_started_at is not null then 'sending'
        else payouts.status::text
      end as state
    from payments left join payouts on payouts.id = payout_id
    where payments.status in ('captured', 'refunded')`);
  return rows;
}
