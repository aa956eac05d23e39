import type { ReactElement } from "react";
import type { Job, MechanicProfile } from "../../../api/generated";
import { CopyButton } from "../../../components/outbox/CopyButton";
import {
  Button,
  Card,
  CardInset,
  ListRow,
  Sheet,
  Text,
} from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { createLogbookDraft } from "./logbook-draft";
import { LogbookPhotoButton } from "./LogbookPhotoButton";

interface LogbookCardProps {
  job: Job;
  profile: MechanicProfile | null | undefined;
}

/** Renders nothing until the job is done, or if no work was done on the aircraft. */
export function LogbookCard({
  job,
  profile,
}: LogbookCardProps): ReactElement | null {
  const draftSheet = useSheet();
  const draft = createLogbookDraft(job, profile);

  if (draft === undefined || job.repairOutcome === "could_not_reach") {
    return null;
  }

  return (
    <Card>
      <ListRow
        icon="book-outline"
        tone="info"
        title="Make the logbook entry"
        subtitle="Record this work in the aircraft's own records, under your certificate (14 CFR 43.9)."
      />
      <Button
        label="Logbook draft"
        icon="create-outline"
        variant="secondary"
        onPress={draftSheet.openSheet}
      />
      {job.allowedActions.includes("attach_logbook_photo") && (
        <LogbookPhotoButton job={job} />
      )}
      <Sheet title="Logbook draft" {...draftSheet.sheetProps}>
        <Text color="secondary">
          Check it, complete it and sign it yourself. Rampside never signs for
          you.
          {job.isCompletedByDispatch &&
            " Dispatch marked this job done, so describe the work in your own words."}
        </Text>
        <CardInset>
          <Text variant="small" selectable>
            {draft}
          </Text>
        </CardInset>
        <CopyButton label="Copy draft" text={draft} />
      </Sheet>
    </Card>
  );
}
