import { useState, type ReactElement } from "react";
import {
  findDecisionConflict,
  useMechanicDecision,
} from "../../../api/dispatch-mechanics";
import type { DispatchMechanic, MechanicAction } from "../../../api/generated";
import {
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { Button, Card, RowGroup, SectionLabel } from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { joinDetails } from "../../../utils/text";
import { formatTimeAgo } from "../../../utils/time";
import { AuditEventRow } from "../common/AuditEventRow";
import { ContactDetails } from "../common/ContactDetails";
import { MECHANIC_STATUS_APPEARANCE } from "../common/mechanic-status";
import { ApplicationCard } from "./ApplicationCard";
import { DecisionFooter } from "./DecisionFooter";
import { DecisionSheets } from "./DecisionSheets";
import { DuplicateCertificateWarning } from "./DuplicateCertificateWarning";
import { HeldQualifications } from "./HeldQualifications";
import { IdentityDocuments } from "./IdentityDocuments";
import { ReviewChecklist } from "./ReviewChecklist";
import { StatusReasonBanner } from "./StatusReasonBanner";
import { useReviewProgress } from "./useReviewProgress";

interface ApplicationReviewProps {
  mechanic: DispatchMechanic;
  onRefresh: () => Promise<unknown>;
}

export function ApplicationReview({
  mechanic,
  onRefresh,
}: ApplicationReviewProps): ReactElement {
  const nowMs = useCurrentTime();
  const review = useReviewProgress(mechanic);
  const decision = useMechanicDecision(mechanic.userId);
  const [actionToConfirm, setActionToConfirm] = useState<MechanicAction | null>(
    null,
  );

  const { allowedActions } = mechanic;
  const isAwaitingReview = allowedActions.includes("approve");
  const hasResult =
    decision.isSuccess || findDecisionConflict(decision) !== undefined;

  function requestConfirmation(action: MechanicAction): void {
    decision.reset();
    setActionToConfirm(action);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={mechanic.displayName}
          subtitle={joinDetails(
            MECHANIC_STATUS_APPEARANCE[mechanic.status].label,
            `applied ${formatTimeAgo(mechanic.appliedAt, nowMs)}`,
          )}
        />
      }
      footer={
        (allowedActions.length > 0 || hasResult) && (
          <DecisionFooter
            mechanic={mechanic}
            review={review}
            decision={decision}
            onRequestConfirmation={requestConfirmation}
          />
        )
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <StatusReasonBanner mechanic={mechanic} />
        <DuplicateCertificateWarning
          duplicate={mechanic.duplicateCertificate}
        />
        <IdentityDocuments mechanic={mechanic} loads={review.documentLoads} />
        <ApplicationCard mechanic={mechanic} />
        {isAwaitingReview && !review.isOutdated && (
          <ReviewChecklist mechanic={mechanic} review={review} />
        )}

        <HeldQualifications mechanic={mechanic} />

        {mechanic.decisions.length > 0 && (
          <>
            <SectionLabel>Earlier decisions</SectionLabel>
            <RowGroup>
              {mechanic.decisions.map((event) => (
                <AuditEventRow key={event.id} event={event} />
              ))}
            </RowGroup>
          </>
        )}

        <Card>
          <SectionLabel>Contact</SectionLabel>
          <ContactDetails
            party="mechanic"
            email={mechanic.email}
            phone={mechanic.phone}
          />
        </Card>

        {isAwaitingReview && allowedActions.includes("suspend") && (
          <Button
            label="Suspend"
            variant="destructive"
            onPress={() => requestConfirmation("suspend")}
          />
        )}
      </ScrollContent>

      <DecisionSheets
        mechanic={mechanic}
        applicationVersion={review.applicationVersion}
        decision={decision}
        openAction={actionToConfirm}
        onClose={() => setActionToConfirm(null)}
      />
    </Screen>
  );
}
