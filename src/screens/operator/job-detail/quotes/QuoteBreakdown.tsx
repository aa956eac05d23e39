import type { ReactElement } from "react";
import type { JobQuote } from "../../../../api/generated";
import {
  CardInset,
  Column,
  Divider,
  Icon,
  Row,
  Text,
} from "../../../../components/ui";
import { formatCentsCompact } from "../../../../utils/money";

function AmountCell({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      gap="none"
    >
      <Text variant="small" color="secondary">
        {label}
      </Text>
      <Text variant="smallStrong">{value}</Text>
    </Column>
  );
}

export function QuoteBreakdown({ quote }: { quote: JobQuote }): ReactElement {
  const { price, partsLines } = quote;

  return (
    <CardInset>
      <Column gap="sm">
        <Row gap="sm" justify="space-between" wrap>
          {price.rows
            .filter(({ amountCents }) => amountCents !== 0)
            .map(({ type, label, detail, amountCents }, index) => (
              <AmountCell
                key={index}
                label={type === "discount" ? "Discount" : (detail ?? label)}
                value={formatCentsCompact(amountCents)}
              />
            ))}
        </Row>
        {partsLines.length > 0 && <Divider />}
        {partsLines.map(({ description, amountCents }, index) => (
          <Row key={index} gap="sm">
            <Icon name="cube-outline" size={14} color="secondary" />
            <Column fill>
              <Text variant="small" color="secondary">
                {description}
              </Text>
            </Column>
            <Text variant="small">{formatCentsCompact(amountCents)}</Text>
          </Row>
        ))}
      </Column>
    </CardInset>
  );
}
