import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Controller, FormProvider, useForm } from "react-hook-form";
import { z } from "zod";
import type {
  Airport,
  MechanicProfile,
  UpdateMechanicProfileRequest,
} from "../../../../api/generated";
import { useUpdateMechanicProfile } from "../../../../api/mechanic-profile";
import { AirportField } from "../../../../components/airport/AirportField";
import { pickEditedFields } from "../../../../components/form/edited-fields";
import { useFormSubmission } from "../../../../components/form/useFormSubmission";
import {
  RadiusField,
  radiusSchema,
} from "../../../../components/mechanic/RadiusField";
import { PhotoField } from "../../../../components/photo/PhotoField";
import { useCurrentUser } from "../../../../session/current-user";
import {
  ACCOUNT_FIELDS_BY_API_NAME,
  AccountFields,
  accountFormSchema,
  getAccountFormValues,
} from "./AccountFields";
import { CertificateLink } from "./CertificateLink";
import { ProfileFormLayout } from "./ProfileFormLayout";
import { useSaveAccountFields } from "./useSaveAccountFields";

const mechanicFormSchema = accountFormSchema.extend({
  profilePhotoKey: z.string().nullable(),
  airport: z.custom<Airport>(),
  radiusNm: radiusSchema,
});

function getProfileFields({
  profilePhotoKey,
  airport,
  radiusNm,
}: Pick<
  MechanicProfile,
  "profilePhotoKey" | "airport" | "radiusNm"
>): UpdateMechanicProfileRequest {
  return { profilePhotoKey, baseAirport: airport.icao, radiusNm };
}

export function MechanicProfileForm({
  profile,
}: {
  profile: MechanicProfile;
}): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const saveAccountFields = useSaveAccountFields();
  const updateProfile = useUpdateMechanicProfile();
  const [initialProfile] = useState(profile);
  const [isPhotoPending, setIsPhotoPending] = useState(false);

  const form = useForm({
    resolver: zodResolver(mechanicFormSchema),
    defaultValues: {
      ...getAccountFormValues(user),
      profilePhotoKey: profile.profilePhotoKey,
      airport: profile.airport,
      radiusNm: String(profile.radiusNm),
    },
  });
  const { isDirty } = form.formState;

  async function saveProfile(
    values: z.output<typeof mechanicFormSchema>,
  ): Promise<void> {
    await saveAccountFields(values);
    await updateProfile.mutateAsync(
      pickEditedFields(
        getProfileFields(initialProfile),
        getProfileFields(values),
      ),
    );
    navigation.goBack();
  }

  const submission = useFormSubmission(form, saveProfile, {
    ...ACCOUNT_FIELDS_BY_API_NAME,
    profilePhotoKey: "profilePhotoKey",
    baseAirport: "airport",
    radiusNm: "radiusNm",
  });

  return (
    <FormProvider {...form}>
      <ProfileFormLayout
        submission={submission}
        isDirty={isDirty}
        isPhotoPending={isPhotoPending}
      >
        <Controller
          control={form.control}
          name="profilePhotoKey"
          render={({ field, fieldState }) => (
            <PhotoField
              label="Profile photo"
              hint="Shows operators who is coming"
              icon="person-outline"
              camera="front_camera"
              value={field.value}
              onChange={field.onChange}
              onPendingChange={setIsPhotoPending}
              error={fieldState.error?.message}
            />
          )}
        />
        <AccountFields />
        <Controller
          control={form.control}
          name="airport"
          render={({ field, fieldState }) => (
            <AirportField
              label="Base airport"
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <RadiusField control={form.control} name="radiusNm" />
        <CertificateLink profile={profile} />
      </ProfileFormLayout>
    </FormProvider>
  );
}
