import type { ReactElement } from "react";
import { ScreenHeader } from "../../../components/screen";
import type { ScreenProps } from "../../../navigation/routes";
import { ProfileLoader } from "../common/ProfileLoader";
import { ExperienceForm } from "./ExperienceForm";

const HEADER = (
  <ScreenHeader
    title="Experience"
    subtitle="Operators see this on your profile"
  />
);

export function ExperienceScreen({
  navigation,
}: ScreenProps<"Experience">): ReactElement {
  return (
    <ProfileLoader header={HEADER}>
      {(profile) => (
        <ExperienceForm
          header={HEADER}
          experience={profile}
          onSaved={navigation.goBack}
        />
      )}
    </ProfileLoader>
  );
}
