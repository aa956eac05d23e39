import type { ReactElement } from "react";
import { NotificationBanner } from "./NotificationBanner";
import { useBannerNotification } from "./useBannerNotification";
import { useOpenNotification } from "./useOpenNotification";
import { usePushRegistration } from "./usePushRegistration";
import { usePushTaps } from "./usePushTaps";

export function NotificationServices(): ReactElement | null {
  usePushRegistration();
  usePushTaps();

  const openNotification = useOpenNotification();
  const { notification, dismissNotification } = useBannerNotification();

  if (notification === null) {
    return null;
  }

  return (
    <NotificationBanner
      notification={notification}
      onOpen={() => {
        dismissNotification();
        openNotification(notification);
      }}
      onDismiss={dismissNotification}
    />
  );
}
