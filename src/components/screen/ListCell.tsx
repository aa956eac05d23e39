import { useLayoutEffect, useRef, type ReactElement, type Ref } from "react";
import { View, type ViewProps } from "react-native";

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after its item was removed, and
 * FlashList then throws on the item's former index (Shopify/flash-list#2291). This cell reports a layout
 * only while it is mounted, and with its current index.
 */
export function ListCell({
  onLayout,
  ...viewProps
}: ViewProps & { ref?: Ref<View> }): ReactElement {
  const currentOnLayout = useRef(onLayout);

  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return (
    <View
      {...viewProps}
      onLayout={(event) => currentOnLayout.current?.(event)}
    />
  );
}
