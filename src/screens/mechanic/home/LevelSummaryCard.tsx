import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { MechanicProfile } from "../../../api/generated";
import { LEVEL_LABELS } from "../../../components/mechanic/mechanic-labels";
import { Card, Icon, Row, StatusBadge, Text } from "../../../components/ui";
import { useCurrentUser } from "../../../session/current-user";
import { LEVEL_ICONS } from "../common/level-labels";
import { LevelProgressMeters } from "../common/LevelProgressMeters";

export function LevelSummaryCard({
  profile,
}: {
  profile: MechanicProfile;
}): ReactElement {
  const { isPaymentDirect } = useCurrentUser();
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate("Levels")}>
      <Row gap="sm">
        <Row gap="sm" fill wrap>
          <StatusBadge
            label={LEVEL_LABELS[profile.level]}
            icon={LEVEL_ICONS[profile.level]}
            tone="accent"
          />
          <Text variant="small" color="secondary">
            {isPaymentDirect ? "No fee" : `${profile.feePercent}% fee`}
          </Text>
        </Row>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Row>
      <LevelProgressMeters profile={profile} />
    </Card>
  );
}
