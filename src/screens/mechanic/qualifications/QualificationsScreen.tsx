import type { ReactElement } from "react";
import { LIMITS } from "../../../api/generated/limits";
import { QUALIFICATIONS } from "../../../components/mechanic/mechanic-labels";
import {
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { Card, FieldMessage } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/routes";
import { ProfileLoader } from "../common/ProfileLoader";
import { QualificationRow } from "./QualificationRow";

const HEADER = (
  <ScreenHeader title="Qualifications" subtitle="Some jobs require them" />
);

export function QualificationsScreen({
  navigation,
}: ScreenProps<"Qualifications">): ReactElement {
  return (
    <ProfileLoader header={HEADER}>
      {(profile, onRefresh) => (
        <Screen header={HEADER}>
          <ScrollContent onRefresh={onRefresh}>
            {QUALIFICATIONS.map((qualification) => (
              <Card
                key={qualification}
                onPress={() =>
                  navigation.navigate("QualificationDocument", {
                    qualification,
                  })
                }
              >
                <QualificationRow
                  profile={profile}
                  qualification={qualification}
                  hasChevron
                />
              </Card>
            ))}
            <FieldMessage
              hint={`We remind you ${LIMITS.expiryReminderDays} days before one expires. An expiration never interrupts a job that you already have.`}
            />
          </ScrollContent>
        </Screen>
      )}
    </ProfileLoader>
  );
}
