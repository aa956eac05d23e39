import { vi } from "vitest";
import { registerPushToken } from "../factories/notifications.ts";
import { createMechanicWithPayoutAccount } from "../factories/payouts.ts";
import { createOperatorWithCard } from "../factories/saved-cards.ts";
import { createDispatcher, createOperator } from "../factories/users.ts";
import { context } from "../support/test-server.ts";
import { injectFaults, startPayoutRun } from "./inject-faults.ts";
import { createRetryingClient, POLL_OPTIONS } from "./retrying-client.ts";
import { runFullJob } from "./run-full-job.ts";

/** Each operator runs one job at a time. */
const OPERATOR_COUNT = 40;
const MECHANIC_COUNT = 10;

const UNFINISHED_WORK_QUERY = `
  select from graphile_worker.jobs where locked_at is not null or attempts < max_attempts
  union all select from payments where status = 'pending'
  union all select from refunds where status = 'pending'
  union all select from payouts where status = 'scheduled' and due_at <= now()`;

function waitUntilSettled() {
  return vi.waitUntil(async () => {
    const { rowCount } = await context.pool.query(UNFINISHED_WORK_QUERY);
    return rowCount === 0;
  }, POLL_OPTIONS);
}

/** Every tenth user has no push token, and is therefore notified by email. */
function createUsers(userCount, createUser) {
  return Promise.all(
    Array.from({ length: userCount }, async (_, index) => {
      const user = await createUser(index);
      if (index % 10 !== 0) {
        await registerPushToken(user);
      }
      return user;
    }),
  );
}

/**
 * Runs `jobCount` jobs, and injects faults until no job is left to start. Recovery lasts from then
 * until every job is finished, no money is unconfirmed, and the task queue is empty.
 */
export async function runWorkload(cluster, jobCount) {
  const dispatcher = await createDispatcher();
  const operators = await createUsers(
    Math.min(OPERATOR_COUNT, jobCount),
    (index) => (index % 2 === 0 ? createOperator() : createOperatorWithCard()),
  );
  const mechanics = await createUsers(MECHANIC_COUNT, () =>
    createMechanicWithPayoutAccount(),
  );
  const client = createRetryingClient(cluster);
  const writes = [];

  let startedJobCount = 0;
  async function runOperatorJobs(operator) {
    while (startedJobCount < jobCount) {
      const jobIndex = startedJobCount++;
      await runFullJob({
        client,
        dispatcher,
        operator,
        mechanics: [jobIndex, jobIndex + 1].map(
          (index) => mechanics[index % MECHANIC_COUNT],
        ),
        mode: jobIndex % 2 === 0 ? "budget" : "open",
        leavingMechanic:
          jobIndex % 6 === 0 && mechanics[(jobIndex + 2) % MECHANIC_COUNT],
        decliningMechanic:
          jobIndex % 5 === 0 && mechanics[(jobIndex + 3) % MECHANIC_COUNT],
        isPartlyRefunded: jobIndex % 12 === 6,
        isRefunded: jobIndex % 9 === 0,
        recordWrite: (tableName, columnValues) =>
          writes.push({ tableName, columnValues }),
      });
    }
  }

  const startTimeMs = Date.now();
  const operatorRuns = operators.map(runOperatorJobs);
  const [faults] = await Promise.all([
    injectFaults(cluster, () => writes.length, Promise.race(operatorRuns)),
    ...operatorRuns,
  ]);
  await waitUntilSettled();
  const recoveryMs = Date.now() - faults.endTimeMs;

  // One more payout date sends the remaining funds, so that every net can be found in the ledger.
  await startPayoutRun();
  await waitUntilSettled();

  const faultDurationMs = faults.endTimeMs - startTimeMs;
  return { client, operators, writes, faults, faultDurationMs, recoveryMs };
}
