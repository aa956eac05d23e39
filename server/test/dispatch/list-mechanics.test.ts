import { beforeEach, describe, expect, it } from "vitest";
import {
  createDoneJob,
  createMatchedBudgetJob,
  createWorkingJob,
} from "../factories/jobs.ts";
import { createQuotedJob } from "../factories/quotes.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  createMechanicWithStatus,
} from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";

let dispatcher;
beforeEach(async () => {
  dispatcher = await createDispatcher();
});

async function listMechanicIds(path, query = {}) {
  const page = await getSuccessBody(dispatcher.client.get(path).query(query));
  const remainingIds = page.nextCursor
    ? await listMechanicIds(path, { ...query, cursor: page.nextCursor })
    : [];

  return [...page.items.map((item) => item.userId), ...remainingIds];
}

function fetchMechanic(mechanic) {
  return getSuccessBody(
    dispatcher.client.get(`/dispatch/mechanics/${mechanic.id}`),
  );
}

describe("GET /dispatch/mechanics", () => {
  it("filters by status", async () => {
    const suspendedMechanic = await createMechanicWithStatus("suspended");
    await createApprovedMechanic();

    expect(
      await listMechanicIds("/dispatch/mechanics", { status: "suspended" }),
    ).toEqual([suspendedMechanic.id]);
  });

  it.each([
    "nguyen",
    " NGUYỄN  o’br",
    "O'Brien",
    "Łuk",
    "skip",
    "34567",
    "kcos",
    "COS",
    "Lukasz",
    "obrien",
    "o’brien",
    "brien",
    "lukasz cos",
    "A&P 3456789",
    "03456789",
    "345-6789AP",
  ])("finds a mechanic by %j", async (search) => {
    const mechanic = await createApprovedMechanic({
      displayName: "Skip",
      legalName: "Łukasz Nguyễn-O'Brien",
      certNumber: "3456789",
      baseAirport: "KCOS",
    });
    await createApprovedMechanic({ certNumber: "7654321" });

    expect(await listMechanicIds("/dispatch/mechanics", { search })).toEqual([
      mechanic.id,
    ]);
  });

  it("finds a mechanic by email address", async () => {
    const mechanic = await createApprovedMechanic();
    await createApprovedMechanic();

    expect(
      await listMechanicIds("/dispatch/mechanics", { search: mechanic.email }),
    ).toEqual([mechanic.id]);
  });

  it.each(["'; --", "%", "!(x:*", "\0"])(
    "finds nobody for %j",
    async (search) => {
      await createApprovedMechanic();

      expect(await listMechanicIds("/dispatch/mechanics", { search })).toEqual(
        [],
      );
    },
  );
});

describe("GET /dispatch/review-queue", () => {
  it("pages through applications and later qualifications, longest wait first", async () => {
    const applicant = await createMechanicWithStatus("pending", {
      appliedAt: new Date("2026-03-02"),
    });
    const declarant = await createApprovedMechanic({
      declaredQualifications: ["drug_testing_program"],
      appliedAt: new Date("2026-03-01"),
    });
    await createApprovedMechanic();
    await createMechanicWithStatus("rejected");

    expect(
      await listMechanicIds("/dispatch/review-queue", { limit: 1 }),
    ).toEqual([declarant.id, applicant.id]);
  });
});

describe("GET /dispatch/mechanics/{userId}", () => {
  it("returns a pending mechanic's documents, email address and allowed actions", async () => {
    const mechanic = await createMechanicWithStatus("pending");
    const { idDocKey, selfieKey, certNumber } = mechanic.profile;

    expect(await fetchMechanic(mechanic)).toMatchObject({
      idDocKey,
      selfieKey,
      certNumber,
      email: mechanic.email,
      allowedActions: ["approve", "reject"],
      duplicateCertificate: null,
    });
  });

  it.each(["3456789", "3456789AP", "03456789", "AP3456789"])(
    "warns that %s is the certificate number of another mechanic",
    async (certNumber) => {
      const otherMechanic = await createApprovedMechanic({
        certNumber: "3456789",
      });
      const applicant = await createMechanicWithStatus("pending", {
        certNumber,
      });

      const { duplicateCertificate } = await fetchMechanic(applicant);

      expect(duplicateCertificate).toMatchObject({
        mechanics: [{ userId: otherMechanic.id, status: "approved" }],
        isRetained: false,
      });
    },
  );

  it.each([
    { status: "suspended", expected: { mechanics: [], isRetained: true } },
    { status: "approved", expected: null },
  ])(
    "has duplicateCertificate $expected after its holder deleted their account while $status",
    async ({ status, expected }) => {
      const previousHolder = await createMechanicWithStatus(status, {
        certNumber: "3456789",
      });
      await getSuccessBody(previousHolder.client.delete("/me"));
      const applicant = await createMechanicWithStatus("pending", {
        certNumber: "3456789",
      });

      const { duplicateCertificate } = await fetchMechanic(applicant);

      expect(duplicateCertificate).toEqual(expected);
    },
  );

  it("lists what a suspension would affect", async () => {
    const { mechanic } = await createMatchedBudgetJob();
    await createWorkingJob({ mechanic });
    await createDoneJob({ mechanic });
    await createQuotedJob({ mechanic });

    expect(await fetchMechanic(mechanic)).toMatchObject({
      offeredQuoteCount: 1,
      affectedJobs: [
        { status: "matched", suspensionEffect: "cancelled" },
        { status: "working", suspensionEffect: "sent_to_board" },
        { status: "done", suspensionEffect: "stays_payable" },
      ],
    });
  });
});
