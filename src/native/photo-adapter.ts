import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import * as ImagePicker from "expo-image-picker";
import type { PhotoAdapter, PhotoRequest } from "../device/interfaces";
import { compressPhoto } from "./compress-photo";

const TEMPORARY_PREFIX = "temporary-";

/** iOS backs up the document directory, and can purge the cache directory. Android backs up neither. */
function getPhotoDirectory(isTemporary: boolean): Directory {
  return new Directory(isTemporary ? Paths.cache : Paths.document, "photos");
}

function getPhotoFile(fileName: string): File {
  return new File(
    getPhotoDirectory(fileName.startsWith(TEMPORARY_PREFIX)),
    fileName,
  );
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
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

async function storePhoto(
  pickedUri: string,
  isTemporary: boolean,
): Promise<string> {
  const compressedFile = new File(await compressPhoto(pickedUri));
  const fileName = `${isTemporary ? TEMPORARY_PREFIX : ""}${randomUUID()}.jpg`;

  getPhotoDirectory(isTemporary).create({ idempotent: true });
  await compressedFile.move(getPhotoFile(fileName));

  // The picker's full-size copy can show an ID, and would outlive sign-out.
  if (pickedUri.startsWith(Paths.cache.uri)) {
    deleteIfExists(new File(pickedUri));
  }

  return fileName;
}

async function storePhotos(
  result: ImagePicker.ImagePickerResult,
  { maxCount, isTemporary }: PhotoRequest,
): Promise<string[]> {
  // Android's older picker ignores `selectionLimit`.
  const assets = result.canceled ? [] : result.assets.slice(0, maxCount);

  // Sequential, because one decoded photo can take 200 MB.
  const fileNames: string[] = [];
  for (const asset of assets) {
    fileNames.push(await storePhoto(asset.uri, isTemporary));
  }

  return fileNames;
}

export const photoAdapter: PhotoAdapter = {
  async pickPhotos(request) {
    // The library picker runs outside the app, and needs no permission.
    if (request.source !== "library") {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) {
        return { status: "camera_denied" };
      }
    }

    const result = await launchPicker(request);
    return { status: "picked", fileNames: await storePhotos(result, request) };
  },

  async recoverPhotos(request) {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && "code" in result) {
      throw new Error(
        `recovering photos failed with ${result.code}: ${result.message}`,
      );
    }

    return result ? storePhotos(result, request) : [];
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
    deleteIfExists(getPhotoDirectory(false));
    deleteIfExists(getPhotoDirectory(true));
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
