import { LIMITS } from "../../src/api/generated/limits";
import type { PhotoAdapter } from "../../src/device/interfaces";
import { requestFakePermission } from "./fake-device";

const KEY_PREFIX = "fakeDevice.photo.";
const JPEG_QUALITY = 0.6;

function pickImageFiles(allowMultiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept: "image/*",
    multiple: allowMultiple,
  });

  return new Promise((resolve) => {
    input.addEventListener("change", () =>
      resolve(Array.from(input.files ?? [])),
    );
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

async function storePhoto(file: File): Promise<string> {
  const image = await createImageBitmap(file);
  const scale = Math.min(
    1,
    LIMITS.maxPhotoEdgePixels / Math.max(image.width, image.height),
  );
  const canvas = Object.assign(document.createElement("canvas"), {
    width: image.width * scale,
    height: image.height * scale,
  });
  canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);

  const fileName = `${crypto.randomUUID()}.jpg`;
  localStorage.setItem(
    KEY_PREFIX + fileName,
    canvas.toDataURL("image/jpeg", JPEG_QUALITY),
  );
  return fileName;
}

function getPhotoUri(fileName: string): string {
  return localStorage.getItem(KEY_PREFIX + fileName) ?? "data:,";
}

/** Both the camera and the library open the browser's file chooser. */
export function createFakePhotoAdapter(): PhotoAdapter {
  return {
    async pickPhotos({ source, maxCount }) {
      if (
        source !== "library" &&
        (await requestFakePermission("camera")) !== "granted"
      ) {
        return { status: "camera_denied" };
      }

      const files = await pickImageFiles(maxCount > 1);
      return {
        status: "picked",
        fileNames: await Promise.all(files.slice(0, maxCount).map(storePhoto)),
      };
    },

    recoverPhotos: async () => [],
    getPhotoUri,
    createUploadPart: async (fileName) =>
      (await fetch(getPhotoUri(fileName))).blob(),
    async prefetchPhoto(url, headers) {
      await (await fetch(url, { headers })).blob();
    },
    deletePhoto: (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),

    async deleteAllPhotos() {
      const photoKeys = Object.keys(localStorage).filter((key) =>
        key.startsWith(KEY_PREFIX),
      );
      photoKeys.forEach((key) => localStorage.removeItem(key));
    },
  };
}
