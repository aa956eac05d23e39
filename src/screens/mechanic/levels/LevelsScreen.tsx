import type { ReactElement } from "react";
import { useLevels } from "../../../api/levels";
import { useMechanicProfile } from "../../../api/mechanic-profile";
import {
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { SkeletonCard, Text } from "../../../components/ui";
import { LevelCard } from "./LevelCard";

export function LevelsScreen(): ReactElement {
  const levels = useLevels();
  const profile = useMechanicProfile();

  const header = (
    <ScreenHeader title="Levels" subtitle="Keep more and get paid sooner" />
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
        <Text variant="small" color="secondary">
          The fee is taken from labour and call-out, never from parts, and is
          fixed when you are matched. A job counts once it is paid. Your level
          can fall if your rating does.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
