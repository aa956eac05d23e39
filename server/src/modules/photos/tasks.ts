import {
  definePeriodicTask,
  defineTask,
  EVERY_MINUTE,
} from "../../services/tasks/define-task.ts";
import { deletePhotoFiles } from "../../services/photos/photo-files.ts";
import { purgeUnattachedPhotos } from "./purge-unattached-photos.ts";

export const photoTasks = [
  defineTask("delete_photo_files", ({ config }, { photoKeys }) =>
    deletePhotoFiles(config.photoDirectory, photoKeys),
  ),
  definePeriodicTask(
    "purge_unattached_photos",
    EVERY_MINUTE,
    purgeUnattachedPhotos,
  ),
];
