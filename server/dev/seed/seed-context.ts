import { readFile } from "node:fs/promises";
import type { ServerContext } from "../../src/context.ts";
import type { Actor } from "../../src/actor.ts";
import { uploadPhoto } from "../../src/modules/photos/upload-photo.ts";
import type { AdjustableClock } from "../adjustable-clock.ts";

export interface SeedContext extends ServerContext {
  clock: AdjustableClock;
}

export function setClockBack({ clock }: SeedContext, ageMs: number): void {
  clock.setTime(new Date(Date.now() - ageMs));
}

/** Resolves to the photo's key. */
export async function uploadSamplePhoto(
  context: SeedContext,
  uploader: Actor,
  name: "document" | "engine" | "id-card" | "portrait" | "tire",
): Promise<string> {
  const fileUrl = new URL(`../sample-photos/${name}.jpg`, import.meta.url);
  return (await uploadPhoto(context, uploader, () => readFile(fileUrl))).key;
}
