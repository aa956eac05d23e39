import { createDrawerNavigator } from "@react-navigation/drawer";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import type { UserRole } from "../api/generated";
import { colors } from "../theme";
import { useDrawerMenu } from "./drawer-menus";
import { DrawerPanel } from "./DrawerPanel";
import type { DrawerParamList } from "../navigation/routes";

const MAX_DRAWER_WIDTH = 300;

const Drawer = createDrawerNavigator<DrawerParamList>();

export function RoleDrawer({ userRole }: { userRole: UserRole }): ReactElement {
  const { width } = useWindowDimensions();
  const menu = useDrawerMenu(userRole);

  return (
    <Drawer.Navigator
      drawerContent={(drawerProps) => (
        <DrawerPanel {...drawerProps} userRole={userRole} />
      )}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        overlayColor: colors.backdrop,
        overlayAccessibilityLabel: "Close menu",
        drawerStyle: {
          width: Math.min(MAX_DRAWER_WIDTH, width * 0.84),
          borderTopRightRadius: 0,
          borderBottomRightRadius: 0,
        },
      }}
    >
      {menu.map(({ name, component }) => (
        <Drawer.Screen key={name} name={name} component={component} />
      ))}
    </Drawer.Navigator>
  );
}
