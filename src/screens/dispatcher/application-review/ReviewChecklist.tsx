import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { DispatchMechanic } from "../../../api/generated";
import {
  Card,
  CheckboxRow,
  Column,
  Divider,
  SectionLabel,
  Text,
} from "../../../components/ui";
import { spacing } from "../../../theme";
import { AirmenInquiryLink } from "./AirmenInquiryLink";
import { QualificationCheck } from "./QualificationCheck";
import { IDENTITY_CHECKS, type ReviewProgress } from "./useReviewProgress";

interface ReviewChecklistProps {
  mechanic: DispatchMechanic;
  review: ReviewProgress;
}

export function ReviewChecklist({
  mechanic,
  review,
}: ReviewChecklistProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Column>
        {mechanic.status === "pending" && (
          <Column gap="xxs">
            <SectionLabel>Before you approve</SectionLabel>
            {IDENTITY_CHECKS.map(({ check, label }) => (
              <CheckboxRow
                key={check}
                label={label}
                isChecked={review.isConfirmed(check)}
                onChange={() => review.toggleCheck(check)}
              />
            ))}
          </Column>
        )}

        {mechanic.pendingQualifications.length > 0 && (
          <Column gap="sm" style={styles.qualifications}>
            <SectionLabel>Qualifications to approve</SectionLabel>
            <Text variant="small" color="secondary">
              Any that you leave unchecked are not approved.
            </Text>
            {mechanic.pendingQualifications.map((qualification) => (
              <QualificationCheck
                key={qualification}
                mechanic={mechanic}
                qualification={qualification}
                review={review}
              />
            ))}
          </Column>
        )}
      </Column>
      <Divider />
      <AirmenInquiryLink />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  qualifications: { paddingBottom: spacing.sm },
});
