import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from "@react-navigation/drawer";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { UserRole } from "../api/generated";
import { useUnreadCounts } from "../api/unread-counts";
import { ROLE_LABELS } from "../components/account/role-labels";
import { SignOutSheet } from "../components/account/SignOutSheet";
import {
  Avatar,
  Column,
  Divider,
  ListRow,
  RadialGlow,
  Wordmark,
} from "../components/ui";
import { useSheet } from "../hooks/useSheet";
import { useCurrentUser } from "../session/current-user";
import { colors, spacing } from "../theme";
import { useDrawerMenu } from "./drawer-menus";
import { DrawerRow } from "./DrawerRow";

export function DrawerPanel({
  userRole,
  state,
  navigation,
}: DrawerContentComponentProps & { userRole: UserRole }): ReactElement {
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === "open";
  const { displayName, hasTeam } = useCurrentUser();
  const menu = useDrawerMenu(userRole).filter(
    ({ isTeamOnly }) => hasTeam || !isTeamOnly,
  );
  const unreadCounts = useUnreadCounts().data;
  const signOutSheet = useSheet();

  return (
    <View style={styles.panel} aria-hidden={!isOpen}>
      <RadialGlow
        corner="topRight"
        color={userRole === "dispatcher" ? colors.staffGlow : colors.accentFill}
        opacity={0.12}
        radius={60}
      />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          {
            paddingTop: insets.top + spacing.xl,
            paddingBottom: insets.bottom + spacing.md,
          },
        ]}
      >
        <Column gap="lg" style={styles.identity}>
          <Wordmark />
          <ListRow
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={ROLE_LABELS[userRole]}
          />
          <Divider />
        </Column>

        {menu.map(({ name, label, icon, unreadCountName }) => (
          <DrawerRow
            key={name}
            label={label}
            icon={icon}
            unreadCount={unreadCountName && unreadCounts?.[unreadCountName]}
            isActive={state.routeNames[state.index] === name}
            onPress={() => {
              navigation.navigate(name);
              navigation.closeDrawer();
            }}
          />
        ))}

        <View style={styles.signOut}>
          <DrawerRow
            label="Sign out"
            icon="log-out-outline"
            onPress={signOutSheet.openSheet}
          />
        </View>
      </ScrollView>
      <SignOutSheet scope="this_phone" {...signOutSheet.sheetProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: colors.chrome },
  content: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.md },
  identity: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  signOut: { marginTop: "auto" },
});
