/** A small run on servers that have no payment processor. */
import { afterAll, beforeAll, expect, it } from "vitest";
import { MINUTE_MS } from "../../src/utils/time.ts";
import { auditRun } from "./audit-run.ts";
import { startCluster } from "./cluster.ts";
import { runWorkload } from "./run-workload.ts";
import { useExternalWorker } from "../support/test-server.ts";

useExternalWorker();

const JOB_COUNT = 60;
const RUN_TIMEOUT_MS = 15 * MINUTE_MS;

const cluster = await startCluster({ hasProcessor: false });
let run;
let audit;

beforeAll(async () => {
  run = await runWorkload(cluster, JOB_COUNT);
  audit = await auditRun(run);
}, RUN_TIMEOUT_MS);

afterAll(() => cluster.stop());

it("kills processes and drops their connections", () => {
  const { killCount, droppedConnectionCount } = run.faults;

  expect(Math.min(killCount, droppedConnectionCount)).toBeGreaterThan(0);
});

it("loses no acknowledged write", () => {
  expect(audit.lostWrites).toEqual([]);
});

it("stores no write or job event twice", () => {
  expect(audit.duplicateRows).toEqual([]);
});

it("keeps the payments consistent with the earnings", () => {
  expect(audit.invariantViolations).toEqual([]);
});

it("credits the mechanics exactly what was confirmed as received", () => {
  expect(audit.owedCents).toBe(audit.acknowledgedDirectCents);
});

it("emails a receipt for every payment", () => {
  expect(audit.receiptCount).toBe(JOB_COUNT);
});

it("keeps every process alive until it is killed", () => {
  expect(cluster.unexpectedExits).toEqual([]);
});
