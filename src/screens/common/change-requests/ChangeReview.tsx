import type { ReactElement } from "react";
import type { ChangeRequest, Job } from "../../../api/generated";
import { MechanicIdentity } from "../../../components/mechanic/MechanicIdentity";
import { PhotoThumbnails } from "../../../components/photo/PhotoThumbnails";
import {
  Banner,
  Card,
  CardInset,
  Column,
  HighlightedCard,
  SectionLabel,
  StackingRow,
  Text,
} from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { formatCents } from "../../../utils/money";
import { formatTimeAgo } from "../../../utils/time";
import { ChangeRequestCard } from "./ChangeRequestCard";
import { ChangeRows } from "./ChangeRows";

interface ChangeReviewProps {
  job: Job;
  request: ChangeRequest;
  earlierRequests: ChangeRequest[];
}

/** What the operator reads before deciding on the pending request. */
export function ChangeReview({
  job,
  request,
  earlierRequests,
}: ChangeReviewProps): ReactElement {
  const nowMs = useCurrentTime();
  const { addedTotalCents, oldTotalCents, newTotalCents } = request.priceChange;

  return (
    <>
      <HighlightedCard>
        <Column gap="xs">
          <SectionLabel>New total if you approve</SectionLabel>
          <Text variant="display" color="accent">
            {formatCents(newTotalCents)}
          </Text>
          <Text variant="small" color="secondary">
            {addedTotalCents !== 0
              ? `${addedTotalCents > 0 ? "Up" : "Down"} ${formatCents(Math.abs(addedTotalCents))} from ${formatCents(oldTotalCents)}`
              : "The same as now"}
          </Text>
        </Column>
      </HighlightedCard>

      <Card>
        <ChangeRows priceChange={request.priceChange} />
      </Card>

      <Card>
        {job.mechanic && (
          <StackingRow
            trailing={
              <Text variant="small" color="secondary">
                {formatTimeAgo(request.createdAt, nowMs)}
              </Text>
            }
          >
            <MechanicIdentity mechanic={job.mechanic} />
          </StackingRow>
        )}
        <CardInset>
          <Text>{request.reason}</Text>
        </CardInset>
        <PhotoThumbnails photoKeys={request.photoKeys} />
      </Card>

      <Banner tone="info" icon="lock-closed-outline">
        If you decline, the total stays at {formatCents(oldTotalCents)}.
      </Banner>

      {earlierRequests.length > 0 && (
        <SectionLabel>Earlier requests</SectionLabel>
      )}
      {earlierRequests.map((earlierRequest) => (
        <ChangeRequestCard
          key={earlierRequest.id}
          request={earlierRequest}
          timeZone={job.airport.timeZone}
        />
      ))}
    </>
  );
}
