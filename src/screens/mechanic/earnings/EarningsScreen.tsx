import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useEarnings, usePayouts } from "../../../api/earnings";
import { useMechanicProfile } from "../../../api/mechanic-profile";
import {
  DrawerHeader,
  PagedList,
  QueryFallbackScreen,
  Screen,
} from "../../../components/screen";
import {
  Button,
  ListRow,
  RowGroup,
  RowGroupItem,
  SectionLabel,
  SkeletonCard,
  SkeletonRows,
} from "../../../components/ui";
import { ApplicationRequiredScreen } from "./ApplicationRequiredScreen";
import { BalanceCard } from "./BalanceCard";
import { PAYOUT_SCHEDULE_TEXTS } from "../common/payout-labels";
import { DirectEarningsCard } from "./DirectEarningsCard";
import { FailedPayoutBanner } from "./FailedPayoutBanner";
import { PayoutRow } from "./PayoutRow";
import { PendingAccountCard, VerifyIdentityButton } from "./PendingAccountCard";
import { RecentRefunds } from "./RecentRefunds";
import { WeeklyChart } from "./WeeklyChart";
import { useCurrentUser } from "../../../session/current-user";

export function EarningsScreen(): ReactElement {
  const { isPaymentDirect } = useCurrentUser();
  const navigation = useNavigation();
  const profile = useMechanicProfile().data;
  const earningsQuery = useEarnings();
  const payouts = usePayouts();
  const earnings = earningsQuery.data;

  function openPayoutAccount(): void {
    navigation.navigate("PayoutAccount");
  }

  const header = (
    <DrawerHeader
      title="Earnings"
      subtitle={
        isPaymentDirect
          ? "Operators pay you directly"
          : earnings &&
            PAYOUT_SCHEDULE_TEXTS[earnings.payoutSchedule].description
      }
    />
  );

  if (profile === null) {
    return <ApplicationRequiredScreen header={header} />;
  }

  if (!earnings) {
    return (
      <QueryFallbackScreen
        header={header}
        query={earningsQuery}
        skeleton={
          <>
            <SkeletonCard />
            <SkeletonCard lineCount={4} />
            <SkeletonRows />
          </>
        }
      />
    );
  }

  const hasPayoutAccount = earnings.payoutAccountLast4 !== null;
  const isAccountDeclined =
    earnings.failedPayout !== null &&
    earnings.failedPayout.failureReason !== "voided";
  const needsAccount =
    !isPaymentDirect &&
    earnings.pendingAccount === null &&
    (!hasPayoutAccount || isAccountDeclined);
  const hasBalance =
    !isPaymentDirect || earnings.heldCents + earnings.nextPayoutCents > 0;
  const hasPayoutList = !isPaymentDirect || Boolean(payouts.data?.length);

  return (
    <Screen
      header={header}
      footer={
        earnings.pendingAccount?.verificationUrl ? (
          <VerifyIdentityButton />
        ) : (
          needsAccount && (
            <Button
              label={hasPayoutAccount ? "Check account" : "Set up payouts"}
              icon="wallet-outline"
              onPress={openPayoutAccount}
            />
          )
        )
      }
    >
      <PagedList
        query={payouts}
        items={payouts.data}
        layout="rows"
        renderItem={({ item, index }) => (
          <RowGroupItem
            isFirst={index === 0}
            isLast={item === payouts.data?.at(-1)}
          >
            <PayoutRow payout={item} />
          </RowGroupItem>
        )}
        keyExtractor={(payout) => payout.id}
        onRefresh={() =>
          Promise.all([earningsQuery.refetch(), payouts.refetch()])
        }
        header={
          <>
            {earnings.failedPayout && (
              <FailedPayoutBanner
                payout={earnings.failedPayout}
                retryDate={earnings.nextPayoutDate}
              />
            )}
            {earnings.pendingAccount && (
              <PendingAccountCard
                account={earnings.pendingAccount}
                onPress={openPayoutAccount}
              />
            )}
            {hasBalance && (
              <BalanceCard
                earnings={earnings}
                onOpenAccount={hasPayoutAccount ? openPayoutAccount : undefined}
              />
            )}
            <WeeklyChart
              weeks={earnings.weeks}
              totalCents={earnings.weeksTotalCents}
            />
            <RowGroup>
              <ListRow
                icon="document-text-outline"
                title="Statements"
                subtitle="By month or year, with CSV export"
                onPress={() => navigation.navigate("Statements")}
              />
            </RowGroup>
            {(isPaymentDirect || earnings.directJobs.length > 0) && (
              <DirectEarningsCard jobs={earnings.directJobs} />
            )}
            <RecentRefunds refunds={earnings.recentRefunds} />
            {hasPayoutList && <SectionLabel>Payouts</SectionLabel>}
          </>
        }
        skeleton={<SkeletonRows />}
        emptyState={
          hasPayoutList ? (
            <RowGroup>
              <ListRow
                icon="receipt-outline"
                title="No payouts yet"
                subtitle={
                  hasPayoutAccount
                    ? "One is scheduled when an operator pays you."
                    : "They start once your bank account is connected."
                }
              />
            </RowGroup>
          ) : null
        }
      />
    </Screen>
  );
}
