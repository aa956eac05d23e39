import { describe, expect, it } from "vitest";
import {
  createOperator,
  createApprovedMechanic,
  createSession,
} from "../factories/users.ts";
import { postJob } from "../factories/jobs.ts";
import {
  fetchNotificationPage,
  notifyUser,
} from "../factories/notifications.ts";
import { connectSocket } from "../support/clients.ts";

describe("inbox:changed", () => {
  it("is emitted once a job alert is in the inbox", async () => {
    const mechanic = await createApprovedMechanic();
    const { waitForEvent } = await connectSocket(mechanic);

    await postJob(await createOperator());

    await waitForEvent("inbox:changed");
    const { items } = await fetchNotificationPage(mechanic);
    expect(items).toMatchObject([{ type: "job_alert" }]);
  });

  it("is emitted to the user's other device when a notification is read", async () => {
    const operator = await createOperator();
    await notifyUser(operator);
    const { waitForEvent } = await connectSocket(await createSession(operator));

    await operator.client.post("/notifications/read");

    expect(await waitForEvent("inbox:changed")).toEqual({});
  });
});

describe("notification:new", () => {
  it("has the id of the inbox row", async () => {
    const operator = await createOperator();
    const { waitForEvent } = await connectSocket(operator);

    await notifyUser(operator);

    const { items } = await fetchNotificationPage(operator);
    expect(await waitForEvent("notification:new")).toMatchObject({
      id: items[0].id,
    });
  });
});
