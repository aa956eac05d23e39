import { openAsBlob } from "node:fs";
import { resolve } from "node:path";

/** `name` is "id-card", "portrait", "engine" or "tire". */
export function getPhotoPath(name) {
  return resolve(`server/dev/sample-photos/${name}.jpg`);
}

/** Resolves to the photo's key. */
export async function uploadPhoto(account, name = "engine") {
  const form = new FormData();
  form.append(
    "file",
    await openAsBlob(getPhotoPath(name), { type: "image/jpeg" }),
    `${name}.jpg`,
  );

  return (await account.api.post("/photos", form)).key;
}
