import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { DispatchMechanic } from "../../../api/generated";
import {
  CardInset,
  HighlightedCard,
  ListRow,
  Text,
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/routes";
import { MECHANIC_STATUS_APPEARANCE } from "../common/mechanic-status";

export function DuplicateCertificateWarning({
  duplicate,
}: {
  duplicate: DispatchMechanic["duplicateCertificate"];
}): ReactElement | null {
  const navigation =
    useNavigation<ScreenProps<"ApplicationReview">["navigation"]>();

  if (duplicate === null) {
    return null;
  }

  return (
    <HighlightedCard tone="danger">
      <ListRow
        icon="warning-outline"
        tone="danger"
        title="Duplicate certificate"
        subtitle="Another account has used this number."
      />
      {duplicate.isRetained && (
        <Text variant="small">
          A mechanic with this number deleted their account while suspended.
        </Text>
      )}
      {duplicate.mechanics.map(({ userId, legalName, status }) => (
        <CardInset key={userId}>
          <ListRow
            title={legalName}
            subtitle={MECHANIC_STATUS_APPEARANCE[status].label}
            onPress={() =>
              navigation.push("ApplicationReview", { mechanicId: userId })
            }
          />
        </CardInset>
      ))}
    </HighlightedCard>
  );
}
