import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ExternalLink } from "../../components/links/ExternalLink";
import type { HelpLink } from "../../components/links/help-links";
import { TextButton } from "../../components/ui";
import { spacing } from "../../theme";

interface HelpLinkBarProps {
  links: HelpLink[];
  justify?: "center" | "flex-start";
}

export function HelpLinkBar({
  links,
  justify = "center",
}: HelpLinkBarProps): ReactElement {
  return (
    <View style={[styles.bar, { justifyContent: justify }]}>
      {links.map(({ title, shortTitle, target }) => (
        <ExternalLink
          key={title}
          target={target}
          renderControl={(openLink) => (
            <TextButton
              label={shortTitle}
              accessibilityLabel={title}
              size="small"
              justify={justify}
              onPress={openLink}
            />
          )}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xl,
  },
});
