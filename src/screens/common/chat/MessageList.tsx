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
import type { ChatKey } from "../../../api/chat-key";
import type { ChatHistory } from "../../../api/messages";
import { DeleteEntriesSheet } from "../../../components/outbox/DeleteEntriesSheet";
import { ListCell } from "../../../components/screen";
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

/** About one line of text. A share of the row would never be met by a message taller than the screen. */
const VIEWABILITY_CONFIG = {
  viewAreaCoveragePercentThreshold: 5,
  minimumViewTime: 0,
};

interface MessageListProps {
  chat: ChatKey;
  items: ChatItem[];
  history: ChatHistory;
  isChatWritable: boolean;
}

/** Opens at the first unread message, or else at the end. */
export function MessageList({
  chat,
  items,
  history,
  isChatWritable,
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ChatItem>>(null);
  const [entriesToDelete, setEntriesToDelete] = useState<OutboxEntry[]>([]);
  const { unseenMessages, isFirstUnseenAbove, setVisibleSequences } =
    useReadReceipts(chat, history);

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

  // FlashList reports changed indexes only, and a refetch can put other messages at the same ones.
  useEffect(() => listRef.current?.recomputeViewableItems(), [items]);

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
        CellRendererComponent={ListCell}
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
