import { useMutation } from "@tanstack/react-query";
import { useEffect, type ReactElement } from "react";
import type { User } from "../../../api/generated";
import { hasPermission } from "../../../api/permissions";
import { confirmMembership, type Membership } from "../../../api/session-store";
import {
  RequestErrorBanner,
  Screen,
  ScrollContent,
} from "../../../components/screen";
import { TeamRoleRow } from "../../../components/team/TeamRoleRow";
import { Button, Card, StateMessage } from "../../../components/ui";
import { useDeviceAdapters } from "../../../device/device-adapters";
import { useCurrentUser } from "../../../session/current-user";
import { eraseFormerMembershipData } from "../../../session/membership-change";

function describeChange(
  user: User,
  formerMembership: Membership,
): { title: string; message: string } {
  if (user.accountId === formerMembership.accountId) {
    return {
      title: "Your role changed",
      message: hasPermission(user, "request_work")
        ? "You still see all of your team's jobs and aircraft."
        : "You still see your team's jobs and aircraft. Chats, drafts and anything unsent were removed from this phone.",
    };
  }

  return user.hasTeam
    ? {
        title: "You joined the team",
        message: "You now see its jobs and aircraft.",
      }
    : {
        title: "You are no longer on the team",
        message:
          "Its jobs, chats and anything unsent were removed from this phone. You can still post jobs of your own.",
      };
}

/** Replaces every other screen when the user's account or team role has changed, and erases what they showed. */
export function MembershipChangeScreen({
  formerMembership,
}: {
  formerMembership: Membership;
}): ReactElement {
  const user = useCurrentUser();
  const deviceAdapters = useDeviceAdapters();
  const { mutate: eraseData, ...erasure } = useMutation({
    mutationFn: () =>
      eraseFormerMembershipData(deviceAdapters, user, formerMembership),
  });

  useEffect(() => eraseData(), [eraseData, user.accountId, user.teamRole]);

  return (
    <Screen
      header={null}
      footer={
        <>
          <RequestErrorBanner error={erasure.error} onRetry={eraseData} />
          <Button
            label="Continue"
            isBusy={erasure.isPending}
            disabled={erasure.isError}
            onPress={confirmMembership}
          />
        </>
      }
    >
      <ScrollContent>
        <StateMessage
          icon="people-outline"
          {...describeChange(user, formerMembership)}
        />
        {user.hasTeam && user.teamRole && (
          <Card>
            <TeamRoleRow teamRole={user.teamRole} />
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
}
