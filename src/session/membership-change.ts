import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { api, getBody } from "../api/client";
import type { AcceptInvitationRequest, User } from "../api/generated";
import { hasPermission } from "../api/permissions";
import { clearQueryCache } from "../api/query-persistence";
import {
  updateSessionUser,
  useSessionStore,
  type Membership,
} from "../api/session-store";
import type { DeviceAdapters } from "../device/device-adapters";
import { clearLocalData } from "./local-data";

/** The membership under which this phone stored its data, if the user's is now another. */
export function useFormerMembership(): Membership | null {
  return useSessionStore(({ user, localDataMembership: membership }) =>
    user &&
    membership &&
    (user.accountId !== membership.accountId ||
      user.teamRole !== membership.teamRole)
      ? membership
      : null,
  );
}

/** Unsent messages and drafts are kept only if `user` can still send them to the same account. */
export async function eraseFormerMembershipData(
  deviceAdapters: DeviceAdapters,
  user: User,
  formerMembership: Membership,
): Promise<void> {
  await clearQueryCache();

  if (
    user.accountId !== formerMembership.accountId ||
    !hasPermission(user, "request_work")
  ) {
    await clearLocalData(deviceAdapters);
  }
}

export function useAcceptInvitation(
  id: string,
): UseMutationResult<User, Error, AcceptInvitationRequest> {
  return useMutation({
    mutationFn: (body) =>
      api.acceptInvitation({ path: { id }, body }).then(getBody),
    onSuccess: updateSessionUser,
  });
}
