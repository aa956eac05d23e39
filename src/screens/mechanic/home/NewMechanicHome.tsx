import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Screen, ScrollContent } from "../../../components/screen";
import {
  Button,
  ListRow,
  RowGroup,
  SectionLabel,
  StateMessage,
} from "../../../components/ui";
import { HomeHeader } from "./HomeHeader";

export function NewMechanicHome(): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen
      header={<HomeHeader />}
      footer={
        <Button
          label="Start application"
          onPress={() => navigation.navigate("Onboarding")}
        />
      }
    >
      <ScrollContent>
        <StateMessage
          icon="shield-checkmark"
          title="Get verified"
          message="Our dispatch team checks every mechanic before their first job. Applying takes a few minutes."
        />
        <SectionLabel>What you need</SectionLabel>
        <RowGroup>
          <ListRow
            icon="id-card-outline"
            tone="info"
            title="Government ID and a selfie"
            subtitle="Operators never see them"
          />
          <ListRow
            icon="ribbon-outline"
            tone="accent"
            title="A&P certificate number"
            subtitle="As issued by the FAA"
          />
          <ListRow
            icon="location-outline"
            tone="success"
            title="Base airport"
            subtitle="And how far you will travel"
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
