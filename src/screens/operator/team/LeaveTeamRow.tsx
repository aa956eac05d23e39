import type { ReactElement } from "react";
import { useRemoveMember } from "../../../api/team";
import { UnsentItemsWarning } from "../../../components/account/UnsentItemsWarning";
import { RequestErrorBanner } from "../../../components/screen";
import { ConfirmSheet, ListRow } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { useCurrentUser } from "../../../session/current-user";

export function LeaveTeamRow(): ReactElement {
  const leaveTeam = useRemoveMember(useCurrentUser().id);
  const { openSheet, sheetProps } = useSheet();

  function requestConfirmation(): void {
    leaveTeam.reset();
    openSheet();
  }

  return (
    <>
      <ListRow
        icon="exit-outline"
        tone="danger"
        title="Leave team"
        titleColor="danger"
        onPress={requestConfirmation}
      />
      <ConfirmSheet
        {...sheetProps}
        title="Leave this team?"
        message="You lose its jobs, aircraft and chats, and need a new invitation to return."
        confirmLabel="Leave"
        dismissLabel="Stay"
        isDestructive
        isBusy={leaveTeam.isPending}
        onConfirm={leaveTeam.mutate}
      >
        <UnsentItemsWarning />
        <RequestErrorBanner
          error={leaveTeam.error}
          onRetry={leaveTeam.mutate}
        />
      </ConfirmSheet>
    </>
  );
}
