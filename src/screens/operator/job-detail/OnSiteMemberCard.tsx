import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { useChangeOnSiteMember } from "../../../api/team";
import { RequestErrorBanner } from "../../../components/screen";
import { isActionRestricted } from "../../../components/team/describe-manager-wait";
import { OnSiteMemberSheet } from "../../../components/team/OnSiteMemberSheet";
import { Card, ListRow, TextButton } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { useCurrentUser } from "../../../session/current-user";

function describeContact(job: Job, isViewer: boolean): string {
  if (job.contactPhone === null) {
    return "No phone number for the mechanic to call";
  }

  return `The mechanic will call ${isViewer ? "you" : "them"}`;
}

/** For a team's job, until the work is done. */
export function OnSiteMemberCard({ job }: { job: Job }): ReactElement | null {
  const { id: viewerId } = useCurrentUser();
  const changeMember = useChangeOnSiteMember(job.id);
  const { openSheet, sheetProps } = useSheet();
  const canChange = job.allowedActions.includes("change_on_site_member");

  if (
    !job.team ||
    !(canChange || isActionRestricted(job, "change_on_site_member"))
  ) {
    return null;
  }

  const { onSiteUserId } = job.team;
  const isViewer = onSiteUserId === viewerId;
  const name = isViewer ? "you" : (job.contactName ?? job.operatorName);

  function selectMember(userId: string): void {
    if (!changeMember.isPending) {
      changeMember.mutate(userId, { onSuccess: sheetProps.onClose });
    }
  }

  return (
    <Card>
      <ListRow
        icon="person-outline"
        tone="info"
        title={`At the aircraft: ${name}`}
        subtitle={describeContact(job, isViewer)}
        detail={
          canChange && (
            <TextButton
              label="Change"
              accessibilityLabel="Change who is at the aircraft"
              onPress={openSheet}
            />
          )
        }
      />
      <OnSiteMemberSheet
        {...sheetProps}
        selectedUserId={
          changeMember.isPending ? changeMember.variables : onSiteUserId
        }
        onSelect={selectMember}
      >
        {changeMember.isError && (
          <RequestErrorBanner
            error={changeMember.error}
            onRetry={() => selectMember(changeMember.variables)}
          />
        )}
      </OnSiteMemberSheet>
    </Card>
  );
}
