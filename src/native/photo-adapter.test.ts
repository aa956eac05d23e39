import { randomUUID } from "node:crypto";
import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import * as ImagePicker from "expo-image-picker";
import { compressPhoto } from "./compress-photo";
import { photoAdapter } from "./photo-adapter";

jest.mock("./compress-photo", () => ({ compressPhoto: jest.fn() }));
jest.mock("expo-image", () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock("expo-image-picker", () => ({
  CameraType: { front: "front", back: "back" },
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const REQUEST = { source: "camera", maxCount: 1, isTemporary: false };

function createCachedFile(content) {
  const file = new File(Paths.cache, randomUUID());
  file.create();
  file.write(content);
  return file;
}

function mockPickedPhotos(count) {
  const files = Array.from({ length: count }, () =>
    createCachedFile("original"),
  );
  const assets = files.map(({ uri }) => ({
    uri,
    type: "image",
    width: 4032,
    height: 3024,
  }));
  const result = { canceled: false, assets };
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  ImagePicker.launchCameraAsync.mockResolvedValue(result);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
  return files;
}

function pickPhotos(source = "library", maxCount = 1) {
  return photoAdapter.pickPhotos({ ...REQUEST, source, maxCount });
}

async function createStoredPhoto({ isTemporary = false } = {}) {
  const { fileNames } = await photoAdapter.pickPhotos({
    ...REQUEST,
    isTemporary,
  });
  const [fileName] = fileNames;
  return { fileName, file: new File(photoAdapter.getPhotoUri(fileName)) };
}

beforeEach(() => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: true,
  });
  compressPhoto.mockImplementation(
    async () => createCachedFile("compressed").uri,
  );
  mockPickedPhotos(1);
});

it("stores the compressed photo in the document directory", async () => {
  const { file } = await createStoredPhoto();

  expect(file.uri).toContain(Paths.document.uri);
  expect(await file.text()).toBe("compressed");
});

it("stores a temporary photo in the cache directory, which is not backed up", async () => {
  const { file } = await createStoredPhoto({ isTemporary: true });

  expect(file.uri).toContain(Paths.cache.uri);
  expect(await file.text()).toBe("compressed");
});

it("finds a photo of a 1.0.0 draft in the document directory", () => {
  const fileName = `${randomUUID()}.jpg`;

  expect(photoAdapter.getPhotoUri(fileName)).toBe(
    new File(Paths.document, "photos", fileName).uri,
  );
});

it("stores the photo that Android kept for a destroyed activity", async () => {
  const [fileName] = await photoAdapter.recoverPhotos(REQUEST);

  expect(await new File(photoAdapter.getPhotoUri(fileName)).text()).toBe(
    "compressed",
  );
});

it("recovers no photo when no result is pending", async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);

  expect(await photoAdapter.recoverPhotos(REQUEST)).toEqual([]);
});

it("rejects a pending result that is an error", async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({
    code: "ERR_FAILED_TO_READ_FILE",
    message: "Failed to read a file",
  });

  await expect(photoAdapter.recoverPhotos(REQUEST)).rejects.toThrow(
    "ERR_FAILED_TO_READ_FILE",
  );
});

it("deletes the picker's full-size copy", async () => {
  const [original] = mockPickedPhotos(1);

  await pickPhotos();

  expect(original.exists).toBe(false);
});

it("reports a denied camera permission", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    status: "denied",
    granted: false,
    canAskAgain: false,
    expires: "never",
  });

  expect(await pickPhotos("camera")).toEqual({ status: "camera_denied" });
});

it("requests no permission for the library", async () => {
  await pickPhotos("library");

  expect(
    ImagePicker.requestMediaLibraryPermissionsAsync,
  ).not.toHaveBeenCalled();
});

it("picks from the library while the camera is denied", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
  });

  expect((await pickPhotos("library")).fileNames).toHaveLength(1);
});

it("opens the front camera for a selfie", async () => {
  await pickPhotos("front_camera");

  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ cameraType: "front" }),
  );
});

it("returns no photo when the user cancels", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: true,
    assets: null,
  });

  expect(await pickPhotos()).toEqual({ status: "picked", fileNames: [] });
});

it("keeps at most maxCount photos", async () => {
  mockPickedPhotos(3);

  expect((await pickPhotos("library", 2)).fileNames).toHaveLength(2);
});

it("rejects when the camera cannot open", async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue(
    new Error("camera unavailable"),
  );

  await expect(pickPhotos("camera")).rejects.toThrow("camera unavailable");
});

it("describes an upload by file URI, name and MIME type", async () => {
  const { fileName, file } = await createStoredPhoto();

  expect(await photoAdapter.createUploadPart(fileName)).toEqual({
    uri: file.uri,
    name: fileName,
    type: "image/jpeg",
  });
});

it("deletes a stored photo", async () => {
  const { fileName, file } = await createStoredPhoto();

  photoAdapter.deletePhoto(fileName);

  expect(file.exists).toBe(false);
});

it("ignores the deletion of a missing photo", () => {
  expect(() => photoAdapter.deletePhoto("missing.jpg")).not.toThrow();
});

it("deletes every stored and downloaded photo", async () => {
  const { file } = await createStoredPhoto();
  const { file: temporaryFile } = await createStoredPhoto({
    isTemporary: true,
  });

  await photoAdapter.deleteAllPhotos();

  expect([file.exists, temporaryFile.exists]).toEqual([false, false]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
