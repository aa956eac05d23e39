import type { ReactElement } from "react";
import type { UserRole } from "../../api/generated";
import { useDeviceAdapters } from "../../device/device-adapters";
import { usePermission } from "../../hooks/usePermission";
import { useCurrentUser } from "../../session/current-user";
import { Banner } from "../ui";

const ALERT_TOPICS: Record<UserRole, string> = {
  operator: "quotes, messages and job updates",
  mechanic: "new jobs near you",
  dispatcher: "applications and problem reports",
};

/** Asks for the permission, or warns that it is denied. Renders nothing once it is granted. */
export function NotificationPermissionBanner(): ReactElement | null {
  const { crashReporter } = useDeviceAdapters();
  const { role } = useCurrentUser();
  const { status, isMissing, requestPermission, openSettings } =
    usePermission("notifications");

  if (role === null || !isMissing) {
    return null;
  }

  if (status === "denied") {
    return (
      <Banner
        tone="emphasis"
        icon="notifications-off-outline"
        title="Notifications are off"
        action={{ label: "Open Settings", onPress: openSettings }}
      >
        You will miss alerts for {ALERT_TOPICS[role]}.
      </Banner>
    );
  }

  return (
    <Banner
      tone="info"
      icon="notifications-outline"
      title="Turn on notifications"
      action={{
        label: "Turn on",
        onPress: () => requestPermission().catch(crashReporter.reportError),
      }}
    >
      Do not miss alerts for {ALERT_TOPICS[role]}.
    </Banner>
  );
}
