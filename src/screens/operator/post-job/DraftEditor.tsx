import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePhotoUploads } from "../../../components/photo/usePhotoUploads";
import {
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import {
  Banner,
  Button,
  ConfirmSheet,
  IconButton,
  StepProgress,
} from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import {
  getFileNames,
  saveUploadedPhoto,
  type PostJobDraft,
} from "../../../store/post-job-draft";
import { spacing } from "../../../theme";
import { AircraftStep } from "./aircraft-step/AircraftStep";
import { formatStepSubtitle } from "./draft-labels";
import { HiringStep } from "./hiring-step/HiringStep";
import { PostFooter } from "./PostFooter";
import { ProblemStep } from "./problem-step/ProblemStep";
import { STEP_INDEXES, STEPS } from "./steps";
import { useBackToPreviousStep } from "./useBackToPreviousStep";
import { useDraftForm } from "./useDraftForm";
import { useDraftSubmission } from "./useDraftSubmission";

interface DraftEditorProps {
  initialDraft: PostJobDraft;
  isRestored: boolean;
  onDiscard: () => void;
}

export function DraftEditor({
  initialDraft,
  isRestored,
  onDiscard,
}: DraftEditorProps): ReactElement {
  const draftForm = useDraftForm(initialDraft);
  const { form, draft, isSaved, goToNextStep } = draftForm;
  const { stepIndex, values } = draft;

  const uploads = usePhotoUploads(
    getFileNames(draft.photos),
    saveUploadedPhoto,
  );
  const submission = useDraftSubmission(draftForm);
  const discardSheet = useSheet();
  useBackToPreviousStep(draftForm, submission.isSubmitting);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Post Job"
          subtitle={formatStepSubtitle(stepIndex, values)}
          leading={stepIndex === STEP_INDEXES.aircraft ? "close" : "back"}
          trailing={
            isSaved &&
            !submission.isSubmitting && (
              <IconButton
                icon="trash-outline"
                label="Discard draft"
                color="secondary"
                onPress={discardSheet.openSheet}
              />
            )
          }
        />
      }
      footer={
        stepIndex === STEP_INDEXES.hiring ? (
          <PostFooter
            values={values}
            submission={submission}
            isUploading={uploads.isUploading}
          />
        ) : (
          <Button label="Next" onPress={goToNextStep} />
        )
      }
    >
      <ScrollContent key={stepIndex}>
        <View style={styles.progress}>
          <StepProgress
            labels={STEPS.map((step) => step.label)}
            currentIndex={stepIndex}
          />
        </View>
        {isRestored && stepIndex === initialDraft.stepIndex && (
          <Banner
            tone="info"
            icon="document-text-outline"
            action={{ label: "Start over", onPress: discardSheet.openSheet }}
          >
            Draft restored
          </Banner>
        )}
        {stepIndex === STEP_INDEXES.aircraft && (
          <AircraftStep form={form} values={values} />
        )}
        {stepIndex === STEP_INDEXES.problem && (
          <ProblemStep
            draftForm={draftForm}
            uploads={uploads}
            photoError={submission.photoError}
          />
        )}
        {stepIndex === STEP_INDEXES.hiring && (
          <HiringStep form={form} values={values} />
        )}
      </ScrollContent>

      <ConfirmSheet
        {...discardSheet.sheetProps}
        title="Discard this draft?"
        message="What you entered and the photos you added will be removed."
        confirmLabel="Discard"
        dismissLabel="Keep editing"
        isDestructive
        onConfirm={onDiscard}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { paddingBottom: spacing.sm } });
