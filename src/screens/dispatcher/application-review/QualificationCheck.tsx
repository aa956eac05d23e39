import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { DispatchMechanic, Qualification } from "../../../api/generated";
import { formatExpiryDate } from "../../../components/mechanic/document-dates";
import { findDocument } from "../../../components/mechanic/document-schema";
import { QUALIFICATION_TEXTS } from "../../../components/mechanic/mechanic-labels";
import { CheckboxRow, Column } from "../../../components/ui";
import { DocumentTile } from "./DocumentTile";
import type { ReviewProgress } from "./useReviewProgress";

interface QualificationCheckProps {
  mechanic: DispatchMechanic;
  qualification: Qualification;
  review: ReviewProgress;
}

export function QualificationCheck({
  mechanic,
  qualification,
  review,
}: QualificationCheckProps): ReactElement {
  const navigation = useNavigation();
  const { label } = QUALIFICATION_TEXTS[qualification];
  const document = findDocument(mechanic.pendingDocuments, qualification);
  const isRenewal = mechanic.approvedQualifications.includes(qualification);

  return (
    <Column gap="sm">
      <CheckboxRow
        label={isRenewal ? `${label} (renewal)` : label}
        description={
          document
            ? `The document has their name and is valid through ${formatExpiryDate(document.expiresOn)}`
            : "No document was sent. Check this only if you have confirmed it another way."
        }
        isChecked={review.isConfirmed(qualification)}
        onChange={() => review.toggleCheck(qualification)}
      />
      {document && (
        <DocumentTile
          label={`${label} document`}
          photoKey={document.photoKey}
          loads={review.documentLoads}
          onEnlarge={() =>
            navigation.navigate("PhotoViewer", {
              photoKeys: [document.photoKey],
              initialIndex: 0,
              isIdentityDocument: true,
            })
          }
        />
      )}
    </Column>
  );
}
