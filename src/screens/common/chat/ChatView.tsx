import type { ReactElement, ReactNode } from "react";
import { useChatHistory } from "../../../api/messages";
import {
  QueryFallback,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { StateMessage } from "../../../components/ui";
import { joinDetails } from "../../../utils/text";
import type { ChatDetails } from "./chat-details";
import { useChatItems } from "./chat-items";
import { ChatSkeleton } from "./ChatSkeleton";
import { Composer } from "./Composer";
import { MessageList } from "./MessageList";
import { OfflineGapNote } from "./OfflineGapNote";
import { ReadOnlyNotice } from "./ReadOnlyNotice";

interface ChatViewProps {
  details: ChatDetails;
  headerAction?: ReactNode;
  /** Shown above the composer. */
  notice?: ReactNode;
}

function describeEmptyChat(details: ChatDetails): string {
  if (details.readOnlyReason !== null) {
    return "This job has no messages to show.";
  }

  const prompt = `Send ${details.otherPartyName} a message or a photo about ${details.tailNumber}.`;
  return details.chat.isAssigned
    ? prompt
    : `${prompt} Other mechanics cannot see this chat.`;
}

export function ChatView({
  details,
  headerAction,
  notice,
}: ChatViewProps): ReactElement {
  const { chat, readOnlyReason } = details;
  const history = useChatHistory(chat);
  const items = useChatItems(details, history);
  const isWritable = readOnlyReason === null;

  return (
    <Screen
      header={
        <ScreenHeader
          title={details.otherPartyName}
          subtitle={joinDetails(details.tailNumber, details.statusLabel)}
          trailing={headerAction}
        />
      }
      footer={
        isWritable ? (
          <>
            {notice}
            <Composer chat={chat} />
          </>
        ) : (
          <ReadOnlyNotice chat={chat} reason={readOnlyReason} />
        )
      }
    >
      {items.length > 0 ? (
        // Queued messages show before the history has loaded. The list then starts again from the bottom.
        <MessageList
          key={history.messages ? "loaded" : "loading"}
          chat={chat}
          items={items}
          isChatWritable={isWritable}
          history={history}
        />
      ) : (
        <ScrollContent>
          {history.messages ? (
            <>
              <StateMessage
                icon="chatbubbles-outline"
                title={isWritable ? "No messages yet" : "No messages"}
                message={describeEmptyChat(details)}
              />
              <OfflineGapNote />
            </>
          ) : (
            <QueryFallback
              query={history.recentQuery}
              skeleton={<ChatSkeleton />}
            />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
