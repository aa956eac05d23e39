import { useEffect, type ReactElement } from "react";
import { useConversation } from "../../../api/conversations";
import { isRefusal } from "../../../api/errors";
import { useJob } from "../../../api/jobs";
import { prefetchRecentMessages } from "../../../api/messages";
import {
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { Button, StateMessage } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/routes";
import { useCurrentUser } from "../../../session/current-user";
import { getClosedChatDetails } from "./chat-details";
import { ChatSkeleton } from "./ChatSkeleton";
import { ChatView } from "./ChatView";
import { JobChat } from "./JobChat";

export function ChatScreen({
  route,
  navigation,
}: ScreenProps<"Chat">): ReactElement {
  const { jobId } = route.params;
  const user = useCurrentUser();
  const isMechanic = user.role === "mechanic";
  const jobQuery = useJob(jobId);
  const job = jobQuery.data;

  // The chat is mounted once the job has loaded, so its own request would be a second round trip.
  const knownMechanicId = isMechanic ? user.id : route.params.mechanicId;
  useEffect(() => {
    if (knownMechanicId !== undefined) {
      prefetchRecentMessages({ jobId, mechanicId: knownMechanicId });
    }
  }, [jobId, knownMechanicId]);

  // A mechanic keeps their conversation after losing access to the job.
  const isJobRefused = isRefusal(jobQuery.error);
  const { conversation, isLoading } = useConversation(
    { jobId, mechanicId: user.id },
    { enabled: isMechanic && !job },
  );
  if (!job && conversation && (isJobRefused || conversation.isJobTaken)) {
    return (
      <ChatView key={jobId} details={getClosedChatDetails(conversation)} />
    );
  }

  const header = <ScreenHeader title="Chat" />;
  if (!job) {
    return isLoading ? (
      <Screen header={header}>
        <ScrollContent>
          <ChatSkeleton />
        </ScrollContent>
      </Screen>
    ) : (
      <QueryFallbackScreen
        header={header}
        query={jobQuery}
        skeleton={<ChatSkeleton />}
      />
    );
  }

  function openJob(): void {
    navigation.navigate("Job", { jobId }, { pop: true });
  }

  const mechanicId = knownMechanicId ?? job.mechanicId;
  if (mechanicId === null) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <StateMessage
            icon="chatbubbles-outline"
            title="This job has no mechanic"
            message="Mechanics' questions are listed on the job and in Messages."
          >
            <Button label="Open job" variant="secondary" onPress={openJob} />
          </StateMessage>
        </ScrollContent>
      </Screen>
    );
  }

  // A link can change the parameters of the open screen.
  return (
    <JobChat
      key={`${jobId}:${mechanicId}`}
      job={job}
      mechanicId={mechanicId}
      onOpenJob={openJob}
    />
  );
}
