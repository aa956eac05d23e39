import { defineRoute } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/field-schemas.ts";
import { jobSchema } from "../../views/jobs/job-schema.ts";
import { attachLogbookPhoto } from "./attach-logbook-photo.ts";
import { pauseJob } from "./pause-job.ts";
import { resumeJob } from "./resume-job.ts";
import {
  attachLogbookPhotoSchema,
  pauseJobSchema,
  resumeJobQuerySchema,
} from "./schemas.ts";

export const visitRoutes = [
  defineRoute({
    operationId: "pauseJob",
    summary:
      "Pause the work for parts, or edit the pause. The status stays working",
    method: "put",
    path: "/jobs/{id}/pause",
    roles: ["mechanic"],
    request: { params: idParamsSchema, body: pauseJobSchema },
    response: jobSchema,
    handle: ({ context, user, params, body }) =>
      pauseJob(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "resumeJob",
    summary: "Resume paused work",
    method: "delete",
    path: "/jobs/{id}/pause",
    roles: ["mechanic"],
    request: { params: idParamsSchema, query: resumeJobQuerySchema },
    response: jobSchema,
    handle: ({ context, user, params, query }) =>
      resumeJob(context, user, params.id, query.occurredAt),
  }),

  defineRoute({
    operationId: "attachLogbookPhoto",
    summary: "Attach or replace the photo of the signed logbook entry",
    method: "put",
    path: "/jobs/{id}/logbook-photo",
    roles: ["mechanic"],
    request: { params: idParamsSchema, body: attachLogbookPhotoSchema },
    response: jobSchema,
    handle: ({ context, user, params, body }) =>
      attachLogbookPhoto(context, user, params.id, body.photoKey),
  }),
];
