import type { ReactElement } from "react";
import { useDispatchMechanic } from "../../../api/dispatch-mechanics";
import { QueryFallbackScreen, ScreenHeader } from "../../../components/screen";
import { SkeletonBlock, SkeletonCard } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/routes";
import { DOCUMENT_HEIGHT } from "./DocumentTile";
import { ApplicationReview } from "./ApplicationReview";

/** The dispatcher's page for a mechanic of any status. */
export function ApplicationReviewScreen({
  route,
}: ScreenProps<"ApplicationReview">): ReactElement {
  const mechanic = useDispatchMechanic(route.params.mechanicId);

  if (!mechanic.data) {
    return (
      <QueryFallbackScreen
        header={<ScreenHeader title="Mechanic" />}
        query={mechanic}
        skeleton={
          <>
            <SkeletonBlock height={DOCUMENT_HEIGHT} />
            <SkeletonCard lineCount={4} />
            <SkeletonCard lineCount={3} />
          </>
        }
      />
    );
  }

  return (
    <ApplicationReview
      key={mechanic.data.userId}
      mechanic={mechanic.data}
      onRefresh={mechanic.refetch}
    />
  );
}
