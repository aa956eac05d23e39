import { describe, expect, it } from "vitest";
import { postIncidentReport } from "../factories/incident-reports.ts";
import {
  createJobWithStatus,
  postAcceptance,
  postCancellation,
  postJob,
} from "../factories/jobs.ts";
import { putLocation, setLocationSharing } from "../factories/locations.ts";
import { markChatRead, sendMessage } from "../factories/messages.ts";
import { createMember, createTeam, deleteMember } from "../factories/teams.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  createMechanicWithStatus,
  createOperator,
  createUser,
  setMechanicStatus,
} from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";
import { context, waitForIdleQueue } from "../support/test-server.ts";

const BARRIER = { jobId: "barrier", status: "posted", version: 0 };

async function createListeners() {
  return {
    operator: await createOperator(),
    mechanic: await createApprovedMechanic(),
    inRange: await createApprovedMechanic(),
    dispatcher: await createDispatcher(),
    otherOperator: await createOperator(),
    outOfRange: await createApprovedMechanic({ baseAirport: "KJFK" }),
    pending: await createMechanicWithStatus("pending"),
    suspended: await createMechanicWithStatus("suspended"),
    noRole: await createUser(),
  };
}

async function createJob(status, { operator, mechanic }) {
  const parties = status === "posted" ? { operator } : { operator, mechanic };

  return { ...(await createJobWithStatus(status, parties)), mechanic };
}

function isBarrier(event) {
  return event.jobId === BARRIER.jobId;
}

/** Runs `runAction`, and returns a function that names the `listeners` who have received `eventName`. */
async function recordRecipients(listeners, eventName, runAction) {
  const users = Object.values(listeners);
  const connections = await Promise.all(
    users.map((user) => connectSocket(user)),
  );

  await runAction();
  await waitForIdleQueue();

  // A socket that has received the barrier has also received the events before it.
  context.emitter.emitToUsers(
    users.map((user) => user.id),
    "job:status",
    BARRIER,
  );
  await Promise.all(
    connections.map(({ waitForEvent }) =>
      waitForEvent("job:status", isBarrier),
    ),
  );

  return () =>
    Object.keys(listeners).filter((_name, index) =>
      connections[index]
        .listEvents(eventName)
        .some((event) => !isBarrier(event)),
    );
}

const ACTIONS = {
  post: ({ operator }) => postJob(operator),
  accept: ({ mechanic, job }) => postAcceptance(mechanic, job),
  cancel: ({ operator, job }) => postCancellation(operator, job),
  message: ({ operator, job }) => sendMessage(operator, job),
  report: ({ operator, job }) => postIncidentReport(operator, job),
  rename: ({ operator }) =>
    operator.client.patch("/account").send({ companyName: "Peak Air" }),
  async read({ operator, mechanic, job }) {
    const { sequence } = await sendMessage(operator, job);
    await markChatRead(mechanic, job, sequence);
  },
  async move({ mechanic, job }) {
    await setLocationSharing(mechanic, job, true);
    await putLocation(mechanic, job);
  },
};

describe("with an approved mechanic", () => {
  it.each([
    ["notification:new", "post", "posted", ["mechanic", "inRange"]],
    ["notification:new", "accept", "posted", ["operator"]],
    ["notification:new", "cancel", "matched", ["mechanic"]],
    ["notification:new", "message", "matched", ["mechanic"]],
    ["notification:new", "report", "matched", ["dispatcher"]],
    ["job:status", "accept", "posted", ["operator", "mechanic", "inRange"]],
    ["job:status", "cancel", "matched", ["operator", "mechanic"]],
    ["message:new", "message", "matched", ["operator", "mechanic"]],
    ["location:update", "move", "en_route", ["operator", "mechanic"]],
  ])(
    "%s after action %s on a %s job reaches only %j",
    async (eventName, actionName, status, expectedNames) => {
      const listeners = await createListeners();
      const scenario = await createJob(status, listeners);

      const getRecipients = await recordRecipients(listeners, eventName, () =>
        ACTIONS[actionName](scenario),
      );

      await expect.poll(getRecipients).toEqual(expectedNames);
    },
  );
});

describe("after the mechanic's suspension", () => {
  it.each([
    ["job:status", "cancel", "posted", ["operator", "inRange"]],
    ["job:status", "report", "working", ["operator"]],
    ["message:new", "message", "working", ["operator"]],
    ["notification:new", "message", "working", []],
  ])(
    "%s after action %s on a %s job reaches only %j",
    async (eventName, actionName, status, expectedNames) => {
      const listeners = await createListeners();
      const scenario = await createJob(status, listeners);
      await setMechanicStatus(listeners.mechanic, "suspended");

      const getRecipients = await recordRecipients(listeners, eventName, () =>
        ACTIONS[actionName](scenario),
      );

      await expect.poll(getRecipients).toEqual(expectedNames);
    },
  );
});

describe("with a team", () => {
  const MEMBERS = ["operator", "crew", "billing"];

  /** `operator` is a manager. The account has the id of `removed`, who created it. */
  async function createTeamListeners() {
    const { founder, manager, crew, billing } = await createTeam();
    await deleteMember(manager, founder).expect(204);

    return {
      operator: manager,
      crew,
      billing,
      removed: founder,
      otherManager: await createMember(await createOperator(), "manager"),
    };
  }

  it.each([
    ["notification:new", "accept", "posted", ["operator"]],
    ["inbox:changed", "accept", "posted", ["operator"]],
    ["job:status", "accept", "posted", MEMBERS],
    ["location:update", "move", "en_route", MEMBERS],
    ["message:new", "message", "matched", ["operator", "crew"]],
    ["message:read", "read", "matched", ["operator", "crew"]],
    ["account:changed", "rename", "posted", MEMBERS],
  ])(
    "%s after action %s on a %s job reaches only %j",
    async (eventName, actionName, status, expectedNames) => {
      const listeners = await createTeamListeners();
      const scenario = await createJob(status, {
        operator: listeners.operator,
        mechanic: await createApprovedMechanic(),
      });

      const getRecipients = await recordRecipients(listeners, eventName, () =>
        ACTIONS[actionName](scenario),
      );

      await expect.poll(getRecipients).toEqual(expectedNames);
    },
  );
});
