import { describe, expect, it } from "vitest";
import { applyDecision } from "../factories/applications.ts";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
  createWorkingJob,
  fetchJob,
  postAcceptance,
} from "../factories/jobs.ts";
import { createPaidJob } from "../factories/payments.ts";
import { createQuotedJob, listQuotes } from "../factories/quotes.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  createMechanicWithStatus,
  createOperator,
  createSession,
  createUser,
} from "../factories/users.ts";
import { connectSocket, getSuccessBody } from "../support/clients.ts";
import { requestSignInCode, submitSignInCode } from "../support/sign-in.ts";
import { waitUntil } from "../support/wait-until.ts";

function fetchDeletionPreview(user) {
  return getSuccessBody(user.client.get("/me/deletion-preview"));
}

describe("DELETE /me", () => {
  it.each(["operator", "mechanic"])(
    "is refused while the %s has a job in progress",
    async (role) => {
      const { [role]: user } = await createMatchedBudgetJob();

      const response = await user.client.delete("/me");

      expect(response.body).toMatchObject({
        status: 409,
        code: "job_in_progress",
      });
    },
  );

  it("is refused while earnings are unsent", async () => {
    const { mechanic } = await createPaidJob();

    const response = await mechanic.client.delete("/me");

    expect(response.body).toMatchObject({
      status: 409,
      code: "unsent_earnings",
    });
  });

  it("cancels posted jobs", async () => {
    const { job, operator } = await createPostedBudgetJob();

    await operator.client.delete("/me");

    expect(await fetchJob(await createDispatcher(), job)).toMatchObject({
      status: "cancelled",
    });
  });

  it("withdraws offered quotes", async () => {
    const { job, operator, mechanic } = await createQuotedJob();

    await mechanic.client.delete("/me");

    expect(await listQuotes(operator, job)).toEqual([]);
  });

  it.each(["operator", "mechanic"])(
    "by the %s and a simultaneous acceptance cannot both succeed",
    async (role) => {
      const { job, operator } = await createPostedBudgetJob();
      const parties = { operator, mechanic: await createApprovedMechanic() };

      const responses = await Promise.all([
        parties[role].client.delete("/me"),
        postAcceptance(parties.mechanic, job),
      ]);

      expect(responses.filter((response) => response.ok)).toHaveLength(1);
      expect(responses.filter((response) => response.clientError)).toHaveLength(
        1,
      );
    },
  );

  it.each(["operator", "mechanic", "dispatcher", null])(
    "ends every session of a user with role %s",
    async (role) => {
      const user = await createUser({ role });
      const otherSession = await createSession(user);

      await user.client.delete("/me");

      expect((await otherSession.client.get("/me")).status).toBe(401);
    },
  );

  it("closes the user's sockets", async () => {
    const operator = await createOperator();
    const { socket } = await connectSocket(operator);

    await operator.client.delete("/me");

    expect(await waitUntil(() => socket.disconnected)).toBe(true);
  });

  it("lets the address sign up again as a new user", async () => {
    const { id, email, client } = await createOperator();
    await client.delete("/me");

    const response = await submitSignInCode(
      email,
      await requestSignInCode(email),
    );

    expect(response.body.user.id).not.toBe(id);
    expect(response.body.user.role).toBeNull();
  });
});

describe("GET /me/deletion-preview", () => {
  it("names the jobs that block deletion", async () => {
    const { job, operator } = await createMatchedBudgetJob();

    const { blockers } = await fetchDeletionPreview(operator);

    expect(blockers).toMatchObject([
      { code: "job_in_progress", jobs: [{ id: job.id, tailNumber: "N123AB" }] },
    ]);
  });

  it("names no job to a suspended mechanic", async () => {
    const { mechanic } = await createWorkingJob();
    await applyDecision(mechanic, "suspend");

    const { blockers } = await fetchDeletionPreview(mechanic);

    expect(blockers).toMatchObject([{ code: "job_in_progress", jobs: [] }]);
  });

  it("tells a mechanic with held earnings to set up payouts", async () => {
    const { mechanic } = await createPaidJob();

    const { blockers } = await fetchDeletionPreview(mechanic);

    expect(blockers[0].title).toContain("Set up payouts");
  });

  it("counts the posted jobs that deletion would cancel", async () => {
    const { operator } = await createQuotedJob();

    expect(await fetchDeletionPreview(operator)).toMatchObject({
      blockers: [],
      postedJobCount: 1,
    });
  });

  it("counts the offered quotes that deletion would withdraw", async () => {
    const { mechanic } = await createQuotedJob();

    expect(await fetchDeletionPreview(mechanic)).toMatchObject({
      blockers: [],
      offeredQuoteCount: 1,
    });
  });

  it("reports that a suspended mechanic's certificate number is retained", async () => {
    const mechanic = await createMechanicWithStatus("suspended");

    expect(await fetchDeletionPreview(mechanic)).toMatchObject({
      isCertNumberRetained: true,
    });
  });
});
