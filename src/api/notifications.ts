import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api, getBody } from "./client";
import type { InboxNotification, PushTokenRequest } from "./generated";
import { queryClient, refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";

const UNREAD_BY_JOB_KEY = [...queryKeys.notifications, "unreadByJob"];

export function refreshInbox(): void {
  refreshQueries(queryKeys.notifications, queryKeys.unreadCounts);
}

export function useNotifications(): PagedQuery<InboxNotification> {
  return usePagedQuery({
    queryKey: queryKeys.notifications,
    fetchPage: (cursor) => api.listNotifications({ query: { cursor } }),
  });
}

/** The first page, newest first. Marking it read brings the next. */
export function useUnreadJobNotifications(
  jobId: string,
  { enabled = true } = {},
): UseQueryResult<InboxNotification[]> {
  return useQuery({
    queryKey: [...UNREAD_BY_JOB_KEY, jobId],
    async queryFn() {
      const page = await api
        .listNotifications({ query: { jobId, status: "unread" } })
        .then(getBody);
      return page.items;
    },
    enabled,
  });
}

function removeUnreadNotifications(notificationIds: string[]): void {
  queryClient.setQueriesData<InboxNotification[]>(
    { queryKey: UNREAD_BY_JOB_KEY },
    (notifications) =>
      notifications?.some(({ id }) => notificationIds.includes(id))
        ? notifications.filter(({ id }) => !notificationIds.includes(id))
        : undefined,
  );
}

/** Offline, the request waits for a connection. It lists ids, so it never marks a later notification. */
export function useMarkNotificationsRead(): UseMutationResult<
  void,
  Error,
  string[]
> {
  return useMutation({
    networkMode: "online",
    mutationFn: (notificationIds) =>
      api.markAllNotificationsRead({ body: { notificationIds } }).then(getBody),
    onMutate: removeUnreadNotifications,
    onSuccess: refreshInbox,
  });
}

export function useMarkAllNotificationsRead(): UseMutationResult<
  void,
  Error,
  void
> {
  return useMutation({
    mutationFn: () => api.markAllNotificationsRead().then(getBody),
    onSuccess: refreshInbox,
  });
}

/** With a null `token`, the server emails urgent notifications instead. */
export function putPushToken(body: PushTokenRequest): Promise<void> {
  return api.setPushToken({ body }).then(getBody);
}
