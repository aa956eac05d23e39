import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { z } from "zod";
import type { NotificationType } from "../api/generated";
import { useDeviceAdapters } from "../device/device-adapters";
import { NOTIFICATION_ICONS } from "./notification-icons";
import { useOpenNotification } from "./useOpenNotification";

function isNotificationType(value: unknown): value is NotificationType {
  return typeof value === "string" && Object.hasOwn(NOTIFICATION_ICONS, value);
}

/** The ids become parts of request paths. A push vendor may omit a null value. */
const pushDataSchema = z.object({
  notificationId: z.uuid(),
  type: z.custom<NotificationType>(isNotificationType),
  jobId: z.uuid().nullable().default(null),
  mechanicId: z.uuid().optional(),
});

/** It is mounted once the session is restored, so the tap that launched the app finds its screen. */
export function usePushTaps(): void {
  const { notifications } = useDeviceAdapters();
  const navigation = useNavigation();
  const openNotification = useOpenNotification();

  const handleTap = useEffectEvent((data: unknown) => {
    const push = pushDataSchema.safeParse(data).data;

    if (push) {
      openNotification({
        id: push.notificationId,
        type: push.type,
        jobId: push.jobId,
        mechanicId: push.mechanicId,
      });
    } else {
      navigation.dispatch(
        StackActions.popTo("Drawer", { screen: "Notifications" }),
      );
    }
  });

  useEffect(
    () => notifications.subscribeToTaps((data) => handleTap(data)),
    [notifications],
  );
}
