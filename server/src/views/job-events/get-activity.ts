import type { Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import { getAirport } from "../../services/airports/find-airport.ts";
import { getJobWithRates } from "../../services/pricing/get-job-with-rates.ts";
import { describeActivity } from "./describe-activity.ts";
import { listEventRows } from "./list-event-rows.ts";
import type { Activity, ActivityItem } from "./schemas.ts";

/** Oldest first. Only the mechanic's list stops at the start of this job in its replacement chain. */
async function listActivityItems(
  db: Database,
  viewer: Actor,
  jobId: string,
): Promise<ActivityItem[]> {
  const { job, rates } = await getJobWithRates(db, jobId, viewer);
  const airport = await getAirport(db, job.airportIcao);

  const events = await listEventRows(db, job.id);
  const items = events.flatMap((event): ActivityItem[] => {
    const description = describeActivity(event, {
      job,
      rates,
      airport,
      viewer,
    });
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

  const previousItems = await listActivityItems(db, viewer, job.previousJobId);
  return [...previousItems, ...items];
}

export async function getActivity(
  db: Database,
  viewer: Actor,
  jobId: string,
): Promise<Activity> {
  const items = await listActivityItems(db, viewer, jobId);
  items.sort(
    (first, second) =>
      second.occurredAt.getTime() - first.occurredAt.getTime() ||
      second.id - first.id,
  );
  return { items };
}
