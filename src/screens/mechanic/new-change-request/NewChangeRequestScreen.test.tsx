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

async function addLine(description, amount) {
  await userEvent.press(screen.getByRole("button", { name: "Add a line" }));
  await userEvent.paste(screen.getByLabelText("Description"), description);
  await userEvent.paste(screen.getByLabelText("Amount"), amount);
  await userEvent.press(screen.getByRole("button", { name: "Save line" }));
}

it("has no hours on a budget job", async () => {
  await renderForm({ mode: "budget" });

  expect(screen.queryByLabelText("Hours")).not.toBeOnTheScreen();
});

it("asks for an amount until a line is added", async () => {
  await userEvent.press(await renderForm());
  await screen.findByText("Enter an amount or add a line");

  await addLine("Coupling", "85");

  await waitFor(() =>
    expect(
      screen.queryByText("Enter an amount or add a line"),
    ).not.toBeOnTheScreen(),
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
