import { z } from "zod";
import {
  isAddressedToChat,
  type Chat,
  type ChatAddress,
} from "../api/chat-key";
import { createPersistedStore } from "../utils/create-persisted-store";

export interface MessageDraft {
  text: string;
  photoFileName: string | null;
}

export const EMPTY_MESSAGE_DRAFT: MessageDraft = {
  text: "",
  photoFileName: null,
};

const version1Schema = z.object({
  draftsByJobId: z.record(z.string(), z.looseObject({})),
});

/** Version 1 had one draft for each job. */
function migrateDrafts(savedState: unknown): unknown {
  const { draftsByJobId } = version1Schema.parse(savedState);
  return {
    drafts: Object.entries(draftsByJobId).map(([jobId, draft]) => ({
      jobId,
      ...draft,
    })),
  };
}

export const useMessageDraftStore = createPersistedStore<{
  drafts: (ChatAddress & MessageDraft)[];
}>(
  { drafts: [] },
  { name: "rampside.messageDrafts", version: 2, migrate: migrateDrafts },
);

export function useMessageDraft(chat: Chat): MessageDraft {
  return useMessageDraftStore(
    ({ drafts }) =>
      drafts.find((draft) => isAddressedToChat(draft, chat)) ??
      EMPTY_MESSAGE_DRAFT,
  );
}

/** An empty draft is removed from storage. */
export async function updateMessageDraft(
  chat: Chat,
  changes: Partial<MessageDraft>,
): Promise<void> {
  const { drafts } = useMessageDraftStore.getState();
  const savedDraft = drafts.find((draft) => isAddressedToChat(draft, chat));
  const otherDrafts = drafts.filter((draft) => draft !== savedDraft);
  const draft = {
    ...EMPTY_MESSAGE_DRAFT,
    ...savedDraft,
    ...changes,
    jobId: chat.jobId,
    mechanicId: chat.mechanicId,
  };
  const isEmpty = draft.text === "" && draft.photoFileName === null;

  await useMessageDraftStore.setState({
    drafts: isEmpty ? otherDrafts : [...otherDrafts, draft],
  });
}
