import { useState, type ReactElement } from "react";
import type { Member } from "../../../api/generated";
import { useChangeTeamRole, useRemoveMember } from "../../../api/team";
import { RequestErrorBanner } from "../../../components/screen";
import { TeamRolePicker } from "../../../components/team/TeamRolePicker";
import { Button, Sheet, Text } from "../../../components/ui";
import { useCurrentUser } from "../../../session/current-user";

interface MemberSheetProps {
  member: Member;
  onClose: () => void;
}

function RemovalConfirmation({
  member,
  onClose,
}: MemberSheetProps): ReactElement {
  const removeMember = useRemoveMember(member.userId);

  function submitRemoval(): void {
    removeMember.mutate(undefined, { onSuccess: onClose });
  }

  return (
    <>
      <Text color="secondary">
        They lose your jobs, aircraft and chats at once. The jobs that they
        posted stay with the team.
      </Text>
      <RequestErrorBanner error={removeMember.error} onRetry={submitRemoval} />
      <Button
        label="Remove"
        variant="destructive"
        isBusy={removeMember.isPending}
        onPress={submitRemoval}
      />
      <Button label="Keep on team" variant="secondary" onPress={onClose} />
    </>
  );
}

function RoleForm({ member, onClose }: MemberSheetProps): ReactElement {
  const changeRole = useChangeTeamRole(member.userId);
  const [selectedRole, setSelectedRole] = useState(member.teamRole);

  function submitRole(): void {
    changeRole.mutate(selectedRole, { onSuccess: onClose });
  }

  return (
    <>
      <Text color="secondary" numberOfLines={1}>
        {member.email}
      </Text>
      <TeamRolePicker selectedRole={selectedRole} onSelect={setSelectedRole} />
      <RequestErrorBanner error={changeRole.error} onRetry={submitRole} />
      <Button
        label="Change role"
        disabled={selectedRole === member.teamRole}
        isBusy={changeRole.isPending}
        onPress={submitRole}
      />
    </>
  );
}

/** One sheet holds both steps, because iOS cannot present a second while the first is closing. */
export function MemberSheet(props: MemberSheetProps): ReactElement {
  const { member, onClose } = props;
  const isViewer = useCurrentUser().id === member.userId;
  const [isRemoving, setIsRemoving] = useState(false);

  return (
    <Sheet
      isOpen
      title={isRemoving ? `Remove ${member.displayName}?` : member.displayName}
      onClose={onClose}
    >
      {isRemoving ? (
        <RemovalConfirmation {...props} />
      ) : (
        <RoleForm {...props} />
      )}
      {!isRemoving && !isViewer && (
        <Button
          label="Remove from team"
          variant="destructive"
          onPress={() => setIsRemoving(true)}
        />
      )}
    </Sheet>
  );
}
