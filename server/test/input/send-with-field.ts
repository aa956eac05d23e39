import {
  createScenario,
  createValidRequest,
  getOperation,
  sendOperation,
} from "../operations/operations.ts";

/** Sends the operation's valid request, with one body field replaced, as the scenario's user with `role`. */
export async function sendWithField(
  operationName,
  role,
  field,
  value,
  otherFields = {},
) {
  const operation = getOperation(operationName);
  const scenario = await createScenario(operation);
  const request = createValidRequest(operation, scenario);

  return sendOperation(scenario[role], operation, {
    ...request,
    body: { ...request.body, ...otherFields, [field]: value },
  });
}
