import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { useJob } from "../../../api/jobs";
import { useChatHistory } from "../../../api/messages";
import { getJobAppearance } from "../../../components/job/job-labels";
import {
  QueryFallback,
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import {
  Column,
  IconButton,
  SkeletonBlock,
  StateMessage,
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/routes";
import { useOverlaidJob } from "../../../outbox/status-overlay";
import { useCurrentUser } from "../../../session/current-user";
import { joinDetails } from "../../../utils/text";
import { useChatItems } from "./chat-items";
import { Composer } from "./Composer";
import { MessageList } from "./MessageList";
import { OfflineGapNote } from "./OfflineGapNote";
import { ReadOnlyNotice } from "./ReadOnlyNotice";

function ChatSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock width="70%" height={64} />
      <Column align="flex-end">
        <SkeletonBlock width="55%" height={44} />
      </Column>
      <SkeletonBlock width="45%" height={44} />
    </>
  );
}

function Chat({
  job: serverJob,
  onOpenJob,
}: {
  job: Job;
  onOpenJob: () => void;
}): ReactElement {
  const { job } = useOverlaidJob(serverJob);
  const { role } = useCurrentUser();
  const history = useChatHistory(job.id);
  const otherPartyName =
    role === "operator" && job.mechanic
      ? job.mechanic.displayName
      : job.operatorName;
  const items = useChatItems(job, history);

  const isWritable = job.allowedActions.includes("send_message");

  return (
    <Screen
      header={
        <ScreenHeader
          title={otherPartyName}
          subtitle={joinDetails(job.tailNumber, getJobAppearance(job).label)}
          trailing={
            <IconButton
              icon="information-circle-outline"
              label="Open job"
              onPress={onOpenJob}
            />
          }
        />
      }
      footer={
        isWritable ? <Composer jobId={job.id} /> : <ReadOnlyNotice job={job} />
      }
    >
      {items.length > 0 ? (
        // Queued messages show before the history has loaded. The list then starts again from the bottom.
        <MessageList
          key={history.messages ? "loaded" : "loading"}
          jobId={job.id}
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
                message={
                  isWritable
                    ? `Send ${otherPartyName} a message or a photo about ${job.tailNumber}.`
                    : "This job has no messages to show."
                }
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

export function ChatScreen({
  route,
  navigation,
}: ScreenProps<"Chat">): ReactElement {
  const { jobId } = route.params;
  const jobQuery = useJob(jobId);

  if (!jobQuery.data) {
    return (
      <QueryFallbackScreen
        header={<ScreenHeader title="Chat" />}
        query={jobQuery}
        skeleton={<ChatSkeleton />}
      />
    );
  }

  // A tapped notification can change `jobId` on the open screen.
  return (
    <Chat
      key={jobId}
      job={jobQuery.data}
      onOpenJob={() => navigation.navigate("Job", { jobId }, { pop: true })}
    />
  );
}
