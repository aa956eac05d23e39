import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type RefObject,
} from "react";
import type { View } from "react-native";

export type ScrollIntoView = (viewRef: RefObject<View | null>) => void;

/** Provided by `ScrollContent` and `Sheet`. Null outside them. */
export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

/** `scrollIntoView` brings the view that has `viewRef` clear of the header, the footer and the keyboard. */
export function useScrollIntoView(): {
  viewRef: RefObject<View | null>;
  scrollIntoView: () => void;
} {
  const requestScroll = useContext(ScrollIntoViewContext);
  const viewRef = useRef<View>(null);
  const scrollIntoView = useCallback(
    () => requestScroll?.(viewRef),
    [requestScroll],
  );

  return { viewRef, scrollIntoView };
}
