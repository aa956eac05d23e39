import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { SignOutSheet } from "../../../components/account/SignOutSheet";
import {
  DrawerHeader,
  Screen,
  ScrollContent,
} from "../../../components/screen";
import { ListRow, RowGroup, SectionLabel } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { useCurrentUser } from "../../../session/current-user";
import { AccountCard } from "./AccountCard";
import { HelpSection } from "./HelpSection";
import { MechanicAccountSection } from "./MechanicAccountSection";
import { TeamRows } from "./TeamRows";

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const { role, permissions, isPaymentDirect } = useCurrentUser();
  const canBlock =
    role === "mechanic" || permissions.includes("manage_account");
  const signOutSheet = useSheet();
  const signOutEverywhereSheet = useSheet();

  return (
    <Screen header={<DrawerHeader title="Profile and settings" />}>
      <ScrollContent>
        {role === "mechanic" ? <MechanicAccountSection /> : <AccountCard />}
        <TeamRows />

        <SectionLabel>Settings</SectionLabel>
        <RowGroup>
          {permissions.includes("pay") && !isPaymentDirect && (
            <ListRow
              icon="card-outline"
              tone="info"
              title="Card on file"
              subtitle="Pay without typing"
              onPress={() => navigation.navigate("CardOnFile")}
            />
          )}
          <ListRow
            icon="notifications-outline"
            tone="accent"
            title="Notification settings"
            subtitle="Choose what alerts you"
            onPress={() => navigation.navigate("NotificationSettings")}
          />
          {canBlock && (
            <ListRow
              icon="ban-outline"
              title={
                role === "operator" ? "Blocked mechanics" : "Blocked operators"
              }
              subtitle="Who you will not work with"
              onPress={() => navigation.navigate("Blocked")}
            />
          )}
          <ListRow
            icon="log-out-outline"
            title="Sign out"
            subtitle="On this phone"
            onPress={signOutSheet.openSheet}
          />
          <ListRow
            icon="phone-portrait-outline"
            title="Sign out everywhere"
            subtitle="If you lost a phone"
            onPress={signOutEverywhereSheet.openSheet}
          />
        </RowGroup>

        <HelpSection />

        <RowGroup>
          <ListRow
            icon="trash-outline"
            tone="danger"
            title="Delete account"
            titleColor="danger"
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </RowGroup>
      </ScrollContent>

      <SignOutSheet scope="this_phone" {...signOutSheet.sheetProps} />
      <SignOutSheet scope="everywhere" {...signOutEverywhereSheet.sheetProps} />
    </Screen>
  );
}
