import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Conversation, Message } from "../../../api/generated";
import { JOB_STATUS_APPEARANCE } from "../../../components/job/job-labels";
import { ProfileAvatar } from "../../../components/photo/ProfileAvatar";
import {
  Column,
  CountBadge,
  Row,
  Text,
  Touchable,
} from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { isQueued, type MessageEntry } from "../../../outbox/outbox-entry";
import { useJobEntries } from "../../../outbox/outbox-store";
import { useCurrentUser } from "../../../session/current-user";
import { spacing } from "../../../theme";
import { appendUnreadCount, joinDetails } from "../../../utils/text";
import { formatTimeAgo } from "../../../utils/time";

function createPreview(
  lastMessage: Message,
  queuedMessage: MessageEntry | undefined,
  userId: string,
): string {
  const text = (queuedMessage ?? lastMessage).text ?? "Photo";
  if (queuedMessage) {
    return `Waiting to send: ${text}`;
  }

  return lastMessage.senderId === userId ? `You: ${text}` : text;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const {
    jobId,
    tailNumber,
    airportCode,
    jobStatus,
    otherParty,
    lastMessage,
    unreadCount,
  } = conversation;
  const navigation = useNavigation();
  const queuedMessage = useJobEntries(jobId)
    .filter((entry) => entry.type === "message")
    .filter(isQueued)
    .at(-1);

  const preview = createPreview(
    lastMessage,
    queuedMessage,
    useCurrentUser().id,
  );
  const timeAgo = formatTimeAgo(
    queuedMessage?.createdAt ?? lastMessage.sentAt,
    useCurrentTime(),
  );
  const jobDetails = joinDetails(
    tailNumber,
    airportCode,
    JOB_STATUS_APPEARANCE[jobStatus].label,
  );
  const isUnread = unreadCount > 0;

  return (
    <Touchable
      aria-label={[
        appendUnreadCount(otherParty.displayName, unreadCount),
        jobDetails,
        preview,
        timeAgo,
      ].join(". ")}
      onPress={() => navigation.navigate("Chat", { jobId })}
      style={styles.row}
    >
      <ProfileAvatar
        name={otherParty.displayName}
        photoKey={otherParty.profilePhotoKey}
      />
      <Column gap="xxs" fill>
        <Row gap="sm">
          <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {otherParty.displayName}
          </Text>
          <Text variant="caption" color={isUnread ? "accent" : "secondary"}>
            {timeAgo}
          </Text>
        </Row>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {jobDetails}
        </Text>
        <Row gap="sm">
          <Text
            variant={isUnread ? "smallStrong" : "small"}
            color={isUnread ? "primary" : "secondary"}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  fill: { flex: 1 },
});
