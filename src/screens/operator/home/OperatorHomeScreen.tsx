import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useJobList } from "../../../api/jobs";
import { SuspensionBanner } from "../../../components/account/SuspensionBanner";
import { PastJobRow } from "../../../components/job/PastJobRow";
import { NotificationPermissionBanner } from "../../../components/notifications/NotificationPermissionBanner";
import {
  DrawerHeader,
  PagedList,
  Screen,
  SectionFallback,
} from "../../../components/screen";
import {
  Button,
  RowGroupItem,
  SectionLabel,
  SkeletonCard,
  SkeletonRows,
} from "../../../components/ui";
import { usePermission } from "../../../hooks/usePermission";
import { useCurrentUser } from "../../../session/current-user";
import { spacing } from "../../../theme";
import { formatLoadedCount } from "../../../utils/text";
import { ActiveJobCard } from "./ActiveJobCard";
import { DraftBanner } from "./DraftBanner";
import { createHomeItems, type HomeItem } from "./home-items";
import { NoJobsMessage } from "./NoJobsMessage";
import { useHasUnpostedDraft } from "./useHasUnpostedDraft";
import { useHasPermission } from "../../../api/permissions";

function renderHomeItem({ item }: { item: HomeItem }): ReactElement {
  switch (item.type) {
    case "label":
      return (
        <View style={styles.label}>
          <SectionLabel>{item.text}</SectionLabel>
        </View>
      );
    case "past_job":
      return (
        <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
          <PastJobRow job={item.job} />
        </RowGroupItem>
      );
    default:
      return (
        <View style={styles.card}>
          <ActiveJobCard
            job={item.job}
            isHighlighted={item.type === "highlighted_job"}
          />
        </View>
      );
  }
}

export function OperatorHomeScreen(): ReactElement {
  const navigation = useNavigation();
  const canPost = useHasPermission("request_work");
  const { accountSuspendReason } = useCurrentUser();
  const activeJobs = useJobList("active");
  const pastJobs = useJobList("past");
  const notificationPermission = usePermission("notifications");
  const hasDraft = useHasUnpostedDraft([
    ...(activeJobs.data ?? []),
    ...(pastJobs.data ?? []),
  ]);

  const hasActiveJobs = Boolean(activeJobs.data?.length);
  const needsNotifications = hasActiveJobs && notificationPermission.isMissing;

  // Past jobs follow once every page of active jobs has loaded.
  const areActiveJobsLoaded =
    activeJobs.data !== undefined && !activeJobs.hasNextPage;
  const items =
    activeJobs.data &&
    createHomeItems(activeJobs.data, areActiveJobsLoaded ? pastJobs.data : []);
  const subtitle =
    activeJobs.data &&
    `${formatLoadedCount(activeJobs.data.length, activeJobs.hasNextPage)} active`;

  return (
    <Screen
      header={<DrawerHeader title="Your jobs" subtitle={subtitle} />}
      footer={
        canPost &&
        !accountSuspendReason && (
          <Button
            label="Post Job"
            icon="add"
            onPress={() => navigation.navigate("PostJob")}
          />
        )
      }
    >
      <PagedList
        query={areActiveJobsLoaded ? pastJobs : activeJobs}
        items={items}
        layout="rows"
        header={
          (Boolean(accountSuspendReason) || hasDraft || needsNotifications) && (
            <>
              {accountSuspendReason && (
                <SuspensionBanner reason={accountSuspendReason} />
              )}
              {hasDraft && <DraftBanner />}
              {needsNotifications && <NotificationPermissionBanner />}
            </>
          )
        }
        footer={
          areActiveJobsLoaded &&
          !pastJobs.data && (
            <>
              <SectionLabel>Past</SectionLabel>
              <SectionFallback
                sectionName="past jobs"
                query={pastJobs}
                skeleton={<SkeletonRows rowCount={2} />}
              />
            </>
          )
        }
        renderItem={renderHomeItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        onRefresh={() =>
          Promise.all([activeJobs.refetch(), pastJobs.refetch()])
        }
        skeleton={
          <>
            <SkeletonCard lineCount={4} />
            <SkeletonCard />
            <SkeletonRows rowCount={2} />
          </>
        }
        emptyState={<>{pastJobs.data && <NoJobsMessage />}</>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  card: { paddingBottom: spacing.md },
});
