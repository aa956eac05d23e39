import { randomUUID } from "expo-crypto";
import { z } from "zod";
import { useShallow } from "zustand/react/shallow";
import { isAddressedToChat, type Chat } from "../api/chat-key";
import { findCachedJob } from "../api/job-cache";
import type { PhotoAdapter } from "../device/interfaces";
import { createPersistedStore } from "../utils/create-persisted-store";
import { joinDetails } from "../utils/text";
import { applyPhotoKey, listEntryPhotos } from "./entry-photos";
import type {
  EntryContent,
  EntryPhoto,
  MessageEntry,
  OutboxEntry,
} from "./outbox-entry";

const savedOutboxSchema = z.object({ entries: z.array(z.looseObject({})) });

/** Version 2 added `jobTitle`. */
function migrateOutbox(savedOutbox: unknown): unknown {
  const { entries } = savedOutboxSchema.parse(savedOutbox);
  return { entries: entries.map((entry) => ({ jobTitle: null, ...entry })) };
}

/** `entries` is in the order of creation. */
export const useOutboxStore = createPersistedStore<{ entries: OutboxEntry[] }>(
  { entries: [] },
  { name: "rampside.outbox", version: 2, migrate: migrateOutbox },
);

export function useJobEntries(jobId: string): OutboxEntry[] {
  return useOutboxStore(
    useShallow(({ entries }) =>
      entries.filter((entry) => entry.jobId === jobId),
    ),
  );
}

export function useChatEntries(chat: Chat): MessageEntry[] {
  return useOutboxStore(
    useShallow(({ entries }) =>
      entries
        .filter((entry) => entry.type === "message")
        .filter((entry) => isAddressedToChat(entry, chat)),
    ),
  );
}

function isSameStatusChange(left: OutboxEntry, right: OutboxEntry): boolean {
  return (
    left.type === "status" &&
    right.type === "status" &&
    left.jobId === right.jobId &&
    left.change.status === right.change.status
  );
}

async function saveEntries(
  getEntries: (entries: OutboxEntry[]) => OutboxEntry[],
): Promise<void> {
  await useOutboxStore.setState(({ entries }) => ({
    entries: getEntries(entries),
  }));
}

/** Resolves once the current entries are in storage. Subscribers are notified before that. */
export function flushOutbox(): Promise<void> {
  return saveEntries((entries) => entries);
}

/** A repeated status change replaces the earlier one. Rejects, with nothing queued, if the save fails. */
export async function enqueueEntry(
  jobId: string,
  content: EntryContent,
): Promise<void> {
  const job = findCachedJob(jobId);
  const entry: OutboxEntry = {
    ...content,
    clientId: randomUUID(),
    jobId,
    jobTitle: job ? joinDetails(job.tailNumber, job.airport.displayCode) : null,
    createdAt: new Date().toISOString(),
    refusalMessage: null,
  };

  try {
    await saveEntries((entries) => [
      ...entries.filter((other) => !isSameStatusChange(other, entry)),
      entry,
    ]);
  } catch (error) {
    await saveEntries((entries) => entries.filter((other) => other !== entry));
    throw error;
  }
}

export function updateEntry(
  clientId: string,
  changes: { refusalMessage: string },
): Promise<void> {
  return saveEntries((entries) =>
    entries.map((entry) =>
      entry.clientId === clientId ? { ...entry, ...changes } : entry,
    ),
  );
}

export function savePhotoKey(
  clientId: string,
  photo: EntryPhoto,
): Promise<void> {
  return saveEntries((entries) =>
    entries.map((entry) =>
      entry.clientId === clientId ? applyPhotoKey(entry, photo) : entry,
    ),
  );
}

/** Its photos are uploaded again, because the server purges those that nothing uses. */
function clearRefusal(entry: OutboxEntry): OutboxEntry {
  return listEntryPhotos(entry)
    .map(({ fileName }) => ({ fileName, photoKey: null }))
    .reduce(applyPhotoKey, { ...entry, refusalMessage: null });
}

/** Queues refused entries again, in their original order. */
export function requeueEntries(refusedEntries: OutboxEntry[]): Promise<void> {
  return saveEntries((entries) =>
    entries.map((entry) =>
      refusedEntries.includes(entry) ? clearRefusal(entry) : entry,
    ),
  );
}

/** Also deletes the entry's stored photos. */
export async function removeEntry(
  photos: PhotoAdapter,
  entry: OutboxEntry,
): Promise<void> {
  await saveEntries((entries) =>
    entries.filter(({ clientId }) => clientId !== entry.clientId),
  );

  listEntryPhotos(entry).forEach(({ fileName }) =>
    photos.deletePhoto(fileName),
  );
}
