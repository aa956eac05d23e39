import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import type { InboxNotification } from "../api/generated";
import {
  useMarkNotificationsRead,
  useUnreadJobNotifications,
} from "../api/notifications";
import { useIsOnScreen } from "../hooks/useIsOnScreen";
import { isPinnedType } from "./notification-visibility";

/**
 * Marks the job's notifications read while its screen is open. A message waits for the chat. The latest
 * decision or failure is returned, and is marked read when it is dismissed or the user leaves the screen.
 */
export function useJobNotice(jobId: string): {
  notice: InboxNotification | undefined;
  dismissNotice: () => void;
} {
  const isFocused = useIsFocused();
  const isOnScreen = useIsOnScreen();
  const { data: unreadNotifications } = useUnreadJobNotifications(jobId);
  const { mutate: markRead } = useMarkNotificationsRead();
  const notice = unreadNotifications?.find(({ type }) => isPinnedType(type));

  useEffect(() => {
    const seenNotifications = unreadNotifications?.filter(
      ({ type }) => type !== "message" && !isPinnedType(type),
    );
    if (isOnScreen && seenNotifications?.length) {
      markRead(seenNotifications.map(({ id }) => id));
    }
  }, [isOnScreen, unreadNotifications, markRead]);

  // A later notice can replace one that was displayed, which must not return on the next visit.
  const displayedIdsRef = useRef(new Set<string>());
  useEffect(() => {
    if (isOnScreen && notice) {
      displayedIdsRef.current.add(notice.id);
    }
  }, [isOnScreen, notice]);

  function dismissNotice(): void {
    if (notice) {
      markRead([notice.id]);
    }
  }

  const handleBlur = useEffectEvent(() => {
    const displayedIds = unreadNotifications
      ?.map(({ id }) => id)
      .filter((id) => displayedIdsRef.current.has(id));
    if (displayedIds?.length) {
      markRead(displayedIds);
    }
  });
  useEffect(() => (isFocused ? () => handleBlur() : undefined), [isFocused]);

  return { notice, dismissNotice };
}
