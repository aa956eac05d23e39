import type { ReactElement } from "react";
import { useIsOffline } from "../../api/connectivity";
import {
  EarlierRequestError,
  getErrorMessage,
  isNetworkError,
  isRefusal,
} from "../../api/errors";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Banner } from "../ui";

const RECONNECTED_MESSAGE = "You are back online. Retry to finish.";

interface RequestErrorBannerProps {
  error: Error | null;
  /** Offered unless the server refused the request, which a retry would not change. */
  onRetry: () => void;
}

/** Reports a failed action or secondary request. Renders nothing while `error` is null. */
export function RequestErrorBanner({
  error,
  onRetry,
}: RequestErrorBannerProps): ReactElement | null {
  const isOffline = useIsOffline();
  const isReconnected = isNetworkError(error) && !isOffline;
  const message = isReconnected ? RECONNECTED_MESSAGE : getErrorMessage(error);
  useAnnouncement(error ? message : undefined);

  if (!error) {
    return null;
  }

  if (error instanceof EarlierRequestError) {
    return (
      <Banner tone="info" icon="information-circle-outline">
        {message}
      </Banner>
    );
  }

  return (
    <Banner
      tone={isReconnected ? "info" : "danger"}
      icon={isReconnected ? "cloud-done-outline" : "alert-circle"}
      action={
        isRefusal(error) ? undefined : { label: "Retry", onPress: onRetry }
      }
    >
      {message}
    </Banner>
  );
}
