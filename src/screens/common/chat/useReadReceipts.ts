import { useEffect, useState } from "react";
import type { ChatKey } from "../../../api/chat-key";
import type { Message } from "../../../api/generated";
import { storeReadPosition } from "../../../api/message-cache";
import type { ChatHistory } from "../../../api/messages";
import { storeUnreadMessageCount } from "../../../api/unread-counts";
import { useDeviceAdapters } from "../../../device/device-adapters";
import { useIsOnScreen } from "../../../hooks/useIsOnScreen";
import { enqueueRead } from "../../../outbox/unsent-reads";
import { useCurrentUser } from "../../../session/current-user";

interface ReadReceipts {
  /** Received messages that are not read and have not come into view, oldest first. */
  unseenMessages: Message[];
  isFirstUnseenAbove: boolean;
  setVisibleSequences: (sequences: number[]) => void;
}

/** Marks received messages read as they come into view, while the chat is on screen. */
export function useReadReceipts(
  { jobId, mechanicId }: ChatKey,
  { messages = [], recentQuery }: ChatHistory,
): ReadReceipts {
  const { crashReporter } = useDeviceAdapters();
  const userId = useCurrentUser().id;
  const [visibleSequences, setVisibleSequences] = useState<number[]>([]);
  const isOnScreen = useIsOnScreen();

  const readSequence = recentQuery.data?.readSequence ?? 0;
  const unreadMessages = messages.filter(
    ({ senderId, sequence }) => senderId !== userId && sequence > readSequence,
  );

  // A read position covers everything before it, so it cannot pass a message that the list has skipped.
  const firstUnseenIndex = unreadMessages.findIndex(
    ({ sequence }) => !visibleSequences.includes(sequence),
  );
  const seenCount =
    firstUnseenIndex === -1 ? unreadMessages.length : firstUnseenIndex;
  const seenSequence = unreadMessages[seenCount - 1]?.sequence;
  const unseenMessages = unreadMessages.slice(seenCount);
  const unseenCount = unseenMessages.length;

  useEffect(() => {
    if (isOnScreen && seenSequence !== undefined) {
      const chat = { jobId, mechanicId };
      storeReadPosition(chat, { readSequence: seenSequence });
      storeUnreadMessageCount(chat, unseenCount);
      enqueueRead({ ...chat, sequence: seenSequence }).catch(
        crashReporter.reportError,
      );
    }
  }, [jobId, mechanicId, isOnScreen, seenSequence, unseenCount, crashReporter]);

  const firstUnseen = unseenMessages[0];
  const isFirstUnseenAbove =
    firstUnseen !== undefined &&
    visibleSequences.some((sequence) => sequence > firstUnseen.sequence);

  return { unseenMessages, isFirstUnseenAbove, setVisibleSequences };
}
