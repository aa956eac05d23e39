import { useEffect } from "react";
import type { Message, ServerEventMap } from "../api/generated";
import { storeMessage, storeReadPosition } from "../api/message-cache";
import { refreshQueries } from "../api/query-client";
import { queryKeys } from "../api/query-keys";
import { useSessionStore } from "../api/session-store";
import { socket } from "./socket";

function refreshUnreadCounts(): void {
  refreshQueries(queryKeys.conversations, queryKeys.unreadCounts);
}

function handleNewMessage(message: Message): void {
  storeMessage(message);
  refreshUnreadCounts();
}

function handleRead({
  readerId,
  sequence,
  ...chat
}: ServerEventMap["message:read"]): void {
  if (readerId === useSessionStore.getState().user?.id) {
    storeReadPosition(chat, { readSequence: sequence });
    refreshUnreadCounts();
  } else {
    storeReadPosition(chat, { otherPartyReadSequence: sequence });
  }
}

export function useMessageUpdates(): void {
  useEffect(() => {
    socket.on("message:new", handleNewMessage).on("message:read", handleRead);

    return () => {
      socket
        .off("message:new", handleNewMessage)
        .off("message:read", handleRead);
    };
  }, []);
}
