import type { ComponentType } from "react";
import type { TeamPermission, UnreadCounts, UserRole } from "../api/generated";
import { hasPermission } from "../api/permissions";
import type { IconName } from "../components/ui";
import { ConversationsScreen } from "../screens/common/conversations/ConversationsScreen";
import { NotificationsScreen } from "../screens/common/notifications/NotificationsScreen";
import { ProfileScreen } from "../screens/common/profile/ProfileScreen";
import {
  BillingScreen,
  RevenueScreen,
} from "../screens/common/statement/statement-screens";
import { AuditLogScreen } from "../screens/dispatcher/audit-log/AuditLogScreen";
import { BoardScreen } from "../screens/dispatcher/board/BoardScreen";
import { MechanicListScreen } from "../screens/dispatcher/mechanics/MechanicListScreen";
import { OperatorListScreen } from "../screens/dispatcher/operators/OperatorListScreen";
import { QueueScreen } from "../screens/dispatcher/queue/QueueScreen";
import { EarningsScreen } from "../screens/mechanic/earnings/EarningsScreen";
import { MechanicHomeScreen } from "../screens/mechanic/home/MechanicHomeScreen";
import { MyJobsScreen } from "../screens/mechanic/my-jobs/MyJobsScreen";
import { AircraftListScreen } from "../screens/operator/aircraft/AircraftListScreen";
import { OperatorHomeScreen } from "../screens/operator/home/OperatorHomeScreen";
import { TeamScreen } from "../screens/operator/team/TeamScreen";
import type { DrawerParamList } from "../navigation/routes";
import { useCurrentUser } from "../session/current-user";

interface DrawerEntry {
  name: keyof DrawerParamList;
  label: string;
  icon: IconName;
  component: ComponentType;
  unreadCountName?: Exclude<keyof UnreadCounts, "unreadChats">;
  /** Hides the entry from a team member who lacks it. */
  permission?: TeamPermission;
  /** Someone who works alone reaches the screen from Profile, and has no row for it. */
  isTeamOnly?: boolean;
}

const MESSAGES_ENTRY: DrawerEntry = {
  name: "Messages",
  label: "Messages",
  icon: "chatbubbles-outline",
  component: ConversationsScreen,
  unreadCountName: "messageCount",
  permission: "chat",
};

const ACCOUNT_ENTRIES: DrawerEntry[] = [
  {
    name: "Notifications",
    label: "Notifications",
    icon: "notifications-outline",
    component: NotificationsScreen,
    unreadCountName: "notificationCount",
  },
  {
    name: "Profile",
    label: "Profile and settings",
    icon: "person-outline",
    component: ProfileScreen,
  },
];

const DRAWER_MENUS: Record<UserRole, DrawerEntry[]> = {
  operator: [
    {
      name: "Home",
      label: "Jobs",
      icon: "home-outline",
      component: OperatorHomeScreen,
    },
    {
      name: "Aircraft",
      label: "Aircraft",
      icon: "airplane-outline",
      component: AircraftListScreen,
    },
    {
      name: "Billing",
      label: "Billing",
      icon: "receipt-outline",
      component: BillingScreen,
      permission: "pay",
    },
    {
      name: "Team",
      label: "Team",
      icon: "people-outline",
      component: TeamScreen,
      isTeamOnly: true,
    },
    MESSAGES_ENTRY,
    ...ACCOUNT_ENTRIES,
  ],
  mechanic: [
    {
      name: "Home",
      label: "Home",
      icon: "home-outline",
      component: MechanicHomeScreen,
    },
    {
      name: "MyJobs",
      label: "My jobs",
      icon: "construct-outline",
      component: MyJobsScreen,
    },
    {
      name: "Earnings",
      label: "Earnings",
      icon: "wallet-outline",
      component: EarningsScreen,
    },
    MESSAGES_ENTRY,
    ...ACCOUNT_ENTRIES,
  ],
  dispatcher: [
    {
      name: "Home",
      label: "Board",
      icon: "pulse-outline",
      component: BoardScreen,
    },
    {
      name: "Queue",
      label: "Queue",
      icon: "id-card-outline",
      component: QueueScreen,
    },
    {
      name: "Mechanics",
      label: "Mechanics",
      icon: "people-outline",
      component: MechanicListScreen,
    },
    {
      name: "Operators",
      label: "Operators",
      icon: "business-outline",
      component: OperatorListScreen,
    },
    {
      name: "Revenue",
      label: "Revenue",
      icon: "stats-chart-outline",
      component: RevenueScreen,
    },
    {
      name: "AuditLog",
      label: "Audit log",
      icon: "reader-outline",
      component: AuditLogScreen,
    },
    ...ACCOUNT_ENTRIES,
  ],
};

export function useDrawerMenu(role: UserRole): DrawerEntry[] {
  const user = useCurrentUser();

  return DRAWER_MENUS[role].filter(
    ({ permission }) =>
      permission === undefined || hasPermission(user, permission),
  );
}
