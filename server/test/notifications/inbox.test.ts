import { describe, expect, it } from "vitest";
import { createDoneJob, createMatchedBudgetJob } from "../factories/jobs.ts";
import {
  fetchNotificationPage,
  fetchUnreadCounts,
  notifyUser,
} from "../factories/notifications.ts";
import { submitPayment } from "../factories/payments.ts";
import {
  createOperator,
  listNotifications,
  setMechanicStatus,
} from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";

async function createOperatorWithNotifications() {
  const operator = await createOperator();
  for (const title of ["First", "Second", "Third"]) {
    await notifyUser(operator, { title });
  }

  const { items } = await fetchNotificationPage(operator);
  return { operator, latestNotification: items[0] };
}

async function createJobWithSuspendedMechanic() {
  const { job, operator, mechanic } = await createMatchedBudgetJob();
  await setMechanicStatus(mechanic, "suspended");
  return { job, operator, mechanic };
}

describe("GET /notifications", () => {
  it("returns the stored content", async () => {
    const operator = await createOperator();
    const content = {
      type: "refund",
      jobId: null,
      title: "Refunded",
      body: "$800.00 is on its way.",
    };
    await notifyUser(operator, content);

    const { items } = await fetchNotificationPage(operator);

    expect(items).toEqual([
      {
        ...content,
        id: expect.any(String),
        mechanicId: null,
        createdAt: expect.any(String),
        readAt: null,
      },
    ]);
  });

  it("pages newest first", async () => {
    const { operator } = await createOperatorWithNotifications();

    const firstPage = await fetchNotificationPage(operator, { limit: 2 });
    const lastPage = await fetchNotificationPage(operator, {
      cursor: firstPage.nextCursor,
    });

    expect(firstPage.items).toMatchObject([
      { title: "Third" },
      { title: "Second" },
    ]);
    expect(lastPage).toMatchObject({
      items: [{ title: "First" }],
      nextCursor: null,
    });
  });

  it("lists one job's unread notifications", async () => {
    const { job, operator } = await createMatchedBudgetJob();
    await operator.client.post("/notifications/read");
    await notifyUser(operator, { jobId: job.id, title: "This job" });
    await notifyUser(operator, { title: "No job" });

    const { items } = await fetchNotificationPage(operator, {
      jobId: job.id,
      status: "unread",
    });

    expect(items).toMatchObject([{ title: "This job" }]);
  });

  it("omits another user's notifications", async () => {
    await notifyUser(await createOperator());

    const { items } = await fetchNotificationPage(await createOperator());

    expect(items).toEqual([]);
  });
});

describe("a suspended mechanic", () => {
  it("sees a job's payment in the inbox but not its updates", async () => {
    const { job, mechanic } = await createJobWithSuspendedMechanic();
    await notifyUser(mechanic, { type: "change_decision", jobId: job.id });
    await notifyUser(mechanic, { type: "job_paid", jobId: job.id });

    const { items } = await fetchNotificationPage(mechanic);

    expect(items).toMatchObject([{ type: "job_paid" }]);
  });

  it("receives a job's payment on the socket but not its updates", async () => {
    const { job, mechanic } = await createJobWithSuspendedMechanic();
    const { waitForEvent } = await connectSocket(mechanic);

    await notifyUser(mechanic, { type: "change_decision", jobId: job.id });
    await notifyUser(mechanic, { type: "job_paid", jobId: job.id });

    expect(await waitForEvent("notification:new")).toMatchObject({
      type: "job_paid",
    });
  });

  it("does not block the operator's job updates", async () => {
    const { job, operator } = await createJobWithSuspendedMechanic();
    const { waitForEvent } = await connectSocket(operator);

    await notifyUser(operator, { type: "job_status", jobId: job.id });

    expect(
      await waitForEvent(
        "notification:new",
        ({ type }) => type === "job_status",
      ),
    ).toMatchObject({ jobId: job.id });
  });
});

describe("a payment failure", () => {
  it("is marked read when the operator pays again", async () => {
    const { job, operator } = await createDoneJob();
    await notifyUser(operator, { type: "payment_failed", jobId: job.id });

    await submitPayment({ job, operator });

    expect(await listNotifications(operator, "payment_failed")).toMatchObject([
      { readAt: expect.any(Date) },
    ]);
  });
});

describe("POST /notifications/{id}/read", () => {
  it("marks only that notification read", async () => {
    const { operator, latestNotification } =
      await createOperatorWithNotifications();

    await operator.client.post(`/notifications/${latestNotification.id}/read`);

    expect(await fetchUnreadCounts(operator)).toMatchObject({
      notificationCount: 2,
    });
  });

  it("accepts a repeat", async () => {
    const { operator, latestNotification } =
      await createOperatorWithNotifications();
    const path = `/notifications/${latestNotification.id}/read`;
    await operator.client.post(path);

    const response = await operator.client.post(path);

    expect(response.status).toBe(204);
  });

  it("responds to another user with 404", async () => {
    const { latestNotification } = await createOperatorWithNotifications();
    const otherOperator = await createOperator();

    const response = await otherOperator.client.post(
      `/notifications/${latestNotification.id}/read`,
    );

    expect(response.status).toBe(404);
  });
});

describe("POST /notifications/read", () => {
  it("marks all of the caller's notifications read", async () => {
    const { operator } = await createOperatorWithNotifications();

    await operator.client.post("/notifications/read");

    expect(await fetchUnreadCounts(operator)).toMatchObject({
      notificationCount: 0,
    });
  });

  it("marks only the listed notifications", async () => {
    const { operator, latestNotification } =
      await createOperatorWithNotifications();

    await operator.client
      .post("/notifications/read")
      .send({ notificationIds: [latestNotification.id] });

    expect(await fetchUnreadCounts(operator)).toMatchObject({
      notificationCount: 2,
    });
  });

  it("ignores a listed notification of another user", async () => {
    const { operator, latestNotification } =
      await createOperatorWithNotifications();
    const otherOperator = await createOperator();

    await otherOperator.client
      .post("/notifications/read")
      .send({ notificationIds: [latestNotification.id] });

    expect(await fetchUnreadCounts(operator)).toMatchObject({
      notificationCount: 3,
    });
  });

  it("leaves another user's notifications unread", async () => {
    const { operator } = await createOperatorWithNotifications();
    const otherOperator = await createOperator();

    await otherOperator.client.post("/notifications/read");

    expect(await fetchUnreadCounts(operator)).toMatchObject({
      notificationCount: 3,
    });
  });
});
