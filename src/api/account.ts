import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "@react-navigation/native";
import { SECOND_MS } from "../utils/time";
import { updateSessionUser } from "./session-store";
import { api, getBody } from "./client";
import type { DeletionPreview, UpdateAccountRequest, User } from "./generated";
import { refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";

const DELETION_PREVIEW_KEY = [...queryKeys.currentUser, "deletionPreview"];
const BLOCKER_POLL_INTERVAL_MS = 5 * SECOND_MS;

export function useUpdateAccount(): UseMutationResult<
  User,
  Error,
  UpdateAccountRequest
> {
  return useMutation({
    // Each response holds the whole user, so updates run in sequence and the last one wins.
    scope: { id: "updateAccount" },
    mutationFn: (body) => api.updateAccount({ body }).then(getBody),
    onSuccess: updateSessionUser,
  });
}

/** Refetches whenever its screen gains focus, since the user leaves it to clear a blocker, and polls while blocked. */
export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  return useQuery({
    queryKey: DELETION_PREVIEW_KEY,
    queryFn: () => api.getDeletionPreview().then(getBody),
    enabled: useIsFocused(),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.blockers.length ? BLOCKER_POLL_INTERVAL_MS : false,
  });
}

export function refreshDeletionPreview(): void {
  refreshQueries(DELETION_PREVIEW_KEY);
}
