import { useState, type ReactElement } from "react";
import { useActivity } from "../../api/activity";
import type { ActivityItem, Job } from "../../api/generated";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { RequestErrorBanner } from "../screen";
import {
  Card,
  Column,
  Icon,
  Row,
  SectionLabel,
  SkeletonCard,
  Text,
  TextButton,
} from "../ui";
import { getActivityIcon } from "./activity-icons";
import { formatArrivalTime } from "./arrival-time";

const COLLAPSED_ITEM_COUNT = 4;

function ActivityRow({
  item,
  timeZone,
}: {
  item: ActivityItem;
  timeZone: string;
}): ReactElement {
  const nowMs = useCurrentTime();
  const { icon, tone } = getActivityIcon(item.type);

  return (
    <Row accessible>
      <Icon name={icon} size={20} color={tone} />
      <Column gap="xxs" fill>
        <Text>{item.text}</Text>
        {item.note !== null && (
          <Text variant="small" numberOfLines={3}>
            {item.note}
          </Text>
        )}
        <Text variant="small" color="secondary">
          {formatArrivalTime(item.occurredAt, timeZone, nowMs)}
        </Text>
      </Column>
    </Row>
  );
}

function ActivityContent({ job }: { job: Job }): ReactElement {
  const { data, error, isPaused, refetch } = useActivity(job.id);
  const [isExpanded, setIsExpanded] = useState(false);

  if (!data) {
    if (isPaused) {
      return (
        <Card>
          <Text color="secondary">It loads when you have signal again.</Text>
        </Card>
      );
    }

    return error ? (
      <RequestErrorBanner error={error} onRetry={refetch} />
    ) : (
      <SkeletonCard lineCount={2} />
    );
  }

  const items = isExpanded
    ? data.items
    : data.items.slice(0, COLLAPSED_ITEM_COUNT);

  return (
    <Card>
      {items.map((item) => (
        <ActivityRow
          key={item.id}
          item={item}
          timeZone={job.airport.timeZone}
        />
      ))}
      {items.length < data.items.length && (
        <TextButton
          label="Show earlier activity"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

/** What has happened on the job, newest first. */
export function ActivityList({ job }: { job: Job }): ReactElement {
  return (
    <>
      <SectionLabel>Activity</SectionLabel>
      <ActivityContent job={job} />
    </>
  );
}
