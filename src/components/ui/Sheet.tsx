import type { ReactElement, ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { animation, colors, radii, spacing } from "../../theme";
import { IconButton } from "./IconButton";
import { Row } from "./layout";
import { Text } from "./Text";

const SLIDE_IN_ANIMATION = {
  animationName: { from: { transform: [{ translateY: 80 }] } },
  animationDuration: animation.fadeInMs,
  animationTimingFunction: "ease-out" as const,
};

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Called on iOS once the sheet has left the screen. */
  onDismissed?: () => void;
  children?: ReactNode;
}

export function Sheet({
  isOpen,
  title,
  onClose,
  onDismissed,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { paddingTop: insets.top + spacing.lg }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, !isMotionReduced && SLIDE_IN_ANIMATION]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label="Close"
              color="secondary"
              onPress={onClose}
            />
          </Row>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: "flex-end",
    backgroundColor: colors.backdrop,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.input,
  },
  header: {
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
