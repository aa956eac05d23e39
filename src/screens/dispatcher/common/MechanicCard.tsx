import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { MechanicListItem } from "../../../api/generated";
import { ProfileAvatar } from "../../../components/photo/ProfileAvatar";
import {
  Card,
  Icon,
  ListRow,
  Row,
  StatusBadge,
  Text,
  type StatusBadgeProps,
} from "../../../components/ui";
import { joinDetails } from "../../../utils/text";

interface MechanicCardProps {
  mechanic: MechanicListItem;
  badge: StatusBadgeProps;
  detail: string;
}

/** Shows no ID image, because the audit log records every view of one. */
export function MechanicCard({
  mechanic,
  badge,
  detail,
}: MechanicCardProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Card
      onPress={() =>
        navigation.navigate("ApplicationReview", {
          mechanicId: mechanic.userId,
        })
      }
    >
      <ListRow
        leading={
          <ProfileAvatar
            name={mechanic.displayName}
            photoKey={mechanic.profilePhotoKey}
          />
        }
        title={mechanic.displayName}
        subtitle={joinDetails(
          `A&P ${mechanic.certNumber}`,
          mechanic.airport.displayCode,
        )}
        trailing={<Icon name="chevron-forward" size={18} color="secondary" />}
      />
      <Row gap="sm" justify="space-between" wrap>
        <StatusBadge {...badge} />
        <Text variant="small" color="secondary" style={styles.detail}>
          {detail}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ detail: { flexShrink: 1 } });
