import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { MechanicExperience } from "../../../api/generated";
import { useUpdateMechanicProfile } from "../../../api/mechanic-profile";
import { DiscardChangesSheet } from "../../../components/form/DiscardChangesSheet";
import { pickEditedFields } from "../../../components/form/edited-fields";
import { FormTextField } from "../../../components/form/FormTextField";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import { TypeBadges } from "../../../components/mechanic/TypeBadges";
import {
  RequestErrorBanner,
  Screen,
  ScrollContent,
} from "../../../components/screen";
import { Button, Column } from "../../../components/ui";
import {
  createExperienceValues,
  experienceSchema,
  splitTypes,
} from "./experience-schema";

const TYPE_INPUT_PROPS = {
  autoCapitalize: "words",
  autoCorrect: false,
} as const;

interface ExperienceFormProps {
  header: ReactElement;
  experience: MechanicExperience;
  onSaved: () => void;
}

export function ExperienceForm({
  header,
  experience,
  onSaved,
}: ExperienceFormProps): ReactElement {
  const updateProfile = useUpdateMechanicProfile();
  const [initialValues] = useState(createExperienceValues(experience));

  const form = useForm({
    resolver: zodResolver(experienceSchema),
    defaultValues: initialValues,
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const [aircraftTypes, engineTypes] = useWatch({
    control,
    name: ["aircraftTypes", "engineTypes"],
  });

  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async () => {
      const editedValues = pickEditedFields(initialValues, form.getValues());
      await updateProfile.mutateAsync(
        experienceSchema.partial().parse(editedValues),
      );
      onSaved();
    },
    { certificatedYear: "certificatedYear", description: "description" },
  );

  return (
    <Screen
      header={header}
      footer={
        <>
          <RequestErrorBanner error={submitError} onRetry={submitForm} />
          <Button label="Save" isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <ScrollContent>
        <Column gap="lg">
          <FormTextField
            control={control}
            name="certificatedYear"
            label="Year certificated"
            placeholder="When you earned your A&P"
            inputMode="numeric"
          />
          <FormTextField
            control={control}
            name="description"
            label="About you"
            placeholder="Where you have worked, and what your van carries"
            multiline
          />
          <Column gap="sm">
            <FormTextField
              {...TYPE_INPUT_PROPS}
              control={control}
              name="aircraftTypes"
              label="Aircraft types"
              placeholder="King Air, PC-12, Citation CJ"
              hint="Separate them with commas. Your quote is marked when the job is one of them."
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus("engineTypes")}
            />
            <TypeBadges types={splitTypes(aircraftTypes)} />
          </Column>
          <Column gap="sm">
            <FormTextField
              {...TYPE_INPUT_PROPS}
              control={control}
              name="engineTypes"
              label="Engine types"
              placeholder="PT6A, FJ44, Lycoming"
              returnKeyType="done"
            />
            <TypeBadges types={splitTypes(engineTypes)} />
          </Column>
        </Column>
      </ScrollContent>
      <DiscardChangesSheet hasUnsavedChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}
