import { describe, expect, it } from "vitest";
import { addMilliseconds, HOUR_MS, MINUTE_MS } from "../../src/utils/time.ts";
import { advanceJob, createEnRouteJob, fetchJob } from "../factories/jobs.ts";
import {
  createJobWithLocationSharing,
  KAPA_POSITION,
  putLocation,
} from "../factories/locations.ts";
import {
  createApprovedMechanic,
  setMechanicStatus,
} from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";
import { clock } from "../support/test-server.ts";

describe("PUT /jobs/{id}/location", () => {
  it("shows the position and the ETA on the operator's job", async () => {
    const { job, operator, mechanic } = await createJobWithLocationSharing();

    await putLocation(mechanic, job);

    expect(await fetchJob(operator, job)).toMatchObject({
      location: { ...KAPA_POSITION, etaMinutes: 33 },
    });
  });

  it("discards an older position without an error", async () => {
    const { job, operator, mechanic } = await createJobWithLocationSharing();
    await putLocation(mechanic, job);

    const response = await putLocation(mechanic, job, {
      lat: 39,
      recordedAt: addMilliseconds(clock.now(), -MINUTE_MS),
    });

    expect(response.status).toBe(204);
    expect(await fetchJob(operator, job)).toMatchObject({
      location: KAPA_POSITION,
    });
  });

  it("does not let a future timestamp block the next position", async () => {
    const { job, operator, mechanic } = await createJobWithLocationSharing();
    await putLocation(mechanic, job, {
      recordedAt: addMilliseconds(clock.now(), HOUR_MS),
    }).expect(204);

    await putLocation(mechanic, job, { lat: 39.7 });

    expect(await fetchJob(operator, job)).toMatchObject({
      location: { lat: 39.7 },
    });
  });

  it("dates a position from a slow phone clock by the server's clock", async () => {
    const { job, operator, mechanic } = await createJobWithLocationSharing();
    const sentAtMs = clock.now().getTime();

    await putLocation(mechanic, job, {
      recordedAt: addMilliseconds(clock.now(), -3 * MINUTE_MS),
    });

    const { location } = await fetchJob(operator, job);
    expect(Date.parse(location.recordedAt)).toBeGreaterThanOrEqual(sentAtMs);
  });

  it("refuses a position that arrives after the work has started", async () => {
    const { job, mechanic } = await advanceJob(
      await createJobWithLocationSharing(),
      "working",
    );

    const response = await putLocation(mechanic, job);

    expect(response.body).toMatchObject({
      status: 409,
      code: "location_sharing_off",
    });
  });

  it("responds to another mechanic with 404", async () => {
    const { job } = await createJobWithLocationSharing();

    const response = await putLocation(await createApprovedMechanic(), job);

    expect(response.status).toBe(404);
  });

  it("responds to a suspended mechanic with 404", async () => {
    const { job, mechanic } = await createJobWithLocationSharing();
    await setMechanicStatus(mechanic, "suspended");

    const response = await putLocation(mechanic, job);

    expect(response.status).toBe(404);
  });

  it.each([
    ["lat", 90.1],
    ["lng", -180.1],
    ["recordedAt", "yesterday"],
  ])("refuses %s = %s", async (field, value) => {
    const { job, mechanic } = await createJobWithLocationSharing();

    const response = await putLocation(mechanic, job, { [field]: value });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
  });
});

describe("location:update", () => {
  it.each(["operator", "mechanic"])(
    "is relayed to the %s with the distance and the ETA",
    async (role) => {
      const { job, ...parties } = await createJobWithLocationSharing();
      const { waitForEvent } = await connectSocket(parties[role]);
      const { socket } = await connectSocket(parties.mechanic);
      const packet = {
        jobId: job.id,
        ...KAPA_POSITION,
        recordedAt: clock.now().toISOString(),
      };

      socket.emit("location:update", packet);

      expect(await waitForEvent("location:update")).toEqual({
        ...packet,
        distanceMiles: expect.closeTo(22, 0),
        etaMinutes: 33,
      });
    },
  );

  it("is refused while sharing is off", async () => {
    const { job, mechanic } = await createEnRouteJob();
    const { socket } = await connectSocket(mechanic);

    const { error } = await socket.emitWithAck("location:update", {
      jobId: job.id,
      ...KAPA_POSITION,
    });

    expect(error.code).toBe("location_sharing_off");
  });
});
