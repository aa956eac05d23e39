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
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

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
  const result = { canceled: false, assets: files.map(({ uri }) => ({ uri })) };
  ImagePicker.launchCameraAsync.mockResolvedValue(result);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
  return files;
}

function pickPhotos(source = "library", maxCount = 1) {
  return photoAdapter.pickPhotos({ source, maxCount });
}

async function createStoredPhoto() {
  const [fileName] = (await pickPhotos()).fileNames;
  return { fileName, file: new File(photoAdapter.getPhotoUri(fileName)) };
}

beforeEach(() => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: true,
  });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({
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

it("deletes the picker's full-size copy", async () => {
  const [original] = mockPickedPhotos(1);

  await pickPhotos();

  expect(original.exists).toBe(false);
});

it.each([
  ["camera", "requestCameraPermissionsAsync"],
  ["library", "requestMediaLibraryPermissionsAsync"],
])("reports a denied %s permission", async (source, requestName) => {
  ImagePicker[requestName].mockResolvedValue({ granted: false });

  expect(await pickPhotos(source)).toEqual({ status: "permission_denied" });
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

  await photoAdapter.deleteAllPhotos();

  expect(file.exists).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
