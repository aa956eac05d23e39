import { describe, expect, it } from "vitest";
import { applyDecision, postDecision } from "../factories/applications.ts";
import {
  createReportedJob,
  postResolution,
} from "../factories/incident-reports.ts";
import {
  createDispatcher,
  createMechanicWithStatus,
} from "../factories/users.ts";

const IA = "inspection_authorization";
const DRUG_PROGRAM = "drug_testing_program";

const approveAll = ["approve", {}];
const approveBoth = ["approve", { qualifications: [DRUG_PROGRAM, IA] }];
const approveOne = ["approve", { qualifications: [IA] }];
const rejectAsBlurred = ["reject", { reason: "The ID photo is blurred." }];
const rejectAsExpired = ["reject", { reason: "The ID has expired." }];
const suspendForNoShow = ["suspend", { reason: "Two no-shows." }];
const suspendForFraud = ["suspend", { reason: "A false logbook entry." }];

/** Both dispatchers decide on a mechanic with two pending qualifications. Returns the second response. */
async function decideTwice(status, firstDecision, secondDecision) {
  const mechanic = await createMechanicWithStatus(status, {
    declaredQualifications: [DRUG_PROGRAM, IA],
  });
  await applyDecision(mechanic, ...firstDecision);

  const secondDispatcher = await createDispatcher({ displayName: "Alex Kim" });
  return postDecision(secondDispatcher, mechanic, ...secondDecision);
}

describe.each(["pending", "approved"])("on a mechanic who was %s", (status) => {
  it.each([
    [approveOne, approveBoth],
    [approveOne, approveAll],
    [approveAll, approveOne],
    [approveAll, rejectAsBlurred],
    [rejectAsBlurred, approveAll],
    [rejectAsBlurred, rejectAsExpired],
  ])(
    "after %j, %j gets a 409 that names the first dispatcher",
    async (first, second) => {
      const response = await decideTwice(status, first, second);

      expect(response.body).toMatchObject({
        status: 409,
        title: expect.stringMatching(/^Morgan Hale already/),
      });
    },
  );

  it.each([
    [approveOne, approveOne],
    [approveAll, approveBoth],
    [rejectAsBlurred, rejectAsBlurred],
  ])(
    "after %j, %j succeeds and is not recorded again",
    async (first, second) => {
      const response = await decideTwice(status, first, second);

      expect(response.body.decisions).toMatchObject([
        { dispatcherName: "Morgan Hale" },
      ]);
    },
  );
});

it("refuses a second suspension with another reason", async () => {
  const response = await decideTwice(
    "approved",
    suspendForNoShow,
    suspendForFraud,
  );

  expect(response.body).toEqual({
    status: 409,
    code: "mechanic_suspended",
    title:
      "Morgan Hale already suspended this mechanic, so your decision was not saved.",
  });
});

it("refuses one of two simultaneous, different notes on a report", async () => {
  const { report } = await createReportedJob();
  const dispatchers = [await createDispatcher(), await createDispatcher()];

  const responses = await Promise.all(
    dispatchers.map((dispatcher, index) =>
      postResolution(dispatcher, report, `Note ${index}`),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});
