import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { EarningsBreakdown } from "../../../components/job/PriceBreakdown";
import { QuoteNote } from "../../../components/job/QuoteNote";
import { Button, Card, SectionLabel } from "../../../components/ui";

export function EarningsCard({ job }: { job: Job }): ReactElement | null {
  const navigation = useNavigation();

  if (job.price === null || job.status === "cancelled") {
    return null;
  }

  return (
    <Card>
      <SectionLabel>Your pay</SectionLabel>
      <EarningsBreakdown price={job.price} earnings={job.earnings} />
      <QuoteNote note={job.quoteNote} />
      {job.status === "paid" && (
        <Button
          label="View earnings"
          icon="wallet-outline"
          variant="secondary"
          onPress={() =>
            navigation.navigate("Drawer", { screen: "Earnings" }, { pop: true })
          }
        />
      )}
    </Card>
  );
}
