import { expect, it } from "vitest";
import { createMember, deleteMember } from "../factories/teams.ts";
import { createOperator } from "../factories/users.ts";
import { OPERATIONS } from "../operations/operations.ts";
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

it.each(
  OPERATIONS.filter((operation) => !operatorOperations.includes(operation)),
)("refuses $name to every member with 403", async (operation) => {
  const outcomes = await collectOutcomes(operation, CALLER_FACTORIES);

  expect(new Set(Object.values(outcomes))).toEqual(new Set(["403"]));
});
