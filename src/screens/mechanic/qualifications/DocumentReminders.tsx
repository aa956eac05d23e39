import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { MechanicProfile } from "../../../api/generated";
import {
  QUALIFICATION_TEXTS,
  QUALIFICATIONS,
} from "../../../components/mechanic/mechanic-labels";
import { ListRow, RowGroup } from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { getQualificationStatus } from "./qualification-status";

/** One row for each qualification whose document is missing, expiring or expired. */
export function DocumentReminders({
  profile,
}: {
  profile: MechanicProfile;
}): ReactElement | null {
  const navigation = useNavigation();
  const nowMs = useCurrentTime();
  const reminders = QUALIFICATIONS.map((qualification) => ({
    qualification,
    ...getQualificationStatus(profile, qualification, nowMs),
  })).filter(({ needsDocument }) => needsDocument);

  if (reminders.length === 0) {
    return null;
  }

  return (
    <RowGroup>
      {reminders.map(({ qualification, badge, detail }) => (
        <ListRow
          key={qualification}
          icon="ribbon-outline"
          tone={badge?.tone}
          title={QUALIFICATION_TEXTS[qualification].label}
          subtitle={detail}
          onPress={() =>
            navigation.navigate("QualificationDocument", { qualification })
          }
        />
      ))}
    </RowGroup>
  );
}
