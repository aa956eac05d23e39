import type { ReactElement } from "react";
import {
  useMechanicReviews,
  usePublicMechanicProfile,
} from "../../../api/reviews";
import { BlockMenu } from "../../../components/blocks/BlockMenu";
import { ReviewCard } from "../../../components/review/ReviewCard";
import {
  PagedList,
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
} from "../../../components/screen";
import {
  Card,
  ListRow,
  SectionLabel,
  SkeletonCard,
  SkeletonRows,
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/routes";
import { useCurrentUser } from "../../../session/current-user";
import { CredentialRows } from "./CredentialRows";
import { ExperienceCard } from "./ExperienceCard";
import { ProfileCard } from "./ProfileCard";

export function MechanicProfileScreen({
  route,
}: ScreenProps<"MechanicProfile">): ReactElement {
  const { mechanicId } = route.params;
  const profileQuery = usePublicMechanicProfile(mechanicId);
  const reviews = useMechanicReviews(mechanicId);
  const mechanic = profileQuery.data;
  const { role } = useCurrentUser();
  const header = (
    <ScreenHeader
      title="Mechanic profile"
      trailing={
        role === "operator" &&
        mechanic?.profile && (
          <BlockMenu target={{ id: mechanic.id, name: mechanic.displayName }} />
        )
      }
    />
  );

  if (!mechanic) {
    return (
      <QueryFallbackScreen
        header={header}
        query={profileQuery}
        skeleton={
          <>
            <SkeletonCard lineCount={4} />
            <SkeletonRows />
          </>
        }
      />
    );
  }

  return (
    <Screen header={header}>
      <PagedList
        query={reviews}
        items={reviews.data}
        layout="cards"
        keyExtractor={(review) => review.jobId}
        renderItem={({ item }) => <ReviewCard review={item} />}
        onRefresh={() =>
          Promise.all([profileQuery.refetch(), reviews.refetch()])
        }
        header={
          <>
            <ProfileCard mechanic={mechanic} />
            {mechanic.experience && (
              <ExperienceCard experience={mechanic.experience} />
            )}
            <CredentialRows mechanic={mechanic} />
            <SectionLabel>Reviews</SectionLabel>
          </>
        }
        skeleton={<SkeletonCard />}
        emptyState={
          <Card>
            <ListRow
              icon="star-outline"
              title="No reviews yet"
              subtitle="Only operators who have paid for a job can leave one."
            />
          </Card>
        }
      />
    </Screen>
  );
}
