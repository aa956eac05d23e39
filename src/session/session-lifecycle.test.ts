import { createUser } from "../../test/factories/users";
import { createProblemError, mockRoute } from "../../test/support/mock-api";
import { createMockDeviceAdapters } from "../../test/support/mock-device-adapters";
import { api } from "../api/client";
import { useOutboxStore } from "../outbox/outbox-store";
import { expireSession, useSessionStore } from "../api/session-store";
import { endSession, restoreSession, startSession } from "./session-lifecycle";

const UNSENT_ENTRIES = [{ clientId: "unsent" }];

async function startSessionWithUnsentEntries() {
  const deviceAdapters = createMockDeviceAdapters();
  await restoreSession(deviceAdapters);
  await startSession(deviceAdapters, {
    token: "first-token",
    user: createUser(),
  });
  await useOutboxStore.setState({ entries: UNSENT_ENTRIES });
  return deviceAdapters;
}

it("keeps the user signed in when the token cannot be read", async () => {
  const deviceAdapters = await startSessionWithUnsentEntries();
  deviceAdapters.tokenStorage.readToken.mockRejectedValue(
    new Error("keychain is locked"),
  );

  await expect(restoreSession(deviceAdapters)).rejects.toThrow(
    "keychain is locked",
  );

  expect(useSessionStore.getState().user).toEqual(createUser());
});

it("ends the session when the server refuses its token", async () => {
  await startSessionWithUnsentEntries();
  mockRoute("GET /me").mockRejectedValue(
    createProblemError({
      status: 401,
      code: "unauthenticated",
      title: "Sign in to continue",
    }),
  );

  await expect(api.getCurrentUser()).rejects.toThrow();

  expect(useSessionStore.getState()).toMatchObject({ token: null, user: null });
});

it("keeps the outbox when the same account signs in after its session expired", async () => {
  const deviceAdapters = await startSessionWithUnsentEntries();
  expireSession("first-token");

  await startSession(deviceAdapters, {
    token: "second-token",
    user: createUser(),
  });

  expect(useOutboxStore.getState().entries).toEqual(UNSENT_ENTRIES);
});

it("erases the outbox when another account signs in", async () => {
  const deviceAdapters = await startSessionWithUnsentEntries();
  expireSession("first-token");

  await startSession(deviceAdapters, {
    token: "second-token",
    user: createUser({ id: "operator-2" }),
  });

  expect(useOutboxStore.getState().entries).toEqual([]);
});

it("erases the outbox on sign-out", async () => {
  const deviceAdapters = await startSessionWithUnsentEntries();

  await endSession(deviceAdapters);

  expect(useOutboxStore.getState().entries).toEqual([]);
});
