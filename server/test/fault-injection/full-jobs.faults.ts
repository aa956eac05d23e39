/** Run with `npm run test:faults`. It takes several minutes; FAULT_JOB_COUNT sets a smaller run, of 60 jobs or more. */
import { afterAll, beforeAll, expect, it } from "vitest";
import { MINUTE_MS, SECOND_MS } from "../../src/utils/time.ts";
import { auditRun } from "./audit-run.ts";
import { startCluster } from "./cluster.ts";
import { runWorkload } from "./run-workload.ts";
import { useExternalWorker } from "../support/test-server.ts";

useExternalWorker();

const JOB_COUNT = Number(process.env.FAULT_JOB_COUNT ?? 500);
const RUN_TIMEOUT_MS = 30 * MINUTE_MS;

const cluster = await startCluster({ hasProcessor: true });
let run;
let audit;

function printFigures() {
  const { smtp, push, processor } = cluster.faultSchedules;
  const { requestCount, attemptCount } = run.client.counts;

  console.table({
    Jobs: JOB_COUNT,
    "Seconds of faults": Math.round(run.faultDurationMs / SECOND_MS),
    "Processes killed": run.faults.killCount,
    "Database connections dropped": run.faults.droppedConnectionCount,
    "SMTP connections failed or hung": smtp.faultCount,
    "Pushes failed or hung": push.faultCount,
    "Processor calls failed or hung": processor.faultCount,
    "Requests and packets": requestCount,
    "Client retries": attemptCount - requestCount,
    "Acknowledged writes": run.writes.length,
    "Lost writes": audit.lostWrites.length,
    "Duplicate rows": audit.duplicateRows.length,
    "Duplicate message events": audit.duplicateEventCount,
    "Missing alerts": audit.missingAlerts.length,
    Charges: audit.chargeCount,
    "Automatic charges": audit.automaticChargeCount,
    "Charges confirmed at a URL": run.confirmedPaymentIds.length,
    Refunds: audit.refundCount,
    Payouts: audit.payoutCount,
    "Payouts returned": audit.returnedPayoutCount,
    "Cents paid out minus cents owed": audit.paidOutCents - audit.owedCents,
    "Receipts emailed": audit.receiptCount,
    "Receipts emailed again": audit.repeatedReceiptCount,
    "Unexpected process exits": cluster.unexpectedExits.length,
    "Seconds to recover": Math.round(run.recoveryMs / SECOND_MS),
  });
}

beforeAll(async () => {
  run = await runWorkload(cluster, JOB_COUNT);
  audit = await auditRun(run);
  printFigures();
}, RUN_TIMEOUT_MS);

afterAll(() => cluster.stop());

it("injects every kind of fault", () => {
  const faultCounts = [
    run.faults.killCount,
    run.faults.droppedConnectionCount,
    ...Object.values(cluster.faultSchedules).map(
      ({ faultCount }) => faultCount,
    ),
  ];

  expect(Math.min(...faultCounts)).toBeGreaterThan(0);
});

it("loses no acknowledged write", () => {
  expect(audit.lostWrites).toEqual([]);
});

it("stores no write or job event twice", () => {
  expect(audit.duplicateRows).toEqual([]);
});

it("emits no message twice to a socket", () => {
  expect(audit.duplicateEventCount).toBe(0);
});

it("stores an alert for every eligible on-duty mechanic", () => {
  expect(audit.missingAlerts).toEqual([]);
});

it("keeps the database consistent with the processor's ledger", () => {
  expect(audit.invariantViolations).toEqual([]);
});

it("makes one charge per job", () => {
  expect(audit.chargeCount).toBe(JOB_COUNT);
});

it("lets the automatic charge win some of its races", () => {
  expect(audit.automaticChargeCount).toBeGreaterThan(0);
});

it("has charges that the cardholder confirmed at a URL", () => {
  expect(run.confirmedPaymentIds.length).toBeGreaterThan(0);
});

it("has payouts that the bank returned", () => {
  expect(audit.returnedPayoutCount).toBeGreaterThan(0);
});

it("refunds exactly what the dispatcher was told", () => {
  expect(audit.refundedCents).toBe(audit.acknowledgedRefundCents);
});

it("pays out exactly what the mechanics are owed", () => {
  expect(audit.paidOutCents).toBe(audit.owedCents);
});

it("emails a receipt for every charge", () => {
  expect(audit.receiptCount).toBe(JOB_COUNT);
});

it("keeps every process alive until it is killed", () => {
  expect(cluster.unexpectedExits).toEqual([]);
});

it("recovers within 2 minutes of the end of the faults", () => {
  expect(run.recoveryMs).toBeLessThan(2 * MINUTE_MS);
});
