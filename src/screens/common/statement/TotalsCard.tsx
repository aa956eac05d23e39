import type { ReactElement } from "react";
import {
  Column,
  HighlightedCard,
  Row,
  SectionLabel,
  Text,
} from "../../../components/ui";
import { formatCents, formatCentsCompact } from "../../../utils/money";
import { describePeriod, type Period } from "./periods";
import type { Figure, StatementFigures } from "./statement-figures";

function ComponentFigure({ label, amountCents, color }: Figure): ReactElement {
  const amount = formatCentsCompact(amountCents);

  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${amount}`}
      gap="none"
    >
      <Text variant="subheading" color={color}>
        {amount}
      </Text>
      <Text variant="small" color="secondary">
        {label}
      </Text>
    </Column>
  );
}

interface TotalsCardProps {
  figures: StatementFigures;
  period: Period;
}

export function TotalsCard({
  figures: { headline, components },
  period,
}: TotalsCardProps): ReactElement {
  // Three figures fit one row, and four form two rows of two.
  const minWidth = components.length > 3 ? "45%" : "28%";

  return (
    <HighlightedCard>
      <Column gap="xs">
        <SectionLabel>{`${headline.label} ${describePeriod(period)}`}</SectionLabel>
        <Text
          variant="display"
          color="accent"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatCents(headline.amountCents)}
        </Text>
      </Column>
      <Row align="flex-start" wrap>
        {components.map((figure) => (
          <Column key={figure.label} style={{ minWidth, flexGrow: 1 }}>
            <ComponentFigure {...figure} />
          </Column>
        ))}
      </Row>
    </HighlightedCard>
  );
}
