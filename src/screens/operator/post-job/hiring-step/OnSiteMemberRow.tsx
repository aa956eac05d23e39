import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useAccount } from "../../../../api/team";
import { OnSiteMemberSheet } from "../../../../components/team/OnSiteMemberSheet";
import { ListRow } from "../../../../components/ui";
import { useSheet } from "../../../../hooks/useSheet";
import { useCurrentUser } from "../../../../session/current-user";
import type { FormSectionProps } from "../post-job-schema";

export function OnSiteMemberRow({
  form,
}: Pick<FormSectionProps, "form">): ReactElement {
  const { id: viewerId } = useCurrentUser();
  const { openSheet, sheetProps } = useSheet();
  const { field } = useController({
    control: form.control,
    name: "onSiteUserId",
  });
  const selectedUserId = field.value ?? viewerId;
  const member = useAccount().data?.members.find(
    ({ userId }) => userId === selectedUserId,
  );

  function selectMember(userId: string): void {
    field.onChange(userId);
    sheetProps.onClose();
  }

  return (
    <>
      <ListRow
        icon="person-outline"
        title="At the aircraft"
        subtitle={
          selectedUserId === viewerId
            ? "You"
            : (member?.displayName ?? "Choose a person")
        }
        onPress={openSheet}
      />
      <OnSiteMemberSheet
        {...sheetProps}
        selectedUserId={selectedUserId}
        onSelect={selectMember}
      />
    </>
  );
}
