import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useChangeRequestPreview } from "../../../api/change-request-preview";
import { useIsOffline } from "../../../api/connectivity";
import { getErrorMessage } from "../../../api/errors";
import type {
  Job,
  PreviewChangeRequest,
  PriceChange,
} from "../../../api/generated";
import {
  Card,
  Divider,
  ListRow,
  Text,
  TextButton,
  TotalRow,
  ValueRow,
} from "../../../components/ui";
import {
  formatAddition,
  formatCents,
  formatCentsCompact,
  formatDeduction,
} from "../../../utils/money";

function describeMissingPreview(
  { error, isFetching }: UseQueryResult<PriceChange>,
  isOffline: boolean,
): string {
  if (isOffline) {
    return "Shown once you have a signal. You can still send the request now.";
  }

  if (error) {
    return getErrorMessage(error);
  }

  return isFetching ? "Working it out…" : "Enter hours or parts to see it.";
}

export function ChangePreviewCard({
  job,
  amounts,
}: {
  job: Job;
  amounts: PreviewChangeRequest | null;
}): ReactElement {
  const preview = useChangeRequestPreview(job, amounts);
  const isOffline = useIsOffline();
  const { data: change, isPlaceholderData } = preview;

  // While offline, the figures for the previous amounts would stay on screen as if they were current.
  if (!change || (isOffline && isPlaceholderData)) {
    return (
      <Card>
        <ListRow
          icon="calculator-outline"
          title="New total"
          subtitle={describeMissingPreview(preview, isOffline)}
          trailing={
            preview.isError && (
              <TextButton label="Retry" onPress={preview.refetch} />
            )
          }
        />
      </Card>
    );
  }

  return (
    <Card>
      <ValueRow
        label="Current total"
        value={formatCents(change.oldTotalCents)}
      />
      <ValueRow
        label={
          change.rateCents === null
            ? "Labour"
            : `Labour at ${formatCentsCompact(change.rateCents)}/h`
        }
        value={formatAddition(change.addedLabourCents)}
      />
      <ValueRow label="Parts" value={formatAddition(change.addedPartsCents)} />
      {change.addedDiscountCents > 0 && (
        <ValueRow
          label={`Repeat discount · ${change.discountPercent}%`}
          value={formatDeduction(change.addedDiscountCents)}
        />
      )}
      <ValueRow label="New total" value={formatCents(change.newTotalCents)} />
      {change.newNetCents !== undefined &&
        change.addedNetCents !== undefined && (
          <>
            <Divider />
            <TotalRow
              label="You earn"
              value={formatCents(change.newNetCents)}
              valueColor={isPlaceholderData ? "secondary" : "emphasis"}
            />
            <Text variant="small" color="secondary">
              {change.addedNetCents > 0
                ? `${formatCents(change.addedNetCents)} more than now, after the fee.`
                : "The same as now."}
            </Text>
          </>
        )}
    </Card>
  );
}
