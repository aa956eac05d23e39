import type { ReactElement } from "react";
import { useAccount } from "../../api/team";
import { useCurrentUser } from "../../session/current-user";
import { formatPhoneNumber, joinDetails } from "../../utils/text";
import { QueryFallback } from "../screen";
import {
  Column,
  OptionCard,
  Sheet,
  SkeletonRows,
  Text,
  type SheetProps,
} from "../ui";
import { formatMemberName, TEAM_ROLE_APPEARANCE } from "./team-roles";

interface OnSiteMemberSheetProps extends Omit<SheetProps, "title"> {
  selectedUserId: string;
  onSelect: (userId: string) => void;
}

export function OnSiteMemberSheet({
  selectedUserId,
  onSelect,
  children,
  ...sheetProps
}: OnSiteMemberSheetProps): ReactElement {
  const { id: viewerId } = useCurrentUser();
  const accountQuery = useAccount();
  const members = accountQuery.data?.members.filter(
    ({ teamRole }) => teamRole !== "billing",
  );

  return (
    <Sheet {...sheetProps} title="Who is at the aircraft?">
      <Text color="secondary">
        The mechanic gets this person’s number, and they get the job’s updates.
      </Text>
      {children}
      {members ? (
        <Column gap="sm" role="radiogroup" aria-label="At the aircraft">
          {members.map((member) => (
            <OptionCard
              key={member.userId}
              title={formatMemberName(member, viewerId)}
              subtitle={joinDetails(
                TEAM_ROLE_APPEARANCE[member.teamRole].label,
                member.phone === null
                  ? "No phone number"
                  : formatPhoneNumber(member.phone),
              )}
              isSelected={member.userId === selectedUserId}
              onSelect={() => onSelect(member.userId)}
            />
          ))}
        </Column>
      ) : (
        <QueryFallback query={accountQuery} skeleton={<SkeletonRows />} />
      )}
    </Sheet>
  );
}
