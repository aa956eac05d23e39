import { useState, type ReactElement } from "react";
import type { Statement, UserRole } from "../../../api/generated";
import { useStatement, useStatementEntries } from "../../../api/statements";
import { PagedList, QueryFallback, Screen } from "../../../components/screen";
import {
  RowGroupItem,
  SkeletonCard,
  SkeletonRows,
  StateMessage,
} from "../../../components/ui";
import { AircraftCard, MonthsCard } from "./breakdown-cards";
import { EntryRow } from "./EntryRow";
import { ExportCsvButton } from "./ExportCsvButton";
import { PeriodPicker } from "./PeriodPicker";
import { createCurrentPeriod, describePeriod, type Period } from "./periods";
import { getStatementFigures } from "./statement-figures";
import { TotalsCard } from "./TotalsCard";

interface SummaryCardsProps {
  statement: Statement;
  period: Period;
  userRole: UserRole;
}

function SummaryCards({
  statement,
  period,
  userRole,
}: SummaryCardsProps): ReactElement {
  const { totals, aircraft, months } = statement;

  return (
    <>
      <TotalsCard
        figures={getStatementFigures(totals, userRole)}
        period={period}
      />
      <AircraftCard aircraft={aircraft} />
      {(period.type === "year" || months.length > 1) && (
        <MonthsCard months={months} userRole={userRole} />
      )}
    </>
  );
}

interface StatementLayoutProps {
  header: ReactElement;
  userRole: UserRole;
}

/** A period's totals, its payments and refunds, and their export. */
export function StatementLayout({
  header,
  userRole,
}: StatementLayoutProps): ReactElement {
  const [period, setPeriod] = useState(() => createCurrentPeriod("thisMonth"));
  const statementQuery = useStatement(period.range);
  const entries = useStatementEntries(period.range);
  const statement = statementQuery.data;
  const hasEntries = statement !== undefined && statement.months.length > 0;

  return (
    <Screen
      header={header}
      footer={hasEntries && <ExportCsvButton range={period.range} />}
    >
      <PagedList
        query={entries}
        // Until the totals have loaded, `emptyState` shows the state of their query.
        items={hasEntries ? entries.data : []}
        layout="rows"
        renderItem={({ item, index }) => (
          <RowGroupItem
            isFirst={index === 0}
            isLast={item === entries.data?.at(-1)}
          >
            <EntryRow entry={item} userRole={userRole} />
          </RowGroupItem>
        )}
        keyExtractor={(entry) => entry.id}
        onRefresh={() =>
          Promise.all([statementQuery.refetch(), entries.refetch()])
        }
        header={
          <>
            <PeriodPicker period={period} onChange={setPeriod} />
            {hasEntries && (
              <SummaryCards
                statement={statement}
                period={period}
                userRole={userRole}
              />
            )}
          </>
        }
        skeleton={<SkeletonRows />}
        emptyState={
          statement ? (
            <StateMessage
              icon="receipt-outline"
              title={`No payments ${describePeriod(period)}`}
              message="A job appears here once it is paid. Pick another period to see earlier ones."
            />
          ) : (
            <QueryFallback
              query={statementQuery}
              skeleton={
                <>
                  <SkeletonCard />
                  <SkeletonRows />
                </>
              }
            />
          )
        }
      />
    </Screen>
  );
}
