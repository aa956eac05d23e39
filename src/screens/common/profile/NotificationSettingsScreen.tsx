import type { ReactElement } from "react";
import { useUpdateAccount } from "../../../api/account";
import { NotificationPermissionBanner } from "../../../components/notifications/NotificationPermissionBanner";
import {
  RequestErrorBanner,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { Column, RowGroup, Text, ToggleRow } from "../../../components/ui";
import { useCurrentUser } from "../../../session/current-user";
import {
  NOTIFICATION_SETTINGS,
  type NotificationSetting,
} from "./notification-settings";

function SettingToggle({
  name,
  ...content
}: NotificationSetting): ReactElement {
  const isOn = useCurrentUser()[name];
  const updateAccount = useUpdateAccount();

  function toggleSetting(): void {
    updateAccount.mutate({ [name]: !isOn });
  }

  return (
    <Column gap="sm">
      <ToggleRow
        {...content}
        isOn={isOn}
        isBusy={updateAccount.isPending}
        onChange={toggleSetting}
      />
      <RequestErrorBanner error={updateAccount.error} onRetry={toggleSetting} />
    </Column>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { role } = useCurrentUser();

  return (
    <Screen header={<ScreenHeader title="Notification settings" />}>
      <ScrollContent>
        <NotificationPermissionBanner />
        <RowGroup>
          {role &&
            NOTIFICATION_SETTINGS[role].map((setting) => (
              <SettingToggle key={setting.name} {...setting} />
            ))}
        </RowGroup>
        <Text variant="small" color="secondary">
          Whatever you turn off still appears under Notifications.
          {role === "mechanic" &&
            " Alerts for new jobs follow the duty switch on Home."}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
