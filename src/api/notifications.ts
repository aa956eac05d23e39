import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { api, getBody } from "./client";
import type { InboxNotification, NotificationEvent } from "./generated";
import { refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";

/** A socket event has no id, because a job alert is emitted before its inbox row is stored. */
export type NotificationReference =
  Pick<InboxNotification, "id" | "type" | "jobId"> | NotificationEvent;

export function refreshInbox(): void {
  refreshQueries(queryKeys.notifications, queryKeys.unreadCounts);
}

export function useNotifications(): PagedQuery<InboxNotification> {
  return usePagedQuery({
    queryKey: queryKeys.notifications,
    fetchPage: (cursor) => api.listNotifications({ query: { cursor } }),
  });
}

async function findNotificationId(
  event: NotificationEvent,
): Promise<string | undefined> {
  const { items } = await api.listNotifications().then(getBody);
  return items.find(
    ({ type, jobId }) => type === event.type && jobId === event.jobId,
  )?.id;
}

export function useMarkNotificationRead(): UseMutationResult<
  void,
  Error,
  NotificationReference
> {
  return useMutation({
    async mutationFn(notification) {
      const id =
        "id" in notification
          ? notification.id
          : await findNotificationId(notification);
      if (id !== undefined) {
        await api.markNotificationRead({ path: { id } });
      }
    },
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
export function putPushToken(token: string | null): Promise<void> {
  return api.setPushToken({ body: { token } }).then(getBody);
}
