import { useIsFocused } from "@react-navigation/native";
import { SECOND_MS } from "../utils/time";

const POLL_INTERVAL_MS = 15 * SECOND_MS;

interface PollingOptions {
  enabled: boolean;
  staleTime: number;
  refetchInterval: number;
}

/** Dispatchers receive no job events, so their queries refetch on focus and poll while the screen has it. */
export function useDispatchPolling(): PollingOptions {
  return {
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  };
}
