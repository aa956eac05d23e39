import type { ReactElement, Ref } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { spacing, type Spacing } from "../../theme";

export interface LayoutProps extends ViewProps {
  ref?: Ref<View>;
  gap?: Spacing | "none";
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the remaining space of its parent, so that long text inside it wraps. */
  fill?: boolean;
}

export function Column({
  gap = "md",
  align,
  justify,
  fill,
  style,
  ...viewProps
}: LayoutProps): ReactElement {
  const layoutStyle: ViewStyle = {
    gap: gap === "none" ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };

  return <View style={[layoutStyle, style]} {...viewProps} />;
}

export function Row({
  align = "center",
  wrap,
  style,
  ...layoutProps
}: LayoutProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      align={align}
      style={[
        { flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" },
        style,
      ]}
      {...layoutProps}
    />
  );
}
