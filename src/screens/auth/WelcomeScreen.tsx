import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import welcomeImage from "../../../assets/welcome.webp";
import { useHasSessionExpired } from "../../api/session-store";
import { HELP_LINKS } from "../../components/links/help-links";
import { Banner, Button, Text, Wordmark } from "../../components/ui";
import { useIsCompactWidth } from "../../hooks/useIsCompactWidth";
import type { ScreenProps } from "../../navigation/routes";
import { applyOpacity, colors, spacing } from "../../theme";
import { HelpLinkBar } from "./HelpLinkBar";

export function WelcomeScreen({
  navigation,
}: ScreenProps<"Welcome">): ReactElement {
  const insets = useSafeAreaInsets();
  const headingVariant = useIsCompactWidth() ? "brandTitle" : "brandDisplay";
  const hasSessionExpired = useHasSessionExpired();

  return (
    <View style={styles.screen}>
      <Image
        source={welcomeImage}
        contentFit="cover"
        contentPosition="top"
        accessible={false}
        style={StyleSheet.absoluteFill}
      />

      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { paddingTop: insets.top }]}
      >
        <View style={styles.wordmark}>
          <Wordmark />
        </View>

        <LinearGradient
          colors={[applyOpacity(colors.background, 0), colors.background]}
          locations={[0, 0.3]}
          style={[
            styles.introduction,
            { paddingBottom: insets.bottom + spacing.sm },
          ]}
        >
          <Text
            role="heading"
            variant={headingVariant}
            maxFontSizeMultiplier={1.3}
          >
            {"Grounded?\nGet back "}
            <Text
              variant={headingVariant}
              color="accent"
              maxFontSizeMultiplier={1.3}
            >
              {"in\u00A0the\u00A0air"}
            </Text>
          </Text>
          {hasSessionExpired ? (
            <Banner
              tone="info"
              icon="log-out-outline"
              title="You were signed out"
            >
              Your session ended on another phone, or expired. Sign in again,
              and anything unsent is still here.
            </Banner>
          ) : (
            <Text color="secondary" style={styles.description}>
              Post the problem in a minute. Verified A&P mechanics near the
              field are alerted at once.
            </Text>
          )}
          <Button
            label="Continue with email"
            onPress={() => navigation.navigate("Email")}
          />
          <Button
            label="How it works"
            variant="secondary"
            onPress={() => navigation.navigate("HowItWorks")}
          />
          <HelpLinkBar links={HELP_LINKS} />
        </LinearGradient>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: "space-between" },
  wordmark: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  introduction: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
  },
  description: { paddingBottom: spacing.md },
});
