import { defineRoute } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/field-schemas.ts";
import { downloadJobSummary } from "./download-job-summary.ts";
import { getJobSummary } from "../../views/job-summaries/get-job-summary.ts";
import { jobSummarySchema } from "../../views/job-summaries/schemas.ts";

export const jobSummaryRoutes = [
  defineRoute({
    operationId: "getJobSummary",
    summary: "Get what was done, who did it and what it cost",
    method: "get",
    path: "/jobs/{id}/summary",
    roles: ["operator", "mechanic", "dispatcher"],
    request: { params: idParamsSchema },
    response: jobSummarySchema,
    handle: ({ context, user, params }) =>
      getJobSummary(context, user, params.id),
  }),

  defineRoute({
    operationId: "downloadJobSummary",
    summary: "Download the job summary as a PDF",
    method: "get",
    path: "/jobs/{id}/summary.pdf",
    roles: ["operator", "mechanic", "dispatcher"],
    request: { params: idParamsSchema },
    downloadType: "application/pdf",
    async handle({ context, user, params, response }) {
      const { fileName, pdf } = await downloadJobSummary(
        context,
        user,
        params.id,
      );

      response.attachment(fileName).send(pdf);
    },
  }),
];
