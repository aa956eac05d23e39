import type { ReactElement } from "react";
import { useConversations } from "../../../api/conversations";
import type { Job } from "../../../api/generated";
import { ChatButton } from "../../../components/chat/ChatButton";
import { useCurrentUser } from "../../../session/current-user";

export function AskQuestionButton({ job }: { job: Job }): ReactElement {
  const mechanicId = useCurrentUser().id;
  const hasChat = useConversations().data?.some(
    ({ jobId }) => jobId === job.id,
  );

  return (
    <ChatButton
      jobId={job.id}
      mechanicId={mechanicId}
      label={hasChat ? "Open chat" : "Ask a question"}
    />
  );
}
