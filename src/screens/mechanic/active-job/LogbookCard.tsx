import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import type { Job, MechanicProfile } from "../../../api/generated";
import {
  Button,
  Card,
  CardInset,
  FieldMessage,
  ListRow,
  Sheet,
  Text,
} from "../../../components/ui";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useSheet } from "../../../hooks/useSheet";
import { createLogbookDraft } from "./logbook-draft";

function CopyButton({ text }: { text: string }): ReactElement {
  const {
    mutate: copyText,
    data: isCopied,
    isError,
  } = useMutation({ mutationFn: () => setStringAsync(text) });
  useAnnouncement(isCopied ? "Copied" : undefined);

  return (
    <>
      {(isError || isCopied === false) && (
        <FieldMessage error="Could not copy. Press and hold the text to select it." />
      )}
      <Button
        label={isCopied ? "Copied" : "Copy draft"}
        icon={isCopied ? "checkmark" : "copy-outline"}
        onPress={copyText}
      />
    </>
  );
}

interface LogbookCardProps {
  job: Job;
  profile: MechanicProfile | null | undefined;
}

/** Renders nothing until the job is done. */
export function LogbookCard({
  job,
  profile,
}: LogbookCardProps): ReactElement | null {
  const draftSheet = useSheet();
  const draft = createLogbookDraft(job, profile);

  if (draft === undefined) {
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
      <Sheet title="Logbook draft" {...draftSheet.sheetProps}>
        <Text color="secondary">
          Check it, complete it and sign it yourself. Rampside never signs for
          you.
        </Text>
        <CardInset>
          <Text variant="small" selectable>
            {draft}
          </Text>
        </CardInset>
        <CopyButton text={draft} />
      </Sheet>
    </Card>
  );
}
