import { beforeAll, describe, expect, it } from "vitest";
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

const SEED_TIMEOUT_MS = 120_000;

async function seedTestDatabase() {
  // The test server's worker shares the queue, and must not see the seed's past jobs as expired.
  clock.setTime(new Date(0));
  await seedDatabaseIfEmpty({ ...config, logLevel: "silent" });
}

describe("on an empty database", () => {
  const cutoffMs = Date.now() - MAX_UNREAD_AGE_MS;
  let rows;

  // Seeding takes seconds, so it runs once. The rows are kept here, because every test ends with a reset.
  beforeAll(async () => {
    await seedTestDatabase();

    rows = {
      jobs: await context.db.select().from(jobs),
      users: await context.db.select().from(users),
      notifications: await context.db.select().from(notifications),
    };
  }, SEED_TIMEOUT_MS);

  it("creates a job in every status", () => {
    expect(new Set(rows.jobs.map((job) => job.status))).toEqual(
      new Set(jobStatus.enumValues),
    );
  });

  it("creates every account that the picker offers", () => {
    expect(new Set(rows.users.map((user) => user.email))).toEqual(
      new Set(Object.values(TEST_ACCOUNTS).map((account) => account.email)),
    );
  });

  it("leaves no question unread once it has been answered", () => {
    const question = rows.notifications.find(
      ({ body }) => body === "Is the wheel fairing damaged too?",
    );

    expect(question.readAt).not.toBeNull();
  });

  it("leaves only recent notifications unread", () => {
    const [oldestUnreadMs] = rows.notifications
      .filter(({ readAt }) => readAt === null)
      .map(({ createdAt }) => createdAt.getTime())
      .sort((first, second) => first - second);

    expect(oldestUnreadMs).toBeGreaterThan(cutoffMs);
  });
});

it("leaves a database that has users unchanged", async () => {
  await createOperator();

  await seedTestDatabase();

  expect(await context.db.$count(users)).toBe(1);
});
