import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useRepeatJobAlert } from "../../../api/dispatch-jobs";
import type { BoardJob } from "../../../api/generated";
import { UrgencyBadge } from "../../../components/job/badges";
import { CardHeading } from "../../../components/job/CardHeading";
import { CallButton } from "../../../components/job/ContactButtons";
import {
  formatJobTitle,
  getJobAppearance,
} from "../../../components/job/job-labels";
import {
  Button,
  ButtonRow,
  Column,
  HighlightedCard,
  Text,
  Touchable,
} from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { joinDetails } from "../../../utils/text";
import {
  ATTENTION_APPEARANCE,
  describeAlertReach,
  formatAttentionDuration,
} from "../common/attention";
import { RepeatAlertResult } from "../common/RepeatAlertResult";

/** Calls the party that blocks the job: a late mechanic, or else the operator. */
function CallPartyButton({ job }: { job: BoardJob }): ReactElement | null {
  if (
    job.attentionItems[0]?.reason === "mechanic_late" &&
    job.mechanicPhone !== null
  ) {
    return <CallButton phone={job.mechanicPhone} label="Call mechanic" />;
  }

  return job.contactPhone === null ? null : (
    <CallButton phone={job.contactPhone} label="Call operator" />
  );
}

export function TopPriorityJobCard({ job }: { job: BoardJob }): ReactElement {
  const navigation = useNavigation();
  const nowMs = useCurrentTime();
  const repeatAlert = useRepeatJobAlert(job);

  const [attention] = job.attentionItems;
  const canAlertAgain = job.allowedActions.includes("alert_again");

  function openJob(): void {
    navigation.navigate("Job", { jobId: job.id });
  }

  return (
    <HighlightedCard tone="danger">
      <Touchable onPress={openJob}>
        <Column>
          <CardHeading
            size="large"
            title={formatJobTitle(job)}
            subtitle={joinDetails(job.aircraftType, job.airport.city)}
            badge={<UrgencyBadge urgency={job.urgency} />}
          />
          <Column gap="none">
            {attention && (
              <>
                <Text variant="small" color="secondary">
                  {ATTENTION_APPEARANCE[attention.reason].durationPrefix}
                </Text>
                <Text variant="display" color="danger">
                  {formatAttentionDuration(attention, nowMs)}
                </Text>
              </>
            )}
            <Text variant="small" color="secondary">
              {job.status === "posted"
                ? describeAlertReach(job)
                : joinDetails(
                    job.mechanic?.displayName,
                    getJobAppearance(job).label,
                  )}
            </Text>
          </Column>
        </Column>
      </Touchable>

      <ButtonRow>
        {canAlertAgain ? (
          <Button
            label="Alert again"
            variant="secondary"
            fill
            isBusy={repeatAlert.isPending}
            onPress={repeatAlert.mutate}
          />
        ) : (
          <Button label="Open job" variant="secondary" fill onPress={openJob} />
        )}
        <CallPartyButton job={job} />
      </ButtonRow>
      {canAlertAgain && <RepeatAlertResult repeatAlert={repeatAlert} />}
    </HighlightedCard>
  );
}
