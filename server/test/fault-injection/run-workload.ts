import { vi } from "vitest";
import { registerPushToken } from "../factories/notifications.ts";
import {
  createMechanicWithPayoutAccount,
  submitPayoutAccount,
} from "../factories/payouts.ts";
import { createOperatorWithCard } from "../factories/saved-cards.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  createOperator,
} from "../factories/users.ts";
import { RETURNING_ACCOUNT_NUMBER } from "../fakes/fake-payout-accounts.ts";
import { getSuccessBody } from "../support/clients.ts";
import { context } from "../support/test-server.ts";
import {
  injectFaults,
  startPayoutRun,
  startReturnedPayoutCheck,
} from "./inject-faults.ts";
import { restrictAccounts } from "./restrict-accounts.ts";
import { createRetryingClient, POLL_OPTIONS } from "./retrying-client.ts";
import { runFullJob } from "./run-full-job.ts";

/** Each operator runs one job at a time. */
const MAX_OPERATOR_COUNT = 40;
const MECHANIC_COUNT = 10;
const JOBS_PER_RESTRICTION = 20;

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

/** With a processor, every second operator has a card on file, and the first mechanic's bank returns its payouts. */
async function createParties(jobCount, hasProcessor) {
  const operatorCount = Math.min(MAX_OPERATOR_COUNT, Math.ceil(jobCount / 2));

  return {
    dispatcher: await createDispatcher(),
    operators: await createUsers(operatorCount, (index) =>
      hasProcessor && index % 2 === 1
        ? createOperatorWithCard()
        : createOperator(),
    ),
    mechanics: await createUsers(MECHANIC_COUNT, (index) =>
      hasProcessor
        ? createMechanicWithPayoutAccount(
            index === 0 ? { accountNumber: RETURNING_ACCOUNT_NUMBER } : {},
          )
        : createApprovedMechanic(),
    ),
  };
}

/** The mechanics and the optional steps of one job. */
function planJob(jobIndex, mechanics, hasProcessor) {
  const getMechanic = (offset) =>
    mechanics[(jobIndex + offset) % MECHANIC_COUNT];

  return {
    mechanics: [getMechanic(0), getMechanic(1)],
    mode: jobIndex % 2 === 0 ? "budget" : "open",
    leavingMechanic: jobIndex % 6 === 0 && getMechanic(2),
    decliningMechanic: jobIndex % 5 === 0 && getMechanic(3),
    isArrivalChanged: jobIndex % 3 === 1,
    isPaused: jobIndex % 5 === 2,
    isUnreachable: jobIndex % 9 === 4,
    isReported: jobIndex % 7 === 3,
    isPaidDirectly: !hasProcessor,
    isConfirmationNeeded: jobIndex % 3 === 2,
    isPartlyRefunded: hasProcessor && jobIndex % 12 === 6,
    isRefunded: hasProcessor && jobIndex % 9 === 0,
  };
}

/** Replaces the account whose payouts are returned, and sends all remaining funds, so that every net is in the ledger. */
async function payOutRemainingFunds(returningMechanic) {
  await startPayoutRun();
  await waitUntilSettled();
  await getSuccessBody(submitPayoutAccount(returningMechanic));
  await startReturnedPayoutCheck();
  await waitUntilSettled();
  await startPayoutRun();
  await waitUntilSettled();
}

/**
 * Runs `jobCount` jobs, and injects faults until no job is left to start. Recovery lasts from then
 * until every job is finished, no money is unconfirmed, and the task queue is empty.
 */
export async function runWorkload(cluster, jobCount) {
  const { hasProcessor } = cluster;
  const { dispatcher, operators, mechanics } = await createParties(
    jobCount,
    hasProcessor,
  );
  const client = createRetryingClient(cluster);
  const writes = [];
  const confirmedPaymentIds = [];
  const recordWrite = (tableName, columnValues) =>
    writes.push({ tableName, columnValues });

  let startedJobCount = 0;
  async function runOperatorJobs(operator) {
    while (startedJobCount < jobCount) {
      const jobIndex = startedJobCount++;
      const scenario = {
        client,
        dispatcher,
        operator,
        confirmedPaymentIds,
        recordWrite,
        ...planJob(jobIndex, mechanics, hasProcessor),
      };

      await Promise.all([
        runFullJob(scenario),
        jobIndex % JOBS_PER_RESTRICTION === 0 && restrictAccounts(scenario),
      ]);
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

  if (hasProcessor) {
    await payOutRemainingFunds(mechanics[0]);
  }

  const faultDurationMs = faults.endTimeMs - startTimeMs;
  return {
    client,
    operators,
    mechanics,
    writes,
    confirmedPaymentIds,
    faults,
    faultDurationMs,
    recoveryMs,
  };
}
