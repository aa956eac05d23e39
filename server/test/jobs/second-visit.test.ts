import { describe, expect, it } from "vitest";
import { HOUR_MS } from "../../src/utils/time.ts";
import {
  createEnRouteJob,
  createWorkingJob,
  fetchActivity,
  fetchJob,
  postStatus,
  WORK_SUMMARY,
} from "../factories/jobs.ts";
import { uploadPhoto } from "../factories/photos.ts";
import { createArrivalTime } from "../factories/quotes.ts";
import { createDispatcher } from "../factories/users.ts";
import {
  createLogbookUpload,
  createPausedJob,
  deletePause,
  putLogbookPhoto,
  putPause,
} from "../factories/visits.ts";
import { getSuccessBody } from "../support/clients.ts";
import { clock } from "../support/test-server.ts";

async function listAttentionReasons() {
  const dispatcher = await createDispatcher();
  const board = await getSuccessBody(dispatcher.client.get("/dispatch/jobs"));
  return board.items
    .flatMap((job) => job.attentionItems)
    .map(({ reason }) => reason);
}

describe("a pause", () => {
  it("keeps the status and shows the operator its details", async () => {
    const pauseValues = {
      returnAt: createArrivalTime(600),
      note: "Unit ships tonight.",
      trackingNumber: "7712 0000 0000",
    };

    const { job, operator } = await createPausedJob({ pauseValues });

    expect(await fetchJob(operator, job)).toMatchObject({
      status: "working",
      pause: pauseValues,
    });
  });

  it("is a 409 before the work starts", async () => {
    const { job, mechanic } = await createEnRouteJob();

    const response = await putPause(mechanic, job);

    expect(response.status).toBe(409);
  });

  it("rejects a return time in the past", async () => {
    const { job, mechanic } = await createWorkingJob();

    const response = await putPause(mechanic, job, {
      returnAt: createArrivalTime(-1),
    });

    expect(response.body.errors).toMatchObject([{ field: "returnAt" }]);
  });

  it("is accepted after its return time if it was queued before", async () => {
    const { job, mechanic } = await createWorkingJob();
    const values = {
      occurredAt: clock.now().toISOString(),
      returnAt: createArrivalTime(60),
    };
    clock.advanceTime(2 * HOUR_MS);

    const response = await putPause(mechanic, job, values);

    expect(response.status).toBe(200);
  });

  it("changes nothing when it is repeated", async () => {
    const { job, mechanic } = await createPausedJob();

    const repeatedJob = await getSuccessBody(
      putPause(mechanic, job, { returnAt: job.pause.returnAt }),
    );

    expect(repeatedJob.version).toBe(job.version);
  });

  it("records a new return time in the activity", async () => {
    const { job, operator, mechanic } = await createPausedJob();

    await getSuccessBody(
      putPause(mechanic, job, { returnAt: createArrivalTime(2_000) }),
    );

    const [latestItem] = await fetchActivity(operator, job);
    expect(latestItem.type).toBe("return_changed");
  });

  it("counts one more visit however often Resume is repeated", async () => {
    const { job, mechanic } = await createPausedJob();
    await getSuccessBody(deletePause(mechanic, job));

    const resumedJob = await getSuccessBody(deletePause(mechanic, job));

    expect(resumedJob).toMatchObject({ pause: null, visitCount: 2 });
  });

  it("ends with Done", async () => {
    const { job, mechanic } = await createPausedJob();

    const doneJob = await getSuccessBody(
      postStatus(mechanic, job, { status: "done", workSummary: WORK_SUMMARY }),
    );

    expect(doneJob.pause).toBeNull();
  });

  it.each([
    [11, []],
    [13, ["return_missed"]],
  ])(
    "of 12 hours gives the Board, after %d hours, %j",
    async (hours, expectedReasons) => {
      await createPausedJob();

      clock.advanceTime(hours * HOUR_MS);

      expect(await listAttentionReasons()).toEqual(expectedReasons);
    },
  );
});

describe("a logbook photo", () => {
  it("can be fetched by the operator", async () => {
    const { job, operator, mechanic, photoKey } = await createLogbookUpload();
    await getSuccessBody(putLogbookPhoto(mechanic, job, photoKey));

    const { logbookPhotoKey } = await fetchJob(operator, job);
    const response = await operator.client.get(`/photos/${logbookPhotoKey}`);

    expect(response.status).toBe(200);
  });

  it("cannot be another user's upload", async () => {
    const { job, operator, mechanic } = await createLogbookUpload();

    const response = await putLogbookPhoto(
      mechanic,
      job,
      await uploadPhoto(operator),
    );

    expect(response.body.errors).toMatchObject([{ field: "photoKey" }]);
  });
});
