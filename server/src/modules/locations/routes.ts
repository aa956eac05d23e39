import { defineRoute } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/field-schemas.ts";
import { jobSchema } from "../../views/jobs/job-schema.ts";
import { locationSharingSchema, updateLocationSchema } from "./schemas.ts";
import { setLocationSharing } from "./set-location-sharing.ts";
import { updateLocation } from "./update-location.ts";

export const locationRoutes = [
  defineRoute({
    operationId: "setLocationSharing",
    summary: "Start sharing the location while en_route, or stop and erase it",
    method: "put",
    path: "/jobs/{id}/location-sharing",
    roles: ["mechanic"],
    request: { params: idParamsSchema, body: locationSharingSchema },
    response: jobSchema,
    handle: ({ context, user, params, body }) =>
      setLocationSharing(context, user, params.id, body.enabled),
  }),

  defineRoute({
    operationId: "updateLocation",
    summary: "Report the mechanic's position. Answers 409 once sharing is off",
    method: "put",
    path: "/jobs/{id}/location",
    roles: ["mechanic"],
    request: { params: idParamsSchema, body: updateLocationSchema },
    handle: ({ context, user, params, body }) =>
      updateLocation(context, user, { ...body, jobId: params.id }),
  }),
];
