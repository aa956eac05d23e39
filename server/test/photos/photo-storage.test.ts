import { readdir } from "node:fs/promises";
import { eq } from "drizzle-orm";
import { afterEach, describe, expect, it } from "vitest";
import { photos } from "../../src/db/schema/photos.ts";
import { purgeExhaustedTasks } from "../../src/queue/maintenance.ts";
import { deletePhotos } from "../../src/services/photos/delete-photos.ts";
import {
  createImage,
  listPhotoFiles,
  postPhoto,
  uploadPhoto,
} from "../factories/photos.ts";
import { createOperator } from "../factories/users.ts";
import { anonymousClient } from "../support/clients.ts";
import { runRetries } from "../support/run-retries.ts";
import {
  config,
  context,
  useDelivery,
  waitForIdleQueue,
} from "../support/test-server.ts";

useDelivery();

const { photoDirectory } = config;

/** File permissions would not stop a test that runs as root. */
function detachPhotoDirectory() {
  config.photoDirectory = `${photoDirectory}-missing`;
}

function restorePhotoDirectory() {
  config.photoDirectory = photoDirectory;
}

async function runFailingAttempts(attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await waitForIdleQueue();
    await context.pool.query(
      'select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs; notify "jobs:insert"',
    );
  }
  await waitForIdleQueue();
}

afterEach(restorePhotoDirectory);

describe("while the photo directory cannot be written", () => {
  async function postPhotoWithoutDirectory(user) {
    detachPhotoDirectory();
    return postPhoto(user, await createImage().jpeg().toBuffer());
  }

  it("an upload is refused with a 503 that names the cause", async () => {
    const response = await postPhotoWithoutDirectory(await createOperator());

    expect(response.body).toMatchObject({
      status: 503,
      code: "photo_storage_unavailable",
    });
  });

  it("an upload leaves no row", async () => {
    await postPhotoWithoutDirectory(await createOperator());

    expect(await context.db.$count(photos)).toBe(0);
  });

  it("an upload spends no quota", async () => {
    config.rateLimits.photosPerUser = { maxCount: 1, windowSeconds: 3_600 };
    const operator = await createOperator();
    await postPhotoWithoutDirectory(operator);
    restorePhotoDirectory();

    const response = await postPhoto(
      operator,
      await createImage().jpeg().toBuffer(),
    );

    expect(response.status).toBe(201);
  });

  it("the health check fails", async () => {
    detachPhotoDirectory();

    const response = await anonymousClient.get("/health");

    expect(response.body).toMatchObject({
      status: 503,
      code: "photo_storage_unavailable",
    });
  });

  it("a deletion is retried until it succeeds", async () => {
    const key = await uploadPhoto(await createOperator());
    detachPhotoDirectory();
    await deletePhotos(context.db, eq(photos.key, key));
    await runFailingAttempts(15);
    await purgeExhaustedTasks(context.db);

    restorePhotoDirectory();
    await runRetries();

    expect(await listPhotoFiles(key)).toEqual([]);
  });
});

it("the health check leaves no file behind", async () => {
  const fileNames = await readdir(photoDirectory);

  await anonymousClient.get("/health");

  expect(await readdir(photoDirectory)).toEqual(fileNames);
});
