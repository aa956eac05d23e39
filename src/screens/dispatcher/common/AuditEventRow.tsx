import type { ReactElement } from "react";
import type {
  AuditAction,
  AuditEvent,
  RefundStatus,
} from "../../../api/generated";
import { formatQualifications } from "../../../components/mechanic/mechanic-labels";
import {
  CardInset,
  Column,
  ListRow,
  Text,
  type ListRowContent,
} from "../../../components/ui";
import { useIsCompactWidth } from "../../../hooks/useIsCompactWidth";
import { formatCents } from "../../../utils/money";
import { formatDate, parseTimestamp } from "../../../utils/time";

const ACTION_APPEARANCE: Record<AuditAction, ListRowContent> = {
  approve_mechanic: {
    title: "Approved",
    icon: "shield-checkmark-outline",
    tone: "success",
  },
  reject_mechanic: {
    title: "Rejected",
    icon: "close-circle-outline",
    tone: "danger",
  },
  suspend_mechanic: { title: "Suspended", icon: "ban-outline", tone: "danger" },
  reinstate_mechanic: { title: "Reinstated", icon: "refresh", tone: "success" },
  approve_qualifications: {
    title: "Qualification approved",
    icon: "ribbon-outline",
    tone: "success",
  },
  reject_qualifications: {
    title: "Qualification rejected",
    icon: "ribbon-outline",
    tone: "danger",
  },
  view_id_image: {
    title: "ID or document viewed",
    icon: "eye-outline",
    tone: "secondary",
  },
  alert_again: {
    title: "Alerted again",
    icon: "radio-outline",
    tone: "accent",
  },
  confirm_direct_payment: {
    title: "Confirmed payment",
    icon: "cash-outline",
    tone: "success",
  },
  complete_job: { title: "Marked done", icon: "checkmark", tone: "success" },
  close_job: {
    title: "Job closed",
    icon: "close-circle-outline",
    tone: "danger",
  },
  refund: {
    title: "Refund requested",
    icon: "arrow-undo-outline",
    tone: "info",
  },
  invite_mechanic: {
    title: "Invited",
    icon: "paper-plane-outline",
    tone: "accent",
  },
  suspend_operator: {
    title: "Operator suspended",
    icon: "ban-outline",
    tone: "danger",
  },
  reinstate_operator: {
    title: "Operator reinstated",
    icon: "refresh",
    tone: "success",
  },
  remove_review: {
    title: "Review removed",
    icon: "star-outline",
    tone: "danger",
  },
  keep_review: { title: "Review kept", icon: "star-outline", tone: "info" },
  resolve_incident_report: {
    title: "Report resolved",
    icon: "flag-outline",
    tone: "info",
  },
};

function getAppearance({ action, refund }: AuditEvent): ListRowContent {
  const appearance = ACTION_APPEARANCE[action];
  if (!refund) {
    return appearance;
  }

  const amount = formatCents(refund.amountCents);
  const outcomes: Record<RefundStatus, ListRowContent> = {
    pending: { title: `Refund of ${amount} pending`, tone: "emphasis" },
    refunded: { title: `Refunded ${amount}` },
    failed: { title: `Refund of ${amount} failed`, tone: "danger" },
  };
  return { ...appearance, ...outcomes[refund.status] };
}

function listNotes({
  approvedQualifications,
  refusedQualifications,
  reason,
}: AuditEvent): string[] {
  return [
    approvedQualifications.length > 0
      ? `Approved: ${formatQualifications(approvedQualifications)}`
      : null,
    refusedQualifications.length > 0
      ? `Not approved: ${formatQualifications(refusedQualifications)}`
      : null,
    reason,
  ].filter((note) => note !== null);
}

interface AuditEventRowProps {
  event: AuditEvent;
  /** The job or mechanic that the action concerns, unless the screen already names it. */
  subject?: string | null;
  onPress?: () => void;
}

export function AuditEventRow({
  event,
  subject,
  onPress,
}: AuditEventRowProps): ReactElement {
  const { title, icon, tone } = getAppearance(event);
  const time = parseTimestamp(event.createdAt).toFormat("h:mm a");
  const separator = useIsCompactWidth() ? "\n" : " · ";
  const notes = listNotes(event);

  return (
    <Column gap="sm">
      <ListRow
        icon={icon}
        tone={tone}
        title={subject ? `${title}: ${subject}` : title}
        subtitle={[
          event.dispatcherName,
          `${formatDate(event.createdAt)}, ${time}`,
        ].join(separator)}
        onPress={onPress}
      />
      {notes.length > 0 && (
        <CardInset>
          {notes.map((note) => (
            <Text key={note} variant="small">
              {note}
            </Text>
          ))}
        </CardInset>
      )}
    </Column>
  );
}
