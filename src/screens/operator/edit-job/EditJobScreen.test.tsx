import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { createJob, createMatchedJob } from "../../../../test/factories/jobs";
import { mockRoute } from "../../../../test/support/mock-api";
import { renderWithProviders } from "../../../../test/support/render";
import { Button } from "../../../components/ui";
import { EditJobScreen } from "./EditJobScreen";

const Stack = createNativeStackNavigator();

function JobStub({ navigation }) {
  return (
    <Button
      label="Edit"
      onPress={() => navigation.navigate("EditJob", { jobId: "job-1" })}
    />
  );
}

async function openEditJob(job) {
  mockRoute("GET /jobs/job-1", job);
  renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Job" component={JobStub} />
      <Stack.Screen name="EditJob" component={EditJobScreen} />
    </Stack.Navigator>,
  );
  await userEvent.press(screen.getByText("Edit"));
}

it("sends only the edited field", async () => {
  const job = createJob({
    allowedActions: ["edit"],
    aircraftType: null,
    contactPhone: "+13035550142",
  });
  const editJob = mockRoute("PATCH /jobs/job-1", job);
  await openEditJob(job);

  await userEvent.type(
    await screen.findByLabelText("Aircraft type (optional)"),
    "C172",
  );
  await userEvent.press(screen.getByText("Save"));

  await waitFor(() => expect(editJob).toHaveBeenCalled());
  expect(editJob.mock.lastCall[0].body).toEqual({ aircraftType: "C172" });
});

it("replaces Save with an explanation once the job is taken", async () => {
  await openEditJob(createMatchedJob());

  expect(
    await screen.findByText("This job can no longer be edited"),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Save")).not.toBeOnTheScreen();
});
