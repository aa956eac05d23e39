import { NavigationContainer } from "@react-navigation/native";
import { notifyManager, onlineManager } from "@tanstack/react-query";
import {
  act,
  configure,
  render,
  renderHook,
} from "@testing-library/react-native";
import { setServerReachable } from "../../src/api/connectivity";
import { queryClient } from "../../src/api/query-client";
import { AppProviders } from "../../src/AppProviders";
import { CurrentUserContext } from "../../src/session/current-user";
import { useSessionStore } from "../../src/api/session-store";
import { createUser } from "../factories/users";
import { mockRoute } from "./mock-api";
import { createMockDeviceAdapters } from "./mock-device-adapters";

// The default of 1 s is too short for a screen's first render on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// React Query notifies components from a timer, outside any act() of the test.
notifyManager.setNotifyFunction((notifyObserver) =>
  act(() => void notifyObserver()),
);

// FlashList sets state from animation frames, which also run outside any act().
const scheduleAnimationFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) =>
  scheduleAnimationFrame((timeMs) => act(() => void callback(timeMs)));

// A finite gcTime would leave a timer running after the test.
const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  ...defaultOptions,
  queries: { ...defaultOptions.queries, gcTime: Infinity, retry: false },
});

beforeEach(() => {
  queryClient.clear();
  onlineManager.setOnline(true);
  setServerReachable(true);

  mockRoute("GET /me/invitations", { items: [] });
  mockRoute("GET /jobs/job-1/events", { items: [] });
  mockRoute("GET /jobs/job-1/quotes", { items: [], nextCursor: null });
  mockRoute("GET /jobs/job-1/incident-reports", {
    items: [],
    nextCursor: null,
  });

  // Every header and Chat button reads it.
  mockRoute("GET /me/unread-counts", {
    notificationCount: 0,
    messageCount: 0,
    unreadChats: [],
  });
});

function createWrapper({
  user = createUser(),
  deviceAdapters = createMockDeviceAdapters(),
}) {
  useSessionStore.setState({ user, token: user && "test-token" });

  return function Wrapper({ children }) {
    return (
      <AppProviders deviceAdapters={deviceAdapters}>
        <CurrentUserContext value={user}>
          <NavigationContainer>{children}</NavigationContainer>
        </CurrentUserContext>
      </AppProviders>
    );
  };
}

/** `options` takes `user` (an operator by default) and `deviceAdapters`. */
export function renderWithProviders(element, options = {}) {
  return render(element, { wrapper: createWrapper(options) });
}

export function renderHookWithProviders(useHook, options = {}) {
  return renderHook(useHook, { wrapper: createWrapper(options) });
}
