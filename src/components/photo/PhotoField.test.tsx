import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import { createNetworkError, mockRoute } from "../../../test/support/mock-api";
import { createMockDeviceAdapters } from "../../../test/support/mock-device-adapters";
import { renderScreen } from "../../../test/support/render-screen";
import { setServerReachable } from "../../api/connectivity";
import { queryClient } from "../../api/query-client";
import { PhotoField } from "./PhotoField";

function renderSelfieField(props = {}) {
  const deviceAdapters = createMockDeviceAdapters();
  const onChange = jest.fn();
  const uploadPhoto = mockRoute("POST /photos", { key: "photo-key" });

  renderScreen(
    () => (
      <PhotoField
        label="Selfie"
        hint="Face the camera"
        camera="front_camera"
        value={null}
        onChange={onChange}
        {...props}
      />
    ),
    undefined,
    { deviceAdapters },
  );
  return { ...deviceAdapters, onChange, uploadPhoto };
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

async function pickPhoto(source = "Take a photo") {
  await pressButton(/Add photo/);
  fireEvent.press(screen.getByRole("button", { name: source }));
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
}

it("opens the requested camera for one photo", async () => {
  const { photos, onChange } = renderSelfieField();

  await pickPhoto();
  await waitFor(() => expect(onChange).toHaveBeenCalled());

  expect(photos.pickPhotos).toHaveBeenCalledWith({
    source: "front_camera",
    maxCount: 1,
    isTemporary: true,
  });
});

it("does not open the camera until onBeforePick has finished", async () => {
  const onBeforePick = jest.fn(() => new Promise(() => {}));
  const { photos } = renderSelfieField({ onBeforePick });

  await pressButton(/Add photo/);
  await pressButton("Take a photo");

  expect(onBeforePick).toHaveBeenCalled();
  expect(photos.pickPhotos).not.toHaveBeenCalled();
});

it("deletes the file once it is uploaded", async () => {
  const { photos } = renderSelfieField();

  await pickPhoto();

  await waitFor(() =>
    expect(photos.deletePhoto).toHaveBeenCalledWith("photo.jpg"),
  );
});

it("reports the key when a failed upload is retried", async () => {
  const { onChange, uploadPhoto } = renderSelfieField();
  uploadPhoto.mockRejectedValueOnce(createNetworkError());
  await pickPhoto();

  await pressButton("Retry uploading Selfie");

  await waitFor(() => expect(onChange).toHaveBeenCalledWith("photo-key"));
});

it("uploads an interrupted photo when the signal returns", async () => {
  const { onChange, uploadPhoto } = renderSelfieField();
  uploadPhoto.mockRejectedValueOnce(createNetworkError());
  await pickPhoto();
  await screen.findByText("Waiting for a signal");

  act(() => setServerReachable(true));

  await waitFor(() => expect(onChange).toHaveBeenCalledWith("photo-key"));
});

it("deletes the file of a failed upload that is removed", async () => {
  const { photos, uploadPhoto } = renderSelfieField();
  uploadPhoto.mockRejectedValue(createNetworkError());
  await pickPhoto();

  await pressButton("Remove Selfie");

  expect(photos.deletePhoto).toHaveBeenCalledWith("photo.jpg");
});

it("ignores an upload that finishes after its photo was removed", async () => {
  const { onChange, uploadPhoto } = renderSelfieField();
  let finishUpload;
  uploadPhoto.mockReturnValue(
    new Promise((resolve) => (finishUpload = resolve)),
  );
  await pickPhoto();

  await pressButton("Remove Selfie");
  await act(async () => finishUpload({ key: "photo-key" }));

  expect(onChange).not.toHaveBeenCalled();
});

it("offers Settings when the camera is denied", async () => {
  const { photos, externalApps } = renderSelfieField();
  photos.pickPhotos.mockResolvedValue({ status: "camera_denied" });
  await pickPhoto();

  await pressButton("Open Settings");

  expect(screen.getByText("Camera access is off")).toBeOnTheScreen();
  expect(externalApps.openSettings).toHaveBeenCalled();
});

it("explains a picker that fails", async () => {
  const { photos } = renderSelfieField();
  photos.pickPhotos.mockRejectedValue(new Error("decoding failed"));

  await pickPhoto();

  expect(await screen.findByText(/could not be added/)).toBeOnTheScreen();
});
