import { describe, expect, it } from "vitest";
import {
  applyDecision,
  createApprovedApplicant,
  createPendingApplicant,
  patchProfile,
} from "../factories/applications.ts";

const IA = "inspection_authorization";
const DRUG_PROGRAM = "drug_testing_program";

function patchApplication(mechanic, values) {
  return mechanic.client.patch("/mechanic/application").send(values);
}

describe("PATCH /mechanic/application", () => {
  it("keeps a field that was changed elsewhere", async () => {
    const mechanic = await createPendingApplicant();
    await patchProfile(mechanic, { radiusNm: 120 });

    const response = await patchApplication(mechanic, {
      legalName: "Dana M. Ortiz",
    });

    expect(response.body).toMatchObject({
      legalName: "Dana M. Ortiz",
      radiusNm: 120,
    });
  });

  it.each([
    [{ radiusNm: 80 }, "approved"],
    [{ certNumber: "7654321" }, "pending"],
  ])("with %j leaves an approved mechanic %s", async (values, status) => {
    const response = await patchApplication(
      await createApprovedApplicant(),
      values,
    );

    expect(response.body).toMatchObject({ ...values, status });
  });

  it("resubmits a rejected application with no change", async () => {
    const mechanic = await createPendingApplicant();
    await applyDecision(mechanic, "reject");

    const response = await patchApplication(mechanic, {});

    expect(response.body).toMatchObject({
      status: "pending",
      rejectReason: null,
    });
  });

  it("refuses the stored ID image as the selfie", async () => {
    const mechanic = await createPendingApplicant();

    const response = await patchApplication(mechanic, {
      selfieKey: mechanic.application.idDocKey,
    });

    expect(response.body.errors).toMatchObject([{ field: "selfieKey" }]);
  });
});

describe.each([
  ["an application edit", patchApplication],
  ["a profile edit", patchProfile],
])("%s", (_description, sendEdit) => {
  it("adds a qualification without declaring a refused one again", async () => {
    const mechanic = await createPendingApplicant({ qualifications: [IA] });
    await applyDecision(mechanic, "approve", { qualifications: [] });

    const response = await sendEdit(mechanic, {
      addQualifications: [DRUG_PROGRAM],
    });

    expect(response.body.pendingQualifications).toEqual([DRUG_PROGRAM]);
  });

  it("removes one qualification and keeps the other's approval", async () => {
    const mechanic = await createApprovedApplicant({
      qualifications: [DRUG_PROGRAM, IA],
    });

    const response = await sendEdit(mechanic, {
      removeQualifications: [DRUG_PROGRAM],
    });

    expect(response.body).toMatchObject({
      qualifications: [IA],
      approvedQualifications: [IA],
    });
  });
});
