import {
  useMutation,
  useQuery,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useDeviceAdapters } from "../device/device-adapters";
import { getDeviceId } from "./device-id";
import { endRevokedSession, startSession } from "./session-lifecycle";
import { updateSessionUser } from "../api/session-store";
import { refreshDeletionPreview } from "../api/account";
import { api, getBody } from "../api/client";
import type {
  PickRoleRequest,
  RequestCodeRequest,
  User,
  VerifyCodeRequest,
} from "../api/generated";
import { queryKeys } from "../api/query-keys";
import { POLICY_URLS } from "../api/settings";

export function useRequestCode(): UseMutationResult<
  void,
  Error,
  RequestCodeRequest
> {
  return useMutation({
    async mutationFn(request) {
      const body = { ...request, deviceId: await getDeviceId() };
      await api.requestCode({ body });
    },
  });
}

export function useVerifyCode(): UseMutationResult<
  void,
  Error,
  VerifyCodeRequest
> {
  const deviceAdapters = useDeviceAdapters();

  return useMutation({
    async mutationFn(request) {
      const body = {
        ...request,
        deviceId: await getDeviceId(),
        acceptedPolicies: POLICY_URLS,
      };
      const { data: session } = await api.verifyCode({ body });
      await startSession(deviceAdapters, session);
    },
  });
}

export function usePickRole(): UseMutationResult<User, Error, PickRoleRequest> {
  return useMutation({
    mutationFn: (body) => api.pickRole({ body }).then(getBody),
    onSuccess: updateSessionUser,
  });
}

export type SignOutScope = "this_phone" | "everywhere";

export function useSignOut(
  scope: SignOutScope,
): UseMutationResult<void, Error, void> {
  const deviceAdapters = useDeviceAdapters();

  return useMutation({
    mutationFn: () =>
      (scope === "everywhere" ? api.signOutEverywhere() : api.signOut()).then(
        getBody,
      ),
    onSuccess: () => endRevokedSession(deviceAdapters),
  });
}

/** Keeps the session's copy of the user current with changes made on another phone. */
export function useCurrentUserRefresh(): void {
  useQuery({
    queryKey: queryKeys.currentUser,
    async queryFn() {
      const { data: user } = await api.getCurrentUser();
      updateSessionUser(user);
      return user;
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const deviceAdapters = useDeviceAdapters();

  return useMutation({
    mutationFn: () => api.deleteAccount().then(getBody),
    onSuccess: () => endRevokedSession(deviceAdapters),
    onError: refreshDeletionPreview,
  });
}
