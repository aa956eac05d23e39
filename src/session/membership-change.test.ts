import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderHook } from "@testing-library/react-native";
import { createTeamUser } from "../../test/factories/teams";
import { createUser } from "../../test/factories/users";
import { createMockDeviceAdapters } from "../../test/support/mock-device-adapters";
import { enqueueMessage, listEntries } from "../../test/support/outbox";
import { queryClient } from "../api/query-client";
import {
  expireSession,
  updateSessionUser,
  useSessionStore,
} from "../api/session-store";
import {
  eraseFormerMembershipData,
  useFormerMembership,
} from "./membership-change";
import { endSession, startSession } from "./session-lifecycle";

const FORMER_MEMBERSHIP = { accountId: "account-1", teamRole: "manager" };
const MANAGER = createTeamUser("manager");
const REMOVED_MANAGER = { ...MANAGER, accountId: "account-2", hasTeam: false };

function signIn(user) {
  return startSession(createMockDeviceAdapters(), { token: "token", user });
}

async function getFormerMembership() {
  return (await renderHook(useFormerMembership)).result.current;
}

function eraseDataAs(user) {
  return eraseFormerMembershipData(
    createMockDeviceAdapters(),
    user,
    FORMER_MEMBERSHIP,
  );
}

beforeEach(() => endSession(createMockDeviceAdapters()));

it("detects a removal in a refetched user", async () => {
  await signIn(MANAGER);

  updateSessionUser(REMOVED_MANAGER);

  expect(await getFormerMembership()).toEqual(FORMER_MEMBERSHIP);
});

it("detects a removal that happened while the session was expired", async () => {
  await signIn(MANAGER);
  expireSession("token");

  await signIn(REMOVED_MANAGER);

  expect(await getFormerMembership()).toEqual(FORMER_MEMBERSHIP);
});

it("detects no change when a new user joins a team", async () => {
  await signIn({ ...MANAGER, role: null, accountId: null, teamRole: null });

  updateSessionUser(MANAGER);

  expect(await getFormerMembership()).toBeNull();
});

it("empties the query cache after a change of role", async () => {
  queryClient.setQueryData(["job", "job-1"], { id: "job-1" });

  await eraseDataAs(createTeamUser("crew"));

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

it.each([
  ["a removed member", 0, REMOVED_MANAGER],
  ["a billing member", 0, createTeamUser("billing")],
  ["crew", 1, createTeamUser("crew")],
])("leaves %s with %d unsent messages", async (_name, entryCount, user) => {
  await enqueueMessage();

  await eraseDataAs(user);

  expect(listEntries()).toHaveLength(entryCount);
});

it("restores an operator that version 1 saved as their account's manager", async () => {
  const savedUser = { id: "operator-1", role: "operator" };
  await AsyncStorage.setItem(
    "rampside.session",
    JSON.stringify({
      version: 1,
      state: { user: savedUser, localDataOwnerId: savedUser.id },
    }),
  );

  await useSessionStore.persist.rehydrate();

  const { accountId, teamRole, permissions } = createUser();
  expect(useSessionStore.getState()).toMatchObject({
    user: { ...savedUser, accountId, teamRole, permissions },
    localDataOwnerId: savedUser.id,
    localDataMembership: { accountId, teamRole },
  });
});
