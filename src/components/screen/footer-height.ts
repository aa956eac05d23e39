import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../../theme";

/** Zero on a screen with no footer. */
export const FooterHeightContext = createContext(0);

/** Keeps the end of scrolling content clear of the home indicator, unless a footer already does. */
export function useContentBottomPadding(): number {
  const footerHeight = useContext(FooterHeightContext);
  const insets = useSafeAreaInsets();

  return spacing.lg + (footerHeight > 0 ? 0 : insets.bottom);
}
