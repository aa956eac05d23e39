import { useEffect } from "react";
import { isSameChat, type ChatKey } from "../api/chat-key";
import { api } from "../api/client";
import { useIsOffline } from "../api/connectivity";
import { isRefusal } from "../api/errors";
import { refreshQueries } from "../api/query-client";
import { queryKeys } from "../api/query-keys";
import { useDeviceAdapters } from "../device/device-adapters";
import { useDebouncedValue } from "../hooks/useDebouncedValue";
import { createPersistedStore } from "../utils/create-persisted-store";
import { SECOND_MS } from "../utils/time";

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

interface UnsentRead extends ChatKey {
  sequence: number;
}

/** The highest sequence that the user has seen in each chat, until the server has it too. */
export const useUnsentReadStore = createPersistedStore<{ reads: UnsentRead[] }>(
  { reads: [] },
  { name: "rampside.unsentReads", version: 1 },
);

export async function enqueueRead(read: UnsentRead): Promise<void> {
  const { reads } = useUnsentReadStore.getState();
  const savedRead = reads.find((other) => isSameChat(other, read));

  if (!savedRead || savedRead.sequence < read.sequence) {
    await useUnsentReadStore.setState({
      reads: [...reads.filter((other) => other !== savedRead), read],
    });
  }
}

async function sendRead(read: UnsentRead): Promise<void> {
  const { jobId, ...body } = read;
  const isSettled = await api
    .markChatRead({ path: { id: jobId }, body })
    .then(() => true, isRefusal);

  // The user may have read further during the request.
  const { reads } = useUnsentReadStore.getState();
  if (isSettled && reads.includes(read)) {
    refreshQueries(
      queryKeys.conversations,
      queryKeys.unreadCounts,
      queryKeys.notifications,
    );
    await useUnsentReadStore.setState({
      reads: reads.filter((other) => other !== read),
    });
  }
}

/** Sends the read positions whenever the server is reachable, whether or not their chats are still open. */
export function useReadDelivery(): void {
  const { crashReporter } = useDeviceAdapters();
  const isOffline = useIsOffline();

  // Scrolling advances a position with every row.
  const reads = useDebouncedValue(useUnsentReadStore((state) => state.reads));

  useEffect(() => {
    if (isOffline || reads.length === 0) {
      return;
    }

    function sendReads(): void {
      for (const read of reads) {
        sendRead(read).catch(crashReporter.reportError);
      }
    }

    sendReads();
    const retryTimer = setInterval(sendReads, RETRY_INTERVAL_MS);
    return () => clearInterval(retryTimer);
  }, [reads, isOffline, crashReporter]);
}
