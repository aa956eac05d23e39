import type { ReactElement } from "react";
import type { Chat } from "../../../api/chat-key";
import { CopyButton } from "../../../components/outbox/CopyButton";
import { Banner, CardInset, Sheet, Text } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { useMessageDraft } from "../../../store/message-drafts";

/** Replaces the composer, and keeps the text that was typed in it readable. */
export function ReadOnlyNotice({
  chat,
  reason,
}: {
  chat: Chat;
  reason: string;
}): ReactElement {
  const draftText = useMessageDraft(chat).text.trim();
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
        {reason}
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
