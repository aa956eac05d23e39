import { useState, type ReactElement } from "react";
import { useInviteMechanic } from "../../../../api/dispatch-jobs";
import type { Candidate } from "../../../../api/generated";
import { CallButton } from "../../../../components/job/ContactButtons";
import { ProfileAvatar } from "../../../../components/photo/ProfileAvatar";
import { RequestErrorBanner } from "../../../../components/screen";
import {
  Button,
  ButtonRow,
  Card,
  ListRow,
  StatusBadge,
  Text,
} from "../../../../components/ui";
import { useAnnouncement } from "../../../../hooks/useAnnouncement";
import { describeCandidate, getCandidateBadge } from "./candidate-labels";

interface CandidateCardProps {
  jobId: string;
  candidate: Candidate;
}

/** A mechanic who declined shows Call and Invite only once the card is pressed. */
export function CandidateCard({
  jobId,
  candidate,
}: CandidateCardProps): ReactElement {
  const { displayName, phone, canInvite } = candidate;
  const invitation = useInviteMechanic(jobId, candidate.mechanicId);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = candidate.state === "declined" && !isExpanded;
  useAnnouncement(
    invitation.isSuccess ? `${displayName} is invited` : undefined,
  );

  return (
    <Card onPress={isCollapsed ? () => setIsExpanded(true) : undefined}>
      <ListRow
        leading={
          <ProfileAvatar
            name={displayName}
            photoKey={candidate.profilePhotoKey}
          />
        }
        title={displayName}
        subtitle={describeCandidate(candidate)}
        detail={<StatusBadge {...getCandidateBadge(candidate)} />}
      />
      {candidate.state === "invited" && !candidate.onDuty && (
        <Text variant="small" color="emphasis">
          Off duty, so they got no push or email. The job is in their app.
        </Text>
      )}
      {!isCollapsed && (phone !== null || canInvite) && (
        <ButtonRow>
          {phone !== null && (
            <CallButton
              phone={phone}
              accessibilityLabel={`Call ${displayName}`}
            />
          )}
          {canInvite && (
            <Button
              label="Invite"
              accessibilityLabel={`Invite ${displayName}`}
              icon="paper-plane-outline"
              variant="secondary"
              fill
              isBusy={invitation.isPending}
              onPress={invitation.mutate}
            />
          )}
        </ButtonRow>
      )}
      <RequestErrorBanner
        error={invitation.error}
        onRetry={invitation.mutate}
      />
    </Card>
  );
}
