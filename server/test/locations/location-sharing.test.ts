import { describe, expect, it } from "vitest";
import {
  advanceJob,
  createEnRouteJob,
  createMatchedBudgetJob,
  createWorkingJob,
  fetchJob,
} from "../factories/jobs.ts";
import {
  createJobWithLocationSharing,
  KAPA_POSITION,
  putLocation,
  setLocationSharing,
} from "../factories/locations.ts";
import { createApprovedMechanic } from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";

describe("PUT /jobs/{id}/location-sharing", () => {
  it("starts sharing with no position", async () => {
    const { job, mechanic } = await createEnRouteJob();

    const response = await setLocationSharing(mechanic, job, true);

    expect(response.body).toMatchObject({
      isLocationShared: true,
      location: null,
    });
  });

  it("emits job:status to the operator", async () => {
    const { job, operator, mechanic } = await createEnRouteJob();
    const { waitForEvent } = await connectSocket(operator);

    await setLocationSharing(mechanic, job, true);

    expect(
      await waitForEvent("job:status", ({ version }) => version > job.version),
    ).toMatchObject({ jobId: job.id });
  });

  it("changes nothing when it is repeated", async () => {
    const { job, mechanic } = await createJobWithLocationSharing();
    await putLocation(mechanic, job);

    const response = await setLocationSharing(mechanic, job, true);

    expect(response.body).toMatchObject({
      version: job.version,
      location: KAPA_POSITION,
    });
  });

  it("erases the position when sharing stops", async () => {
    const { job, operator, mechanic } = await createJobWithLocationSharing();
    await putLocation(mechanic, job);

    await setLocationSharing(mechanic, job, false);

    expect(await fetchJob(operator, job)).toMatchObject({
      isLocationShared: false,
      location: null,
    });
  });

  it.each([
    ["matched", createMatchedBudgetJob],
    ["working", createWorkingJob],
  ])("refuses to start on a %s job", async (status, createJob) => {
    const { job, mechanic } = await createJob();

    const response = await setLocationSharing(mechanic, job, true);

    expect(response.body).toMatchObject({ status: 409, code: `job_${status}` });
  });

  it("accepts a stop after the job has left en_route", async () => {
    const { job, mechanic } = await createWorkingJob();

    const response = await setLocationSharing(mechanic, job, false);

    expect(response.status).toBe(200);
  });

  it("responds to another mechanic with 404", async () => {
    const { job } = await createEnRouteJob();

    const response = await setLocationSharing(
      await createApprovedMechanic(),
      job,
      true,
    );

    expect(response.status).toBe(404);
  });
});

it("erases the position when the work starts", async () => {
  const parties = await createJobWithLocationSharing();
  await putLocation(parties.mechanic, parties.job);

  const { job } = await advanceJob(parties, "working");

  expect(job).toMatchObject({ isLocationShared: false, location: null });
});

it.each(["/auth/sign-out", "/auth/sign-out-everywhere"])(
  "erases the position after the mechanic's POST %s",
  async (path) => {
    const { job, operator, mechanic } = await createJobWithLocationSharing();
    await putLocation(mechanic, job);

    await mechanic.client.post(path).expect(204);

    expect(await fetchJob(operator, job)).toMatchObject({
      isLocationShared: false,
      location: null,
    });
  },
);
