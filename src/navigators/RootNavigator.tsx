import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { CurrentUserContext } from "../session/current-user";
import { useFormerMembership } from "../session/membership-change";
import { SessionServices } from "./SessionServices";
import { useSessionRevocation } from "../session/useSessionRevocation";
import { useSessionStore } from "../api/session-store";
import { colors } from "../theme";
import { linking } from "../navigation/linking";
import { renderScreenLayout } from "../notifications/JobScreenLayout";
import { getStackScreens, Stack } from "./stack-screens";

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accentFill,
    background: colors.background,
    card: colors.chrome,
  },
};

export function RootNavigator(): ReactElement {
  const user = useSessionStore((state) => state.user);
  const isMotionReduced = useReducedMotion();
  const formerMembership = useFormerMembership();
  const isSessionActive = Boolean(user?.role) && formerMembership === null;
  useSessionRevocation();

  return (
    <CurrentUserContext value={user}>
      <NavigationContainer
        theme={navigationTheme}
        linking={{ ...linking, enabled: isSessionActive }}
      >
        <Stack.Navigator
          screenLayout={renderScreenLayout}
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? "none" : "default",
          }}
        >
          {getStackScreens(user, formerMembership)}
        </Stack.Navigator>
        {isSessionActive && <SessionServices />}
      </NavigationContainer>
    </CurrentUserContext>
  );
}
