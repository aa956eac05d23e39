import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useBoard } from "../../../api/dispatch-jobs";
import { useReviewQueue } from "../../../api/dispatch-mechanics";
import type { MechanicListItem } from "../../../api/generated";
import { NotificationPermissionBanner } from "../../../components/notifications/NotificationPermissionBanner";
import { DrawerHeader, PagedList, Screen } from "../../../components/screen";
import { Button, SkeletonCard, StateMessage } from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { formatLoadedCount } from "../../../utils/text";
import { formatTimeAgo } from "../../../utils/time";
import { MechanicCard } from "../common/MechanicCard";
import { AttentionSummaryCard } from "./AttentionSummaryCard";

function describeQueueLength(
  loadedCount: number,
  hasNextPage: boolean,
): string {
  return loadedCount === 0
    ? "All caught up"
    : `${formatLoadedCount(loadedCount, hasNextPage)} to review`;
}

function QueueCard({ mechanic }: { mechanic: MechanicListItem }): ReactElement {
  const nowMs = useCurrentTime();

  return (
    <MechanicCard
      mechanic={mechanic}
      badge={
        mechanic.status === "pending"
          ? { label: "Application", tone: "emphasis" }
          : { label: "New qualification", tone: "info" }
      }
      detail={`Sent ${formatTimeAgo(mechanic.appliedAt, nowMs)}`}
    />
  );
}

export function QueueScreen(): ReactElement {
  const navigation = useNavigation();
  const queue = useReviewQueue();
  const attentionCount = useBoard({ group: "attention" }).data?.counts
    ?.attention;

  const subtitle =
    queue.data && describeQueueLength(queue.data.length, queue.hasNextPage);

  function openBoard(): void {
    navigation.navigate("Drawer", { screen: "Home" });
  }

  return (
    <Screen header={<DrawerHeader title="Review Queue" subtitle={subtitle} />}>
      <PagedList
        query={queue}
        items={queue.data}
        layout="cards"
        header={
          attentionCount ? (
            <AttentionSummaryCard
              jobCount={attentionCount}
              onPress={openBoard}
            />
          ) : null
        }
        footer={<NotificationPermissionBanner />}
        renderItem={({ item }) => <QueueCard mechanic={item} />}
        keyExtractor={(mechanic) => mechanic.userId}
        skeleton={
          <>
            <SkeletonCard />
            <SkeletonCard />
            <SkeletonCard />
          </>
        }
        emptyState={
          <StateMessage
            icon="checkmark-done"
            tone="success"
            title="Nothing to review"
            message="New applications and qualifications appear here, oldest first."
          >
            <Button
              label="Open the Board"
              variant="secondary"
              onPress={openBoard}
            />
          </StateMessage>
        }
      />
    </Screen>
  );
}
