import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { StatementEntry, UserRole } from "../../../api/generated";
import { ListRow, Text } from "../../../components/ui";
import { formatCents } from "../../../utils/money";
import { joinDetails } from "../../../utils/text";
import { formatDate } from "../../../utils/time";
import { getStatementFigures } from "./statement-figures";

interface EntryRowProps {
  entry: StatementEntry;
  userRole: UserRole;
}

export function EntryRow({ entry, userRole }: EntryRowProps): ReactElement {
  const navigation = useNavigation();
  const { jobId, invoiceNumber } = entry;
  const isRefund = entry.type === "refund";
  const { amountCents } = getStatementFigures(entry.amounts, userRole).headline;

  return (
    <ListRow
      icon={isRefund ? "arrow-undo-outline" : "document-text-outline"}
      tone="secondary"
      title={joinDetails(entry.tailNumber, entry.airportCode)}
      subtitle={joinDetails(
        formatDate(entry.date),
        isRefund ? `Refund on #${invoiceNumber}` : `Invoice ${invoiceNumber}`,
      )}
      detail={
        <Text
          variant="bodyStrong"
          color={isRefund && userRole === "operator" ? "success" : "primary"}
        >
          {formatCents(amountCents)}
        </Text>
      }
      onPress={() => navigation.navigate("JobSummary", { jobId })}
    />
  );
}
