import type { ReactElement } from "react";
import { useDeletionPreview } from "../../../api/account";
import { useDeleteAccount } from "../../../session/auth";
import { isRefusal } from "../../../api/errors";
import { UnsentItemsWarning } from "../../../components/account/UnsentItemsWarning";
import {
  QueryFallbackScreen,
  RequestErrorBanner,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { Button, ConfirmSheet, SkeletonRows } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { DeletionBlockerCard } from "./deletion/DeletionBlockerCard";
import { DeletionEffects } from "./deletion/DeletionEffects";

export function DeleteAccountScreen(): ReactElement {
  const preview = useDeletionPreview();
  const deleteAccount = useDeleteAccount();
  const confirmationSheet = useSheet();
  const header = (
    <ScreenHeader title="Delete account" subtitle="This cannot be undone" />
  );

  if (!preview.data) {
    return (
      <QueryFallbackScreen
        header={header}
        query={preview}
        skeleton={<SkeletonRows rowCount={4} />}
      />
    );
  }

  const { blockers } = preview.data;
  const isRefusalOutdated =
    isRefusal(deleteAccount.error) &&
    blockers.length === 0 &&
    preview.dataUpdatedAt > deleteAccount.submittedAt;

  function requestConfirmation(): void {
    deleteAccount.reset();
    confirmationSheet.openSheet();
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Delete account"
          variant="destructive"
          disabled={blockers.length > 0}
          onPress={requestConfirmation}
        />
      }
    >
      <ScrollContent onRefresh={preview.refetch}>
        {blockers.map((blocker) => (
          <DeletionBlockerCard key={blocker.code} blocker={blocker} />
        ))}
        <DeletionEffects preview={preview.data} />
      </ScrollContent>

      <ConfirmSheet
        {...confirmationSheet.sheetProps}
        title="Delete your account?"
        message="You are signed out on every phone, and nothing can be restored. You can sign up again with the same email."
        confirmLabel="Delete for good"
        dismissLabel="Keep my account"
        isDestructive
        isBusy={deleteAccount.isPending}
        onConfirm={deleteAccount.mutate}
      >
        <UnsentItemsWarning />
        <RequestErrorBanner
          error={isRefusalOutdated ? null : deleteAccount.error}
          onRetry={deleteAccount.mutate}
        />
      </ConfirmSheet>
    </Screen>
  );
}
