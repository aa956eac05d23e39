import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { MechanicProfile } from "../../../api/generated";
import {
  QUALIFICATION_TEXTS,
  QUALIFICATIONS,
} from "../../../components/mechanic/mechanic-labels";
import { Banner } from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { getQualificationStatus } from "./qualification-status";

/** One banner for each qualification whose document is missing, expiring or expired. */
export function DocumentBanners({
  profile,
}: {
  profile: MechanicProfile;
}): ReactElement {
  const navigation = useNavigation();
  const nowMs = useCurrentTime();

  return (
    <>
      {QUALIFICATIONS.map((qualification) => {
        const { badge, detail, needsDocument } = getQualificationStatus(
          profile,
          qualification,
          nowMs,
        );

        return (
          needsDocument &&
          badge && (
            <Banner
              key={qualification}
              tone={badge.tone}
              icon="ribbon-outline"
              title={QUALIFICATION_TEXTS[qualification].label}
              action={{
                label: "Update",
                onPress: () =>
                  navigation.navigate("QualificationDocument", {
                    qualification,
                  }),
              }}
            >
              {detail}
            </Banner>
          )
        );
      })}
    </>
  );
}
