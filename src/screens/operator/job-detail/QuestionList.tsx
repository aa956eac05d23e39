import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useJobConversations } from "../../../api/conversations";
import type { Conversation, Job } from "../../../api/generated";
import { useConversationPreview } from "../../../components/chat/useConversationPreview";
import { ProfileAvatar } from "../../../components/photo/ProfileAvatar";
import { RequestErrorBanner } from "../../../components/screen";
import {
  Column,
  CountBadge,
  Icon,
  Row,
  RowGroup,
  SectionLabel,
  Text,
  Touchable,
} from "../../../components/ui";
import { appendUnreadCount } from "../../../utils/text";

function QuestionRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { jobId, mechanicId, otherParty, unreadCount } = conversation;
  const navigation = useNavigation();
  const preview = useConversationPreview(conversation).text;
  const isUnread = unreadCount > 0;

  return (
    <Touchable
      aria-label={`${appendUnreadCount(otherParty.displayName, unreadCount)}. ${preview}`}
      onPress={() => navigation.navigate("Chat", { jobId, mechanicId })}
    >
      <Row>
        <ProfileAvatar
          name={otherParty.displayName}
          photoKey={otherParty.profilePhotoKey}
        />
        <Column gap="none" fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {otherParty.displayName}
          </Text>
          <Text
            variant="small"
            color={isUnread ? "primary" : "secondary"}
            numberOfLines={2}
          >
            {preview}
          </Text>
        </Column>
        {isUnread ? (
          <CountBadge count={unreadCount} />
        ) : (
          <Icon name="chevron-forward" size={18} color="secondary" />
        )}
      </Row>
    </Touchable>
  );
}

/** A posted job's chats, latest first. Renders nothing when it has none. */
export function QuestionList({ job }: { job: Job }): ReactElement | null {
  const enabled = job.allowedActions.includes("send_question");
  const { data, error, refetch } = useJobConversations(job.id, { enabled });

  if (!enabled) {
    return null;
  }

  if (!data?.length) {
    return <RequestErrorBanner error={error} onRetry={refetch} />;
  }

  return (
    <>
      <SectionLabel>Questions</SectionLabel>
      <RowGroup>
        {data.map((conversation) => (
          <QuestionRow
            key={conversation.mechanicId}
            conversation={conversation}
          />
        ))}
      </RowGroup>
    </>
  );
}
