import { expect, it } from "vitest";
import {
  createApprovedMechanic,
  createOperator,
  createSession,
  createUser,
  setMechanicStatus,
} from "../factories/users.ts";
import { OPERATIONS } from "../operations/operations.ts";
import { anonymousClient, getSuccessBody } from "../support/clients.ts";
import { ACCESS_MATRIX } from "./access-matrix.ts";
import { collectOutcomes } from "./collect-outcomes.ts";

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

it("has a row for every operation and socket event, and no other", () => {
  const operationNames = OPERATIONS.map((operation) => operation.name);

  expect(Object.keys(ACCESS_MATRIX).sort()).toEqual(operationNames.sort());
});

it.each(OPERATIONS)(
  "responds to each caller of $name as its row states",
  async (operation) => {
    expect(await collectOutcomes(operation, CALLER_FACTORIES)).toEqual(
      ACCESS_MATRIX[operation.name],
    );
  },
);
