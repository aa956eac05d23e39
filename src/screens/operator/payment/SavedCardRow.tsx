import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Job, SavedCard } from "../../../api/generated";
import { Card, ListRow, TextButton } from "../../../components/ui";
import { describeAutomaticCharge, formatCardName } from "./card-labels";

export function SavedCardRow({
  job,
  card,
}: {
  job: Job;
  card: SavedCard;
}): ReactElement {
  const navigation = useNavigation();

  return (
    <Card>
      <ListRow
        icon="card-outline"
        tone={job.automaticCharge?.status === "declined" ? "danger" : "info"}
        title={formatCardName(card)}
        subtitle={describeAutomaticCharge(job)}
        detail={
          <TextButton
            label="Change"
            accessibilityLabel="Change the card on file"
            onPress={() => navigation.navigate("CardOnFile")}
          />
        }
      />
    </Card>
  );
}
