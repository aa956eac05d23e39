import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { isAddressedToChat } from "../../../api/chat-key";
import { useConversations } from "../../../api/conversations";
import { useUnreadCounts } from "../../../api/unread-counts";
import { RefusedEntryList } from "../../../components/outbox/RefusedEntryList";
import { WaitingEntryList } from "../../../components/outbox/WaitingEntryList";
import { DrawerHeader, PagedList, Screen } from "../../../components/screen";
import {
  Button,
  RowGroupItem,
  SkeletonRows,
  StateMessage,
} from "../../../components/ui";
import { isQueued } from "../../../outbox/outbox-entry";
import { useOutboxStore } from "../../../outbox/outbox-store";
import { describeUnreadCount } from "../../../utils/text";
import { ConversationRow } from "./ConversationRow";

export function ConversationsScreen(): ReactElement {
  const navigation = useNavigation();
  const conversations = useConversations();
  const unreadCounts = useUnreadCounts().data;

  // Listed here too, because an entry's job may have no conversation yet, or may no longer open.
  const entries = useOutboxStore((state) => state.entries);
  const hasUnsentEntries = entries.length > 0;
  const entriesWithoutRow = entries.filter(
    (entry) =>
      entry.type !== "message" ||
      !conversations.data?.some((chat) => isAddressedToChat(entry, chat)),
  );

  return (
    <Screen
      header={
        <DrawerHeader
          title="Messages"
          subtitle={
            hasUnsentEntries && !unreadCounts?.messageCount
              ? `${entries.length} not sent`
              : unreadCounts && describeUnreadCount(unreadCounts.messageCount)
          }
        />
      }
    >
      <PagedList
        query={conversations}
        items={
          conversations.data ??
          (hasUnsentEntries && conversations.isPaused ? [] : undefined)
        }
        layout="rows"
        header={
          (!entries.every(isQueued) || entriesWithoutRow.length > 0) && (
            <>
              <RefusedEntryList entries={entries} />
              <WaitingEntryList entries={entriesWithoutRow} />
            </>
          )
        }
        keyExtractor={({ jobId, mechanicId }) => `${jobId}:${mechanicId}`}
        renderItem={({ item, index }) => (
          <RowGroupItem
            isFirst={index === 0}
            isLast={item === conversations.data?.at(-1)}
          >
            <ConversationRow conversation={item} />
          </RowGroupItem>
        )}
        skeleton={<SkeletonRows rowCount={4} />}
        emptyState={
          hasUnsentEntries ? (
            <></>
          ) : (
            <StateMessage
              icon="chatbubbles-outline"
              title="No messages yet"
              message="Questions about a posted job appear here, and so does the chat of each matched job."
            >
              <Button
                label="Go to jobs"
                variant="secondary"
                onPress={() =>
                  navigation.navigate("Drawer", { screen: "Home" })
                }
              />
            </StateMessage>
          )
        }
      />
    </Screen>
  );
}
