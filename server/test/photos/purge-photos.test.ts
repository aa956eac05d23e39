import { describe, expect, it } from "vitest";
import { purgeUnattachedPhotos } from "../../src/modules/photos/purge-unattached-photos.ts";
import { DAY_MS } from "../../src/utils/time.ts";
import { createJobRequest, createPostedBudgetJob } from "../factories/jobs.ts";
import { listPhotoFiles, uploadPhoto } from "../factories/photos.ts";
import { createOperator } from "../factories/users.ts";
import { clock, context, waitForIdleQueue } from "../support/test-server.ts";

async function runPurgeAfter(durationMs) {
  clock.advanceTime(durationMs);
  await purgeUnattachedPhotos(context);
  await waitForIdleQueue();
}

describe("purgeUnattachedPhotos", () => {
  it("deletes the files of a photo that is unattached after 7 days", async () => {
    const key = await uploadPhoto(await createOperator());

    await runPurgeAfter(7 * DAY_MS);

    expect(await listPhotoFiles(key)).toEqual([]);
  });

  it("invalidates the key of a purged photo", async () => {
    const operator = await createOperator();
    const key = await uploadPhoto(operator);
    await runPurgeAfter(7 * DAY_MS);

    const response = await operator.client
      .post("/jobs")
      .send(createJobRequest({ photoKeys: [key] }));

    expect(response.body.errors).toMatchObject([{ field: "photoKeys" }]);
  });

  it("keeps a photo that is 6 days old", async () => {
    const key = await uploadPhoto(await createOperator());

    await runPurgeAfter(6 * DAY_MS);

    expect(await listPhotoFiles(key)).toHaveLength(2);
  });

  it("keeps an attached photo", async () => {
    const operator = await createOperator();
    const key = await uploadPhoto(operator);
    await createPostedBudgetJob({ operator, photoKeys: [key] });

    await runPurgeAfter(7 * DAY_MS);

    expect(await listPhotoFiles(key)).toHaveLength(2);
  });
});
