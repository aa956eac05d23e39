import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { useIsOffline } from "../../../api/connectivity";
import type { Message } from "../../../api/generated";
import { useMarkChatRead } from "../../../api/messages";
import { useCurrentUser } from "../../../session/current-user";

/** Marks received messages read while the chat is on screen, and again after a reconnect. */
export function useReadReceipts(
  jobId: string,
  messages: Message[] | undefined,
): void {
  const userId = useCurrentUser().id;
  const { mutate: markChatRead } = useMarkChatRead(jobId);
  const isScreenFocused = useIsFocused();
  const isAppInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isOffline = useIsOffline();

  const lastReceivedSequence = messages?.findLast(
    ({ senderId }) => senderId !== userId,
  )?.sequence;
  const canMarkRead = isScreenFocused && isAppInForeground && !isOffline;

  useEffect(() => {
    if (canMarkRead && lastReceivedSequence !== undefined) {
      markChatRead(lastReceivedSequence);
    }
  }, [canMarkRead, lastReceivedSequence, markChatRead]);
}
