import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { ChatHistory } from "../../../api/messages";
import { RequestErrorBanner } from "../../../components/screen";
import { Banner } from "../../../components/ui";
import { colors, radii, spacing, textColors } from "../../../theme";

/** The state of the messages that have not loaded. It floats over the list, so that no row moves. */
export function HistoryStatus({
  history,
}: {
  history: ChatHistory;
}): ReactElement | null {
  const { messages, recentQuery, earlierQuery, loadEarlierMessages } = history;
  const query = messages ? earlierQuery : recentQuery;

  if (query.isFetching) {
    return (
      <ActivityIndicator
        aria-label="Loading earlier messages"
        color={textColors.accent}
        style={styles.spinner}
      />
    );
  }

  if (query.isPaused) {
    return (
      <View style={styles.banner}>
        <Banner tone="secondary" icon="cloud-offline-outline">
          Earlier messages load when you have a signal.
        </Banner>
      </View>
    );
  }

  return (
    query.error && (
      <View style={styles.banner}>
        <RequestErrorBanner
          error={query.error}
          onRetry={messages ? loadEarlierMessages : recentQuery.refetch}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  spinner: {
    position: "absolute",
    top: spacing.sm,
    alignSelf: "center",
    padding: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  banner: {
    position: "absolute",
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
});
