import {
  useCallback,
  useContext,
  useRef,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../../theme";
import { Column, ScrollIntoViewContext, useFieldScroller } from "../ui";
import { FooterHeightContext, useContentBottomPadding } from "./footer-height";
import { useRefreshControl } from "./useRefreshControl";

interface ScrollContentProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The body of a `Screen`. It keeps the focused field and new errors above the keyboard and the footer. */
export function ScrollContent({
  onRefresh,
  children,
}: ScrollContentProps): ReactElement {
  const footerHeight = useContext(FooterHeightContext);
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);

  // A footer rises with the keyboard, less its padding for the home indicator.
  const insets = useSafeAreaInsets();
  const footerInset = footerHeight > 0 ? insets.bottom : 0;
  const getCoveredHeight = useCallback(
    () =>
      KeyboardController.isVisible()
        ? KeyboardController.state().height - footerInset
        : 0,
    [footerInset],
  );

  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { scrollViewProps, contentRef, scrollIntoView } = useFieldScroller(
    scrollViewRef,
    getCoveredHeight,
  );

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      {...scrollViewProps}
    >
      <Column ref={contentRef} style={[styles.content, { paddingBottom }]}>
        <ScrollIntoViewContext value={scrollIntoView}>
          {children}
        </ScrollIntoViewContext>
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
