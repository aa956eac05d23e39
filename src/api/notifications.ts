import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { sendRequest } from "./client";
import type {
  InboxNotification,
  NotificationEvent,
  NotificationPage,
} from "./generated";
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
    path: "/notifications",
  });
}

async function findNotificationId(
  event: NotificationEvent,
): Promise<string | undefined> {
  const { items } = await sendRequest<NotificationPage>(
    "get",
    "/notifications",
  );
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
        await sendRequest("post", `/notifications/${id}/read`);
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
    mutationFn: () => sendRequest("post", "/notifications/read"),
    onSuccess: refreshInbox,
  });
}

/** With a null `token`, the server emails urgent notifications instead. */
export function putPushToken(token: string | null): Promise<void> {
  return sendRequest("put", "/me/push-token", { data: { token } });
}
