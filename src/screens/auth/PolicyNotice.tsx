import type { ReactElement } from "react";
import { View } from "react-native";
import { POLICY_LINKS } from "../../components/links/help-links";
import { Text } from "../../components/ui";
import { HelpLinkBar } from "./HelpLinkBar";

/** Signing in records the acceptance that this announces. */
export function PolicyNotice(): ReactElement | null {
  if (POLICY_LINKS.length === 0) {
    return null;
  }

  return (
    <View>
      <Text variant="small" color="secondary">
        By continuing, you accept the terms of service and the privacy policy.
      </Text>
      <HelpLinkBar links={POLICY_LINKS} justify="flex-start" />
    </View>
  );
}
