import { createPersistedStore } from "../utils/create-persisted-store";

export interface MessageDraft {
  text: string;
  photoFileName: string | null;
}

export const EMPTY_MESSAGE_DRAFT: MessageDraft = {
  text: "",
  photoFileName: null,
};

export const useMessageDraftStore = createPersistedStore<{
  draftsByJobId: Record<string, MessageDraft>;
}>({ draftsByJobId: {} }, { name: "rampside.messageDrafts", version: 1 });

export function useMessageDraft(jobId: string): MessageDraft {
  return useMessageDraftStore(
    (state) => state.draftsByJobId[jobId] ?? EMPTY_MESSAGE_DRAFT,
  );
}

/** An empty draft is removed from storage. */
export async function updateMessageDraft(
  jobId: string,
  changes: Partial<MessageDraft>,
): Promise<void> {
  const { [jobId]: savedDraft, ...otherDrafts } =
    useMessageDraftStore.getState().draftsByJobId;
  const draft = { ...EMPTY_MESSAGE_DRAFT, ...savedDraft, ...changes };
  const isEmpty = draft.text === "" && draft.photoFileName === null;

  await useMessageDraftStore.setState({
    draftsByJobId: isEmpty ? otherDrafts : { ...otherDrafts, [jobId]: draft },
  });
}
