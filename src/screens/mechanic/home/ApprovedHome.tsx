import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { useJobList, useNearbyJobs } from "../../../api/jobs";
import { NotificationPermissionBanner } from "../../../components/notifications/NotificationPermissionBanner";
import {
  PagedList,
  RequestErrorBanner,
  Screen,
} from "../../../components/screen";
import {
  Banner,
  Button,
  Card,
  ListRow,
  SectionLabel,
  SkeletonCard,
} from "../../../components/ui";
import { DocumentReminders } from "../qualifications/DocumentReminders";
import { ActiveJobsSection } from "./ActiveJobsSection";
import { DutyToggle } from "./DutyToggle";
import { HomeHeader } from "./HomeHeader";
import { LevelSummaryCard } from "./LevelSummaryCard";
import { NearbyJobCard } from "./NearbyJobCard";
import { RefusedWorkList } from "./RefusedWorkList";
import type { StatusHomeProps } from "./status-home-props";
import { useCurrentUser } from "../../../session/current-user";

function renderNearbyJob({ item }: { item: Job }): ReactElement {
  return <NearbyJobCard job={item} />;
}

export function ApprovedHome({
  profile,
  onRefresh,
}: StatusHomeProps): ReactElement {
  const { isPaymentDirect } = useCurrentUser();
  const navigation = useNavigation();
  const activeJobs = useJobList("active");
  const nearbyJobs = useNearbyJobs();

  return (
    <Screen
      header={<HomeHeader profile={profile} />}
      footer={<DutyToggle profile={profile} />}
    >
      <PagedList
        query={nearbyJobs}
        items={nearbyJobs.data}
        layout="cards"
        sectionName="nearby jobs"
        renderItem={renderNearbyJob}
        keyExtractor={(job) => job.id}
        onRefresh={() =>
          Promise.all([onRefresh(), activeJobs.refetch(), nearbyJobs.refetch()])
        }
        header={
          <>
            <RefusedWorkList />
            {activeJobs.data && <ActiveJobsSection jobs={activeJobs.data} />}
            {activeJobs.isLoadingError && (
              <RequestErrorBanner
                error={activeJobs.error}
                onRetry={activeJobs.refetch}
              />
            )}
            <NotificationPermissionBanner />
            <SectionLabel>Nearby jobs</SectionLabel>
          </>
        }
        footer={
          <>
            <DocumentReminders profile={profile} />
            {!profile.hasPayoutAccount && !isPaymentDirect && (
              <Banner
                tone="emphasis"
                icon="wallet-outline"
                action={{
                  label: "Set up payouts",
                  onPress: () => navigation.navigate("PayoutAccount"),
                }}
              >
                Get paid for your jobs
              </Banner>
            )}
            <LevelSummaryCard profile={profile} />
          </>
        }
        skeleton={
          <>
            <SkeletonCard lineCount={3} />
            <SkeletonCard lineCount={3} />
          </>
        }
        emptyState={
          <Card>
            <ListRow
              icon="radio-outline"
              tone={profile.onDuty ? "accent" : "secondary"}
              title="No open jobs nearby"
              subtitle={`Jobs within ${profile.radiusNm} nm of ${profile.airport.displayCode} appear here.`}
            />
            <Button
              label="Change base or radius"
              variant="secondary"
              onPress={() => navigation.navigate("EditProfile")}
            />
          </Card>
        }
      />
    </Screen>
  );
}
