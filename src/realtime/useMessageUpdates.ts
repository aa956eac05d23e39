import { useEffect } from "react";
import type { Message } from "../api/generated";
import { storeMessage } from "../api/message-cache";
import { refreshQueries } from "../api/query-client";
import { queryKeys } from "../api/query-keys";
import { socket } from "./socket";

function handleNewMessage(message: Message): void {
  storeMessage(message);
  refreshQueries(queryKeys.conversations, queryKeys.unreadCounts);
}

export function useMessageUpdates(): void {
  useEffect(() => {
    socket.on("message:new", handleNewMessage);

    return () => {
      socket.off("message:new", handleNewMessage);
    };
  }, []);
}
