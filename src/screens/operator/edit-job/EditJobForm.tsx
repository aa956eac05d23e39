import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { AIRCRAFT_TYPE_FIELD_PROPS } from "../../../components/aircraft/aircraft-fields";
import { DiscardChangesSheet } from "../../../components/form/DiscardChangesSheet";
import { FormTextField } from "../../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../../components/form/input-presets";
import { formatJobTitle } from "../../../components/job/job-labels";
import {
  RequestErrorBanner,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { Banner, Button, Column } from "../../../components/ui";
import { getFileNames } from "../../../store/post-job-draft";
import { JobPhotosField } from "../post-job/problem-step/JobPhotosField";
import { useEditJobForm } from "./useEditJobForm";

const PRIVACY_HINT = "Shown only to the mechanic you hire.";

export function EditJobForm({ job }: { job: Job }): ReactElement {
  const {
    form,
    submission,
    photos,
    setPhotos,
    uploads,
    isPhotoPending,
    isDirty,
  } = useEditJobForm(job);
  const { submitForm, isSubmitting, submitError } = submission;
  const isEditable = job.allowedActions.includes("edit");

  return (
    <Screen
      header={
        <ScreenHeader
          title="Edit job"
          subtitle={formatJobTitle(job)}
          leading="close"
        />
      }
      footer={
        isEditable ? (
          <>
            <RequestErrorBanner error={submitError} onRetry={submitForm} />
            <Button
              label={isPhotoPending ? "Waiting for the photos" : "Save"}
              disabled={isPhotoPending}
              isBusy={isSubmitting}
              onPress={submitForm}
            />
          </>
        ) : (
          <Banner
            tone="emphasis"
            icon="lock-closed-outline"
            title="This job can no longer be edited"
          >
            {job.allowedActions.includes("send_message")
              ? "A mechanic has taken it. Tell them what changed in the chat."
              : "It is no longer open to mechanics."}
          </Banner>
        )
      }
    >
      <ScrollContent>
        {Boolean(job.quoteCount) && (
          <Banner tone="info" icon="notifications-outline">
            Mechanics who quoted are told when you change the problem, the
            photos or the type.
          </Banner>
        )}
        <Column gap="lg">
          <FormTextField
            control={form.control}
            name="problem"
            label="Problem"
            multiline
          />
          <JobPhotosField
            photos={photos}
            uploads={uploads}
            onChange={setPhotos}
          />
          <FormTextField
            {...AIRCRAFT_TYPE_FIELD_PROPS}
            control={form.control}
            name="aircraftType"
          />
          <FormTextField
            control={form.control}
            name="accessNote"
            hint={PRIVACY_HINT}
            label="How to reach the aircraft (optional)"
            placeholder="Hangar, FBO, gate code, who to ask for"
            multiline
          />
          <FormTextField
            {...INPUT_PRESETS.phone}
            control={form.control}
            name="contactPhone"
            hint={PRIVACY_HINT}
            label="Contact phone (optional)"
          />
        </Column>
      </ScrollContent>
      <DiscardChangesSheet
        hasUnsavedChanges={isDirty && !isSubmitting}
        onDiscard={() => getFileNames(photos).forEach(uploads.discardUpload)}
      />
    </Screen>
  );
}
