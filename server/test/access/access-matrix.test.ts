import { expect, it } from "vitest";
import {
  createApprovedMechanic,
  createOperator,
  createSession,
  createUser,
  setMechanicStatus,
} from "../factories/users.ts";
import {
  createScenario,
  OPERATIONS,
  sendValidRequest,
} from "../operations/operations.ts";
import { anonymousClient, getSuccessBody } from "../support/clients.ts";
import { ACCESS_MATRIX } from "./access-matrix.ts";

async function createSignedOutSession(user) {
  const session = await createSession(user);
  await getSuccessBody(session.client.post("/auth/sign-out"));
  return session;
}

async function createDeletedUser() {
  const user = await createOperator();
  await getSuccessBody(user.client.delete("/me"));
  return user;
}

const CALLER_FACTORIES = {
  operator: ({ operator }) => operator,
  mechanic: ({ mechanic }) => mechanic,
  dispatcher: ({ dispatcher }) => dispatcher,
  otherOperator: () => createOperator(),
  inRange: () => createApprovedMechanic({ onDuty: false }),
  outOfRange: () => createApprovedMechanic({ baseAirport: "KJFK" }),
  pending: ({ mechanic }) => setMechanicStatus(mechanic, "pending"),
  rejected: ({ mechanic }) => setMechanicStatus(mechanic, "rejected"),
  suspended: ({ mechanic }) => setMechanicStatus(mechanic, "suspended"),
  noRole: () => createUser(),
  noToken: () => ({ client: anonymousClient }),
  signedOut: ({ operator }) => createSignedOutSession(operator),
  deleted: () => createDeletedUser(),
};

function getOutcome({ ok, status, body }) {
  if (!ok) {
    return String(status);
  }

  return body?.items?.length === 0 ? "empty" : "ok";
}

async function collectOutcomes(operation) {
  const outcomes = {};
  let scenario = await createScenario(operation);

  for (const [callerName, createCaller] of Object.entries(CALLER_FACTORIES)) {
    const response = await sendValidRequest(
      await createCaller(scenario),
      operation,
      scenario,
    );
    outcomes[callerName] = getOutcome(response);

    // After a write, the next caller could be refused for the resource's state instead of their access.
    if (response.ok && operation.method !== "get") {
      scenario = await createScenario(operation);
    }
  }

  return outcomes;
}

it("has a row for every operation and socket event, and no other", () => {
  const operationNames = OPERATIONS.map((operation) => operation.name);

  expect(Object.keys(ACCESS_MATRIX).sort()).toEqual(operationNames.sort());
});

it.each(OPERATIONS)(
  "responds to each caller of $name as its row states",
  async (operation) => {
    expect(await collectOutcomes(operation)).toEqual(
      ACCESS_MATRIX[operation.name],
    );
  },
);
