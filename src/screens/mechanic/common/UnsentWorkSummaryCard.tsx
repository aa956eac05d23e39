import type { ReactElement } from "react";
import { CopyButton } from "../../../components/outbox/CopyButton";
import { DeleteUnsentSheet } from "../../../components/outbox/DeleteUnsentSheet";
import { getEntryWorkSummary } from "../../../components/outbox/describe-entry";
import {
  Card,
  CardInset,
  ListRow,
  Text,
  TextButton,
} from "../../../components/ui";
import { useDeviceAdapters } from "../../../device/device-adapters";
import { useSheet } from "../../../hooks/useSheet";
import { useJobEntries } from "../../../outbox/outbox-store";
import {
  deleteWorkSummaryDraft,
  useWorkSummaryDraft,
} from "../../../store/work-summary-drafts";

/** The draft of a job that can no longer be marked done. Renders nothing if there is none. */
export function UnsentWorkSummaryCard({
  jobId,
}: {
  jobId: string;
}): ReactElement {
  const { crashReporter } = useDeviceAdapters();
  const deleteSheet = useSheet();
  const workSummary = useWorkSummaryDraft(jobId)?.workSummary.trim();

  // A queued or refused Done already shows the text.
  const isInOutbox = useJobEntries(jobId).some(
    (entry) => getEntryWorkSummary(entry) === workSummary,
  );

  function deleteDraft(): void {
    deleteSheet.sheetProps.onClose();
    deleteWorkSummaryDraft(jobId).catch(crashReporter.reportError);
  }

  return (
    <>
      {workSummary && !isInOutbox ? (
        <Card>
          <ListRow
            icon="document-text-outline"
            tone="emphasis"
            title="Your unsent work summary"
            subtitle="Saved only on this phone. Copy it for your logbook entry."
          />
          <CardInset>
            <Text selectable>{workSummary}</Text>
          </CardInset>
          <CopyButton
            label="Copy summary"
            variant="secondary"
            text={workSummary}
          />
          <TextButton
            label="Delete summary"
            color="danger"
            onPress={deleteSheet.openSheet}
          />
        </Card>
      ) : null}
      <DeleteUnsentSheet {...deleteSheet.sheetProps} onConfirm={deleteDraft} />
    </>
  );
}
