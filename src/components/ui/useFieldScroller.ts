import { useCallback, useRef, type RefObject } from "react";
import type { ScrollView, ScrollViewProps, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { calculateScrollOffset, type VerticalRange } from "./scroll-geometry";
import type { ScrollIntoView } from "./scroll-into-view";

interface FieldScroller {
  /** Spread these on the scroll view. */
  scrollViewProps: Pick<
    ScrollViewProps,
    "onLayout" | "onScroll" | "scrollEventThrottle"
  >;
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
  /** The value for `ScrollIntoViewContext`. */
  scrollIntoView: ScrollIntoView;
}

function measureRange(view: View, content: View): Promise<VerticalRange> {
  return new Promise((resolve) =>
    view.measureLayout(content, (_left, top, _width, height) =>
      resolve({ top, height }),
    ),
  );
}

/**
 * Scrolls to the fields that call `useScrollIntoView`. Of the requests in one frame, as after a failed
 * submit, the topmost wins. `getCoveredHeight` is how much of the scroll view the keyboard hides.
 */
export function useFieldScroller(
  scrollViewRef: RefObject<ScrollView | null>,
  getCoveredHeight?: () => number,
): FieldScroller {
  const isMotionReduced = useReducedMotion();
  const contentRef = useRef<View>(null);
  const viewport = useRef<VerticalRange>({ top: 0, height: 0 });
  const requestedRefs = useRef<RefObject<View | null>[]>([]);

  const scrollToTopmostView = useCallback(async () => {
    const content = contentRef.current;
    const ranges = await Promise.all(
      requestedRefs.current
        .splice(0)
        .flatMap(({ current: view }) =>
          view && content ? [measureRange(view, content)] : [],
        ),
    );
    const [target] = ranges.sort((left, right) => left.top - right.top);
    if (!target) {
      return;
    }

    const { top, height } = viewport.current;
    const y = calculateScrollOffset(target, {
      top,
      height: height - (getCoveredHeight?.() ?? 0),
    });
    if (y !== top) {
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    }
  }, [scrollViewRef, getCoveredHeight, isMotionReduced]);

  const scrollIntoView = useCallback<ScrollIntoView>(
    (viewRef) => {
      requestedRefs.current.push(viewRef);
      requestAnimationFrame(() => void scrollToTopmostView());
    },
    [scrollToTopmostView],
  );

  return {
    scrollViewProps: {
      onLayout({ nativeEvent }) {
        viewport.current.height = nativeEvent.layout.height;
      },
      onScroll({ nativeEvent }) {
        viewport.current.top = nativeEvent.contentOffset.y;
      },
      scrollEventThrottle: 16,
    },
    contentRef,
    scrollIntoView,
  };
}
