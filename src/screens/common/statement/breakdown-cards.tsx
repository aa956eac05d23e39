import type { ReactElement } from "react";
import type {
  Statement,
  StatementAmounts,
  UserRole,
} from "../../../api/generated";
import {
  Card,
  Column,
  ProgressBar,
  SectionLabel,
  ValueRow,
} from "../../../components/ui";
import { formatCents } from "../../../utils/money";
import { parseTimestamp } from "../../../utils/time";
import { getStatementFigures } from "./statement-figures";

interface Share {
  label: string;
  detail?: string;
  amountCents: number;
}

function ShareCard({
  title,
  shares,
}: {
  title: string;
  shares: Share[];
}): ReactElement | null {
  if (shares.length === 0) {
    return null;
  }

  // A share is negative when refunds exceed its payments.
  const positiveTotalCents = shares.reduce(
    (sum, { amountCents }) => sum + Math.max(amountCents, 0),
    0,
  );

  return (
    <Card>
      <SectionLabel>{title}</SectionLabel>
      {shares.map(({ label, detail, amountCents }) => (
        <Column key={label} gap="xs">
          <ValueRow
            label={label}
            detail={detail}
            value={formatCents(amountCents)}
          />
          <ProgressBar
            fraction={amountCents > 0 ? amountCents / positiveTotalCents : 0}
          />
        </Column>
      ))}
    </Card>
  );
}

export function AircraftCard({
  aircraft,
}: Pick<Statement, "aircraft">): ReactElement {
  return (
    <ShareCard
      title="By aircraft"
      shares={aircraft.map(({ tailNumber, totalCents }) => ({
        label: tailNumber,
        amountCents: totalCents,
      }))}
    />
  );
}

function describeMonth(
  { partsCents, totalCents }: StatementAmounts,
  userRole: UserRole,
): string | undefined {
  if (userRole === "dispatcher") {
    return `Operators paid ${formatCents(totalCents)}`;
  }

  return partsCents > 0
    ? `Includes ${formatCents(partsCents)} of parts`
    : undefined;
}

export function MonthsCard({
  months,
  userRole,
}: Pick<Statement, "months"> & { userRole: UserRole }): ReactElement {
  return (
    <ShareCard
      title="By month"
      shares={months.map(({ month, totals }) => ({
        label: parseTimestamp(month).toFormat("LLLL yyyy"),
        detail: describeMonth(totals, userRole),
        amountCents: getStatementFigures(totals, userRole).headline.amountCents,
      }))}
    />
  );
}
