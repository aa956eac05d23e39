import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Refund } from "../../../api/generated";
import { ListRow, RowGroup, SectionLabel, Text } from "../../../components/ui";
import { formatCents, formatDeduction } from "../../../utils/money";
import { joinDetails } from "../../../utils/text";
import { formatDate } from "../../../utils/time";

function RefundRow({ refund }: { refund: Refund }): ReactElement {
  const navigation = useNavigation();
  const { jobId, amountCents, mechanicShareCents, shareBorneBy } = refund;
  const deductedCents = shareBorneBy === "mechanic" && mechanicShareCents;

  return (
    <ListRow
      title={joinDetails(refund.tailNumber, formatDate(refund.createdAt))}
      subtitle={joinDetails(
        `${formatCents(amountCents)} refunded`,
        shareBorneBy === "platform" && "Rampside covers your share",
      )}
      detail={
        deductedCents ? (
          <Text variant="bodyStrong">{formatDeduction(deductedCents)}</Text>
        ) : null
      }
      onPress={() => navigation.navigate("JobSummary", { jobId })}
    />
  );
}

/** What each refund took from the mechanic's earnings. Renders nothing for no refunds. */
export function RecentRefunds({
  refunds,
}: {
  refunds: Refund[];
}): ReactElement | null {
  if (refunds.length === 0) {
    return null;
  }

  return (
    <>
      <SectionLabel>Refunds</SectionLabel>
      <RowGroup>
        {refunds.map((refund) => (
          <RefundRow key={refund.id} refund={refund} />
        ))}
      </RowGroup>
    </>
  );
}
