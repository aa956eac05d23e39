import type { ReactElement } from "react";
import { FormTextField } from "../../../../components/form/FormTextField";
import type { PhotoUploads } from "../../../../components/photo/usePhotoUploads";
import type { DraftForm } from "../useDraftForm";
import { JobPhotosField } from "./JobPhotosField";
import { UrgencyPicker } from "./UrgencyPicker";

interface ProblemStepProps {
  draftForm: DraftForm;
  uploads: PhotoUploads;
  photoError: string | undefined;
}

export function ProblemStep({
  draftForm,
  uploads,
  photoError,
}: ProblemStepProps): ReactElement {
  const { form, draft, updateDraft } = draftForm;

  return (
    <>
      <FormTextField
        control={form.control}
        name="problem"
        label="Problem"
        placeholder="What is wrong, and what have you tried?"
        multiline
      />
      <JobPhotosField
        photos={draft.photos}
        uploads={uploads}
        error={photoError}
        onChange={(photos) => updateDraft({ photos })}
        onBeforePick={() => updateDraft({ values: form.getValues() })}
      />
      <UrgencyPicker form={form} airport={draft.values.airport} />
    </>
  );
}
