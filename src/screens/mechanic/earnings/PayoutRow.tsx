import { useRecyclingState } from "@shopify/flash-list";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Payout } from "../../../api/generated";
import {
  Column,
  Icon,
  ListRow,
  StatusBadge,
  Text,
  Touchable,
  type IconName,
} from "../../../components/ui";
import { formatCents } from "../../../utils/money";
import { JobEarningList } from "./JobEarningList";
import { formatPayoutDate, getPayoutBadge } from "../common/payout-labels";

function PayoutHeading({
  payout,
  icon,
}: {
  payout: Payout;
  icon?: IconName;
}): ReactElement {
  return (
    <ListRow
      title={formatCents(payout.amountCents)}
      subtitle={formatPayoutDate(payout.scheduledFor)}
      detail={<StatusBadge {...getPayoutBadge(payout)} />}
      trailing={icon && <Icon name={icon} size={18} color="secondary" />}
    />
  );
}

export const PayoutRow = memo(function PayoutRow({
  payout,
}: {
  payout: Payout;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useRecyclingState(
    payout.status === "scheduled",
    [payout.id],
  );

  if (payout.status === "failed") {
    return (
      <Column gap="xs">
        <PayoutHeading payout={payout} />
        <Text variant="small" color="secondary">
          {payout.failureReason === "returned"
            ? "Returned by your bank."
            : "Not delivered."}{" "}
          The money went back to your earnings.
        </Text>
      </Column>
    );
  }

  return (
    <Column gap="xs">
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.heading}
      >
        <PayoutHeading
          payout={payout}
          icon={isExpanded ? "chevron-up" : "chevron-down"}
        />
      </Touchable>
      {isExpanded && <JobEarningList jobs={payout.jobs} />}
    </Column>
  );
});

const styles = StyleSheet.create({ heading: { justifyContent: "center" } });
