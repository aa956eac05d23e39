import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { CopyButton } from "../../../components/outbox/CopyButton";
import { Banner, CardInset, Sheet, Text } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { useMessageDraft } from "../../../store/message-drafts";

function describeReadOnlyState(job: Job): string {
  if (job.mechanicId === null) {
    return "The chat opens once a mechanic is matched.";
  }

  return job.status === "cancelled"
    ? "This job was cancelled, so the chat is read-only."
    : "This job is closed, so the chat is read-only.";
}

/** Replaces the composer, and keeps the text that was typed in it readable. */
export function ReadOnlyNotice({ job }: { job: Job }): ReactElement {
  const draftText = useMessageDraft(job.id).text.trim();
  const draftSheet = useSheet();

  return (
    <>
      <Banner
        tone="secondary"
        icon="lock-closed-outline"
        action={
          draftText === ""
            ? undefined
            : { label: "View draft", onPress: draftSheet.openSheet }
        }
      >
        {describeReadOnlyState(job)}
      </Banner>
      <Sheet title="Your unsent message" {...draftSheet.sheetProps}>
        <CardInset>
          <Text selectable>{draftText}</Text>
        </CardInset>
        <CopyButton label="Copy message" text={draftText} />
      </Sheet>
    </>
  );
}
