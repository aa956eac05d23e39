import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { jobEvents } from "../../db/schema/job-events.ts";

/** A subquery for the member who submitted a payment. It yields null for an automatic charge. */
export function selectPayerId(
  jobId: SQLWrapper | string,
  paymentId: SQLWrapper | string,
): SQL<string | null> {
  return sql`(
    select starts.actor_id from ${jobEvents} as starts
    where starts.job_id = ${jobId} and starts.payload ->> 'type' = 'payment_started'
      and (starts.payload ->> 'paymentId')::uuid = ${paymentId}
  )`;
}
