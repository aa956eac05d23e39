import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useConversation } from "../../../api/conversations";
import type { Job } from "../../../api/generated";
import { useJobQuotes } from "../../../api/job-quotes";
import { Banner, IconButton } from "../../../components/ui";
import { useOverlaidJob } from "../../../outbox/status-overlay";
import { useCurrentUser } from "../../../session/current-user";
import { getJobChatDetails } from "./chat-details";
import { ChatView } from "./ChatView";

/** A mechanic who does not have the job is named by their conversation or, before its first message, their quote. */
function useOtherPartyName(job: Job, mechanicId: string): string {
  const isMechanic = useCurrentUser().role === "mechanic";
  const enabled = !isMechanic && job.mechanicId !== mechanicId;
  const { conversation } = useConversation(
    { jobId: job.id, mechanicId },
    { enabled },
  );
  const quotes = useJobQuotes(job.id, {
    enabled: enabled && job.mode === "open",
  });

  if (isMechanic) {
    return job.operatorName;
  }

  const mechanic = [
    job.mechanic,
    conversation?.otherParty,
    ...(quotes.data ?? []).map((quote) => quote.mechanic),
  ].find((candidate) => candidate?.id === mechanicId);
  return mechanic?.displayName ?? "Mechanic";
}

function ProfileButton({ mechanicId }: { mechanicId: string }): ReactElement {
  const navigation = useNavigation();

  return (
    <IconButton
      icon="person-circle-outline"
      label="View profile"
      onPress={() => navigation.navigate("MechanicProfile", { mechanicId })}
    />
  );
}

interface JobChatProps {
  job: Job;
  mechanicId: string;
  onOpenJob: () => void;
}

export function JobChat({
  job: serverJob,
  mechanicId,
  onOpenJob,
}: JobChatProps): ReactElement {
  const { job } = useOverlaidJob(serverJob);
  const otherPartyName = useOtherPartyName(job, mechanicId);
  // The job screen links only to the profiles of the assigned mechanic and of those who quoted.
  const hasProfileButton =
    useCurrentUser().role === "operator" && job.mechanicId !== mechanicId;

  return (
    <ChatView
      details={getJobChatDetails(job, mechanicId, otherPartyName)}
      notice={
        job.isMechanicUnavailable && (
          <Banner
            tone="danger"
            icon="person-remove-outline"
            action={{
              label: job.allowedActions.includes("replace_mechanic")
                ? "Find another"
                : "Open job",
              onPress: onOpenJob,
            }}
          >
            {`${otherPartyName} is unavailable and cannot read this chat.`}
          </Banner>
        )
      }
      headerAction={
        <>
          {hasProfileButton && <ProfileButton mechanicId={mechanicId} />}
          <IconButton
            icon="information-circle-outline"
            label="Open job"
            onPress={onOpenJob}
          />
        </>
      }
    />
  );
}
