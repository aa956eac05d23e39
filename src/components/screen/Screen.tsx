import { use, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSessionStore } from "../../api/session-store";
import { animation, colors, spacing } from "../../theme";
import { RadialGlow } from "../ui";
import { FooterHeightContext } from "./footer-height";
import { PinnedNoticeContext } from "./pinned-notice";
import { StaleDataBar } from "./StaleDataBar";

const FADE_IN_ANIMATION = {
  animationName: { from: { opacity: 0 } },
  animationDuration: animation.fadeInMs,
};

interface ScreenProps {
  header: ReactNode;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isStaff = useSessionStore((state) => state.user?.role === "dispatcher");
  const pinnedNotice = use(PinnedNoticeContext);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <RadialGlow
        corner="topRight"
        color={isStaff ? colors.staffGlow : colors.accentFill}
        opacity={0.14}
        radius={70}
      />
      <RadialGlow
        corner="bottomLeft"
        color={colors.secondaryGlow}
        opacity={0.1}
        radius={60}
      />
      {header}
      <StaleDataBar />
      {pinnedNotice}

      <FooterHeightContext value={footer ? footerHeight : 0}>
        <Animated.View
          style={[styles.content, !isMotionReduced && FADE_IN_ANIMATION]}
        >
          {children}
        </Animated.View>
      </FooterHeightContext>

      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.chrome,
  },
});
