import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Conversation } from "../../../api/generated";
import { describeConversationStatus } from "../../../components/chat/conversation-status";
import { useConversationPreview } from "../../../components/chat/useConversationPreview";
import { ProfileAvatar } from "../../../components/photo/ProfileAvatar";
import {
  Column,
  CountBadge,
  Row,
  Text,
  Touchable,
} from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { spacing } from "../../../theme";
import { appendUnreadCount, joinDetails } from "../../../utils/text";
import { formatTimeAgo } from "../../../utils/time";

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const {
    jobId,
    mechanicId,
    tailNumber,
    airportCode,
    otherParty,
    unreadCount,
  } = conversation;
  const navigation = useNavigation();
  const { text: preview, time } = useConversationPreview(conversation);
  const timeAgo = formatTimeAgo(time, useCurrentTime());
  const jobDetails = joinDetails(
    tailNumber,
    airportCode,
    describeConversationStatus(conversation),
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
      onPress={() => navigation.navigate("Chat", { jobId, mechanicId })}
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
