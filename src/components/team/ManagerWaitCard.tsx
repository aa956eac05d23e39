import type { ReactElement } from "react";
import type { Job, Member } from "../../api/generated";
import { useAccount } from "../../api/team";
import { CallButton } from "../job/ContactButtons";
import { JobTimeline } from "../job/JobTimeline";
import { ButtonRow, Card, Column, HighlightedCard, ListRow, Text } from "../ui";
import { findContactManager, findManagerWait } from "./describe-manager-wait";

function CallManagerButton({ manager }: { manager: Member }): ReactElement {
  const { displayName, phone } = manager;

  return phone === null ? (
    <Text variant="small" color="secondary">
      {displayName} has not added a phone number.
    </Text>
  ) : (
    <ButtonRow>
      <CallButton phone={phone} label={`Call ${displayName}`} />
    </ButtonRow>
  );
}

interface ManagerWaitCardProps {
  job: Job;
  toldAt?: string;
  /** Makes it the screen's status card. */
  isHighlighted?: boolean;
}

/** Says which manager was told, while the job needs a step that the user's team role does not allow. */
export function ManagerWaitCard({
  job,
  toldAt,
  isHighlighted = false,
}: ManagerWaitCardProps): ReactElement | null {
  const wait = findManagerWait(job, toldAt);
  const account = useAccount({ enabled: wait !== null }).data;
  if (!wait) {
    return null;
  }

  const manager = account && findContactManager(account.members);
  const detail = wait.describe(manager?.displayName ?? "A manager");
  const callButton = manager && <CallManagerButton manager={manager} />;

  return isHighlighted ? (
    <HighlightedCard>
      <Column gap="xxs">
        <Text role="heading" variant="title">
          {wait.title}
        </Text>
        <Text variant="small" color="secondary">
          {detail}
        </Text>
      </Column>
      <JobTimeline status={job.status} />
      {callButton}
    </HighlightedCard>
  ) : (
    <Card>
      <ListRow
        icon="hourglass-outline"
        tone="emphasis"
        title={wait.title}
        subtitle={detail}
      />
      {callButton}
    </Card>
  );
}
