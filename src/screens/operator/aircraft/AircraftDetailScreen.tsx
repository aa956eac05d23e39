import type { ReactElement } from "react";
import { useAircraft, useAircraftJobs } from "../../../api/aircraft";
import type { Aircraft } from "../../../api/generated";
import { formatQualifications } from "../../../components/mechanic/mechanic-labels";
import {
  PagedList,
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
} from "../../../components/screen";
import {
  Button,
  Column,
  HighlightedCard,
  ListRow,
  RowGroup,
  SectionLabel,
  SkeletonCard,
  StateMessage,
  Text,
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/routes";
import { formatCents } from "../../../utils/money";
import { formatCount } from "../../../utils/text";
import { AircraftJobCard } from "./AircraftJobCard";
import { AircraftMenu } from "./AircraftMenu";
import { useHasPermission } from "../../../api/permissions";

const SKELETON = (
  <>
    <SkeletonCard />
    <SkeletonCard />
  </>
);

function SpendSummary({ aircraft }: { aircraft: Aircraft }): ReactElement {
  return (
    <HighlightedCard>
      <Column gap="xs">
        <Text variant="label" color="secondary">
          Total spent
        </Text>
        <Text variant="display" color="emphasis">
          {formatCents(aircraft.spentCents)}
        </Text>
        <Text variant="small" color="secondary">
          Paid through Rampside, after refunds
        </Text>
      </Column>
    </HighlightedCard>
  );
}

export function AircraftDetailScreen({
  route,
  navigation,
}: ScreenProps<"AircraftDetail">): ReactElement {
  const aircraftQuery = useAircraft(route.params.aircraftId);
  const jobList = useAircraftJobs(route.params.aircraftId);
  const canManage = useHasPermission("manage_account");
  const canPost = useHasPermission("request_work");
  const aircraft = aircraftQuery.data;

  if (!aircraft) {
    return (
      <QueryFallbackScreen
        header={<ScreenHeader title="Aircraft" />}
        query={aircraftQuery}
        skeleton={SKELETON}
      />
    );
  }

  const { tailNumber } = aircraft;

  return (
    <Screen
      header={
        <ScreenHeader
          title={tailNumber}
          subtitle={aircraft.aircraftType ?? undefined}
          trailing={canManage && <AircraftMenu aircraft={aircraft} />}
        />
      }
      footer={
        canPost && (
          <Button
            label={`Post a job for ${tailNumber}`}
            icon="add"
            onPress={() => navigation.navigate("PostJob", { tailNumber })}
          />
        )
      }
    >
      <PagedList
        query={jobList}
        items={jobList.data}
        layout="cards"
        header={
          <>
            {aircraft.jobCount > 0 && <SpendSummary aircraft={aircraft} />}
            {aircraft.requiredQualifications.length > 0 && (
              <RowGroup>
                <ListRow
                  icon="ribbon-outline"
                  tone="emphasis"
                  title="Its jobs require"
                  subtitle={formatQualifications(
                    aircraft.requiredQualifications,
                  )}
                />
              </RowGroup>
            )}
            {aircraft.jobCount > 0 && (
              <SectionLabel>
                {formatCount(aircraft.jobCount, "job")}
              </SectionLabel>
            )}
          </>
        }
        renderItem={({ item }) => <AircraftJobCard job={item} />}
        keyExtractor={(job) => job.id}
        onRefresh={() =>
          Promise.all([aircraftQuery.refetch(), jobList.refetch()])
        }
        skeleton={SKELETON}
        emptyState={
          <StateMessage
            icon="construct-outline"
            title="No jobs yet"
            message={`Jobs that you post for ${tailNumber} are listed here, with what each one cost.`}
          />
        }
      />
    </Screen>
  );
}
