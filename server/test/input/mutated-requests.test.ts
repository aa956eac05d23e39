import { expect, it } from "vitest";
import { createApprovedMechanic } from "../factories/users.ts";
import {
  createScenario,
  createValidRequest,
  OPERATIONS,
  sendOperation,
} from "../operations/operations.ts";
import { ACCESS_MATRIX } from "../access/access-matrix.ts";
import { applyMutation, listMutations } from "./mutations.ts";

/** After one success these refuse or ignore further requests, so they need a new scenario. */
const SINGLE_USE_OPERATIONS = [
  "verifyCode",
  "raiseBudget",
  "changeJobStatus",
  "cancelJob",
  "requestChange",
  "payJob",
  "reviewJob",
  "reportIncident",
  "approveMechanic",
  "rejectMechanic",
  "suspendMechanic",
  "completeJob",
  "closeJob",
  "refundPayment",
  "resolveIncidentReport",
];

function getAllowedCaller({ name }, scenario) {
  const role = ["operator", "mechanic", "dispatcher"].find(
    (role) => ACCESS_MATRIX[name][role] === "ok",
  );

  // No party to a replacement's original job may accept it.
  return role ? scenario[role] : createApprovedMechanic();
}

async function sendMutatedRequests(operation) {
  let scenario = await createScenario(operation);
  const mutations = listMutations(
    operation,
    createValidRequest(operation, scenario).body,
  );
  const results = [];

  for (const mutation of mutations) {
    const request = applyMutation(
      createValidRequest(operation, scenario),
      mutation,
    );
    const { ok, status } = await sendOperation(
      await getAllowedCaller(operation, scenario),
      operation,
      request,
    );
    results.push({ ...mutation, ok, status });

    if (ok && SINGLE_USE_OPERATIONS.includes(operation.name)) {
      scenario = await createScenario(operation);
    }
  }

  return results;
}

it.each(OPERATIONS)(
  "responds to no mutation of a valid $name request with a server error",
  async (operation) => {
    const results = await sendMutatedRequests(operation);

    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
    expect(
      results.some(({ ok }) => ok),
      "no mutation passed validation",
    ).toBe(true);
  },
);
