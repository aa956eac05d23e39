import { describe, expect, it } from "vitest";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
  fetchJob,
} from "../factories/jobs.ts";
import { registerPushToken } from "../factories/notifications.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  createOperator,
} from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";
import { inbox, pushSender, useDelivery } from "../support/test-server.ts";

useDelivery();

const ACCESS_DETAILS = {
  accessNote: "Hangar 7, gate code 4821",
  contactPhone: "3035550142",
};
const ACCESS_DETAILS_PATTERN = /Hangar 7|3035550142/;

describe("before the match", () => {
  it.each(["/jobs/{id}", "/mechanic/nearby-jobs", "/notifications"])(
    "omits the access note and phone from GET %s",
    async (path) => {
      const mechanic = await createApprovedMechanic();
      const { job } = await createPostedBudgetJob(ACCESS_DETAILS);

      const response = await mechanic.client.get(path.replace("{id}", job.id));

      expect(response.text).toContain(job.id);
      expect(response.text).not.toMatch(ACCESS_DETAILS_PATTERN);
    },
  );

  it("omits them from the alert event", async () => {
    const connection = await connectSocket(await createApprovedMechanic());

    await createPostedBudgetJob(ACCESS_DETAILS);

    const event = await connection.waitForEvent("notification:new");
    expect(JSON.stringify(event)).not.toMatch(ACCESS_DETAILS_PATTERN);
  });

  it("omits them from the alert push", async () => {
    const pushToken = await registerPushToken(await createApprovedMechanic());

    await createPostedBudgetJob(ACCESS_DETAILS);

    const pushes = pushSender.listPushes(pushToken);
    expect(pushes).toHaveLength(1);
    expect(JSON.stringify(pushes)).not.toMatch(ACCESS_DETAILS_PATTERN);
  });

  it("omits them from the alert email", async () => {
    const mechanic = await createApprovedMechanic();

    await createPostedBudgetJob(ACCESS_DETAILS);

    const emails = inbox.listEmails(mechanic.email);
    expect(emails).toHaveLength(1);
    expect(JSON.stringify(emails)).not.toMatch(ACCESS_DETAILS_PATTERN);
  });

  it("hides the operator's own phone from a mechanic", async () => {
    const operator = await createOperator({ phone: "3035550199" });
    const { job } = await createPostedBudgetJob({ operator });

    expect(await fetchJob(await createApprovedMechanic(), job)).toMatchObject({
      contactPhone: null,
    });
  });

  it("shows the access note and phone to a dispatcher", async () => {
    const { job } = await createPostedBudgetJob(ACCESS_DETAILS);

    expect(await fetchJob(await createDispatcher(), job)).toMatchObject(
      ACCESS_DETAILS,
    );
  });
});

describe("after the match", () => {
  it("shows the access note and phone to the assigned mechanic", async () => {
    const { job, mechanic } = await createMatchedBudgetJob(ACCESS_DETAILS);

    expect(await fetchJob(mechanic, job)).toMatchObject(ACCESS_DETAILS);
  });

  it("defaults the phone to the operator's own", async () => {
    const operator = await createOperator({ phone: "3035550199" });
    const { job, mechanic } = await createMatchedBudgetJob({ operator });

    expect(await fetchJob(mechanic, job)).toMatchObject({
      contactPhone: "3035550199",
    });
  });
});
