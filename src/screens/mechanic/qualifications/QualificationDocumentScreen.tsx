import type { ReactElement } from "react";
import { ScreenHeader } from "../../../components/screen";
import type { ScreenProps } from "../../../navigation/routes";
import { ProfileLoader } from "../common/ProfileLoader";
import { DocumentForm } from "./DocumentForm";

const HEADER = <ScreenHeader title="Qualification" />;

export function QualificationDocumentScreen({
  route,
}: ScreenProps<"QualificationDocument">): ReactElement {
  const { qualification } = route.params;

  return (
    <ProfileLoader header={HEADER}>
      {(profile) => (
        <DocumentForm
          key={qualification}
          header={HEADER}
          profile={profile}
          qualification={qualification}
        />
      )}
    </ProfileLoader>
  );
}
