import { describe, expect, it } from "vitest";
import {
  applyDecision,
  createApplicant,
  createApplicationRequest,
  createApprovedApplicant,
  createPendingApplicant,
  fetchProfile,
  patchProfile,
  resubmitApplication,
} from "../factories/applications.ts";
import { createMatchedBudgetJob } from "../factories/jobs.ts";
import { listPhotoFiles, uploadPhoto } from "../factories/photos.ts";
import { createQuotedJob, listQuotes } from "../factories/quotes.ts";
import {
  createDispatcher,
  createOperator,
  listNotifications,
} from "../factories/users.ts";
import { logLines, waitForIdleQueue } from "../support/test-server.ts";

describe("a first application", () => {
  it("makes the mechanic pending", async () => {
    const mechanic = await createApplicant();
    const application = await createApplicationRequest(mechanic);

    const response = await mechanic.client
      .put("/mechanic/application")
      .send(application);

    expect(response.body).toMatchObject({
      ...application,
      status: "pending",
      onDuty: false,
      qualifications: [],
    });
  });

  it("identifies the applicant in a dispatcher's notification", async () => {
    const dispatcher = await createDispatcher();
    const mechanic = await createApplicant();

    await resubmitApplication(
      mechanic,
      await createApplicationRequest(mechanic),
    );

    expect(
      await listNotifications(dispatcher, "new_application"),
    ).toMatchObject([{ mechanicId: mechanic.id }]);
  });

  it("notifies a dispatcher once when it is sent twice at the same time", async () => {
    const dispatcher = await createDispatcher();
    const mechanic = await createApplicant();
    const application = await createApplicationRequest(mechanic);

    const responses = await Promise.all([
      resubmitApplication(mechanic, application),
      resubmitApplication(mechanic, application),
    ]);

    expect(responses.map((response) => response.status)).toEqual([200, 200]);
    expect(await listNotifications(dispatcher, "new_application")).toHaveLength(
      1,
    );
  });

  it.each([" 3456789 ", "345-6789", "345 6789", "a&p #3456789"])(
    "stores certificate number %j as 3456789",
    async (certNumber) => {
      const mechanic = await createPendingApplicant({ certNumber });

      expect(await fetchProfile(mechanic)).toMatchObject({
        certNumber: "3456789",
      });
    },
  );

  it.each([
    ["legalName", "   "],
    ["certNumber", "123"],
    ["certNumber", "1234567890123"],
    ["baseAirport", "ZZZZ"],
    ["radiusNm", 9],
    ["radiusNm", 301],
    ["idDocKey", undefined],
  ])("rejects %s %j", async (field, value) => {
    const mechanic = await createApplicant();
    const application = await createApplicationRequest(mechanic, {
      [field]: value,
    });

    const response = await mechanic.client
      .put("/mechanic/application")
      .send(application);

    expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
  });

  it("rejects another user's photo", async () => {
    const mechanic = await createApplicant();
    const application = await createApplicationRequest(mechanic, {
      selfieKey: await uploadPhoto(await createOperator()),
    });

    const response = await mechanic.client
      .put("/mechanic/application")
      .send(application);

    expect(response.body.errors).toMatchObject([{ field: "selfieKey" }]);
  });

  it("does not log the certificate number", async () => {
    const mechanic = await createPendingApplicant();

    expect(logLines.join("")).not.toContain(mechanic.application.certNumber);
  });
});

describe("a later application", () => {
  it("returns a rejected mechanic to pending", async () => {
    const mechanic = await createPendingApplicant();
    await applyDecision(mechanic, "reject");

    const response = await resubmitApplication(mechanic);

    expect(response.body).toMatchObject({
      status: "pending",
      rejectReason: null,
    });
  });

  it("deletes the ID image that it replaces", async () => {
    const mechanic = await createPendingApplicant();

    await resubmitApplication(mechanic, {
      idDocKey: await uploadPhoto(mechanic),
    });
    await waitForIdleQueue();

    expect(await listPhotoFiles(mechanic.application.idDocKey)).toEqual([]);
    expect(await listPhotoFiles(mechanic.application.selfieKey)).not.toEqual(
      [],
    );
  });

  it.each([{ legalName: "Dana Becker" }, { certNumber: "7654321" }])(
    "returns an approved mechanic to pending for %j",
    async (change) => {
      const mechanic = await createApprovedApplicant({
        qualifications: ["inspection_authorization"],
      });
      await patchProfile(mechanic, { onDuty: true });

      const response = await resubmitApplication(mechanic, change);

      expect(response.body).toMatchObject({
        status: "pending",
        onDuty: false,
        pendingQualifications: ["inspection_authorization"],
      });
    },
  );

  it("leaves a mechanic approved when only the radius changes", async () => {
    const mechanic = await createApprovedApplicant();

    const response = await resubmitApplication(mechanic, { radiusNm: 120 });

    expect(response.body).toMatchObject({ status: "approved", radiusNm: 120 });
  });

  it("withdraws the quotes of a mechanic who returns to pending", async () => {
    const mechanic = await createApprovedApplicant();
    const { job, operator } = await createQuotedJob({ mechanic });

    await resubmitApplication(mechanic, { legalName: "Dana Becker" });

    expect(await listQuotes(operator, job)).toEqual([]);
  });

  it("cannot change the certificate number during a job", async () => {
    const mechanic = await createApprovedApplicant();
    await createMatchedBudgetJob({ mechanic });

    const response = await resubmitApplication(mechanic, {
      certNumber: "7654321",
    });

    expect(response.body).toMatchObject({
      status: 409,
      code: "job_in_progress",
    });
  });

  it("is refused while the mechanic is suspended", async () => {
    const mechanic = await createApprovedApplicant();
    await applyDecision(mechanic, "suspend");

    const response = await resubmitApplication(mechanic, {
      certNumber: "7654321",
    });

    expect(response.body).toMatchObject({
      status: 409,
      code: "mechanic_suspended",
    });
  });
});

describe("fieldsRequiringReview", () => {
  it("lists the identity fields of an approved mechanic", async () => {
    const profile = await fetchProfile(await createApprovedApplicant());

    expect(profile.fieldsRequiringReview).toEqual([
      "legalName",
      "certNumber",
      "idDocKey",
      "selfieKey",
    ]);
  });

  it("is empty for a pending mechanic", async () => {
    const profile = await fetchProfile(await createPendingApplicant());

    expect(profile.fieldsRequiringReview).toEqual([]);
  });
});
