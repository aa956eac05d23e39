import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import type { Aircraft } from "../../../api/generated";
import {
  Card,
  CardInset,
  Icon,
  ListRow,
  Row,
  Text,
} from "../../../components/ui";
import { formatCents } from "../../../utils/money";
import { formatCount } from "../../../utils/text";

export const AircraftCard = memo(function AircraftCard({
  aircraft,
}: {
  aircraft: Aircraft;
}): ReactElement {
  const navigation = useNavigation();

  return (
    <Card
      onPress={() =>
        navigation.navigate("AircraftDetail", { aircraftId: aircraft.id })
      }
    >
      <ListRow
        icon="airplane"
        tone="accent"
        title={aircraft.tailNumber}
        subtitle={aircraft.aircraftType ?? undefined}
        trailing={<Icon name="chevron-forward" size={18} color="secondary" />}
      />
      <CardInset>
        <Row justify="space-between" wrap>
          <Text variant="small" color="secondary">
            {aircraft.jobCount === 0
              ? "No jobs yet"
              : formatCount(aircraft.jobCount, "job")}
          </Text>
          {aircraft.spentCents > 0 && (
            <Text variant="smallStrong">
              {formatCents(aircraft.spentCents)} spent
            </Text>
          )}
        </Row>
      </CardInset>
    </Card>
  );
});
