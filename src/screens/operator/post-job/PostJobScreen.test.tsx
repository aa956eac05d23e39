import AsyncStorage from "@react-native-async-storage/async-storage";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { BackHandler, Text } from "react-native";
import { createJob, createPrice } from "../../../../test/factories/jobs";
import savedDraft from "../../../../test/fixtures/post-job-draft-v1.json";
import {
  createProblemError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { createMockDeviceAdapters } from "../../../../test/support/mock-device-adapters";
import { renderWithProviders } from "../../../../test/support/render";
import { Button } from "../../../components/ui";
import { usePostJobDraftStore } from "../../../store/post-job-draft";
import { PostJobScreen } from "./PostJobScreen";

const Stack = createNativeStackNavigator();

function HomeStub({ navigation }) {
  return (
    <Button label="Open form" onPress={() => navigation.navigate("PostJob")} />
  );
}

function JobStub({ route }) {
  return <Text>Job {route.params.jobId}</Text>;
}

function findPostButton() {
  return screen.findByRole("button", { name: "Post and alert 7 mechanics" });
}

async function openSavedDraft(renderOptions = {}) {
  mockRoute("GET /airports/KDEN/coverage", { mechanicCount: 7 });
  mockRoute("POST /budgets/preview", createPrice());
  mockRoute("POST /photos", { key: "resumed-key" });
  await AsyncStorage.setItem(
    "rampside.postJobDraft",
    JSON.stringify(savedDraft),
  );
  await usePostJobDraftStore.persist.rehydrate();

  renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeStub} />
      <Stack.Screen name="PostJob" component={PostJobScreen} />
      <Stack.Screen name="Job" component={JobStub} />
    </Stack.Navigator>,
    renderOptions,
  );
  await userEvent.press(screen.getByRole("button", { name: "Open form" }));
  await findPostButton();
}

function mockFieldRefusal(field, message) {
  mockRoute("POST /jobs").mockRejectedValue(
    createProblemError({
      status: 400,
      code: "invalid_input",
      title: "Invalid",
      errors: [{ field, message }],
    }),
  );
}

it("posts every field, photo and the clientId of a saved version-1 draft", async () => {
  const postJob = mockRoute("POST /jobs", createJob());
  await openSavedDraft();

  await userEvent.press(await findPostButton());
  await screen.findByText("Job job-1");

  expect(postJob.mock.calls[0][0].body).toEqual({
    clientId: "0b9f6f0e-5c1d-4a57-9d0c-3f5a1b7e2c44",
    tailNumber: "N412KA",
    aircraftType: "King Air B200",
    airportIcao: "KDEN",
    problem: "Left starter-generator offline on start.",
    photoKeys: ["uploaded-key", "resumed-key"],
    urgency: "scheduled",
    dueAt: "2099-01-15T15:30:00.000Z",
    mode: "budget",
    budgetCents: 150_000,
    accessNote: "Signature, hangar 4",
    contactPhone: "(303) 555-0142",
    requiredQualifications: ["drug_testing_program"],
  });
});

it("returns to the step of a field that the server refuses", async () => {
  const message = "A photo is no longer available. Add it again.";
  mockFieldRefusal("photoKeys", message);
  await openSavedDraft();

  await userEvent.press(await findPostButton());

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText("Step 2 of 3: Problem")).toBeOnTheScreen();
});

it("asks for another time when the server refuses dueAt", async () => {
  const deviceAdapters = createMockDeviceAdapters();
  mockFieldRefusal("dueAt", "Pick a time in the future");
  await openSavedDraft({ deviceAdapters });

  await userEvent.press(await findPostButton());

  await waitFor(() => expect(deviceAdapters.DateTimePicker).toHaveBeenCalled());
  expect(screen.getByText("Pick a time in the future")).toBeOnTheScreen();
  expect(screen.getByLabelText("Step 2 of 3: Problem")).toBeOnTheScreen();
});

it("returns one step on the hardware back button", async () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  await openSavedDraft();
  const [, handleBackPress] = addBackListener.mock.lastCall;

  act(() => void handleBackPress());

  await waitFor(() =>
    expect(screen.getByLabelText("Step 2 of 3: Problem")).toBeOnTheScreen(),
  );
});
