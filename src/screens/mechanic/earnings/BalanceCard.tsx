import type { ReactElement } from "react";
import type { Earnings } from "../../../api/generated";
import {
  Column,
  HighlightedCard,
  SectionLabel,
  StackingRow,
  Text,
} from "../../../components/ui";
import { formatCents } from "../../../utils/money";
import { formatCount, joinDetails } from "../../../utils/text";
import { JobEarningList } from "./JobEarningList";
import { formatPayoutDate } from "../common/payout-labels";

interface Balance {
  label: string;
  amountCents: number;
  detail: string;
}

function describeBalance(earnings: Earnings): Balance {
  const {
    heldCents,
    heldJobCount,
    nextPayoutDate,
    nextPayoutCents,
    nextPayoutJobCount,
    payoutAccountLast4,
  } = earnings;

  if (heldJobCount > 0) {
    return {
      label: "Held for you",
      amountCents: heldCents,
      detail: joinDetails(
        formatCount(heldJobCount, "job"),
        "awaiting payout setup",
      ),
    };
  }

  return {
    label: joinDetails(
      "Next payout",
      nextPayoutDate && formatPayoutDate(nextPayoutDate),
    ),
    amountCents: nextPayoutCents,
    detail: joinDetails(
      nextPayoutDate === null
        ? "Nothing due"
        : formatCount(nextPayoutJobCount, "job"),
      payoutAccountLast4 && `to account ending ${payoutAccountLast4}`,
    ),
  };
}

interface BalanceCardProps {
  earnings: Earnings;
  /** Undefined while no payout account is connected. */
  onOpenAccount: (() => void) | undefined;
}

/** The next payout or, before a payout account is connected, the held funds. */
export function BalanceCard({
  earnings,
  onOpenAccount,
}: BalanceCardProps): ReactElement {
  const { label, amountCents, detail } = describeBalance(earnings);

  return (
    <HighlightedCard onPress={onOpenAccount}>
      <Column gap="xs">
        <SectionLabel>{label}</SectionLabel>
        <Text
          variant="display"
          color="accent"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatCents(amountCents)}
        </Text>
        <StackingRow
          gap="sm"
          trailing={
            onOpenAccount && (
              <Text variant="smallStrong" color="emphasis">
                Change
              </Text>
            )
          }
        >
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        </StackingRow>
      </Column>
      <JobEarningList jobs={earnings.heldJobs} />
    </HighlightedCard>
  );
}
