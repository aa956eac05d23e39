import { inArray } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { incidentReplies } from "../../db/schema/incident-reports.ts";
import type { IncidentReport } from "./schemas.ts";

/** A dispatcher speaks for Rampside, so a reply does not say which one wrote it. */
export async function addReplies(
  db: Database,
  reports: Omit<IncidentReport, "replies">[],
): Promise<IncidentReport[]> {
  if (reports.length === 0) {
    return [];
  }

  const reportIds = reports.map(({ id }) => id);
  const replies = await db
    .select()
    .from(incidentReplies)
    .where(inArray(incidentReplies.reportId, reportIds))
    .orderBy(incidentReplies.sequence);

  return reports.map((report) => ({
    ...report,
    replies: replies
      .filter(({ reportId }) => reportId === report.id)
      .map((reply) => ({
        ...reply,
        isFromDispatch: reply.authorId !== report.reporterId,
      })),
  }));
}
