import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ExternalLink } from "../../components/links/ExternalLink";
import type { HelpLink } from "../../components/links/help-links";
import { TextButton } from "../../components/ui";
import { spacing } from "../../theme";

export function HelpLinkBar({ links }: { links: HelpLink[] }): ReactElement {
  return (
    <View style={styles.bar}>
      {links.map(({ title, shortTitle, target }) => (
        <ExternalLink
          key={title}
          target={target}
          renderControl={(openLink) => (
            <TextButton
              label={shortTitle}
              accessibilityLabel={title}
              size="small"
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
    justifyContent: "center",
    columnGap: spacing.xl,
  },
});
