import { vi } from "vitest";
import { dropConnections } from "../processes/support/server-process.ts";
import { context } from "../support/test-server.ts";
import { POLL_OPTIONS } from "./retrying-client.ts";

// Periods are counted in acknowledged writes, so that a slow machine does not get more faults per job.
const WRITES_PER_KILL = 600;
const WRITES_PER_CONNECTION_DROP = 230;
const WRITES_PER_PAYOUT_RUN = 170;
const WRITES_PER_RETURN_CHECK = 110;

/** Stands in for the arrival of the payout date: makes every open payout due and starts a payout run. */
export async function startPayoutRun() {
  await context.pool.query(`
    update payouts set due_at = now()
    where sending_started_at is null and due_at > now();
    select graphile_worker.add_job('send_due_payouts')`);
}

export async function startReturnedPayoutCheck() {
  await context.pool.query(
    "select graphile_worker.add_job('record_returned_payouts')",
  );
}

/** Injects every kind of fault until `stopCondition` resolves. Returns the counts and the time at which it did. */
export async function injectFaults(cluster, getWriteCount, stopCondition) {
  const faults = { killCount: 0, droppedConnectionCount: 0, endTimeMs: null };

  async function repeatAction(periodWriteCount, runAction) {
    for (let roundNumber = 1; ; roundNumber++) {
      await vi.waitUntil(
        () =>
          faults.endTimeMs || getWriteCount() >= roundNumber * periodWriteCount,
        { ...POLL_OPTIONS, interval: 20 },
      );
      if (faults.endTimeMs) {
        return;
      }

      await runAction(roundNumber);
    }
  }

  async function killProcesses(roundNumber) {
    const processCount = roundNumber % 3 === 0 ? 2 : 1;
    faults.killCount += processCount;
    await cluster.replaceServers(processCount);
  }

  async function dropAllConnections() {
    faults.droppedConnectionCount += await dropConnections();
  }

  async function interruptServices() {
    const schedules = Object.values(cluster.faultSchedules);
    schedules.forEach((schedule) => (schedule.isEnabled = true));
    await stopCondition;
    schedules.forEach((schedule) => (schedule.isEnabled = false));
  }

  await Promise.all([
    stopCondition.finally(() => (faults.endTimeMs = Date.now())),
    interruptServices(),
    repeatAction(WRITES_PER_KILL, killProcesses),
    repeatAction(WRITES_PER_CONNECTION_DROP, dropAllConnections),
    repeatAction(WRITES_PER_PAYOUT_RUN, startPayoutRun),
    repeatAction(WRITES_PER_RETURN_CHECK, startReturnedPayoutCheck),
  ]);

  return faults;
}
