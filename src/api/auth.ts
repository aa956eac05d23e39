import {
  useMutation,
  useQuery,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useDeviceAdapters } from "../device/device-adapters";
import { endRevokedSession, startSession } from "../session/session-lifecycle";
import { updateSessionUser } from "../store/session";
import { sendRequest } from "./client";
import type {
  PickRoleRequest,
  RequestCodeRequest,
  Session,
  User,
  VerifyCodeRequest,
} from "./generated";
import { queryKeys } from "./query-keys";

export function useRequestCode(): UseMutationResult<
  void,
  Error,
  RequestCodeRequest
> {
  return useMutation({
    mutationFn: (data) => sendRequest("post", "/auth/request-code", { data }),
  });
}

export function useVerifyCode(): UseMutationResult<
  void,
  Error,
  VerifyCodeRequest
> {
  const deviceAdapters = useDeviceAdapters();

  return useMutation({
    mutationFn: async (data) =>
      startSession(
        deviceAdapters,
        await sendRequest<Session>("post", "/auth/verify", { data }),
      ),
  });
}

export function usePickRole(): UseMutationResult<User, Error, PickRoleRequest> {
  return useMutation({
    mutationFn: (data) => sendRequest<User>("put", "/me/role", { data }),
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
      sendRequest(
        "post",
        scope === "everywhere" ? "/auth/sign-out-everywhere" : "/auth/sign-out",
      ),
    onSuccess: () => endRevokedSession(deviceAdapters),
  });
}

/** Keeps the session's copy of the user current with changes made on another phone. */
export function useCurrentUserRefresh(): void {
  useQuery({
    queryKey: queryKeys.currentUser,
    async queryFn() {
      const user = await sendRequest<User>("get", "/me");
      updateSessionUser(user);
      return user;
    },
  });
}
