import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createMockDeviceAdapters } from "../../test/support/mock-device-adapters";
import { renderWithProviders } from "../../test/support/render";
import { PhotoSourceSheet } from "../components/photo/PhotoSourceSheet";
import { setPhotoPick, usePhotoPickStore } from "../store/photo-pick";
import { usePhotoRecovery } from "./usePhotoRecovery";

const Stack = createNativeStackNavigator();
const onPicked = jest.fn();

function PhotoRecovery() {
  usePhotoRecovery();
  return null;
}

function FormScreen({ route }) {
  return ["id", "selfie"].map((fieldId) => (
    <PhotoSourceSheet
      key={fieldId}
      fieldId={fieldId}
      isOpen={fieldId === "selfie"}
      onClose={jest.fn()}
      onPicked={(fileNames) =>
        onPicked({ ...route.params, fieldId, fileNames })
      }
    />
  ));
}

function launchApp({ openJobId, pendingFileNames = [] } = {}) {
  const deviceAdapters = createMockDeviceAdapters();
  deviceAdapters.photos.recoverPhotos.mockResolvedValue(pendingFileNames);

  renderWithProviders(
    <>
      <Stack.Navigator initialRouteName={openJobId ? "Form" : "Drawer"}>
        <Stack.Screen name="Drawer">{() => null}</Stack.Screen>
        <Stack.Screen
          name="Form"
          component={FormScreen}
          initialParams={{ jobId: openJobId }}
        />
      </Stack.Navigator>
      <PhotoRecovery />
    </>,
    { deviceAdapters },
  );
  return deviceAdapters.photos;
}

async function destroyActivityBehindCamera() {
  const { pickPhotos } = launchApp({ openJobId: "job-1" });
  pickPhotos.mockReturnValue(new Promise(() => {}));
  fireEvent.press(screen.getByRole("button", { name: "Take a photo" }));
  await waitFor(() => expect(pickPhotos).toHaveBeenCalled());

  screen.unmount();
  await usePhotoPickStore.persist.rehydrate();
}

beforeEach(() => setPhotoPick(null));

it.each([
  ["Home", undefined],
  ["another job's form", "job-2"],
])(
  "delivers the photo to the field that asked for it, after a launch at %s",
  async (_screenName, openJobId) => {
    await destroyActivityBehindCamera();

    launchApp({ openJobId, pendingFileNames: ["photo.jpg"] });

    await waitFor(() =>
      expect(onPicked.mock.calls).toEqual([
        [{ jobId: "job-1", fieldId: "selfie", fileNames: ["photo.jpg"] }],
      ]),
    );
  },
);

it("stays on Home when the camera was cancelled", async () => {
  await destroyActivityBehindCamera();

  launchApp();
  await waitFor(() => expect(usePhotoPickStore.getState().pick).toBeNull());

  expect(screen.queryByText("Take a photo")).toBeNull();
});

it("recovers nothing after a pick that finished", async () => {
  launchApp({ openJobId: "job-1" });
  fireEvent.press(screen.getByRole("button", { name: "Take a photo" }));
  await waitFor(() => expect(onPicked).toHaveBeenCalled());
  screen.unmount();

  const { recoverPhotos } = launchApp();
  await act(async () => {});

  expect(recoverPhotos).not.toHaveBeenCalled();
});
