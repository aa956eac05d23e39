import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Controller, FormProvider, useForm } from "react-hook-form";
import { z } from "zod";
import { useUpdateAccount } from "../../../../api/account";
import type { Airport, MechanicProfile } from "../../../../api/generated";
import { useUpdateMechanicProfile } from "../../../../api/mechanic-profile";
import { AirportField } from "../../../../components/airport/AirportField";
import { useFormSubmission } from "../../../../components/form/useFormSubmission";
import { QUALIFICATIONS } from "../../../../components/mechanic/mechanic-labels";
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
import { QualificationsField } from "./QualificationsField";

const mechanicFormSchema = accountFormSchema.extend({
  profilePhotoKey: z.string().nullable(),
  airport: z.custom<Airport>(),
  radiusNm: radiusSchema,
  qualifications: z.array(z.enum(QUALIFICATIONS)),
});

export function MechanicProfileForm({
  profile,
}: {
  profile: MechanicProfile;
}): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const updateAccount = useUpdateAccount();
  const updateProfile = useUpdateMechanicProfile();
  const [isPhotoPending, setIsPhotoPending] = useState(false);

  const form = useForm({
    resolver: zodResolver(mechanicFormSchema),
    defaultValues: {
      ...getAccountFormValues(user),
      profilePhotoKey: profile.profilePhotoKey,
      airport: profile.airport,
      radiusNm: String(profile.radiusNm),
      qualifications: profile.qualifications,
    },
  });
  const { isDirty, dirtyFields } = form.formState;

  async function saveProfile(
    values: z.output<typeof mechanicFormSchema>,
  ): Promise<void> {
    await updateAccount.mutateAsync({
      displayName: values.displayName,
      phone: values.phone,
    });
    await updateProfile.mutateAsync({
      profilePhotoKey: values.profilePhotoKey,
      baseAirport: values.airport.icao,
      radiusNm: values.radiusNm,
      // An unchanged list could declare again a qualification that dispatch has just rejected.
      qualifications: dirtyFields.qualifications
        ? values.qualifications
        : undefined,
    });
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
        <Controller
          control={form.control}
          name="qualifications"
          render={({ field }) => (
            <QualificationsField
              profile={profile}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <CertificateLink profile={profile} />
      </ProfileFormLayout>
    </FormProvider>
  );
}
