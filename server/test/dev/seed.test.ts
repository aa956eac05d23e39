import { isNull } from "drizzle-orm";
import { expect, it } from "vitest";
import { TEST_ACCOUNTS } from "../../dev/seed/accounts.ts";
import {
  MAX_UNREAD_AGE_MS,
  seedDatabaseIfEmpty,
} from "../../dev/seed/seed-database.ts";
import { jobs, jobStatus } from "../../src/db/schema/jobs.ts";
import { notifications } from "../../src/db/schema/notifications.ts";
import { users } from "../../src/db/schema/users.ts";
import { createOperator } from "../factories/users.ts";
import { clock, config, context } from "../support/test-server.ts";

async function seedTestDatabase() {
  // The test server's worker shares the queue, and must not see the seed's past jobs as expired.
  clock.setTime(new Date(0));
  await seedDatabaseIfEmpty({ ...config, logLevel: "silent" });
}

it("creates a job in every status", async () => {
  await seedTestDatabase();

  const rows = await context.db
    .selectDistinct({ status: jobs.status })
    .from(jobs)
    .orderBy(jobs.status);

  expect(rows.map((row) => row.status)).toEqual(jobStatus.enumValues);
});

it("creates every account that the picker offers", async () => {
  await seedTestDatabase();

  const rows = await context.db.select().from(users);

  expect(new Set(rows.map((user) => user.email))).toEqual(
    new Set(Object.values(TEST_ACCOUNTS).map((account) => account.email)),
  );
});

it("leaves only recent notifications unread", async () => {
  const cutoffMs = Date.now() - MAX_UNREAD_AGE_MS;
  await seedTestDatabase();

  const [oldestUnread] = await context.db
    .select()
    .from(notifications)
    .where(isNull(notifications.readAt))
    .orderBy(notifications.createdAt)
    .limit(1);

  expect(oldestUnread.createdAt.getTime()).toBeGreaterThan(cutoffMs);
});

it("leaves a database that has users unchanged", async () => {
  await createOperator();

  await seedTestDatabase();

  expect(await context.db.$count(users)).toBe(1);
});
