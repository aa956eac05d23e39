import type { ReactElement } from "react";
import { useAccount } from "../../../api/team";
import { DrawerHeader, ScreenHeader } from "../../../components/screen";
import { StatementLayout } from "./StatementLayout";

export function BillingScreen(): ReactElement {
  const companyName = useAccount().data?.companyName;

  return (
    <StatementLayout
      userRole="operator"
      header={
        <DrawerHeader title="Billing" subtitle={companyName ?? undefined} />
      }
    />
  );
}

export function MechanicStatementsScreen(): ReactElement {
  return (
    <StatementLayout
      userRole="mechanic"
      header={
        <ScreenHeader
          title="Statements"
          subtitle="By the day each job was paid"
        />
      }
    />
  );
}

export function RevenueScreen(): ReactElement {
  return (
    <StatementLayout
      userRole="dispatcher"
      header={
        <DrawerHeader
          title="Revenue"
          subtitle="Fees, less discounts and refunds"
        />
      }
    />
  );
}
