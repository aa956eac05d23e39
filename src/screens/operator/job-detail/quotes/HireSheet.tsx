import type { ReactElement } from "react";
import type { JobQuote } from "../../../../api/generated";
import { useHireQuote } from "../../../../api/job-quotes";
import { PriceBreakdown } from "../../../../components/job/PriceBreakdown";
import { MechanicIdentity } from "../../../../components/mechanic/MechanicIdentity";
import {
  Banner,
  Button,
  Divider,
  Sheet,
  Text,
  ValueRow,
} from "../../../../components/ui";
import { formatCents } from "../../../../utils/money";
import { formatAirportDateTime } from "../../../../utils/time";
import { BillErrorBanner } from "../../payment/BillErrorBanner";

interface HireSheetProps {
  quote: JobQuote;
  isOverdue: boolean;
  isWithdrawn: boolean;
  timeZone: string;
  isOpen: boolean;
  onClose: () => void;
}

export function HireSheet({
  quote,
  isOverdue,
  isWithdrawn,
  timeZone,
  ...sheetProps
}: HireSheetProps): ReactElement {
  const hireQuote = useHireQuote(quote.jobId);

  function submitHire(): void {
    hireQuote.mutate({ quoteId: quote.id });
  }

  if (isWithdrawn) {
    return (
      <Sheet title="Quote withdrawn" {...sheetProps}>
        <MechanicIdentity mechanic={quote.mechanic} />
        <Banner tone="emphasis" icon="alert-circle-outline">
          Nobody was hired. If the mechanic revised the quote, the new one is in
          your list.
        </Banner>
        <Button label="Back to quotes" onPress={sheetProps.onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet title="Hire this mechanic?" {...sheetProps}>
      <MechanicIdentity mechanic={quote.mechanic} />
      <ValueRow
        label={isOverdue ? "Quoted arrival" : "Arrives"}
        value={formatAirportDateTime(quote.etaAt, timeZone)}
      />
      {isOverdue && (
        <Banner tone="emphasis" icon="time-outline">
          That time has passed. After you hire, agree on a new one in Chat.
        </Banner>
      )}
      <Divider />
      <PriceBreakdown price={quote.price} />
      <BillErrorBanner
        onOpenBill={() => {
          hireQuote.reset();
          sheetProps.onClose();
        }}
        error={hireQuote.error}
        onRetry={submitHire}
      />
      <Button
        label={`Hire for ${formatCents(quote.price.totalCents)}`}
        isBusy={hireQuote.isPending}
        onPress={submitHire}
      />
      <Text variant="small" color="secondary" align="center">
        You pay when the work is done. The price changes only if you approve.
      </Text>
    </Sheet>
  );
}
