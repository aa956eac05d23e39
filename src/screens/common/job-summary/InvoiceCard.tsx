import type { ReactElement } from "react";
import type { JobSummary } from "../../../api/generated";
import { PurchaseOrderField } from "../../../components/job/PurchaseOrderField";
import { Card, ListRow, ValueRow } from "../../../components/ui";
import { useCurrentUser } from "../../../session/current-user";

/** What the PDF prints as an invoice. Renders nothing until the job is paid. */
export function InvoiceCard({
  summary,
}: {
  summary: JobSummary;
}): ReactElement | null {
  const { permissions } = useCurrentUser();
  const { jobId, payment, operatorName, billingAddress, purchaseOrder } =
    summary;
  if (!payment?.invoiceNumber) {
    return null;
  }

  return (
    <Card>
      <ListRow
        icon="document-text-outline"
        tone="secondary"
        title={`Invoice ${payment.invoiceNumber}`}
        subtitle={
          billingAddress ? `${operatorName}\n${billingAddress}` : operatorName
        }
      />
      {permissions.includes("pay") ? (
        <PurchaseOrderField jobId={jobId} />
      ) : (
        purchaseOrder !== null && (
          <ValueRow label="Purchase order" value={purchaseOrder} />
        )
      )}
    </Card>
  );
}
