import type { EntryPhoto, OutboxEntry } from "./outbox-entry";

export function listEntryPhotos(entry: OutboxEntry): EntryPhoto[] {
  switch (entry.type) {
    case "change_request":
      return entry.photos ?? [];
    case "message":
    case "logbook_photo":
      return entry.photoFileName === null
        ? []
        : [{ fileName: entry.photoFileName, photoKey: entry.photoKey }];
    default:
      return [];
  }
}

export function findNextUpload(entry: OutboxEntry): EntryPhoto | undefined {
  return listEntryPhotos(entry).find(({ photoKey }) => photoKey === null);
}

export function isAwaitingUpload(entry: OutboxEntry): boolean {
  return findNextUpload(entry) !== undefined;
}

/** A copy of `entry` in which the photo with this `fileName` has this `photoKey`. */
export function applyPhotoKey(
  entry: OutboxEntry,
  photo: EntryPhoto,
): OutboxEntry {
  switch (entry.type) {
    case "change_request":
      return {
        ...entry,
        photos: entry.photos?.map((other) =>
          other.fileName === photo.fileName ? photo : other,
        ),
      };
    case "message":
    case "logbook_photo":
      return { ...entry, photoKey: photo.photoKey };
    default:
      return entry;
  }
}
