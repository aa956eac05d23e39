import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { ChatKey } from "../../api/chat-key";
import { useUnreadMessageCount } from "../../api/unread-counts";
import { appendUnreadCount } from "../../utils/text";
import { Button } from "../ui";

interface ChatButtonProps extends ChatKey {
  label: string;
  accessibilityLabel?: string;
  fill?: boolean;
}

/** Opens a chat, and shows its unread count. */
export function ChatButton({
  jobId,
  mechanicId,
  label,
  accessibilityLabel = label,
  fill,
}: ChatButtonProps): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadMessageCount({ jobId, mechanicId });

  return (
    <Button
      label={label}
      accessibilityLabel={appendUnreadCount(accessibilityLabel, unreadCount)}
      badgeCount={unreadCount}
      icon="chatbubble-outline"
      variant="secondary"
      fill={fill}
      onPress={() => navigation.navigate("Chat", { jobId, mechanicId })}
    />
  );
}
