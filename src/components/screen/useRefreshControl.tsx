import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useRefetchWhenOnline } from "../../hooks/useRefetchWhenOnline";
import { colors, textColors } from "../../theme";

/** Shows the spinner for a pull only, not for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const refetchWhenOnline = useRefetchWhenOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) {
    return undefined;
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void refetchWhenOnline(onRefresh).finally(() => setIsRefreshing(false));
      }}
      tintColor={textColors.accent}
      colors={[colors.accentFill]}
      progressBackgroundColor={colors.card}
    />
  );
}
