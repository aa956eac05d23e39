import { useEffect } from "react";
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

/** The highest sequence that the user has seen in each chat, until the server has it too. */
export const useUnsentReadStore = createPersistedStore<{
  sequencesByJobId: Record<string, number>;
}>({ sequencesByJobId: {} }, { name: "rampside.unsentReads", version: 1 });

export async function enqueueRead(
  jobId: string,
  sequence: number,
): Promise<void> {
  await useUnsentReadStore.setState(({ sequencesByJobId }) => ({
    sequencesByJobId: {
      ...sequencesByJobId,
      [jobId]: Math.max(sequence, sequencesByJobId[jobId] ?? sequence),
    },
  }));
}

async function sendRead(jobId: string, sequence: number): Promise<void> {
  const isSettled = await api
    .markChatRead({ path: { id: jobId }, body: { sequence } })
    .then(() => true, isRefusal);

  // The user may have read further during the request.
  const { [jobId]: latestSequence, ...sequencesByJobId } =
    useUnsentReadStore.getState().sequencesByJobId;
  if (isSettled && latestSequence === sequence) {
    refreshQueries(
      queryKeys.conversations,
      queryKeys.unreadCounts,
      queryKeys.notifications,
    );
    await useUnsentReadStore.setState({ sequencesByJobId });
  }
}

/** Sends the read positions whenever the server is reachable, whether or not their chats are still open. */
export function useReadDelivery(): void {
  const { crashReporter } = useDeviceAdapters();
  const isOffline = useIsOffline();

  // Scrolling advances a position with every row.
  const sequencesByJobId = useDebouncedValue(
    useUnsentReadStore((state) => state.sequencesByJobId),
  );

  useEffect(() => {
    const reads = Object.entries(sequencesByJobId);
    if (isOffline || reads.length === 0) {
      return;
    }

    function sendReads(): void {
      for (const [jobId, sequence] of reads) {
        sendRead(jobId, sequence).catch(crashReporter.reportError);
      }
    }

    sendReads();
    const retryTimer = setInterval(sendReads, RETRY_INTERVAL_MS);
    return () => clearInterval(retryTimer);
  }, [sequencesByJobId, isOffline, crashReporter]);
}
