import { readdir } from "node:fs/promises";
import sharp from "sharp";
import { getSuccessBody } from "../support/clients.ts";
import { config } from "../support/test-server.ts";
import { createOperator } from "./users.ts";

/** Returns a sharp pipeline, so that the caller selects the format. */
export function createImage({ width = 64, height = 48 } = {}) {
  return sharp({
    create: { width, height, channels: 3, background: "orange" },
  });
}

export function postPhoto(user, file) {
  return user.client.post("/photos").attach("file", file, "photo.jpg");
}

/** Returns the key of an unattached photo. */
export async function uploadPhoto(user, image = createImage().jpeg()) {
  const { key } = await getSuccessBody(postPhoto(user, await image.toBuffer()));
  return key;
}

export async function listPhotoFiles(key) {
  const fileNames = await readdir(config.photoDirectory);
  return fileNames.filter((fileName) => fileName.startsWith(key));
}

/** Runs the job factory `createJob` with one photo. Returns its result with the `photoKey`. */
export async function createJobPhoto(createJob) {
  const operator = await createOperator();
  const photoKey = await uploadPhoto(operator);

  return {
    ...(await createJob({ operator, photoKeys: [photoKey] })),
    photoKey,
  };
}
