import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ROLE_LABELS } from "../../../components/account/role-labels";
import { ProfileAvatar } from "../../../components/photo/ProfileAvatar";
import {
  Button,
  Column,
  HighlightedCard,
  NameText,
  Row,
  StatusBadge,
  Text,
  ValueRow,
  type StatusBadgeProps,
} from "../../../components/ui";
import { useIsCompactWidth } from "../../../hooks/useIsCompactWidth";
import { useCurrentUser } from "../../../session/current-user";
import { formatPhoneNumber } from "../../../utils/text";

const AVATAR_SIZE = 64;

interface AccountCardProps {
  photoKey?: string | null;
  badge?: StatusBadgeProps | null;
}

export function AccountCard({
  photoKey,
  badge,
}: AccountCardProps): ReactElement {
  const navigation = useNavigation();
  const { displayName, role, email, phone } = useCurrentUser();
  const isCompact = useIsCompactWidth();

  return (
    <HighlightedCard tone={role === "dispatcher" ? "danger" : "accent"}>
      <Row gap="lg">
        <ProfileAvatar
          name={displayName}
          photoKey={photoKey}
          size={AVATAR_SIZE}
        />
        <Column gap="xs" fill>
          <NameText
            role="heading"
            variant={isCompact ? "subheading" : "heading"}
          >
            {displayName}
          </NameText>
          <Row gap="sm" wrap>
            {role && <Text color="secondary">{ROLE_LABELS[role]}</Text>}
            {badge && <StatusBadge {...badge} />}
          </Row>
        </Column>
      </Row>
      <Column gap="sm">
        {email !== null && (
          <ValueRow label="Email" value={email} isValueOneLine />
        )}
        <ValueRow
          label="Phone"
          value={phone === null ? "Not added" : formatPhoneNumber(phone)}
          valueColor={phone === null ? "secondary" : "primary"}
        />
      </Column>
      <Button
        label="Edit profile"
        icon="create-outline"
        variant="secondary"
        onPress={() => navigation.navigate("EditProfile")}
      />
    </HighlightedCard>
  );
}
