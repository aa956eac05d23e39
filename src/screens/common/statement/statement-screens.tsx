import type { ReactElement } from "react";
import { DrawerHeader, ScreenHeader } from "../../../components/screen";
import { StatementLayout } from "./StatementLayout";

export function BillingScreen(): ReactElement {
  return (
    <StatementLayout
      userRole="operator"
      header={<DrawerHeader title="Billing" />}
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
