import { and, desc, eq, getTableColumns, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  createPage,
  getCreationCursor,
  getPageParameters,
  isBeforeCursor,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from "../../db/pagination.ts";
import { createNotFoundError } from "../../errors.ts";
import { users } from "../../db/schema/users.ts";
import { addReplies } from "./add-replies.ts";
import type { IncidentReport } from "./schemas.ts";
import { incidentReports } from "../../db/schema/incident-reports.ts";

/** Newest first. */
function selectIncidentReports(db: Database, condition: SQL | undefined) {
  return db
    .select({
      ...getTableColumns(incidentReports),
      reporterName: users.displayName,
    })
    .from(incidentReports)
    .innerJoin(users, eq(users.id, incidentReports.reporterId))
    .where(condition)
    .orderBy(desc(incidentReports.createdAt), desc(incidentReports.id));
}

export function isReportedBy(
  jobId: string,
  reporterId: string,
): SQL | undefined {
  return and(
    eq(incidentReports.jobId, jobId),
    eq(incidentReports.reporterId, reporterId),
  );
}

export async function getIncidentReport(
  db: Database,
  reportId: string,
): Promise<IncidentReport> {
  const rows = await selectIncidentReports(
    db,
    eq(incidentReports.id, reportId),
  );
  const [report] = await addReplies(db, rows);
  if (!report) {
    throw createNotFoundError("Report");
  }

  return report;
}

export async function listJobIncidentReports(
  db: Database,
  jobId: string,
): Promise<IncidentReport[]> {
  const rows = await selectIncidentReports(
    db,
    eq(incidentReports.jobId, jobId),
  );
  return addReplies(db, rows);
}

export async function listOwnIncidentReports(
  db: Database,
  reporterId: string,
  jobId: string,
  pageQuery: PageQuery,
): Promise<Page<IncidentReport>> {
  const condition = and(
    isReportedBy(jobId, reporterId),
    isBeforeCursor(incidentReports.createdAt, incidentReports.id),
  );
  const rows = await selectIncidentReports(db, condition)
    .limit(rowLimitPlaceholder)
    .execute(getPageParameters(pageQuery));

  return createPage(
    await addReplies(db, rows),
    pageQuery.limit,
    getCreationCursor,
  );
}
