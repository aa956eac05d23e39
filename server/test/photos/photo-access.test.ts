import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { auditEvents } from "../../src/db/schema/audit.ts";
import { attachPhotos } from "../../src/services/photos/attach-photos.ts";
import { DAY_MS } from "../../src/utils/time.ts";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
} from "../factories/jobs.ts";
import { sendMessage } from "../factories/messages.ts";
import { createJobPhoto, uploadPhoto } from "../factories/photos.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  createMechanicWithStatus,
  createOperator,
  setMechanicStatus,
} from "../factories/users.ts";
import { anonymousClient } from "../support/clients.ts";
import { clock, context } from "../support/test-server.ts";

async function getPhotoStatus(user, photoKey) {
  const response = await user.client.get(`/photos/${photoKey}`);
  return response.status;
}

async function createMessagePhoto(senderRole) {
  const parties = await createMatchedBudgetJob();
  const photoKey = await uploadPhoto(parties[senderRole]);
  await sendMessage(parties[senderRole], parties.job, { photoKey: photoKey });
  return { photoKey, ...parties };
}

async function createMechanicPhoto(purpose) {
  const mechanic = await createApprovedMechanic();
  const photoKey = await uploadPhoto(mechanic);
  await attachPhotos(context.db, {
    uploaderId: mechanic.id,
    photoKeys: [photoKey],
    purpose,
    field: "key",
  });
  return { photoKey, mechanic };
}

it("responds to an unknown photo key with 404", async () => {
  expect(await getPhotoStatus(await createOperator(), randomUUID())).toBe(404);
});

describe("an unattached photo", () => {
  it("is served to its uploader and is not cacheable", async () => {
    const operator = await createOperator();

    const response = await operator.client.get(
      `/photos/${await uploadPhoto(operator)}`,
    );

    expect(response.headers).toMatchObject({
      "content-type": "image/jpeg",
      "cache-control": "no-store",
    });
  });

  it("is hidden from a dispatcher", async () => {
    const photoKey = await uploadPhoto(await createOperator());

    expect(await getPhotoStatus(await createDispatcher(), photoKey)).toBe(404);
  });
});

describe("a job photo", () => {
  it.each([
    ["an eligible mechanic", 200, () => createApprovedMechanic()],
    ["a dispatcher", 200, () => createDispatcher()],
    [
      "an out-of-range mechanic",
      404,
      () => createApprovedMechanic({ baseAirport: "KLAX" }),
    ],
    ["a pending mechanic", 404, () => createMechanicWithStatus("pending")],
    ["another operator", 404, () => createOperator()],
  ])(
    "responds to %s with %i while the job is posted",
    async (_name, expectedStatus, createViewer) => {
      const { photoKey } = await createJobPhoto(createPostedBudgetJob);

      expect(await getPhotoStatus(await createViewer(), photoKey)).toBe(
        expectedStatus,
      );
    },
  );

  it("is served to the assigned mechanic and is privately cacheable", async () => {
    const { photoKey, mechanic } = await createJobPhoto(createMatchedBudgetJob);

    const response = await mechanic.client.get(`/photos/${photoKey}`);

    expect(response.headers["cache-control"]).toMatch(/^private, max-age/);
  });

  it("is hidden from other mechanics after the match", async () => {
    const { photoKey } = await createJobPhoto(createMatchedBudgetJob);

    expect(await getPhotoStatus(await createApprovedMechanic(), photoKey)).toBe(
      404,
    );
  });

  it("is hidden from the assigned mechanic after a suspension", async () => {
    const { photoKey, mechanic } = await createJobPhoto(createMatchedBudgetJob);

    await setMechanicStatus(mechanic, "suspended");

    expect(await getPhotoStatus(mechanic, photoKey)).toBe(404);
  });

  it("is hidden from mechanics after the job expires", async () => {
    const { photoKey } = await createJobPhoto(createPostedBudgetJob);

    clock.advanceTime(DAY_MS);

    expect(await getPhotoStatus(await createApprovedMechanic(), photoKey)).toBe(
      404,
    );
  });

  it("is served again through a repost", async () => {
    const { photoKey, operator } = await createJobPhoto(createPostedBudgetJob);
    clock.advanceTime(DAY_MS);

    await createPostedBudgetJob({ operator, photoKeys: [photoKey] });

    expect(await getPhotoStatus(await createApprovedMechanic(), photoKey)).toBe(
      200,
    );
  });
});

describe("a message photo", () => {
  it.each([
    ["operator", "mechanic"],
    ["mechanic", "operator"],
  ])("from the %s is served to the %s", async (senderRole, recipientRole) => {
    const { photoKey, ...parties } = await createMessagePhoto(senderRole);

    expect(await getPhotoStatus(parties[recipientRole], photoKey)).toBe(200);
  });

  it.each([
    ["a dispatcher", createDispatcher],
    ["another mechanic", createApprovedMechanic],
    ["another operator", createOperator],
  ])("is hidden from %s", async (_name, createViewer) => {
    const { photoKey } = await createMessagePhoto("mechanic");

    expect(await getPhotoStatus(await createViewer(), photoKey)).toBe(404);
  });
});

describe("an ID image", () => {
  it("is served to a dispatcher and is not cacheable", async () => {
    const { photoKey } = await createMechanicPhoto("identity");
    const dispatcher = await createDispatcher();

    const response = await dispatcher.client.get(`/photos/${photoKey}`);

    expect(response.headers).toMatchObject({
      "content-type": "image/jpeg",
      "cache-control": "no-store",
    });
  });

  it("records each view by a dispatcher, thumbnails included", async () => {
    const { photoKey, mechanic } = await createMechanicPhoto("identity");
    const dispatcher = await createDispatcher();

    await dispatcher.client.get(`/photos/${photoKey}`);
    await dispatcher.client.get(`/photos/${photoKey}?size=thumbnail`);

    const expectedEvent = {
      action: "view_id_image",
      dispatcherId: dispatcher.id,
      mechanicId: mechanic.id,
    };
    expect(await context.db.select().from(auditEvents)).toMatchObject([
      expectedEvent,
      expectedEvent,
    ]);
  });

  it("is served to its owner with no audit event", async () => {
    const { photoKey, mechanic } = await createMechanicPhoto("identity");

    expect(await getPhotoStatus(mechanic, photoKey)).toBe(200);
    expect(await context.db.$count(auditEvents)).toBe(0);
  });

  it("is hidden from the operator who hired its owner", async () => {
    const { photoKey, mechanic } = await createMechanicPhoto("identity");
    const { operator } = await createMatchedBudgetJob({ mechanic });

    expect(await getPhotoStatus(operator, photoKey)).toBe(404);
  });
});

describe("a profile photo", () => {
  it("is served to any signed-in user", async () => {
    const { photoKey } = await createMechanicPhoto("profile");

    expect(await getPhotoStatus(await createOperator(), photoKey)).toBe(200);
  });

  it("requires a session", async () => {
    const { photoKey } = await createMechanicPhoto("profile");

    expect(await getPhotoStatus({ client: anonymousClient }, photoKey)).toBe(
      401,
    );
  });
});
