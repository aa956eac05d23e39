import { eq, getTableColumns, sql } from "drizzle-orm";
import { expect, it } from "vitest";
import {
  packColumns,
  packJoinedColumns,
  packRows,
} from "../../src/views/packed-columns.ts";
import { jobs } from "../../src/db/schema/jobs.ts";
import { mechanicProfiles } from "../../src/db/schema/mechanics.ts";
import { createDoneJob, createPostedBudgetJob } from "../factories/jobs.ts";
import { createApprovedMechanic } from "../factories/users.ts";
import { context } from "../support/test-server.ts";

function selectJoinedProfiles() {
  return context.db
    .select({
      expected: mechanicProfiles,
      packed: packJoinedColumns(
        mechanicProfiles.userId,
        getTableColumns(mechanicProfiles),
      ),
    })
    .from(jobs)
    .leftJoin(mechanicProfiles, eq(mechanicProfiles.userId, jobs.mechanicId));
}

it("decodes a row as Drizzle does", async () => {
  await createDoneJob({ problem: 'Gauge reads "0\\12"\n🔧 on start' });

  const [row] = await context.db
    .select({ expected: jobs, packed: packColumns(getTableColumns(jobs)) })
    .from(jobs);

  expect(row.packed).toEqual(row.expected);
});

it("decodes a joined row with decimal and array columns as Drizzle does", async () => {
  const mechanic = await createApprovedMechanic({
    ratingAvg: 4.85,
    approvedQualifications: ["inspection_authorization"],
  });
  await createDoneJob({ mechanic });

  const [row] = await selectJoinedProfiles();

  expect(row.packed).toEqual({ ...row.expected, ratingAvg: 4.85 });
});

it("returns null for a missing joined row", async () => {
  await createPostedBudgetJob();

  const [row] = await selectJoinedProfiles();

  expect(row.packed).toBeNull();
});

it("decodes the rows of a subquery in their order", async () => {
  await createPostedBudgetJob();
  await createDoneJob();
  const expectedRows = await context.db.select().from(jobs).orderBy(jobs.id);

  const [row] = await context.db
    .select({
      packed: packRows(getTableColumns(jobs), sql`${jobs} order by ${jobs.id}`),
    })
    .from(sql`(select) as single_row`);

  expect(row.packed).toEqual(expectedRows);
});
