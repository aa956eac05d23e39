import { describe, expect, it } from "vitest";
import { incidentReplies } from "../../src/db/schema/incident-reports.ts";
import {
  createReportedJob,
  postIncidentReport,
  postReply,
  postResolution,
} from "../factories/incident-reports.ts";
import {
  createPostedBudgetJob,
  fetchJob,
  postCancellation,
} from "../factories/jobs.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  listNotifications,
} from "../factories/users.ts";
import { context } from "../support/test-server.ts";

describe("a posted job", () => {
  it("takes its operator's report", async () => {
    const { job, operator } = await createPostedBudgetJob();

    const response = await postIncidentReport(operator, job);

    expect(response.status).toBe(201);
  });

  it("offers no report to an eligible mechanic", async () => {
    const { job } = await createPostedBudgetJob();

    const { allowedActions } = await fetchJob(
      await createApprovedMechanic(),
      job,
    );

    expect(allowedActions).not.toContain("report_incident");
  });
});

describe("a reply to a report", () => {
  it("is listed in order, with its side", async () => {
    const { operator, report } = await createReportedJob();
    await postReply(await createDispatcher(), report);

    const { body } = await postReply(operator, report, { text: "Signature" });

    expect(body.replies).toMatchObject([
      { isFromDispatch: true, text: "Which FBO are you at?" },
      { isFromDispatch: false, text: "Signature" },
    ]);
  });

  it("leaves the report unresolved", async () => {
    const { report } = await createReportedJob();

    const { body } = await postReply(await createDispatcher(), report);

    expect(body.resolvedAt).toBeNull();
  });

  it("from dispatch notifies the reporter", async () => {
    const { operator, report } = await createReportedJob();

    await postReply(await createDispatcher(), report);

    expect(await listNotifications(operator, "incident_reply")).toMatchObject([
      { body: "Which FBO are you at?" },
    ]);
  });

  it("from the reporter notifies dispatchers", async () => {
    const dispatcher = await createDispatcher();
    const { job, operator, report } = await createReportedJob();

    await postReply(operator, report);

    expect(await listNotifications(dispatcher, "incident_reply")).toMatchObject(
      [{ jobId: job.id }],
    );
  });

  it("is stored once when it is repeated", async () => {
    const { operator, report } = await createReportedJob();
    await postReply(operator, report, { clientId: "reply-client-id" });

    const { body } = await postReply(operator, report, {
      clientId: "reply-client-id",
    });

    expect(body.replies).toHaveLength(1);
  });

  it("is refused once the report is resolved", async () => {
    const { operator, report } = await createReportedJob();
    await postResolution(await createDispatcher(), report);

    const response = await postReply(operator, report);

    expect(response.body.code).toBe("incident_report_resolved");
  });

  it("is erased with the reporter's account", async () => {
    const { job, operator } = await createPostedBudgetJob();
    const { body: report } = await postIncidentReport(operator, job);
    await postReply(await createDispatcher(), report).expect(201);
    await postCancellation(operator, job);

    await operator.client.delete("/me").expect(204);

    const replies = await context.db.select().from(incidentReplies);
    expect(replies.map(({ reportId }) => reportId)).not.toContain(report.id);
  });
});
