import type { ReactElement } from "react";
import { LIMITS } from "../../../api/generated/limits";
import { useLevels } from "../../../api/levels";
import { useMechanicProfile } from "../../../api/mechanic-profile";
import {
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import {
  ListRow,
  RowGroup,
  SectionLabel,
  SkeletonCard,
} from "../../../components/ui";
import { formatCentsCompact } from "../../../utils/money";
import { LevelCard } from "./LevelCard";
import { useCurrentUser } from "../../../session/current-user";

export function LevelsScreen(): ReactElement {
  const { isPaymentDirect } = useCurrentUser();
  const levels = useLevels();
  const profile = useMechanicProfile();

  const header = (
    <ScreenHeader
      title="Levels"
      subtitle={
        isPaymentDirect
          ? "Stand out to operators"
          : "Keep more and get paid sooner"
      }
    />
  );

  if (!levels.data) {
    return (
      <QueryFallbackScreen
        header={header}
        query={levels}
        skeleton={
          <>
            <SkeletonCard lineCount={5} />
            <SkeletonCard lineCount={3} />
            <SkeletonCard lineCount={3} />
          </>
        }
      />
    );
  }

  return (
    <Screen header={header}>
      <ScrollContent
        onRefresh={() => Promise.all([levels.refetch(), profile.refetch()])}
      >
        {levels.data.map((terms) => (
          <LevelCard key={terms.level} terms={terms} profile={profile.data} />
        ))}
        <SectionLabel>How levels work</SectionLabel>
        <RowGroup>
          <ListRow
            icon="checkmark-circle-outline"
            title="Which jobs count"
            subtitle={`Paid jobs with ${formatCentsCompact(LIMITS.minLevelJobCents)} or more of labor and call-out that were not refunded in full. Only their reviews count toward your rating.`}
          />
          {!isPaymentDirect && (
            <ListRow
              icon="pricetag-outline"
              title="The fee"
              subtitle="Taken from labor and call-out, never from parts. It is fixed when you are matched."
            />
          )}
          <ListRow
            icon="swap-vertical-outline"
            title="Levels can fall"
            subtitle="A lower rating or a full refund can take you below your level."
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
