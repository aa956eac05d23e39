import { describe, expect, it } from "vitest";
import {
  createReportedJob,
  postIncidentReport,
  postResolution,
} from "../factories/incident-reports.ts";
import { createMatchedBudgetJob } from "../factories/jobs.ts";
import {
  createDispatcher,
  createOperator,
  listNotifications,
} from "../factories/users.ts";

describe("POST /jobs/{id}/incident-reports", () => {
  it.each(["operator", "mechanic"])("stores the %s's report", async (role) => {
    const { job, [role]: reporter } = await createMatchedBudgetJob();

    const response = await postIncidentReport(reporter, job, {
      description: "Nobody answers the phone.",
    });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      reporterId: reporter.id,
      description: "Nobody answers the phone.",
      resolvedAt: null,
    });
  });

  it("notifies dispatchers", async () => {
    const dispatcher = await createDispatcher();

    const { job } = await createReportedJob();

    expect(
      await listNotifications(dispatcher, "incident_report"),
    ).toMatchObject([{ jobId: job.id }]);
  });

  it("returns the first report when repeated", async () => {
    const { job, operator } = await createMatchedBudgetJob();
    const firstResponse = await postIncidentReport(operator, job, {
      clientId: "report-1",
    });

    const response = await postIncidentReport(operator, job, {
      clientId: "report-1",
    });

    expect(response.status).toBe(201);
    expect(response.body).toEqual(firstResponse.body);
  });

  it("refuses a second report while the first is unresolved", async () => {
    const { job, operator } = await createReportedJob();

    const response = await postIncidentReport(operator, job);

    expect(response.body).toMatchObject({
      status: 409,
      code: "incident_report_unresolved",
    });
  });

  it("responds with 404 to a user who is not a party", async () => {
    const { job } = await createMatchedBudgetJob();

    const response = await postIncidentReport(await createOperator(), job);

    expect(response.status).toBe(404);
  });
});

describe("GET /jobs/{id}/incident-reports", () => {
  it("shows the reporter the dispatcher's note", async () => {
    const { job, operator, report } = await createReportedJob();
    await postResolution(
      await createDispatcher(),
      report,
      "Please repost the job.",
    );

    const response = await operator.client.get(
      `/jobs/${job.id}/incident-reports`,
    );

    expect(response.body.items).toMatchObject([
      { id: report.id, resolutionNote: "Please repost the job." },
    ]);
  });

  it("hides a report from the other party", async () => {
    const { job, mechanic } = await createReportedJob();

    const response = await mechanic.client.get(
      `/jobs/${job.id}/incident-reports`,
    );

    expect(response.body.items).toEqual([]);
  });
});

describe("POST /dispatch/incident-reports/{id}/resolve", () => {
  it("sends the reporter the note in full", async () => {
    const { operator, report } = await createReportedJob();
    const note = "n".repeat(1_000);

    await postResolution(await createDispatcher(), report, note);

    expect(
      await listNotifications(operator, "incident_resolved"),
    ).toMatchObject([{ body: note }]);
  });

  it("notifies the reporter once when repeated", async () => {
    const { operator, report } = await createReportedJob();
    const dispatcher = await createDispatcher();
    await postResolution(dispatcher, report);

    const response = await postResolution(dispatcher, report);

    expect(response.status).toBe(200);
    expect(await listNotifications(operator, "incident_resolved")).toHaveLength(
      1,
    );
  });

  it("refuses a different note for a resolved report", async () => {
    const { report } = await createReportedJob();
    await postResolution(await createDispatcher(), report);

    const response = await postResolution(
      await createDispatcher(),
      report,
      "Please repost the job.",
    );

    expect(response.body).toMatchObject({
      status: 409,
      code: "incident_report_resolved",
    });
  });
});
