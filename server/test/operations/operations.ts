/** Sends any HTTP operation or socket event by name. A name can end in `/<variant>`, which selects a scenario. */
import openApiDocument from "../../openapi.json" with { type: "json" };
import { socketEvents } from "../../src/registry.ts";
import { createImage } from "../factories/photos.ts";
import { createCurrentRange } from "../factories/statements.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  createOperator,
} from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";
import { BODY_FACTORIES } from "./request-bodies.ts";
import { SCENARIO_FACTORIES } from "./scenario-factories.ts";

const httpOperations = Object.entries(openApiDocument.paths).flatMap(
  ([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(
      ([method, { operationId, parameters = [] }]) => ({
        name: operationId,
        method,
        path,
        parameters,
      }),
    ),
);

const socketOperations = socketEvents.map(({ name }) => ({
  name,
  method: "emit",
  parameters: [],
}));

function listVariants(operation) {
  const names = Object.keys(SCENARIO_FACTORIES).filter((name) =>
    name.startsWith(`${operation.name}/`),
  );

  return names.length === 0
    ? [operation]
    : names.map((name) => ({ ...operation, name }));
}

export const OPERATIONS = [...httpOperations, ...socketOperations].flatMap(
  listVariants,
);

export function getOperation(name) {
  return OPERATIONS.find((operation) => operation.name === name);
}

/** Always includes an `operator`, a `mechanic` and a `dispatcher`. */
export async function createScenario({ name }) {
  const scenario = (await SCENARIO_FACTORIES[name]?.()) ?? {};

  return {
    ...scenario,
    operator: scenario.operator ?? (await createOperator()),
    mechanic:
      scenario.mechanic ?? (await createApprovedMechanic({ onDuty: false })),
    dispatcher: await createDispatcher(),
  };
}

/** The path segment before a parameter names the resource that it identifies. */
function createPathParameters({ path = "" }, scenario) {
  const idsBySegment = {
    aircraft: scenario.aircraft?.id,
    airports: "KDEN",
    blocks: scenario.blockedId ?? scenario.mechanic.id,
    "change-requests": scenario.changeRequest?.id,
    "incident-reports": scenario.report?.id,
    invitations: scenario.invitation?.id,
    jobs: scenario.job?.id,
    mechanics: scenario.mechanic.id,
    members: scenario.member?.id,
    notifications: scenario.notification?.id,
    operators: scenario.operator.accountId,
    photos: scenario.photoKey,
    quotes: scenario.quote?.id,
  };

  return Object.fromEntries(
    [...path.matchAll(/([\w-]+)\/\{(\w+)\}/g)].map(([, segment, name]) => [
      name,
      idsBySegment[segment],
    ]),
  );
}

export function createValidRequest(operation, scenario) {
  return {
    params: createPathParameters(operation, scenario),
    query: operation.path?.startsWith("/statements")
      ? createCurrentRange()
      : {},
    body: BODY_FACTORIES[operation.name]?.(scenario),
  };
}

async function emitPacket(caller, eventName, packet) {
  let socket;
  try {
    ({ socket } = await connectSocket(caller));
  } catch (error) {
    return { ok: false, status: error.data.status, body: error.data };
  }

  const { ok, data, error } = await socket.emitWithAck(eventName, packet);
  socket.close();

  return ok
    ? { ok, status: 200, body: data }
    : { ok, status: error.status, body: error };
}

/** Resolves with `{ ok, status, body }`, for a socket event too. */
export async function sendOperation(
  caller,
  { name, method, path },
  { params, query, body },
) {
  if (method === "emit") {
    return emitPacket(caller, name, body);
  }

  const url = path.replace(/\{(\w+)\}/g, (_match, parameterName) =>
    encodeURIComponent(params[parameterName]),
  );
  const request = caller.client[method](url).query(query);

  return name === "uploadPhoto"
    ? request.attach("file", await createImage().jpeg().toBuffer(), "photo.jpg")
    : request.type("json").send(JSON.stringify(body));
}

export function sendValidRequest(caller, operation, scenario) {
  return sendOperation(
    caller,
    operation,
    createValidRequest(operation, scenario),
  );
}
