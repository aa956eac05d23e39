import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { mockRoute } from "../../test/support/mock-api";
import { renderWithProviders } from "../../test/support/render";
import { refreshInbox } from "../api/notifications";
import { Screen } from "../components/screen";
import { Button } from "../components/ui";
import { renderScreenLayout } from "./JobScreenLayout";

const Stack = createNativeStackNavigator();

function createNotification(type, title = type) {
  return {
    id: `${type}-id`,
    type,
    jobId: "job-1",
    title,
    body: "Details",
    createdAt: "2027-01-09T16:05:00.000Z",
    readAt: null,
  };
}

const DECLINE = createNotification("change_decision", "Change declined");

function JobScreen({ navigation }) {
  return (
    <Screen header={null}>
      <Button label="Leave" onPress={() => navigation.replace("Home")} />
    </Screen>
  );
}

function HomeScreen() {
  return null;
}

/** Returns the ids that the server has been asked to mark read. */
function openJob(notifications) {
  const readIds = [];
  mockRoute("GET /notifications").mockImplementation(async () => ({
    items: notifications.filter(({ id }) => !readIds.includes(id)),
    nextCursor: null,
  }));
  mockRoute("POST /notifications/read").mockImplementation(
    async ({ body }) => void readIds.push(...body.notificationIds),
  );

  renderWithProviders(
    <Stack.Navigator screenLayout={renderScreenLayout}>
      <Stack.Screen
        name="Job"
        component={JobScreen}
        initialParams={{ jobId: "job-1" }}
      />
      <Stack.Screen name="Home" component={HomeScreen} />
    </Stack.Navigator>,
  );
  return readIds;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

afterEach(() => focusManager.setFocused(undefined));

it("marks the job's notifications read, except a message and a decision", async () => {
  const readIds = openJob([
    createNotification("message"),
    DECLINE,
    createNotification("job_matched"),
  ]);

  await waitFor(() => expect(readIds).toEqual(["job_matched-id"]));
});

it("marks nothing read while the app is in the background", async () => {
  focusManager.setFocused(false);
  const readIds = openJob([DECLINE, createNotification("job_matched")]);

  await screen.findByText("Change declined");

  expect(readIds).toEqual([]);
});

it.each(["Dismiss notice", "Leave"])(
  "marks the shown decision read after %s",
  async (buttonName) => {
    const readIds = openJob([DECLINE]);
    await screen.findByText("Change declined");

    await pressButton(buttonName);

    await waitFor(() => expect(readIds).toEqual([DECLINE.id]));
  },
);

it("shows an earlier decision once the latest is dismissed", async () => {
  openJob([createNotification("payment_failed", "Payment failed"), DECLINE]);

  await pressButton("Dismiss notice");

  expect(await screen.findByText("Change declined")).toBeOnTheScreen();
});

it("marks a decision read on leaving, after a later notice replaced it", async () => {
  const refund = createNotification("refund", "Refund");
  const notifications = [DECLINE];
  const readIds = openJob(notifications);
  await screen.findByText("Change declined");
  notifications.unshift(refund);
  act(() => refreshInbox());
  await screen.findByText("Refund");

  await pressButton("Leave");

  await waitFor(() => expect(readIds).toEqual([refund.id, DECLINE.id]));
});

it("leaves a decision unread if it was never displayed", async () => {
  const refund = createNotification("refund", "Refund");
  const readIds = openJob([refund, DECLINE]);
  await screen.findByText("Refund");

  await pressButton("Leave");

  await waitFor(() => expect(readIds).toEqual([refund.id]));
});

it("sends an offline dismissal on reconnect", async () => {
  const readIds = openJob([DECLINE]);
  await screen.findByText("Change declined");
  act(() => onlineManager.setOnline(false));
  await pressButton("Dismiss notice");
  await waitFor(() =>
    expect(screen.queryByText("Change declined")).not.toBeOnTheScreen(),
  );

  act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(readIds).toEqual([DECLINE.id]));
});
