import { useContext, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { spacing } from "../../theme";
import { Column } from "../ui";
import { FooterHeightContext, useContentBottomPadding } from "./footer-height";
import { useRefreshControl } from "./useRefreshControl";

interface ScrollContentProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The body of a `Screen`. It keeps the focused field above the keyboard and the footer. */
export function ScrollContent({
  onRefresh,
  children,
}: ScrollContentProps): ReactElement {
  const footerHeight = useContext(FooterHeightContext);
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <Column style={[styles.content, { paddingBottom }]}>{children}</Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
