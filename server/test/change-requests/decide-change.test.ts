import { describe, expect, it } from "vitest";
import {
  approveChange,
  createJobWithPendingChange,
  declineChange,
  postChangeDecision,
  requestChange,
} from "../factories/change-requests.ts";
import { createWorkingJob, fetchJob } from "../factories/jobs.ts";
import { createOperator, listNotifications } from "../factories/users.ts";

describe("POST /change-requests/{id}/approve", () => {
  it("adds the hours and parts to the job's price", async () => {
    const { job, operator, changeRequest } = await createJobWithPendingChange();

    await approveChange(operator, changeRequest);

    expect((await fetchJob(operator, job)).price).toMatchObject({
      hours: 5,
      partsCents: 28_500,
      totalCents: 93_500,
    });
  });

  it("adds only the parts to a budget job's price", async () => {
    const { job, operator, mechanic } = await createWorkingJob();

    await approveChange(operator, await requestChange(mechanic, job));

    expect((await fetchJob(operator, job)).price).toMatchObject({
      labourCents: 80_000,
      totalCents: 88_500,
    });
  });

  it("changes nothing when repeated after a later approval", async () => {
    const { job, operator, mechanic, changeRequest } =
      await createJobWithPendingChange();
    await approveChange(operator, changeRequest);
    await approveChange(operator, await requestChange(mechanic, job));

    await approveChange(operator, changeRequest);

    expect((await fetchJob(operator, job)).price.totalCents).toBe(122_000);
  });

  it("rejects a declined request", async () => {
    const { operator, changeRequest } = await createJobWithPendingChange();
    await declineChange(operator, changeRequest);

    const response = await postChangeDecision(
      operator,
      changeRequest,
      "approve",
    );

    expect(response.body).toMatchObject({
      status: 409,
      code: "change_request_declined",
    });
  });

  it("has one winner when it races a decline", async () => {
    const { operator, changeRequest } = await createJobWithPendingChange();

    const responses = await Promise.all(
      ["approve", "decline"].map((action) =>
        postChangeDecision(operator, changeRequest, action),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe("POST /change-requests/{id}/decline", () => {
  it("enables Pay at the unchanged total", async () => {
    const { job, operator, changeRequest } = await createJobWithPendingChange();

    await declineChange(operator, changeRequest);

    expect(await fetchJob(operator, job)).toMatchObject({
      price: { totalCents: 65_000 },
      allowedActions: expect.arrayContaining(["pay"]),
    });
  });
});

describe.each([
  ["approve", "The total is now $935.00."],
  ["decline", "The total stays at $650.00."],
])("a decision to %s", (action, expectedBody) => {
  it("notifies the mechanic of the total", async () => {
    const { operator, mechanic, changeRequest } =
      await createJobWithPendingChange();

    await postChangeDecision(operator, changeRequest, action);

    expect(await listNotifications(mechanic, "change_decision")).toMatchObject([
      { body: expectedBody },
    ]);
  });

  it("responds to the mechanic with 403", async () => {
    const { mechanic, changeRequest } = await createJobWithPendingChange();

    const response = await postChangeDecision(mechanic, changeRequest, action);

    expect(response.status).toBe(403);
  });

  it("responds to another operator with 404", async () => {
    const { changeRequest } = await createJobWithPendingChange();

    const response = await postChangeDecision(
      await createOperator(),
      changeRequest,
      action,
    );

    expect(response.status).toBe(404);
  });
});
