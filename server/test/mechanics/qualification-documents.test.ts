import { describe, expect, it } from "vitest";
import { auditEvents } from "../../src/db/schema/audit.ts";
import {
  applyDecision,
  createApprovedApplicant,
  createApplicant,
  createApplicationRequest,
  fetchProfile,
  patchProfile,
  postDecision,
  resubmitApplication,
} from "../factories/applications.ts";
import { createMatchedBudgetJob } from "../factories/jobs.ts";
import { listPhotoFiles } from "../factories/photos.ts";
import {
  advanceToMidnight,
  createDocumentRequest,
  createInsuredMechanic,
  INSURANCE,
  postDocument,
  submitDocument,
} from "../factories/qualifications.ts";
import {
  createApprovedMechanic,
  createDispatcher,
} from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { context, waitForIdleQueue } from "../support/test-server.ts";

describe("a qualification's document", () => {
  it("is approved with the application that carries it", async () => {
    const mechanic = await createApplicant();
    const document = await createDocumentRequest(mechanic);
    const application = await createApplicationRequest(mechanic, {
      qualificationDocuments: [document],
    });
    await getSuccessBody(
      mechanic.client.put("/mechanic/application").send(application),
    );

    const result = await applyDecision(mechanic, "approve");

    expect(result).toMatchObject({
      approvedQualifications: [INSURANCE],
      approvedDocuments: [document],
      pendingDocuments: [],
    });
  });

  it.each([-1, 6 * 365])(
    "is refused with an expiry %i days ahead",
    async (validDays) => {
      const mechanic = await createApprovedMechanic();

      const response = await postDocument(
        mechanic,
        await createDocumentRequest(mechanic, validDays),
      );

      expect(response.body.errors).toMatchObject([
        { field: "qualificationDocuments.0.expiresOn" },
      ]);
    },
  );

  it("cannot use another user's photo", async () => {
    const document = await createDocumentRequest(
      await createApprovedMechanic(),
    );

    const response = await postDocument(
      await createApprovedMechanic(),
      document,
    );

    expect(response.body.errors).toMatchObject([
      { field: "qualificationDocuments.0.photoKey" },
    ]);
  });

  it("starts no second review when its request is repeated after the approval", async () => {
    const mechanic = await createInsuredMechanic();

    const response = await postDocument(mechanic, mechanic.document);

    expect(response.body.pendingQualifications).toEqual([]);
  });

  it("invalidates a review of the document that it replaces", async () => {
    const mechanic = await createApprovedMechanic();
    await submitDocument(mechanic);
    const { applicationVersion } = await fetchProfile(mechanic);
    await submitDocument(mechanic);

    const response = await postDecision(
      await createDispatcher(),
      mechanic,
      "approve",
      { applicationVersion },
    );

    expect(response.body.code).toBe("application_changed");
  });

  it("cannot be approved after it has expired in the queue", async () => {
    const mechanic = await createApprovedMechanic();
    await submitDocument(mechanic, 0);
    advanceToMidnight();

    const response = await postDecision(
      await createDispatcher(),
      mechanic,
      "approve",
      {},
    );

    expect(response.body.errors).toMatchObject([{ field: "qualifications" }]);
  });

  it("returns to review with a new legal name", async () => {
    const mechanic = await createApprovedApplicant();
    const document = await submitDocument(mechanic);
    await applyDecision(mechanic, "approve");

    const response = await resubmitApplication(mechanic, {
      legalName: "Dana Becker",
    });

    expect(response.body).toMatchObject({
      pendingDocuments: [document],
      approvedDocuments: [],
    });
  });
});

describe("a renewal", () => {
  it("waits in the queue while the current approval stays", async () => {
    const mechanic = await createInsuredMechanic(10);
    const dispatcher = await createDispatcher();

    await submitDocument(mechanic);

    const queue = await getSuccessBody(
      dispatcher.client.get("/dispatch/review-queue"),
    );
    expect(queue.items).toMatchObject([{ pendingQualifications: [INSURANCE] }]);
    expect((await fetchProfile(mechanic)).approvedQualifications).toEqual([
      INSURANCE,
    ]);
  });

  it("replaces the earlier document when it is approved", async () => {
    const mechanic = await createInsuredMechanic(10);
    const renewal = await submitDocument(mechanic);

    const result = await applyDecision(mechanic, "approve");
    await waitForIdleQueue();

    expect(result.approvedDocuments).toEqual([renewal]);
    expect(await listPhotoFiles(mechanic.document.photoKey)).toEqual([]);
  });

  it("leaves the current approval when it is rejected", async () => {
    const mechanic = await createInsuredMechanic(10);
    await submitDocument(mechanic);

    const result = await applyDecision(mechanic, "reject");

    expect(result).toMatchObject({
      approvedQualifications: [INSURANCE],
      approvedDocuments: [mechanic.document],
      pendingQualifications: [],
    });
  });
});

describe("a document's photo", () => {
  it("is hidden from the mechanic's operator, who sees only the date", async () => {
    const mechanic = await createInsuredMechanic();
    const { operator } = await createMatchedBudgetJob({ mechanic });

    const photo = await operator.client.get(
      `/photos/${mechanic.document.photoKey}`,
    );
    const profile = await operator.client.get(`/mechanics/${mechanic.id}`);

    expect(photo.status).toBe(404);
    expect(profile.body.qualificationExpiries).toEqual([
      { qualification: INSURANCE, expiresOn: mechanic.document.expiresOn },
    ]);
  });

  it("is audited and uncached when a dispatcher views it", async () => {
    const mechanic = await createInsuredMechanic();
    const dispatcher = await createDispatcher();

    const response = await dispatcher.client.get(
      `/photos/${mechanic.document.photoKey}`,
    );

    expect(response.headers["cache-control"]).toContain("no-store");
    expect(await context.db.select().from(auditEvents)).toContainEqual(
      expect.objectContaining({
        action: "view_id_image",
        dispatcherId: dispatcher.id,
      }),
    );
  });

  it.each([
    [
      "its qualification",
      (mechanic) =>
        patchProfile(mechanic, { removeQualifications: [INSURANCE] }),
    ],
    ["the account", (mechanic) => mechanic.client.delete("/me")],
  ])("is erased with %s", async (_owner, sendRequest) => {
    const mechanic = await createInsuredMechanic();

    await getSuccessBody(sendRequest(mechanic));
    await waitForIdleQueue();

    expect(await listPhotoFiles(mechanic.document.photoKey)).toEqual([]);
  });
});
