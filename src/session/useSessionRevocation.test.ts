import { act } from "@testing-library/react-native";
import { createUser } from "../../test/factories/users";
import {
  createNetworkError,
  createProblemError,
  mockRoute,
} from "../../test/support/mock-api";
import { createMockDeviceAdapters } from "../../test/support/mock-device-adapters";
import { renderHookWithProviders } from "../../test/support/render";
import { advanceTime } from "../../test/support/timers";
import { useSessionStore } from "../api/session-store";
import { useSessionRevocation } from "./useSessionRevocation";

const SIGN_OUT_ROUTE = "POST /auth/sign-out";

/** Resolves to the token storage, which holds "old-token". */
async function renderRevocation({ user = null } = {}) {
  const deviceAdapters = createMockDeviceAdapters();
  deviceAdapters.tokenStorage.readToken.mockResolvedValue("old-token");

  renderHookWithProviders(useSessionRevocation, { user, deviceAdapters });
  await advanceTime(0);
  return deviceAdapters.tokenStorage;
}

beforeEach(() => jest.useFakeTimers());

it("deletes the stored token once the server has revoked it", async () => {
  mockRoute(SIGN_OUT_ROUTE);

  const tokenStorage = await renderRevocation();

  expect(tokenStorage.deleteToken).toHaveBeenCalled();
});

it("keeps the stored token while the server is unreachable", async () => {
  mockRoute(SIGN_OUT_ROUTE).mockRejectedValue(createNetworkError());

  const tokenStorage = await renderRevocation();

  expect(tokenStorage.deleteToken).not.toHaveBeenCalled();
});

it("retries until the server answers", async () => {
  const signOutRoute =
    mockRoute(SIGN_OUT_ROUTE).mockRejectedValueOnce(createNetworkError());
  await renderRevocation();

  await advanceTime(30_000);
  await advanceTime(30_000);

  expect(signOutRoute).toHaveBeenCalledTimes(2);
});

it("does not revoke a signed-in user's token", async () => {
  const signOutRoute = mockRoute(SIGN_OUT_ROUTE);

  await renderRevocation({ user: createUser() });

  expect(signOutRoute).not.toHaveBeenCalled();
});

it("keeps a newer session when the server refuses the old token", async () => {
  mockRoute(SIGN_OUT_ROUTE)
    .mockRejectedValueOnce(createNetworkError())
    .mockRejectedValueOnce(
      createProblemError({
        status: 401,
        code: "unauthenticated",
        title: "Sign in to continue",
      }),
    );
  const tokenStorage = await renderRevocation();
  tokenStorage.readToken.mockResolvedValue("new-token");
  await act(() =>
    useSessionStore.setState({ token: "new-token", user: createUser() }),
  );

  await advanceTime(30_000);

  expect(useSessionStore.getState().token).toBe("new-token");
  expect(tokenStorage.deleteToken).not.toHaveBeenCalled();
});
