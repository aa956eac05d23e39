import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { MechanicProfile } from "../../../../api/generated";
import {
  Column,
  FieldMessage,
  ListRow,
  RowGroup,
  SectionLabel,
} from "../../../../components/ui";

export function CertificateLink({
  profile,
}: {
  profile: MechanicProfile;
}): ReactElement {
  const navigation = useNavigation();

  // Both forms edit the base and the radius, so Edit profile must not stay mounted with stale values.
  function openApplication(): void {
    navigation.dispatch(StackActions.replace("Onboarding"));
  }

  return (
    <Column gap="sm">
      <SectionLabel>Legal name and certificate</SectionLabel>
      <RowGroup>
        <ListRow
          icon="id-card-outline"
          title={profile.legalName}
          subtitle={`A&P ${profile.certNumber}`}
          onPress={openApplication}
        />
      </RowGroup>
      <FieldMessage hint="If you change either, dispatch verifies you again." />
    </Column>
  );
}
