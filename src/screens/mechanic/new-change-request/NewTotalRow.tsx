import type { ReactElement } from "react";
import { useChangeRequestPreview } from "../../../api/change-request-preview";
import { useIsOffline } from "../../../api/connectivity";
import type { Job, PreviewChangeRequest } from "../../../api/generated";
import { Text, ValueRow } from "../../../components/ui";
import { formatCents } from "../../../utils/money";

interface NewTotalRowProps {
  job: Job;
  currentTotalCents: number;
  /** Null while the amounts are blank or invalid. */
  amounts: PreviewChangeRequest | null;
}

export function NewTotalRow({
  job,
  currentTotalCents,
  amounts,
}: NewTotalRowProps): ReactElement {
  const {
    data: change,
    isPlaceholderData,
    isError,
  } = useChangeRequestPreview(job, amounts);
  const isOffline = useIsOffline();

  // While offline, the figures for the previous amounts would stay on screen as if they were current.
  const isUnavailable =
    isError || (isOffline && (!change || isPlaceholderData));
  if (amounts && isUnavailable) {
    return (
      <Text variant="small" color="secondary" align="center">
        The new total cannot be shown now. You can still send this.
      </Text>
    );
  }

  return change ? (
    <ValueRow
      label="New total, if approved"
      detail={
        change.newNetCents === undefined
          ? null
          : `You earn ${formatCents(change.newNetCents)}`
      }
      value={formatCents(change.newTotalCents)}
      valueColor={isPlaceholderData ? "secondary" : "emphasis"}
    />
  ) : (
    <ValueRow label="Current total" value={formatCents(currentTotalCents)} />
  );
}
