import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { spacing, textColors } from "../../theme";
import { Column } from "../ui";
import { useContentBottomPadding } from "./footer-height";
import { ListCell } from "./ListCell";
import { QueryFallback } from "./QueryFallback";
import { RequestErrorBanner } from "./RequestErrorBanner";
import { SectionFallback } from "./SectionFallback";
import { useNextPageLoader } from "./useNextPageLoader";
import { useRefreshControl } from "./useRefreshControl";

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  "renderItem" | "keyExtractor" | "getItemType"
> {
  /** The query whose next page loads at the end of the list. */
  query: UseInfiniteQueryResult<unknown>;
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  /** "cards" puts a gap between items. "rows" leaves that to the items, as `RowGroupItem` needs. */
  layout: "cards" | "rows";
  header?: ReactNode;
  /** Scrolls with the list, after its last item. */
  footer?: ReactNode;
  skeleton: ReactNode;
  /** Set when the items are only one section of the screen. It names them in a compact error. */
  sectionName?: string;
  emptyState: ReactElement | null;
  /** Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>;
}

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

function NextPageStatus({
  query,
}: {
  query: UseInfiniteQueryResult<unknown>;
}): ReactElement | null {
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label="Loading more"
        color={textColors.accent}
        style={styles.nextPageStatus}
      />
    );
  }

  return query.isFetchNextPageError ? (
    <View style={styles.nextPageStatus}>
      <RequestErrorBanner error={query.error} onRetry={query.fetchNextPage} />
    </View>
  ) : null;
}

/** The virtualized body of a `Screen`, with its loading, error, empty and next-page states. */
export function PagedList<Item>({
  query,
  items,
  layout,
  header,
  footer,
  skeleton,
  sectionName,
  emptyState,
  onRefresh = query.refetch,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const loadNextPage = useNextPageLoader(query);
  const fallback =
    sectionName === undefined ? (
      <QueryFallback query={query} skeleton={skeleton} />
    ) : (
      <SectionFallback
        sectionName={sectionName}
        query={query}
        skeleton={skeleton}
      />
    );

  return (
    <FlashList
      {...listProps}
      data={items}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        header ? <Column style={styles.header}>{header}</Column> : null
      }
      ListEmptyComponent={items ? emptyState : fallback}
      ListFooterComponent={
        <>
          <NextPageStatus query={query} />
          {footer ? <Column style={styles.footer}>{footer}</Column> : null}
        </>
      }
      ItemSeparatorComponent={layout === "cards" ? CardSeparator : undefined}
      onEndReached={loadNextPage}
      // New items are inserted at the top, where they must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      // The list does not shrink for the keyboard, which would cover its last rows.
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  separator: { height: spacing.md },
  nextPageStatus: { paddingTop: spacing.lg },
});
