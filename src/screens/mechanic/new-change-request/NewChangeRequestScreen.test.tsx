import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { createMatchedJob } from "../../../../test/factories/jobs";
import { createMechanicUser } from "../../../../test/factories/users";
import { mockRoute } from "../../../../test/support/mock-api";
import { renderWithProviders } from "../../../../test/support/render";
import { NewChangeRequestScreen } from "./NewChangeRequestScreen";

const Stack = createNativeStackNavigator();

/** Resolves to the submit button. */
function renderForm(values = {}) {
  mockRoute(
    "GET /jobs/job-1",
    createMatchedJob({ allowedActions: ["request_change"], ...values }),
  );
  mockRoute("POST /jobs/job-1/change-requests/preview").mockReturnValue(
    new Promise(() => {}),
  );

  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen
        name="NewChangeRequest"
        component={NewChangeRequestScreen}
        initialParams={{ jobId: "job-1" }}
      />
    </Stack.Navigator>,
    { user: createMechanicUser() },
  );
  return screen.findByRole("button", { name: "Send for approval" });
}

it("says that added hours cost nothing on a budget job", async () => {
  await renderForm({ mode: "budget" });

  expect(
    screen.getByText(/added hours are recorded and cost nothing/),
  ).toBeOnTheScreen();
});

it("asks for hours or parts until either is entered", async () => {
  await userEvent.press(await renderForm());
  await screen.findByText("Add hours or parts");

  await userEvent.paste(screen.getByLabelText("Added parts"), "85");

  await waitFor(() =>
    expect(screen.queryByText("Add hours or parts")).not.toBeOnTheScreen(),
  );
});

it("is blocked with the reason while another request is pending", async () => {
  const submitButton = await renderForm({
    allowedActions: [],
    pendingChangeRequestId: "change-1",
  });

  expect(submitButton).toBeDisabled();
  expect(
    screen.getByText(/has not answered your last change request/),
  ).toBeOnTheScreen();
});
