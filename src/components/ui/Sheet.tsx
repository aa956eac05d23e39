import { useRef, type ReactElement, type ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  animation,
  colors,
  MAX_HEADER_FONT_SCALE,
  radii,
  spacing,
} from "../../theme";
import { useGuardedPress } from "./double-tap-guard";
import { IconButton } from "./IconButton";
import { Column, Row } from "./layout";
import { ModalWindow } from "./ModalWindow";
import { ScrollIntoViewContext } from "./scroll-into-view";
import { Text } from "./Text";
import { useFieldScroller } from "./useFieldScroller";

const SLIDE_IN_ANIMATION = {
  animationName: { from: { transform: [{ translateY: 80 }] } },
  animationDuration: animation.fadeInMs,
  animationTimingFunction: "ease-out" as const,
};

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

function SheetContent({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const { scrollViewProps, contentRef, scrollIntoView } =
    useFieldScroller(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    >
      <Column
        ref={contentRef}
        style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <ScrollIntoViewContext value={scrollIntoView}>
          {children}
        </ScrollIntoViewContext>
      </Column>
    </ScrollView>
  );
}

export function Sheet({
  isOpen,
  title,
  onClose,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const backdropHandlers = useGuardedPress(onClose);

  return (
    <ModalWindow
      visible={isOpen}
      transparent
      animationType="fade"
      onRequestClose={onClose}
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
          style={StyleSheet.absoluteFill}
          {...backdropHandlers}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, !isMotionReduced && SLIDE_IN_ANIMATION]}
        >
          <Row style={styles.header}>
            <Text
              role="heading"
              variant="title"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              icon="close"
              label="Close"
              color="secondary"
              onPress={onClose}
            />
          </Row>
          <SheetContent>{children}</SheetContent>
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalWindow>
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
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
