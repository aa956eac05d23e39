import type { ReactElement } from "react";
import {
  EarlierRequestError,
  getErrorMessage,
  isRefusal,
} from "../../api/errors";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Banner } from "../ui";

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
  const message = error ? getErrorMessage(error) : undefined;
  useAnnouncement(message);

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
      tone="danger"
      icon="alert-circle"
      action={
        isRefusal(error) ? undefined : { label: "Retry", onPress: onRetry }
      }
    >
      {message}
    </Banner>
  );
}
