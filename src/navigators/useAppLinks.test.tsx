import {
  createNavigationContainerRef,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { linking } from "../navigation/linking";
import { useAppLinks } from "./useAppLinks";

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();

const SCREEN_NAMES = {
  signedOut: ["Welcome"],
  noRole: ["RolePick"],
  active: ["Drawer", "Job", "Chat"],
};

function EmptyScreen() {
  return null;
}

function Navigator({ stage }) {
  const isSessionActive = stage === "active";
  useAppLinks(navigation, {
    isSignedIn: stage !== "signedOut",
    isSessionActive,
  });

  return (
    <NavigationContainer
      ref={navigation}
      linking={{ ...linking, enabled: isSessionActive }}
    >
      <Stack.Navigator>
        {SCREEN_NAMES[stage].map((name) => (
          <Stack.Screen key={name} name={name} component={EmptyScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function renderApp(stage, initialUrl = null) {
  const listeners = new Set();
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(initialUrl);
  jest
    .spyOn(Linking, "addEventListener")
    .mockImplementation((_name, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  const { rerender } = render(<Navigator stage={stage} />);

  return {
    setStage: (nextStage) => rerender(<Navigator stage={nextStage} />),
    openUrl: (url) =>
      act(() => listeners.forEach((listener) => listener({ url }))),
  };
}

function waitUntilReady() {
  return waitFor(() => expect(navigation.isReady()).toBe(true), {
    timeout: 10_000,
  });
}

async function launchApp(stage, initialUrl) {
  const app = renderApp(stage, initialUrl);
  await waitUntilReady();
  return app;
}

function listRoutes() {
  return navigation
    .getRootState()
    .routes.map(({ name, params = {} }) =>
      [name, ...Object.values(params)].join(" "),
    );
}

it("opens the link that launched the app, once", async () => {
  await launchApp("active", "rampside://jobs/job-1/chat?mechanicId=mechanic-1");

  expect(listRoutes()).toEqual(["Drawer", "Chat job-1 mechanic-1"]);
});

it("opens a link that arrives before the navigator is ready", async () => {
  const app = renderApp("active");

  app.openUrl("rampside://jobs/job-1");
  await waitUntilReady();

  expect(listRoutes()).toEqual(["Drawer", "Job job-1"]);
});

it("opens another job above the open one", async () => {
  const app = await launchApp("active", "rampside://jobs/job-1");

  app.openUrl("rampside://jobs/job-2");

  expect(listRoutes()).toEqual(["Drawer", "Job job-1", "Job job-2"]);
});

it("returns to the drawer for one of its screens", async () => {
  const app = await launchApp("active", "rampside://jobs/job-1");

  app.openUrl("rampside://earnings");

  expect(listRoutes()).toEqual(["Drawer Earnings"]);
});

it("ignores a link to another role's screen", async () => {
  const app = await launchApp("active");

  app.openUrl("rampside://applications/mechanic-1");

  expect(listRoutes()).toEqual(["Drawer"]);
});

it("opens the link that launched the app after sign-in", async () => {
  const app = await launchApp("signedOut", "rampside://jobs/job-1");

  app.setStage("active");

  expect(listRoutes()).toEqual(["Drawer", "Job job-1"]);
});

it("keeps a waiting link when the sign-in code's link arrives", async () => {
  const app = await launchApp("signedOut");
  app.openUrl("rampside://jobs/job-1");

  app.openUrl("rampside://");
  app.setStage("active");

  expect(listRoutes()).toEqual(["Drawer", "Job job-1"]);
});

it("drops a waiting link for a new account", async () => {
  const app = await launchApp("signedOut", "rampside://jobs/job-1");

  app.setStage("noRole");
  app.setStage("active");

  expect(listRoutes()).toEqual(["Drawer"]);
});
