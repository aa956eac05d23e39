import type { Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import { getAirport } from "../../services/airports/find-airport.ts";
import { getJobState } from "../../services/jobs/get-job-state.ts";
import { getJobWithRates } from "../../services/pricing/get-job-with-rates.ts";
import { describeActivity, type ActivityScope } from "./describe-activity.ts";
import { listEventRows } from "./list-event-rows.ts";
import type { Activity, ActivityItem } from "./schemas.ts";

/** Oldest first. Only the mechanic's list stops at the start of this job in its replacement chain. */
async function listActivityItems(
  db: Database,
  scope: ActivityScope,
): Promise<ActivityItem[]> {
  const { job, viewer } = scope;
  const events = await listEventRows(db, job.id);
  const items = events.flatMap((event): ActivityItem[] => {
    const description = describeActivity(event, scope);
    if (!description) {
      return [];
    }

    const { id, payload, occurredAt } = event;
    const { text, note = null } = description;
    return [{ id, type: payload.type, occurredAt, text, note }];
  });

  if (job.previousJobId === null || viewer.role === "mechanic") {
    return items;
  }

  const previousJob = await getJobState(db, job.previousJobId);
  const previousItems = await listActivityItems(db, {
    ...scope,
    job: previousJob,
  });
  return [...previousItems, ...items];
}

export async function getActivity(
  db: Database,
  viewer: Actor,
  jobId: string,
): Promise<Activity> {
  const { job, rates } = await getJobWithRates(db, jobId, viewer);
  const airport = await getAirport(db, job.airportIcao);

  const items = await listActivityItems(db, { job, rates, airport, viewer });
  items.sort(
    (first, second) =>
      second.occurredAt.getTime() - first.occurredAt.getTime() ||
      second.id - first.id,
  );
  return { items };
}
