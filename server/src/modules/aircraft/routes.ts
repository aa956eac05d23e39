import { getAccountId } from "../../actor.ts";
import { pageQuerySchema } from "../../db/pagination.ts";
import { defineRoute } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/field-schemas.ts";
import {
  getAircraft,
  listAircraft,
} from "../../views/aircraft/get-aircraft.ts";
import { listAircraftJobs } from "../../views/aircraft/list-aircraft-jobs.ts";
import {
  aircraftPageSchema,
  aircraftSchema,
} from "../../views/aircraft/schemas.ts";
import { jobPageSchema } from "../../views/jobs/job-schema.ts";
import { addAircraft } from "./add-aircraft.ts";
import { removeAircraft } from "./remove-aircraft.ts";
import { addAircraftSchema, updateAircraftSchema } from "./schemas.ts";
import { updateAircraft } from "./update-aircraft.ts";

export const aircraftRoutes = [
  defineRoute({
    operationId: "listAircraft",
    summary: "List the operator's saved aircraft, most recently used first",
    method: "get",
    path: "/aircraft",
    roles: ["operator"],
    request: { query: pageQuerySchema },
    response: aircraftPageSchema,
    handle: ({ context, user, query }) =>
      listAircraft(context.db, getAccountId(user), query),
  }),

  defineRoute({
    operationId: "addAircraft",
    summary:
      "Save an aircraft. A saved tail number is returned, or refused if its type differs",
    method: "post",
    path: "/aircraft",
    roles: ["operator"],
    permission: "manage_account",
    request: { body: addAircraftSchema },
    status: 201,
    response: aircraftSchema,
    handle: ({ context, user, body }) => addAircraft(context, user, body),
  }),

  defineRoute({
    operationId: "getAircraft",
    summary: "Get a saved aircraft with its job count and spend",
    method: "get",
    path: "/aircraft/{id}",
    roles: ["operator"],
    request: { params: idParamsSchema },
    response: aircraftSchema,
    handle: ({ context, user, params }) =>
      getAircraft(context.db, getAccountId(user), params.id),
  }),

  defineRoute({
    operationId: "updateAircraft",
    summary: "Change a saved aircraft's tail number or type",
    method: "patch",
    path: "/aircraft/{id}",
    roles: ["operator"],
    permission: "manage_account",
    request: { params: idParamsSchema, body: updateAircraftSchema },
    response: aircraftSchema,
    handle: ({ context, user, params, body }) =>
      updateAircraft(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "removeAircraft",
    summary: "Remove a saved aircraft. Its jobs stay",
    method: "delete",
    path: "/aircraft/{id}",
    roles: ["operator"],
    permission: "manage_account",
    request: { params: idParamsSchema },
    handle: ({ context, user, params }) =>
      removeAircraft(context, user, params.id),
  }),

  defineRoute({
    operationId: "listAircraftJobs",
    summary: "List a saved aircraft's jobs, newest first",
    method: "get",
    path: "/aircraft/{id}/jobs",
    roles: ["operator"],
    request: { params: idParamsSchema, query: pageQuerySchema },
    response: jobPageSchema,
    handle: ({ context, user, params, query }) =>
      listAircraftJobs(context, user, params.id, query),
  }),
];
