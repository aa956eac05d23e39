import type { ReactElement, ReactNode } from "react";
import { DiscardChangesSheet } from "../../../../components/form/DiscardChangesSheet";
import type { useFormSubmission } from "../../../../components/form/useFormSubmission";
import {
  RequestErrorBanner,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../../components/screen";
import { Button, Column } from "../../../../components/ui";
import { useCurrentUser } from "../../../../session/current-user";

interface ProfileFormLayoutProps {
  submission: ReturnType<typeof useFormSubmission>;
  isDirty: boolean;
  isPhotoPending?: boolean;
  children: ReactNode;
}

export function ProfileFormLayout({
  submission: { submitForm, isSubmitting, submitError },
  isDirty,
  isPhotoPending = false,
  children,
}: ProfileFormLayoutProps): ReactElement {
  const { email } = useCurrentUser();

  return (
    <Screen
      header={
        <ScreenHeader title="Edit profile" subtitle={email ?? undefined} />
      }
      footer={
        <>
          <RequestErrorBanner error={submitError} onRetry={submitForm} />
          <Button
            label={isPhotoPending ? "Waiting for the photo" : "Save"}
            disabled={isPhotoPending}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <Column gap="lg">{children}</Column>
      </ScrollContent>
      <DiscardChangesSheet
        hasUnsavedChanges={(isDirty || isPhotoPending) && !isSubmitting}
      />
    </Screen>
  );
}
