import { useState, type ReactElement } from "react";
import { useDeviceAdapters } from "../../../device/device-adapters";
import {
  deleteDraft,
  usePostJobDraftStore,
} from "../../../store/post-job-draft";
import { createDraft, type DraftTemplate } from "./draft-templates";
import { DraftConflictPrompt } from "./DraftConflictPrompt";
import { DraftEditor } from "./DraftEditor";

/** Opens the saved draft or a new one from `template`. When there are both, the operator chooses. */
export function DraftSelector({
  template,
}: {
  template?: DraftTemplate;
}): ReactElement {
  const { photos, crashReporter } = useDeviceAdapters();
  const [savedDraft] = useState(() => usePostJobDraftStore.getState().draft);
  const [initialDraft, setInitialDraft] = useState(
    () => savedDraft ?? createDraft(template),
  );
  const [hasConflict, setHasConflict] = useState(
    savedDraft !== null && template !== undefined,
  );

  function replaceDraft(nextTemplate?: DraftTemplate): void {
    deleteDraft(photos).catch(crashReporter.reportError);
    setInitialDraft(createDraft(nextTemplate));
    setHasConflict(false);
  }

  if (hasConflict) {
    return (
      <DraftConflictPrompt
        draft={initialDraft}
        onContinue={() => setHasConflict(false)}
        onReplace={() => replaceDraft(template)}
      />
    );
  }

  return (
    <DraftEditor
      key={initialDraft.clientId}
      initialDraft={initialDraft}
      isRestored={initialDraft === savedDraft}
      onDiscard={() => replaceDraft()}
    />
  );
}
