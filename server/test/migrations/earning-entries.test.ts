import { afterAll, beforeAll, expect, it } from "vitest";
import {
  createTemporaryDatabase,
  dropDatabase,
} from "../../dev/database-admin.ts";
import { runWithDatabase } from "../../src/db/database.ts";
import { createRequestKey } from "../../src/db/idempotency.ts";
import manifest from "../fixtures/initial-schema/manifest.json" with { type: "json" };
import { loadFixture, migrateFixture } from "./load-fixture.ts";

/** Certified, with nine paid jobs, the last of which is alone in a scheduled payout. */
const MECHANIC_ID = "8fd443e6-ccad-40d2-a0e0-8c8ab981a2f9";
const SCHEDULED_JOB_ID = "7373780e-745e-419b-98af-c32b96e7722f";

/** What a failed payout left of a job that was refunded during its sending. */
const REFUND_SCHEDULED_JOB = `
  update payments set status = 'refunded' where job_id = '${SCHEDULED_JOB_ID}';
  insert into refunds (payment_id, dispatcher_id, status, created_at)
  select payments.id, (select id from users where role = 'dispatcher' limit 1), 'refunded', captured_at
  from payments where job_id = '${SCHEDULED_JOB_ID}'`;

const databaseUrl = await createTemporaryDatabase();

async function selectRows(query) {
  return (await runWithDatabase(databaseUrl, (db) => db.execute(query))).rows;
}

beforeAll(async () => {
  await loadFixture(databaseUrl, "initial-schema", manifest);
  await selectRows(REFUND_SCHEDULED_JOB);
  await migrateFixture(databaseUrl);
});

afterAll(() => dropDatabase(databaseUrl));

it("gives every payout entries that add up to its amount", async () => {
  const rows = await selectRows(`
    select distinct payouts.amount_cents = sum(earning_entries.amount_cents) as "isBalanced"
    from payouts left join earning_entries on payout_id = payouts.id group by payouts.id`);

  expect(rows).toEqual([{ isBalanced: true }]);
});

it("removes the payout of a refunded net that was still scheduled", async () => {
  const rows = await selectRows(
    `select id from payouts where mechanic_id = '${MECHANIC_ID}' and status = 'scheduled'`,
  );

  expect(rows).toEqual([]);
});

it("stops counting a refunded job toward the level", async () => {
  const rows = await selectRows(
    `select completed_jobs from mechanic_profiles where user_id = '${MECHANIC_ID}'`,
  );

  expect(rows).toEqual([{ completed_jobs: 8 }]);
});

it("gives a refund the key that a repeat of its request has", async () => {
  const rows = await selectRows(
    `select distinct client_id as "clientId", request_hash as "requestHash" from refunds`,
  );

  expect(rows).toEqual([createRequestKey("remainder-0", {})]);
});

it("links a refund's audit event to it", async () => {
  const rows = await selectRows(
    `select refund_id from audit_events where action = 'refund'`,
  );

  expect(rows).toEqual([{ refund_id: expect.any(String) }]);
});

it("numbers the invoices of captured payments in the order of capture", async () => {
  const rows = await selectRows(
    "select invoice_number from payments where captured_at is not null order by captured_at, id",
  );

  expect(rows[0]).toEqual({ invoice_number: 1001 });
  expect(rows).toEqual(
    rows.map((_row, index) => ({ invoice_number: 1001 + index })),
  );
});
