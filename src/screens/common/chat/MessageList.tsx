import {
  FlashList,
  type FlashListRef,
  type ViewToken,
} from "@shopify/flash-list";
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from "react";
import { StyleSheet, View } from "react-native";
import type { ChatHistory } from "../../../api/messages";
import { DeleteEntriesSheet } from "../../../components/outbox/DeleteEntriesSheet";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import type { OutboxEntry } from "../../../outbox/outbox-entry";
import {
  findFirstUnreadItem,
  getItemKey,
  isUnsent,
  type ChatItem,
} from "./chat-items";
import { ChatScrollView } from "./ChatScrollView";
import { HistoryStatus } from "./HistoryStatus";
import { MessageRow } from "./MessageRow";
import { OfflineGapNote } from "./OfflineGapNote";
import { UnseenMessagesButton } from "./unread-markers";
import { useReadReceipts } from "./useReadReceipts";

/** A received message scrolls into view only if the user is within this fraction of the viewport from the end. */
const AUTOSCROLL_THRESHOLD = 0.3;

const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
  animateAutoScrollToBottom: false,
};

/** The longest message is ten viewports tall on a small phone. */
const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 10,
  minimumViewTime: 0,
};

interface MessageListProps {
  jobId: string;
  items: ChatItem[];
  history: ChatHistory;
  isChatWritable: boolean;
}

/** Opens at the first unread message, or else at the end. */
export function MessageList({
  jobId,
  items,
  history,
  isChatWritable,
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ChatItem>>(null);
  const [entriesToDelete, setEntriesToDelete] = useState<OutboxEntry[]>([]);
  const { unseenMessages, isFirstUnseenAbove, setVisibleSequences } =
    useReadReceipts(jobId, history);

  // A message that scrolls into view by itself is unseen for a moment, which must not flash the button.
  const hasUnseenMessages =
    useDebouncedValue(unseenMessages.length > 0) && unseenMessages.length > 0;

  const [firstUnread] = useState(() => {
    const item = findFirstUnreadItem(
      items,
      history.recentQuery.data?.readSequence ?? 0,
    );
    return item && { key: getItemKey(item), index: items.indexOf(item) };
  });

  const lastMessage = items.at(-1)?.message;
  const lastUnsentId =
    lastMessage && isUnsent(lastMessage) ? lastMessage.clientId : undefined;

  // The user's own new message comes into view from any scroll position.
  useEffect(() => {
    if (lastUnsentId !== undefined) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [lastUnsentId]);

  function handleViewableItems({
    viewableItems,
  }: {
    viewableItems: ViewToken<ChatItem>[];
  }): void {
    const sequences = viewableItems.flatMap(({ item: { message } }) =>
      isUnsent(message) ? [] : message.sequence,
    );
    setVisibleSequences(sequences);
  }

  function scrollToFirstUnseen(): void {
    const index = items.findIndex(
      ({ message }) => message === unseenMessages[0],
    );
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  const renderItem = useCallback(
    ({ item }: { item: ChatItem }) => (
      <MessageRow
        {...item}
        isFirstUnread={getItemKey(item) === firstUnread?.key}
        isChatWritable={isChatWritable}
        onDelete={setEntriesToDelete}
      />
    ),
    [firstUnread, isChatWritable],
  );

  return (
    <View style={styles.viewport}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        ListFooterComponent={OfflineGapNote}
        renderScrollComponent={ChatScrollView}
        initialScrollIndex={firstUnread?.index}
        maintainVisibleContentPosition={SCROLL_BEHAVIOR}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItems}
        onStartReached={history.loadEarlierMessages}
        onStartReachedThreshold={1}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      <HistoryStatus history={history} />
      {hasUnseenMessages && (
        <UnseenMessagesButton
          count={unseenMessages.length}
          isAbove={isFirstUnseenAbove}
          onPress={scrollToFirstUnseen}
        />
      )}
      <DeleteEntriesSheet
        entries={entriesToDelete}
        onClose={() => setEntriesToDelete([])}
      />
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
