import { beforeEach, describe, expect, it } from "vitest";
import {
  applyDecision,
  createPendingApplicant,
  fetchProfile,
  postDecision,
  resubmitApplication,
} from "../factories/applications.ts";
import {
  createDispatcher,
  createMechanicWithStatus,
  createOperator,
  listNotifications,
} from "../factories/users.ts";

const reason = "The ID photo is blurred.";

let dispatcher;
beforeEach(async () => {
  dispatcher = await createDispatcher();
});

describe.each([
  { action: "approve", from: "pending", to: "approved" },
  { action: "reject", from: "pending", to: "rejected", body: { reason } },
  { action: "suspend", from: "approved", to: "suspended", body: { reason } },
  { action: "reinstate", from: "suspended", to: "approved" },
])("$action", ({ action, from, to, body }) => {
  it(`changes ${from} to ${to}, off duty`, async () => {
    const mechanic = await createMechanicWithStatus(from, {
      onDuty: from === "approved",
    });

    const response = await postDecision(dispatcher, mechanic, action, body);

    expect(response.body).toMatchObject({ status: to, onDuty: false });
  });

  it("is recorded once when repeated", async () => {
    const mechanic = await createMechanicWithStatus(from);
    await postDecision(dispatcher, mechanic, action, body);

    const response = await postDecision(dispatcher, mechanic, action, body);

    expect(response.body.decisions).toMatchObject([
      { action: `${action}_mechanic`, dispatcherName: "Morgan Hale", ...body },
    ]);
  });

  it("notifies the mechanic once when repeated", async () => {
    const mechanic = await createMechanicWithStatus(from);
    await postDecision(dispatcher, mechanic, action, body);

    await postDecision(dispatcher, mechanic, action, body);

    expect(
      await listNotifications(mechanic, "verification_result"),
    ).toHaveLength(1);
  });
});

it.each([
  ["approve", "rejected"],
  ["approve", "suspended"],
  ["reject", "approved"],
  ["reject", "suspended"],
  ["suspend", "pending"],
  ["suspend", "rejected"],
  ["reinstate", "pending"],
  ["reinstate", "rejected"],
])("refuses to %s a mechanic who is %s", async (action, status) => {
  const mechanic = await createMechanicWithStatus(status);

  const response = await postDecision(dispatcher, mechanic, action, { reason });

  expect(response.body).toMatchObject({
    status: 409,
    code: `mechanic_${status}`,
  });
});

it.each(["approve", "reject"])(
  "refuses to %s an application that changed after it was opened",
  async (action) => {
    const mechanic = await createPendingApplicant();
    const { applicationVersion } = await fetchProfile(mechanic);
    await resubmitApplication(mechanic, { certNumber: "7654321" });

    const response = await postDecision(dispatcher, mechanic, action, {
      applicationVersion,
      reason,
    });

    expect(response.body).toMatchObject({
      status: 409,
      code: "application_changed",
    });
  },
);

it("approves an application that was sent again unchanged after it was opened", async () => {
  const mechanic = await createPendingApplicant();
  const { applicationVersion } = await fetchProfile(mechanic);
  await resubmitApplication(mechanic);

  const response = await postDecision(dispatcher, mechanic, "approve", {
    applicationVersion,
  });

  expect(response.body.status).toBe("approved");
});

it("shows a rejected mechanic the reason", async () => {
  const mechanic = await createMechanicWithStatus("pending");

  await applyDecision(mechanic, "reject", { reason });

  expect(await fetchProfile(mechanic)).toMatchObject({ rejectReason: reason });
});

it("responds with 404 for a user who is not a mechanic", async () => {
  const response = await postDecision(
    dispatcher,
    await createOperator(),
    "approve",
  );

  expect(response.status).toBe(404);
});
