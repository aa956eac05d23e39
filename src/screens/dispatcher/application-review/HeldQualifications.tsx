import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { DispatchMechanic } from "../../../api/generated";
import {
  formatExpiryDate,
  formatValidity,
} from "../../../components/mechanic/document-dates";
import { findDocument } from "../../../components/mechanic/document-schema";
import { QUALIFICATION_TEXTS } from "../../../components/mechanic/mechanic-labels";
import { ListRow, RowGroup, SectionLabel } from "../../../components/ui";

/** Every download is audited, so an approved document loads only when its row is pressed. */
export function HeldQualifications({
  mechanic,
}: {
  mechanic: DispatchMechanic;
}): ReactElement | null {
  const navigation = useNavigation();
  const { approvedQualifications, approvedDocuments } = mechanic;
  const undocumented = approvedQualifications.filter(
    (item) => !findDocument(approvedDocuments, item),
  );

  if (approvedDocuments.length === 0 && undocumented.length === 0) {
    return null;
  }

  return (
    <>
      <SectionLabel>Qualifications</SectionLabel>
      <RowGroup>
        {approvedDocuments.map(({ qualification, photoKey, expiresOn }) => {
          const isValid = approvedQualifications.includes(qualification);

          return (
            <ListRow
              key={qualification}
              icon="document-text-outline"
              tone={isValid ? "success" : "danger"}
              title={QUALIFICATION_TEXTS[qualification].label}
              subtitle={
                isValid
                  ? formatValidity(expiresOn)
                  : `Expired after ${formatExpiryDate(expiresOn)}`
              }
              onPress={() =>
                navigation.navigate("PhotoViewer", {
                  photoKeys: [photoKey],
                  initialIndex: 0,
                  isIdentityDocument: true,
                })
              }
            />
          );
        })}
        {undocumented.map((qualification) => (
          <ListRow
            key={qualification}
            icon="ribbon-outline"
            tone="emphasis"
            title={QUALIFICATION_TEXTS[qualification].label}
            subtitle="Approved with no document on file"
          />
        ))}
      </RowGroup>
    </>
  );
}
