import { context, paymentProcessor } from "../support/test-server.ts";

/** `ledger` is the money that the processor moved, and `operations` is the server's record of it. */
const COMMON_TABLES = `
  ledger as (
    select * from json_to_recordset($1) as entry (id uuid, type text, "amountCents" bigint, "isReturned" boolean)
  ),
  operations (id, type, amount_cents, is_succeeded, is_pending) as (
    select id, 'charge', total_cents, status in ('captured', 'refunded'), status = 'pending' from payments
    where method = 'card'
    union all
    select id, 'refund', amount_cents, status = 'refunded', status = 'pending' from refunds
    union all
    select id, 'payout', amount_cents, status = 'sent' or failure_reason is not distinct from 'returned',
      status = 'scheduled' and sending_started_at is not null
    from payouts
  ),
  refund_totals as (
    select payment_id as id, sum(amount_cents) as refunded_cents, sum(mechanic_share_cents) as share_cents
    from refunds where status = 'refunded' group by payment_id
  )`;

/** Each query selects the ids of the rows that violate its invariant. */
const INVARIANTS = {
  "a job has one mechanic": `
    select jobs.id from jobs join quotes on job_id = jobs.id
    where quotes.status = 'hired' and quotes.mechanic_id is distinct from jobs.mechanic_id`,

  "a job and its replacement refer to each other": `
    select jobs.id from jobs left join jobs as replacements on replacements.previous_job_id = jobs.id
    where jobs.next_job_id is distinct from replacements.id`,

  "a job that its mechanic cancelled has a replacement": `
    select id from jobs where cancelled_by = 'mechanic' and next_job_id is null`,

  "a mechanic who left a chain has no later job or alert in it": `
    select id from jobs where mechanic_id = any(former_mechanic_ids) or exists (
      select from notifications where job_id = jobs.id and user_id = any(former_mechanic_ids))`,

  "a matched job has a promised arrival": `
    select id from jobs where matched_at is not null and (eta_at is null or first_eta_at is null)`,

  "a mechanic has at most three AOG jobs before working": `
    select mechanic_id from jobs where urgency = 'aog_now' and status in ('matched', 'en_route')
    group by mechanic_id having count(*) > 3`,

  "only the assigned mechanic has a conversation that continues after the match": `
    select messages.id from messages join jobs on jobs.id = job_id
    where messages.mechanic_id <> jobs.mechanic_id and sent_at > matched_at`,

  "a job has at most one pending change request": `
    select job_id from change_requests where status = 'pending' group by job_id having count(*) > 1`,

  "a job is charged at most once": `
    select job_id from payments join ledger using (id) group by job_id having count(*) > 1`,

  "the processor refunds at most the total of a payment": `
    select payments.id from payments join refunds on payment_id = payments.id join ledger on ledger.id = refunds.id
    group by payments.id having sum("amountCents") > total_cents`,

  "a payment is refunded when all of it is, and its shares then equal its net": `
    select id from payments left join refund_totals using (id)
    where (status = 'refunded') <> coalesce(refunded_cents = total_cents and share_cents = mechanic_net_cents, false)`,

  "each ledger entry is a succeeded or pending operation of the same amount": `
    select id from ledger left join operations using (id, type)
    where (amount_cents = "amountCents" and (is_succeeded or is_pending)) is not true`,

  "each succeeded operation is in the ledger": `
    select id from operations where is_succeeded and id not in (select id from ledger)`,

  "a captured payment has a credit of its net, and no other payment has one": `
    select payments.id from payments left join earning_entries on payment_id = payments.id and refund_id is null
    where amount_cents is distinct from case when status in ('captured', 'refunded') then mechanic_net_cents end`,

  "a debit is the share of a succeeded refund": `
    select refunds.id from earning_entries join refunds on refunds.id = refund_id
    where status <> 'refunded' or earning_entries.amount_cents <> -mechanic_share_cents`,

  "unsent earnings bear the share of every refund": `
    select payments.id from payments join refund_totals using (id)
    join earning_entries on payment_id = payments.id left join payouts on payouts.id = payout_id
    where sending_started_at is null
    group by payments.id, share_cents having sum(earning_entries.amount_cents) <> mechanic_net_cents - share_cents`,

  "the entries of a payment are in one payout": `
    select payment_id from (select distinct payment_id, payout_id from earning_entries) as pairs
    group by payment_id having count(*) > 1`,

  "a payout equals the entries that it carries, and a failed payout carries none": `
    select payouts.id from payouts left join earning_entries on payout_id = payouts.id
    group by payouts.id
    having coalesce(sum(earning_entries.amount_cents), 0) <> case status when 'failed' then 0 else payouts.amount_cents end`,

  "funds are held only while their mechanic has no payout account": `
    select user_id from earning_entries join mechanic_profiles on user_id = mechanic_id
    where payout_id is null and not is_paid_directly and payout_account_id is not null
    group by user_id having sum(amount_cents) <> 0`,

  "a payout is returned only if the bank returned it": `
    select id from payouts left join ledger using (id) where failure_reason = 'returned' and "isReturned" is not true`,

  "a direct payment has no fee, discount or payout": `
    select payments.id from payments join earning_entries on payment_id = payments.id
    where (method = 'direct') <> is_paid_directly
      or (is_paid_directly and (platform_fee_cents <> 0 or discount_cents <> 0 or payout_id is not null))`,

  "only a job with a card on file is charged automatically": `
    select jobs.id from payments join jobs on jobs.id = job_id where is_automatic and not is_backed_by_card`,

  "a level counts the captured payments with $100 of labor and call-out": `
    select user_id from mechanic_profiles where completed_jobs <> (
      select count(*) from payments
      where mechanic_id = user_id and status = 'captured' and labour_cents + callout_cents >= 10000)`,
  "a suspended account has no job that is still posted": `
    select jobs.id from jobs join operator_accounts on operator_accounts.id = operator_id
    where status = 'posted' and suspend_reason is not null`,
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

/** The sum of each job's earning entries, with its state: direct, held, scheduled, sending, sent or reversed. */
export async function listEarnings() {
  const { rows } = await context.pool.query({
    name: "list_model_earnings",
    text: `
    select job_id as "jobId", sum(earning_entries.amount_cents)::integer as "netCents", case
        when sum(earning_entries.amount_cents) = 0 then 'reversed'
        when bool_or(is_paid_directly) then 'direct'
        when payouts.id is null then 'held'
        when status = 'scheduled' and sending_started_at is not null then 'sending'
        else status::text
      end as state
    from earning_entries left join payouts on payouts.id = payout_id
    group by job_id, payouts.id`,
  });
  return rows;
}
