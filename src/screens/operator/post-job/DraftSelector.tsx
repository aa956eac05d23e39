import { useState, type ReactElement } from "react";
import { hasListedJobs } from "../../../api/job-cache";
import { useDeviceAdapters } from "../../../device/device-adapters";
import {
  deleteDraft,
  usePostJobDraftStore,
  type PostJobDraft,
} from "../../../store/post-job-draft";
import { createDraft, type DraftTemplate } from "./draft-templates";
import { DraftConflictPrompt } from "./DraftConflictPrompt";
import { DraftEditor } from "./DraftEditor";

/** Someone who has never posted has no price to go by, so their first job defaults to quotes. */
function startDraft(template?: DraftTemplate): PostJobDraft {
  return createDraft({
    mode: hasListedJobs() ? "budget" : "open",
    ...template,
  });
}

/** Opens the saved draft or a new one from `template`. When there are both, the operator chooses. */
export function DraftSelector({
  template,
}: {
  template?: DraftTemplate;
}): ReactElement {
  const { photos, crashReporter } = useDeviceAdapters();
  const [savedDraft] = useState(() => usePostJobDraftStore.getState().draft);
  const [initialDraft, setInitialDraft] = useState(
    () => savedDraft ?? startDraft(template),
  );
  const [hasConflict, setHasConflict] = useState(
    savedDraft !== null && template !== undefined,
  );

  function replaceDraft(nextTemplate?: DraftTemplate): void {
    deleteDraft(photos).catch(crashReporter.reportError);
    setInitialDraft(startDraft(nextTemplate));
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
