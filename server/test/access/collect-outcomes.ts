import { createScenario, sendValidRequest } from "../operations/operations.ts";

function getOutcome({ ok, status, body }) {
  if (!ok) {
    return String(status);
  }

  return body?.items?.length === 0 ? "empty" : "ok";
}

/** Sends a valid request as each caller in turn. A factory takes the operation's scenario and returns its caller. */
export async function collectOutcomes(operation, callerFactories) {
  const outcomes = {};
  let scenario = await createScenario(operation);

  for (const [callerName, createCaller] of Object.entries(callerFactories)) {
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
