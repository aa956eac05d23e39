import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { createMember, deleteMember } from "../factories/teams.ts";
import { createOperator } from "../factories/users.ts";
import { OPERATIONS, sendOperation } from "../operations/operations.ts";
import { ACCESS_MATRIX } from "./access-matrix.ts";
import { collectOutcomes } from "./collect-outcomes.ts";
import { TEAM_ACCESS_MATRIX } from "./team-access-matrix.ts";

/** The account shares this user's id, so the column also finds code that confuses the two. */
async function removeFounder({ operator }) {
  const manager = await createMember(operator, "manager");
  await deleteMember(manager, operator).expect(204);
  return operator;
}

const CALLER_FACTORIES = {
  crew: ({ operator }) => createMember(operator, "crew"),
  billing: ({ operator }) => createMember(operator, "billing"),
  otherManager: async () => createMember(await createOperator(), "manager"),
  manager: ({ operator }) => createMember(operator, "manager"),
  removed: removeFounder,
};

const operatorOperations = OPERATIONS.filter(
  ({ name }) => ACCESS_MATRIX[name].operator !== "403",
);
const otherOperations = OPERATIONS.filter(
  (operation) => !operatorOperations.includes(operation),
);

it("has a row for every operation that an operator can call, and no other", () => {
  expect(Object.keys(TEAM_ACCESS_MATRIX).sort()).toEqual(
    operatorOperations.map(({ name }) => name).sort(),
  );
});

it.each(operatorOperations)(
  "responds to each member who calls $name as its row states",
  async (operation) => {
    expect(await collectOutcomes(operation, CALLER_FACTORIES)).toEqual(
      TEAM_ACCESS_MATRIX[operation.name],
    );
  },
);

// The role is checked before the input, so these requests need no scenario.
it.each(Object.keys(CALLER_FACTORIES))(
  "refuses every other operation to the %s column with 403",
  async (callerName) => {
    const caller = await CALLER_FACTORIES[callerName]({
      operator: await createOperator(),
    });

    const unrefusedNames = [];
    for (const operation of otherOperations) {
      const params = Object.fromEntries(
        operation.parameters.map(({ name }) => [name, randomUUID()]),
      );
      const { status } = await sendOperation(caller, operation, {
        params,
        query: {},
        body: {},
      });
      if (status !== 403) {
        unrefusedNames.push(operation.name);
      }
    }

    expect(unrefusedNames).toEqual([]);
  },
);
