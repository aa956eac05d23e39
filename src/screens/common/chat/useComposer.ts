import { useState } from "react";
import type { Chat } from "../../../api/chat-key";
import { LIMITS } from "../../../api/generated/limits";
import { useDeviceAdapters } from "../../../device/device-adapters";
import { enqueueEntry } from "../../../outbox/outbox-store";
import {
  EMPTY_MESSAGE_DRAFT,
  updateMessageDraft,
  useMessageDraft,
  type MessageDraft,
} from "../../../store/message-drafts";
import {
  allowBlank,
  createTextSchema,
} from "../../../components/form/field-schemas";

const messageTextSchema = allowBlank(
  createTextSchema(LIMITS.messageLength, "Write a message"),
);

interface ComposerState {
  draft: MessageDraft;
  isSendable: boolean;
  errorMessage: string | undefined;
  setText: (text: string) => void;
  setPhoto: (fileName: string | null) => void;
  sendDraft: () => void;
}

export function useComposer(chat: Chat): ComposerState {
  const { photos, crashReporter } = useDeviceAdapters();
  const draft = useMessageDraft(chat);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { data: text = null, error: textError } = messageTextSchema.safeParse(
    draft.text,
  );

  function updateDraft(changes: Partial<MessageDraft>): void {
    updateMessageDraft(chat, changes).catch(crashReporter.reportError);
  }

  function setPhoto(photoFileName: string | null): void {
    updateDraft({ photoFileName });
    if (draft.photoFileName !== null) {
      photos.deletePhoto(draft.photoFileName);
    }
  }

  function sendDraft(): void {
    setHasSaveFailed(false);
    enqueueEntry(chat.jobId, {
      type: "message",
      mechanicId: chat.mechanicId,
      text,
      photoFileName: draft.photoFileName,
      photoKey: null,
    }).catch(() => {
      setHasSaveFailed(true);
      updateDraft(draft);
    });

    // Cleared before the save completes, so that a second tap finds nothing to send.
    updateDraft(EMPTY_MESSAGE_DRAFT);
  }

  return {
    draft,
    isSendable: !textError && (text !== null || draft.photoFileName !== null),
    errorMessage: hasSaveFailed
      ? "Could not save the message. Free up some storage and send it again."
      : textError?.issues[0]?.message,
    setText: (typedText) => updateDraft({ text: typedText }),
    setPhoto,
    sendDraft,
  };
}
