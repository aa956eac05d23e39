import { createMatchedJob } from "../../test/factories/jobs";
import { createNetworkError, mockRoute } from "../../test/support/mock-api";
import { createMockDeviceAdapters } from "../../test/support/mock-device-adapters";
import {
  enqueueStatus,
  listEntries,
  runDelivery,
} from "../../test/support/outbox";
import { enqueueEntry } from "./outbox-store";
import { overlayUnsentStatus } from "./status-overlay";

const PAUSE = {
  returnAt: "2027-01-10T18:00:00.000Z",
  note: null,
  trackingNumber: "7712",
};
const CHANGE = {
  addHours: 2,
  addPartsCents: 0,
  reason: "The armature is open.",
};
const workingJob = createMatchedJob({
  status: "working",
  allowedActions: ["pause", "mark_done"],
});

function enqueueChange(values) {
  return enqueueEntry("job-1", {
    type: "change_request",
    ...CHANGE,
    ...values,
  });
}

function createPhotos(...fileNames) {
  return fileNames.map((fileName) => ({ fileName, photoKey: null }));
}

function mockChangeRoute() {
  return mockRoute("POST /jobs/job-1/change-requests", {
    id: "change-1",
    status: "pending",
  });
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-09T19:00:00Z") }));

describe("a change request", () => {
  it("is sent with the keys of its photos", async () => {
    mockRoute("POST /photos")
      .mockResolvedValueOnce({ key: "key-1" })
      .mockResolvedValueOnce({ key: "key-2" });
    const changeRoute = mockChangeRoute();
    await enqueueChange({ photos: createPhotos("a.jpg", "b.jpg") });

    await runDelivery({ durationMs: 100 });

    expect(changeRoute.mock.lastCall[0].body.photoKeys).toEqual([
      "key-1",
      "key-2",
    ]);
  });

  it("deletes its photos once it is sent", async () => {
    const deviceAdapters = createMockDeviceAdapters();
    mockRoute("POST /photos", { key: "key-1" });
    mockChangeRoute();
    await enqueueChange({ photos: createPhotos("a.jpg") });

    await runDelivery({ durationMs: 100, deviceAdapters });

    expect(deviceAdapters.photos.deletePhoto).toHaveBeenCalledWith("a.jpg");
  });

  it("holds back a later Done while its photo does not upload", async () => {
    mockRoute("POST /photos").mockRejectedValue(createNetworkError());
    const statusRoute = mockRoute("POST /jobs/job-1/status");
    await enqueueChange({ photos: createPhotos("a.jpg") });
    await enqueueStatus("done");

    await runDelivery({ durationMs: 5_000 });

    expect(statusRoute).not.toHaveBeenCalled();
  });

  it("lets a later Working pass while its photo does not upload", async () => {
    mockRoute("POST /photos").mockRejectedValue(createNetworkError());
    mockRoute("POST /jobs/job-1/status", workingJob);
    await enqueueChange({ photos: createPhotos("a.jpg") });
    await enqueueStatus("working");

    await runDelivery({ durationMs: 100 });

    expect(listEntries()).toMatchObject([{ type: "change_request" }]);
  });

  it("is sent with only the fields that it was saved with", async () => {
    const changeRoute = mockChangeRoute();
    await enqueueChange({ addPartsCents: 85_00 });

    await runDelivery();

    expect(changeRoute.mock.lastCall[0].body).toEqual({
      ...CHANGE,
      addPartsCents: 85_00,
      clientId: expect.any(String),
    });
  });
});

describe("a queued pause", () => {
  beforeEach(() => enqueueEntry("job-1", { type: "pause", ...PAUSE }));

  it("shows on the job, which can then be resumed", () => {
    expect(overlayUnsentStatus(workingJob, listEntries())).toMatchObject({
      pause: PAUSE,
      allowedActions: ["pause", "mark_done", "resume"],
    });
  });

  it("ends with a queued Resume", async () => {
    await enqueueEntry("job-1", { type: "resume" });

    expect(overlayUnsentStatus(workingJob, listEntries())).toMatchObject({
      pause: null,
      visitCount: 2,
    });
  });

  it("is sent with the time of the tap", async () => {
    const pauseRoute = mockRoute("PUT /jobs/job-1/pause", workingJob);
    jest.advanceTimersByTime(60_000);

    await runDelivery();

    expect(pauseRoute.mock.lastCall[0].body).toEqual({
      ...PAUSE,
      occurredAt: "2027-01-09T19:00:00.000Z",
    });
  });
});
