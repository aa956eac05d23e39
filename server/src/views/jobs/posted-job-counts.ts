import { sql } from "drizzle-orm";
import { z } from "zod";
import { jobDeclines } from "../../db/schema/declines.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { conversations } from "../../db/schema/messages.ts";
import { quotes } from "../../db/schema/quotes.ts";
import { declineReasonSchema } from "../../domain/jobs/schemas.ts";
import { LIMITS } from "../../limits.ts";

export const declineCountSchema = z
  .object({ reason: declineReasonSchema, count: z.int() })
  .meta({ id: "DeclineCount" });

type DeclineCount = z.output<typeof declineCountSchema>;

/** The operator knows a mechanic who quoted or asked by name, and could match their departure to a new count. */
const isDeclineAnonymous = sql`not exists (
  select from ${quotes} where ${quotes.jobId} = ${jobDeclines.jobId} and ${quotes.mechanicId} = ${jobDeclines.mechanicId}
) and not exists (
  select from ${conversations} where ${conversations.jobId} = ${jobDeclines.jobId} and ${conversations.mechanicId} = ${jobDeclines.mechanicId}
)`;

/** For a query on `jobs` with the parameter `canViewDeclines`. Neither is counted once the job has left "posted". */
export const postedJobCountSelection = {
  declineCounts: sql<
    DeclineCount[]
  >`case when ${jobs.status} = 'posted' and ${sql.placeholder("canViewDeclines")} then to_json(array(
    select json_build_object('reason', ${jobDeclines.reason}, 'count', count(*)) from ${jobDeclines}
    where ${jobDeclines.jobId} = ${jobs.id} and ${isDeclineAnonymous}
    group by ${jobDeclines.reason} order by count(*) desc, ${jobDeclines.reason}
  )) else '[]' end`,
  operatorPaidJobCount: sql<
    number | null
  >`case when ${jobs.status} = 'posted' then (
    select count(*)::integer from (
      select from ${jobs} as paid_jobs
      where paid_jobs.operator_id = ${jobs.operatorId} and paid_jobs.status = 'paid'
      limit ${sql.raw(String(LIMITS.maxCountedPaidJobs))}
    ) as counted_jobs
  ) end`,
};
