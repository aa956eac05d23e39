import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import * as ImagePicker from "expo-image-picker";
import type { PhotoAdapter, PhotoRequest } from "../device/interfaces";
import { compressPhoto } from "./compress-photo";

/** The system can purge the cache directory while a photo is still queued. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, "photos");
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

function requestPermission({
  source,
}: PhotoRequest): Promise<{ granted: boolean }> {
  return source === "library"
    ? ImagePicker.requestMediaLibraryPermissionsAsync()
    : ImagePicker.requestCameraPermissionsAsync();
}

function launchPicker({
  source,
  maxCount,
}: PhotoRequest): Promise<ImagePicker.ImagePickerResult> {
  if (source === "library") {
    return ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
  }

  return ImagePicker.launchCameraAsync({
    mediaTypes: "images",
    cameraType:
      source === "front_camera"
        ? ImagePicker.CameraType.front
        : ImagePicker.CameraType.back,
  });
}

async function storePhoto(pickedUri: string): Promise<string> {
  const compressedFile = new File(await compressPhoto(pickedUri));
  const fileName = `${randomUUID()}.jpg`;

  getPhotoDirectory().create({ idempotent: true });
  await compressedFile.move(getPhotoFile(fileName));

  // The picker's full-size copy can show an ID, and would outlive sign-out.
  if (pickedUri.startsWith(Paths.cache.uri)) {
    deleteIfExists(new File(pickedUri));
  }

  return fileName;
}

export const photoAdapter: PhotoAdapter = {
  async pickPhotos(request) {
    if (!(await requestPermission(request)).granted) {
      return { status: "permission_denied" };
    }

    // Android's older picker ignores `selectionLimit`.
    const result = await launchPicker(request);
    const assets = result.canceled
      ? []
      : result.assets.slice(0, request.maxCount);

    // Sequential, because one decoded photo can take 200 MB.
    const fileNames: string[] = [];
    for (const asset of assets) {
      fileNames.push(await storePhoto(asset.uri));
    }

    return { status: "picked", fileNames };
  },

  getPhotoUri: (fileName) => getPhotoFile(fileName).uri,

  createUploadPart: async (fileName) => ({
    uri: getPhotoFile(fileName).uri,
    name: fileName,
    type: "image/jpeg",
  }),

  async prefetchPhoto(url, headers) {
    if (!(await Image.prefetch(url, { headers, cachePolicy: "disk" }))) {
      throw new Error(`prefetching ${url} failed`);
    }
  },

  deletePhoto: (fileName) => deleteIfExists(getPhotoFile(fileName)),

  async deleteAllPhotos() {
    deleteIfExists(getPhotoDirectory());
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
