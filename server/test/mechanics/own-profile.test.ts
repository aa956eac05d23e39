import { describe, expect, it } from "vitest";
import {
  createApplicant,
  fetchProfile,
  patchProfile,
} from "../factories/applications.ts";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
  fetchJob,
} from "../factories/jobs.ts";
import { listPhotoFiles, uploadPhoto } from "../factories/photos.ts";
import {
  createApprovedMechanic,
  createMechanicWithStatus,
  listNotifications,
} from "../factories/users.ts";
import { waitForIdleQueue } from "../support/test-server.ts";

describe("GET /mechanic/profile", () => {
  it("responds with 404 before the mechanic has applied", async () => {
    const mechanic = await createApplicant();

    const response = await mechanic.client.get("/mechanic/profile");

    expect(response.status).toBe(404);
  });

  it("returns the level's terms and the progress to the next level", async () => {
    const mechanic = await createApprovedMechanic({ completedJobs: 9 });

    expect(await fetchProfile(mechanic)).toMatchObject({
      level: "certified",
      feePercent: 15,
      payoutSchedule: "weekly",
      levelProgress: { remainingJobCount: 1, nextLevel: { feePercent: 12 } },
    });
  });

  it("reports a payout account without its id", async () => {
    const mechanic = await createApprovedMechanic({
      payoutAccountId: "account_1",
    });

    const profile = await fetchProfile(mechanic);

    expect(profile.hasPayoutAccount).toBe(true);
    expect(profile).not.toHaveProperty("payoutAccountId");
  });
});

describe("PATCH /mechanic/profile", () => {
  it("changes only the fields that are sent", async () => {
    const mechanic = await createApprovedMechanic();

    const response = await patchProfile(mechanic, { baseAirport: " kcos" });

    expect(response.body).toMatchObject({
      baseAirport: "KCOS",
      airport: { city: "Colorado Springs" },
      radiusNm: 50,
      onDuty: true,
    });
  });

  it.each(["pending", "rejected", "suspended"])(
    "keeps a %s mechanic off duty",
    async (status) => {
      const mechanic = await createMechanicWithStatus(status);

      const response = await patchProfile(mechanic, { onDuty: true });

      expect(response.body).toMatchObject({
        status: 409,
        code: "mechanic_not_approved",
      });
    },
  );

  it.each([
    { profile: { onDuty: false }, change: { onDuty: true } },
    { profile: { baseAirport: "KCOS" }, change: { radiusNm: 64 } },
    { profile: { baseAirport: "KCOS" }, change: { baseAirport: "KAPA" } },
  ])("sends missed alerts after $change", async ({ profile, change }) => {
    const mechanic = await createApprovedMechanic(profile);
    const { job } = await createPostedBudgetJob();

    await patchProfile(mechanic, change);
    await waitForIdleQueue();

    expect(await listNotifications(mechanic, "job_alert")).toMatchObject([
      { jobId: job.id },
    ]);
  });

  it("returns the profile photo's key on the operator's job", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    const profilePhotoKey = await uploadPhoto(mechanic);

    await patchProfile(mechanic, { profilePhotoKey });

    expect(await fetchJob(operator, job)).toMatchObject({
      mechanic: { profile: { profilePhotoKey } },
    });
  });

  it("deletes the files of a removed profile photo", async () => {
    const mechanic = await createApprovedMechanic();
    const profilePhotoKey = await uploadPhoto(mechanic);
    await patchProfile(mechanic, { profilePhotoKey });

    await patchProfile(mechanic, { profilePhotoKey: null });
    await waitForIdleQueue();

    expect(await listPhotoFiles(profilePhotoKey)).toEqual([]);
  });
});
