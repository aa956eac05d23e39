import { FlashList, type FlashListRef } from "@shopify/flash-list";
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
import type { OutboxEntry } from "../../../outbox/outbox-entry";
import { getItemKey, isUnsent, type ChatItem } from "./chat-items";
import { ChatScrollView } from "./ChatScrollView";
import { HistoryStatus } from "./HistoryStatus";
import { MessageRow } from "./MessageRow";

/** A received message scrolls into view only if the user is within this fraction of the viewport from the end. */
const AUTOSCROLL_THRESHOLD = 0.3;

const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
  animateAutoScrollToBottom: false,
};

export function MessageList({
  items,
  history,
}: {
  items: ChatItem[];
  history: ChatHistory;
}): ReactElement {
  const listRef = useRef<FlashListRef<ChatItem>>(null);
  const [entriesToDelete, setEntriesToDelete] = useState<OutboxEntry[]>([]);

  const lastMessage = items.at(-1)?.message;
  const lastUnsentId =
    lastMessage && isUnsent(lastMessage) ? lastMessage.clientId : undefined;

  // The user's own new message comes into view from any scroll position.
  useEffect(() => {
    if (lastUnsentId !== undefined) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [lastUnsentId]);

  const renderItem = useCallback(
    ({ item }: { item: ChatItem }) => (
      <MessageRow {...item} onDelete={setEntriesToDelete} />
    ),
    [],
  );

  return (
    <View style={styles.viewport}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        renderScrollComponent={ChatScrollView}
        maintainVisibleContentPosition={SCROLL_BEHAVIOR}
        onStartReached={history.loadEarlierMessages}
        onStartReachedThreshold={1}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      <HistoryStatus history={history} />
      <DeleteEntriesSheet
        entries={entriesToDelete}
        onClose={() => setEntriesToDelete([])}
      />
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
